-- A reminder is sent by the job that inserts its row here, so a job that runs twice sends it once.
create table sent_reminders (
  workspace_id uuid not null default current_workspace_id(),
  row_id uuid not null,
  at timestamptz not null,
  primary key (row_id, at)
);

-- The reminders that a phone has scheduled with its operating system.
create table device_reminders (
  workspace_id uuid not null default current_workspace_id(),
  session_id uuid not null references sessions on delete cascade,
  row_id uuid not null,
  at timestamptz not null,
  primary key (row_id, at, session_id)
);
create index on device_reminders (session_id);
