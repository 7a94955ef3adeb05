create table tasks (
  like whole_row including all,
  title text not null,
  description text not null,
  "column" text not null check ("column" in ('todo', 'doing', 'done')),
  checklist jsonb not null,
  due text collate "C",
  reminder_at timestamptz,
  creator_id uuid not null references users initially deferred,
  assignee_id uuid not null references users initially deferred,
  -- No foreign key: a task outlives its team, whose key then has no holder.
  team_id uuid,
  sort_rank double precision not null,
  created_at timestamptz not null
);
create index on tasks (assignee_id);
create index on tasks (workspace_id, "column", sort_rank);
