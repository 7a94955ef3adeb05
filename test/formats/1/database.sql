SELECT pg_catalog.set_config('search_path', '', false);
CREATE FUNCTION public.current_workspace_id() RETURNS uuid
    LANGUAGE sql STABLE
    AS $$ select nullif(current_setting('atrium.workspace_id', true), '')::uuid $$;
CREATE FUNCTION public.get_audience_bucket(audience text[]) RETURNS text
    LANGUAGE sql IMMUTABLE
    AS $$
  select case
    when audience[2] is null then audience[1]
    when 'user:' ~<~ all(audience) and 'user;' ~>~ all(audience) then 'users'
    else 'mixed'
  end $$;
CREATE FUNCTION public.index_lookup_keys() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
begin
  if old.lookup_keys = new.lookup_keys then return null; end if;

  if tg_op <> 'INSERT' then
    delete from contact_lookup_keys
    where workspace_id = old.workspace_id and key = any(old.lookup_keys) and row_id = old.id and table_name = tg_table_name;
  end if;
  insert into contact_lookup_keys select new.workspace_id, unnest(new.lookup_keys), new.id, tg_table_name;
  return null;
end $$;
CREATE TABLE public.access_keys (
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    user_id uuid NOT NULL,
    key text NOT NULL,
    granting_row_id uuid NOT NULL
);
CREATE TABLE public.access_versions (
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    subject text NOT NULL,
    version bigint NOT NULL
);
CREATE TABLE public.assistant_turns (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    owner_id uuid NOT NULL,
    chat_id uuid NOT NULL,
    mode text NOT NULL,
    question text NOT NULL,
    context jsonb,
    answer text NOT NULL,
    sources jsonb NOT NULL,
    status text NOT NULL,
    error text,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT assistant_turns_mode_check CHECK ((mode = ANY (ARRAY['answer'::text, 'draft'::text]))),
    CONSTRAINT assistant_turns_status_check CHECK ((status = ANY (ARRAY['answering'::text, 'done'::text, 'stopped'::text, 'failed'::text])))
);
CREATE TABLE public.attachment_texts (
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    blob_id uuid NOT NULL,
    text text NOT NULL
);
CREATE TABLE public.audit_entries (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    action text NOT NULL,
    actor_id uuid,
    target_id uuid,
    target_name text,
    details json NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.blob_references (
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    blob_id uuid NOT NULL,
    kind text NOT NULL,
    row_id uuid NOT NULL
);
CREATE TABLE public.blobs (
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    id uuid NOT NULL,
    uploader_id uuid,
    size bigint NOT NULL,
    stored_part_indexes integer[] DEFAULT '{}'::integer[] NOT NULL,
    is_complete boolean DEFAULT false NOT NULL,
    released_at timestamp with time zone
);
CREATE TABLE public.calls (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    user_id uuid NOT NULL,
    direction text NOT NULL,
    "from" text NOT NULL,
    "to" text NOT NULL,
    status text NOT NULL,
    started_at timestamp with time zone NOT NULL,
    answered_at timestamp with time zone,
    duration_sec bigint NOT NULL,
    forwarded_to text,
    voicemail jsonb,
    heard boolean NOT NULL,
    CONSTRAINT calls_direction_check CHECK ((direction = ANY (ARRAY['in'::text, 'out'::text]))),
    CONSTRAINT calls_status_check CHECK ((status = ANY (ARRAY['ringing'::text, 'active'::text, 'ended'::text, 'missed'::text, 'voicemail'::text])))
);
CREATE TABLE public.change_log (
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    sequence bigint NOT NULL,
    id uuid NOT NULL,
    row_kinds text[] NOT NULL,
    row_ids uuid[] NOT NULL,
    row_keys text[] NOT NULL,
    access_changes json,
    acknowledgements json,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.command_refusals (
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    device_id uuid NOT NULL,
    number bigint NOT NULL,
    problem json NOT NULL
);
CREATE TABLE public.companies (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    name text NOT NULL,
    website text NOT NULL,
    phone text,
    email text,
    phones jsonb NOT NULL,
    emails jsonb NOT NULL,
    postal_addresses jsonb NOT NULL,
    notes text NOT NULL,
    custom jsonb NOT NULL,
    lookup_keys text[] NOT NULL,
    last_contact_at timestamp with time zone,
    owner_id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.connections (
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    name text NOT NULL,
    settings jsonb NOT NULL,
    encrypted_secrets text NOT NULL,
    state jsonb
);
CREATE TABLE public.contact_favourites (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    user_id uuid NOT NULL,
    contact_id uuid,
    colleague_id uuid,
    CONSTRAINT contact_favourites_check CHECK ((num_nonnulls(contact_id, colleague_id) = 1))
);
CREATE TABLE public.contact_logs (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    party_id uuid NOT NULL,
    party_kind text NOT NULL,
    channel text NOT NULL,
    note text NOT NULL,
    author_id uuid NOT NULL,
    at timestamp with time zone NOT NULL
);
CREATE TABLE public.contact_lookup_keys (
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    key text NOT NULL COLLATE pg_catalog."C",
    row_id uuid NOT NULL,
    table_name text NOT NULL
);
CREATE TABLE public.contacts (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    name text NOT NULL,
    job_title text NOT NULL,
    company_id uuid,
    team_id uuid,
    phone text,
    email text,
    phones jsonb NOT NULL,
    emails jsonb NOT NULL,
    postal_addresses jsonb NOT NULL,
    notes text NOT NULL,
    custom jsonb NOT NULL,
    lookup_keys text[] NOT NULL,
    last_contact_at timestamp with time zone,
    owner_id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.conversation_members (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    conversation_id uuid NOT NULL,
    user_id uuid NOT NULL,
    joined_at timestamp with time zone NOT NULL
);
CREATE TABLE public.conversations (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    type text NOT NULL,
    title text,
    pair_id uuid,
    preview_member_ids uuid[] NOT NULL,
    member_count bigint NOT NULL,
    is_open boolean NOT NULL,
    is_archived boolean NOT NULL,
    last_sequence bigint NOT NULL,
    mention_all_sequence bigint NOT NULL,
    last_message_at timestamp with time zone NOT NULL,
    last_author_id uuid,
    last_message_preview text NOT NULL,
    CONSTRAINT conversations_type_check CHECK ((type = ANY (ARRAY['direct'::text, 'group'::text])))
)
WITH (fillfactor='50');
CREATE TABLE public.custom_fields (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    entity text NOT NULL,
    key text NOT NULL,
    type text NOT NULL,
    label text NOT NULL,
    options text[] NOT NULL,
    option_labels jsonb NOT NULL,
    is_archived boolean NOT NULL,
    CONSTRAINT custom_fields_entity_check CHECK ((entity = ANY (ARRAY['contact'::text, 'company'::text, 'opportunity'::text, 'ticket'::text]))),
    CONSTRAINT custom_fields_type_check CHECK ((type = ANY (ARRAY['text'::text, 'number'::text, 'date'::text, 'select'::text])))
);
CREATE TABLE public.device_reminders (
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    session_id uuid NOT NULL,
    row_id uuid NOT NULL,
    at timestamp with time zone NOT NULL
);
CREATE TABLE public.devices (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    last_command_number bigint NOT NULL
)
WITH (fillfactor='50');
CREATE TABLE public.event_invitations (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    owner_id uuid NOT NULL,
    message_id uuid NOT NULL,
    method text NOT NULL,
    events jsonb NOT NULL,
    received_at timestamp with time zone NOT NULL
);
CREATE TABLE public.event_outbox (
    tenant_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    id bigint NOT NULL,
    events json NOT NULL
);
ALTER TABLE ONLY public.event_outbox ALTER COLUMN events SET STORAGE EXTERNAL;
ALTER TABLE public.event_outbox ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.event_outbox_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.events (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    title text NOT NULL,
    description text NOT NULL,
    location text NOT NULL,
    start timestamp with time zone NOT NULL,
    "end" timestamp with time zone NOT NULL,
    is_all_day boolean NOT NULL,
    time_zone text NOT NULL,
    rule text,
    added_starts jsonb NOT NULL,
    excluded_starts jsonb NOT NULL,
    series_id uuid,
    original_start timestamp with time zone,
    reminder_min bigint,
    organiser_id uuid NOT NULL,
    organiser_email text,
    attendee_ids uuid[] NOT NULL,
    guest_emails text[] NOT NULL,
    responses jsonb NOT NULL,
    meeting_id uuid,
    uid text NOT NULL,
    sequence bigint NOT NULL
);
CREATE TABLE public.file_versions (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    file_id uuid NOT NULL,
    n bigint NOT NULL,
    storage_key text NOT NULL,
    size bigint NOT NULL,
    at timestamp with time zone NOT NULL,
    by_id uuid NOT NULL,
    attachment jsonb NOT NULL
)
WITH (fillfactor='45');
CREATE TABLE public.files (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    folder_id uuid,
    name text NOT NULL,
    sort_key text NOT NULL,
    is_folder boolean NOT NULL,
    owner_id uuid NOT NULL,
    shared_with uuid[] NOT NULL,
    editor_ids uuid[] NOT NULL,
    team_ids uuid[] NOT NULL,
    is_shared boolean NOT NULL,
    attachment jsonb,
    version_count bigint NOT NULL,
    trash_state text NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    CONSTRAINT files_trash_state_check CHECK ((trash_state = ANY (ARRAY['none'::text, 'direct'::text, 'inherited'::text])))
)
WITH (fillfactor='45');
CREATE TABLE public.forward_rules (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    enabled boolean NOT NULL,
    target text NOT NULL,
    mode text NOT NULL,
    CONSTRAINT forward_rules_mode_check CHECK ((mode = ANY (ARRAY['always'::text, 'busy'::text, 'noAnswer'::text])))
);
CREATE TABLE public.idempotency_keys (
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    user_id uuid NOT NULL,
    key text NOT NULL,
    request_hash text NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.import_runs (
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    row_count integer NOT NULL,
    processed_count integer NOT NULL,
    is_running boolean NOT NULL,
    report json,
    updated_at timestamp with time zone NOT NULL
);
CREATE TABLE public.job_runners (
    id text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.link_codes (
    user_id uuid NOT NULL,
    issuer text NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    hash text NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    is_mail_pending boolean DEFAULT false NOT NULL,
    mail_error text,
    CONSTRAINT link_codes_issuer_check CHECK ((issuer = ANY (ARRAY['administrator'::text, 'self'::text])))
);
CREATE UNLOGGED TABLE public.live_files (
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    token text NOT NULL,
    name text NOT NULL,
    content bytea NOT NULL
);
ALTER TABLE ONLY public.live_files ALTER COLUMN content SET STORAGE EXTERNAL;
CREATE TABLE public.log_heads (
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    sequence bigint NOT NULL,
    id uuid NOT NULL
)
WITH (fillfactor='10');
CREATE TABLE public.mail_accounts (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    address text NOT NULL,
    username text NOT NULL,
    signature text NOT NULL,
    status text NOT NULL,
    pending_count bigint NOT NULL,
    refusal text,
    connected_at timestamp with time zone NOT NULL
);
CREATE TABLE public.mail_changes (
    "position" bigint NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    owner_id uuid NOT NULL,
    message_id uuid NOT NULL,
    is_refused boolean DEFAULT false NOT NULL
);
ALTER TABLE public.mail_changes ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.mail_changes_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.mail_copies (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    owner_id uuid NOT NULL,
    folder uuid NOT NULL,
    uid bigint,
    is_read boolean NOT NULL,
    is_starred boolean NOT NULL,
    revision bigint NOT NULL,
    source_hash text NOT NULL
);
CREATE TABLE public.mail_cursors (
    folder uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    owner_id uuid NOT NULL,
    uid_scope text NOT NULL,
    modseq text,
    version text
);
CREATE TABLE public.mail_folders (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    owner_id uuid NOT NULL,
    path text NOT NULL,
    name text NOT NULL,
    role text,
    total_count bigint NOT NULL,
    unread_count bigint NOT NULL
)
WITH (fillfactor='50');
CREATE TABLE public.mail_logins (
    owner_id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    username text NOT NULL,
    encrypted_password text NOT NULL,
    watcher_id uuid,
    lease_expires_at timestamp with time zone DEFAULT '-infinity'::timestamp with time zone NOT NULL
);
CREATE TABLE public.mail_messages (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    owner_id uuid NOT NULL,
    folder uuid NOT NULL,
    thread_id uuid NOT NULL,
    "from" text NOT NULL,
    "to" text[] NOT NULL,
    cc text[] NOT NULL,
    bcc text[] NOT NULL,
    reply_to text[] NOT NULL,
    subject text NOT NULL,
    preview text NOT NULL,
    html text NOT NULL,
    text text NOT NULL,
    attachments jsonb NOT NULL,
    quote jsonb,
    has_attachments boolean NOT NULL,
    has_invitation boolean NOT NULL,
    is_incomplete boolean NOT NULL,
    is_draft boolean NOT NULL,
    is_read boolean NOT NULL,
    is_starred boolean NOT NULL,
    internet_id text NOT NULL,
    ancestor_ids text[] NOT NULL,
    revision bigint NOT NULL,
    send_state text,
    send_detail text NOT NULL,
    received_at timestamp with time zone NOT NULL
);
CREATE TABLE public.meeting_rooms (
    meeting_id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    state jsonb NOT NULL
);
CREATE TABLE public.meetings (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    title text NOT NULL,
    host_id uuid NOT NULL,
    code text,
    starts_at timestamp with time zone NOT NULL,
    ends_at timestamp with time zone NOT NULL,
    attendee_ids uuid[] NOT NULL,
    guest_emails text[] NOT NULL,
    conversation_id uuid,
    planned_at timestamp with time zone,
    is_in_progress boolean NOT NULL,
    ended_at timestamp with time zone,
    live boolean NOT NULL,
    live_audience_url text
);
CREATE TABLE public.messages (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    conversation_id uuid NOT NULL,
    parent_id uuid,
    sequence bigint NOT NULL,
    author_id uuid NOT NULL,
    body text NOT NULL,
    mentions uuid[] NOT NULL,
    mentions_all boolean NOT NULL,
    attachments jsonb NOT NULL,
    is_pinned boolean NOT NULL,
    reply_count bigint NOT NULL,
    replier_ids uuid[] NOT NULL,
    last_reply_at timestamp with time zone,
    created_at timestamp with time zone NOT NULL,
    edited_at timestamp with time zone,
    deleted_at timestamp with time zone
);
CREATE TABLE public.migrations (
    name text NOT NULL,
    applied_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.note_blocks (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    note_id uuid NOT NULL,
    type text NOT NULL,
    text text NOT NULL,
    is_checked boolean NOT NULL,
    "position" text NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    by_id uuid NOT NULL
);
CREATE TABLE public.note_revisions (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    note_id uuid NOT NULL,
    type text NOT NULL,
    text text NOT NULL,
    is_checked boolean NOT NULL,
    "position" text NOT NULL,
    author_id uuid NOT NULL,
    replaced_by_id uuid NOT NULL,
    reason text NOT NULL,
    is_unread boolean NOT NULL,
    at timestamp with time zone NOT NULL,
    CONSTRAINT note_revisions_reason_check CHECK ((reason = ANY (ARRAY['edit'::text, 'deletion'::text, 'conflict'::text])))
);
CREATE TABLE public.notes (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    title text NOT NULL,
    owner_id uuid NOT NULL,
    shared_with uuid[] NOT NULL,
    editor_ids uuid[] NOT NULL,
    team_ids uuid[] NOT NULL,
    is_shared boolean NOT NULL,
    block_count bigint NOT NULL,
    updated_at timestamp with time zone NOT NULL
);
CREATE TABLE public.notification_settings (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    disabled_modules text[] NOT NULL
);
CREATE TABLE public.open_groups (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    title text NOT NULL,
    member_count bigint NOT NULL
);
CREATE TABLE public.opportunities (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    title text NOT NULL,
    description text NOT NULL,
    close_date date,
    is_private boolean NOT NULL,
    amount numeric NOT NULL,
    company_id uuid,
    contact_ids uuid[] NOT NULL,
    owner_id uuid NOT NULL,
    stage text NOT NULL,
    stage_order text[] NOT NULL,
    stage_history jsonb NOT NULL,
    sort_rank double precision NOT NULL,
    last_contact_at timestamp with time zone,
    last_contact_channel text,
    custom jsonb NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT opportunities_amount_check CHECK ((amount >= (0)::numeric))
);
CREATE TABLE public.opportunity_contact_logs (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    opportunity_id uuid NOT NULL,
    channel text NOT NULL,
    note text NOT NULL,
    author_id uuid NOT NULL,
    at timestamp with time zone NOT NULL
);
CREATE TABLE public.paged_row (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL
);
CREATE TABLE public.passwords (
    user_id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    hash text NOT NULL,
    must_change boolean NOT NULL
);
CREATE TABLE public.pipelines (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    stage_order text[] NOT NULL
);
CREATE TABLE public.presence_choices (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    presence text NOT NULL,
    CONSTRAINT presence_choices_presence_check CHECK ((presence = ANY (ARRAY['available'::text, 'busy'::text, 'away'::text, 'doNotDisturb'::text])))
);
CREATE TABLE public.push_tokens (
    session_id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    user_id uuid NOT NULL,
    address text NOT NULL,
    token jsonb NOT NULL
);
CREATE TABLE public.rate_limits (
    key character varying(255) NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);
CREATE TABLE public.reactions (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    conversation_id uuid NOT NULL,
    message_id uuid NOT NULL,
    user_id uuid NOT NULL,
    emoji text NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.read_markers (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    conversation_id uuid NOT NULL,
    user_id uuid NOT NULL,
    sequence bigint NOT NULL,
    mention_sequence bigint NOT NULL,
    notification_level text NOT NULL,
    CONSTRAINT read_markers_notification_level_check CHECK ((notification_level = ANY (ARRAY['all'::text, 'mentions'::text, 'none'::text])))
)
WITH (fillfactor='50');
CREATE TABLE public.restore_marker (
    transaction_id xid
);
CREATE TABLE public.roles (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    name text NOT NULL,
    default_level text NOT NULL,
    rights jsonb NOT NULL,
    CONSTRAINT roles_default_level_check CHECK ((default_level = ANY (ARRAY['none'::text, 'read'::text, 'write'::text])))
);
CREATE TABLE public.search_entries (
    kind text NOT NULL,
    row_id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    starts_at timestamp with time zone,
    ends_at timestamp with time zone,
    audience text[] NOT NULL,
    tokens tsvector NOT NULL
);
CREATE TABLE public.sent_reminders (
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    row_id uuid NOT NULL,
    at timestamp with time zone NOT NULL
);
CREATE TABLE public.sessions (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    user_id uuid NOT NULL,
    generation integer NOT NULL,
    device_name text,
    client_address text,
    created_at timestamp with time zone NOT NULL,
    rotated_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    revoked_at timestamp with time zone
);
CREATE TABLE public.sign_in_policies (
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    is_two_step_required boolean NOT NULL
);
CREATE TABLE public.sip_accounts (
    name text NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    session_id uuid NOT NULL,
    opened_at timestamp with time zone NOT NULL,
    voip_token jsonb,
    last_wake_key text
);
CREATE UNLOGGED TABLE public.tab_leases (
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    user_id uuid NOT NULL,
    socket_id uuid NOT NULL,
    tab_id uuid NOT NULL,
    session_id uuid NOT NULL,
    is_foreground boolean NOT NULL,
    shown_topics text[] NOT NULL,
    active_at timestamp with time zone,
    expires_at timestamp with time zone NOT NULL
)
WITH (fillfactor='50');
CREATE TABLE public.tasks (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    title text NOT NULL,
    description text NOT NULL,
    "column" text NOT NULL,
    checklist jsonb NOT NULL,
    due text COLLATE pg_catalog."C",
    reminder_at timestamp with time zone,
    creator_id uuid NOT NULL,
    assignee_id uuid NOT NULL,
    team_id uuid,
    sort_rank double precision NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT tasks_column_check CHECK (("column" = ANY (ARRAY['todo'::text, 'doing'::text, 'done'::text])))
);
CREATE TABLE public.team_members (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    team_id uuid NOT NULL,
    user_id uuid NOT NULL
);
CREATE TABLE public.teams (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    name text NOT NULL
);
CREATE TABLE public.tenants (
    id uuid NOT NULL,
    domain text NOT NULL
);
CREATE TABLE public.thread_markers (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    conversation_id uuid NOT NULL,
    parent_id uuid NOT NULL,
    user_id uuid NOT NULL,
    member_id uuid NOT NULL,
    unread_count bigint NOT NULL,
    has_unread_mention boolean NOT NULL,
    last_reply_at timestamp with time zone NOT NULL
);
CREATE TABLE public.ticket_comments (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    ticket_id uuid NOT NULL,
    body text NOT NULL,
    attachments jsonb NOT NULL,
    author_id uuid NOT NULL,
    at timestamp with time zone NOT NULL
);
CREATE TABLE public.ticket_counters (
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    last_number bigint NOT NULL
);
CREATE TABLE public.tickets (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    number bigint,
    subject text NOT NULL,
    description text NOT NULL,
    status text NOT NULL,
    priority text NOT NULL,
    requester_id uuid,
    company_id uuid,
    assignee_id uuid,
    creator_id uuid NOT NULL,
    custom jsonb NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    CONSTRAINT tickets_priority_check CHECK ((priority = ANY (ARRAY['low'::text, 'normal'::text, 'high'::text, 'urgent'::text]))),
    CONSTRAINT tickets_status_check CHECK ((status = ANY (ARRAY['open'::text, 'pending'::text, 'solved'::text, 'closed'::text])))
);
CREATE TABLE public.two_step_keys (
    user_id uuid NOT NULL,
    state text NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    encrypted_key text NOT NULL,
    last_time_step integer,
    recovery_code_hashes text[] NOT NULL,
    CONSTRAINT two_step_keys_state_check CHECK ((state = ANY (ARRAY['pending'::text, 'active'::text])))
);
CREATE TABLE public.unread_topics (
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    user_id uuid NOT NULL,
    topic text NOT NULL,
    notified_at timestamp with time zone NOT NULL
)
WITH (fillfactor='50');
CREATE TABLE public.users (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    name text NOT NULL,
    email text NOT NULL,
    avatar jsonb,
    title text NOT NULL,
    phone_extension text,
    business_number text,
    role_ids uuid[] NOT NULL,
    is_disabled boolean NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.whole_row (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL
);
CREATE TABLE public.workspaces (
    id uuid NOT NULL,
    workspace_id uuid DEFAULT public.current_workspace_id() NOT NULL,
    audience text[] NOT NULL,
    editors text[] NOT NULL,
    name text NOT NULL,
    country text NOT NULL,
    currency text NOT NULL,
    time_zone text NOT NULL,
    domain text NOT NULL,
    enabled_modules text[] NOT NULL,
    CONSTRAINT workspaces_check CHECK ((id = workspace_id))
);
INSERT INTO public.access_keys VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'conversation:01a2f5af-89cf-77e6-bd48-570a34214626', '523493ca-6d5b-554b-88a9-68eb33820e55');
INSERT INTO public.access_keys VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-870d-7576-abbc-08a1653a04a0', 'conversation:01a2f5af-89cf-77e6-bd48-570a34214626', 'a43dc487-2059-5b4c-a2b4-1d2e72528559');
INSERT INTO public.access_keys VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'conversation:01a2f5af-92dc-77f5-9968-7a31ad507e49', '8d7f97b6-d9a3-56a9-a842-9eb63d07178d');
INSERT INTO public.access_keys VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-870d-7576-abbc-08a1653a04a0', 'conversation:01a2f5af-92dc-77f5-9968-7a31ad507e49', 'c2647395-d71a-546a-b5b2-6ed004bbdbfd');
INSERT INTO public.access_keys VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'conversation:01a2f5af-92f2-7546-9265-2bb14171e1c6', '99f7b734-c503-54c6-b24b-02cd1da08c6b');
INSERT INTO public.access_keys VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-870d-7576-abbc-08a1653a04a0', 'conversation:01a2f5af-92f2-7546-9265-2bb14171e1c6', '5c8aa00a-8aa5-5e91-8188-f5984dc3b032');
INSERT INTO public.access_keys VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'conversation:01a2f5af-931b-73dc-99de-44b2df92c294', '1653440c-dcd5-54b2-8238-39d84d8c66d0');
INSERT INTO public.access_keys VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-870d-7576-abbc-08a1653a04a0', 'conversation:01a2f5af-931b-73dc-99de-44b2df92c294', 'cfab62a8-6ef8-5647-9b02-e76abd991acf');
INSERT INTO public.access_keys VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'conversation:01a2f5af-933a-722c-992a-362477e21340', '1006a7f9-7068-57b6-86af-31a6f774c4b1');
INSERT INTO public.access_keys VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-870d-7576-abbc-08a1653a04a0', 'conversation:01a2f5af-933a-722c-992a-362477e21340', '08599087-66bd-5794-b418-0bdaa2833e8b');
INSERT INTO public.access_keys VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'conversation:01a2f5af-9357-76b7-9b4f-b554b436a728', '280b1df2-abf7-5116-a638-b3b461695a28');
INSERT INTO public.access_keys VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-870d-7576-abbc-08a1653a04a0', 'conversation:01a2f5af-9357-76b7-9b4f-b554b436a728', '921f56e9-7233-5ba5-bb76-9344bb670007');
INSERT INTO public.access_keys VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'conversation:01a2f5af-93c4-7597-a457-6290784f71ed', 'dfe59ac4-b5d2-5239-b655-6eefbffeb2be');
INSERT INTO public.access_keys VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-870d-7576-abbc-08a1653a04a0', 'conversation:01a2f5af-93c4-7597-a457-6290784f71ed', '3fc85574-eec2-502c-95a0-3c248a4a234b');
INSERT INTO public.access_keys VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'conversation:01a2f5af-93e7-7763-9d79-76a44a3cc079', '8050f17b-af2f-56d0-9e8f-5f85b00a1e14');
INSERT INTO public.access_keys VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-870d-7576-abbc-08a1653a04a0', 'conversation:01a2f5af-93e7-7763-9d79-76a44a3cc079', '68326e75-f7cd-5358-9fdb-648815ef1e59');
INSERT INTO public.access_keys VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'team:01a2f5af-980c-72f6-804c-b246ce714116', '4f5c5493-ae03-5b23-86e3-0cf399b4c93b');
INSERT INTO public.access_keys VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-870d-7576-abbc-08a1653a04a0', 'team:01a2f5af-983c-7484-a530-2bb647fcd94c', '8a0efc4f-037d-568a-938b-931631b6a66f');
INSERT INTO public.access_versions VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 'user:01a2f5af-86f7-7764-ac21-8f2c2888bedf', 9);
INSERT INTO public.access_versions VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 'user:01a2f5af-870d-7576-abbc-08a1653a04a0', 9);
INSERT INTO public.assistant_turns VALUES ('01a2f5af-8a9b-73eb-9964-a730fa6628a0', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '01a2f5af-8a9b-73eb-9964-aa10a0e3a822', 'answer', 'sample0', NULL, 'I found nothing about this in what you can read. Try other words, or name a person, company or date.', '[]', 'done', NULL, '2027-01-08 14:24:41.936+00');
INSERT INTO public.attachment_texts VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-8994-750c-b652-c4709d0c7909', 'Réunion à 東京 🙂 "it''s" \');
INSERT INTO public.attachment_texts VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-9638-7315-bbf9-9ef21fa3c7a4', 'sample24');
INSERT INTO public.audit_entries VALUES ('01a2f5af-86de-7677-81d0-9684d6772c17', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 'session.create', '01a2f5af-8652-7764-8f2f-1a8378de4ea9', NULL, NULL, '{"clientAddress":"127.0.0.1","deviceName":null}', '2027-01-08 14:24:10.97+00');
INSERT INTO public.audit_entries VALUES ('01a2f5af-8779-7484-9b4a-84a3ac35835d', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 'connection.save', '01a2f5af-8652-7764-8f2f-1a8378de4ea9', NULL, 'mailer', '{"name":"mailer"}', '2027-01-08 14:24:11.121+00');
INSERT INTO public.audit_entries VALUES ('01a2f5af-8790-7499-9a45-1821c2409d83', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 'connection.save', '01a2f5af-8652-7764-8f2f-1a8378de4ea9', NULL, 'mail', '{"name":"mail"}', '2027-01-08 14:24:11.149+00');
INSERT INTO public.audit_entries VALUES ('01a2f5af-8912-74c5-92ee-81c68c3d8787', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 'twoStep.enable', '01a2f5af-872e-72e0-9a00-3a7741ca1782', NULL, NULL, '{}', '2027-01-08 14:24:41.525+00');
INSERT INTO public.audit_entries VALUES ('01a2f5af-97ed-7536-af65-c87dbda13f64', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 'user.create', '01a2f5af-8652-7764-8f2f-1a8378de4ea9', '01a2f5af-97af-7517-b877-b6a574f35a59', 'sample36', '{"name":"sample36","email":"new@a3c0ccc29ad0.example"}', '2027-01-08 14:24:45.336+00');
INSERT INTO public.audit_entries VALUES ('01a2f5af-9804-740b-b09c-c232f7f31077', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 'team.create', '01a2f5af-8652-7764-8f2f-1a8378de4ea9', '01a2f5af-97f9-761e-83be-1209d8e21aaa', 'sample37', '{"name":"sample37","memberIds":[]}', '2027-01-08 14:24:45.356+00');
INSERT INTO public.audit_entries VALUES ('01a2f5af-9810-756c-ae9f-33ecc100ffde', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 'team.create', '01a2f5af-8652-7764-8f2f-1a8378de4ea9', '01a2f5af-980c-72f6-804c-b246ce714116', 'sample38', '{"name":"sample38","memberIds":["01a2f5af-86f7-7764-ac21-8f2c2888bedf"]}', '2027-01-08 14:24:45.374+00');
INSERT INTO public.audit_entries VALUES ('01a2f5af-9824-70ad-bfbd-4ee883cfd08b', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 'customField.create', '01a2f5af-8652-7764-8f2f-1a8378de4ea9', '01a2f5af-9816-7484-bd72-52983ef0e496', 'sample39', '{"entity":"contact","key":"sample39","type":"text","label":"sample39","options":[]}', '2027-01-08 14:24:45.39+00');
INSERT INTO public.audit_entries VALUES ('01a2f5af-9844-713f-9b6f-1164028d7d94', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 'team.create', '01a2f5af-8652-7764-8f2f-1a8378de4ea9', '01a2f5af-983c-7484-a530-2bb647fcd94c', 'Task readers', '{"name":"Task readers","memberIds":["01a2f5af-870d-7576-abbc-08a1653a04a0"]}', '2027-01-08 14:24:45.422+00');
INSERT INTO public.blob_references VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-8994-750c-b652-c4709d0c7909', 'message', '01a2f5af-89ec-7419-88f7-be997a4f672b');
INSERT INTO public.blob_references VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-9282-735b-9b42-b70c77fa76c5', 'call', '01a2f5af-92b7-74b1-8e8f-2c76dd1c244b');
INSERT INTO public.blob_references VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-93a4-70fd-96da-53fc643f97d9', 'message', '01a2f5af-93d3-7270-8694-c6d6c889f91d');
INSERT INTO public.blob_references VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-953e-7354-919f-f766dd2cf097', 'ticketComment', '01a2f5af-9566-76c1-825d-729dea01a61d');
INSERT INTO public.blob_references VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-957a-7098-8267-d29774e1beef', 'file', '01a2f5af-95ba-72be-8d1d-f3ef64ffcb49');
INSERT INTO public.blob_references VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-957a-7098-8267-d29774e1beef', 'fileVersion', '01a2f5af-95ba-72be-8d1d-f3ef64ffcb49');
INSERT INTO public.blob_references VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-95ec-779f-a9bc-14e8b96740a2', 'fileVersion', '01a2f5af-961e-722f-b45a-41c0003ffce6');
INSERT INTO public.blob_references VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-9638-7315-bbf9-9ef21fa3c7a4', 'file', '01a2f5af-961e-722f-b45a-41c0003ffce6');
INSERT INTO public.blob_references VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-9638-7315-bbf9-9ef21fa3c7a4', 'fileVersion', '01a2f5af-9663-703a-b707-66decf005e13');
INSERT INTO public.blob_references VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-969a-72c7-b964-9a928251211c', 'mailMessage', '01a2f5af-96bd-741e-a551-71e5e2762aa2');
INSERT INTO public.blob_references VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-978d-7098-8925-368befe0101c', 'user', '01a2f5af-97af-7517-b877-b6a574f35a59');
INSERT INTO public.blobs VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-8994-750c-b652-c4709d0c7909', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 32, '{0}', true, '2027-01-08 14:24:41.685+00');
INSERT INTO public.blobs VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-9282-735b-9b42-b70c77fa76c5', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 203, '{0}', true, '2027-01-08 14:24:43.965+00');
INSERT INTO public.blobs VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-93a4-70fd-96da-53fc643f97d9', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 203, '{0}', true, '2027-01-08 14:24:44.247+00');
INSERT INTO public.blobs VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-953e-7354-919f-f766dd2cf097', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 203, '{0}', true, '2027-01-08 14:24:44.661+00');
INSERT INTO public.blobs VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-957a-7098-8267-d29774e1beef', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 203, '{0}', true, '2027-01-08 14:24:44.726+00');
INSERT INTO public.blobs VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-9638-7315-bbf9-9ef21fa3c7a4', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 8, '{0}', true, '2027-01-08 14:24:44.913+00');
INSERT INTO public.blobs VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-95ec-779f-a9bc-14e8b96740a2', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 203, '{0}', true, '2027-01-08 14:24:44.954+00');
INSERT INTO public.blobs VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-969a-72c7-b964-9a928251211c', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 203, '{0}', true, '2027-01-08 14:24:45.005+00');
INSERT INTO public.blobs VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-978d-7098-8925-368befe0101c', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 203, '{0}', true, '2027-01-08 14:24:45.253+00');
INSERT INTO public.calls VALUES ('01a2f5af-92b7-74b1-8e8f-2c76dd1c244b', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'in', 'sample3', '201', 'voicemail', '2027-01-08 14:24:14.008+00', NULL, 0, NULL, '{"id": "01a2f5af-9282-735b-9b42-b70c77fa76c5", "kind": "image", "mime": "image/png", "name": "photo.png", "size": 203, "width": 64, "height": 48, "waveform": null, "storageKey": "01a2f5af-8644-77d8-a0f4-e83d1d6c252d/attachment/01a2f5af-9282-735b-9b42-b70c77fa76c5/1", "durationSec": null}', false);
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 1, 'dfd93da7-96ae-462b-bbb9-1947811043eb', '{workspace,role,role,role,user}', '{01a2f5af-8644-77d8-a0f4-e83d1d6c252d,71a5ca11-b6fa-5676-ba5c-985d79e1598f,35862dc8-032f-5bf3-9ef7-f26b16725877,23b3525c-dc61-5886-a3b8-26422486f73a,01a2f5af-8652-7764-8f2f-1a8378de4ea9}', '{workspace,workspace,workspace,workspace,workspace}', NULL, NULL, '2027-01-08 14:24:10.822+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 2, '4e2929a3-31a7-4edc-906d-cde1fad077c7', '{user}', '{01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{workspace}', NULL, NULL, '2027-01-08 14:24:11+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 3, 'f23a6c62-a13e-4e23-a1e2-ce980f76ec3a', '{user}', '{01a2f5af-870d-7576-abbc-08a1653a04a0}', '{workspace}', NULL, NULL, '2027-01-08 14:24:11.022+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 4, '54b368d9-a15a-4425-b908-221aee513dab', '{user}', '{01a2f5af-872e-72e0-9a00-3a7741ca1782}', '{workspace}', NULL, NULL, '2027-01-08 14:24:11.054+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 5, '2004bc4b-240a-457d-a612-b07c6205cc8b', '{mailAccount,mailFolder,mailFolder,mailFolder,mailFolder,mailFolder,mailFolder}', '{01a2f5af-872e-72e0-9a00-3a7741ca1782,41efd309-0ebd-511f-9dc7-9a79f3f579f3,34e87b81-7771-5f68-b59d-b974b50ad05e,1f268695-cd27-5723-a50f-00a6dc23e2ac,e6ab1c56-9347-53fc-9f3b-d923d90c370f,d546fe98-9ea9-51a7-aa5f-d6d10584d21e,ffea8c44-2c0f-5bdf-ad99-66706e351417}', '{user:01a2f5af-872e-72e0-9a00-3a7741ca1782,user:01a2f5af-872e-72e0-9a00-3a7741ca1782,user:01a2f5af-872e-72e0-9a00-3a7741ca1782,user:01a2f5af-872e-72e0-9a00-3a7741ca1782,user:01a2f5af-872e-72e0-9a00-3a7741ca1782,user:01a2f5af-872e-72e0-9a00-3a7741ca1782,user:01a2f5af-872e-72e0-9a00-3a7741ca1782}', NULL, NULL, '2027-01-08 14:24:11.199+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 6, '3f5d73f9-42bb-458f-b949-397496c92638', '{mailAccount}', '{01a2f5af-872e-72e0-9a00-3a7741ca1782}', '{user:01a2f5af-872e-72e0-9a00-3a7741ca1782}', NULL, NULL, '2027-01-08 14:24:11.342+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 7, 'fe83c194-1c96-475e-9482-7beb3f2a4161', '{event}', '{01a2f5af-891f-7590-a836-6c5ed849a729}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', NULL, NULL, '2027-01-08 14:24:41.593+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 8, 'f43c1557-84fb-4581-92a5-7899b1bb57ab', '{task}', '{01a2f5af-8978-71f2-bede-22b1dce6dbe1}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', NULL, NULL, '2027-01-08 14:24:41.651+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 9, '8963d85e-2d3a-4883-8066-b6bc144e8328', '{conversation,conversationMember,conversationMember,readMarker,readMarker}', '{01a2f5af-89cf-77e6-bd48-570a34214626,523493ca-6d5b-554b-88a9-68eb33820e55,a43dc487-2059-5b4c-a2b4-1d2e72528559,523493ca-6d5b-554b-88a9-68eb33820e55,a43dc487-2059-5b4c-a2b4-1d2e72528559}', '{conversation:01a2f5af-89cf-77e6-bd48-570a34214626,conversation:01a2f5af-89cf-77e6-bd48-570a34214626,conversation:01a2f5af-89cf-77e6-bd48-570a34214626,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '[{"subject":"user:01a2f5af-86f7-7764-ac21-8f2c2888bedf","gainedKey":"conversation:01a2f5af-89cf-77e6-bd48-570a34214626"},{"subject":"user:01a2f5af-870d-7576-abbc-08a1653a04a0","gainedKey":"conversation:01a2f5af-89cf-77e6-bd48-570a34214626"}]', NULL, '2027-01-08 14:24:41.736+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 10, '3c3102cd-8294-4414-b9e0-ce0c6fad4512', '{message,readMarker,conversation}', '{01a2f5af-89ec-7419-88f7-be997a4f672b,523493ca-6d5b-554b-88a9-68eb33820e55,01a2f5af-89cf-77e6-bd48-570a34214626}', '{conversation:01a2f5af-89cf-77e6-bd48-570a34214626,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,conversation:01a2f5af-89cf-77e6-bd48-570a34214626}', NULL, NULL, '2027-01-08 14:24:41.76+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 11, '42d72c84-609d-4cf8-864c-fc3b8dc6f1a9', '{assistantTurn}', '{01a2f5af-8a9b-73eb-9964-a730fa6628a0}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', NULL, NULL, '2027-01-08 14:24:42.024+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 12, '68b5b564-cacd-49f3-b890-439c4edf4bd5', '{event,event}', '{01a2f5af-8b07-73e4-ad69-10cc6802fa54,01a2f5af-8b07-73e4-ad69-10cc6802fa54}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', NULL, NULL, '2027-01-08 14:24:42.042+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 13, '1ea7482a-b1ac-4502-ad36-0960e2540331', '{eventInvitation}', '{7f411f8b-510d-5eec-b510-3e55ef9ba560}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', NULL, NULL, '2027-01-08 14:24:43.924+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 14, '746ffd3f-3312-432b-8521-fb62cc067773', '{call}', '{01a2f5af-92b7-74b1-8e8f-2c76dd1c244b}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', NULL, NULL, '2027-01-08 14:24:44.008+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 15, 'adf94330-4fb0-44f0-8834-cea225b1856d', '{forwardRule}', '{01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', NULL, NULL, '2027-01-08 14:24:44.025+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 16, '40e18530-b999-438f-89a2-5f88ffdbb005', '{conversation,conversationMember,conversationMember,readMarker,readMarker}', '{01a2f5af-92dc-77f5-9968-7a31ad507e49,8d7f97b6-d9a3-56a9-a842-9eb63d07178d,c2647395-d71a-546a-b5b2-6ed004bbdbfd,8d7f97b6-d9a3-56a9-a842-9eb63d07178d,c2647395-d71a-546a-b5b2-6ed004bbdbfd}', '{conversation:01a2f5af-92dc-77f5-9968-7a31ad507e49,conversation:01a2f5af-92dc-77f5-9968-7a31ad507e49,conversation:01a2f5af-92dc-77f5-9968-7a31ad507e49,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '[{"subject":"user:01a2f5af-86f7-7764-ac21-8f2c2888bedf","gainedKey":"conversation:01a2f5af-92dc-77f5-9968-7a31ad507e49"},{"subject":"user:01a2f5af-870d-7576-abbc-08a1653a04a0","gainedKey":"conversation:01a2f5af-92dc-77f5-9968-7a31ad507e49"}]', NULL, '2027-01-08 14:24:44.049+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 17, '419ae87b-c0be-4ada-8cc0-e737738549df', '{conversation,conversationMember,conversationMember,readMarker,readMarker}', '{01a2f5af-92f2-7546-9265-2bb14171e1c6,99f7b734-c503-54c6-b24b-02cd1da08c6b,5c8aa00a-8aa5-5e91-8188-f5984dc3b032,99f7b734-c503-54c6-b24b-02cd1da08c6b,5c8aa00a-8aa5-5e91-8188-f5984dc3b032}', '{conversation:01a2f5af-92f2-7546-9265-2bb14171e1c6,conversation:01a2f5af-92f2-7546-9265-2bb14171e1c6,conversation:01a2f5af-92f2-7546-9265-2bb14171e1c6,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '[{"subject":"user:01a2f5af-86f7-7764-ac21-8f2c2888bedf","gainedKey":"conversation:01a2f5af-92f2-7546-9265-2bb14171e1c6"},{"subject":"user:01a2f5af-870d-7576-abbc-08a1653a04a0","gainedKey":"conversation:01a2f5af-92f2-7546-9265-2bb14171e1c6"}]', NULL, '2027-01-08 14:24:44.07+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 18, '84ec30d3-2a48-4eae-8f4e-fcc80077ae54', '{conversation,openGroup}', '{01a2f5af-92f2-7546-9265-2bb14171e1c6,01a2f5af-92f2-7546-9265-2bb14171e1c6}', '{conversation:01a2f5af-92f2-7546-9265-2bb14171e1c6,workspace}', NULL, NULL, '2027-01-08 14:24:44.091+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 19, '92223fcb-0225-4d03-b1af-f873fce7a5f6', '{conversation,conversationMember,conversationMember,readMarker,readMarker}', '{01a2f5af-931b-73dc-99de-44b2df92c294,1653440c-dcd5-54b2-8238-39d84d8c66d0,cfab62a8-6ef8-5647-9b02-e76abd991acf,1653440c-dcd5-54b2-8238-39d84d8c66d0,cfab62a8-6ef8-5647-9b02-e76abd991acf}', '{conversation:01a2f5af-931b-73dc-99de-44b2df92c294,conversation:01a2f5af-931b-73dc-99de-44b2df92c294,conversation:01a2f5af-931b-73dc-99de-44b2df92c294,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '[{"subject":"user:01a2f5af-86f7-7764-ac21-8f2c2888bedf","gainedKey":"conversation:01a2f5af-931b-73dc-99de-44b2df92c294"},{"subject":"user:01a2f5af-870d-7576-abbc-08a1653a04a0","gainedKey":"conversation:01a2f5af-931b-73dc-99de-44b2df92c294"}]', NULL, '2027-01-08 14:24:44.111+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 23, 'cb5f6f5e-d77c-428f-929d-70db8f018b3f', '{message,message,threadMarker,threadMarker}', '{01a2f5af-9373-70cc-ad90-02bbabe0de8e,01a2f5af-9366-7485-8deb-b58b5d645272,ea1fc6a8-762a-5a56-97aa-1ebb9ac17dfd,5ab46956-49e0-5035-98fd-4be14b52eb50}', '{conversation:01a2f5af-9357-76b7-9b4f-b554b436a728,conversation:01a2f5af-9357-76b7-9b4f-b554b436a728,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', NULL, NULL, '2027-01-08 14:24:44.221+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 20, '95e2323d-128b-4c11-9e09-67d42931055c', '{conversation,conversationMember,conversationMember,readMarker,readMarker}', '{01a2f5af-933a-722c-992a-362477e21340,1006a7f9-7068-57b6-86af-31a6f774c4b1,08599087-66bd-5794-b418-0bdaa2833e8b,1006a7f9-7068-57b6-86af-31a6f774c4b1,08599087-66bd-5794-b418-0bdaa2833e8b}', '{conversation:01a2f5af-933a-722c-992a-362477e21340,conversation:01a2f5af-933a-722c-992a-362477e21340,conversation:01a2f5af-933a-722c-992a-362477e21340,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '[{"subject":"user:01a2f5af-86f7-7764-ac21-8f2c2888bedf","gainedKey":"conversation:01a2f5af-933a-722c-992a-362477e21340"},{"subject":"user:01a2f5af-870d-7576-abbc-08a1653a04a0","gainedKey":"conversation:01a2f5af-933a-722c-992a-362477e21340"}]', NULL, '2027-01-08 14:24:44.15+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 21, '425dc3fb-f54d-454f-a5c5-3ce4954d8f0f', '{conversation,conversationMember,conversationMember,readMarker,readMarker}', '{01a2f5af-9357-76b7-9b4f-b554b436a728,280b1df2-abf7-5116-a638-b3b461695a28,921f56e9-7233-5ba5-bb76-9344bb670007,280b1df2-abf7-5116-a638-b3b461695a28,921f56e9-7233-5ba5-bb76-9344bb670007}', '{conversation:01a2f5af-9357-76b7-9b4f-b554b436a728,conversation:01a2f5af-9357-76b7-9b4f-b554b436a728,conversation:01a2f5af-9357-76b7-9b4f-b554b436a728,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '[{"subject":"user:01a2f5af-86f7-7764-ac21-8f2c2888bedf","gainedKey":"conversation:01a2f5af-9357-76b7-9b4f-b554b436a728"},{"subject":"user:01a2f5af-870d-7576-abbc-08a1653a04a0","gainedKey":"conversation:01a2f5af-9357-76b7-9b4f-b554b436a728"}]', NULL, '2027-01-08 14:24:44.169+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 22, '9ef2d85a-fd8a-47c1-8e46-151d04064075', '{message,readMarker,conversation}', '{01a2f5af-9366-7485-8deb-b58b5d645272,280b1df2-abf7-5116-a638-b3b461695a28,01a2f5af-9357-76b7-9b4f-b554b436a728}', '{conversation:01a2f5af-9357-76b7-9b4f-b554b436a728,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,conversation:01a2f5af-9357-76b7-9b4f-b554b436a728}', NULL, NULL, '2027-01-08 14:24:44.184+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 24, '694afb08-1583-494c-bce1-eb6fdd862380', '{conversation,conversationMember,conversationMember,readMarker,readMarker}', '{01a2f5af-93c4-7597-a457-6290784f71ed,dfe59ac4-b5d2-5239-b655-6eefbffeb2be,3fc85574-eec2-502c-95a0-3c248a4a234b,dfe59ac4-b5d2-5239-b655-6eefbffeb2be,3fc85574-eec2-502c-95a0-3c248a4a234b}', '{conversation:01a2f5af-93c4-7597-a457-6290784f71ed,conversation:01a2f5af-93c4-7597-a457-6290784f71ed,conversation:01a2f5af-93c4-7597-a457-6290784f71ed,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '[{"subject":"user:01a2f5af-86f7-7764-ac21-8f2c2888bedf","gainedKey":"conversation:01a2f5af-93c4-7597-a457-6290784f71ed"},{"subject":"user:01a2f5af-870d-7576-abbc-08a1653a04a0","gainedKey":"conversation:01a2f5af-93c4-7597-a457-6290784f71ed"}]', NULL, '2027-01-08 14:24:44.281+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 25, '7ae055b7-ebee-4d31-a32d-3249ae2b2f51', '{message,readMarker,conversation}', '{01a2f5af-93d3-7270-8694-c6d6c889f91d,dfe59ac4-b5d2-5239-b655-6eefbffeb2be,01a2f5af-93c4-7597-a457-6290784f71ed}', '{conversation:01a2f5af-93c4-7597-a457-6290784f71ed,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,conversation:01a2f5af-93c4-7597-a457-6290784f71ed}', NULL, NULL, '2027-01-08 14:24:44.296+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 27, '2f3d36db-db47-4423-890c-aaebe539af35', '{message,readMarker,conversation}', '{01a2f5af-93fe-7168-9377-59d24b857956,8050f17b-af2f-56d0-9e8f-5f85b00a1e14,01a2f5af-93e7-7763-9d79-76a44a3cc079}', '{conversation:01a2f5af-93e7-7763-9d79-76a44a3cc079,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,conversation:01a2f5af-93e7-7763-9d79-76a44a3cc079}', NULL, NULL, '2027-01-08 14:24:44.338+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 28, 'c8cb9472-44f6-456d-8c24-00654a4edbed', '{reaction}', '{cc653883-6eba-5269-a945-629c6040b705}', '{conversation:01a2f5af-93e7-7763-9d79-76a44a3cc079}', NULL, NULL, '2027-01-08 14:24:44.349+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 29, 'e9814c4b-6a28-493f-95dc-a7e913046b70', '{contact}', '{01a2f5af-9419-75aa-bf36-17a61bc31479}', '{workspace}', NULL, NULL, '2027-01-08 14:24:44.364+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 34, 'd51c633a-63af-43ec-b408-074f60af0014', '{contact}', '{01a2f5af-9434-7618-b369-db18ade5bd4f}', '{workspace}', NULL, NULL, '2027-01-08 14:24:44.454+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 35, '6450b15b-bb56-4a92-8bcd-b93224a6bbed', '{contactFavourite}', '{e73e1881-e774-5756-b804-e01db19d47ef}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', NULL, NULL, '2027-01-08 14:24:44.47+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 36, 'da3bff04-73c9-46a9-91d2-80b3ec1502c9', '{opportunity}', '{01a2f5af-948e-719d-afc3-f15a7b8f3122}', '{workspace}', NULL, NULL, '2027-01-08 14:24:44.481+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 37, '7a798021-3aa5-4e67-844d-f3d8493c36cc', '{opportunityContactLog,opportunity}', '{01a2f5af-949b-7016-a9a9-23afc6ac93ac,01a2f5af-948e-719d-afc3-f15a7b8f3122}', '{workspace,workspace}', NULL, NULL, '2027-01-08 14:24:44.493+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 38, 'a47e2ff7-4586-4ba3-9d22-25d718fd5435', '{opportunity}', '{01a2f5af-948e-719d-afc3-f15a7b8f3122}', '{workspace}', NULL, NULL, '2027-01-08 14:24:44.511+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 39, 'f9be208e-5157-4af3-b0d9-2f364573c6cd', '{opportunity}', '{01a2f5af-94b3-77b0-b078-276408067110}', '{workspace}', NULL, NULL, '2027-01-08 14:24:44.522+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 40, 'a3775cc0-b7b0-4de5-8314-643c77371ed8', '{opportunityContactLog,opportunity}', '{01a2f5af-94c2-7735-8764-37f81570d904,01a2f5af-94b3-77b0-b078-276408067110}', '{workspace,workspace}', NULL, NULL, '2027-01-08 14:24:44.533+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 41, '6ff3b6ba-f2eb-4154-86e8-0955aafb4d4f', '{opportunity}', '{01a2f5af-94b3-77b0-b078-276408067110}', '{workspace}', NULL, NULL, '2027-01-08 14:24:44.55+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 42, 'e44fa104-559f-4ea9-b24c-33b2e582c5a8', '{opportunity}', '{01a2f5af-94da-729a-bac5-5ad0e8958859}', '{workspace}', NULL, NULL, '2027-01-08 14:24:44.558+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 43, 'd53dec67-617b-4170-9fca-a0fe12417e48', '{opportunityContactLog,opportunity}', '{01a2f5af-94e4-701b-87a3-e963675c2ff2,01a2f5af-94da-729a-bac5-5ad0e8958859}', '{workspace,workspace}', NULL, NULL, '2027-01-08 14:24:44.569+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 44, 'bc5304f2-2388-4ea8-b267-296f29760b10', '{opportunity,opportunity,opportunity,opportunityContactLog,opportunityContactLog,opportunityContactLog}', '{01a2f5af-94da-729a-bac5-5ad0e8958859,01a2f5af-94da-729a-bac5-5ad0e8958859,01a2f5af-94da-729a-bac5-5ad0e8958859,01a2f5af-94e4-701b-87a3-e963675c2ff2,01a2f5af-94e4-701b-87a3-e963675c2ff2,01a2f5af-94e4-701b-87a3-e963675c2ff2}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,right:crm.admin,workspace,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,right:crm.admin,workspace}', NULL, NULL, '2027-01-08 14:24:44.583+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 45, 'fa0d9bd7-1b1f-487d-b282-588b9d595a37', '{opportunity}', '{01a2f5af-9502-7733-9699-e2e4776f3f3a}', '{workspace}', NULL, NULL, '2027-01-08 14:24:44.596+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 46, '97217782-4713-4906-9126-84ca87f6ca4c', '{opportunityContactLog,opportunity}', '{01a2f5af-950a-73cb-848b-a4b70684082b,01a2f5af-9502-7733-9699-e2e4776f3f3a}', '{workspace,workspace}', NULL, NULL, '2027-01-08 14:24:44.605+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 47, '29e3d608-5266-419c-8993-daefc3af793a', '{opportunity,opportunity,opportunity,opportunityContactLog,opportunityContactLog,opportunityContactLog}', '{01a2f5af-9502-7733-9699-e2e4776f3f3a,01a2f5af-9502-7733-9699-e2e4776f3f3a,01a2f5af-9502-7733-9699-e2e4776f3f3a,01a2f5af-950a-73cb-848b-a4b70684082b,01a2f5af-950a-73cb-848b-a4b70684082b,01a2f5af-950a-73cb-848b-a4b70684082b}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,right:crm.admin,workspace,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,right:crm.admin,workspace}', NULL, NULL, '2027-01-08 14:24:44.616+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 26, 'e9388fc7-94ea-4254-87a2-08b996156578', '{conversation,conversationMember,conversationMember,readMarker,readMarker}', '{01a2f5af-93e7-7763-9d79-76a44a3cc079,8050f17b-af2f-56d0-9e8f-5f85b00a1e14,68326e75-f7cd-5358-9fdb-648815ef1e59,8050f17b-af2f-56d0-9e8f-5f85b00a1e14,68326e75-f7cd-5358-9fdb-648815ef1e59}', '{conversation:01a2f5af-93e7-7763-9d79-76a44a3cc079,conversation:01a2f5af-93e7-7763-9d79-76a44a3cc079,conversation:01a2f5af-93e7-7763-9d79-76a44a3cc079,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '[{"subject":"user:01a2f5af-86f7-7764-ac21-8f2c2888bedf","gainedKey":"conversation:01a2f5af-93e7-7763-9d79-76a44a3cc079"},{"subject":"user:01a2f5af-870d-7576-abbc-08a1653a04a0","gainedKey":"conversation:01a2f5af-93e7-7763-9d79-76a44a3cc079"}]', NULL, '2027-01-08 14:24:44.315+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 30, 'c3d3c3f6-93c5-4a9f-9730-c7c3044a701f', '{company}', '{01a2f5af-9424-728b-9093-9e0e1c77edab}', '{workspace}', NULL, NULL, '2027-01-08 14:24:44.375+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 31, 'd4548dd6-b739-494a-87fa-266f9d2e3c3e', '{contact}', '{01a2f5af-9434-7618-b369-db18ade5bd4f}', '{workspace}', NULL, NULL, '2027-01-08 14:24:44.397+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 32, '4ab4357e-c98d-4fb9-8ae2-9d1e82240eba', '{contactLog}', '{01a2f5af-9446-7214-bd40-5494037fe80b}', '{workspace}', NULL, NULL, '2027-01-08 14:24:44.409+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 33, '0acfdcfd-a57b-482e-8ff4-434e8027ba2a', '{contact}', '{01a2f5af-945b-707b-9955-30cdd872b683}', '{workspace}', NULL, NULL, '2027-01-08 14:24:44.43+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 55, 'd478e830-773c-453a-9e39-451faeed83a6', '{file}', '{01a2f5af-960e-703c-a24d-b546ae4493da}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', NULL, NULL, '2027-01-08 14:24:44.864+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 56, '570a7013-73c2-40e2-9b5d-63cc410e7b83', '{file,fileVersion}', '{01a2f5af-961e-722f-b45a-41c0003ffce6,01a2f5af-961e-722f-b45a-41c0003ffce6}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', NULL, NULL, '2027-01-08 14:24:44.88+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 57, 'f2da7b3c-1fdd-4edf-9924-3224292cdfbd', '{file,file,file,file,fileVersion,fileVersion}', '{01a2f5af-960e-703c-a24d-b546ae4493da,01a2f5af-960e-703c-a24d-b546ae4493da,01a2f5af-961e-722f-b45a-41c0003ffce6,01a2f5af-961e-722f-b45a-41c0003ffce6,01a2f5af-961e-722f-b45a-41c0003ffce6,01a2f5af-961e-722f-b45a-41c0003ffce6}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', NULL, NULL, '2027-01-08 14:24:44.894+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 64, '18ddcb88-5fa8-475e-bad1-05c5d0597e8a', '{note}', '{01a2f5af-96d7-74f7-9e08-3f75e03b7e8b}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', NULL, NULL, '2027-01-08 14:24:45.074+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 76, '17d637d1-860b-48fb-9bb7-b35d2882f140', '{user}', '{01a2f5af-97af-7517-b877-b6a574f35a59}', '{workspace}', NULL, NULL, '2027-01-08 14:24:45.336+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 77, 'f6d97446-19b4-4954-ad66-75849d95b0dc', '{user}', '{01a2f5af-97af-7517-b877-b6a574f35a59}', '{workspace}', NULL, NULL, '2027-01-08 14:24:45.347+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 78, '734ca879-7adf-429d-8ea7-fc2fd69c72a8', '{team}', '{01a2f5af-97f9-761e-83be-1209d8e21aaa}', '{workspace}', NULL, NULL, '2027-01-08 14:24:45.356+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 79, '1f4666b2-4553-4133-9157-13048edd2180', '{team,teamMember}', '{01a2f5af-980c-72f6-804c-b246ce714116,4f5c5493-ae03-5b23-86e3-0cf399b4c93b}', '{workspace,workspace}', '[{"subject":"user:01a2f5af-86f7-7764-ac21-8f2c2888bedf","gainedKey":"team:01a2f5af-980c-72f6-804c-b246ce714116"}]', NULL, '2027-01-08 14:24:45.374+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 80, '7584eecd-7854-4c4c-af57-1dfff1a69693', '{customField}', '{01a2f5af-9816-7484-bd72-52983ef0e496}', '{workspace}', NULL, NULL, '2027-01-08 14:24:45.39+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 81, '57f50be1-0ba9-4245-b877-49bb8e9b80b6', '{task,task}', '{01a2f5af-982a-757d-a5d5-4a70204be47a,01a2f5af-982a-757d-a5d5-4a70204be47a}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', NULL, NULL, '2027-01-08 14:24:45.409+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 82, '6d39d524-6492-4542-ba71-00b15e571257', '{team,teamMember}', '{01a2f5af-983c-7484-a530-2bb647fcd94c,8a0efc4f-037d-568a-938b-931631b6a66f}', '{workspace,workspace}', '[{"subject":"user:01a2f5af-870d-7576-abbc-08a1653a04a0","gainedKey":"team:01a2f5af-983c-7484-a530-2bb647fcd94c"}]', NULL, '2027-01-08 14:24:45.422+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 83, 'e59bf4d3-8f26-438c-aa61-d26bb93a88cb', '{task,task}', '{01a2f5af-984a-70a9-9009-67ec7a94838d,01a2f5af-984a-70a9-9009-67ec7a94838d}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,team:01a2f5af-983c-7484-a530-2bb647fcd94c}', NULL, NULL, '2027-01-08 14:24:45.437+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 48, 'a2936992-2b34-4e41-ad52-c82da0fd17cc', '{pipeline,opportunity,opportunity,opportunity,opportunity,opportunity,opportunity}', '{f5984bb3-5877-5fa9-bc26-b9c5ecc5cf53,01a2f5af-948e-719d-afc3-f15a7b8f3122,01a2f5af-94b3-77b0-b078-276408067110,01a2f5af-94da-729a-bac5-5ad0e8958859,01a2f5af-94da-729a-bac5-5ad0e8958859,01a2f5af-9502-7733-9699-e2e4776f3f3a,01a2f5af-9502-7733-9699-e2e4776f3f3a}', '{workspace,workspace,workspace,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,right:crm.admin,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,right:crm.admin}', NULL, NULL, '2027-01-08 14:24:44.628+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 49, '6cf4352c-6004-4681-83bd-ad335cc9279d', '{ticket}', '{01a2f5af-9531-7183-af02-8a653bdb1993}', '{workspace}', NULL, NULL, '2027-01-08 14:24:44.643+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 50, 'e46ed355-ee9c-4ba2-9c14-3a91deb91ea2', '{ticket}', '{01a2f5af-955b-73f8-ac95-30b0f5db8218}', '{workspace}', NULL, NULL, '2027-01-08 14:24:44.686+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 51, 'c2c68388-9fa5-4819-ad0c-750830f89ae7', '{ticketComment,ticket}', '{01a2f5af-9566-76c1-825d-729dea01a61d,01a2f5af-955b-73f8-ac95-30b0f5db8218}', '{workspace,workspace}', NULL, NULL, '2027-01-08 14:24:44.696+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 52, '051bd16a-8a00-450f-8462-7c42bb0b488c', '{file}', '{01a2f5af-95a6-775f-8159-571471934850}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', NULL, NULL, '2027-01-08 14:24:44.761+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 53, 'cd2560e6-34a5-49c2-babb-40145fc216f7', '{file,fileVersion}', '{01a2f5af-95ba-72be-8d1d-f3ef64ffcb49,01a2f5af-95ba-72be-8d1d-f3ef64ffcb49}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', NULL, NULL, '2027-01-08 14:24:44.784+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 54, '959e847e-6d9a-45b2-85fa-16a0b33f2299', '{file,file,file,file,fileVersion,fileVersion}', '{01a2f5af-95a6-775f-8159-571471934850,01a2f5af-95a6-775f-8159-571471934850,01a2f5af-95ba-72be-8d1d-f3ef64ffcb49,01a2f5af-95ba-72be-8d1d-f3ef64ffcb49,01a2f5af-95ba-72be-8d1d-f3ef64ffcb49,01a2f5af-95ba-72be-8d1d-f3ef64ffcb49}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', NULL, NULL, '2027-01-08 14:24:44.81+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 58, 'c452b61e-a522-4c84-ab3f-d2788a1cfb44', '{file,file,fileVersion,fileVersion}', '{01a2f5af-961e-722f-b45a-41c0003ffce6,01a2f5af-961e-722f-b45a-41c0003ffce6,01a2f5af-9663-703a-b707-66decf005e13,01a2f5af-9663-703a-b707-66decf005e13}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', NULL, NULL, '2027-01-08 14:24:44.954+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 59, 'fc3a4c9d-3233-4317-879a-7361845423a3', '{mailAccount,mailFolder,mailFolder,mailFolder,mailFolder,mailFolder,mailFolder}', '{01a2f5af-86f7-7764-ac21-8f2c2888bedf,a64f6121-ba28-5d88-a088-b5b506b75929,650df37f-985e-5ba6-9e41-8957b86b7817,63176379-f0ef-5ee0-ad17-7153f55c81f6,7eab93aa-8503-5e80-b3d4-862be20885f2,79543509-14ce-5894-87f1-e46a5f017cbc,ae01a5b3-ffa5-5e5a-b4a1-43ddc1118194}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', NULL, NULL, '2027-01-08 14:24:44.978+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 60, 'f4813eb6-cbbb-4990-8f32-64bed0deb46b', '{mailAccount}', '{01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', NULL, NULL, '2027-01-08 14:24:44.983+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 61, 'eadd7689-06ef-4641-a08a-043166867bb1', '{mailAccount}', '{01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', NULL, NULL, '2027-01-08 14:24:45.03+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 62, '8424fc90-1d51-4ec5-a013-3412a76cb569', '{mailMessage,mailFolder}', '{01a2f5af-96bd-741e-a551-71e5e2762aa2,650df37f-985e-5ba6-9e41-8957b86b7817}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', NULL, NULL, '2027-01-08 14:24:45.04+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 63, '7d4a9f36-001f-4a49-b407-1cbca4496c33', '{meeting,meeting}', '{01a2f5af-96ce-73cb-8dbf-79abcc4d9986,01a2f5af-96ce-73cb-8dbf-79abcc4d9986}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', NULL, NULL, '2027-01-08 14:24:45.057+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 65, '83437bd0-b631-4a99-af99-2ba1bdc418da', '{noteBlock,note}', '{01a2f5af-96ea-709a-8a41-8645b4e01f25,01a2f5af-96d7-74f7-9e08-3f75e03b7e8b}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', NULL, NULL, '2027-01-08 14:24:45.091+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 66, '05a79b4f-7036-4bcc-88b0-d4a46802ef32', '{note,note,noteBlock,noteBlock}', '{01a2f5af-96d7-74f7-9e08-3f75e03b7e8b,01a2f5af-96d7-74f7-9e08-3f75e03b7e8b,01a2f5af-96ea-709a-8a41-8645b4e01f25,01a2f5af-96ea-709a-8a41-8645b4e01f25}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', NULL, NULL, '2027-01-08 14:24:45.103+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 67, 'da25eeb3-2963-406b-afc5-86dcbf306558', '{note}', '{01a2f5af-9708-70a2-974d-7cdda47063e0}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', NULL, NULL, '2027-01-08 14:24:45.114+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 68, 'bd2f6025-aced-4d83-a978-e1372ffd3990', '{noteBlock,note}', '{01a2f5af-9712-7466-a466-5c94d4f792fd,01a2f5af-9708-70a2-974d-7cdda47063e0}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', NULL, NULL, '2027-01-08 14:24:45.125+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 69, '666f8d59-44a1-4f93-b87f-da81a6589ea5', '{note,note,noteBlock,noteBlock}', '{01a2f5af-9708-70a2-974d-7cdda47063e0,01a2f5af-9708-70a2-974d-7cdda47063e0,01a2f5af-9712-7466-a466-5c94d4f792fd,01a2f5af-9712-7466-a466-5c94d4f792fd}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', NULL, NULL, '2027-01-08 14:24:45.136+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 70, '5983aa6e-2ff7-4247-adb6-331d4a0e8545', '{note}', '{01a2f5af-972f-75fd-b344-c7403e4507a0}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', NULL, NULL, '2027-01-08 14:24:45.155+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 71, '57bb07ff-51e9-44a8-a86d-496058f59211', '{noteBlock,note}', '{01a2f5af-973a-7613-b1a9-65de9fd9d0f8,01a2f5af-972f-75fd-b344-c7403e4507a0}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', NULL, NULL, '2027-01-08 14:24:45.165+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 72, 'ac7455a3-996c-43f4-be2e-457a0db9ff24', '{note,note,noteBlock,noteBlock}', '{01a2f5af-972f-75fd-b344-c7403e4507a0,01a2f5af-972f-75fd-b344-c7403e4507a0,01a2f5af-973a-7613-b1a9-65de9fd9d0f8,01a2f5af-973a-7613-b1a9-65de9fd9d0f8}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', NULL, NULL, '2027-01-08 14:24:45.18+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 73, '6c46b722-c967-4e4b-a918-d272e524c8cd', '{noteBlock,noteBlock,noteRevision,noteRevision,note,note}', '{01a2f5af-973a-7613-b1a9-65de9fd9d0f8,01a2f5af-973a-7613-b1a9-65de9fd9d0f8,fda2300d-c9b6-5f42-b7bd-7a2e3cf77c6d,fda2300d-c9b6-5f42-b7bd-7a2e3cf77c6d,01a2f5af-972f-75fd-b344-c7403e4507a0,01a2f5af-972f-75fd-b344-c7403e4507a0}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0,user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', NULL, NULL, '2027-01-08 14:24:45.196+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 74, '58cac030-0bee-4c02-9d6c-cd0201213ffa', '{presenceChoice}', '{01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', NULL, NULL, '2027-01-08 14:24:45.22+00');
INSERT INTO public.change_log VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 75, 'ee948690-7e3c-4678-abd2-fbcfee2cd402', '{notificationSetting}', '{01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', NULL, NULL, '2027-01-08 14:24:45.229+00');
INSERT INTO public.companies VALUES ('01a2f5af-9424-728b-9093-9e0e1c77edab', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{workspace}', 'sample13', '', NULL, NULL, '[]', '[]', '[]', '', '{}', '{}', NULL, '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '2027-01-08 14:24:44.375+00');
INSERT INTO public.connections VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 'mailer', '{"host": "127.0.0.1", "port": 587, "security": "starttls", "username": "", "senderAddress": "atrium@a3c0ccc29ad0.example"}', 'c7NdZ1z6TrPe8UhS68TiZ1vo+SV1OCaPh0EA/o5ybenrHFt0RGyBAwFRR/GOp8HVfvo1sJakoTge+cpo8A==', NULL);
INSERT INTO public.connections VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 'mail', '{"imapHost": "localhost", "imapPort": 993, "smtpHost": "localhost", "smtpPort": 587, "imapSecurity": "tls", "smtpSecurity": "starttls", "certificateAuthority": ""}', '7hA5wUFp3B347tfSl9WF1LJ2pdsQbM1KytKVo4Nc', NULL);
INSERT INTO public.connections VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 'languageModel', '{"model": "stand-in", "baseUrl": "http://stand-in.invalid/v1", "timeoutSeconds": 60, "maxPromptLength": 16000}', 's7iJynSRjMPHBC9BRtC0BzpIZe4voH+cvX4zS8rWpdLGia/gzDclTWw=', NULL);
INSERT INTO public.contact_favourites VALUES ('e73e1881-e774-5756-b804-e01db19d47ef', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '01a2f5af-945b-707b-9955-30cdd872b683', NULL);
INSERT INTO public.contact_logs VALUES ('01a2f5af-9446-7214-bd40-5494037fe80b', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,right:contacts.admin}', '01a2f5af-9434-7618-b369-db18ade5bd4f', 'contact', 'call', 'sample14', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '2027-01-08 14:24:44.409+00');
INSERT INTO public.contacts VALUES ('01a2f5af-9419-75aa-bf36-17a61bc31479', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{workspace}', 'sample12', '', NULL, NULL, NULL, NULL, '[]', '[]', '[]', '', '{}', '{}', NULL, '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '2027-01-08 14:24:44.364+00');
INSERT INTO public.contacts VALUES ('01a2f5af-945b-707b-9955-30cdd872b683', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{workspace}', 'Elena Varga', '', NULL, NULL, NULL, NULL, '[]', '[]', '[]', '', '{}', '{}', NULL, '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '2027-01-08 14:24:44.43+00');
INSERT INTO public.contacts VALUES ('01a2f5af-9434-7618-b369-db18ade5bd4f', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{workspace}', 'Elena Varga', '', NULL, NULL, NULL, NULL, '[]', '[]', '[]', '', '{}', '{}', '2027-01-08 14:24:44.409+00', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '2027-01-08 14:24:44.397+00');
INSERT INTO public.conversation_members VALUES ('523493ca-6d5b-554b-88a9-68eb33820e55', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-89cf-77e6-bd48-570a34214626}', '{conversation:01a2f5af-89cf-77e6-bd48-570a34214626}', '01a2f5af-89cf-77e6-bd48-570a34214626', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '2027-01-08 14:24:41.736+00');
INSERT INTO public.conversation_members VALUES ('a43dc487-2059-5b4c-a2b4-1d2e72528559', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-89cf-77e6-bd48-570a34214626}', '{conversation:01a2f5af-89cf-77e6-bd48-570a34214626}', '01a2f5af-89cf-77e6-bd48-570a34214626', '01a2f5af-870d-7576-abbc-08a1653a04a0', '2027-01-08 14:24:41.736+00');
INSERT INTO public.conversation_members VALUES ('8d7f97b6-d9a3-56a9-a842-9eb63d07178d', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-92dc-77f5-9968-7a31ad507e49}', '{conversation:01a2f5af-92dc-77f5-9968-7a31ad507e49}', '01a2f5af-92dc-77f5-9968-7a31ad507e49', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '2027-01-08 14:24:44.049+00');
INSERT INTO public.conversation_members VALUES ('c2647395-d71a-546a-b5b2-6ed004bbdbfd', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-92dc-77f5-9968-7a31ad507e49}', '{conversation:01a2f5af-92dc-77f5-9968-7a31ad507e49}', '01a2f5af-92dc-77f5-9968-7a31ad507e49', '01a2f5af-870d-7576-abbc-08a1653a04a0', '2027-01-08 14:24:44.049+00');
INSERT INTO public.conversation_members VALUES ('99f7b734-c503-54c6-b24b-02cd1da08c6b', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-92f2-7546-9265-2bb14171e1c6}', '{conversation:01a2f5af-92f2-7546-9265-2bb14171e1c6}', '01a2f5af-92f2-7546-9265-2bb14171e1c6', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '2027-01-08 14:24:44.07+00');
INSERT INTO public.conversation_members VALUES ('5c8aa00a-8aa5-5e91-8188-f5984dc3b032', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-92f2-7546-9265-2bb14171e1c6}', '{conversation:01a2f5af-92f2-7546-9265-2bb14171e1c6}', '01a2f5af-92f2-7546-9265-2bb14171e1c6', '01a2f5af-870d-7576-abbc-08a1653a04a0', '2027-01-08 14:24:44.07+00');
INSERT INTO public.conversation_members VALUES ('1653440c-dcd5-54b2-8238-39d84d8c66d0', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-931b-73dc-99de-44b2df92c294}', '{conversation:01a2f5af-931b-73dc-99de-44b2df92c294}', '01a2f5af-931b-73dc-99de-44b2df92c294', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '2027-01-08 14:24:44.111+00');
INSERT INTO public.conversation_members VALUES ('cfab62a8-6ef8-5647-9b02-e76abd991acf', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-931b-73dc-99de-44b2df92c294}', '{conversation:01a2f5af-931b-73dc-99de-44b2df92c294}', '01a2f5af-931b-73dc-99de-44b2df92c294', '01a2f5af-870d-7576-abbc-08a1653a04a0', '2027-01-08 14:24:44.111+00');
INSERT INTO public.conversation_members VALUES ('1006a7f9-7068-57b6-86af-31a6f774c4b1', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-933a-722c-992a-362477e21340}', '{conversation:01a2f5af-933a-722c-992a-362477e21340}', '01a2f5af-933a-722c-992a-362477e21340', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '2027-01-08 14:24:44.15+00');
INSERT INTO public.conversation_members VALUES ('08599087-66bd-5794-b418-0bdaa2833e8b', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-933a-722c-992a-362477e21340}', '{conversation:01a2f5af-933a-722c-992a-362477e21340}', '01a2f5af-933a-722c-992a-362477e21340', '01a2f5af-870d-7576-abbc-08a1653a04a0', '2027-01-08 14:24:44.15+00');
INSERT INTO public.conversation_members VALUES ('280b1df2-abf7-5116-a638-b3b461695a28', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-9357-76b7-9b4f-b554b436a728}', '{conversation:01a2f5af-9357-76b7-9b4f-b554b436a728}', '01a2f5af-9357-76b7-9b4f-b554b436a728', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '2027-01-08 14:24:44.169+00');
INSERT INTO public.conversation_members VALUES ('921f56e9-7233-5ba5-bb76-9344bb670007', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-9357-76b7-9b4f-b554b436a728}', '{conversation:01a2f5af-9357-76b7-9b4f-b554b436a728}', '01a2f5af-9357-76b7-9b4f-b554b436a728', '01a2f5af-870d-7576-abbc-08a1653a04a0', '2027-01-08 14:24:44.169+00');
INSERT INTO public.conversation_members VALUES ('dfe59ac4-b5d2-5239-b655-6eefbffeb2be', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-93c4-7597-a457-6290784f71ed}', '{conversation:01a2f5af-93c4-7597-a457-6290784f71ed}', '01a2f5af-93c4-7597-a457-6290784f71ed', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '2027-01-08 14:24:44.281+00');
INSERT INTO public.conversation_members VALUES ('3fc85574-eec2-502c-95a0-3c248a4a234b', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-93c4-7597-a457-6290784f71ed}', '{conversation:01a2f5af-93c4-7597-a457-6290784f71ed}', '01a2f5af-93c4-7597-a457-6290784f71ed', '01a2f5af-870d-7576-abbc-08a1653a04a0', '2027-01-08 14:24:44.281+00');
INSERT INTO public.conversation_members VALUES ('8050f17b-af2f-56d0-9e8f-5f85b00a1e14', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-93e7-7763-9d79-76a44a3cc079}', '{conversation:01a2f5af-93e7-7763-9d79-76a44a3cc079}', '01a2f5af-93e7-7763-9d79-76a44a3cc079', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '2027-01-08 14:24:44.315+00');
INSERT INTO public.conversation_members VALUES ('68326e75-f7cd-5358-9fdb-648815ef1e59', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-93e7-7763-9d79-76a44a3cc079}', '{conversation:01a2f5af-93e7-7763-9d79-76a44a3cc079}', '01a2f5af-93e7-7763-9d79-76a44a3cc079', '01a2f5af-870d-7576-abbc-08a1653a04a0', '2027-01-08 14:24:44.315+00');
INSERT INTO public.conversations VALUES ('01a2f5af-89cf-77e6-bd48-570a34214626', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-89cf-77e6-bd48-570a34214626}', '{conversation:01a2f5af-89cf-77e6-bd48-570a34214626}', 'group', 'Rollout', NULL, '{01a2f5af-86f7-7764-ac21-8f2c2888bedf,01a2f5af-870d-7576-abbc-08a1653a04a0}', 2, false, false, 1, 0, '2027-01-08 14:24:41.76+00', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'Scanners Réunion à 東京 🙂 "it''s" \');
INSERT INTO public.conversations VALUES ('01a2f5af-92dc-77f5-9968-7a31ad507e49', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-92dc-77f5-9968-7a31ad507e49}', '{conversation:01a2f5af-92dc-77f5-9968-7a31ad507e49}', 'group', 'sample5', NULL, '{01a2f5af-86f7-7764-ac21-8f2c2888bedf,01a2f5af-870d-7576-abbc-08a1653a04a0}', 2, false, false, 0, 0, '2027-01-08 14:24:44.049+00', NULL, '');
INSERT INTO public.conversations VALUES ('01a2f5af-92f2-7546-9265-2bb14171e1c6', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-92f2-7546-9265-2bb14171e1c6}', '{conversation:01a2f5af-92f2-7546-9265-2bb14171e1c6}', 'group', 'sample6', NULL, '{01a2f5af-86f7-7764-ac21-8f2c2888bedf,01a2f5af-870d-7576-abbc-08a1653a04a0}', 2, true, false, 0, 0, '2027-01-08 14:24:44.07+00', NULL, '');
INSERT INTO public.conversations VALUES ('01a2f5af-931b-73dc-99de-44b2df92c294', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-931b-73dc-99de-44b2df92c294}', '{conversation:01a2f5af-931b-73dc-99de-44b2df92c294}', 'group', 'sample7', NULL, '{01a2f5af-86f7-7764-ac21-8f2c2888bedf,01a2f5af-870d-7576-abbc-08a1653a04a0}', 2, false, false, 0, 0, '2027-01-08 14:24:44.111+00', NULL, '');
INSERT INTO public.conversations VALUES ('01a2f5af-933a-722c-992a-362477e21340', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-933a-722c-992a-362477e21340}', '{conversation:01a2f5af-933a-722c-992a-362477e21340}', 'group', 'sample8', NULL, '{01a2f5af-86f7-7764-ac21-8f2c2888bedf,01a2f5af-870d-7576-abbc-08a1653a04a0}', 2, false, false, 0, 0, '2027-01-08 14:24:44.15+00', NULL, '');
INSERT INTO public.conversations VALUES ('01a2f5af-9357-76b7-9b4f-b554b436a728', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-9357-76b7-9b4f-b554b436a728}', '{conversation:01a2f5af-9357-76b7-9b4f-b554b436a728}', 'group', 'sample9', NULL, '{01a2f5af-86f7-7764-ac21-8f2c2888bedf,01a2f5af-870d-7576-abbc-08a1653a04a0}', 2, false, false, 1, 0, '2027-01-08 14:24:44.184+00', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'sample9');
INSERT INTO public.conversations VALUES ('01a2f5af-93c4-7597-a457-6290784f71ed', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-93c4-7597-a457-6290784f71ed}', '{conversation:01a2f5af-93c4-7597-a457-6290784f71ed}', 'group', 'sample10', NULL, '{01a2f5af-86f7-7764-ac21-8f2c2888bedf,01a2f5af-870d-7576-abbc-08a1653a04a0}', 2, false, false, 1, 0, '2027-01-08 14:24:44.296+00', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'sample10');
INSERT INTO public.conversations VALUES ('01a2f5af-93e7-7763-9d79-76a44a3cc079', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-93e7-7763-9d79-76a44a3cc079}', '{conversation:01a2f5af-93e7-7763-9d79-76a44a3cc079}', 'group', 'sample11', NULL, '{01a2f5af-86f7-7764-ac21-8f2c2888bedf,01a2f5af-870d-7576-abbc-08a1653a04a0}', 2, false, false, 1, 0, '2027-01-08 14:24:44.338+00', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'sample11');
INSERT INTO public.custom_fields VALUES ('01a2f5af-9816-7484-bd72-52983ef0e496', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{right:organisation.admin}', 'contact', 'sample39', 'text', 'sample39', '{}', '{}', false);
INSERT INTO public.devices VALUES ('6687408d-357b-5879-ad09-f10eba004fe9', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 0);
INSERT INTO public.devices VALUES ('bacd8e7d-816d-5de8-838e-74cf7664ace8', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 0);
INSERT INTO public.event_invitations VALUES ('7f411f8b-510d-5eec-b510-3e55ef9ba560', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '01a2f5af-8b12-72e4-881c-1863c33a1657', 'REQUEST', '[{"end": "2100-03-16T08:00:00.000Z", "uid": "visit", "rule": null, "start": "2100-03-16T08:00:00.000Z", "title": "sample2", "isAllDay": false, "location": "", "sequence": 0, "timeZone": "UTC", "responses": {}, "addedStarts": [], "description": "", "guestEmails": [], "reminderMin": null, "originalStart": null, "excludedStarts": [], "organiserEmail": "dana@north.example"}]', '2027-01-08 14:24:43.923+00');
INSERT INTO public.events VALUES ('01a2f5af-891f-7590-a836-6c5ed849a729', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', 'Review', '', '', '2100-03-16 08:00:00+00', '2100-03-16 09:00:00+00', false, 'Europe/Berlin', 'FREQ=WEEKLY;COUNT=5', '[]', '[]', NULL, NULL, 10, '01a2f5af-86f7-7764-ac21-8f2c2888bedf', NULL, '{}', '{}', '{}', NULL, '01a2f5af-891f-7590-a836-6c5ed849a729', 0);
INSERT INTO public.events VALUES ('01a2f5af-8b07-73e4-ad69-10cc6802fa54', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', 'sample1', '', '', '2100-03-16 08:00:00+00', '2100-03-16 09:00:00+00', false, 'Europe/Berlin', NULL, '[]', '[]', NULL, NULL, NULL, '01a2f5af-86f7-7764-ac21-8f2c2888bedf', NULL, '{01a2f5af-870d-7576-abbc-08a1653a04a0}', '{}', '{}', NULL, '01a2f5af-8b07-73e4-ad69-10cc6802fa54', 0);
INSERT INTO public.file_versions VALUES ('01a2f5af-95ba-72be-8d1d-f3ef64ffcb49', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '01a2f5af-95ba-72be-8d1d-f3ef64ffcb49', 1, '01a2f5af-8644-77d8-a0f4-e83d1d6c252d/attachment/01a2f5af-957a-7098-8267-d29774e1beef/1', 203, '2027-01-08 14:24:44.784+00', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '{"id": "01a2f5af-957a-7098-8267-d29774e1beef", "kind": "image", "mime": "image/png", "name": "sample23", "size": 203, "width": 64, "height": 48, "waveform": null, "storageKey": "01a2f5af-8644-77d8-a0f4-e83d1d6c252d/attachment/01a2f5af-957a-7098-8267-d29774e1beef/1", "durationSec": null}');
INSERT INTO public.file_versions VALUES ('01a2f5af-961e-722f-b45a-41c0003ffce6', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '01a2f5af-961e-722f-b45a-41c0003ffce6', 1, '01a2f5af-8644-77d8-a0f4-e83d1d6c252d/attachment/01a2f5af-95ec-779f-a9bc-14e8b96740a2/1', 203, '2027-01-08 14:24:44.88+00', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '{"id": "01a2f5af-95ec-779f-a9bc-14e8b96740a2", "kind": "image", "mime": "image/png", "name": "sample24", "size": 203, "width": 64, "height": 48, "waveform": null, "storageKey": "01a2f5af-8644-77d8-a0f4-e83d1d6c252d/attachment/01a2f5af-95ec-779f-a9bc-14e8b96740a2/1", "durationSec": null}');
INSERT INTO public.file_versions VALUES ('01a2f5af-9663-703a-b707-66decf005e13', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '01a2f5af-961e-722f-b45a-41c0003ffce6', 2, '01a2f5af-8644-77d8-a0f4-e83d1d6c252d/attachment/01a2f5af-9638-7315-bbf9-9ef21fa3c7a4/1', 8, '2027-01-08 14:24:44.954+00', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '{"id": "01a2f5af-9638-7315-bbf9-9ef21fa3c7a4", "kind": "file", "mime": "text/plain", "name": "sample24", "size": 8, "width": null, "height": null, "waveform": null, "storageKey": "01a2f5af-8644-77d8-a0f4-e83d1d6c252d/attachment/01a2f5af-9638-7315-bbf9-9ef21fa3c7a4/1", "durationSec": null}');
INSERT INTO public.files VALUES ('01a2f5af-95a6-775f-8159-571471934850', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', NULL, '01a2f5af-957a-7098-8267-d29774e1beef', '00000000001a0000000002f0000000005af-0000000957a-0000007098-0000008267-d0000029774e0000000001beef', true, '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '{01a2f5af-870d-7576-abbc-08a1653a04a0}', '{01a2f5af-870d-7576-abbc-08a1653a04a0}', '{}', true, NULL, 0, 'none', '2027-01-08 14:24:44.761+00');
INSERT INTO public.files VALUES ('01a2f5af-95ba-72be-8d1d-f3ef64ffcb49', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '01a2f5af-95a6-775f-8159-571471934850', 'sample23', '1sample0000000023', false, '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '{}', '{}', '{}', false, '{"id": "01a2f5af-957a-7098-8267-d29774e1beef", "kind": "image", "mime": "image/png", "name": "sample23", "size": 203, "width": 64, "height": 48, "waveform": null, "storageKey": "01a2f5af-8644-77d8-a0f4-e83d1d6c252d/attachment/01a2f5af-957a-7098-8267-d29774e1beef/1", "durationSec": null}', 1, 'none', '2027-01-08 14:24:44.784+00');
INSERT INTO public.files VALUES ('01a2f5af-960e-703c-a24d-b546ae4493da', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', NULL, '01a2f5af-95ec-779f-a9bc-14e8b96740a2', '00000000001a0000000002f0000000005af-0000000095ec-0000000779f-a0000000009bc-0000000014e0000000008b0000096740a0000000002', true, '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '{01a2f5af-870d-7576-abbc-08a1653a04a0}', '{01a2f5af-870d-7576-abbc-08a1653a04a0}', '{}', true, NULL, 0, 'none', '2027-01-08 14:24:44.864+00');
INSERT INTO public.files VALUES ('01a2f5af-961e-722f-b45a-41c0003ffce6', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '01a2f5af-960e-703c-a24d-b546ae4493da', 'sample24', '1sample0000000024', false, '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '{}', '{}', '{}', false, '{"id": "01a2f5af-9638-7315-bbf9-9ef21fa3c7a4", "kind": "file", "mime": "text/plain", "name": "sample24", "size": 8, "width": null, "height": null, "waveform": null, "storageKey": "01a2f5af-8644-77d8-a0f4-e83d1d6c252d/attachment/01a2f5af-9638-7315-bbf9-9ef21fa3c7a4/1", "durationSec": null}', 2, 'none', '2027-01-08 14:24:44.954+00');
INSERT INTO public.forward_rules VALUES ('01a2f5af-86f7-7764-ac21-8f2c2888bedf', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', true, '202', 'busy');
INSERT INTO public.job_runners VALUES ('pool-ca056cb0a5abaeb6f6', '2027-01-08 14:24:31.377937+00');
INSERT INTO public.log_heads VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 83, 'e59bf4d3-8f26-438c-aa61-d26bb93a88cb');
INSERT INTO public.mail_accounts VALUES ('01a2f5af-872e-72e0-9a00-3a7741ca1782', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-872e-72e0-9a00-3a7741ca1782}', '{user:01a2f5af-872e-72e0-9a00-3a7741ca1782}', 'priya@a3c0ccc29ad0.example', 'priya@a3c0ccc29ad0.example', '', 'ready', 0, NULL, '2027-01-08 14:24:11.199+00');
INSERT INTO public.mail_accounts VALUES ('01a2f5af-86f7-7764-ac21-8f2c2888bedf', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', 'maya@a3c0ccc29ad0.example', 'maya@a3c0ccc29ad0.example', '', 'syncing', 0, NULL, '2027-01-08 14:24:44.978+00');
INSERT INTO public.mail_changes OVERRIDING SYSTEM VALUE VALUES (1, '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '01a2f5af-96bd-741e-a551-71e5e2762aa2', false);
INSERT INTO public.mail_cursors VALUES ('41efd309-0ebd-511f-9dc7-9a79f3f579f3', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-872e-72e0-9a00-3a7741ca1782', '["priya@a3c0ccc29ad0.example@localhost","INBOX","72f933d9-a221-4155-8476-a69f71ab4acd"]', '0', '["priya@a3c0ccc29ad0.example@localhost","INBOX","72f933d9-a221-4155-8476-a69f71ab4acd,0"]');
INSERT INTO public.mail_folders VALUES ('41efd309-0ebd-511f-9dc7-9a79f3f579f3', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-872e-72e0-9a00-3a7741ca1782}', '{user:01a2f5af-872e-72e0-9a00-3a7741ca1782}', '01a2f5af-872e-72e0-9a00-3a7741ca1782', 'INBOX', 'INBOX', 'inbox', 0, 0);
INSERT INTO public.mail_folders VALUES ('34e87b81-7771-5f68-b59d-b974b50ad05e', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-872e-72e0-9a00-3a7741ca1782}', '{user:01a2f5af-872e-72e0-9a00-3a7741ca1782}', '01a2f5af-872e-72e0-9a00-3a7741ca1782', 'Drafts', 'Drafts', 'drafts', 0, 0);
INSERT INTO public.mail_folders VALUES ('1f268695-cd27-5723-a50f-00a6dc23e2ac', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-872e-72e0-9a00-3a7741ca1782}', '{user:01a2f5af-872e-72e0-9a00-3a7741ca1782}', '01a2f5af-872e-72e0-9a00-3a7741ca1782', 'Sent', 'Sent', 'sent', 0, 0);
INSERT INTO public.mail_folders VALUES ('e6ab1c56-9347-53fc-9f3b-d923d90c370f', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-872e-72e0-9a00-3a7741ca1782}', '{user:01a2f5af-872e-72e0-9a00-3a7741ca1782}', '01a2f5af-872e-72e0-9a00-3a7741ca1782', 'Archive', 'Archive', 'archive', 0, 0);
INSERT INTO public.mail_folders VALUES ('d546fe98-9ea9-51a7-aa5f-d6d10584d21e', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-872e-72e0-9a00-3a7741ca1782}', '{user:01a2f5af-872e-72e0-9a00-3a7741ca1782}', '01a2f5af-872e-72e0-9a00-3a7741ca1782', 'Junk', 'Junk', 'junk', 0, 0);
INSERT INTO public.mail_folders VALUES ('ffea8c44-2c0f-5bdf-ad99-66706e351417', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-872e-72e0-9a00-3a7741ca1782}', '{user:01a2f5af-872e-72e0-9a00-3a7741ca1782}', '01a2f5af-872e-72e0-9a00-3a7741ca1782', 'Trash', 'Trash', 'trash', 0, 0);
INSERT INTO public.mail_folders VALUES ('a64f6121-ba28-5d88-a088-b5b506b75929', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'INBOX', 'INBOX', 'inbox', 0, 0);
INSERT INTO public.mail_folders VALUES ('63176379-f0ef-5ee0-ad17-7153f55c81f6', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'Sent', 'Sent', 'sent', 0, 0);
INSERT INTO public.mail_folders VALUES ('7eab93aa-8503-5e80-b3d4-862be20885f2', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'Archive', 'Archive', 'archive', 0, 0);
INSERT INTO public.mail_folders VALUES ('79543509-14ce-5894-87f1-e46a5f017cbc', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'Junk', 'Junk', 'junk', 0, 0);
INSERT INTO public.mail_folders VALUES ('ae01a5b3-ffa5-5e5a-b4a1-43ddc1118194', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'Trash', 'Trash', 'trash', 0, 0);
INSERT INTO public.mail_folders VALUES ('650df37f-985e-5ba6-9e41-8957b86b7817', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'Drafts', 'Drafts', 'drafts', 1, 0);
INSERT INTO public.mail_logins VALUES ('01a2f5af-872e-72e0-9a00-3a7741ca1782', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 'priya@a3c0ccc29ad0.example', 'C+qRG7+XRf4ZzIyJxc2fuGbigs2xqb4As+yuwVchy6B/vRmQYFSR66B25phpsw==', '01a2f5af-8496-709e-b55e-33894e802447', '-infinity');
INSERT INTO public.mail_messages VALUES ('01a2f5af-96bd-741e-a551-71e5e2762aa2', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '650df37f-985e-5ba6-9e41-8957b86b7817', '36a957e8-074e-5c0c-9f43-33b30fb57d36', 'maya@a3c0ccc29ad0.example', '{}', '{}', '{}', '{}', 'sample27', '', '', '', '[{"id": "01a2f5af-969a-72c7-b964-9a928251211c", "kind": "image", "mime": "image/png", "name": "photo.png", "size": 203, "width": 64, "height": 48, "waveform": null, "storageKey": "01a2f5af-8644-77d8-a0f4-e83d1d6c252d/attachment/01a2f5af-969a-72c7-b964-9a928251211c/1", "durationSec": null}]', NULL, true, false, false, true, true, false, '<01a2f5af-96bd-741e-a551-71e5e2762aa2@a3c0ccc29ad0.example>', '{}', 1, NULL, '', '2027-01-08 14:24:45.04+00');
INSERT INTO public.meetings VALUES ('01a2f5af-96ce-73cb-8dbf-79abcc4d9986', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', 'sample28', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '8jyd-tqfm-rjq5', '2027-01-08 14:24:45.057+00', '2027-01-08 15:24:45.057+00', '{01a2f5af-870d-7576-abbc-08a1653a04a0}', '{}', NULL, NULL, false, NULL, false, NULL);
INSERT INTO public.messages VALUES ('01a2f5af-89ec-7419-88f7-be997a4f672b', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-89cf-77e6-bd48-570a34214626}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '01a2f5af-89cf-77e6-bd48-570a34214626', NULL, 1, '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'Scanners Réunion à 東京 🙂 "it''s" \', '{}', false, '[{"id": "01a2f5af-8994-750c-b652-c4709d0c7909", "kind": "file", "mime": "text/plain", "name": "minutes.txt", "size": 32, "width": null, "height": null, "waveform": null, "storageKey": "01a2f5af-8644-77d8-a0f4-e83d1d6c252d/attachment/01a2f5af-8994-750c-b652-c4709d0c7909/1", "durationSec": null}]', false, 0, '{}', NULL, '2027-01-08 14:24:41.76+00', NULL, NULL);
INSERT INTO public.messages VALUES ('01a2f5af-9366-7485-8deb-b58b5d645272', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-9357-76b7-9b4f-b554b436a728}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '01a2f5af-9357-76b7-9b4f-b554b436a728', NULL, 1, '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'sample9', '{}', false, '[]', false, 1, '{01a2f5af-870d-7576-abbc-08a1653a04a0}', '2027-01-08 14:24:44.221+00', '2027-01-08 14:24:44.184+00', NULL, NULL);
INSERT INTO public.messages VALUES ('01a2f5af-9373-70cc-ad90-02bbabe0de8e', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-9357-76b7-9b4f-b554b436a728}', '{user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '01a2f5af-9357-76b7-9b4f-b554b436a728', '01a2f5af-9366-7485-8deb-b58b5d645272', 1, '01a2f5af-870d-7576-abbc-08a1653a04a0', 'Reply', '{}', false, '[]', false, 0, '{}', NULL, '2027-01-08 14:24:44.221+00', NULL, NULL);
INSERT INTO public.messages VALUES ('01a2f5af-93d3-7270-8694-c6d6c889f91d', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-93c4-7597-a457-6290784f71ed}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '01a2f5af-93c4-7597-a457-6290784f71ed', NULL, 1, '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'sample10', '{}', false, '[{"id": "01a2f5af-93a4-70fd-96da-53fc643f97d9", "kind": "image", "mime": "image/png", "name": "photo.png", "size": 203, "width": 64, "height": 48, "waveform": null, "storageKey": "01a2f5af-8644-77d8-a0f4-e83d1d6c252d/attachment/01a2f5af-93a4-70fd-96da-53fc643f97d9/1", "durationSec": null}]', false, 0, '{}', NULL, '2027-01-08 14:24:44.296+00', NULL, NULL);
INSERT INTO public.messages VALUES ('01a2f5af-93fe-7168-9377-59d24b857956', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-93e7-7763-9d79-76a44a3cc079}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '01a2f5af-93e7-7763-9d79-76a44a3cc079', NULL, 1, '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'sample11', '{}', false, '[]', false, 0, '{}', NULL, '2027-01-08 14:24:44.338+00', NULL, NULL);
INSERT INTO public.migrations VALUES ('20270108000000-engine.sql', '2027-01-08 14:24:08.720517+00');
INSERT INTO public.migrations VALUES ('20270108000100-organisation.sql', '2027-01-08 14:24:08.720517+00');
INSERT INTO public.migrations VALUES ('20270108000150-audit.sql', '2027-01-08 14:24:08.720517+00');
INSERT INTO public.migrations VALUES ('20270108000160-connections.sql', '2027-01-08 14:24:08.720517+00');
INSERT INTO public.migrations VALUES ('20270108000200-auth.sql', '2027-01-08 14:24:08.720517+00');
INSERT INTO public.migrations VALUES ('20270108000300-search.sql', '2027-01-08 14:24:08.720517+00');
INSERT INTO public.migrations VALUES ('20270108001000-chat.sql', '2027-01-08 14:24:08.720517+00');
INSERT INTO public.migrations VALUES ('20270108001100-tasks.sql', '2027-01-08 14:24:08.720517+00');
INSERT INTO public.migrations VALUES ('20270108110500-contacts.sql', '2027-01-08 14:24:08.720517+00');
INSERT INTO public.migrations VALUES ('20270108110559-presence.sql', '2027-01-08 14:24:08.720517+00');
INSERT INTO public.migrations VALUES ('20270108110600-notifications.sql', '2027-01-08 14:24:08.720517+00');
INSERT INTO public.migrations VALUES ('20270108110611-imports.sql', '2027-01-08 14:24:08.720517+00');
INSERT INTO public.migrations VALUES ('20270108110718-blobs.sql', '2027-01-08 14:24:08.720517+00');
INSERT INTO public.migrations VALUES ('20270108110756-crm.sql', '2027-01-08 14:24:08.720517+00');
INSERT INTO public.migrations VALUES ('20270108113732-meetings.sql', '2027-01-08 14:24:08.720517+00');
INSERT INTO public.migrations VALUES ('20270108114013-calls.sql', '2027-01-08 14:24:08.720517+00');
INSERT INTO public.migrations VALUES ('20270108114401-files.sql', '2027-01-08 14:24:08.720517+00');
INSERT INTO public.migrations VALUES ('20270108114402-notes.sql', '2027-01-08 14:24:08.720517+00');
INSERT INTO public.migrations VALUES ('20270108114500-reminders.sql', '2027-01-08 14:24:08.720517+00');
INSERT INTO public.migrations VALUES ('20270108114529-mail.sql', '2027-01-08 14:24:08.720517+00');
INSERT INTO public.migrations VALUES ('20270108114535-attachment-texts.sql', '2027-01-08 14:24:08.720517+00');
INSERT INTO public.migrations VALUES ('20270108114600-calendar.sql', '2027-01-08 14:24:08.720517+00');
INSERT INTO public.migrations VALUES ('20270108114912-assistant.sql', '2027-01-08 14:24:08.720517+00');
INSERT INTO public.migrations VALUES ('20270108133000-restore.sql', '2027-01-08 14:24:08.720517+00');
INSERT INTO public.note_blocks VALUES ('01a2f5af-96ea-709a-8a41-8645b4e01f25', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '01a2f5af-96d7-74f7-9e08-3f75e03b7e8b', 'paragraph', 'sample29', false, 'a04abbcf130000V', '2027-01-08 14:24:45.091+00', '01a2f5af-86f7-7764-ac21-8f2c2888bedf');
INSERT INTO public.note_blocks VALUES ('01a2f5af-9712-7466-a466-5c94d4f792fd', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '01a2f5af-9708-70a2-974d-7cdda47063e0', 'paragraph', 'sample30', false, 'a02b63105a0000V', '2027-01-08 14:24:45.125+00', '01a2f5af-86f7-7764-ac21-8f2c2888bedf');
INSERT INTO public.note_revisions VALUES ('fda2300d-c9b6-5f42-b7bd-7a2e3cf77c6d', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '01a2f5af-972f-75fd-b344-c7403e4507a0', 'paragraph', 'sample31', false, 'a0109a1e0a0000V', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'conflict', true, '2027-01-08 14:24:45.196+00');
INSERT INTO public.notes VALUES ('01a2f5af-96d7-74f7-9e08-3f75e03b7e8b', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', 'sample29', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '{01a2f5af-870d-7576-abbc-08a1653a04a0}', '{01a2f5af-870d-7576-abbc-08a1653a04a0}', '{}', true, 1, '2027-01-08 14:24:45.091+00');
INSERT INTO public.notes VALUES ('01a2f5af-9708-70a2-974d-7cdda47063e0', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', 'sample30', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '{01a2f5af-870d-7576-abbc-08a1653a04a0}', '{01a2f5af-870d-7576-abbc-08a1653a04a0}', '{}', true, 1, '2027-01-08 14:24:45.125+00');
INSERT INTO public.notes VALUES ('01a2f5af-972f-75fd-b344-c7403e4507a0', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', 'sample31', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '{01a2f5af-870d-7576-abbc-08a1653a04a0}', '{01a2f5af-870d-7576-abbc-08a1653a04a0}', '{}', true, 0, '2027-01-08 14:24:45.196+00');
INSERT INTO public.notification_settings VALUES ('01a2f5af-86f7-7764-ac21-8f2c2888bedf', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{}');
INSERT INTO public.open_groups VALUES ('01a2f5af-92f2-7546-9265-2bb14171e1c6', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{}', 'sample6', 2);
INSERT INTO public.opportunities VALUES ('01a2f5af-948e-719d-afc3-f15a7b8f3122', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{workspace}', 'sample16', '', NULL, false, 0, NULL, '{}', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'Lead', '{Lead,Qualified,Proposal,Won}', '[{"at": "2027-01-08T14:24:44.481Z", "byId": "01a2f5af-86f7-7764-ac21-8f2c2888bedf", "stage": "Lead"}]', 1799418284.481, '2027-01-08 14:24:44.493+00', 'call', '{}', '2027-01-08 14:24:44.481+00');
INSERT INTO public.opportunities VALUES ('01a2f5af-94b3-77b0-b078-276408067110', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{workspace}', 'sample17', '', NULL, false, 0, NULL, '{}', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'Lead', '{Lead,Qualified,Proposal,Won}', '[{"at": "2027-01-08T14:24:44.522Z", "byId": "01a2f5af-86f7-7764-ac21-8f2c2888bedf", "stage": "Lead"}]', 1799418284.522, '2027-01-08 14:24:44.533+00', 'call', '{}', '2027-01-08 14:24:44.522+00');
INSERT INTO public.opportunities VALUES ('01a2f5af-94da-729a-bac5-5ad0e8958859', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,right:crm.admin}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,right:crm.admin}', 'sample18', '', NULL, true, 0, NULL, '{}', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'Lead', '{Lead,Qualified,Proposal,Won}', '[{"at": "2027-01-08T14:24:44.558Z", "byId": "01a2f5af-86f7-7764-ac21-8f2c2888bedf", "stage": "Lead"}]', 1799418284.558, '2027-01-08 14:24:44.569+00', 'call', '{}', '2027-01-08 14:24:44.558+00');
INSERT INTO public.opportunities VALUES ('01a2f5af-9502-7733-9699-e2e4776f3f3a', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,right:crm.admin}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,right:crm.admin}', 'sample19', '', NULL, true, 0, NULL, '{}', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 'Lead', '{Lead,Qualified,Proposal,Won}', '[{"at": "2027-01-08T14:24:44.596Z", "byId": "01a2f5af-86f7-7764-ac21-8f2c2888bedf", "stage": "Lead"}]', 1799418284.596, '2027-01-08 14:24:44.605+00', 'call', '{}', '2027-01-08 14:24:44.596+00');
INSERT INTO public.opportunity_contact_logs VALUES ('01a2f5af-949b-7016-a9a9-23afc6ac93ac', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,right:crm.admin}', '01a2f5af-948e-719d-afc3-f15a7b8f3122', 'call', 'sample16', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '2027-01-08 14:24:44.493+00');
INSERT INTO public.opportunity_contact_logs VALUES ('01a2f5af-94c2-7735-8764-37f81570d904', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,right:crm.admin}', '01a2f5af-94b3-77b0-b078-276408067110', 'call', 'sample17', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '2027-01-08 14:24:44.533+00');
INSERT INTO public.opportunity_contact_logs VALUES ('01a2f5af-94e4-701b-87a3-e963675c2ff2', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,right:crm.admin}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,right:crm.admin}', '01a2f5af-94da-729a-bac5-5ad0e8958859', 'call', 'sample18', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '2027-01-08 14:24:44.569+00');
INSERT INTO public.opportunity_contact_logs VALUES ('01a2f5af-950a-73cb-848b-a4b70684082b', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,right:crm.admin}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,right:crm.admin}', '01a2f5af-9502-7733-9699-e2e4776f3f3a', 'call', 'sample19', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '2027-01-08 14:24:44.605+00');
INSERT INTO public.passwords VALUES ('01a2f5af-8652-7764-8f2f-1a8378de4ea9', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '$argon2id$v=19$m=19456,t=2,p=1$HmzMD42xBG4WC2Vemsl0iw$4hwirQCjv6Oy1enUB++pM3lnMKWPAnG55myb5rCNcx0', false);
INSERT INTO public.passwords VALUES ('01a2f5af-86f7-7764-ac21-8f2c2888bedf', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '$argon2id$v=19$m=19456,t=2,p=1$Wuxge2xfJmcb1HXs7xuUlw$SEduaivgtZJW91HjqkmtbHSH1Uy42IQdQpXsJN3qLK8', false);
INSERT INTO public.passwords VALUES ('01a2f5af-870d-7576-abbc-08a1653a04a0', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '$argon2id$v=19$m=19456,t=2,p=1$Wuxge2xfJmcb1HXs7xuUlw$SEduaivgtZJW91HjqkmtbHSH1Uy42IQdQpXsJN3qLK8', false);
INSERT INTO public.passwords VALUES ('01a2f5af-872e-72e0-9a00-3a7741ca1782', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '$argon2id$v=19$m=19456,t=2,p=1$Wuxge2xfJmcb1HXs7xuUlw$SEduaivgtZJW91HjqkmtbHSH1Uy42IQdQpXsJN3qLK8', false);
INSERT INTO public.passwords VALUES ('01a2f5af-97af-7517-b877-b6a574f35a59', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '$argon2id$v=19$m=19456,t=2,p=1$6uGJOD7WqXc069FPtdzmBQ$2pbPP/cwOWy0Ea1N+ZfBN7sqs3WcdA0nNAWdvFHnONI', false);
INSERT INTO public.pipelines VALUES ('f5984bb3-5877-5fa9-bc26-b9c5ecc5cf53', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{right:organisation.admin,right:crm.admin}', '{Lead,Qualified,Proposal,Won}');
INSERT INTO public.presence_choices VALUES ('01a2f5af-86f7-7764-ac21-8f2c2888bedf', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', 'busy');
INSERT INTO public.rate_limits VALUES ('signInPair:TjMCHiSqR1i1K0t4Tjl4sClUbKqQh9KJy19NF6X07n4=', 0, 1799419150912);
INSERT INTO public.rate_limits VALUES ('signInAddress:EsoXtJryKJQ28wPgFmAwoh5SXSZuIJJnQzgBqP1AcaA=', 0, 1799419150916);
INSERT INTO public.rate_limits VALUES ('signInAccount:1xJbwS5vcHhROwJ3tkq5yYtMwqhjXFUktRJILPp6tU8=', 0, 1799419150920);
INSERT INTO public.rate_limits VALUES ('passwordConfirmation://UwtQiTP5USXmApzdf6DBCm2a7f3RMpgQKkWkYF5nE=', 0, 1799419151383);
INSERT INTO public.rate_limits VALUES ('twoStepCode://UwtQiTP5USXmApzdf6DBCm2a7f3RMpgQKkWkYF5nE=', 0, 1799421851521);
INSERT INTO public.reactions VALUES ('cc653883-6eba-5269-a945-629c6040b705', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{conversation:01a2f5af-93e7-7763-9d79-76a44a3cc079}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '01a2f5af-93e7-7763-9d79-76a44a3cc079', '01a2f5af-93fe-7168-9377-59d24b857956', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '👍', '2027-01-08 14:24:44.349+00');
INSERT INTO public.read_markers VALUES ('a43dc487-2059-5b4c-a2b4-1d2e72528559', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '{user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '01a2f5af-89cf-77e6-bd48-570a34214626', '01a2f5af-870d-7576-abbc-08a1653a04a0', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('523493ca-6d5b-554b-88a9-68eb33820e55', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '01a2f5af-89cf-77e6-bd48-570a34214626', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 1, 0, 'all');
INSERT INTO public.read_markers VALUES ('8d7f97b6-d9a3-56a9-a842-9eb63d07178d', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '01a2f5af-92dc-77f5-9968-7a31ad507e49', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('c2647395-d71a-546a-b5b2-6ed004bbdbfd', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '{user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '01a2f5af-92dc-77f5-9968-7a31ad507e49', '01a2f5af-870d-7576-abbc-08a1653a04a0', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('99f7b734-c503-54c6-b24b-02cd1da08c6b', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '01a2f5af-92f2-7546-9265-2bb14171e1c6', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('5c8aa00a-8aa5-5e91-8188-f5984dc3b032', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '{user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '01a2f5af-92f2-7546-9265-2bb14171e1c6', '01a2f5af-870d-7576-abbc-08a1653a04a0', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('1653440c-dcd5-54b2-8238-39d84d8c66d0', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '01a2f5af-931b-73dc-99de-44b2df92c294', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('cfab62a8-6ef8-5647-9b02-e76abd991acf', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '{user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '01a2f5af-931b-73dc-99de-44b2df92c294', '01a2f5af-870d-7576-abbc-08a1653a04a0', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('1006a7f9-7068-57b6-86af-31a6f774c4b1', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '01a2f5af-933a-722c-992a-362477e21340', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('08599087-66bd-5794-b418-0bdaa2833e8b', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '{user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '01a2f5af-933a-722c-992a-362477e21340', '01a2f5af-870d-7576-abbc-08a1653a04a0', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('921f56e9-7233-5ba5-bb76-9344bb670007', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '{user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '01a2f5af-9357-76b7-9b4f-b554b436a728', '01a2f5af-870d-7576-abbc-08a1653a04a0', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('280b1df2-abf7-5116-a638-b3b461695a28', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '01a2f5af-9357-76b7-9b4f-b554b436a728', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 1, 0, 'all');
INSERT INTO public.read_markers VALUES ('dfe59ac4-b5d2-5239-b655-6eefbffeb2be', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '01a2f5af-93c4-7597-a457-6290784f71ed', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 1, 0, 'all');
INSERT INTO public.read_markers VALUES ('3fc85574-eec2-502c-95a0-3c248a4a234b', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '{user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '01a2f5af-93c4-7597-a457-6290784f71ed', '01a2f5af-870d-7576-abbc-08a1653a04a0', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('68326e75-f7cd-5358-9fdb-648815ef1e59', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '{user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '01a2f5af-93e7-7763-9d79-76a44a3cc079', '01a2f5af-870d-7576-abbc-08a1653a04a0', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('8050f17b-af2f-56d0-9e8f-5f85b00a1e14', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '01a2f5af-93e7-7763-9d79-76a44a3cc079', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 1, 0, 'all');
INSERT INTO public.restore_marker VALUES ('612180');
INSERT INTO public.roles VALUES ('71a5ca11-b6fa-5676-ba5c-985d79e1598f', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{right:organisation.admin}', 'Member', 'write', '{}');
INSERT INTO public.roles VALUES ('35862dc8-032f-5bf3-9ef7-f26b16725877', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{right:organisation.admin}', 'CRM admin', 'write', '{"crm": "admin"}');
INSERT INTO public.roles VALUES ('23b3525c-dc61-5886-a3b8-26422486f73a', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{right:organisation.admin}', 'Administrator', 'write', '{"organisation": "admin"}');
INSERT INTO public.search_entries VALUES ('user', '01a2f5af-8652-7764-8f2f-1a8378de4ea9', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', NULL, NULL, '{workspace}', '''user:=noor haddad'' ''user:@@a3c0ccc29ad0.example'' ''user:@admin@a3c0ccc29ad0.example'' ''user:a3c0ccc29ad0'' ''user:admin'' ''user:example'' ''user:haddad'' ''user:noor''');
INSERT INTO public.search_entries VALUES ('user', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', NULL, NULL, '{workspace}', '''user:=maya okafor'' ''user:@@a3c0ccc29ad0.example'' ''user:@maya@a3c0ccc29ad0.example'' ''user:a3c0ccc29ad0'' ''user:example'' ''user:maya'' ''user:okafor''');
INSERT INTO public.search_entries VALUES ('user', '01a2f5af-870d-7576-abbc-08a1653a04a0', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', NULL, NULL, '{workspace}', '''user:=jonas lind'' ''user:@@a3c0ccc29ad0.example'' ''user:@jonas@a3c0ccc29ad0.example'' ''user:a3c0ccc29ad0'' ''user:example'' ''user:jonas'' ''user:lind''');
INSERT INTO public.search_entries VALUES ('user', '01a2f5af-872e-72e0-9a00-3a7741ca1782', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', NULL, NULL, '{workspace}', '''user:=priya raman'' ''user:@@a3c0ccc29ad0.example'' ''user:@priya@a3c0ccc29ad0.example'' ''user:a3c0ccc29ad0'' ''user:example'' ''user:priya'' ''user:raman''');
INSERT INTO public.search_entries VALUES ('event', '01a2f5af-891f-7590-a836-6c5ed849a729', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2100-03-16 08:00:00+00', 'infinity', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '''event:=review'' ''event:@01a2f5af-86f7-7764-ac21-8f2c2888bedf'' ''event:review''');
INSERT INTO public.search_entries VALUES ('task', '01a2f5af-8978-71f2-bede-22b1dce6dbe1', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', NULL, NULL, '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '''task:=reunion a 東京 it s'' ''task:@01a2f5af-86f7-7764-ac21-8f2c2888bedf'' ''task:a'' ''task:it'' ''task:reunion'' ''task:s'' ''task:京'' ''task:東'' ''task:東京''');
INSERT INTO public.search_entries VALUES ('conversation', '01a2f5af-89cf-77e6-bd48-570a34214626', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', NULL, NULL, '{conversation:01a2f5af-89cf-77e6-bd48-570a34214626}', '''conversation:=rollout'' ''conversation:rollout''');
INSERT INTO public.search_entries VALUES ('message', '01a2f5af-89ec-7419-88f7-be997a4f672b', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:41.76+00', '2027-01-08 14:24:41.76+00', '{conversation:01a2f5af-89cf-77e6-bd48-570a34214626}', '''message:=scanners reunion a 東京 it s'' ''message:@01a2f5af-86f7-7764-ac21-8f2c2888bedf'' ''message:@01a2f5af-89cf-77e6-bd48-570a34214626'' ''message:a'' ''message:it'' ''message:minutes'' ''message:reunion'' ''message:s'' ''message:scanners'' ''message:txt'' ''message:京'' ''message:東'' ''message:東京''');
INSERT INTO public.search_entries VALUES ('event', '01a2f5af-8b07-73e4-ad69-10cc6802fa54', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2100-03-16 08:00:00+00', '2100-03-16 09:00:00+00', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '''event:=sample1'' ''event:@01a2f5af-86f7-7764-ac21-8f2c2888bedf'' ''event:@01a2f5af-870d-7576-abbc-08a1653a04a0'' ''event:sample1''');
INSERT INTO public.search_entries VALUES ('call', '01a2f5af-92b7-74b1-8e8f-2c76dd1c244b', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:14.008+00', '2027-01-08 14:24:14.008+00', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '''call:=voicemail sample3'' ''call:@3'' ''call:sample3'' ''call:voicemail''');
INSERT INTO public.search_entries VALUES ('conversation', '01a2f5af-92dc-77f5-9968-7a31ad507e49', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', NULL, NULL, '{conversation:01a2f5af-92dc-77f5-9968-7a31ad507e49}', '''conversation:=sample5'' ''conversation:sample5''');
INSERT INTO public.search_entries VALUES ('conversation', '01a2f5af-92f2-7546-9265-2bb14171e1c6', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', NULL, NULL, '{conversation:01a2f5af-92f2-7546-9265-2bb14171e1c6}', '''conversation:=sample6'' ''conversation:sample6''');
INSERT INTO public.search_entries VALUES ('conversation', '01a2f5af-931b-73dc-99de-44b2df92c294', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', NULL, NULL, '{conversation:01a2f5af-931b-73dc-99de-44b2df92c294}', '''conversation:=sample7'' ''conversation:sample7''');
INSERT INTO public.search_entries VALUES ('conversation', '01a2f5af-933a-722c-992a-362477e21340', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', NULL, NULL, '{conversation:01a2f5af-933a-722c-992a-362477e21340}', '''conversation:=sample8'' ''conversation:sample8''');
INSERT INTO public.search_entries VALUES ('conversation', '01a2f5af-9357-76b7-9b4f-b554b436a728', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', NULL, NULL, '{conversation:01a2f5af-9357-76b7-9b4f-b554b436a728}', '''conversation:=sample9'' ''conversation:sample9''');
INSERT INTO public.search_entries VALUES ('message', '01a2f5af-9366-7485-8deb-b58b5d645272', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:44.184+00', '2027-01-08 14:24:44.184+00', '{conversation:01a2f5af-9357-76b7-9b4f-b554b436a728}', '''message:=sample9'' ''message:@01a2f5af-86f7-7764-ac21-8f2c2888bedf'' ''message:@01a2f5af-9357-76b7-9b4f-b554b436a728'' ''message:sample9''');
INSERT INTO public.search_entries VALUES ('message', '01a2f5af-9373-70cc-ad90-02bbabe0de8e', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:44.221+00', '2027-01-08 14:24:44.221+00', '{conversation:01a2f5af-9357-76b7-9b4f-b554b436a728}', '''message:=reply'' ''message:@01a2f5af-870d-7576-abbc-08a1653a04a0'' ''message:@01a2f5af-9357-76b7-9b4f-b554b436a728'' ''message:@01a2f5af-9366-7485-8deb-b58b5d645272'' ''message:reply''');
INSERT INTO public.search_entries VALUES ('conversation', '01a2f5af-93c4-7597-a457-6290784f71ed', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', NULL, NULL, '{conversation:01a2f5af-93c4-7597-a457-6290784f71ed}', '''conversation:=sample10'' ''conversation:sample10''');
INSERT INTO public.search_entries VALUES ('message', '01a2f5af-93d3-7270-8694-c6d6c889f91d', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:44.296+00', '2027-01-08 14:24:44.296+00', '{conversation:01a2f5af-93c4-7597-a457-6290784f71ed}', '''message:=sample10'' ''message:@01a2f5af-86f7-7764-ac21-8f2c2888bedf'' ''message:@01a2f5af-93c4-7597-a457-6290784f71ed'' ''message:photo'' ''message:png'' ''message:sample10''');
INSERT INTO public.search_entries VALUES ('conversation', '01a2f5af-93e7-7763-9d79-76a44a3cc079', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', NULL, NULL, '{conversation:01a2f5af-93e7-7763-9d79-76a44a3cc079}', '''conversation:=sample11'' ''conversation:sample11''');
INSERT INTO public.search_entries VALUES ('message', '01a2f5af-93fe-7168-9377-59d24b857956', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:44.338+00', '2027-01-08 14:24:44.338+00', '{conversation:01a2f5af-93e7-7763-9d79-76a44a3cc079}', '''message:=sample11'' ''message:@01a2f5af-86f7-7764-ac21-8f2c2888bedf'' ''message:@01a2f5af-93e7-7763-9d79-76a44a3cc079'' ''message:sample11''');
INSERT INTO public.search_entries VALUES ('contact', '01a2f5af-9419-75aa-bf36-17a61bc31479', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', NULL, NULL, '{workspace}', '''contact:=sample12'' ''contact:sample12''');
INSERT INTO public.search_entries VALUES ('company', '01a2f5af-9424-728b-9093-9e0e1c77edab', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', NULL, NULL, '{workspace}', '''company:=sample13'' ''company:sample13''');
INSERT INTO public.search_entries VALUES ('contact', '01a2f5af-9434-7618-b369-db18ade5bd4f', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', NULL, NULL, '{workspace}', '''contact:=elena varga'' ''contact:elena'' ''contact:varga''');
INSERT INTO public.search_entries VALUES ('contactLog', '01a2f5af-9446-7214-bd40-5494037fe80b', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:44.409+00', '2027-01-08 14:24:44.409+00', '{workspace}', '''contactLog:=logged call'' ''contactLog:@01a2f5af-86f7-7764-ac21-8f2c2888bedf'' ''contactLog:@01a2f5af-9434-7618-b369-db18ade5bd4f'' ''contactLog:call'' ''contactLog:logged'' ''contactLog:sample14''');
INSERT INTO public.search_entries VALUES ('contact', '01a2f5af-945b-707b-9955-30cdd872b683', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', NULL, NULL, '{workspace}', '''contact:=elena varga'' ''contact:elena'' ''contact:varga''');
INSERT INTO public.search_entries VALUES ('opportunity', '01a2f5af-948e-719d-afc3-f15a7b8f3122', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:44.481+00', '2027-01-08 14:24:44.481+00', '{workspace}', '''opportunity:=sample16'' ''opportunity:@01a2f5af-86f7-7764-ac21-8f2c2888bedf'' ''opportunity:sample16''');
INSERT INTO public.search_entries VALUES ('opportunityContactLog', '01a2f5af-949b-7016-a9a9-23afc6ac93ac', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:44.493+00', '2027-01-08 14:24:44.493+00', '{workspace}', '''opportunityContactLog:=logged call'' ''opportunityContactLog:@01a2f5af-86f7-7764-ac21-8f2c2888bedf'' ''opportunityContactLog:@01a2f5af-948e-719d-afc3-f15a7b8f3122'' ''opportunityContactLog:call'' ''opportunityContactLog:logged'' ''opportunityContactLog:sample16''');
INSERT INTO public.search_entries VALUES ('opportunity', '01a2f5af-94b3-77b0-b078-276408067110', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:44.522+00', '2027-01-08 14:24:44.522+00', '{workspace}', '''opportunity:=sample17'' ''opportunity:@01a2f5af-86f7-7764-ac21-8f2c2888bedf'' ''opportunity:sample17''');
INSERT INTO public.search_entries VALUES ('opportunityContactLog', '01a2f5af-94c2-7735-8764-37f81570d904', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:44.533+00', '2027-01-08 14:24:44.533+00', '{workspace}', '''opportunityContactLog:=logged call'' ''opportunityContactLog:@01a2f5af-86f7-7764-ac21-8f2c2888bedf'' ''opportunityContactLog:@01a2f5af-94b3-77b0-b078-276408067110'' ''opportunityContactLog:call'' ''opportunityContactLog:logged'' ''opportunityContactLog:sample17''');
INSERT INTO public.search_entries VALUES ('opportunity', '01a2f5af-94da-729a-bac5-5ad0e8958859', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:44.558+00', '2027-01-08 14:24:44.558+00', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,right:crm.admin}', '''opportunity:=sample18'' ''opportunity:@01a2f5af-86f7-7764-ac21-8f2c2888bedf'' ''opportunity:sample18''');
INSERT INTO public.search_entries VALUES ('opportunityContactLog', '01a2f5af-94e4-701b-87a3-e963675c2ff2', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:44.569+00', '2027-01-08 14:24:44.569+00', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,right:crm.admin}', '''opportunityContactLog:=logged call'' ''opportunityContactLog:@01a2f5af-86f7-7764-ac21-8f2c2888bedf'' ''opportunityContactLog:@01a2f5af-94da-729a-bac5-5ad0e8958859'' ''opportunityContactLog:call'' ''opportunityContactLog:logged'' ''opportunityContactLog:sample18''');
INSERT INTO public.search_entries VALUES ('opportunity', '01a2f5af-9502-7733-9699-e2e4776f3f3a', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:44.596+00', '2027-01-08 14:24:44.596+00', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,right:crm.admin}', '''opportunity:=sample19'' ''opportunity:@01a2f5af-86f7-7764-ac21-8f2c2888bedf'' ''opportunity:sample19''');
INSERT INTO public.search_entries VALUES ('opportunityContactLog', '01a2f5af-950a-73cb-848b-a4b70684082b', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:44.605+00', '2027-01-08 14:24:44.605+00', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,right:crm.admin}', '''opportunityContactLog:=logged call'' ''opportunityContactLog:@01a2f5af-86f7-7764-ac21-8f2c2888bedf'' ''opportunityContactLog:@01a2f5af-9502-7733-9699-e2e4776f3f3a'' ''opportunityContactLog:call'' ''opportunityContactLog:logged'' ''opportunityContactLog:sample19''');
INSERT INTO public.search_entries VALUES ('ticket', '01a2f5af-9531-7183-af02-8a653bdb1993', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:44.643+00', '2027-01-08 14:24:44.643+00', '{workspace}', '''ticket:1'' ''ticket:=1 sample21'' ''ticket:@01a2f5af-86f7-7764-ac21-8f2c2888bedf'' ''ticket:sample21''');
INSERT INTO public.search_entries VALUES ('ticket', '01a2f5af-955b-73f8-ac95-30b0f5db8218', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:44.686+00', '2027-01-08 14:24:44.686+00', '{workspace}', '''ticket:2'' ''ticket:=2 scanner is offline'' ''ticket:@01a2f5af-86f7-7764-ac21-8f2c2888bedf'' ''ticket:is'' ''ticket:offline'' ''ticket:scanner''');
INSERT INTO public.search_entries VALUES ('ticketComment', '01a2f5af-9566-76c1-825d-729dea01a61d', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:44.696+00', '2027-01-08 14:24:44.696+00', '{workspace}', '''ticketComment:=sample22'' ''ticketComment:@01a2f5af-86f7-7764-ac21-8f2c2888bedf'' ''ticketComment:@01a2f5af-955b-73f8-ac95-30b0f5db8218'' ''ticketComment:sample22''');
INSERT INTO public.search_entries VALUES ('file', '01a2f5af-95a6-775f-8159-571471934850', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:44.761+00', '2027-01-08 14:24:44.761+00', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '''file:01a2f5af'' ''file:7098'' ''file:70988267'' ''file:8267'' ''file:957a'' ''file:=01a2f5af 957a 7098 8267 d29774e1beef'' ''file:@01a2f5af-86f7-7764-ac21-8f2c2888bedf'' ''file:d29774e1beef''');
INSERT INTO public.search_entries VALUES ('file', '01a2f5af-95ba-72be-8d1d-f3ef64ffcb49', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:44.784+00', '2027-01-08 14:24:44.784+00', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '''file:=sample23'' ''file:@01a2f5af-86f7-7764-ac21-8f2c2888bedf'' ''file:@01a2f5af-95a6-775f-8159-571471934850'' ''file:sample23''');
INSERT INTO public.search_entries VALUES ('mailMessage', '01a2f5af-96bd-741e-a551-71e5e2762aa2', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:45.04+00', '2027-01-08 14:24:45.04+00', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '''mailMessage:=sample27'' ''mailMessage:@36a957e8-074e-5c0c-9f43-33b30fb57d36'' ''mailMessage:@@a3c0ccc29ad0.example'' ''mailMessage:@maya@a3c0ccc29ad0.example'' ''mailMessage:a3c0ccc29ad0'' ''mailMessage:example'' ''mailMessage:maya'' ''mailMessage:photo'' ''mailMessage:png'' ''mailMessage:sample27''');
INSERT INTO public.search_entries VALUES ('meeting', '01a2f5af-96ce-73cb-8dbf-79abcc4d9986', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:45.057+00', '2027-01-08 15:24:45.057+00', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '''meeting:=sample28'' ''meeting:@01a2f5af-86f7-7764-ac21-8f2c2888bedf'' ''meeting:@01a2f5af-870d-7576-abbc-08a1653a04a0'' ''meeting:sample28''');
INSERT INTO public.search_entries VALUES ('noteBlock', '01a2f5af-96ea-709a-8a41-8645b4e01f25', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:45.091+00', '2027-01-08 14:24:45.091+00', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '''noteBlock:=sample29'' ''noteBlock:@01a2f5af-96d7-74f7-9e08-3f75e03b7e8b'' ''noteBlock:sample29''');
INSERT INTO public.search_entries VALUES ('note', '01a2f5af-9708-70a2-974d-7cdda47063e0', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:45.125+00', '2027-01-08 14:24:45.125+00', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '''note:=sample30'' ''note:@01a2f5af-86f7-7764-ac21-8f2c2888bedf'' ''note:@01a2f5af-9708-70a2-974d-7cdda47063e0'' ''note:sample30''');
INSERT INTO public.search_entries VALUES ('noteBlock', '01a2f5af-9712-7466-a466-5c94d4f792fd', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:45.125+00', '2027-01-08 14:24:45.125+00', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '''noteBlock:=sample30'' ''noteBlock:@01a2f5af-9708-70a2-974d-7cdda47063e0'' ''noteBlock:sample30''');
INSERT INTO public.search_entries VALUES ('note', '01a2f5af-972f-75fd-b344-c7403e4507a0', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:45.196+00', '2027-01-08 14:24:45.196+00', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '''note:=sample31'' ''note:@01a2f5af-86f7-7764-ac21-8f2c2888bedf'' ''note:@01a2f5af-972f-75fd-b344-c7403e4507a0'' ''note:sample31''');
INSERT INTO public.search_entries VALUES ('file', '01a2f5af-960e-703c-a24d-b546ae4493da', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:44.864+00', '2027-01-08 14:24:44.864+00', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '''file:01a2f5af'' ''file:14e8b96740a2'' ''file:779f'' ''file:95ec'' ''file:=01a2f5af 95ec 779f a9bc 14e8b96740a2'' ''file:@01a2f5af-86f7-7764-ac21-8f2c2888bedf'' ''file:a9bc''');
INSERT INTO public.search_entries VALUES ('file', '01a2f5af-961e-722f-b45a-41c0003ffce6', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:44.954+00', '2027-01-08 14:24:44.954+00', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '''file:=sample24'' ''file:@01a2f5af-86f7-7764-ac21-8f2c2888bedf'' ''file:@01a2f5af-960e-703c-a24d-b546ae4493da'' ''file:sample24''');
INSERT INTO public.search_entries VALUES ('note', '01a2f5af-96d7-74f7-9e08-3f75e03b7e8b', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '2027-01-08 14:24:45.091+00', '2027-01-08 14:24:45.091+00', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '''note:=sample29'' ''note:@01a2f5af-86f7-7764-ac21-8f2c2888bedf'' ''note:@01a2f5af-96d7-74f7-9e08-3f75e03b7e8b'' ''note:sample29''');
INSERT INTO public.search_entries VALUES ('user', '01a2f5af-97af-7517-b877-b6a574f35a59', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', NULL, NULL, '{workspace}', '''user:=sample36'' ''user:@@a3c0ccc29ad0.example'' ''user:@new@a3c0ccc29ad0.example'' ''user:a3c0ccc29ad0'' ''user:example'' ''user:new'' ''user:sample36''');
INSERT INTO public.search_entries VALUES ('team', '01a2f5af-97f9-761e-83be-1209d8e21aaa', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', NULL, NULL, '{workspace}', '''team:=sample37'' ''team:sample37''');
INSERT INTO public.search_entries VALUES ('team', '01a2f5af-980c-72f6-804c-b246ce714116', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', NULL, NULL, '{workspace}', '''team:=sample38'' ''team:sample38''');
INSERT INTO public.search_entries VALUES ('task', '01a2f5af-982a-757d-a5d5-4a70204be47a', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', NULL, NULL, '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '''task:=sample40'' ''task:@01a2f5af-870d-7576-abbc-08a1653a04a0'' ''task:sample40''');
INSERT INTO public.search_entries VALUES ('team', '01a2f5af-983c-7484-a530-2bb647fcd94c', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', NULL, NULL, '{workspace}', '''team:=task readers'' ''team:readers'' ''team:task''');
INSERT INTO public.search_entries VALUES ('task', '01a2f5af-984a-70a9-9009-67ec7a94838d', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', NULL, NULL, '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,team:01a2f5af-983c-7484-a530-2bb647fcd94c}', '''task:=sample41'' ''task:@01a2f5af-86f7-7764-ac21-8f2c2888bedf'' ''task:@01a2f5af-983c-7484-a530-2bb647fcd94c'' ''task:sample41''');
INSERT INTO public.sessions VALUES ('01a2f5af-86da-7785-b9c7-d85e3cbecee7', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-8652-7764-8f2f-1a8378de4ea9', 1, NULL, '127.0.0.1', '2027-01-08 14:24:10.97+00', '2027-01-08 14:24:11.087+00', '2027-02-07 14:24:11.087+00', NULL);
INSERT INTO public.sessions VALUES ('01a2f5af-873f-7430-bcf1-91e1921a20ea', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-872e-72e0-9a00-3a7741ca1782', 1, NULL, NULL, '2027-01-08 14:24:11.071+00', '2027-01-08 14:24:11.174+00', '2027-02-07 14:24:11.174+00', NULL);
INSERT INTO public.sessions VALUES ('01a2f5af-871d-7196-ac8f-51d5a59f22c8', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-870d-7576-abbc-08a1653a04a0', 1, NULL, NULL, '2027-01-08 14:24:11.038+00', '2027-01-08 14:24:44.206+00', '2027-02-07 14:24:44.206+00', NULL);
INSERT INTO public.sessions VALUES ('01a2f5af-8707-74dc-92a0-f7488803cc7d', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', 3, NULL, NULL, '2027-01-08 14:24:11.015+00', '2027-01-08 14:24:46.069+00', '2027-02-07 14:24:46.069+00', NULL);
INSERT INTO public.tasks VALUES ('01a2f5af-8978-71f2-bede-22b1dce6dbe1', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', 'Réunion à 東京 🙂 "it''s" \', '', 'todo', '[]', NULL, '2100-01-01 00:00:00+00', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', NULL, 1799418281.651, '2027-01-08 14:24:41.651+00');
INSERT INTO public.tasks VALUES ('01a2f5af-982a-757d-a5d5-4a70204be47a', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,user:01a2f5af-870d-7576-abbc-08a1653a04a0}', 'sample40', '', 'todo', '[]', NULL, NULL, '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '01a2f5af-870d-7576-abbc-08a1653a04a0', NULL, 1799418285.409, '2027-01-08 14:24:45.409+00');
INSERT INTO public.tasks VALUES ('01a2f5af-984a-70a9-9009-67ec7a94838d', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,team:01a2f5af-983c-7484-a530-2bb647fcd94c}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,team:01a2f5af-983c-7484-a530-2bb647fcd94c}', 'sample41', '', 'todo', '[]', NULL, NULL, '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '01a2f5af-983c-7484-a530-2bb647fcd94c', 1799418285.437, '2027-01-08 14:24:45.437+00');
INSERT INTO public.team_members VALUES ('4f5c5493-ae03-5b23-86e3-0cf399b4c93b', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{right:organisation.admin}', '01a2f5af-980c-72f6-804c-b246ce714116', '01a2f5af-86f7-7764-ac21-8f2c2888bedf');
INSERT INTO public.team_members VALUES ('8a0efc4f-037d-568a-938b-931631b6a66f', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{right:organisation.admin}', '01a2f5af-983c-7484-a530-2bb647fcd94c', '01a2f5af-870d-7576-abbc-08a1653a04a0');
INSERT INTO public.teams VALUES ('01a2f5af-97f9-761e-83be-1209d8e21aaa', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{right:organisation.admin}', 'sample37');
INSERT INTO public.teams VALUES ('01a2f5af-980c-72f6-804c-b246ce714116', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{right:organisation.admin}', 'sample38');
INSERT INTO public.teams VALUES ('01a2f5af-983c-7484-a530-2bb647fcd94c', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{right:organisation.admin}', 'Task readers');
INSERT INTO public.tenants VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 'a3c0ccc29ad0.example');
INSERT INTO public.thread_markers VALUES ('ea1fc6a8-762a-5a56-97aa-1ebb9ac17dfd', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf}', '01a2f5af-9357-76b7-9b4f-b554b436a728', '01a2f5af-9366-7485-8deb-b58b5d645272', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '280b1df2-abf7-5116-a638-b3b461695a28', 1, false, '2027-01-08 14:24:44.221+00');
INSERT INTO public.thread_markers VALUES ('5ab46956-49e0-5035-98fd-4be14b52eb50', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '{user:01a2f5af-870d-7576-abbc-08a1653a04a0}', '01a2f5af-9357-76b7-9b4f-b554b436a728', '01a2f5af-9366-7485-8deb-b58b5d645272', '01a2f5af-870d-7576-abbc-08a1653a04a0', '921f56e9-7233-5ba5-bb76-9344bb670007', 0, false, '2027-01-08 14:24:44.221+00');
INSERT INTO public.ticket_comments VALUES ('01a2f5af-9566-76c1-825d-729dea01a61d', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{user:01a2f5af-86f7-7764-ac21-8f2c2888bedf,right:crm.admin}', '01a2f5af-955b-73f8-ac95-30b0f5db8218', 'sample22', '[{"id": "01a2f5af-953e-7354-919f-f766dd2cf097", "kind": "image", "mime": "image/png", "name": "photo.png", "size": 203, "width": 64, "height": 48, "waveform": null, "storageKey": "01a2f5af-8644-77d8-a0f4-e83d1d6c252d/attachment/01a2f5af-953e-7354-919f-f766dd2cf097/1", "durationSec": null}]', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '2027-01-08 14:24:44.696+00');
INSERT INTO public.ticket_counters VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 2);
INSERT INTO public.tickets VALUES ('01a2f5af-9531-7183-af02-8a653bdb1993', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{workspace}', 1, 'sample21', '', 'open', 'normal', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', NULL, NULL, '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '{}', '2027-01-08 14:24:44.643+00', '2027-01-08 14:24:44.643+00');
INSERT INTO public.tickets VALUES ('01a2f5af-955b-73f8-ac95-30b0f5db8218', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{workspace}', 2, 'Scanner is offline', '', 'open', 'normal', '01a2f5af-86f7-7764-ac21-8f2c2888bedf', NULL, NULL, '01a2f5af-86f7-7764-ac21-8f2c2888bedf', '{}', '2027-01-08 14:24:44.686+00', '2027-01-08 14:24:44.696+00');
INSERT INTO public.two_step_keys VALUES ('01a2f5af-872e-72e0-9a00-3a7741ca1782', 'active', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', 'oZTvhYIVM37UOfoJ5ojPvvtBp1qSllOYSTJs++PGVVzAcXbD9oeRlNgWkXckOXU7mAUG7Wtlp2wiOE68', 59980609, '{rWhe83C9UhKcICk1P5f2ev9njjAfcBpgCA7hxi2HJeU=,bTkGRm5QzaC+RJEBzC8GjaXa/xhSPhn2/OvSeV5+vnw=,IHBHHPHZhyUUGp227RhuPcBjqmHkpt7E7RGFxkBkkpU=,enh4HeJTnRcCvlN5EPs1YwMEunggozPyDdFmsNBubOc=,qS23Z5pvtWrEoG2Q/lKlhEKMJWMRX+rGdqHwusgEVBQ=,lyJTkr3ZOD23JjiFx4UV8UN6ZO5AK7is1gBXo5eomlc=,VQA94dolbd6LcM76DQtxSMAYByfysb6UhIox5iASDmA=,VcLCSzQ82IfxmAOKgyUob6smlEAWnPHorguFQ0EdYfQ=,CxoGUmRlWgXYtsX9IMz6AxPRj/+6sKOdgq1arj1Ct3Y=,XSto0e24RFo/yU8AyZJg2L7bnujXjQgYbnOkM0D0NJw=}');
INSERT INTO public.users VALUES ('01a2f5af-8652-7764-8f2f-1a8378de4ea9', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{right:organisation.admin}', 'Noor Haddad', 'admin@a3c0ccc29ad0.example', NULL, '', NULL, NULL, '{23b3525c-dc61-5886-a3b8-26422486f73a}', false, '2027-01-08 14:24:10.822+00');
INSERT INTO public.users VALUES ('01a2f5af-86f7-7764-ac21-8f2c2888bedf', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{right:organisation.admin}', 'Maya Okafor', 'maya@a3c0ccc29ad0.example', NULL, '', NULL, NULL, '{71a5ca11-b6fa-5676-ba5c-985d79e1598f}', false, '2027-01-08 14:24:11+00');
INSERT INTO public.users VALUES ('01a2f5af-870d-7576-abbc-08a1653a04a0', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{right:organisation.admin}', 'Jonas Lind', 'jonas@a3c0ccc29ad0.example', NULL, '', NULL, NULL, '{71a5ca11-b6fa-5676-ba5c-985d79e1598f}', false, '2027-01-08 14:24:11.022+00');
INSERT INTO public.users VALUES ('01a2f5af-872e-72e0-9a00-3a7741ca1782', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{right:organisation.admin}', 'Priya Raman', 'priya@a3c0ccc29ad0.example', NULL, '', NULL, NULL, '{71a5ca11-b6fa-5676-ba5c-985d79e1598f}', false, '2027-01-08 14:24:11.054+00');
INSERT INTO public.users VALUES ('01a2f5af-97af-7517-b877-b6a574f35a59', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{right:organisation.admin}', 'sample36', 'new@a3c0ccc29ad0.example', '{"id": "01a2f5af-978d-7098-8925-368befe0101c", "kind": "image", "mime": "image/png", "name": "photo.png", "size": 203, "width": 64, "height": 48, "waveform": null, "storageKey": "01a2f5af-8644-77d8-a0f4-e83d1d6c252d/attachment/01a2f5af-978d-7098-8925-368befe0101c/1", "durationSec": null}', '', NULL, NULL, '{71a5ca11-b6fa-5676-ba5c-985d79e1598f}', false, '2027-01-08 14:24:45.336+00');
INSERT INTO public.workspaces VALUES ('01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '01a2f5af-8644-77d8-a0f4-e83d1d6c252d', '{workspace}', '{right:organisation.admin}', 'Larkspur', 'US', 'USD', 'UTC', 'a3c0ccc29ad0.example', '{chat,calls,meetings,mail,calendar,tasks,contacts,crm,files,notes,assistant}');
SELECT pg_catalog.setval('public.event_outbox_id_seq', 15, true);
SELECT pg_catalog.setval('public.mail_changes_position_seq', 1, true);
ALTER TABLE ONLY public.access_keys
    ADD CONSTRAINT access_keys_pkey PRIMARY KEY (user_id, key, granting_row_id);
ALTER TABLE ONLY public.access_versions
    ADD CONSTRAINT access_versions_pkey PRIMARY KEY (workspace_id, subject);
ALTER TABLE ONLY public.assistant_turns
    ADD CONSTRAINT assistant_turns_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.attachment_texts
    ADD CONSTRAINT attachment_texts_pkey PRIMARY KEY (workspace_id, blob_id);
ALTER TABLE ONLY public.audit_entries
    ADD CONSTRAINT audit_entries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.blob_references
    ADD CONSTRAINT blob_references_pkey PRIMARY KEY (workspace_id, blob_id, kind, row_id);
ALTER TABLE ONLY public.blobs
    ADD CONSTRAINT blobs_pkey PRIMARY KEY (workspace_id, id);
ALTER TABLE ONLY public.calls
    ADD CONSTRAINT calls_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.change_log
    ADD CONSTRAINT change_log_pkey PRIMARY KEY (workspace_id, sequence);
ALTER TABLE ONLY public.command_refusals
    ADD CONSTRAINT command_refusals_pkey PRIMARY KEY (device_id, number);
ALTER TABLE ONLY public.companies
    ADD CONSTRAINT companies_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.connections
    ADD CONSTRAINT connections_pkey PRIMARY KEY (workspace_id, name);
ALTER TABLE ONLY public.contact_favourites
    ADD CONSTRAINT contact_favourites_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.contact_logs
    ADD CONSTRAINT contact_logs_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.contact_lookup_keys
    ADD CONSTRAINT contact_lookup_keys_pkey PRIMARY KEY (workspace_id, key, row_id, table_name);
ALTER TABLE ONLY public.contacts
    ADD CONSTRAINT contacts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.conversation_members
    ADD CONSTRAINT conversation_members_conversation_id_user_id_key UNIQUE (conversation_id, user_id);
ALTER TABLE ONLY public.conversation_members
    ADD CONSTRAINT conversation_members_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT conversations_pair_id_key UNIQUE (pair_id);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT conversations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.custom_fields
    ADD CONSTRAINT custom_fields_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.custom_fields
    ADD CONSTRAINT custom_fields_workspace_id_entity_key_key UNIQUE (workspace_id, entity, key);
ALTER TABLE ONLY public.device_reminders
    ADD CONSTRAINT device_reminders_pkey PRIMARY KEY (row_id, at, session_id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.event_invitations
    ADD CONSTRAINT event_invitations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.event_outbox
    ADD CONSTRAINT event_outbox_pkey PRIMARY KEY (tenant_id, id);
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.file_versions
    ADD CONSTRAINT file_versions_file_id_n_key UNIQUE (file_id, n);
ALTER TABLE ONLY public.file_versions
    ADD CONSTRAINT file_versions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.files
    ADD CONSTRAINT files_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.forward_rules
    ADD CONSTRAINT forward_rules_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.idempotency_keys
    ADD CONSTRAINT idempotency_keys_pkey PRIMARY KEY (user_id, key);
ALTER TABLE ONLY public.import_runs
    ADD CONSTRAINT import_runs_pkey PRIMARY KEY (workspace_id, id);
ALTER TABLE ONLY public.job_runners
    ADD CONSTRAINT job_runners_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.link_codes
    ADD CONSTRAINT link_codes_pkey PRIMARY KEY (user_id, issuer);
ALTER TABLE ONLY public.live_files
    ADD CONSTRAINT live_files_pkey PRIMARY KEY (token, name);
ALTER TABLE ONLY public.log_heads
    ADD CONSTRAINT log_heads_pkey PRIMARY KEY (workspace_id);
ALTER TABLE ONLY public.mail_accounts
    ADD CONSTRAINT mail_accounts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.mail_changes
    ADD CONSTRAINT mail_changes_pkey PRIMARY KEY (owner_id, "position");
ALTER TABLE ONLY public.mail_copies
    ADD CONSTRAINT mail_copies_folder_uid_key UNIQUE (folder, uid);
ALTER TABLE ONLY public.mail_copies
    ADD CONSTRAINT mail_copies_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.mail_cursors
    ADD CONSTRAINT mail_cursors_pkey PRIMARY KEY (folder);
ALTER TABLE ONLY public.mail_folders
    ADD CONSTRAINT mail_folders_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.mail_logins
    ADD CONSTRAINT mail_logins_pkey PRIMARY KEY (owner_id);
ALTER TABLE ONLY public.mail_messages
    ADD CONSTRAINT mail_messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.meeting_rooms
    ADD CONSTRAINT meeting_rooms_pkey PRIMARY KEY (meeting_id);
ALTER TABLE ONLY public.meetings
    ADD CONSTRAINT meetings_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.meetings
    ADD CONSTRAINT meetings_workspace_id_code_key UNIQUE (workspace_id, code);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_conversation_id_sequence_parent_id_key UNIQUE NULLS NOT DISTINCT (conversation_id, sequence, parent_id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.note_blocks
    ADD CONSTRAINT note_blocks_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.note_revisions
    ADD CONSTRAINT note_revisions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.notes
    ADD CONSTRAINT notes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.notification_settings
    ADD CONSTRAINT notification_settings_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.open_groups
    ADD CONSTRAINT open_groups_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.opportunities
    ADD CONSTRAINT opportunities_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.opportunity_contact_logs
    ADD CONSTRAINT opportunity_contact_logs_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.paged_row
    ADD CONSTRAINT paged_row_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.passwords
    ADD CONSTRAINT passwords_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.pipelines
    ADD CONSTRAINT pipelines_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.pipelines
    ADD CONSTRAINT pipelines_workspace_id_key UNIQUE (workspace_id);
ALTER TABLE ONLY public.presence_choices
    ADD CONSTRAINT presence_choices_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.push_tokens
    ADD CONSTRAINT push_tokens_pkey PRIMARY KEY (session_id);
ALTER TABLE ONLY public.push_tokens
    ADD CONSTRAINT push_tokens_workspace_id_address_key UNIQUE (workspace_id, address);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.reactions
    ADD CONSTRAINT reactions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.read_markers
    ADD CONSTRAINT read_markers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.roles
    ADD CONSTRAINT roles_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.search_entries
    ADD CONSTRAINT search_entries_pkey PRIMARY KEY (row_id, kind);
ALTER TABLE ONLY public.sent_reminders
    ADD CONSTRAINT sent_reminders_pkey PRIMARY KEY (row_id, at);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sign_in_policies
    ADD CONSTRAINT sign_in_policies_pkey PRIMARY KEY (workspace_id);
ALTER TABLE ONLY public.sip_accounts
    ADD CONSTRAINT sip_accounts_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.tab_leases
    ADD CONSTRAINT tab_leases_pkey PRIMARY KEY (user_id, socket_id, tab_id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT tasks_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.team_members
    ADD CONSTRAINT team_members_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.team_members
    ADD CONSTRAINT team_members_team_id_user_id_key UNIQUE (team_id, user_id);
ALTER TABLE ONLY public.teams
    ADD CONSTRAINT teams_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.tenants
    ADD CONSTRAINT tenants_domain_key UNIQUE (domain);
ALTER TABLE ONLY public.tenants
    ADD CONSTRAINT tenants_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.thread_markers
    ADD CONSTRAINT thread_markers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.ticket_comments
    ADD CONSTRAINT ticket_comments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.ticket_counters
    ADD CONSTRAINT ticket_counters_pkey PRIMARY KEY (workspace_id);
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT tickets_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT tickets_workspace_id_number_key UNIQUE (workspace_id, number);
ALTER TABLE ONLY public.two_step_keys
    ADD CONSTRAINT two_step_keys_pkey PRIMARY KEY (user_id, state);
ALTER TABLE ONLY public.unread_topics
    ADD CONSTRAINT unread_topics_pkey PRIMARY KEY (user_id, topic);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_workspace_id_business_number_key UNIQUE (workspace_id, business_number);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_workspace_id_email_key UNIQUE (workspace_id, email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_workspace_id_phone_extension_key UNIQUE (workspace_id, phone_extension);
ALTER TABLE ONLY public.whole_row
    ADD CONSTRAINT whole_row_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.workspaces
    ADD CONSTRAINT workspaces_pkey PRIMARY KEY (id);
CREATE INDEX assistant_turns_owner_id_created_at_id_idx ON public.assistant_turns USING btree (owner_id, created_at, id);
CREATE INDEX assistant_turns_workspace_id_idx ON public.assistant_turns USING btree (workspace_id) WHERE (status = 'answering'::text);
CREATE INDEX audit_entries_actor_id_created_at_id_idx ON public.audit_entries USING btree (actor_id, created_at, id);
CREATE INDEX audit_entries_target_id_created_at_id_idx ON public.audit_entries USING btree (target_id, created_at, id);
CREATE INDEX audit_entries_workspace_id_action_created_at_id_idx ON public.audit_entries USING btree (workspace_id, action, created_at, id);
CREATE INDEX audit_entries_workspace_id_created_at_id_idx ON public.audit_entries USING btree (workspace_id, created_at, id);
CREATE INDEX blobs_workspace_id_released_at_idx ON public.blobs USING btree (workspace_id, released_at) WHERE (released_at IS NOT NULL);
CREATE INDEX calls_user_id_started_at_id_idx ON public.calls USING btree (user_id, started_at, id);
CREATE INDEX calls_user_id_started_at_id_idx1 ON public.calls USING btree (user_id, started_at, id) WHERE (NOT heard);
CREATE INDEX calls_user_id_status_started_at_id_idx ON public.calls USING btree (user_id, status, started_at, id);
CREATE INDEX companies_workspace_id_get_audience_bucket_idx ON public.companies USING btree (workspace_id, public.get_audience_bucket(audience));
CREATE INDEX companies_workspace_id_id_idx ON public.companies USING btree (workspace_id, id);
CREATE INDEX companies_workspace_id_name_id_idx ON public.companies USING btree (workspace_id, name COLLATE "C", id);
CREATE INDEX contact_favourites_contact_id_idx ON public.contact_favourites USING btree (contact_id);
CREATE INDEX contact_favourites_workspace_id_get_audience_bucket_idx ON public.contact_favourites USING btree (workspace_id, public.get_audience_bucket(audience));
CREATE INDEX contact_favourites_workspace_id_id_idx ON public.contact_favourites USING btree (workspace_id, id);
CREATE INDEX contact_logs_party_id_idx ON public.contact_logs USING btree (party_id);
CREATE INDEX contact_logs_workspace_id_get_audience_bucket_idx ON public.contact_logs USING btree (workspace_id, public.get_audience_bucket(audience));
CREATE INDEX contact_logs_workspace_id_id_idx ON public.contact_logs USING btree (workspace_id, id);
CREATE INDEX contacts_company_id_idx ON public.contacts USING btree (company_id) WHERE (company_id IS NOT NULL);
CREATE INDEX contacts_email_idx ON public.contacts USING btree (email) WHERE (email IS NOT NULL);
CREATE INDEX contacts_team_id_idx ON public.contacts USING btree (team_id) WHERE (team_id IS NOT NULL);
CREATE INDEX contacts_workspace_id_get_audience_bucket_idx ON public.contacts USING btree (workspace_id, public.get_audience_bucket(audience));
CREATE INDEX contacts_workspace_id_id_idx ON public.contacts USING btree (workspace_id, id);
CREATE INDEX contacts_workspace_id_name_id_idx ON public.contacts USING btree (workspace_id, name COLLATE "C", id);
CREATE INDEX conversation_members_user_id_idx ON public.conversation_members USING btree (user_id);
CREATE INDEX conversations_workspace_id_get_audience_bucket_idx ON public.conversations USING btree (workspace_id, public.get_audience_bucket(audience));
CREATE INDEX conversations_workspace_id_id_idx ON public.conversations USING btree (workspace_id, id);
CREATE INDEX custom_fields_workspace_id_get_audience_bucket_idx ON public.custom_fields USING btree (workspace_id, public.get_audience_bucket(audience));
CREATE INDEX custom_fields_workspace_id_id_idx ON public.custom_fields USING btree (workspace_id, id);
CREATE INDEX device_reminders_session_id_idx ON public.device_reminders USING btree (session_id);
CREATE INDEX event_invitations_message_id_received_at_idx ON public.event_invitations USING btree (message_id, received_at);
CREATE INDEX events_meeting_id_idx ON public.events USING btree (meeting_id) WHERE (meeting_id IS NOT NULL);
CREATE INDEX events_organiser_id_idx ON public.events USING btree (organiser_id);
CREATE INDEX events_series_id_idx ON public.events USING btree (series_id) WHERE (series_id IS NOT NULL);
CREATE INDEX events_uid_idx ON public.events USING btree (uid);
CREATE INDEX events_workspace_id_end_start_idx ON public.events USING btree (workspace_id, "end", start) WHERE (rule IS NULL);
CREATE INDEX events_workspace_id_get_audience_bucket_idx ON public.events USING btree (workspace_id, public.get_audience_bucket(audience));
CREATE INDEX events_workspace_id_id_idx ON public.events USING btree (workspace_id, id);
CREATE INDEX events_workspace_id_idx ON public.events USING btree (workspace_id) WHERE (rule IS NOT NULL);
CREATE INDEX files_folder_id_idx ON public.files USING btree (folder_id) WHERE is_folder;
CREATE INDEX files_folder_id_sort_key_id_idx ON public.files USING btree (folder_id, sort_key COLLATE "C", id);
CREATE INDEX files_owner_id_idx ON public.files USING btree (owner_id) WHERE (trash_state = 'direct'::text);
CREATE INDEX files_owner_id_name_folder_id_idx ON public.files USING btree (owner_id, name, folder_id);
CREATE INDEX files_owner_id_sort_key_id_idx ON public.files USING btree (owner_id, sort_key COLLATE "C", id) WHERE (folder_id IS NULL);
CREATE INDEX files_workspace_id_idx ON public.files USING btree (workspace_id) WHERE is_shared;
CREATE INDEX files_workspace_id_updated_at_id_idx ON public.files USING btree (workspace_id, updated_at, id);
CREATE INDEX forward_rules_workspace_id_get_audience_bucket_idx ON public.forward_rules USING btree (workspace_id, public.get_audience_bucket(audience));
CREATE INDEX forward_rules_workspace_id_id_idx ON public.forward_rules USING btree (workspace_id, id);
CREATE INDEX idempotency_keys_workspace_id_created_at_idx ON public.idempotency_keys USING btree (workspace_id, created_at);
CREATE UNIQUE INDEX import_runs_workspace_id_idx ON public.import_runs USING btree (workspace_id) WHERE is_running;
CREATE INDEX mail_accounts_workspace_id_get_audience_bucket_idx ON public.mail_accounts USING btree (workspace_id, public.get_audience_bucket(audience));
CREATE INDEX mail_accounts_workspace_id_id_idx ON public.mail_accounts USING btree (workspace_id, id);
CREATE INDEX mail_copies_owner_id_source_hash_idx ON public.mail_copies USING btree (owner_id, source_hash) WHERE (uid IS NULL);
CREATE INDEX mail_cursors_owner_id_idx ON public.mail_cursors USING btree (owner_id);
CREATE INDEX mail_folders_owner_id_idx ON public.mail_folders USING btree (owner_id);
CREATE INDEX mail_folders_workspace_id_get_audience_bucket_idx ON public.mail_folders USING btree (workspace_id, public.get_audience_bucket(audience));
CREATE INDEX mail_folders_workspace_id_id_idx ON public.mail_folders USING btree (workspace_id, id);
CREATE INDEX mail_logins_workspace_id_idx ON public.mail_logins USING btree (workspace_id);
CREATE INDEX mail_messages_folder_received_at_id_idx ON public.mail_messages USING btree (folder, received_at, id);
CREATE INDEX mail_messages_owner_id_received_at_idx ON public.mail_messages USING btree (owner_id, received_at);
CREATE INDEX mail_messages_thread_id_idx ON public.mail_messages USING btree (thread_id);
CREATE INDEX meetings_host_id_idx ON public.meetings USING btree (host_id);
CREATE INDEX meetings_workspace_id_get_audience_bucket_idx ON public.meetings USING btree (workspace_id, public.get_audience_bucket(audience));
CREATE INDEX meetings_workspace_id_id_idx ON public.meetings USING btree (workspace_id, id);
CREATE INDEX messages_conversation_id_created_at_idx ON public.messages USING btree (conversation_id, created_at) WHERE is_pinned;
CREATE INDEX messages_parent_id_sequence_idx ON public.messages USING btree (parent_id, sequence) WHERE (parent_id IS NOT NULL);
CREATE INDEX note_blocks_note_id_position_id_idx ON public.note_blocks USING btree (note_id, "position" COLLATE "C", id);
CREATE INDEX note_revisions_author_id_at_id_idx ON public.note_revisions USING btree (author_id, at, id) WHERE is_unread;
CREATE INDEX note_revisions_note_id_at_id_idx ON public.note_revisions USING btree (note_id, at, id);
CREATE INDEX notes_owner_id_idx ON public.notes USING btree (owner_id);
CREATE INDEX notes_workspace_id_get_audience_bucket_idx ON public.notes USING btree (workspace_id, public.get_audience_bucket(audience));
CREATE INDEX notes_workspace_id_id_idx ON public.notes USING btree (workspace_id, id);
CREATE INDEX notification_settings_workspace_id_get_audience_bucket_idx ON public.notification_settings USING btree (workspace_id, public.get_audience_bucket(audience));
CREATE INDEX notification_settings_workspace_id_id_idx ON public.notification_settings USING btree (workspace_id, id);
CREATE INDEX open_groups_workspace_id_get_audience_bucket_idx ON public.open_groups USING btree (workspace_id, public.get_audience_bucket(audience));
CREATE INDEX open_groups_workspace_id_id_idx ON public.open_groups USING btree (workspace_id, id);
CREATE INDEX opportunities_company_id_idx ON public.opportunities USING btree (company_id);
CREATE INDEX opportunities_contact_ids_idx ON public.opportunities USING gin (contact_ids);
CREATE INDEX opportunities_owner_id_idx ON public.opportunities USING btree (owner_id);
CREATE INDEX opportunities_workspace_id_get_audience_bucket_idx ON public.opportunities USING btree (workspace_id, public.get_audience_bucket(audience));
CREATE INDEX opportunities_workspace_id_id_idx ON public.opportunities USING btree (workspace_id, id);
CREATE INDEX opportunities_workspace_id_stage_sort_rank_idx ON public.opportunities USING btree (workspace_id, stage, sort_rank);
CREATE INDEX opportunity_contact_logs_opportunity_id_idx ON public.opportunity_contact_logs USING btree (opportunity_id);
CREATE INDEX opportunity_contact_logs_workspace_id_get_audience_bucket_idx ON public.opportunity_contact_logs USING btree (workspace_id, public.get_audience_bucket(audience));
CREATE INDEX opportunity_contact_logs_workspace_id_id_idx ON public.opportunity_contact_logs USING btree (workspace_id, id);
CREATE INDEX pipelines_workspace_id_get_audience_bucket_idx ON public.pipelines USING btree (workspace_id, public.get_audience_bucket(audience));
CREATE INDEX pipelines_workspace_id_id_idx ON public.pipelines USING btree (workspace_id, id);
CREATE INDEX presence_choices_workspace_id_get_audience_bucket_idx ON public.presence_choices USING btree (workspace_id, public.get_audience_bucket(audience));
CREATE INDEX presence_choices_workspace_id_id_idx ON public.presence_choices USING btree (workspace_id, id);
CREATE INDEX push_tokens_user_id_idx ON public.push_tokens USING btree (user_id);
CREATE INDEX rate_limits_expire_idx ON public.rate_limits USING btree (expire);
CREATE INDEX reactions_conversation_id_created_at_idx ON public.reactions USING btree (conversation_id, created_at);
CREATE INDEX reactions_message_id_idx ON public.reactions USING btree (message_id);
CREATE INDEX read_markers_conversation_id_idx ON public.read_markers USING btree (conversation_id);
CREATE INDEX read_markers_workspace_id_get_audience_bucket_idx ON public.read_markers USING btree (workspace_id, public.get_audience_bucket(audience));
CREATE INDEX read_markers_workspace_id_id_idx ON public.read_markers USING btree (workspace_id, id);
CREATE INDEX roles_workspace_id_get_audience_bucket_idx ON public.roles USING btree (workspace_id, public.get_audience_bucket(audience));
CREATE INDEX roles_workspace_id_id_idx ON public.roles USING btree (workspace_id, id);
CREATE INDEX search_entries_tokens ON public.search_entries USING gin (tokens, (ARRAY[((kind || ':'::text) || public.get_audience_bucket(audience))]));
CREATE INDEX search_entries_workspace_id_kind_starts_at_row_id_idx ON public.search_entries USING btree (workspace_id, kind, starts_at NULLS FIRST, row_id);
CREATE INDEX sessions_user_id_idx ON public.sessions USING btree (user_id);
CREATE INDEX sessions_workspace_id_expires_at_idx ON public.sessions USING btree (workspace_id, expires_at);
CREATE INDEX sip_accounts_session_id_idx ON public.sip_accounts USING btree (session_id);
CREATE INDEX sip_accounts_workspace_id_idx ON public.sip_accounts USING btree (workspace_id);
CREATE INDEX tasks_assignee_id_idx ON public.tasks USING btree (assignee_id);
CREATE INDEX tasks_workspace_id_column_sort_rank_idx ON public.tasks USING btree (workspace_id, "column", sort_rank);
CREATE INDEX tasks_workspace_id_get_audience_bucket_idx ON public.tasks USING btree (workspace_id, public.get_audience_bucket(audience));
CREATE INDEX tasks_workspace_id_id_idx ON public.tasks USING btree (workspace_id, id);
CREATE INDEX team_members_user_id_idx ON public.team_members USING btree (user_id);
CREATE INDEX team_members_workspace_id_get_audience_bucket_idx ON public.team_members USING btree (workspace_id, public.get_audience_bucket(audience));
CREATE INDEX team_members_workspace_id_id_idx ON public.team_members USING btree (workspace_id, id);
CREATE INDEX teams_workspace_id_get_audience_bucket_idx ON public.teams USING btree (workspace_id, public.get_audience_bucket(audience));
CREATE INDEX teams_workspace_id_id_idx ON public.teams USING btree (workspace_id, id);
CREATE INDEX thread_markers_member_id_idx ON public.thread_markers USING btree (member_id);
CREATE INDEX thread_markers_parent_id_idx ON public.thread_markers USING btree (parent_id);
CREATE INDEX thread_markers_user_id_unread_count_idx ON public.thread_markers USING btree (user_id, unread_count);
CREATE INDEX ticket_comments_ticket_id_idx ON public.ticket_comments USING btree (ticket_id);
CREATE INDEX ticket_comments_workspace_id_get_audience_bucket_idx ON public.ticket_comments USING btree (workspace_id, public.get_audience_bucket(audience));
CREATE INDEX ticket_comments_workspace_id_id_idx ON public.ticket_comments USING btree (workspace_id, id);
CREATE INDEX tickets_assignee_id_idx ON public.tickets USING btree (assignee_id);
CREATE INDEX tickets_company_id_idx ON public.tickets USING btree (company_id);
CREATE INDEX tickets_requester_id_idx ON public.tickets USING btree (requester_id);
CREATE INDEX tickets_workspace_id_get_audience_bucket_idx ON public.tickets USING btree (workspace_id, public.get_audience_bucket(audience));
CREATE INDEX tickets_workspace_id_id_idx ON public.tickets USING btree (workspace_id, id);
CREATE INDEX users_workspace_id_get_audience_bucket_idx ON public.users USING btree (workspace_id, public.get_audience_bucket(audience));
CREATE INDEX users_workspace_id_id_idx ON public.users USING btree (workspace_id, id);
CREATE INDEX users_workspace_id_name_id_idx ON public.users USING btree (workspace_id, name COLLATE "C", id);
CREATE INDEX whole_row_workspace_id_get_audience_bucket_idx ON public.whole_row USING btree (workspace_id, public.get_audience_bucket(audience));
CREATE INDEX whole_row_workspace_id_id_idx ON public.whole_row USING btree (workspace_id, id);
CREATE INDEX workspaces_workspace_id_get_audience_bucket_idx ON public.workspaces USING btree (workspace_id, public.get_audience_bucket(audience));
CREATE INDEX workspaces_workspace_id_id_idx ON public.workspaces USING btree (workspace_id, id);
CREATE TRIGGER index_lookup_keys AFTER INSERT OR DELETE OR UPDATE ON public.companies FOR EACH ROW EXECUTE FUNCTION public.index_lookup_keys();
CREATE TRIGGER index_lookup_keys AFTER INSERT OR DELETE OR UPDATE ON public.contacts FOR EACH ROW EXECUTE FUNCTION public.index_lookup_keys();
ALTER TABLE ONLY public.assistant_turns
    ADD CONSTRAINT assistant_turns_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.attachment_texts
    ADD CONSTRAINT attachment_texts_workspace_id_blob_id_fkey FOREIGN KEY (workspace_id, blob_id) REFERENCES public.blobs(workspace_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.blob_references
    ADD CONSTRAINT blob_references_workspace_id_blob_id_fkey FOREIGN KEY (workspace_id, blob_id) REFERENCES public.blobs(workspace_id, id);
ALTER TABLE ONLY public.calls
    ADD CONSTRAINT calls_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.command_refusals
    ADD CONSTRAINT command_refusals_device_id_fkey FOREIGN KEY (device_id) REFERENCES public.devices(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.companies
    ADD CONSTRAINT companies_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.contact_favourites
    ADD CONSTRAINT contact_favourites_colleague_id_fkey FOREIGN KEY (colleague_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.contact_favourites
    ADD CONSTRAINT contact_favourites_contact_id_fkey FOREIGN KEY (contact_id) REFERENCES public.contacts(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.contact_favourites
    ADD CONSTRAINT contact_favourites_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.contact_logs
    ADD CONSTRAINT contact_logs_author_id_fkey FOREIGN KEY (author_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.contacts
    ADD CONSTRAINT contacts_company_id_fkey FOREIGN KEY (company_id) REFERENCES public.companies(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.contacts
    ADD CONSTRAINT contacts_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.conversation_members
    ADD CONSTRAINT conversation_members_conversation_id_fkey FOREIGN KEY (conversation_id) REFERENCES public.conversations(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.conversation_members
    ADD CONSTRAINT conversation_members_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.device_reminders
    ADD CONSTRAINT device_reminders_session_id_fkey FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.event_invitations
    ADD CONSTRAINT event_invitations_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_organiser_id_fkey FOREIGN KEY (organiser_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_series_id_fkey FOREIGN KEY (series_id) REFERENCES public.events(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.file_versions
    ADD CONSTRAINT file_versions_by_id_fkey FOREIGN KEY (by_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.file_versions
    ADD CONSTRAINT file_versions_file_id_fkey FOREIGN KEY (file_id) REFERENCES public.files(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.files
    ADD CONSTRAINT files_folder_id_fkey FOREIGN KEY (folder_id) REFERENCES public.files(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.files
    ADD CONSTRAINT files_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.import_runs
    ADD CONSTRAINT import_runs_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.link_codes
    ADD CONSTRAINT link_codes_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.log_heads
    ADD CONSTRAINT log_heads_workspace_id_fkey FOREIGN KEY (workspace_id) REFERENCES public.tenants(id);
ALTER TABLE ONLY public.mail_cursors
    ADD CONSTRAINT mail_cursors_folder_fkey FOREIGN KEY (folder) REFERENCES public.mail_folders(id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.mail_messages
    ADD CONSTRAINT mail_messages_folder_fkey FOREIGN KEY (folder) REFERENCES public.mail_folders(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.meetings
    ADD CONSTRAINT meetings_host_id_fkey FOREIGN KEY (host_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_conversation_id_fkey FOREIGN KEY (conversation_id) REFERENCES public.conversations(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.note_blocks
    ADD CONSTRAINT note_blocks_by_id_fkey FOREIGN KEY (by_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.note_blocks
    ADD CONSTRAINT note_blocks_note_id_fkey FOREIGN KEY (note_id) REFERENCES public.notes(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.note_revisions
    ADD CONSTRAINT note_revisions_author_id_fkey FOREIGN KEY (author_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.note_revisions
    ADD CONSTRAINT note_revisions_note_id_fkey FOREIGN KEY (note_id) REFERENCES public.notes(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.note_revisions
    ADD CONSTRAINT note_revisions_replaced_by_id_fkey FOREIGN KEY (replaced_by_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.notes
    ADD CONSTRAINT notes_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.notification_settings
    ADD CONSTRAINT notification_settings_id_fkey FOREIGN KEY (id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.open_groups
    ADD CONSTRAINT open_groups_id_fkey FOREIGN KEY (id) REFERENCES public.conversations(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.opportunities
    ADD CONSTRAINT opportunities_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.opportunity_contact_logs
    ADD CONSTRAINT opportunity_contact_logs_author_id_fkey FOREIGN KEY (author_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.opportunity_contact_logs
    ADD CONSTRAINT opportunity_contact_logs_opportunity_id_fkey FOREIGN KEY (opportunity_id) REFERENCES public.opportunities(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.passwords
    ADD CONSTRAINT passwords_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.presence_choices
    ADD CONSTRAINT presence_choices_id_fkey FOREIGN KEY (id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.push_tokens
    ADD CONSTRAINT push_tokens_session_id_fkey FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reactions
    ADD CONSTRAINT reactions_message_id_fkey FOREIGN KEY (message_id) REFERENCES public.messages(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.read_markers
    ADD CONSTRAINT read_markers_id_fkey FOREIGN KEY (id) REFERENCES public.conversation_members(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.sip_accounts
    ADD CONSTRAINT sip_accounts_session_id_fkey FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT tasks_assignee_id_fkey FOREIGN KEY (assignee_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT tasks_creator_id_fkey FOREIGN KEY (creator_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.team_members
    ADD CONSTRAINT team_members_team_id_fkey FOREIGN KEY (team_id) REFERENCES public.teams(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.team_members
    ADD CONSTRAINT team_members_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.thread_markers
    ADD CONSTRAINT thread_markers_member_id_fkey FOREIGN KEY (member_id) REFERENCES public.conversation_members(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.thread_markers
    ADD CONSTRAINT thread_markers_parent_id_fkey FOREIGN KEY (parent_id) REFERENCES public.messages(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.ticket_comments
    ADD CONSTRAINT ticket_comments_author_id_fkey FOREIGN KEY (author_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.ticket_comments
    ADD CONSTRAINT ticket_comments_ticket_id_fkey FOREIGN KEY (ticket_id) REFERENCES public.tickets(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT tickets_assignee_id_fkey FOREIGN KEY (assignee_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT tickets_creator_id_fkey FOREIGN KEY (creator_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.two_step_keys
    ADD CONSTRAINT two_step_keys_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE public.access_keys ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.access_versions ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.assistant_turns ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.attachment_texts ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.audit_entries ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.blob_references ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.blobs ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.calls ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.change_log ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.command_refusals ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.companies ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.connections ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.contact_favourites ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.contact_logs ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.contact_lookup_keys ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.contacts ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.conversation_members ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.conversations ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.custom_fields ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.device_reminders ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.devices ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.event_invitations ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.events ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.file_versions ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.files ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.forward_rules ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.idempotency_keys ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.import_runs ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.link_codes ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.live_files ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.log_heads ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.mail_accounts ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.mail_changes ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.mail_copies ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.mail_cursors ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.mail_folders ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.mail_logins ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.mail_messages ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.meeting_rooms ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.meetings ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.messages ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.note_blocks ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.note_revisions ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.notes ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.notification_settings ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.open_groups ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.opportunities ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.opportunity_contact_logs ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.paged_row ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.passwords ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.pipelines ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.presence_choices ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.push_tokens ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.reactions ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.read_markers ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.roles ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.sent_reminders ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.sessions ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.sign_in_policies ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.sip_accounts ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.tab_leases ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.tasks ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.team_members ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.teams ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.thread_markers ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.ticket_comments ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.ticket_counters ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.tickets ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.two_step_keys ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.unread_topics ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.users ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.whole_row ENABLE ROW LEVEL SECURITY;

CREATE POLICY workspace_isolation ON public.access_keys USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.access_versions USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.assistant_turns USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.attachment_texts USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.audit_entries USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.blob_references USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.blobs USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.calls USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.change_log USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.command_refusals USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.companies USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.connections USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.contact_favourites USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.contact_logs USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.contact_lookup_keys USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.contacts USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.conversation_members USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.conversations USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.custom_fields USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.device_reminders USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.devices USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.event_invitations USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.events USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.file_versions USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.files USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.forward_rules USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.idempotency_keys USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.import_runs USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.link_codes USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.live_files USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.log_heads USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.mail_accounts USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.mail_changes USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.mail_copies USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.mail_cursors USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.mail_folders USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.mail_logins USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.mail_messages USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.meeting_rooms USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.meetings USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.messages USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.note_blocks USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.note_revisions USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.notes USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.notification_settings USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.open_groups USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.opportunities USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.opportunity_contact_logs USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.paged_row USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.passwords USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.pipelines USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.presence_choices USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.push_tokens USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.reactions USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.read_markers USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.roles USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.sent_reminders USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.sessions USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.sign_in_policies USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.sip_accounts USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.tab_leases USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.tasks USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.team_members USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.teams USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.thread_markers USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.ticket_comments USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.ticket_counters USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.tickets USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.two_step_keys USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.unread_topics USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.users USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.whole_row USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
CREATE POLICY workspace_isolation ON public.workspaces USING ((workspace_id = ( SELECT public.current_workspace_id() AS current_workspace_id)));
ALTER TABLE public.workspaces ENABLE ROW LEVEL SECURITY;

ALTER TABLE public.access_keys FORCE ROW LEVEL SECURITY;
ALTER TABLE public.access_versions FORCE ROW LEVEL SECURITY;
ALTER TABLE public.assistant_turns FORCE ROW LEVEL SECURITY;
ALTER TABLE public.attachment_texts FORCE ROW LEVEL SECURITY;
ALTER TABLE public.audit_entries FORCE ROW LEVEL SECURITY;
ALTER TABLE public.blob_references FORCE ROW LEVEL SECURITY;
ALTER TABLE public.blobs FORCE ROW LEVEL SECURITY;
ALTER TABLE public.calls FORCE ROW LEVEL SECURITY;
ALTER TABLE public.change_log FORCE ROW LEVEL SECURITY;
ALTER TABLE public.command_refusals FORCE ROW LEVEL SECURITY;
ALTER TABLE public.companies FORCE ROW LEVEL SECURITY;
ALTER TABLE public.connections FORCE ROW LEVEL SECURITY;
ALTER TABLE public.contact_favourites FORCE ROW LEVEL SECURITY;
ALTER TABLE public.contact_logs FORCE ROW LEVEL SECURITY;
ALTER TABLE public.contact_lookup_keys FORCE ROW LEVEL SECURITY;
ALTER TABLE public.contacts FORCE ROW LEVEL SECURITY;
ALTER TABLE public.conversation_members FORCE ROW LEVEL SECURITY;
ALTER TABLE public.conversations FORCE ROW LEVEL SECURITY;
ALTER TABLE public.custom_fields FORCE ROW LEVEL SECURITY;
ALTER TABLE public.device_reminders FORCE ROW LEVEL SECURITY;
ALTER TABLE public.devices FORCE ROW LEVEL SECURITY;
ALTER TABLE public.event_invitations FORCE ROW LEVEL SECURITY;
ALTER TABLE public.events FORCE ROW LEVEL SECURITY;
ALTER TABLE public.file_versions FORCE ROW LEVEL SECURITY;
ALTER TABLE public.files FORCE ROW LEVEL SECURITY;
ALTER TABLE public.forward_rules FORCE ROW LEVEL SECURITY;
ALTER TABLE public.idempotency_keys FORCE ROW LEVEL SECURITY;
ALTER TABLE public.import_runs FORCE ROW LEVEL SECURITY;
ALTER TABLE public.link_codes FORCE ROW LEVEL SECURITY;
ALTER TABLE public.live_files FORCE ROW LEVEL SECURITY;
ALTER TABLE public.log_heads FORCE ROW LEVEL SECURITY;
ALTER TABLE public.mail_accounts FORCE ROW LEVEL SECURITY;
ALTER TABLE public.mail_changes FORCE ROW LEVEL SECURITY;
ALTER TABLE public.mail_copies FORCE ROW LEVEL SECURITY;
ALTER TABLE public.mail_cursors FORCE ROW LEVEL SECURITY;
ALTER TABLE public.mail_folders FORCE ROW LEVEL SECURITY;
ALTER TABLE public.mail_logins FORCE ROW LEVEL SECURITY;
ALTER TABLE public.mail_messages FORCE ROW LEVEL SECURITY;
ALTER TABLE public.meeting_rooms FORCE ROW LEVEL SECURITY;
ALTER TABLE public.meetings FORCE ROW LEVEL SECURITY;
ALTER TABLE public.messages FORCE ROW LEVEL SECURITY;
ALTER TABLE public.note_blocks FORCE ROW LEVEL SECURITY;
ALTER TABLE public.note_revisions FORCE ROW LEVEL SECURITY;
ALTER TABLE public.notes FORCE ROW LEVEL SECURITY;
ALTER TABLE public.notification_settings FORCE ROW LEVEL SECURITY;
ALTER TABLE public.open_groups FORCE ROW LEVEL SECURITY;
ALTER TABLE public.opportunities FORCE ROW LEVEL SECURITY;
ALTER TABLE public.opportunity_contact_logs FORCE ROW LEVEL SECURITY;
ALTER TABLE public.paged_row FORCE ROW LEVEL SECURITY;
ALTER TABLE public.passwords FORCE ROW LEVEL SECURITY;
ALTER TABLE public.pipelines FORCE ROW LEVEL SECURITY;
ALTER TABLE public.presence_choices FORCE ROW LEVEL SECURITY;
ALTER TABLE public.push_tokens FORCE ROW LEVEL SECURITY;
ALTER TABLE public.reactions FORCE ROW LEVEL SECURITY;
ALTER TABLE public.read_markers FORCE ROW LEVEL SECURITY;
ALTER TABLE public.roles FORCE ROW LEVEL SECURITY;
ALTER TABLE public.sent_reminders FORCE ROW LEVEL SECURITY;
ALTER TABLE public.sessions FORCE ROW LEVEL SECURITY;
ALTER TABLE public.sign_in_policies FORCE ROW LEVEL SECURITY;
ALTER TABLE public.sip_accounts FORCE ROW LEVEL SECURITY;
ALTER TABLE public.tab_leases FORCE ROW LEVEL SECURITY;
ALTER TABLE public.tasks FORCE ROW LEVEL SECURITY;
ALTER TABLE public.team_members FORCE ROW LEVEL SECURITY;
ALTER TABLE public.teams FORCE ROW LEVEL SECURITY;
ALTER TABLE public.thread_markers FORCE ROW LEVEL SECURITY;
ALTER TABLE public.ticket_comments FORCE ROW LEVEL SECURITY;
ALTER TABLE public.ticket_counters FORCE ROW LEVEL SECURITY;
ALTER TABLE public.tickets FORCE ROW LEVEL SECURITY;
ALTER TABLE public.two_step_keys FORCE ROW LEVEL SECURITY;
ALTER TABLE public.unread_topics FORCE ROW LEVEL SECURITY;
ALTER TABLE public.users FORCE ROW LEVEL SECURITY;
ALTER TABLE public.whole_row FORCE ROW LEVEL SECURITY;
ALTER TABLE public.workspaces FORCE ROW LEVEL SECURITY;
