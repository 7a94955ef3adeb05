create table notification_settings (
  like whole_row including all,
  disabled_modules text[] not null,
  foreign key (id) references users initially deferred
);

create table push_tokens (
  session_id uuid primary key references sessions on delete cascade,
  workspace_id uuid not null default current_workspace_id(),
  user_id uuid not null,
  address text not null,
  token jsonb not null,
  unique (workspace_id, address)
);
create index on push_tokens (user_id);

-- The topics for which a user has notifications in a device's tray. The app icon shows their count.
create table unread_topics (
  workspace_id uuid not null default current_workspace_id(),
  user_id uuid not null,
  topic text not null,
  notified_at timestamptz not null,
  primary key (user_id, topic)
) with (fillfactor = 50);
