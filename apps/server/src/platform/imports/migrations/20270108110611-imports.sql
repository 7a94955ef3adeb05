create table import_runs (
  workspace_id uuid not null default current_workspace_id(),
  id uuid not null,
  user_id uuid not null references users initially deferred,
  row_count integer not null,
  processed_count integer not null,
  is_running boolean not null,
  report json,
  updated_at timestamptz not null,
  primary key (workspace_id, id)
);

-- Two imports at once would each create the rows that both files hold.
create unique index on import_runs (workspace_id) where is_running;
