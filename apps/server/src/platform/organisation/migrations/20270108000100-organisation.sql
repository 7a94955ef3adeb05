create table workspaces (
  like whole_row including all,
  name text not null,
  domain text not null,
  enabled_modules text[] not null,
  check (id = workspace_id)
);

create table roles (
  like whole_row including all,
  name text not null,
  default_level text not null check (default_level in ('none', 'read', 'write')),
  rights jsonb not null
);

create table users (
  like whole_row including all,
  name text not null,
  email text not null,
  role_ids uuid[] not null,
  is_disabled boolean not null,
  created_at timestamptz not null,
  unique (workspace_id, email)
);
