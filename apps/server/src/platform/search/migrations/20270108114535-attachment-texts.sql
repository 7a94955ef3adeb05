create table attachment_texts (
  workspace_id uuid not null default current_workspace_id(),
  blob_id uuid not null,
  -- Empty for a file that cannot be read.
  text text not null,
  primary key (workspace_id, blob_id),
  foreign key (workspace_id, blob_id) references blobs on delete cascade
);
