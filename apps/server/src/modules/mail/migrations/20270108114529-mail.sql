create table mail_accounts (
  like whole_row including all,
  address text not null,
  username text not null,
  signature text not null,
  status text not null,
  pending_count bigint not null,
  refusal text,
  connected_at timestamptz not null
);

create table mail_folders (
  like whole_row including all,
  owner_id uuid not null,
  path text not null,
  name text not null,
  role text,
  total_count bigint not null,
  unread_count bigint not null
) with (fillfactor = 50);
create index on mail_folders (owner_id);

create table mail_messages (
  like paged_row including all,
  owner_id uuid not null,
  folder uuid not null references mail_folders initially deferred,
  thread_id uuid not null,
  "from" text not null,
  "to" text[] not null,
  cc text[] not null,
  bcc text[] not null,
  reply_to text[] not null,
  subject text not null,
  preview text not null,
  html text not null,
  text text not null,
  attachments jsonb not null,
  quote jsonb,
  has_attachments boolean not null,
  has_invitation boolean not null,
  is_incomplete boolean not null,
  is_draft boolean not null,
  is_read boolean not null,
  is_starred boolean not null,
  internet_id text not null,
  ancestor_ids text[] not null,
  revision bigint not null,
  send_state text,
  send_detail text not null,
  received_at timestamptz not null
);
create index on mail_messages (folder, received_at, id);
create index on mail_messages (owner_id, received_at);
create index on mail_messages (thread_id);

-- The process named by watcher_id syncs the mailbox until its lease expires.
create table mail_logins (
  owner_id uuid primary key,
  workspace_id uuid not null default current_workspace_id(),
  username text not null,
  encrypted_password text not null,
  watcher_id uuid,
  lease_expires_at timestamptz not null default '-infinity'
);
create index on mail_logins (workspace_id);

create table mail_cursors (
  folder uuid primary key references mail_folders on delete cascade initially deferred,
  workspace_id uuid not null default current_workspace_id(),
  owner_id uuid not null,
  uid_scope text not null,
  modseq text,
  version text
);
create index on mail_cursors (owner_id);

-- The last known state of each message on the IMAP server. It outlives a deleted row until that is pushed.
create table mail_copies (
  id uuid primary key,
  workspace_id uuid not null default current_workspace_id(),
  owner_id uuid not null,
  folder uuid not null,
  uid bigint,
  is_read boolean not null,
  is_starred boolean not null,
  revision bigint not null,
  source_hash text not null,
  unique (folder, uid)
);
create index on mail_copies (owner_id, source_hash) where uid is null;

-- The messages whose rows may differ from their copies.
create table mail_changes (
  position bigint generated always as identity,
  workspace_id uuid not null default current_workspace_id(),
  owner_id uuid not null,
  message_id uuid not null,
  is_refused boolean not null default false,
  primary key (owner_id, position)
);
