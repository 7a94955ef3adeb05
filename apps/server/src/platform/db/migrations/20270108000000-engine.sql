-- After a transaction ends, the setting reads as an empty string.
create function current_workspace_id() returns uuid language sql stable
  as $$ select nullif(current_setting('atrium.workspace_id', true), '')::uuid $$;

create table tenants (
  id uuid primary key,
  domain text not null unique
);

-- Templates for the tables of row kinds: `create table tasks (like whole_row including all, ...)`.
create table paged_row (
  id uuid primary key,
  workspace_id uuid not null default current_workspace_id(),
  audience text[] not null,
  editors text[] not null
);

-- Stands for an audience in an index: its only key, or 'users' for several user keys, or else 'mixed'.
-- Under row-level security an index serves only leakproof operators, as these are and `&&` is not.
create function get_audience_bucket(audience text[]) returns text language sql immutable as $$
  select case
    when audience[2] is null then audience[1]
    when 'user:' ~<~ all(audience) and 'user;' ~>~ all(audience) then 'users'
    else 'mixed'
  end $$;

create table whole_row (like paged_row including all);
create index on whole_row (workspace_id, id);
create index on whole_row (workspace_id, get_audience_bucket(audience));

create table log_heads (
  workspace_id uuid primary key default current_workspace_id() references tenants,
  sequence bigint not null,
  id uuid not null
) with (fillfactor = 10);

-- One entry per commit. The three arrays run in parallel, with one element per changed row and audience key.
create table change_log (
  workspace_id uuid not null default current_workspace_id(),
  sequence bigint not null,
  id uuid not null,
  row_kinds text[] not null,
  row_ids uuid[] not null,
  row_keys text[] not null,
  access_changes json,
  acknowledgements json,
  created_at timestamptz not null,
  primary key (workspace_id, sequence)
);

-- The events of each commit, until they become jobs. Like the job queue, it is read across workspaces.
create table event_outbox (
  tenant_id uuid not null default current_workspace_id(),
  id bigint generated always as identity,
  events json not null,
  primary key (tenant_id, id)
);
alter table event_outbox alter events set storage external;

create table access_keys (
  workspace_id uuid not null default current_workspace_id(),
  user_id uuid not null,
  key text not null,
  granting_row_id uuid not null,
  primary key (user_id, key, granting_row_id)
);

-- Counts the changes of access per user key and for the workspace key, which validates cached viewers.
create table access_versions (
  workspace_id uuid not null default current_workspace_id(),
  subject text not null,
  version bigint not null,
  primary key (workspace_id, subject)
);

create table devices (
  id uuid primary key,
  workspace_id uuid not null default current_workspace_id(),
  last_command_number bigint not null
) with (fillfactor = 50);

create table command_refusals (
  workspace_id uuid not null default current_workspace_id(),
  device_id uuid not null references devices on delete cascade,
  number bigint not null,
  problem json not null,
  primary key (device_id, number)
);

create table idempotency_keys (
  workspace_id uuid not null default current_workspace_id(),
  user_id uuid not null,
  key text not null,
  request_hash text not null,
  created_at timestamptz not null,
  primary key (user_id, key)
);
create index on idempotency_keys (workspace_id, created_at);

-- A lease for each graphile-worker pool, under the id with which it locks its jobs.
create table job_runners (
  id text primary key,
  expires_at timestamptz not null
);
