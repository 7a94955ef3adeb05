-- Sharing a folder updates every file and version in it. Free space keeps those updates off the indexes.
create table files (
  like paged_row including all,
  folder_id uuid references files initially deferred,
  name text not null,
  sort_key text not null,
  is_folder boolean not null,
  owner_id uuid not null references users initially deferred,
  shared_with uuid[] not null,
  editor_ids uuid[] not null,
  team_ids uuid[] not null,
  is_shared boolean not null,
  attachment jsonb,
  version_count bigint not null,
  trash_state text not null check (trash_state in ('none', 'direct', 'inherited')),
  updated_at timestamptz not null
) with (fillfactor = 45);
create index on files (folder_id, sort_key collate "C", id);
create index on files (folder_id) where is_folder;
create index on files (owner_id, sort_key collate "C", id) where folder_id is null;
create index on files (owner_id, name, folder_id);
create index on files (workspace_id, updated_at, id);
create index on files (workspace_id) where is_shared;
create index on files (owner_id) where trash_state = 'direct';

create table file_versions (
  like paged_row including all,
  file_id uuid not null references files initially deferred,
  n bigint not null,
  storage_key text not null,
  size bigint not null,
  at timestamptz not null,
  by_id uuid not null references users initially deferred,
  attachment jsonb not null,
  unique (file_id, n)
) with (fillfactor = 45);
