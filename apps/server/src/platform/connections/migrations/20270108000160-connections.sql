create table connections (
  workspace_id uuid not null default current_workspace_id(),
  name text not null,
  settings jsonb not null,
  -- A JSON object of the secret fields, encrypted as a whole.
  encrypted_secrets text not null,
  state jsonb,
  primary key (workspace_id, name)
);
