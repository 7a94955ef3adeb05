-- Holds tokens and no text. It has no row-level security: its one query filters by workspace itself.
create table search_entries (
  kind text not null,
  row_id uuid not null,
  workspace_id uuid not null default current_workspace_id(),
  position bigint generated always as identity,
  audience text[] not null,
  tokens tsvector not null,
  primary key (row_id, kind)
);
create index on search_entries (workspace_id, kind, position);

-- Flushing the pending list of a GIN index would stall a writer.
create index on search_entries using gin (tokens) with (fastupdate = off);
