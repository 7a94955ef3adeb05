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
INSERT INTO public.access_keys VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'conversation:01a2f5a9-0a7c-7075-8364-2d1a9ce0315f', '8780b93f-5aac-56f4-b6e8-fe94f03abd87');
INSERT INTO public.access_keys VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', 'conversation:01a2f5a9-0a7c-7075-8364-2d1a9ce0315f', 'f55632b9-73f8-5c20-866e-724b4280eeb3');
INSERT INTO public.access_keys VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'conversation:01a2f5a9-138b-71a0-8fa5-3fc4198ef68a', '9f777029-a441-56d4-acdd-e639087a789c');
INSERT INTO public.access_keys VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', 'conversation:01a2f5a9-138b-71a0-8fa5-3fc4198ef68a', '9c8ae031-fe28-5ac0-9a58-366614c1e301');
INSERT INTO public.access_keys VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'conversation:01a2f5a9-13a7-7537-a57d-3eb0b34246b1', 'f7da67c5-a800-5045-a7a1-5da240c18a23');
INSERT INTO public.access_keys VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', 'conversation:01a2f5a9-13a7-7537-a57d-3eb0b34246b1', '67422d28-1a53-55ff-9c5c-bc9eecf3a38b');
INSERT INTO public.access_keys VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'conversation:01a2f5a9-13bf-7228-8cb2-41492a7cd73f', '514f4963-f266-5de7-aa48-662083bf99c5');
INSERT INTO public.access_keys VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', 'conversation:01a2f5a9-13bf-7228-8cb2-41492a7cd73f', '10a3667c-14a2-5957-89ea-9c7cf84eb12c');
INSERT INTO public.access_keys VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'conversation:01a2f5a9-13cb-75d6-b9fc-ac6d1e99cf75', '0f4e87e0-e94f-5498-b0f0-5a406aed4b9b');
INSERT INTO public.access_keys VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', 'conversation:01a2f5a9-13cb-75d6-b9fc-ac6d1e99cf75', 'c433a54c-1a49-5bf3-bbd7-8cd26ed8fa3a');
INSERT INTO public.access_keys VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'conversation:01a2f5a9-13e6-755a-87ea-040d85d85fa0', '2c5affaf-8c75-55ee-9621-f485c8fa9258');
INSERT INTO public.access_keys VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', 'conversation:01a2f5a9-13e6-755a-87ea-040d85d85fa0', 'e1eef470-9946-550f-a988-6be0a4e5cef8');
INSERT INTO public.access_keys VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'conversation:01a2f5a9-1486-73fe-ac25-6cb37386755c', 'fc7d5666-cb9a-508e-8e5a-30fa456ccb43');
INSERT INTO public.access_keys VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', 'conversation:01a2f5a9-1486-73fe-ac25-6cb37386755c', '3179bbff-c431-56b7-bc7e-2a44a063d554');
INSERT INTO public.access_keys VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'conversation:01a2f5a9-14b0-7434-83c2-068c4956e12a', '350528c0-177a-59f6-89cb-491cfdd26f3a');
INSERT INTO public.access_keys VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', 'conversation:01a2f5a9-14b0-7434-83c2-068c4956e12a', '08805f19-5d8d-54ad-b5b6-69d9bd44e2bc');
INSERT INTO public.access_keys VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'team:01a2f5a9-1942-7238-9805-5114abe436a0', '6be67bac-8ac5-5994-b837-d8429936eed3');
INSERT INTO public.access_keys VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', 'team:01a2f5a9-1976-74e2-8ef1-b0ca68b991fd', 'cf9f4632-3e1b-549d-9957-2891e42248e2');
INSERT INTO public.access_versions VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 'user:01a2f5a9-080b-73c8-84f6-3518dbee2256', 9);
INSERT INTO public.access_versions VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 'user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', 9);
INSERT INTO public.assistant_turns VALUES ('01a2f5a9-0b4d-7015-a1af-e26e965b91e3', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '01a2f5a9-0b4d-7015-a1af-e597a6f76094', 'answer', 'sample0', NULL, 'I found nothing about this in what you can read. Try other words, or name a person, company or date.', '[]', 'done', NULL, '2027-01-08 14:17:36.141+00');
INSERT INTO public.attachment_texts VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-0a60-73cd-9bee-723cf8c35722', 'Réunion à 東京 🙂 "it''s" \');
INSERT INTO public.attachment_texts VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-176d-7064-a781-610cfaf8dbb4', 'sample24');
INSERT INTO public.audit_entries VALUES ('01a2f5a9-07f0-7269-ba9c-a1d9a5f2e92f', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', 'session.create', '01a2f5a9-074d-768b-8c8a-d8dde6e7e30e', NULL, NULL, '{"clientAddress":"127.0.0.1","deviceName":null}', '2027-01-08 14:17:05.259+00');
INSERT INTO public.audit_entries VALUES ('01a2f5a9-0884-7149-83a3-89c5903d21b2', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', 'connection.save', '01a2f5a9-074d-768b-8c8a-d8dde6e7e30e', NULL, 'mailer', '{"name":"mailer"}', '2027-01-08 14:17:05.402+00');
INSERT INTO public.audit_entries VALUES ('01a2f5a9-089b-7016-93a9-7acac45b4cb9', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', 'connection.save', '01a2f5a9-074d-768b-8c8a-d8dde6e7e30e', NULL, 'mail', '{"name":"mail"}', '2027-01-08 14:17:05.432+00');
INSERT INTO public.audit_entries VALUES ('01a2f5a9-09fe-74ac-87a2-5ec8888eb938', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', 'twoStep.enable', '01a2f5a9-0849-76c9-8822-3c574d04ef3d', NULL, NULL, '{}', '2027-01-08 14:17:35.782+00');
INSERT INTO public.audit_entries VALUES ('01a2f5a9-1925-70b1-a09a-aa9ae30ca783', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', 'user.create', '01a2f5a9-074d-768b-8c8a-d8dde6e7e30e', '01a2f5a9-18fd-7468-acac-c076692a70d1', 'sample36', '{"name":"sample36","email":"new@b71d954ba7ba.example"}', '2027-01-08 14:17:39.665+00');
INSERT INTO public.audit_entries VALUES ('01a2f5a9-193a-757a-bab9-41d715d8e70f', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', 'team.create', '01a2f5a9-074d-768b-8c8a-d8dde6e7e30e', '01a2f5a9-1932-77ff-adda-cf55a6e6e818', 'sample37', '{"name":"sample37","memberIds":[]}', '2027-01-08 14:17:39.688+00');
INSERT INTO public.audit_entries VALUES ('01a2f5a9-1947-7043-963d-1fe9f4b25407', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', 'team.create', '01a2f5a9-074d-768b-8c8a-d8dde6e7e30e', '01a2f5a9-1942-7238-9805-5114abe436a0', 'sample38', '{"name":"sample38","memberIds":["01a2f5a9-080b-73c8-84f6-3518dbee2256"]}', '2027-01-08 14:17:39.7+00');
INSERT INTO public.audit_entries VALUES ('01a2f5a9-1956-72a5-a9f1-79cd8d1de0b2', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', 'customField.create', '01a2f5a9-074d-768b-8c8a-d8dde6e7e30e', '01a2f5a9-194d-75f5-964a-69e23eec8175', 'sample39', '{"entity":"contact","key":"sample39","type":"text","label":"sample39","options":[]}', '2027-01-08 14:17:39.712+00');
INSERT INTO public.audit_entries VALUES ('01a2f5a9-1982-74cb-ba5f-735f1854750b', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', 'team.create', '01a2f5a9-074d-768b-8c8a-d8dde6e7e30e', '01a2f5a9-1976-74e2-8ef1-b0ca68b991fd', 'Task readers', '{"name":"Task readers","memberIds":["01a2f5a9-0834-7187-a1e2-eb88ef4a9a71"]}', '2027-01-08 14:17:39.753+00');
INSERT INTO public.blob_references VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-0a60-73cd-9bee-723cf8c35722', 'message', '01a2f5a9-0a91-73bd-849e-9b3814db10c2');
INSERT INTO public.blob_references VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-133e-702d-8c69-0d924925dd41', 'call', '01a2f5a9-136f-747b-8aa4-370d8a9a5914');
INSERT INTO public.blob_references VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-1457-727a-a6d1-836ca14d4149', 'message', '01a2f5a9-1494-7073-b2f5-64afc3135149');
INSERT INTO public.blob_references VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-162e-75a1-a953-7d02c83cff63', 'ticketComment', '01a2f5a9-1656-71e1-b186-70806451c964');
INSERT INTO public.blob_references VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-1672-729b-98d1-7c7ae7f94910', 'file', '01a2f5a9-16bb-745b-ab46-66c33fe10335');
INSERT INTO public.blob_references VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-1672-729b-98d1-7c7ae7f94910', 'fileVersion', '01a2f5a9-16bb-745b-ab46-66c33fe10335');
INSERT INTO public.blob_references VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-1706-764a-81f1-a2bec8edf92c', 'fileVersion', '01a2f5a9-1743-7143-b1c6-2379d5679773');
INSERT INTO public.blob_references VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-176d-7064-a781-610cfaf8dbb4', 'file', '01a2f5a9-1743-7143-b1c6-2379d5679773');
INSERT INTO public.blob_references VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-176d-7064-a781-610cfaf8dbb4', 'fileVersion', '01a2f5a9-17a1-71af-be8c-1984fe8793ed');
INSERT INTO public.blob_references VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-17d1-7449-976b-4c54690ecf47', 'mailMessage', '01a2f5a9-17ee-7756-843d-36b8e412c372');
INSERT INTO public.blob_references VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-18e8-724a-9f46-f06af719b6b3', 'user', '01a2f5a9-18fd-7468-acac-c076692a70d1');
INSERT INTO public.blobs VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-0a60-73cd-9bee-723cf8c35722', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 32, '{0}', true, '2027-01-08 14:17:35.893+00');
INSERT INTO public.blobs VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-133e-702d-8c69-0d924925dd41', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 203, '{0}', true, '2027-01-08 14:17:38.166+00');
INSERT INTO public.blobs VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-1457-727a-a6d1-836ca14d4149', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 203, '{0}', true, '2027-01-08 14:17:38.443+00');
INSERT INTO public.blobs VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-162e-75a1-a953-7d02c83cff63', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 203, '{0}', true, '2027-01-08 14:17:38.914+00');
INSERT INTO public.blobs VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-1672-729b-98d1-7c7ae7f94910', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 203, '{0}', true, '2027-01-08 14:17:38.985+00');
INSERT INTO public.blobs VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-176d-7064-a781-610cfaf8dbb4', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 8, '{0}', true, '2027-01-08 14:17:39.241+00');
INSERT INTO public.blobs VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-1706-764a-81f1-a2bec8edf92c', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 203, '{0}', true, '2027-01-08 14:17:39.284+00');
INSERT INTO public.blobs VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-17d1-7449-976b-4c54690ecf47', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 203, '{0}', true, '2027-01-08 14:17:39.335+00');
INSERT INTO public.blobs VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-18e8-724a-9f46-f06af719b6b3', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 203, '{0}', true, '2027-01-08 14:17:39.611+00');
INSERT INTO public.calls VALUES ('01a2f5a9-136f-747b-8aa4-370d8a9a5914', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'in', 'sample3', '201', 'voicemail', '2027-01-08 14:17:08.208+00', NULL, 0, NULL, '{"id": "01a2f5a9-133e-702d-8c69-0d924925dd41", "kind": "image", "mime": "image/png", "name": "photo.png", "size": 203, "width": 64, "height": 48, "waveform": null, "storageKey": "01a2f5a9-0736-7730-a8d5-4475e21d5e31/attachment/01a2f5a9-133e-702d-8c69-0d924925dd41/1", "durationSec": null}', false);
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 1, '091320f4-6dcf-466b-a301-b7fe4b02fcd8', '{workspace,role,role,role,user}', '{01a2f5a9-0736-7730-a8d5-4475e21d5e31,58a06850-1a42-5d96-a6e7-d93919d14745,cd1e0a8c-4ee3-5537-bd4e-2e21a1c2246b,bd078448-df1e-5d28-ac7d-1db7b1d313c6,01a2f5a9-074d-768b-8c8a-d8dde6e7e30e}', '{workspace,workspace,workspace,workspace,workspace}', NULL, NULL, '2027-01-08 14:17:05.082+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 2, '235dff95-b929-412d-8dfc-d7ffd8ad25fe', '{user}', '{01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{workspace}', NULL, NULL, '2027-01-08 14:17:05.292+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 3, '7942c5f7-c3b9-4805-b95c-703b4d65ccc2', '{user}', '{01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{workspace}', NULL, NULL, '2027-01-08 14:17:05.332+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 4, '471a8650-f531-4298-9b9c-3f37545de744', '{user}', '{01a2f5a9-0849-76c9-8822-3c574d04ef3d}', '{workspace}', NULL, NULL, '2027-01-08 14:17:05.353+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 5, '9e5182fc-79e8-4826-9fed-88772d2f7225', '{mailAccount,mailFolder,mailFolder,mailFolder,mailFolder,mailFolder,mailFolder}', '{01a2f5a9-0849-76c9-8822-3c574d04ef3d,1bf35a53-b1d9-5e00-8e6a-88230c9b9694,96dde947-f1e7-5f97-bc7a-9c0ab684a333,753551ed-4c5f-593d-a092-4624fd8bdfbc,cfb1bb06-2fb2-5f94-8656-bc0ed489269a,b9729b3d-c6f3-5e95-893b-c33a87554f44,33039c87-ae8d-5821-9941-f0f56c71651a}', '{user:01a2f5a9-0849-76c9-8822-3c574d04ef3d,user:01a2f5a9-0849-76c9-8822-3c574d04ef3d,user:01a2f5a9-0849-76c9-8822-3c574d04ef3d,user:01a2f5a9-0849-76c9-8822-3c574d04ef3d,user:01a2f5a9-0849-76c9-8822-3c574d04ef3d,user:01a2f5a9-0849-76c9-8822-3c574d04ef3d,user:01a2f5a9-0849-76c9-8822-3c574d04ef3d}', NULL, NULL, '2027-01-08 14:17:05.481+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 6, '2a87291c-4899-473a-9fe0-622737f0b9ae', '{mailAccount}', '{01a2f5a9-0849-76c9-8822-3c574d04ef3d}', '{user:01a2f5a9-0849-76c9-8822-3c574d04ef3d}', NULL, NULL, '2027-01-08 14:17:05.623+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 7, '37ce2394-0275-45ef-b00f-32241e7d8d3f', '{event}', '{01a2f5a9-0a0a-7027-99c8-4194f952b045}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', NULL, NULL, '2027-01-08 14:17:35.836+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 8, '3377bace-472c-447e-9185-dc065f371401', '{task}', '{01a2f5a9-0a4c-774f-a99f-1d71db5b51a0}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', NULL, NULL, '2027-01-08 14:17:35.875+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 9, 'b3c9aac1-d303-446e-9e3b-45b87d0e9324', '{conversation,conversationMember,conversationMember,readMarker,readMarker}', '{01a2f5a9-0a7c-7075-8364-2d1a9ce0315f,8780b93f-5aac-56f4-b6e8-fe94f03abd87,f55632b9-73f8-5c20-866e-724b4280eeb3,8780b93f-5aac-56f4-b6e8-fe94f03abd87,f55632b9-73f8-5c20-866e-724b4280eeb3}', '{conversation:01a2f5a9-0a7c-7075-8364-2d1a9ce0315f,conversation:01a2f5a9-0a7c-7075-8364-2d1a9ce0315f,conversation:01a2f5a9-0a7c-7075-8364-2d1a9ce0315f,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '[{"subject":"user:01a2f5a9-080b-73c8-84f6-3518dbee2256","gainedKey":"conversation:01a2f5a9-0a7c-7075-8364-2d1a9ce0315f"},{"subject":"user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71","gainedKey":"conversation:01a2f5a9-0a7c-7075-8364-2d1a9ce0315f"}]', NULL, '2027-01-08 14:17:35.92+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 10, '3be6c76b-a183-4bd5-93d9-c3573dc50509', '{message,readMarker,conversation}', '{01a2f5a9-0a91-73bd-849e-9b3814db10c2,8780b93f-5aac-56f4-b6e8-fe94f03abd87,01a2f5a9-0a7c-7075-8364-2d1a9ce0315f}', '{conversation:01a2f5a9-0a7c-7075-8364-2d1a9ce0315f,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,conversation:01a2f5a9-0a7c-7075-8364-2d1a9ce0315f}', NULL, NULL, '2027-01-08 14:17:35.955+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 11, '4bb50ec3-88d0-4628-83b2-5475d7476e9a', '{assistantTurn}', '{01a2f5a9-0b4d-7015-a1af-e26e965b91e3}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', NULL, NULL, '2027-01-08 14:17:36.207+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 12, '1f067701-accd-4bb3-a1ad-1924d0cdc491', '{event,event}', '{01a2f5a9-0bbf-75e2-b6d8-8d023111af74,01a2f5a9-0bbf-75e2-b6d8-8d023111af74}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', NULL, NULL, '2027-01-08 14:17:36.243+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 13, 'b29e8820-886f-4f8c-9bcd-8ae018b5dc3d', '{eventInvitation}', '{d9844c77-4671-52ab-bb1e-007fb40a3799}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', NULL, NULL, '2027-01-08 14:17:38.121+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 14, 'ffc900c1-5f2c-4349-b888-d04b8b98a0f1', '{call}', '{01a2f5a9-136f-747b-8aa4-370d8a9a5914}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', NULL, NULL, '2027-01-08 14:17:38.213+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 15, '766f9c6c-a728-40c2-a85e-7d5e94a6b674', '{forwardRule}', '{01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', NULL, NULL, '2027-01-08 14:17:38.224+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 16, '3947f455-008e-4e1e-8839-0bba708b6a1f', '{conversation,conversationMember,conversationMember,readMarker,readMarker}', '{01a2f5a9-138b-71a0-8fa5-3fc4198ef68a,9f777029-a441-56d4-acdd-e639087a789c,9c8ae031-fe28-5ac0-9a58-366614c1e301,9f777029-a441-56d4-acdd-e639087a789c,9c8ae031-fe28-5ac0-9a58-366614c1e301}', '{conversation:01a2f5a9-138b-71a0-8fa5-3fc4198ef68a,conversation:01a2f5a9-138b-71a0-8fa5-3fc4198ef68a,conversation:01a2f5a9-138b-71a0-8fa5-3fc4198ef68a,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '[{"subject":"user:01a2f5a9-080b-73c8-84f6-3518dbee2256","gainedKey":"conversation:01a2f5a9-138b-71a0-8fa5-3fc4198ef68a"},{"subject":"user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71","gainedKey":"conversation:01a2f5a9-138b-71a0-8fa5-3fc4198ef68a"}]', NULL, '2027-01-08 14:17:38.243+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 17, '6fee36ef-9dc7-4bd0-8d41-31101221f526', '{conversation,conversationMember,conversationMember,readMarker,readMarker}', '{01a2f5a9-13a7-7537-a57d-3eb0b34246b1,f7da67c5-a800-5045-a7a1-5da240c18a23,67422d28-1a53-55ff-9c5c-bc9eecf3a38b,f7da67c5-a800-5045-a7a1-5da240c18a23,67422d28-1a53-55ff-9c5c-bc9eecf3a38b}', '{conversation:01a2f5a9-13a7-7537-a57d-3eb0b34246b1,conversation:01a2f5a9-13a7-7537-a57d-3eb0b34246b1,conversation:01a2f5a9-13a7-7537-a57d-3eb0b34246b1,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '[{"subject":"user:01a2f5a9-080b-73c8-84f6-3518dbee2256","gainedKey":"conversation:01a2f5a9-13a7-7537-a57d-3eb0b34246b1"},{"subject":"user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71","gainedKey":"conversation:01a2f5a9-13a7-7537-a57d-3eb0b34246b1"}]', NULL, '2027-01-08 14:17:38.267+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 18, 'abfa5fd1-2092-4e15-b7d6-ed18faf0a5be', '{conversation,openGroup}', '{01a2f5a9-13a7-7537-a57d-3eb0b34246b1,01a2f5a9-13a7-7537-a57d-3eb0b34246b1}', '{conversation:01a2f5a9-13a7-7537-a57d-3eb0b34246b1,workspace}', NULL, NULL, '2027-01-08 14:17:38.279+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 19, '67d812f3-0ac6-480a-a04a-5d9ed36fe983', '{conversation,conversationMember,conversationMember,readMarker,readMarker}', '{01a2f5a9-13bf-7228-8cb2-41492a7cd73f,514f4963-f266-5de7-aa48-662083bf99c5,10a3667c-14a2-5957-89ea-9c7cf84eb12c,514f4963-f266-5de7-aa48-662083bf99c5,10a3667c-14a2-5957-89ea-9c7cf84eb12c}', '{conversation:01a2f5a9-13bf-7228-8cb2-41492a7cd73f,conversation:01a2f5a9-13bf-7228-8cb2-41492a7cd73f,conversation:01a2f5a9-13bf-7228-8cb2-41492a7cd73f,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '[{"subject":"user:01a2f5a9-080b-73c8-84f6-3518dbee2256","gainedKey":"conversation:01a2f5a9-13bf-7228-8cb2-41492a7cd73f"},{"subject":"user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71","gainedKey":"conversation:01a2f5a9-13bf-7228-8cb2-41492a7cd73f"}]', NULL, '2027-01-08 14:17:38.29+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 23, '5aef88c2-3a34-46bc-af96-ee80512a6c2a', '{message,message,threadMarker,threadMarker}', '{01a2f5a9-1416-7370-8256-c2508e0670a6,01a2f5a9-13f5-71b8-97c7-f994b79e69fa,2d342fad-377b-5554-a31c-5ad2123234c0,973780c2-79c7-5c8c-acfa-c5aaa32c581f}', '{conversation:01a2f5a9-13e6-755a-87ea-040d85d85fa0,conversation:01a2f5a9-13e6-755a-87ea-040d85d85fa0,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', NULL, NULL, '2027-01-08 14:17:38.417+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 20, 'ae2f6afe-4d20-4aa8-9b7e-b5ecac72abfe', '{conversation,conversationMember,conversationMember,readMarker,readMarker}', '{01a2f5a9-13cb-75d6-b9fc-ac6d1e99cf75,0f4e87e0-e94f-5498-b0f0-5a406aed4b9b,c433a54c-1a49-5bf3-bbd7-8cd26ed8fa3a,0f4e87e0-e94f-5498-b0f0-5a406aed4b9b,c433a54c-1a49-5bf3-bbd7-8cd26ed8fa3a}', '{conversation:01a2f5a9-13cb-75d6-b9fc-ac6d1e99cf75,conversation:01a2f5a9-13cb-75d6-b9fc-ac6d1e99cf75,conversation:01a2f5a9-13cb-75d6-b9fc-ac6d1e99cf75,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '[{"subject":"user:01a2f5a9-080b-73c8-84f6-3518dbee2256","gainedKey":"conversation:01a2f5a9-13cb-75d6-b9fc-ac6d1e99cf75"},{"subject":"user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71","gainedKey":"conversation:01a2f5a9-13cb-75d6-b9fc-ac6d1e99cf75"}]', NULL, '2027-01-08 14:17:38.315+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 21, '40090835-6942-4c5b-b487-e1b387fd97b2', '{conversation,conversationMember,conversationMember,readMarker,readMarker}', '{01a2f5a9-13e6-755a-87ea-040d85d85fa0,2c5affaf-8c75-55ee-9621-f485c8fa9258,e1eef470-9946-550f-a988-6be0a4e5cef8,2c5affaf-8c75-55ee-9621-f485c8fa9258,e1eef470-9946-550f-a988-6be0a4e5cef8}', '{conversation:01a2f5a9-13e6-755a-87ea-040d85d85fa0,conversation:01a2f5a9-13e6-755a-87ea-040d85d85fa0,conversation:01a2f5a9-13e6-755a-87ea-040d85d85fa0,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '[{"subject":"user:01a2f5a9-080b-73c8-84f6-3518dbee2256","gainedKey":"conversation:01a2f5a9-13e6-755a-87ea-040d85d85fa0"},{"subject":"user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71","gainedKey":"conversation:01a2f5a9-13e6-755a-87ea-040d85d85fa0"}]', NULL, '2027-01-08 14:17:38.329+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 22, '4fff13c4-e79a-4944-9971-8d53e36bb83a', '{message,readMarker,conversation}', '{01a2f5a9-13f5-71b8-97c7-f994b79e69fa,2c5affaf-8c75-55ee-9621-f485c8fa9258,01a2f5a9-13e6-755a-87ea-040d85d85fa0}', '{conversation:01a2f5a9-13e6-755a-87ea-040d85d85fa0,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,conversation:01a2f5a9-13e6-755a-87ea-040d85d85fa0}', NULL, NULL, '2027-01-08 14:17:38.351+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 26, '677df9f8-8841-4bfe-b94a-27508ceda653', '{conversation,conversationMember,conversationMember,readMarker,readMarker}', '{01a2f5a9-14b0-7434-83c2-068c4956e12a,350528c0-177a-59f6-89cb-491cfdd26f3a,08805f19-5d8d-54ad-b5b6-69d9bd44e2bc,350528c0-177a-59f6-89cb-491cfdd26f3a,08805f19-5d8d-54ad-b5b6-69d9bd44e2bc}', '{conversation:01a2f5a9-14b0-7434-83c2-068c4956e12a,conversation:01a2f5a9-14b0-7434-83c2-068c4956e12a,conversation:01a2f5a9-14b0-7434-83c2-068c4956e12a,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '[{"subject":"user:01a2f5a9-080b-73c8-84f6-3518dbee2256","gainedKey":"conversation:01a2f5a9-14b0-7434-83c2-068c4956e12a"},{"subject":"user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71","gainedKey":"conversation:01a2f5a9-14b0-7434-83c2-068c4956e12a"}]', NULL, '2027-01-08 14:17:38.534+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 27, '8abb531f-8bad-471d-a0e2-6bdc13a70199', '{message,readMarker,conversation}', '{01a2f5a9-14bf-75e9-a173-d4aedb5d9e60,350528c0-177a-59f6-89cb-491cfdd26f3a,01a2f5a9-14b0-7434-83c2-068c4956e12a}', '{conversation:01a2f5a9-14b0-7434-83c2-068c4956e12a,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,conversation:01a2f5a9-14b0-7434-83c2-068c4956e12a}', NULL, NULL, '2027-01-08 14:17:38.546+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 28, '7339e7f7-44cf-4b5e-b04f-16295901b461', '{reaction}', '{57fac919-061b-51ef-bd1f-709b02157887}', '{conversation:01a2f5a9-14b0-7434-83c2-068c4956e12a}', NULL, NULL, '2027-01-08 14:17:38.558+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 29, '29200405-74ca-4a2e-b8e4-c144549e4d48', '{contact}', '{01a2f5a9-14e0-71e9-a410-6049dedf9341}', '{workspace}', NULL, NULL, '2027-01-08 14:17:38.578+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 24, 'b33fee82-767e-49de-bd9e-651c3beaeced', '{conversation,conversationMember,conversationMember,readMarker,readMarker}', '{01a2f5a9-1486-73fe-ac25-6cb37386755c,fc7d5666-cb9a-508e-8e5a-30fa456ccb43,3179bbff-c431-56b7-bc7e-2a44a063d554,fc7d5666-cb9a-508e-8e5a-30fa456ccb43,3179bbff-c431-56b7-bc7e-2a44a063d554}', '{conversation:01a2f5a9-1486-73fe-ac25-6cb37386755c,conversation:01a2f5a9-1486-73fe-ac25-6cb37386755c,conversation:01a2f5a9-1486-73fe-ac25-6cb37386755c,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '[{"subject":"user:01a2f5a9-080b-73c8-84f6-3518dbee2256","gainedKey":"conversation:01a2f5a9-1486-73fe-ac25-6cb37386755c"},{"subject":"user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71","gainedKey":"conversation:01a2f5a9-1486-73fe-ac25-6cb37386755c"}]', NULL, '2027-01-08 14:17:38.491+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 25, '39f5c200-8a3d-4b0d-8371-e69cee37c684', '{message,readMarker,conversation}', '{01a2f5a9-1494-7073-b2f5-64afc3135149,fc7d5666-cb9a-508e-8e5a-30fa456ccb43,01a2f5a9-1486-73fe-ac25-6cb37386755c}', '{conversation:01a2f5a9-1486-73fe-ac25-6cb37386755c,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,conversation:01a2f5a9-1486-73fe-ac25-6cb37386755c}', NULL, NULL, '2027-01-08 14:17:38.508+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 30, '05d19315-0449-4605-be82-7e26b521637e', '{company}', '{01a2f5a9-14eb-7099-9f86-10d037be03c3}', '{workspace}', NULL, NULL, '2027-01-08 14:17:38.59+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 31, '4f4ad838-42b8-435f-9b5c-678fac9ebd1e', '{contact}', '{01a2f5a9-14f6-7641-9f2d-905f2dd4625c}', '{workspace}', NULL, NULL, '2027-01-08 14:17:38.602+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 32, '48cd790e-9173-4aa3-a70a-cc969791f884', '{contactLog}', '{01a2f5a9-1503-7205-9bba-0c92594b7944}', '{workspace}', NULL, NULL, '2027-01-08 14:17:38.622+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 33, '6ca356ba-a49c-46ef-ad8f-a0037bbe9e41', '{contact}', '{01a2f5a9-151e-73b1-9165-2386553f8297}', '{workspace}', NULL, NULL, '2027-01-08 14:17:38.647+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 34, 'a57c979a-c905-43eb-96cc-af560ebd4ce4', '{contact}', '{01a2f5a9-14f6-7641-9f2d-905f2dd4625c}', '{workspace}', NULL, NULL, '2027-01-08 14:17:38.657+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 35, '32c29ab5-7584-4a94-a396-26e2fd8fd1a8', '{contactFavourite}', '{549ef92a-7b9a-54f4-a915-9288c2d20426}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', NULL, NULL, '2027-01-08 14:17:38.666+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 36, '9035e4db-9086-419b-8013-2a9698767745', '{opportunity}', '{01a2f5a9-1555-7190-b747-d6c0fd8f8009}', '{workspace}', NULL, NULL, '2027-01-08 14:17:38.708+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 37, '0f9c96e9-2201-4f7f-a180-89434f5476ae', '{opportunityContactLog,opportunity}', '{01a2f5a9-1573-7767-9d68-eed11e235f2d,01a2f5a9-1555-7190-b747-d6c0fd8f8009}', '{workspace,workspace}', NULL, NULL, '2027-01-08 14:17:38.737+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 38, '545ca195-3b1c-48c5-bdbf-b54833940ff7', '{opportunity}', '{01a2f5a9-1555-7190-b747-d6c0fd8f8009}', '{workspace}', NULL, NULL, '2027-01-08 14:17:38.754+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 39, 'f4f138be-a813-4c62-8e94-5c957197e980', '{opportunity}', '{01a2f5a9-1598-75e2-9941-f1d0c90e7475}', '{workspace}', NULL, NULL, '2027-01-08 14:17:38.762+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 40, 'b2d849a9-98cc-44ea-9c4e-47c462cec58c', '{opportunityContactLog,opportunity}', '{01a2f5a9-15a0-7585-bbdb-5a59287ccaa3,01a2f5a9-1598-75e2-9941-f1d0c90e7475}', '{workspace,workspace}', NULL, NULL, '2027-01-08 14:17:38.77+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 41, '357d6606-0235-48fc-9964-56ee6cf4491d', '{opportunity}', '{01a2f5a9-1598-75e2-9941-f1d0c90e7475}', '{workspace}', NULL, NULL, '2027-01-08 14:17:38.783+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 42, '82fc8694-a891-43a3-b76e-f1f0410934fb', '{opportunity}', '{01a2f5a9-15b5-72dc-9fd1-1f016725e4ff}', '{workspace}', NULL, NULL, '2027-01-08 14:17:38.792+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 43, '5760d8d7-0bfe-4b3e-9364-a4dcfd984a8b', '{opportunityContactLog,opportunity}', '{01a2f5a9-15be-76cd-8f3c-1c06b75cd875,01a2f5a9-15b5-72dc-9fd1-1f016725e4ff}', '{workspace,workspace}', NULL, NULL, '2027-01-08 14:17:38.803+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 44, 'da5a11ca-a821-448e-a996-e2375f6a44cf', '{opportunity,opportunity,opportunity,opportunityContactLog,opportunityContactLog,opportunityContactLog}', '{01a2f5a9-15b5-72dc-9fd1-1f016725e4ff,01a2f5a9-15b5-72dc-9fd1-1f016725e4ff,01a2f5a9-15b5-72dc-9fd1-1f016725e4ff,01a2f5a9-15be-76cd-8f3c-1c06b75cd875,01a2f5a9-15be-76cd-8f3c-1c06b75cd875,01a2f5a9-15be-76cd-8f3c-1c06b75cd875}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,right:crm.admin,workspace,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,right:crm.admin,workspace}', NULL, NULL, '2027-01-08 14:17:38.832+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 45, 'd4749d88-adc3-4fd7-8b79-7f25d150e50e', '{opportunity}', '{01a2f5a9-15ee-74cd-b3b0-de77741c1303}', '{workspace}', NULL, NULL, '2027-01-08 14:17:38.848+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 46, 'da92f202-b930-4577-ae9e-1597d5664f2f', '{opportunityContactLog,opportunity}', '{01a2f5a9-15f5-7151-8142-41dccf13c145,01a2f5a9-15ee-74cd-b3b0-de77741c1303}', '{workspace,workspace}', NULL, NULL, '2027-01-08 14:17:38.855+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 47, 'f052bc9e-adbc-4a5d-9325-ac2c570aaa36', '{opportunity,opportunity,opportunity,opportunityContactLog,opportunityContactLog,opportunityContactLog}', '{01a2f5a9-15ee-74cd-b3b0-de77741c1303,01a2f5a9-15ee-74cd-b3b0-de77741c1303,01a2f5a9-15ee-74cd-b3b0-de77741c1303,01a2f5a9-15f5-7151-8142-41dccf13c145,01a2f5a9-15f5-7151-8142-41dccf13c145,01a2f5a9-15f5-7151-8142-41dccf13c145}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,right:crm.admin,workspace,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,right:crm.admin,workspace}', NULL, NULL, '2027-01-08 14:17:38.863+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 48, 'f516d8a9-6163-4bfb-acdd-8cedadb7189f', '{pipeline,opportunity,opportunity,opportunity,opportunity,opportunity,opportunity}', '{fc218eca-8bb4-5b40-a549-ee14165fcb2e,01a2f5a9-1555-7190-b747-d6c0fd8f8009,01a2f5a9-1598-75e2-9941-f1d0c90e7475,01a2f5a9-15b5-72dc-9fd1-1f016725e4ff,01a2f5a9-15b5-72dc-9fd1-1f016725e4ff,01a2f5a9-15ee-74cd-b3b0-de77741c1303,01a2f5a9-15ee-74cd-b3b0-de77741c1303}', '{workspace,workspace,workspace,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,right:crm.admin,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,right:crm.admin}', NULL, NULL, '2027-01-08 14:17:38.875+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 49, '3fc3a228-4799-433a-b585-a7db27f88f74', '{ticket}', '{01a2f5a9-161c-7555-8f7d-0430d9baf7cf}', '{workspace}', NULL, NULL, '2027-01-08 14:17:38.894+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 50, '4fa54665-ae97-42c5-af56-c23b95c40c55', '{ticket}', '{01a2f5a9-1644-72ed-87b8-d0953dab2b19}', '{workspace}', NULL, NULL, '2027-01-08 14:17:38.938+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 51, '02638b30-79ca-4143-b2db-1c8828cc59f3', '{ticketComment,ticket}', '{01a2f5a9-1656-71e1-b186-70806451c964,01a2f5a9-1644-72ed-87b8-d0953dab2b19}', '{workspace,workspace}', NULL, NULL, '2027-01-08 14:17:38.953+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 52, '86a945ef-1f46-4d87-8988-2f0e64844e3d', '{file}', '{01a2f5a9-1697-7661-866d-4d3465d57042}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', NULL, NULL, '2027-01-08 14:17:39.022+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 53, '36019d1e-eb29-45e6-8f5b-fe551d9934b7', '{file,fileVersion}', '{01a2f5a9-16bb-745b-ab46-66c33fe10335,01a2f5a9-16bb-745b-ab46-66c33fe10335}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', NULL, NULL, '2027-01-08 14:17:39.058+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 54, '33bf4018-d813-462c-a8da-829e3fc869b2', '{file,file,file,file,fileVersion,fileVersion}', '{01a2f5a9-1697-7661-866d-4d3465d57042,01a2f5a9-1697-7661-866d-4d3465d57042,01a2f5a9-16bb-745b-ab46-66c33fe10335,01a2f5a9-16bb-745b-ab46-66c33fe10335,01a2f5a9-16bb-745b-ab46-66c33fe10335,01a2f5a9-16bb-745b-ab46-66c33fe10335}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', NULL, NULL, '2027-01-08 14:17:39.089+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 55, '2e784036-003e-4c30-8307-728110b11e17', '{file}', '{01a2f5a9-1732-7338-a088-faac8b99605b}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', NULL, NULL, '2027-01-08 14:17:39.177+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 56, 'ae7ac608-c03d-4962-98bf-a60621bc1504', '{file,fileVersion}', '{01a2f5a9-1743-7143-b1c6-2379d5679773,01a2f5a9-1743-7143-b1c6-2379d5679773}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', NULL, NULL, '2027-01-08 14:17:39.192+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 57, 'e72e1fe5-cbb8-4eb3-967d-fca879124a4f', '{file,file,file,file,fileVersion,fileVersion}', '{01a2f5a9-1732-7338-a088-faac8b99605b,01a2f5a9-1732-7338-a088-faac8b99605b,01a2f5a9-1743-7143-b1c6-2379d5679773,01a2f5a9-1743-7143-b1c6-2379d5679773,01a2f5a9-1743-7143-b1c6-2379d5679773,01a2f5a9-1743-7143-b1c6-2379d5679773}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', NULL, NULL, '2027-01-08 14:17:39.212+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 58, 'a0b72dfb-8699-4354-8bd8-dbbcc02c7b86', '{file,file,fileVersion,fileVersion}', '{01a2f5a9-1743-7143-b1c6-2379d5679773,01a2f5a9-1743-7143-b1c6-2379d5679773,01a2f5a9-17a1-71af-be8c-1984fe8793ed,01a2f5a9-17a1-71af-be8c-1984fe8793ed}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', NULL, NULL, '2027-01-08 14:17:39.284+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 61, '7ae2b2ff-732b-44db-9cd4-40055a704d07', '{mailAccount}', '{01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', NULL, NULL, '2027-01-08 14:17:39.353+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 59, '1962434e-05a0-4873-9285-eac7332279dd', '{mailAccount,mailFolder,mailFolder,mailFolder,mailFolder,mailFolder,mailFolder}', '{01a2f5a9-080b-73c8-84f6-3518dbee2256,11a5a844-9830-5f8a-b39c-a5451692f1cc,d79849bf-013b-5f35-8b45-54e518ff9b16,65288cc2-8708-5a0b-8eac-c8e70ed7e847,5224e815-5681-50da-8504-6305371c9adc,02d7f71d-16fc-570c-9333-c3f2ee7db000,1975c514-ed57-5e24-995a-a34f11c62d3e}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', NULL, NULL, '2027-01-08 14:17:39.305+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 60, 'e92d64e5-6069-4f62-a290-20a2c8e33e6d', '{mailAccount}', '{01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', NULL, NULL, '2027-01-08 14:17:39.313+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 62, '233851e6-2fa9-4a55-8a6d-2a73b7f000a2', '{mailMessage,mailFolder}', '{01a2f5a9-17ee-7756-843d-36b8e412c372,d79849bf-013b-5f35-8b45-54e518ff9b16}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', NULL, NULL, '2027-01-08 14:17:39.362+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 63, 'aeba80f2-5dbc-4a29-ba9b-1b590d8dbd8e', '{meeting,meeting}', '{01a2f5a9-17ff-711c-a354-7be1261a9110,01a2f5a9-17ff-711c-a354-7be1261a9110}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', NULL, NULL, '2027-01-08 14:17:39.379+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 64, '3c0d8c61-1bc3-43d1-af6d-1126c27697fa', '{note}', '{01a2f5a9-180b-74b1-9ff5-d8b00da13f30}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', NULL, NULL, '2027-01-08 14:17:39.395+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 65, '84f9161a-40ad-496f-9d89-b00a1adc5237', '{noteBlock,note}', '{01a2f5a9-1827-7558-9ceb-38213ad81b83,01a2f5a9-180b-74b1-9ff5-d8b00da13f30}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', NULL, NULL, '2027-01-08 14:17:39.429+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 66, '4787d088-7156-48a0-9168-793557b855f3', '{note,note,noteBlock,noteBlock}', '{01a2f5a9-180b-74b1-9ff5-d8b00da13f30,01a2f5a9-180b-74b1-9ff5-d8b00da13f30,01a2f5a9-1827-7558-9ceb-38213ad81b83,01a2f5a9-1827-7558-9ceb-38213ad81b83}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', NULL, NULL, '2027-01-08 14:17:39.453+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 67, '4c802377-b138-425e-967d-f06c9e031844', '{note}', '{01a2f5a9-185e-74f6-b193-4343cfbc0960}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', NULL, NULL, '2027-01-08 14:17:39.473+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 68, '8ffaff74-27bd-43d5-9e2f-e07693e4b447', '{noteBlock,note}', '{01a2f5a9-1873-7311-85e8-e6095c4652f8,01a2f5a9-185e-74f6-b193-4343cfbc0960}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', NULL, NULL, '2027-01-08 14:17:39.498+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 69, 'f0e71f4c-da95-4720-8be7-12aea6b43b34', '{note,note,noteBlock,noteBlock}', '{01a2f5a9-185e-74f6-b193-4343cfbc0960,01a2f5a9-185e-74f6-b193-4343cfbc0960,01a2f5a9-1873-7311-85e8-e6095c4652f8,01a2f5a9-1873-7311-85e8-e6095c4652f8}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', NULL, NULL, '2027-01-08 14:17:39.511+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 70, 'cd346c3f-11b2-4f79-9c40-d65a97aed5b5', '{note}', '{01a2f5a9-188d-7176-8b86-7da2d5c01880}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', NULL, NULL, '2027-01-08 14:17:39.52+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 71, 'acace2e5-22b1-4b77-99e5-3bfbeaefb5dd', '{noteBlock,note}', '{01a2f5a9-1897-7255-be9f-17daebf8daed,01a2f5a9-188d-7176-8b86-7da2d5c01880}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', NULL, NULL, '2027-01-08 14:17:39.535+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 72, 'f0a4903e-b025-4049-9167-8a0e719452d9', '{note,note,noteBlock,noteBlock}', '{01a2f5a9-188d-7176-8b86-7da2d5c01880,01a2f5a9-188d-7176-8b86-7da2d5c01880,01a2f5a9-1897-7255-be9f-17daebf8daed,01a2f5a9-1897-7255-be9f-17daebf8daed}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', NULL, NULL, '2027-01-08 14:17:39.548+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 73, 'c28e3fc3-4d2a-48f7-b856-8724791215da', '{noteBlock,noteBlock,noteRevision,noteRevision,note,note}', '{01a2f5a9-1897-7255-be9f-17daebf8daed,01a2f5a9-1897-7255-be9f-17daebf8daed,587b2270-a8f3-5a3e-a116-bb460c191590,587b2270-a8f3-5a3e-a116-bb460c191590,01a2f5a9-188d-7176-8b86-7da2d5c01880,01a2f5a9-188d-7176-8b86-7da2d5c01880}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71,user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', NULL, NULL, '2027-01-08 14:17:39.561+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 74, '47c0c1c5-e112-41c6-abe2-dbc8b90d0fcd', '{presenceChoice}', '{01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', NULL, NULL, '2027-01-08 14:17:39.584+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 75, 'f4b56efe-34d9-47a0-8b8b-0b9b9a7933b3', '{notificationSetting}', '{01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', NULL, NULL, '2027-01-08 14:17:39.599+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 76, 'd9d1efc5-8908-4b2d-9f85-b236d51c4489', '{user}', '{01a2f5a9-18fd-7468-acac-c076692a70d1}', '{workspace}', NULL, NULL, '2027-01-08 14:17:39.665+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 77, '99d36c00-6f21-428d-820f-f21c07a01db3', '{user}', '{01a2f5a9-18fd-7468-acac-c076692a70d1}', '{workspace}', NULL, NULL, '2027-01-08 14:17:39.674+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 78, '5782194d-dcba-45b1-ae3b-fcc27616f4c4', '{team}', '{01a2f5a9-1932-77ff-adda-cf55a6e6e818}', '{workspace}', NULL, NULL, '2027-01-08 14:17:39.688+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 79, 'c224cfe7-a03a-4793-9fa4-647cd5a95b38', '{team,teamMember}', '{01a2f5a9-1942-7238-9805-5114abe436a0,6be67bac-8ac5-5994-b837-d8429936eed3}', '{workspace,workspace}', '[{"subject":"user:01a2f5a9-080b-73c8-84f6-3518dbee2256","gainedKey":"team:01a2f5a9-1942-7238-9805-5114abe436a0"}]', NULL, '2027-01-08 14:17:39.7+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 80, '719a3311-e7fd-46d8-87a4-e31b05897585', '{customField}', '{01a2f5a9-194d-75f5-964a-69e23eec8175}', '{workspace}', NULL, NULL, '2027-01-08 14:17:39.712+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 81, '3554ed34-2e55-4c7a-b7f2-4970f6b0051a', '{task,task}', '{01a2f5a9-1965-77cd-9794-f88bdd09c7a8,01a2f5a9-1965-77cd-9794-f88bdd09c7a8}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', NULL, NULL, '2027-01-08 14:17:39.738+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 82, '26335a1b-a15e-4084-ab70-07b2ba8d5bb5', '{team,teamMember}', '{01a2f5a9-1976-74e2-8ef1-b0ca68b991fd,cf9f4632-3e1b-549d-9957-2891e42248e2}', '{workspace,workspace}', '[{"subject":"user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71","gainedKey":"team:01a2f5a9-1976-74e2-8ef1-b0ca68b991fd"}]', NULL, '2027-01-08 14:17:39.753+00');
INSERT INTO public.change_log VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 83, '75e3eb05-1446-429e-982e-afdab0fbb2cf', '{task,task}', '{01a2f5a9-1989-76c8-bbef-2d41f195a91a,01a2f5a9-1989-76c8-bbef-2d41f195a91a}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,team:01a2f5a9-1976-74e2-8ef1-b0ca68b991fd}', NULL, NULL, '2027-01-08 14:17:39.773+00');
INSERT INTO public.companies VALUES ('01a2f5a9-14eb-7099-9f86-10d037be03c3', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{workspace}', 'sample13', '', NULL, NULL, '[]', '[]', '[]', '', '{}', '{}', NULL, '01a2f5a9-080b-73c8-84f6-3518dbee2256', '2027-01-08 14:17:38.59+00');
INSERT INTO public.connections VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 'mailer', '{"host": "127.0.0.1", "port": 587, "security": "starttls", "username": "", "senderAddress": "atrium@b71d954ba7ba.example"}', 'nWYmTER8Jv8s4KetXqPpQcnDfto0pPn2nlBMCMvn/6bTI1bYfV/t/HRVkTxo7qtcr0Vv7z6okbe8m8rk8A==', NULL);
INSERT INTO public.connections VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 'mail', '{"imapHost": "localhost", "imapPort": 993, "smtpHost": "localhost", "smtpPort": 587, "imapSecurity": "tls", "smtpSecurity": "starttls", "certificateAuthority": ""}', 'aWDvDGtTkYBJ3Jms5/UzvwNGjHZTvHZ6PM4DCJjw', NULL);
INSERT INTO public.connections VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 'languageModel', '{"model": "stand-in", "baseUrl": "http://stand-in.invalid/v1", "timeoutSeconds": 60, "maxPromptLength": 16000}', 'jXAvLC+LTEPRvcjfKF5LiT+9eaTWE2vv8Ef0VU0aEgVaZDZEHBRMnDk=', NULL);
INSERT INTO public.contact_favourites VALUES ('549ef92a-7b9a-54f4-a915-9288c2d20426', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '01a2f5a9-151e-73b1-9165-2386553f8297', NULL);
INSERT INTO public.contact_logs VALUES ('01a2f5a9-1503-7205-9bba-0c92594b7944', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,right:contacts.admin}', '01a2f5a9-14f6-7641-9f2d-905f2dd4625c', 'contact', 'call', 'sample14', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '2027-01-08 14:17:38.622+00');
INSERT INTO public.contacts VALUES ('01a2f5a9-14e0-71e9-a410-6049dedf9341', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{workspace}', 'sample12', '', NULL, NULL, NULL, NULL, '[]', '[]', '[]', '', '{}', '{}', NULL, '01a2f5a9-080b-73c8-84f6-3518dbee2256', '2027-01-08 14:17:38.578+00');
INSERT INTO public.contacts VALUES ('01a2f5a9-151e-73b1-9165-2386553f8297', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{workspace}', 'Elena Varga', '', NULL, NULL, NULL, NULL, '[]', '[]', '[]', '', '{}', '{}', NULL, '01a2f5a9-080b-73c8-84f6-3518dbee2256', '2027-01-08 14:17:38.647+00');
INSERT INTO public.contacts VALUES ('01a2f5a9-14f6-7641-9f2d-905f2dd4625c', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{workspace}', 'Elena Varga', '', NULL, NULL, NULL, NULL, '[]', '[]', '[]', '', '{}', '{}', '2027-01-08 14:17:38.622+00', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '2027-01-08 14:17:38.602+00');
INSERT INTO public.conversation_members VALUES ('8780b93f-5aac-56f4-b6e8-fe94f03abd87', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-0a7c-7075-8364-2d1a9ce0315f}', '{conversation:01a2f5a9-0a7c-7075-8364-2d1a9ce0315f}', '01a2f5a9-0a7c-7075-8364-2d1a9ce0315f', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '2027-01-08 14:17:35.92+00');
INSERT INTO public.conversation_members VALUES ('f55632b9-73f8-5c20-866e-724b4280eeb3', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-0a7c-7075-8364-2d1a9ce0315f}', '{conversation:01a2f5a9-0a7c-7075-8364-2d1a9ce0315f}', '01a2f5a9-0a7c-7075-8364-2d1a9ce0315f', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', '2027-01-08 14:17:35.92+00');
INSERT INTO public.conversation_members VALUES ('9f777029-a441-56d4-acdd-e639087a789c', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-138b-71a0-8fa5-3fc4198ef68a}', '{conversation:01a2f5a9-138b-71a0-8fa5-3fc4198ef68a}', '01a2f5a9-138b-71a0-8fa5-3fc4198ef68a', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '2027-01-08 14:17:38.243+00');
INSERT INTO public.conversation_members VALUES ('9c8ae031-fe28-5ac0-9a58-366614c1e301', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-138b-71a0-8fa5-3fc4198ef68a}', '{conversation:01a2f5a9-138b-71a0-8fa5-3fc4198ef68a}', '01a2f5a9-138b-71a0-8fa5-3fc4198ef68a', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', '2027-01-08 14:17:38.243+00');
INSERT INTO public.conversation_members VALUES ('f7da67c5-a800-5045-a7a1-5da240c18a23', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-13a7-7537-a57d-3eb0b34246b1}', '{conversation:01a2f5a9-13a7-7537-a57d-3eb0b34246b1}', '01a2f5a9-13a7-7537-a57d-3eb0b34246b1', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '2027-01-08 14:17:38.267+00');
INSERT INTO public.conversation_members VALUES ('67422d28-1a53-55ff-9c5c-bc9eecf3a38b', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-13a7-7537-a57d-3eb0b34246b1}', '{conversation:01a2f5a9-13a7-7537-a57d-3eb0b34246b1}', '01a2f5a9-13a7-7537-a57d-3eb0b34246b1', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', '2027-01-08 14:17:38.267+00');
INSERT INTO public.conversation_members VALUES ('514f4963-f266-5de7-aa48-662083bf99c5', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-13bf-7228-8cb2-41492a7cd73f}', '{conversation:01a2f5a9-13bf-7228-8cb2-41492a7cd73f}', '01a2f5a9-13bf-7228-8cb2-41492a7cd73f', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '2027-01-08 14:17:38.29+00');
INSERT INTO public.conversation_members VALUES ('10a3667c-14a2-5957-89ea-9c7cf84eb12c', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-13bf-7228-8cb2-41492a7cd73f}', '{conversation:01a2f5a9-13bf-7228-8cb2-41492a7cd73f}', '01a2f5a9-13bf-7228-8cb2-41492a7cd73f', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', '2027-01-08 14:17:38.29+00');
INSERT INTO public.conversation_members VALUES ('0f4e87e0-e94f-5498-b0f0-5a406aed4b9b', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-13cb-75d6-b9fc-ac6d1e99cf75}', '{conversation:01a2f5a9-13cb-75d6-b9fc-ac6d1e99cf75}', '01a2f5a9-13cb-75d6-b9fc-ac6d1e99cf75', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '2027-01-08 14:17:38.315+00');
INSERT INTO public.conversation_members VALUES ('c433a54c-1a49-5bf3-bbd7-8cd26ed8fa3a', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-13cb-75d6-b9fc-ac6d1e99cf75}', '{conversation:01a2f5a9-13cb-75d6-b9fc-ac6d1e99cf75}', '01a2f5a9-13cb-75d6-b9fc-ac6d1e99cf75', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', '2027-01-08 14:17:38.315+00');
INSERT INTO public.conversation_members VALUES ('2c5affaf-8c75-55ee-9621-f485c8fa9258', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-13e6-755a-87ea-040d85d85fa0}', '{conversation:01a2f5a9-13e6-755a-87ea-040d85d85fa0}', '01a2f5a9-13e6-755a-87ea-040d85d85fa0', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '2027-01-08 14:17:38.329+00');
INSERT INTO public.conversation_members VALUES ('e1eef470-9946-550f-a988-6be0a4e5cef8', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-13e6-755a-87ea-040d85d85fa0}', '{conversation:01a2f5a9-13e6-755a-87ea-040d85d85fa0}', '01a2f5a9-13e6-755a-87ea-040d85d85fa0', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', '2027-01-08 14:17:38.329+00');
INSERT INTO public.conversation_members VALUES ('fc7d5666-cb9a-508e-8e5a-30fa456ccb43', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-1486-73fe-ac25-6cb37386755c}', '{conversation:01a2f5a9-1486-73fe-ac25-6cb37386755c}', '01a2f5a9-1486-73fe-ac25-6cb37386755c', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '2027-01-08 14:17:38.491+00');
INSERT INTO public.conversation_members VALUES ('3179bbff-c431-56b7-bc7e-2a44a063d554', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-1486-73fe-ac25-6cb37386755c}', '{conversation:01a2f5a9-1486-73fe-ac25-6cb37386755c}', '01a2f5a9-1486-73fe-ac25-6cb37386755c', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', '2027-01-08 14:17:38.491+00');
INSERT INTO public.conversation_members VALUES ('350528c0-177a-59f6-89cb-491cfdd26f3a', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-14b0-7434-83c2-068c4956e12a}', '{conversation:01a2f5a9-14b0-7434-83c2-068c4956e12a}', '01a2f5a9-14b0-7434-83c2-068c4956e12a', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '2027-01-08 14:17:38.534+00');
INSERT INTO public.conversation_members VALUES ('08805f19-5d8d-54ad-b5b6-69d9bd44e2bc', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-14b0-7434-83c2-068c4956e12a}', '{conversation:01a2f5a9-14b0-7434-83c2-068c4956e12a}', '01a2f5a9-14b0-7434-83c2-068c4956e12a', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', '2027-01-08 14:17:38.534+00');
INSERT INTO public.conversations VALUES ('01a2f5a9-0a7c-7075-8364-2d1a9ce0315f', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-0a7c-7075-8364-2d1a9ce0315f}', '{conversation:01a2f5a9-0a7c-7075-8364-2d1a9ce0315f}', 'group', 'Rollout', NULL, '{01a2f5a9-080b-73c8-84f6-3518dbee2256,01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', 2, false, false, 1, 0, '2027-01-08 14:17:35.955+00', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'Scanners Réunion à 東京 🙂 "it''s" \');
INSERT INTO public.conversations VALUES ('01a2f5a9-138b-71a0-8fa5-3fc4198ef68a', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-138b-71a0-8fa5-3fc4198ef68a}', '{conversation:01a2f5a9-138b-71a0-8fa5-3fc4198ef68a}', 'group', 'sample5', NULL, '{01a2f5a9-080b-73c8-84f6-3518dbee2256,01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', 2, false, false, 0, 0, '2027-01-08 14:17:38.243+00', NULL, '');
INSERT INTO public.conversations VALUES ('01a2f5a9-13a7-7537-a57d-3eb0b34246b1', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-13a7-7537-a57d-3eb0b34246b1}', '{conversation:01a2f5a9-13a7-7537-a57d-3eb0b34246b1}', 'group', 'sample6', NULL, '{01a2f5a9-080b-73c8-84f6-3518dbee2256,01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', 2, true, false, 0, 0, '2027-01-08 14:17:38.267+00', NULL, '');
INSERT INTO public.conversations VALUES ('01a2f5a9-13bf-7228-8cb2-41492a7cd73f', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-13bf-7228-8cb2-41492a7cd73f}', '{conversation:01a2f5a9-13bf-7228-8cb2-41492a7cd73f}', 'group', 'sample7', NULL, '{01a2f5a9-080b-73c8-84f6-3518dbee2256,01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', 2, false, false, 0, 0, '2027-01-08 14:17:38.29+00', NULL, '');
INSERT INTO public.conversations VALUES ('01a2f5a9-13cb-75d6-b9fc-ac6d1e99cf75', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-13cb-75d6-b9fc-ac6d1e99cf75}', '{conversation:01a2f5a9-13cb-75d6-b9fc-ac6d1e99cf75}', 'group', 'sample8', NULL, '{01a2f5a9-080b-73c8-84f6-3518dbee2256,01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', 2, false, false, 0, 0, '2027-01-08 14:17:38.315+00', NULL, '');
INSERT INTO public.conversations VALUES ('01a2f5a9-13e6-755a-87ea-040d85d85fa0', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-13e6-755a-87ea-040d85d85fa0}', '{conversation:01a2f5a9-13e6-755a-87ea-040d85d85fa0}', 'group', 'sample9', NULL, '{01a2f5a9-080b-73c8-84f6-3518dbee2256,01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', 2, false, false, 1, 0, '2027-01-08 14:17:38.351+00', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'sample9');
INSERT INTO public.conversations VALUES ('01a2f5a9-1486-73fe-ac25-6cb37386755c', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-1486-73fe-ac25-6cb37386755c}', '{conversation:01a2f5a9-1486-73fe-ac25-6cb37386755c}', 'group', 'sample10', NULL, '{01a2f5a9-080b-73c8-84f6-3518dbee2256,01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', 2, false, false, 1, 0, '2027-01-08 14:17:38.508+00', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'sample10');
INSERT INTO public.conversations VALUES ('01a2f5a9-14b0-7434-83c2-068c4956e12a', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-14b0-7434-83c2-068c4956e12a}', '{conversation:01a2f5a9-14b0-7434-83c2-068c4956e12a}', 'group', 'sample11', NULL, '{01a2f5a9-080b-73c8-84f6-3518dbee2256,01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', 2, false, false, 1, 0, '2027-01-08 14:17:38.546+00', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'sample11');
INSERT INTO public.custom_fields VALUES ('01a2f5a9-194d-75f5-964a-69e23eec8175', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{right:organisation.admin}', 'contact', 'sample39', 'text', 'sample39', '{}', '{}', false);
INSERT INTO public.devices VALUES ('6ca72d63-2413-5c89-82ed-98cc3382ea8c', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', 0);
INSERT INTO public.devices VALUES ('3ebc7525-9fbb-54e4-84f6-9fbb913f653c', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', 0);
INSERT INTO public.event_invitations VALUES ('d9844c77-4671-52ab-bb1e-007fb40a3799', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '01a2f5a9-0bca-724e-8f4f-593b7c67fdd3', 'REQUEST', '[{"end": "2100-03-16T08:00:00.000Z", "uid": "visit", "rule": null, "start": "2100-03-16T08:00:00.000Z", "title": "sample2", "isAllDay": false, "location": "", "sequence": 0, "timeZone": "UTC", "responses": {}, "addedStarts": [], "description": "", "guestEmails": [], "reminderMin": null, "originalStart": null, "excludedStarts": [], "organiserEmail": "dana@north.example"}]', '2027-01-08 14:17:38.119+00');
INSERT INTO public.events VALUES ('01a2f5a9-0a0a-7027-99c8-4194f952b045', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', 'Review', '', '', '2100-03-16 08:00:00+00', '2100-03-16 09:00:00+00', false, 'Europe/Berlin', 'FREQ=WEEKLY;COUNT=5', '[]', '[]', NULL, NULL, 10, '01a2f5a9-080b-73c8-84f6-3518dbee2256', NULL, '{}', '{}', '{}', NULL, '01a2f5a9-0a0a-7027-99c8-4194f952b045', 0);
INSERT INTO public.events VALUES ('01a2f5a9-0bbf-75e2-b6d8-8d023111af74', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', 'sample1', '', '', '2100-03-16 08:00:00+00', '2100-03-16 09:00:00+00', false, 'Europe/Berlin', NULL, '[]', '[]', NULL, NULL, NULL, '01a2f5a9-080b-73c8-84f6-3518dbee2256', NULL, '{01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{}', '{}', NULL, '01a2f5a9-0bbf-75e2-b6d8-8d023111af74', 0);
INSERT INTO public.file_versions VALUES ('01a2f5a9-16bb-745b-ab46-66c33fe10335', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '01a2f5a9-16bb-745b-ab46-66c33fe10335', 1, '01a2f5a9-0736-7730-a8d5-4475e21d5e31/attachment/01a2f5a9-1672-729b-98d1-7c7ae7f94910/1', 203, '2027-01-08 14:17:39.058+00', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '{"id": "01a2f5a9-1672-729b-98d1-7c7ae7f94910", "kind": "image", "mime": "image/png", "name": "sample23", "size": 203, "width": 64, "height": 48, "waveform": null, "storageKey": "01a2f5a9-0736-7730-a8d5-4475e21d5e31/attachment/01a2f5a9-1672-729b-98d1-7c7ae7f94910/1", "durationSec": null}');
INSERT INTO public.file_versions VALUES ('01a2f5a9-1743-7143-b1c6-2379d5679773', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '01a2f5a9-1743-7143-b1c6-2379d5679773', 1, '01a2f5a9-0736-7730-a8d5-4475e21d5e31/attachment/01a2f5a9-1706-764a-81f1-a2bec8edf92c/1', 203, '2027-01-08 14:17:39.192+00', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '{"id": "01a2f5a9-1706-764a-81f1-a2bec8edf92c", "kind": "image", "mime": "image/png", "name": "sample24", "size": 203, "width": 64, "height": 48, "waveform": null, "storageKey": "01a2f5a9-0736-7730-a8d5-4475e21d5e31/attachment/01a2f5a9-1706-764a-81f1-a2bec8edf92c/1", "durationSec": null}');
INSERT INTO public.file_versions VALUES ('01a2f5a9-17a1-71af-be8c-1984fe8793ed', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '01a2f5a9-1743-7143-b1c6-2379d5679773', 2, '01a2f5a9-0736-7730-a8d5-4475e21d5e31/attachment/01a2f5a9-176d-7064-a781-610cfaf8dbb4/1', 8, '2027-01-08 14:17:39.284+00', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '{"id": "01a2f5a9-176d-7064-a781-610cfaf8dbb4", "kind": "file", "mime": "text/plain", "name": "sample24", "size": 8, "width": null, "height": null, "waveform": null, "storageKey": "01a2f5a9-0736-7730-a8d5-4475e21d5e31/attachment/01a2f5a9-176d-7064-a781-610cfaf8dbb4/1", "durationSec": null}');
INSERT INTO public.files VALUES ('01a2f5a9-1697-7661-866d-4d3465d57042', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', NULL, '01a2f5a9-1672-729b-98d1-7c7ae7f94910', '00000000001a0000000002f0000000005a0000000009-0000001672-0000000729b-0000000098d0000000001-0000000007c0000000007ae0000000007f0000094910', true, '01a2f5a9-080b-73c8-84f6-3518dbee2256', '{01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{}', true, NULL, 0, 'none', '2027-01-08 14:17:39.022+00');
INSERT INTO public.files VALUES ('01a2f5a9-16bb-745b-ab46-66c33fe10335', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '01a2f5a9-1697-7661-866d-4d3465d57042', 'sample23', '1sample0000000023', false, '01a2f5a9-080b-73c8-84f6-3518dbee2256', '{}', '{}', '{}', false, '{"id": "01a2f5a9-1672-729b-98d1-7c7ae7f94910", "kind": "image", "mime": "image/png", "name": "sample23", "size": 203, "width": 64, "height": 48, "waveform": null, "storageKey": "01a2f5a9-0736-7730-a8d5-4475e21d5e31/attachment/01a2f5a9-1672-729b-98d1-7c7ae7f94910/1", "durationSec": null}', 1, 'none', '2027-01-08 14:17:39.058+00');
INSERT INTO public.files VALUES ('01a2f5a9-1732-7338-a088-faac8b99605b', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', NULL, '01a2f5a9-1706-764a-81f1-a2bec8edf92c', '00000000001a0000000002f0000000005a0000000009-0000001706-0000000764a-0000000081f0000000001-a0000000002bec0000000008edf0000000092c', true, '01a2f5a9-080b-73c8-84f6-3518dbee2256', '{01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{}', true, NULL, 0, 'none', '2027-01-08 14:17:39.177+00');
INSERT INTO public.files VALUES ('01a2f5a9-1743-7143-b1c6-2379d5679773', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '01a2f5a9-1732-7338-a088-faac8b99605b', 'sample24', '1sample0000000024', false, '01a2f5a9-080b-73c8-84f6-3518dbee2256', '{}', '{}', '{}', false, '{"id": "01a2f5a9-176d-7064-a781-610cfaf8dbb4", "kind": "file", "mime": "text/plain", "name": "sample24", "size": 8, "width": null, "height": null, "waveform": null, "storageKey": "01a2f5a9-0736-7730-a8d5-4475e21d5e31/attachment/01a2f5a9-176d-7064-a781-610cfaf8dbb4/1", "durationSec": null}', 2, 'none', '2027-01-08 14:17:39.284+00');
INSERT INTO public.forward_rules VALUES ('01a2f5a9-080b-73c8-84f6-3518dbee2256', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', true, '202', 'busy');
INSERT INTO public.job_runners VALUES ('pool-3a3464fd139c5ec766', '2027-01-08 14:17:25.700047+00');
INSERT INTO public.log_heads VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 83, '75e3eb05-1446-429e-982e-afdab0fbb2cf');
INSERT INTO public.mail_accounts VALUES ('01a2f5a9-0849-76c9-8822-3c574d04ef3d', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-0849-76c9-8822-3c574d04ef3d}', '{user:01a2f5a9-0849-76c9-8822-3c574d04ef3d}', 'priya@b71d954ba7ba.example', 'priya@b71d954ba7ba.example', '', 'ready', 0, NULL, '2027-01-08 14:17:05.481+00');
INSERT INTO public.mail_accounts VALUES ('01a2f5a9-080b-73c8-84f6-3518dbee2256', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', 'maya@b71d954ba7ba.example', 'maya@b71d954ba7ba.example', '', 'syncing', 0, NULL, '2027-01-08 14:17:39.305+00');
INSERT INTO public.mail_changes OVERRIDING SYSTEM VALUE VALUES (1, '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '01a2f5a9-17ee-7756-843d-36b8e412c372', false);
INSERT INTO public.mail_cursors VALUES ('1bf35a53-b1d9-5e00-8e6a-88230c9b9694', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-0849-76c9-8822-3c574d04ef3d', '["priya@b71d954ba7ba.example@localhost","INBOX","50f60e98-c959-44ee-82ac-a49b3b44ec0c"]', '0', '["priya@b71d954ba7ba.example@localhost","INBOX","50f60e98-c959-44ee-82ac-a49b3b44ec0c,0"]');
INSERT INTO public.mail_folders VALUES ('1bf35a53-b1d9-5e00-8e6a-88230c9b9694', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-0849-76c9-8822-3c574d04ef3d}', '{user:01a2f5a9-0849-76c9-8822-3c574d04ef3d}', '01a2f5a9-0849-76c9-8822-3c574d04ef3d', 'INBOX', 'INBOX', 'inbox', 0, 0);
INSERT INTO public.mail_folders VALUES ('96dde947-f1e7-5f97-bc7a-9c0ab684a333', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-0849-76c9-8822-3c574d04ef3d}', '{user:01a2f5a9-0849-76c9-8822-3c574d04ef3d}', '01a2f5a9-0849-76c9-8822-3c574d04ef3d', 'Drafts', 'Drafts', 'drafts', 0, 0);
INSERT INTO public.mail_folders VALUES ('753551ed-4c5f-593d-a092-4624fd8bdfbc', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-0849-76c9-8822-3c574d04ef3d}', '{user:01a2f5a9-0849-76c9-8822-3c574d04ef3d}', '01a2f5a9-0849-76c9-8822-3c574d04ef3d', 'Sent', 'Sent', 'sent', 0, 0);
INSERT INTO public.mail_folders VALUES ('cfb1bb06-2fb2-5f94-8656-bc0ed489269a', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-0849-76c9-8822-3c574d04ef3d}', '{user:01a2f5a9-0849-76c9-8822-3c574d04ef3d}', '01a2f5a9-0849-76c9-8822-3c574d04ef3d', 'Archive', 'Archive', 'archive', 0, 0);
INSERT INTO public.mail_folders VALUES ('b9729b3d-c6f3-5e95-893b-c33a87554f44', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-0849-76c9-8822-3c574d04ef3d}', '{user:01a2f5a9-0849-76c9-8822-3c574d04ef3d}', '01a2f5a9-0849-76c9-8822-3c574d04ef3d', 'Junk', 'Junk', 'junk', 0, 0);
INSERT INTO public.mail_folders VALUES ('33039c87-ae8d-5821-9941-f0f56c71651a', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-0849-76c9-8822-3c574d04ef3d}', '{user:01a2f5a9-0849-76c9-8822-3c574d04ef3d}', '01a2f5a9-0849-76c9-8822-3c574d04ef3d', 'Trash', 'Trash', 'trash', 0, 0);
INSERT INTO public.mail_folders VALUES ('11a5a844-9830-5f8a-b39c-a5451692f1cc', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'INBOX', 'INBOX', 'inbox', 0, 0);
INSERT INTO public.mail_folders VALUES ('65288cc2-8708-5a0b-8eac-c8e70ed7e847', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'Sent', 'Sent', 'sent', 0, 0);
INSERT INTO public.mail_folders VALUES ('5224e815-5681-50da-8504-6305371c9adc', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'Archive', 'Archive', 'archive', 0, 0);
INSERT INTO public.mail_folders VALUES ('02d7f71d-16fc-570c-9333-c3f2ee7db000', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'Junk', 'Junk', 'junk', 0, 0);
INSERT INTO public.mail_folders VALUES ('1975c514-ed57-5e24-995a-a34f11c62d3e', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'Trash', 'Trash', 'trash', 0, 0);
INSERT INTO public.mail_folders VALUES ('d79849bf-013b-5f35-8b45-54e518ff9b16', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'Drafts', 'Drafts', 'drafts', 1, 0);
INSERT INTO public.mail_logins VALUES ('01a2f5a9-0849-76c9-8822-3c574d04ef3d', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', 'priya@b71d954ba7ba.example', 'anLg5bt22dfeu2qEvZ2tQkbfuN+v9fWj51W/Cx7opjI67FH9MM+VRRIuZbj2SA==', '01a2f5a9-05c8-71a6-9611-9e998dba362c', '-infinity');
INSERT INTO public.mail_messages VALUES ('01a2f5a9-17ee-7756-843d-36b8e412c372', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'd79849bf-013b-5f35-8b45-54e518ff9b16', '8b7d00a7-b35a-5354-915c-3c36d0123b13', 'maya@b71d954ba7ba.example', '{}', '{}', '{}', '{}', 'sample27', '', '', '', '[{"id": "01a2f5a9-17d1-7449-976b-4c54690ecf47", "kind": "image", "mime": "image/png", "name": "photo.png", "size": 203, "width": 64, "height": 48, "waveform": null, "storageKey": "01a2f5a9-0736-7730-a8d5-4475e21d5e31/attachment/01a2f5a9-17d1-7449-976b-4c54690ecf47/1", "durationSec": null}]', NULL, true, false, false, true, true, false, '<01a2f5a9-17ee-7756-843d-36b8e412c372@b71d954ba7ba.example>', '{}', 1, NULL, '', '2027-01-08 14:17:39.362+00');
INSERT INTO public.meetings VALUES ('01a2f5a9-17ff-711c-a354-7be1261a9110', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', 'sample28', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'w6yf-7y9x-2fua', '2027-01-08 14:17:39.379+00', '2027-01-08 15:17:39.379+00', '{01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{}', NULL, NULL, false, NULL, false, NULL);
INSERT INTO public.messages VALUES ('01a2f5a9-0a91-73bd-849e-9b3814db10c2', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-0a7c-7075-8364-2d1a9ce0315f}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '01a2f5a9-0a7c-7075-8364-2d1a9ce0315f', NULL, 1, '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'Scanners Réunion à 東京 🙂 "it''s" \', '{}', false, '[{"id": "01a2f5a9-0a60-73cd-9bee-723cf8c35722", "kind": "file", "mime": "text/plain", "name": "minutes.txt", "size": 32, "width": null, "height": null, "waveform": null, "storageKey": "01a2f5a9-0736-7730-a8d5-4475e21d5e31/attachment/01a2f5a9-0a60-73cd-9bee-723cf8c35722/1", "durationSec": null}]', false, 0, '{}', NULL, '2027-01-08 14:17:35.955+00', NULL, NULL);
INSERT INTO public.messages VALUES ('01a2f5a9-13f5-71b8-97c7-f994b79e69fa', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-13e6-755a-87ea-040d85d85fa0}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '01a2f5a9-13e6-755a-87ea-040d85d85fa0', NULL, 1, '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'sample9', '{}', false, '[]', false, 1, '{01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '2027-01-08 14:17:38.417+00', '2027-01-08 14:17:38.351+00', NULL, NULL);
INSERT INTO public.messages VALUES ('01a2f5a9-1416-7370-8256-c2508e0670a6', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-13e6-755a-87ea-040d85d85fa0}', '{user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '01a2f5a9-13e6-755a-87ea-040d85d85fa0', '01a2f5a9-13f5-71b8-97c7-f994b79e69fa', 1, '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', 'Reply', '{}', false, '[]', false, 0, '{}', NULL, '2027-01-08 14:17:38.417+00', NULL, NULL);
INSERT INTO public.messages VALUES ('01a2f5a9-1494-7073-b2f5-64afc3135149', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-1486-73fe-ac25-6cb37386755c}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '01a2f5a9-1486-73fe-ac25-6cb37386755c', NULL, 1, '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'sample10', '{}', false, '[{"id": "01a2f5a9-1457-727a-a6d1-836ca14d4149", "kind": "image", "mime": "image/png", "name": "photo.png", "size": 203, "width": 64, "height": 48, "waveform": null, "storageKey": "01a2f5a9-0736-7730-a8d5-4475e21d5e31/attachment/01a2f5a9-1457-727a-a6d1-836ca14d4149/1", "durationSec": null}]', false, 0, '{}', NULL, '2027-01-08 14:17:38.508+00', NULL, NULL);
INSERT INTO public.messages VALUES ('01a2f5a9-14bf-75e9-a173-d4aedb5d9e60', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-14b0-7434-83c2-068c4956e12a}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '01a2f5a9-14b0-7434-83c2-068c4956e12a', NULL, 1, '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'sample11', '{}', false, '[]', false, 0, '{}', NULL, '2027-01-08 14:17:38.546+00', NULL, NULL);
INSERT INTO public.migrations VALUES ('20270108000000-engine.sql', '2027-01-08 14:17:03.821261+00');
INSERT INTO public.migrations VALUES ('20270108000100-organisation.sql', '2027-01-08 14:17:03.821261+00');
INSERT INTO public.migrations VALUES ('20270108000150-audit.sql', '2027-01-08 14:17:03.821261+00');
INSERT INTO public.migrations VALUES ('20270108000160-connections.sql', '2027-01-08 14:17:03.821261+00');
INSERT INTO public.migrations VALUES ('20270108000200-auth.sql', '2027-01-08 14:17:03.821261+00');
INSERT INTO public.migrations VALUES ('20270108000300-search.sql', '2027-01-08 14:17:03.821261+00');
INSERT INTO public.migrations VALUES ('20270108001000-chat.sql', '2027-01-08 14:17:03.821261+00');
INSERT INTO public.migrations VALUES ('20270108001100-tasks.sql', '2027-01-08 14:17:03.821261+00');
INSERT INTO public.migrations VALUES ('20270108110500-contacts.sql', '2027-01-08 14:17:03.821261+00');
INSERT INTO public.migrations VALUES ('20270108110559-presence.sql', '2027-01-08 14:17:03.821261+00');
INSERT INTO public.migrations VALUES ('20270108110600-notifications.sql', '2027-01-08 14:17:03.821261+00');
INSERT INTO public.migrations VALUES ('20270108110611-imports.sql', '2027-01-08 14:17:03.821261+00');
INSERT INTO public.migrations VALUES ('20270108110718-blobs.sql', '2027-01-08 14:17:03.821261+00');
INSERT INTO public.migrations VALUES ('20270108110756-crm.sql', '2027-01-08 14:17:03.821261+00');
INSERT INTO public.migrations VALUES ('20270108113732-meetings.sql', '2027-01-08 14:17:03.821261+00');
INSERT INTO public.migrations VALUES ('20270108114013-calls.sql', '2027-01-08 14:17:03.821261+00');
INSERT INTO public.migrations VALUES ('20270108114401-files.sql', '2027-01-08 14:17:03.821261+00');
INSERT INTO public.migrations VALUES ('20270108114402-notes.sql', '2027-01-08 14:17:03.821261+00');
INSERT INTO public.migrations VALUES ('20270108114500-reminders.sql', '2027-01-08 14:17:03.821261+00');
INSERT INTO public.migrations VALUES ('20270108114529-mail.sql', '2027-01-08 14:17:03.821261+00');
INSERT INTO public.migrations VALUES ('20270108114535-attachment-texts.sql', '2027-01-08 14:17:03.821261+00');
INSERT INTO public.migrations VALUES ('20270108114600-calendar.sql', '2027-01-08 14:17:03.821261+00');
INSERT INTO public.migrations VALUES ('20270108114912-assistant.sql', '2027-01-08 14:17:03.821261+00');
INSERT INTO public.migrations VALUES ('20270108133000-restore.sql', '2027-01-08 14:17:03.821261+00');
INSERT INTO public.note_blocks VALUES ('01a2f5a9-1827-7558-9ceb-38213ad81b83', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '01a2f5a9-180b-74b1-9ff5-d8b00da13f30', 'paragraph', 'sample29', false, 'a0c279a9aa0000V', '2027-01-08 14:17:39.429+00', '01a2f5a9-080b-73c8-84f6-3518dbee2256');
INSERT INTO public.note_blocks VALUES ('01a2f5a9-1873-7311-85e8-e6095c4652f8', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '01a2f5a9-185e-74f6-b193-4343cfbc0960', 'paragraph', 'sample30', false, 'a0b1ae24390000V', '2027-01-08 14:17:39.498+00', '01a2f5a9-080b-73c8-84f6-3518dbee2256');
INSERT INTO public.note_revisions VALUES ('587b2270-a8f3-5a3e-a116-bb460c191590', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '01a2f5a9-188d-7176-8b86-7da2d5c01880', 'paragraph', 'sample31', false, 'a0e0e7a32a0000V', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'conflict', true, '2027-01-08 14:17:39.561+00');
INSERT INTO public.notes VALUES ('01a2f5a9-180b-74b1-9ff5-d8b00da13f30', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', 'sample29', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '{01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{}', true, 1, '2027-01-08 14:17:39.429+00');
INSERT INTO public.notes VALUES ('01a2f5a9-185e-74f6-b193-4343cfbc0960', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', 'sample30', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '{01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{}', true, 1, '2027-01-08 14:17:39.498+00');
INSERT INTO public.notes VALUES ('01a2f5a9-188d-7176-8b86-7da2d5c01880', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', 'sample31', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '{01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{}', true, 0, '2027-01-08 14:17:39.561+00');
INSERT INTO public.notification_settings VALUES ('01a2f5a9-080b-73c8-84f6-3518dbee2256', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{}');
INSERT INTO public.open_groups VALUES ('01a2f5a9-13a7-7537-a57d-3eb0b34246b1', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{}', 'sample6', 2);
INSERT INTO public.opportunities VALUES ('01a2f5a9-1555-7190-b747-d6c0fd8f8009', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{workspace}', 'sample16', '', NULL, false, 0, NULL, '{}', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'Lead', '{Lead,Qualified,Proposal,Won}', '[{"at": "2027-01-08T14:17:38.708Z", "byId": "01a2f5a9-080b-73c8-84f6-3518dbee2256", "stage": "Lead"}]', 1799417858.708, '2027-01-08 14:17:38.737+00', 'call', '{}', '2027-01-08 14:17:38.708+00');
INSERT INTO public.opportunities VALUES ('01a2f5a9-1598-75e2-9941-f1d0c90e7475', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{workspace}', 'sample17', '', NULL, false, 0, NULL, '{}', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'Lead', '{Lead,Qualified,Proposal,Won}', '[{"at": "2027-01-08T14:17:38.762Z", "byId": "01a2f5a9-080b-73c8-84f6-3518dbee2256", "stage": "Lead"}]', 1799417858.762, '2027-01-08 14:17:38.77+00', 'call', '{}', '2027-01-08 14:17:38.762+00');
INSERT INTO public.opportunities VALUES ('01a2f5a9-15b5-72dc-9fd1-1f016725e4ff', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,right:crm.admin}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,right:crm.admin}', 'sample18', '', NULL, true, 0, NULL, '{}', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'Lead', '{Lead,Qualified,Proposal,Won}', '[{"at": "2027-01-08T14:17:38.792Z", "byId": "01a2f5a9-080b-73c8-84f6-3518dbee2256", "stage": "Lead"}]', 1799417858.792, '2027-01-08 14:17:38.803+00', 'call', '{}', '2027-01-08 14:17:38.792+00');
INSERT INTO public.opportunities VALUES ('01a2f5a9-15ee-74cd-b3b0-de77741c1303', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,right:crm.admin}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,right:crm.admin}', 'sample19', '', NULL, true, 0, NULL, '{}', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 'Lead', '{Lead,Qualified,Proposal,Won}', '[{"at": "2027-01-08T14:17:38.848Z", "byId": "01a2f5a9-080b-73c8-84f6-3518dbee2256", "stage": "Lead"}]', 1799417858.848, '2027-01-08 14:17:38.855+00', 'call', '{}', '2027-01-08 14:17:38.848+00');
INSERT INTO public.opportunity_contact_logs VALUES ('01a2f5a9-1573-7767-9d68-eed11e235f2d', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,right:crm.admin}', '01a2f5a9-1555-7190-b747-d6c0fd8f8009', 'call', 'sample16', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '2027-01-08 14:17:38.737+00');
INSERT INTO public.opportunity_contact_logs VALUES ('01a2f5a9-15a0-7585-bbdb-5a59287ccaa3', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,right:crm.admin}', '01a2f5a9-1598-75e2-9941-f1d0c90e7475', 'call', 'sample17', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '2027-01-08 14:17:38.77+00');
INSERT INTO public.opportunity_contact_logs VALUES ('01a2f5a9-15be-76cd-8f3c-1c06b75cd875', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,right:crm.admin}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,right:crm.admin}', '01a2f5a9-15b5-72dc-9fd1-1f016725e4ff', 'call', 'sample18', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '2027-01-08 14:17:38.803+00');
INSERT INTO public.opportunity_contact_logs VALUES ('01a2f5a9-15f5-7151-8142-41dccf13c145', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,right:crm.admin}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,right:crm.admin}', '01a2f5a9-15ee-74cd-b3b0-de77741c1303', 'call', 'sample19', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '2027-01-08 14:17:38.855+00');
INSERT INTO public.passwords VALUES ('01a2f5a9-074d-768b-8c8a-d8dde6e7e30e', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '$argon2id$v=19$m=19456,t=2,p=1$6/s0v24Z7sOsrzWXtfnJ0Q$IEGO2PgjvMSpU5CISZJuFTcUcEKPmPtbpTN3VbM/D58', false);
INSERT INTO public.passwords VALUES ('01a2f5a9-080b-73c8-84f6-3518dbee2256', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '$argon2id$v=19$m=19456,t=2,p=1$0bAjO7t/tKyINb7K09QkUw$vARCPNM3rNOgGpNbjkMEpqRTXWXHIN86fTqkw/oMLz8', false);
INSERT INTO public.passwords VALUES ('01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '$argon2id$v=19$m=19456,t=2,p=1$0bAjO7t/tKyINb7K09QkUw$vARCPNM3rNOgGpNbjkMEpqRTXWXHIN86fTqkw/oMLz8', false);
INSERT INTO public.passwords VALUES ('01a2f5a9-0849-76c9-8822-3c574d04ef3d', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '$argon2id$v=19$m=19456,t=2,p=1$0bAjO7t/tKyINb7K09QkUw$vARCPNM3rNOgGpNbjkMEpqRTXWXHIN86fTqkw/oMLz8', false);
INSERT INTO public.passwords VALUES ('01a2f5a9-18fd-7468-acac-c076692a70d1', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '$argon2id$v=19$m=19456,t=2,p=1$UcVftPb3s8KABTbEUmShKQ$2m+AmVcy3U2/2Y/aW7WlmNy7Sd/xwmzp+735pNY+G2s', false);
INSERT INTO public.pipelines VALUES ('fc218eca-8bb4-5b40-a549-ee14165fcb2e', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{right:organisation.admin,right:crm.admin}', '{Lead,Qualified,Proposal,Won}');
INSERT INTO public.presence_choices VALUES ('01a2f5a9-080b-73c8-84f6-3518dbee2256', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', 'busy');
INSERT INTO public.rate_limits VALUES ('signInAddress:EsoXtJryKJQ28wPgFmAwoh5SXSZuIJJnQzgBqP1AcaA=', 0, 1799418725215);
INSERT INTO public.rate_limits VALUES ('signInPair:eot7YLeilu2NWSk0BLmvL1Sz0vDO9dSyzxy/471uICc=', 0, 1799418725207);
INSERT INTO public.rate_limits VALUES ('signInAccount:i9K5vDv8RkwO8GfjCFlaQQgnNfMzUjCHUHxFUu0LtIQ=', 0, 1799418725219);
INSERT INTO public.rate_limits VALUES ('passwordConfirmation:8DfE81JlCPDG/FoAWSeLOYAwKPUyt01ZfXzbgEwNbqE=', 0, 1799418725650);
INSERT INTO public.rate_limits VALUES ('twoStepCode:8DfE81JlCPDG/FoAWSeLOYAwKPUyt01ZfXzbgEwNbqE=', 0, 1799421425775);
INSERT INTO public.reactions VALUES ('57fac919-061b-51ef-bd1f-709b02157887', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{conversation:01a2f5a9-14b0-7434-83c2-068c4956e12a}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '01a2f5a9-14b0-7434-83c2-068c4956e12a', '01a2f5a9-14bf-75e9-a173-d4aedb5d9e60', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '👍', '2027-01-08 14:17:38.558+00');
INSERT INTO public.read_markers VALUES ('f55632b9-73f8-5c20-866e-724b4280eeb3', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '01a2f5a9-0a7c-7075-8364-2d1a9ce0315f', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('8780b93f-5aac-56f4-b6e8-fe94f03abd87', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '01a2f5a9-0a7c-7075-8364-2d1a9ce0315f', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 1, 0, 'all');
INSERT INTO public.read_markers VALUES ('9f777029-a441-56d4-acdd-e639087a789c', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '01a2f5a9-138b-71a0-8fa5-3fc4198ef68a', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('9c8ae031-fe28-5ac0-9a58-366614c1e301', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '01a2f5a9-138b-71a0-8fa5-3fc4198ef68a', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('f7da67c5-a800-5045-a7a1-5da240c18a23', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '01a2f5a9-13a7-7537-a57d-3eb0b34246b1', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('67422d28-1a53-55ff-9c5c-bc9eecf3a38b', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '01a2f5a9-13a7-7537-a57d-3eb0b34246b1', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('514f4963-f266-5de7-aa48-662083bf99c5', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '01a2f5a9-13bf-7228-8cb2-41492a7cd73f', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('10a3667c-14a2-5957-89ea-9c7cf84eb12c', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '01a2f5a9-13bf-7228-8cb2-41492a7cd73f', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('0f4e87e0-e94f-5498-b0f0-5a406aed4b9b', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '01a2f5a9-13cb-75d6-b9fc-ac6d1e99cf75', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('c433a54c-1a49-5bf3-bbd7-8cd26ed8fa3a', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '01a2f5a9-13cb-75d6-b9fc-ac6d1e99cf75', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('e1eef470-9946-550f-a988-6be0a4e5cef8', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '01a2f5a9-13e6-755a-87ea-040d85d85fa0', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('2c5affaf-8c75-55ee-9621-f485c8fa9258', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '01a2f5a9-13e6-755a-87ea-040d85d85fa0', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 1, 0, 'all');
INSERT INTO public.read_markers VALUES ('fc7d5666-cb9a-508e-8e5a-30fa456ccb43', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '01a2f5a9-1486-73fe-ac25-6cb37386755c', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 1, 0, 'all');
INSERT INTO public.read_markers VALUES ('3179bbff-c431-56b7-bc7e-2a44a063d554', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '01a2f5a9-1486-73fe-ac25-6cb37386755c', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('08805f19-5d8d-54ad-b5b6-69d9bd44e2bc', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '01a2f5a9-14b0-7434-83c2-068c4956e12a', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('350528c0-177a-59f6-89cb-491cfdd26f3a', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '01a2f5a9-14b0-7434-83c2-068c4956e12a', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 1, 0, 'all');
INSERT INTO public.restore_marker VALUES ('594907');
INSERT INTO public.roles VALUES ('58a06850-1a42-5d96-a6e7-d93919d14745', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{right:organisation.admin}', 'Member', 'write', '{}');
INSERT INTO public.roles VALUES ('cd1e0a8c-4ee3-5537-bd4e-2e21a1c2246b', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{right:organisation.admin}', 'CRM admin', 'write', '{"crm": "admin"}');
INSERT INTO public.roles VALUES ('bd078448-df1e-5d28-ac7d-1db7b1d313c6', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{right:organisation.admin}', 'Administrator', 'write', '{"organisation": "admin"}');
INSERT INTO public.search_entries VALUES ('user', '01a2f5a9-074d-768b-8c8a-d8dde6e7e30e', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', NULL, NULL, '{workspace}', '''user:=noor haddad'' ''user:@@b71d954ba7ba.example'' ''user:@admin@b71d954ba7ba.example'' ''user:admin'' ''user:b71d954ba7ba'' ''user:example'' ''user:haddad'' ''user:noor''');
INSERT INTO public.search_entries VALUES ('user', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', NULL, NULL, '{workspace}', '''user:=maya okafor'' ''user:@@b71d954ba7ba.example'' ''user:@maya@b71d954ba7ba.example'' ''user:b71d954ba7ba'' ''user:example'' ''user:maya'' ''user:okafor''');
INSERT INTO public.search_entries VALUES ('user', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', NULL, NULL, '{workspace}', '''user:=jonas lind'' ''user:@@b71d954ba7ba.example'' ''user:@jonas@b71d954ba7ba.example'' ''user:b71d954ba7ba'' ''user:example'' ''user:jonas'' ''user:lind''');
INSERT INTO public.search_entries VALUES ('user', '01a2f5a9-0849-76c9-8822-3c574d04ef3d', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', NULL, NULL, '{workspace}', '''user:=priya raman'' ''user:@@b71d954ba7ba.example'' ''user:@priya@b71d954ba7ba.example'' ''user:b71d954ba7ba'' ''user:example'' ''user:priya'' ''user:raman''');
INSERT INTO public.search_entries VALUES ('event', '01a2f5a9-0a0a-7027-99c8-4194f952b045', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2100-03-16 08:00:00+00', 'infinity', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '''event:=review'' ''event:@01a2f5a9-080b-73c8-84f6-3518dbee2256'' ''event:review''');
INSERT INTO public.search_entries VALUES ('task', '01a2f5a9-0a4c-774f-a99f-1d71db5b51a0', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', NULL, NULL, '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '''task:=reunion a 東京 it s'' ''task:@01a2f5a9-080b-73c8-84f6-3518dbee2256'' ''task:a'' ''task:it'' ''task:reunion'' ''task:s'' ''task:京'' ''task:東'' ''task:東京''');
INSERT INTO public.search_entries VALUES ('conversation', '01a2f5a9-0a7c-7075-8364-2d1a9ce0315f', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', NULL, NULL, '{conversation:01a2f5a9-0a7c-7075-8364-2d1a9ce0315f}', '''conversation:=rollout'' ''conversation:rollout''');
INSERT INTO public.search_entries VALUES ('message', '01a2f5a9-0a91-73bd-849e-9b3814db10c2', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:35.955+00', '2027-01-08 14:17:35.955+00', '{conversation:01a2f5a9-0a7c-7075-8364-2d1a9ce0315f}', '''message:=scanners reunion a 東京 it s'' ''message:@01a2f5a9-080b-73c8-84f6-3518dbee2256'' ''message:@01a2f5a9-0a7c-7075-8364-2d1a9ce0315f'' ''message:a'' ''message:it'' ''message:minutes'' ''message:reunion'' ''message:s'' ''message:scanners'' ''message:txt'' ''message:京'' ''message:東'' ''message:東京''');
INSERT INTO public.search_entries VALUES ('event', '01a2f5a9-0bbf-75e2-b6d8-8d023111af74', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2100-03-16 08:00:00+00', '2100-03-16 09:00:00+00', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '''event:=sample1'' ''event:@01a2f5a9-080b-73c8-84f6-3518dbee2256'' ''event:@01a2f5a9-0834-7187-a1e2-eb88ef4a9a71'' ''event:sample1''');
INSERT INTO public.search_entries VALUES ('call', '01a2f5a9-136f-747b-8aa4-370d8a9a5914', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:08.208+00', '2027-01-08 14:17:08.208+00', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '''call:=voicemail sample3'' ''call:@3'' ''call:sample3'' ''call:voicemail''');
INSERT INTO public.search_entries VALUES ('conversation', '01a2f5a9-138b-71a0-8fa5-3fc4198ef68a', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', NULL, NULL, '{conversation:01a2f5a9-138b-71a0-8fa5-3fc4198ef68a}', '''conversation:=sample5'' ''conversation:sample5''');
INSERT INTO public.search_entries VALUES ('conversation', '01a2f5a9-13a7-7537-a57d-3eb0b34246b1', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', NULL, NULL, '{conversation:01a2f5a9-13a7-7537-a57d-3eb0b34246b1}', '''conversation:=sample6'' ''conversation:sample6''');
INSERT INTO public.search_entries VALUES ('conversation', '01a2f5a9-13bf-7228-8cb2-41492a7cd73f', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', NULL, NULL, '{conversation:01a2f5a9-13bf-7228-8cb2-41492a7cd73f}', '''conversation:=sample7'' ''conversation:sample7''');
INSERT INTO public.search_entries VALUES ('conversation', '01a2f5a9-13cb-75d6-b9fc-ac6d1e99cf75', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', NULL, NULL, '{conversation:01a2f5a9-13cb-75d6-b9fc-ac6d1e99cf75}', '''conversation:=sample8'' ''conversation:sample8''');
INSERT INTO public.search_entries VALUES ('conversation', '01a2f5a9-13e6-755a-87ea-040d85d85fa0', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', NULL, NULL, '{conversation:01a2f5a9-13e6-755a-87ea-040d85d85fa0}', '''conversation:=sample9'' ''conversation:sample9''');
INSERT INTO public.search_entries VALUES ('message', '01a2f5a9-13f5-71b8-97c7-f994b79e69fa', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:38.351+00', '2027-01-08 14:17:38.351+00', '{conversation:01a2f5a9-13e6-755a-87ea-040d85d85fa0}', '''message:=sample9'' ''message:@01a2f5a9-080b-73c8-84f6-3518dbee2256'' ''message:@01a2f5a9-13e6-755a-87ea-040d85d85fa0'' ''message:sample9''');
INSERT INTO public.search_entries VALUES ('message', '01a2f5a9-1416-7370-8256-c2508e0670a6', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:38.417+00', '2027-01-08 14:17:38.417+00', '{conversation:01a2f5a9-13e6-755a-87ea-040d85d85fa0}', '''message:=reply'' ''message:@01a2f5a9-0834-7187-a1e2-eb88ef4a9a71'' ''message:@01a2f5a9-13e6-755a-87ea-040d85d85fa0'' ''message:@01a2f5a9-13f5-71b8-97c7-f994b79e69fa'' ''message:reply''');
INSERT INTO public.search_entries VALUES ('conversation', '01a2f5a9-1486-73fe-ac25-6cb37386755c', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', NULL, NULL, '{conversation:01a2f5a9-1486-73fe-ac25-6cb37386755c}', '''conversation:=sample10'' ''conversation:sample10''');
INSERT INTO public.search_entries VALUES ('message', '01a2f5a9-1494-7073-b2f5-64afc3135149', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:38.508+00', '2027-01-08 14:17:38.508+00', '{conversation:01a2f5a9-1486-73fe-ac25-6cb37386755c}', '''message:=sample10'' ''message:@01a2f5a9-080b-73c8-84f6-3518dbee2256'' ''message:@01a2f5a9-1486-73fe-ac25-6cb37386755c'' ''message:photo'' ''message:png'' ''message:sample10''');
INSERT INTO public.search_entries VALUES ('conversation', '01a2f5a9-14b0-7434-83c2-068c4956e12a', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', NULL, NULL, '{conversation:01a2f5a9-14b0-7434-83c2-068c4956e12a}', '''conversation:=sample11'' ''conversation:sample11''');
INSERT INTO public.search_entries VALUES ('message', '01a2f5a9-14bf-75e9-a173-d4aedb5d9e60', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:38.546+00', '2027-01-08 14:17:38.546+00', '{conversation:01a2f5a9-14b0-7434-83c2-068c4956e12a}', '''message:=sample11'' ''message:@01a2f5a9-080b-73c8-84f6-3518dbee2256'' ''message:@01a2f5a9-14b0-7434-83c2-068c4956e12a'' ''message:sample11''');
INSERT INTO public.search_entries VALUES ('contact', '01a2f5a9-14e0-71e9-a410-6049dedf9341', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', NULL, NULL, '{workspace}', '''contact:=sample12'' ''contact:sample12''');
INSERT INTO public.search_entries VALUES ('company', '01a2f5a9-14eb-7099-9f86-10d037be03c3', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', NULL, NULL, '{workspace}', '''company:=sample13'' ''company:sample13''');
INSERT INTO public.search_entries VALUES ('contact', '01a2f5a9-14f6-7641-9f2d-905f2dd4625c', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', NULL, NULL, '{workspace}', '''contact:=elena varga'' ''contact:elena'' ''contact:varga''');
INSERT INTO public.search_entries VALUES ('contactLog', '01a2f5a9-1503-7205-9bba-0c92594b7944', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:38.622+00', '2027-01-08 14:17:38.622+00', '{workspace}', '''contactLog:=logged call'' ''contactLog:@01a2f5a9-080b-73c8-84f6-3518dbee2256'' ''contactLog:@01a2f5a9-14f6-7641-9f2d-905f2dd4625c'' ''contactLog:call'' ''contactLog:logged'' ''contactLog:sample14''');
INSERT INTO public.search_entries VALUES ('contact', '01a2f5a9-151e-73b1-9165-2386553f8297', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', NULL, NULL, '{workspace}', '''contact:=elena varga'' ''contact:elena'' ''contact:varga''');
INSERT INTO public.search_entries VALUES ('opportunity', '01a2f5a9-1555-7190-b747-d6c0fd8f8009', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:38.708+00', '2027-01-08 14:17:38.708+00', '{workspace}', '''opportunity:=sample16'' ''opportunity:@01a2f5a9-080b-73c8-84f6-3518dbee2256'' ''opportunity:sample16''');
INSERT INTO public.search_entries VALUES ('opportunityContactLog', '01a2f5a9-1573-7767-9d68-eed11e235f2d', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:38.737+00', '2027-01-08 14:17:38.737+00', '{workspace}', '''opportunityContactLog:=logged call'' ''opportunityContactLog:@01a2f5a9-080b-73c8-84f6-3518dbee2256'' ''opportunityContactLog:@01a2f5a9-1555-7190-b747-d6c0fd8f8009'' ''opportunityContactLog:call'' ''opportunityContactLog:logged'' ''opportunityContactLog:sample16''');
INSERT INTO public.search_entries VALUES ('opportunity', '01a2f5a9-1598-75e2-9941-f1d0c90e7475', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:38.762+00', '2027-01-08 14:17:38.762+00', '{workspace}', '''opportunity:=sample17'' ''opportunity:@01a2f5a9-080b-73c8-84f6-3518dbee2256'' ''opportunity:sample17''');
INSERT INTO public.search_entries VALUES ('opportunityContactLog', '01a2f5a9-15a0-7585-bbdb-5a59287ccaa3', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:38.77+00', '2027-01-08 14:17:38.77+00', '{workspace}', '''opportunityContactLog:=logged call'' ''opportunityContactLog:@01a2f5a9-080b-73c8-84f6-3518dbee2256'' ''opportunityContactLog:@01a2f5a9-1598-75e2-9941-f1d0c90e7475'' ''opportunityContactLog:call'' ''opportunityContactLog:logged'' ''opportunityContactLog:sample17''');
INSERT INTO public.search_entries VALUES ('opportunity', '01a2f5a9-15b5-72dc-9fd1-1f016725e4ff', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:38.792+00', '2027-01-08 14:17:38.792+00', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,right:crm.admin}', '''opportunity:=sample18'' ''opportunity:@01a2f5a9-080b-73c8-84f6-3518dbee2256'' ''opportunity:sample18''');
INSERT INTO public.search_entries VALUES ('opportunityContactLog', '01a2f5a9-15be-76cd-8f3c-1c06b75cd875', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:38.803+00', '2027-01-08 14:17:38.803+00', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,right:crm.admin}', '''opportunityContactLog:=logged call'' ''opportunityContactLog:@01a2f5a9-080b-73c8-84f6-3518dbee2256'' ''opportunityContactLog:@01a2f5a9-15b5-72dc-9fd1-1f016725e4ff'' ''opportunityContactLog:call'' ''opportunityContactLog:logged'' ''opportunityContactLog:sample18''');
INSERT INTO public.search_entries VALUES ('opportunity', '01a2f5a9-15ee-74cd-b3b0-de77741c1303', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:38.848+00', '2027-01-08 14:17:38.848+00', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,right:crm.admin}', '''opportunity:=sample19'' ''opportunity:@01a2f5a9-080b-73c8-84f6-3518dbee2256'' ''opportunity:sample19''');
INSERT INTO public.search_entries VALUES ('opportunityContactLog', '01a2f5a9-15f5-7151-8142-41dccf13c145', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:38.855+00', '2027-01-08 14:17:38.855+00', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,right:crm.admin}', '''opportunityContactLog:=logged call'' ''opportunityContactLog:@01a2f5a9-080b-73c8-84f6-3518dbee2256'' ''opportunityContactLog:@01a2f5a9-15ee-74cd-b3b0-de77741c1303'' ''opportunityContactLog:call'' ''opportunityContactLog:logged'' ''opportunityContactLog:sample19''');
INSERT INTO public.search_entries VALUES ('ticket', '01a2f5a9-161c-7555-8f7d-0430d9baf7cf', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:38.894+00', '2027-01-08 14:17:38.894+00', '{workspace}', '''ticket:1'' ''ticket:=1 sample21'' ''ticket:@01a2f5a9-080b-73c8-84f6-3518dbee2256'' ''ticket:sample21''');
INSERT INTO public.search_entries VALUES ('ticket', '01a2f5a9-1644-72ed-87b8-d0953dab2b19', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:38.938+00', '2027-01-08 14:17:38.938+00', '{workspace}', '''ticket:2'' ''ticket:=2 scanner is offline'' ''ticket:@01a2f5a9-080b-73c8-84f6-3518dbee2256'' ''ticket:is'' ''ticket:offline'' ''ticket:scanner''');
INSERT INTO public.search_entries VALUES ('ticketComment', '01a2f5a9-1656-71e1-b186-70806451c964', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:38.953+00', '2027-01-08 14:17:38.953+00', '{workspace}', '''ticketComment:=sample22'' ''ticketComment:@01a2f5a9-080b-73c8-84f6-3518dbee2256'' ''ticketComment:@01a2f5a9-1644-72ed-87b8-d0953dab2b19'' ''ticketComment:sample22''');
INSERT INTO public.search_entries VALUES ('file', '01a2f5a9-1732-7338-a088-faac8b99605b', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:39.177+00', '2027-01-08 14:17:39.177+00', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '''file:01a2f5a9'' ''file:1706'' ''file:6764'' ''file:764a'' ''file:81f1'' ''file:91706764'' ''file:=01a2f5a9 1706 764a 81f1 a2bec8edf92c'' ''file:@01a2f5a9-080b-73c8-84f6-3518dbee2256'' ''file:a2bec8edf92c''');
INSERT INTO public.search_entries VALUES ('file', '01a2f5a9-1743-7143-b1c6-2379d5679773', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:39.284+00', '2027-01-08 14:17:39.284+00', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '''file:=sample24'' ''file:@01a2f5a9-080b-73c8-84f6-3518dbee2256'' ''file:@01a2f5a9-1732-7338-a088-faac8b99605b'' ''file:sample24''');
INSERT INTO public.search_entries VALUES ('file', '01a2f5a9-1697-7661-866d-4d3465d57042', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:39.022+00', '2027-01-08 14:17:39.022+00', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '''file:01a2f5a9'' ''file:1672'' ''file:2729'' ''file:729b'' ''file:7c7ae7f94910'' ''file:91672729'' ''file:98d1'' ''file:=01a2f5a9 1672 729b 98d1 7c7ae7f94910'' ''file:@01a2f5a9-080b-73c8-84f6-3518dbee2256''');
INSERT INTO public.search_entries VALUES ('file', '01a2f5a9-16bb-745b-ab46-66c33fe10335', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:39.058+00', '2027-01-08 14:17:39.058+00', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '''file:=sample23'' ''file:@01a2f5a9-080b-73c8-84f6-3518dbee2256'' ''file:@01a2f5a9-1697-7661-866d-4d3465d57042'' ''file:sample23''');
INSERT INTO public.search_entries VALUES ('mailMessage', '01a2f5a9-17ee-7756-843d-36b8e412c372', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:39.362+00', '2027-01-08 14:17:39.362+00', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '''mailMessage:=sample27'' ''mailMessage:@8b7d00a7-b35a-5354-915c-3c36d0123b13'' ''mailMessage:@@b71d954ba7ba.example'' ''mailMessage:@maya@b71d954ba7ba.example'' ''mailMessage:b71d954ba7ba'' ''mailMessage:example'' ''mailMessage:maya'' ''mailMessage:photo'' ''mailMessage:png'' ''mailMessage:sample27''');
INSERT INTO public.search_entries VALUES ('meeting', '01a2f5a9-17ff-711c-a354-7be1261a9110', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:39.379+00', '2027-01-08 15:17:39.379+00', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '''meeting:=sample28'' ''meeting:@01a2f5a9-080b-73c8-84f6-3518dbee2256'' ''meeting:@01a2f5a9-0834-7187-a1e2-eb88ef4a9a71'' ''meeting:sample28''');
INSERT INTO public.search_entries VALUES ('note', '01a2f5a9-180b-74b1-9ff5-d8b00da13f30', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:39.429+00', '2027-01-08 14:17:39.429+00', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '''note:=sample29'' ''note:@01a2f5a9-080b-73c8-84f6-3518dbee2256'' ''note:@01a2f5a9-180b-74b1-9ff5-d8b00da13f30'' ''note:sample29''');
INSERT INTO public.search_entries VALUES ('noteBlock', '01a2f5a9-1827-7558-9ceb-38213ad81b83', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:39.429+00', '2027-01-08 14:17:39.429+00', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '''noteBlock:=sample29'' ''noteBlock:@01a2f5a9-180b-74b1-9ff5-d8b00da13f30'' ''noteBlock:sample29''');
INSERT INTO public.search_entries VALUES ('note', '01a2f5a9-185e-74f6-b193-4343cfbc0960', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:39.498+00', '2027-01-08 14:17:39.498+00', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '''note:=sample30'' ''note:@01a2f5a9-080b-73c8-84f6-3518dbee2256'' ''note:@01a2f5a9-185e-74f6-b193-4343cfbc0960'' ''note:sample30''');
INSERT INTO public.search_entries VALUES ('noteBlock', '01a2f5a9-1873-7311-85e8-e6095c4652f8', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:39.498+00', '2027-01-08 14:17:39.498+00', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '''noteBlock:=sample30'' ''noteBlock:@01a2f5a9-185e-74f6-b193-4343cfbc0960'' ''noteBlock:sample30''');
INSERT INTO public.search_entries VALUES ('note', '01a2f5a9-188d-7176-8b86-7da2d5c01880', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '2027-01-08 14:17:39.561+00', '2027-01-08 14:17:39.561+00', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '''note:=sample31'' ''note:@01a2f5a9-080b-73c8-84f6-3518dbee2256'' ''note:@01a2f5a9-188d-7176-8b86-7da2d5c01880'' ''note:sample31''');
INSERT INTO public.search_entries VALUES ('user', '01a2f5a9-18fd-7468-acac-c076692a70d1', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', NULL, NULL, '{workspace}', '''user:=sample36'' ''user:@@b71d954ba7ba.example'' ''user:@new@b71d954ba7ba.example'' ''user:b71d954ba7ba'' ''user:example'' ''user:new'' ''user:sample36''');
INSERT INTO public.search_entries VALUES ('team', '01a2f5a9-1932-77ff-adda-cf55a6e6e818', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', NULL, NULL, '{workspace}', '''team:=sample37'' ''team:sample37''');
INSERT INTO public.search_entries VALUES ('team', '01a2f5a9-1942-7238-9805-5114abe436a0', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', NULL, NULL, '{workspace}', '''team:=sample38'' ''team:sample38''');
INSERT INTO public.search_entries VALUES ('task', '01a2f5a9-1965-77cd-9794-f88bdd09c7a8', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', NULL, NULL, '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '''task:=sample40'' ''task:@01a2f5a9-0834-7187-a1e2-eb88ef4a9a71'' ''task:sample40''');
INSERT INTO public.search_entries VALUES ('team', '01a2f5a9-1976-74e2-8ef1-b0ca68b991fd', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', NULL, NULL, '{workspace}', '''team:=task readers'' ''team:readers'' ''team:task''');
INSERT INTO public.search_entries VALUES ('task', '01a2f5a9-1989-76c8-bbef-2d41f195a91a', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', NULL, NULL, '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,team:01a2f5a9-1976-74e2-8ef1-b0ca68b991fd}', '''task:=sample41'' ''task:@01a2f5a9-080b-73c8-84f6-3518dbee2256'' ''task:@01a2f5a9-1976-74e2-8ef1-b0ca68b991fd'' ''task:sample41''');
INSERT INTO public.sessions VALUES ('01a2f5a9-07ea-71a7-95fe-ffb1941658f5', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-074d-768b-8c8a-d8dde6e7e30e', 1, NULL, '127.0.0.1', '2027-01-08 14:17:05.259+00', '2027-01-08 14:17:05.377+00', '2027-02-07 14:17:05.377+00', NULL);
INSERT INTO public.sessions VALUES ('01a2f5a9-0852-715d-9158-bd6d3a37e72d', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-0849-76c9-8822-3c574d04ef3d', 1, NULL, NULL, '2027-01-08 14:17:05.363+00', '2027-01-08 14:17:05.447+00', '2027-02-07 14:17:05.447+00', NULL);
INSERT INTO public.sessions VALUES ('01a2f5a9-083d-7790-bfce-ccf05e07abfa', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', 1, NULL, NULL, '2027-01-08 14:17:05.345+00', '2027-01-08 14:17:38.386+00', '2027-02-07 14:17:38.386+00', NULL);
INSERT INTO public.sessions VALUES ('01a2f5a9-081d-7315-8ef3-fada1d16c531', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-080b-73c8-84f6-3518dbee2256', 3, NULL, NULL, '2027-01-08 14:17:05.31+00', '2027-01-08 14:17:40.405+00', '2027-02-07 14:17:40.405+00', NULL);
INSERT INTO public.tasks VALUES ('01a2f5a9-0a4c-774f-a99f-1d71db5b51a0', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', 'Réunion à 東京 🙂 "it''s" \', '', 'todo', '[]', NULL, '2100-01-01 00:00:00+00', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '01a2f5a9-080b-73c8-84f6-3518dbee2256', NULL, 1799417855.875, '2027-01-08 14:17:35.875+00');
INSERT INTO public.tasks VALUES ('01a2f5a9-1965-77cd-9794-f88bdd09c7a8', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', 'sample40', '', 'todo', '[]', NULL, NULL, '01a2f5a9-080b-73c8-84f6-3518dbee2256', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', NULL, 1799417859.738, '2027-01-08 14:17:39.738+00');
INSERT INTO public.tasks VALUES ('01a2f5a9-1989-76c8-bbef-2d41f195a91a', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,team:01a2f5a9-1976-74e2-8ef1-b0ca68b991fd}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,team:01a2f5a9-1976-74e2-8ef1-b0ca68b991fd}', 'sample41', '', 'todo', '[]', NULL, NULL, '01a2f5a9-080b-73c8-84f6-3518dbee2256', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '01a2f5a9-1976-74e2-8ef1-b0ca68b991fd', 1799417859.773, '2027-01-08 14:17:39.773+00');
INSERT INTO public.team_members VALUES ('6be67bac-8ac5-5994-b837-d8429936eed3', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{right:organisation.admin}', '01a2f5a9-1942-7238-9805-5114abe436a0', '01a2f5a9-080b-73c8-84f6-3518dbee2256');
INSERT INTO public.team_members VALUES ('cf9f4632-3e1b-549d-9957-2891e42248e2', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{right:organisation.admin}', '01a2f5a9-1976-74e2-8ef1-b0ca68b991fd', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71');
INSERT INTO public.teams VALUES ('01a2f5a9-1932-77ff-adda-cf55a6e6e818', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{right:organisation.admin}', 'sample37');
INSERT INTO public.teams VALUES ('01a2f5a9-1942-7238-9805-5114abe436a0', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{right:organisation.admin}', 'sample38');
INSERT INTO public.teams VALUES ('01a2f5a9-1976-74e2-8ef1-b0ca68b991fd', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{right:organisation.admin}', 'Task readers');
INSERT INTO public.tenants VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 'b71d954ba7ba.example');
INSERT INTO public.thread_markers VALUES ('2d342fad-377b-5554-a31c-5ad2123234c0', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256}', '01a2f5a9-13e6-755a-87ea-040d85d85fa0', '01a2f5a9-13f5-71b8-97c7-f994b79e69fa', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '2c5affaf-8c75-55ee-9621-f485c8fa9258', 1, false, '2027-01-08 14:17:38.417+00');
INSERT INTO public.thread_markers VALUES ('973780c2-79c7-5c8c-acfa-c5aaa32c581f', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '{user:01a2f5a9-0834-7187-a1e2-eb88ef4a9a71}', '01a2f5a9-13e6-755a-87ea-040d85d85fa0', '01a2f5a9-13f5-71b8-97c7-f994b79e69fa', '01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', 'e1eef470-9946-550f-a988-6be0a4e5cef8', 0, false, '2027-01-08 14:17:38.417+00');
INSERT INTO public.ticket_comments VALUES ('01a2f5a9-1656-71e1-b186-70806451c964', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{user:01a2f5a9-080b-73c8-84f6-3518dbee2256,right:crm.admin}', '01a2f5a9-1644-72ed-87b8-d0953dab2b19', 'sample22', '[{"id": "01a2f5a9-162e-75a1-a953-7d02c83cff63", "kind": "image", "mime": "image/png", "name": "photo.png", "size": 203, "width": 64, "height": 48, "waveform": null, "storageKey": "01a2f5a9-0736-7730-a8d5-4475e21d5e31/attachment/01a2f5a9-162e-75a1-a953-7d02c83cff63/1", "durationSec": null}]', '01a2f5a9-080b-73c8-84f6-3518dbee2256', '2027-01-08 14:17:38.953+00');
INSERT INTO public.ticket_counters VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', 2);
INSERT INTO public.tickets VALUES ('01a2f5a9-161c-7555-8f7d-0430d9baf7cf', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{workspace}', 1, 'sample21', '', 'open', 'normal', '01a2f5a9-080b-73c8-84f6-3518dbee2256', NULL, NULL, '01a2f5a9-080b-73c8-84f6-3518dbee2256', '{}', '2027-01-08 14:17:38.894+00', '2027-01-08 14:17:38.894+00');
INSERT INTO public.tickets VALUES ('01a2f5a9-1644-72ed-87b8-d0953dab2b19', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{workspace}', 2, 'Scanner is offline', '', 'open', 'normal', '01a2f5a9-080b-73c8-84f6-3518dbee2256', NULL, NULL, '01a2f5a9-080b-73c8-84f6-3518dbee2256', '{}', '2027-01-08 14:17:38.938+00', '2027-01-08 14:17:38.953+00');
INSERT INTO public.two_step_keys VALUES ('01a2f5a9-0849-76c9-8822-3c574d04ef3d', 'active', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', 'S28BrzabLlW+amJbnwdMW94VVM0wGqNsaqodeXsxVmMoNAVOTUk87EH5HKhywG6b/Od7wxB/fgTHtlRI', 59980595, '{GB/n10ZL/mHKIlse3ZBrVVvxzWVWDSY02crUlmwdT78=,OgLc4M7QXJxzygVDBI2mve2kd/ckoflOlhSPAa69tvc=,lc3/5Pz6/A82uCrK+IKZC9WOPNeRH7NFxwdVwcK+zZw=,T3YF1iRRQfjfGKRhOnKGPi8sdoNxwlBpNCn5JLazYX8=,dp1Q4L2xcGRGHvoW7Npc2OVQaTs+ucyIT6Q9rpPZTx4=,uOe9gbES8Zst+oou2UNpr3gYa5I3YBSUjYydgNIA398=,MQN3SND8Wpb+13nYYcGotGyRtdQUUrWX8jtT7HsnYF4=,UI/VAOirrvEuu8iZbuDVqLv7M5/AMKQTftOJWfFSeII=,YPMpNMwehGrlym7mlOXZYsDYT24QykQ6EhkUusT1Ogg=,CCs36RTWlwyYULM7g/wzPKsqJCBwIDXD4pisN52D4uA=}');
INSERT INTO public.users VALUES ('01a2f5a9-074d-768b-8c8a-d8dde6e7e30e', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{right:organisation.admin}', 'Noor Haddad', 'admin@b71d954ba7ba.example', NULL, '', NULL, NULL, '{bd078448-df1e-5d28-ac7d-1db7b1d313c6}', false, '2027-01-08 14:17:05.082+00');
INSERT INTO public.users VALUES ('01a2f5a9-080b-73c8-84f6-3518dbee2256', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{right:organisation.admin}', 'Maya Okafor', 'maya@b71d954ba7ba.example', NULL, '', NULL, NULL, '{58a06850-1a42-5d96-a6e7-d93919d14745}', false, '2027-01-08 14:17:05.292+00');
INSERT INTO public.users VALUES ('01a2f5a9-0834-7187-a1e2-eb88ef4a9a71', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{right:organisation.admin}', 'Jonas Lind', 'jonas@b71d954ba7ba.example', NULL, '', NULL, NULL, '{58a06850-1a42-5d96-a6e7-d93919d14745}', false, '2027-01-08 14:17:05.332+00');
INSERT INTO public.users VALUES ('01a2f5a9-0849-76c9-8822-3c574d04ef3d', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{right:organisation.admin}', 'Priya Raman', 'priya@b71d954ba7ba.example', NULL, '', NULL, NULL, '{58a06850-1a42-5d96-a6e7-d93919d14745}', false, '2027-01-08 14:17:05.353+00');
INSERT INTO public.users VALUES ('01a2f5a9-18fd-7468-acac-c076692a70d1', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{right:organisation.admin}', 'sample36', 'new@b71d954ba7ba.example', '{"id": "01a2f5a9-18e8-724a-9f46-f06af719b6b3", "kind": "image", "mime": "image/png", "name": "photo.png", "size": 203, "width": 64, "height": 48, "waveform": null, "storageKey": "01a2f5a9-0736-7730-a8d5-4475e21d5e31/attachment/01a2f5a9-18e8-724a-9f46-f06af719b6b3/1", "durationSec": null}', '', NULL, NULL, '{58a06850-1a42-5d96-a6e7-d93919d14745}', false, '2027-01-08 14:17:39.665+00');
INSERT INTO public.workspaces VALUES ('01a2f5a9-0736-7730-a8d5-4475e21d5e31', '01a2f5a9-0736-7730-a8d5-4475e21d5e31', '{workspace}', '{right:organisation.admin}', 'Larkspur', 'US', 'USD', 'UTC', 'b71d954ba7ba.example', '{chat,calls,meetings,mail,calendar,tasks,contacts,crm,files,notes,assistant}');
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
