-- Every message updates a conversation and a read marker. Free space keeps those updates off the indexes.
create table conversations (
  like whole_row including all,
  type text not null check (type in ('direct', 'group')),
  title text,
  pair_id uuid unique,
  preview_member_ids uuid[] not null,
  member_count bigint not null,
  is_open boolean not null,
  is_archived boolean not null,
  last_sequence bigint not null,
  mention_all_sequence bigint not null,
  last_message_at timestamptz not null,
  last_author_id uuid,
  last_message_preview text not null
) with (fillfactor = 50);

create table open_groups (
  like whole_row including all,
  title text not null,
  member_count bigint not null,
  foreign key (id) references conversations initially deferred
);

create table conversation_members (
  like paged_row including all,
  conversation_id uuid not null references conversations initially deferred,
  user_id uuid not null references users initially deferred,
  joined_at timestamptz not null,
  unique (conversation_id, user_id)
);
create index on conversation_members (user_id);

create table read_markers (
  like whole_row including all,
  conversation_id uuid not null,
  user_id uuid not null,
  sequence bigint not null,
  mention_sequence bigint not null,
  notification_level text not null check (notification_level in ('all', 'mentions', 'none')),
  foreign key (id) references conversation_members initially deferred
) with (fillfactor = 50);
create index on read_markers (conversation_id);

create table messages (
  like paged_row including all,
  conversation_id uuid not null references conversations initially deferred,
  parent_id uuid,
  sequence bigint not null,
  author_id uuid not null,
  body text not null,
  mentions uuid[] not null,
  mentions_all boolean not null,
  attachments jsonb not null,
  is_pinned boolean not null,
  reply_count bigint not null,
  replier_ids uuid[] not null,
  last_reply_at timestamptz,
  created_at timestamptz not null,
  edited_at timestamptz,
  deleted_at timestamptz,
  unique nulls not distinct (conversation_id, sequence, parent_id)
);
-- Partial, so that a plain message costs no entry in them.
create index on messages (parent_id, sequence) where parent_id is not null;
create index on messages (conversation_id, created_at) where is_pinned;

create table thread_markers (
  like paged_row including all,
  conversation_id uuid not null,
  parent_id uuid not null references messages initially deferred,
  user_id uuid not null,
  member_id uuid not null references conversation_members initially deferred,
  unread_count bigint not null,
  has_unread_mention boolean not null,
  last_reply_at timestamptz not null
);
create index on thread_markers (parent_id);
create index on thread_markers (member_id);
create index on thread_markers (user_id, unread_count);

create table reactions (
  like paged_row including all,
  conversation_id uuid not null,
  message_id uuid not null references messages initially deferred,
  user_id uuid not null,
  emoji text not null,
  created_at timestamptz not null
);
create index on reactions (message_id);
create index on reactions (conversation_id, created_at);
