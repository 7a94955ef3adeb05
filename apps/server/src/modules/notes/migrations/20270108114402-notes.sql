create table notes (
  like whole_row including all,
  title text not null,
  owner_id uuid not null references users initially deferred,
  shared_with uuid[] not null,
  editor_ids uuid[] not null,
  team_ids uuid[] not null,
  is_shared boolean not null,
  block_count bigint not null,
  updated_at timestamptz not null
);
create index on notes (owner_id);

create table note_blocks (
  like paged_row including all,
  note_id uuid not null references notes initially deferred,
  type text not null,
  text text not null,
  is_checked boolean not null,
  position text not null,
  updated_at timestamptz not null,
  by_id uuid not null references users initially deferred
);
create index on note_blocks (note_id, position collate "C", id);

create table note_revisions (
  like paged_row including all,
  note_id uuid not null references notes initially deferred,
  type text not null,
  text text not null,
  is_checked boolean not null,
  position text not null,
  author_id uuid not null references users initially deferred,
  replaced_by_id uuid not null references users initially deferred,
  reason text not null check (reason in ('edit', 'deletion', 'conflict')),
  is_unread boolean not null,
  at timestamptz not null
);
create index on note_revisions (note_id, at, id);
create index on note_revisions (author_id, at, id) where is_unread;
