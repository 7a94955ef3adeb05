create table pipelines (
  like whole_row including all,
  stage_order text[] not null,
  unique (workspace_id)
);

-- References to contacts and companies have no foreign key: listeners update them after a merge or deletion.
create table opportunities (
  like whole_row including all,
  title text not null,
  description text not null,
  close_date date,
  is_private boolean not null,
  amount numeric not null check (amount >= 0),
  company_id uuid,
  contact_ids uuid[] not null,
  owner_id uuid not null references users initially deferred,
  stage text not null,
  stage_order text[] not null,
  stage_history jsonb not null,
  sort_rank double precision not null,
  last_contact_at timestamptz,
  last_contact_channel text,
  custom jsonb not null,
  created_at timestamptz not null
);
create index on opportunities (workspace_id, stage, sort_rank);
create index on opportunities (company_id);
create index on opportunities (owner_id);
create index on opportunities using gin (contact_ids);

create table opportunity_contact_logs (
  like whole_row including all,
  opportunity_id uuid not null references opportunities initially deferred,
  channel text not null,
  note text not null,
  author_id uuid not null references users initially deferred,
  at timestamptz not null
);
create index on opportunity_contact_logs (opportunity_id);

create table tickets (
  like whole_row including all,
  number bigint,
  subject text not null,
  description text not null,
  status text not null check (status in ('open', 'pending', 'solved', 'closed')),
  priority text not null check (priority in ('low', 'normal', 'high', 'urgent')),
  requester_id uuid,
  company_id uuid,
  assignee_id uuid references users initially deferred,
  creator_id uuid not null references users initially deferred,
  custom jsonb not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  unique (workspace_id, number)
);
create index on tickets (requester_id);
create index on tickets (company_id);
create index on tickets (assignee_id);

create table ticket_comments (
  like whole_row including all,
  ticket_id uuid not null references tickets initially deferred,
  body text not null,
  attachments jsonb not null,
  author_id uuid not null references users initially deferred,
  at timestamptz not null
);
create index on ticket_comments (ticket_id);

-- A counter, and not the highest number in use, so that a deleted ticket's number is never given again.
create table ticket_counters (
  workspace_id uuid primary key default current_workspace_id(),
  last_number bigint not null
);
