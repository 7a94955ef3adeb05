create table meetings (
  like whole_row including all,
  title text not null,
  host_id uuid not null references users initially deferred,
  code text,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  attendee_ids uuid[] not null,
  guest_emails text[] not null,
  conversation_id uuid,
  planned_at timestamptz,
  is_in_progress boolean not null,
  ended_at timestamptz,
  live boolean not null,
  live_audience_url text,
  unique (workspace_id, code)
);
create index on meetings (host_id);

-- No foreign key: the room of a deleted meeting stays until the media server's room is closed.
create table meeting_rooms (
  meeting_id uuid primary key,
  workspace_id uuid not null default current_workspace_id(),
  state jsonb not null
);

-- The last seconds of each live stream, so that every process can serve its audience.
create unlogged table live_files (
  workspace_id uuid not null default current_workspace_id(),
  token text not null,
  name text not null,
  content bytea not null,
  primary key (token, name)
);
alter table live_files alter content set storage external;
