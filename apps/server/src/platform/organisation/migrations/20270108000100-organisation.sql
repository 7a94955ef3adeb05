create table workspaces (
  like whole_row including all,
  name text not null,
  country text not null,
  currency text not null,
  time_zone text not null,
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
  avatar jsonb,
  title text not null,
  phone_extension text,
  business_number text,
  role_ids uuid[] not null,
  is_disabled boolean not null,
  created_at timestamptz not null,
  unique (workspace_id, email),
  unique (workspace_id, phone_extension),
  unique (workspace_id, business_number)
);
create index on users (workspace_id, name collate "C", id);

create table teams (
  like whole_row including all,
  name text not null
);

create table team_members (
  like whole_row including all,
  team_id uuid not null references teams initially deferred,
  user_id uuid not null references users initially deferred,
  unique (team_id, user_id)
);
create index on team_members (user_id);

create table custom_fields (
  like whole_row including all,
  entity text not null check (entity in ('contact', 'company', 'opportunity', 'ticket')),
  key text not null,
  type text not null check (type in ('text', 'number', 'date', 'select')),
  label text not null,
  options text[] not null,
  option_labels jsonb not null,
  is_archived boolean not null,
  unique (workspace_id, entity, key)
);
