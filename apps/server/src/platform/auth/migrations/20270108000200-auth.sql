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
  device_name text,
  client_address text,
  created_at timestamptz not null,
  rotated_at timestamptz not null,
  expires_at timestamptz not null,
  revoked_at timestamptz
);
create index on sessions (user_id);
create index on sessions (workspace_id, expires_at);

create table link_codes (
  user_id uuid not null references users initially deferred,
  issuer text not null check (issuer in ('administrator', 'self')),
  workspace_id uuid not null default current_workspace_id(),
  hash text not null,
  expires_at timestamptz not null,
  is_mail_pending boolean not null default false,
  mail_error text,
  primary key (user_id, issuer)
);

create table two_step_keys (
  user_id uuid not null references users initially deferred,
  state text not null check (state in ('pending', 'active')),
  workspace_id uuid not null default current_workspace_id(),
  encrypted_key text not null,
  -- The TOTP time step of the last accepted code.
  last_time_step integer,
  recovery_code_hashes text[] not null,
  primary key (user_id, state)
);

create table sign_in_policies (
  workspace_id uuid primary key default current_workspace_id(),
  is_two_step_required boolean not null
);

-- rate-limiter-flexible defines these columns.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
create index on rate_limits (expire);
