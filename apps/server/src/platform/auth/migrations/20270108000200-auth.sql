create table passwords (
  user_id uuid primary key references users initially deferred,
  workspace_id uuid not null default current_workspace_id(),
  hash text not null,
  must_change boolean not null
);

create table sessions (
  id uuid primary key,
  workspace_id uuid not null default current_workspace_id(),
  user_id uuid not null references users initially deferred,
  -- The highest generation of refresh token that has been presented.
  generation integer not null,
  created_at timestamptz not null,
  rotated_at timestamptz not null,
  expires_at timestamptz not null,
  revoked_at timestamptz
);
create index on sessions (user_id);
create index on sessions (workspace_id, expires_at);

-- rate-limiter-flexible defines these columns.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
create index on rate_limits (expire);
