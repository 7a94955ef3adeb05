create table events (
  like whole_row including all,
  title text not null,
  description text not null,
  location text not null,
  start timestamptz not null,
  "end" timestamptz not null,
  is_all_day boolean not null,
  time_zone text not null,
  rule text,
  added_starts jsonb not null,
  excluded_starts jsonb not null,
  series_id uuid references events initially deferred,
  original_start timestamptz,
  reminder_min bigint,
  organiser_id uuid not null references users initially deferred,
  organiser_email text,
  attendee_ids uuid[] not null,
  guest_emails text[] not null,
  responses jsonb not null,
  -- No foreign key: the meetings module deletes its rows by itself.
  meeting_id uuid,
  uid text not null,
  sequence bigint not null
);
create index on events (workspace_id, "end", start) where rule is null;
create index on events (workspace_id) where rule is not null;
create index on events (series_id) where series_id is not null;
create index on events (meeting_id) where meeting_id is not null;
create index on events (uid);
create index on events (organiser_id);

create table event_invitations (
  like paged_row including all,
  owner_id uuid not null references users initially deferred,
  message_id uuid not null,
  method text not null,
  events jsonb not null,
  received_at timestamptz not null
);
create index on event_invitations (message_id, received_at);
