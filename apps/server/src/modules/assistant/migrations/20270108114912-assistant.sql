create table assistant_turns (
  like paged_row including all,
  owner_id uuid not null references users initially deferred,
  chat_id uuid not null,
  mode text not null check (mode in ('answer', 'draft')),
  question text not null,
  context jsonb,
  answer text not null,
  sources jsonb not null,
  status text not null check (status in ('answering', 'done', 'stopped', 'failed')),
  error text,
  created_at timestamptz not null
);
create index on assistant_turns (owner_id, created_at, id);
create index on assistant_turns (workspace_id) where status = 'answering';
