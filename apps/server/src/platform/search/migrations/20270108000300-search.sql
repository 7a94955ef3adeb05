-- Holds tokens and no text. It has no row-level security: its queries filter by workspace themselves.
create table search_entries (
  kind text not null,
  row_id uuid not null,
  workspace_id uuid not null default current_workspace_id(),
  starts_at timestamptz,
  ends_at timestamptz,
  audience text[] not null,
  tokens tsvector not null,
  primary key (row_id, kind)
);
create index on search_entries (workspace_id, kind, starts_at nulls first, row_id);

-- The second column narrows a search to the reader's keys.
create index search_entries_tokens on search_entries
  using gin (tokens, (array[kind || ':' || get_audience_bucket(audience)]));
