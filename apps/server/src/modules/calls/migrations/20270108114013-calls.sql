create table calls (
  like paged_row including all,
  user_id uuid not null references users initially deferred,
  direction text not null check (direction in ('in', 'out')),
  "from" text not null,
  "to" text not null,
  status text not null check (status in ('ringing', 'active', 'ended', 'missed', 'voicemail')),
  started_at timestamptz not null,
  answered_at timestamptz,
  duration_sec bigint not null,
  forwarded_to text,
  voicemail jsonb,
  heard boolean not null
);
create index on calls (user_id, started_at, id);
create index on calls (user_id, status, started_at, id);
create index on calls (user_id, started_at, id) where not heard;

create table forward_rules (
  like whole_row including all,
  enabled boolean not null,
  target text not null,
  mode text not null check (mode in ('always', 'busy', 'noAnswer'))
);

create table sip_accounts (
  name text primary key,
  workspace_id uuid not null default current_workspace_id(),
  session_id uuid not null references sessions on delete cascade,
  opened_at timestamptz not null,
  voip_token jsonb,
  -- Every process hears a wake request. The one that stores its key sends the push.
  last_wake_key text
);
create index on sip_accounts (workspace_id);
create index on sip_accounts (session_id);
