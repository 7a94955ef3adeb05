create table presence_choices (
  like whole_row including all,
  presence text not null check (presence in ('available', 'busy', 'away', 'doNotDisturb')),
  foreign key (id) references users initially deferred
);

-- One lease per browser tab or phone app, so the rows of a crashed process expire by themselves.
-- Unlogged, because clients report again within a minute.
create unlogged table tab_leases (
  workspace_id uuid not null default current_workspace_id(),
  user_id uuid not null,
  socket_id uuid not null,
  tab_id uuid not null,
  session_id uuid not null,
  is_foreground boolean not null,
  shown_topics text[] not null,
  active_at timestamptz,
  expires_at timestamptz not null,
  primary key (user_id, socket_id, tab_id)
) with (fillfactor = 50);
