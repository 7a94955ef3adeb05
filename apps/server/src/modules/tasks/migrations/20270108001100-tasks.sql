create table tasks (
  like whole_row including all,
  title text not null,
  description text not null,
  "column" text not null check ("column" in ('todo', 'doing', 'done')),
  creator_id uuid not null references users initially deferred,
  assignee_id uuid not null references users initially deferred,
  created_at timestamptz not null
);
create index on tasks (assignee_id);
