-- Every message updates a conversation and a read marker. Free space keeps those updates off the indexes.
create table conversations (
  like whole_row including all,
  type text not null check (type in ('direct', 'group')),
  title text,
  pair_id uuid unique,
  preview_member_ids uuid[] not null,
  member_count bigint not null,
  last_sequence bigint not null,
  last_message_at timestamptz not null,
  last_author_id uuid,
  last_message_preview text not null
) with (fillfactor = 50);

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
  foreign key (id) references conversation_members initially deferred
) with (fillfactor = 50);

create table messages (
  like paged_row including all,
  conversation_id uuid not null references conversations initially deferred,
  sequence bigint not null,
  author_id uuid not null,
  body text not null,
  created_at timestamptz not null,
  unique (conversation_id, sequence)
);
