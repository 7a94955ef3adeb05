create table audit_entries (
  id uuid primary key,
  workspace_id uuid not null default current_workspace_id(),
  action text not null,
  actor_id uuid,
  target_id uuid,
  target_name text,
  details json not null,
  created_at timestamptz not null
);
create index on audit_entries (workspace_id, created_at, id);
create index on audit_entries (workspace_id, action, created_at, id);
create index on audit_entries (actor_id, created_at, id);
create index on audit_entries (target_id, created_at, id);
