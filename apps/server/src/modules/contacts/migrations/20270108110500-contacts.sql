create table companies (
  like whole_row including all,
  name text not null,
  website text not null,
  phone text,
  email text,
  phones jsonb not null,
  emails jsonb not null,
  postal_addresses jsonb not null,
  notes text not null,
  custom jsonb not null,
  lookup_keys text[] not null,
  last_contact_at timestamptz,
  owner_id uuid not null references users initially deferred,
  created_at timestamptz not null
);
create index on companies (workspace_id, name collate "C", id);

create table contacts (
  like whole_row including all,
  name text not null,
  job_title text not null,
  company_id uuid references companies initially deferred,
  team_id uuid,
  phone text,
  email text,
  phones jsonb not null,
  emails jsonb not null,
  postal_addresses jsonb not null,
  notes text not null,
  custom jsonb not null,
  lookup_keys text[] not null,
  last_contact_at timestamptz,
  owner_id uuid not null references users initially deferred,
  created_at timestamptz not null
);
create index on contacts (workspace_id, name collate "C", id);
create index on contacts (company_id) where company_id is not null;
create index on contacts (team_id) where team_id is not null;
create index on contacts (email) where email is not null;

create table contact_favourites (
  like whole_row including all,
  user_id uuid not null references users initially deferred,
  contact_id uuid references contacts initially deferred,
  colleague_id uuid references users initially deferred,
  check (num_nonnulls(contact_id, colleague_id) = 1)
);
create index on contact_favourites (contact_id);

create table contact_logs (
  like whole_row including all,
  party_id uuid not null,
  party_kind text not null,
  channel text not null,
  note text not null,
  author_id uuid not null references users initially deferred,
  at timestamptz not null
);
create index on contact_logs (party_id);

-- An index over `lookup_keys` of both tables. Row-level security would keep the planner from a GIN index.
create table contact_lookup_keys (
  workspace_id uuid not null default current_workspace_id(),
  key text collate "C" not null,
  row_id uuid not null,
  table_name text not null,
  primary key (workspace_id, key, row_id, table_name)
);

create function index_lookup_keys() returns trigger language plpgsql as $$
begin
  if old.lookup_keys = new.lookup_keys then return null; end if;

  if tg_op <> 'INSERT' then
    delete from contact_lookup_keys
    where workspace_id = old.workspace_id and key = any(old.lookup_keys) and row_id = old.id and table_name = tg_table_name;
  end if;
  insert into contact_lookup_keys select new.workspace_id, unnest(new.lookup_keys), new.id, tg_table_name;
  return null;
end $$;

create trigger index_lookup_keys after insert or update or delete on contacts
  for each row execute function index_lookup_keys();
create trigger index_lookup_keys after insert or update or delete on companies
  for each row execute function index_lookup_keys();
