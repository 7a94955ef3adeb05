create table blobs (
  workspace_id uuid not null default current_workspace_id(),
  id uuid not null,
  -- Null for a blob that the server stored on no user's behalf.
  uploader_id uuid,
  size bigint not null,
  stored_part_indexes integer[] not null default '{}',
  is_complete boolean not null default false,
  -- When the blob was last uploaded to or lost a reference. Clean-up resets it if a row holds the blob.
  released_at timestamptz,
  primary key (workspace_id, id)
);
create index on blobs (workspace_id, released_at) where released_at is not null;

create table blob_references (
  workspace_id uuid not null default current_workspace_id(),
  blob_id uuid not null,
  kind text not null,
  row_id uuid not null,
  primary key (workspace_id, blob_id, kind, row_id),
  foreign key (workspace_id, blob_id) references blobs
);
