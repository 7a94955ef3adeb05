SELECT pg_catalog.set_config('search_path', '', false);
CREATE FUNCTION public.current_workspace_id() RETURNS uuid
    LANGUAGE sql STABLE
    AS $$ select nullif(current_setting('atrium.workspace_id', true), '')::uuid $$;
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
);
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
);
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
INSERT INTO public.access_keys VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'conversation:01a2f59b-d379-75e3-88e4-c397cd4f3b81', '511113e3-3f39-5a26-bb5c-417cf0bec187');
INSERT INTO public.access_keys VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', 'conversation:01a2f59b-d379-75e3-88e4-c397cd4f3b81', '67fad7b7-6669-5071-bd6c-65d277753e86');
INSERT INTO public.access_keys VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'conversation:01a2f59b-dd24-7238-9d75-2339f226edf7', 'ba6e5c1f-8f91-58d9-94c0-9500f44fc1ee');
INSERT INTO public.access_keys VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', 'conversation:01a2f59b-dd24-7238-9d75-2339f226edf7', '008a9699-87c9-5a13-b043-624d90694ad2');
INSERT INTO public.access_keys VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'conversation:01a2f59b-dd41-76e1-a067-a9343831ee94', '389f6931-9471-51e3-8053-808e1fa60866');
INSERT INTO public.access_keys VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', 'conversation:01a2f59b-dd41-76e1-a067-a9343831ee94', 'cc19b06c-5bc8-5694-9aba-2891724ea5a2');
INSERT INTO public.access_keys VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'conversation:01a2f59b-dd71-7419-8317-5c533560e14e', 'fab33feb-de0c-5a7a-a2ad-42e7a793c62b');
INSERT INTO public.access_keys VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', 'conversation:01a2f59b-dd71-7419-8317-5c533560e14e', '14a98b77-7ae4-502e-bdfd-ff4e4f1f7fe3');
INSERT INTO public.access_keys VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'conversation:01a2f59b-dd94-773a-9623-3845c2383212', 'a3b698a2-8ec5-517e-a1fd-91452ce4b968');
INSERT INTO public.access_keys VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', 'conversation:01a2f59b-dd94-773a-9623-3845c2383212', 'e28a1e2e-4562-58bf-97f9-21f1dd741fa9');
INSERT INTO public.access_keys VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'conversation:01a2f59b-ddb0-754a-8100-7ab389876265', 'b2668697-f39c-5519-a431-1c0bf109f2a3');
INSERT INTO public.access_keys VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', 'conversation:01a2f59b-ddb0-754a-8100-7ab389876265', '119204ca-9596-5ed1-963f-49a2b9133e8c');
INSERT INTO public.access_keys VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'conversation:01a2f59b-de55-724a-a6ee-48315dde012c', 'bf2c0d3f-4d25-5bd4-ada6-036c85d6cd9a');
INSERT INTO public.access_keys VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', 'conversation:01a2f59b-de55-724a-a6ee-48315dde012c', '1f530e29-f8d9-5d76-a241-dcea42e4d185');
INSERT INTO public.access_keys VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'conversation:01a2f59b-de81-77fa-95f2-13f5139f475e', 'ec5a829f-1f41-55c8-990f-a1ed20870cb9');
INSERT INTO public.access_keys VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', 'conversation:01a2f59b-de81-77fa-95f2-13f5139f475e', 'ebf77707-3f7b-5b00-b867-fc775872a7c6');
INSERT INTO public.access_keys VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'team:01a2f59b-e4da-77ff-99ac-452015813be0', 'a2296eb5-043a-52b4-a2c5-c03e47cbe999');
INSERT INTO public.access_keys VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', 'team:01a2f59b-e570-77d5-b033-7425958dc1f1', '19b7f354-b052-5275-8699-82f9f1506d5f');
INSERT INTO public.access_versions VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 'user:01a2f59b-d04f-7212-b324-c5d3b16734b2', 9);
INSERT INTO public.access_versions VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 'user:01a2f59b-d07f-77f6-8ca0-42d404a206b7', 9);
INSERT INTO public.assistant_turns VALUES ('01a2f59b-d475-728d-8c3f-f65a33221e2f', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '01a2f59b-d475-728d-8c3f-f928a7cbe686', 'answer', 'sample0', NULL, 'I found nothing about this in what you can read. Try other words, or name a person, company or date.', '[]', 'done', NULL, '2027-01-08 14:03:10.132+00');
INSERT INTO public.attachment_texts VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-d334-7408-b62a-6bded7b37690', 'Réunion à 東京 🙂 "it''s" \');
INSERT INTO public.attachment_texts VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-e1d6-7237-b462-b1cf3c2d4f20', 'sample24');
INSERT INTO public.audit_entries VALUES ('01a2f59b-d030-7509-aa07-2ce391169103', '01a2f59b-cf78-7633-85eb-3a1c1408479b', 'session.create', '01a2f59b-cf8f-73a9-85bb-286573bf9d1b', NULL, NULL, '{"clientAddress":"127.0.0.1","deviceName":null}', '2027-01-08 14:02:39.018+00');
INSERT INTO public.audit_entries VALUES ('01a2f59b-d0ef-71e0-9608-39bd66d8b8e8', '01a2f59b-cf78-7633-85eb-3a1c1408479b', 'connection.save', '01a2f59b-cf8f-73a9-85bb-286573bf9d1b', NULL, 'mailer', '{"name":"mailer"}', '2027-01-08 14:02:39.206+00');
INSERT INTO public.audit_entries VALUES ('01a2f59b-d113-7015-829b-334044b8223c', '01a2f59b-cf78-7633-85eb-3a1c1408479b', 'connection.save', '01a2f59b-cf8f-73a9-85bb-286573bf9d1b', NULL, 'mail', '{"name":"mail"}', '2027-01-08 14:02:39.242+00');
INSERT INTO public.audit_entries VALUES ('01a2f59b-d2b3-7606-a855-e41bac13145d', '01a2f59b-cf78-7633-85eb-3a1c1408479b', 'twoStep.enable', '01a2f59b-d09f-73ed-867c-61b97378cdb7', NULL, NULL, '{}', '2027-01-08 14:03:09.648+00');
INSERT INTO public.audit_entries VALUES ('01a2f59b-e48d-745e-8429-cac8cdf95456', '01a2f59b-cf78-7633-85eb-3a1c1408479b', 'user.create', '01a2f59b-cf8f-73a9-85bb-286573bf9d1b', '01a2f59b-e455-77bd-a85f-2b0c7ed3cac5', 'sample36', '{"name":"sample36","email":"new@591da2cc6da9.example"}', '2027-01-08 14:03:14.23+00');
INSERT INTO public.audit_entries VALUES ('01a2f59b-e4cd-7656-a4ad-ec52412b6b74', '01a2f59b-cf78-7633-85eb-3a1c1408479b', 'team.create', '01a2f59b-cf8f-73a9-85bb-286573bf9d1b', '01a2f59b-e4b7-71bb-8cae-04292e50a612', 'sample37', '{"name":"sample37","memberIds":[]}', '2027-01-08 14:03:14.284+00');
INSERT INTO public.audit_entries VALUES ('01a2f59b-e4eb-7401-af62-95553f5aa7cd', '01a2f59b-cf78-7633-85eb-3a1c1408479b', 'team.create', '01a2f59b-cf8f-73a9-85bb-286573bf9d1b', '01a2f59b-e4da-77ff-99ac-452015813be0', 'sample38', '{"name":"sample38","memberIds":["01a2f59b-d04f-7212-b324-c5d3b16734b2"]}', '2027-01-08 14:03:14.322+00');
INSERT INTO public.audit_entries VALUES ('01a2f59b-e521-75d8-8b66-b099fd96a4ad', '01a2f59b-cf78-7633-85eb-3a1c1408479b', 'customField.create', '01a2f59b-cf8f-73a9-85bb-286573bf9d1b', '01a2f59b-e50e-7770-af49-a65439bdadd1', 'sample39', '{"entity":"contact","key":"sample39","type":"text","label":"sample39","options":[]}', '2027-01-08 14:03:14.374+00');
INSERT INTO public.audit_entries VALUES ('01a2f59b-e595-730f-a5d4-db405b909516', '01a2f59b-cf78-7633-85eb-3a1c1408479b', 'team.create', '01a2f59b-cf8f-73a9-85bb-286573bf9d1b', '01a2f59b-e570-77d5-b033-7425958dc1f1', 'Task readers', '{"name":"Task readers","memberIds":["01a2f59b-d07f-77f6-8ca0-42d404a206b7"]}', '2027-01-08 14:03:14.48+00');
INSERT INTO public.blob_references VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-d334-7408-b62a-6bded7b37690', 'message', '01a2f59b-d39f-722d-af0f-a065b580d33e');
INSERT INTO public.blob_references VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-dcdb-77f7-9c0e-bef922cbe952', 'call', '01a2f59b-dd00-7677-9f23-14a1171b46fa');
INSERT INTO public.blob_references VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-de27-755e-a720-3302a15249b6', 'message', '01a2f59b-de68-7575-926c-f77f4a2d3de4');
INSERT INTO public.blob_references VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-e091-7221-a2b8-35955616ae2b', 'ticketComment', '01a2f59b-e0b6-76c7-8702-e9963ae77d4f');
INSERT INTO public.blob_references VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-e0c9-7189-aab3-d567a0c1ee6e', 'file', '01a2f59b-e10c-72a1-afff-1f09bfae4d9a');
INSERT INTO public.blob_references VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-e0c9-7189-aab3-d567a0c1ee6e', 'fileVersion', '01a2f59b-e10c-72a1-afff-1f09bfae4d9a');
INSERT INTO public.blob_references VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-e16c-7213-b60a-d9aaf35b9c1e', 'fileVersion', '01a2f59b-e1a5-74d9-b8a7-c5f949ff6b8d');
INSERT INTO public.blob_references VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-e1d6-7237-b462-b1cf3c2d4f20', 'file', '01a2f59b-e1a5-74d9-b8a7-c5f949ff6b8d');
INSERT INTO public.blob_references VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-e1d6-7237-b462-b1cf3c2d4f20', 'fileVersion', '01a2f59b-e20b-72f7-9ac5-25839fc650e7');
INSERT INTO public.blob_references VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-e25b-70b1-9f47-968d0028247b', 'mailMessage', '01a2f59b-e29c-7061-8b46-52df455ce5bb');
INSERT INTO public.blob_references VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-e420-7614-9ffc-018fc137d0f1', 'user', '01a2f59b-e455-77bd-a85f-2b0c7ed3cac5');
INSERT INTO public.blobs VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-d334-7408-b62a-6bded7b37690', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 32, '{0}', true, '2027-01-08 14:03:09.81+00');
INSERT INTO public.blobs VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-dcdb-77f7-9c0e-bef922cbe952', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 203, '{0}', true, '2027-01-08 14:03:12.272+00');
INSERT INTO public.blobs VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-de27-755e-a720-3302a15249b6', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 203, '{0}', true, '2027-01-08 14:03:12.608+00');
INSERT INTO public.blobs VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-e091-7221-a2b8-35955616ae2b', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 203, '{0}', true, '2027-01-08 14:03:13.223+00');
INSERT INTO public.blobs VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-e0c9-7189-aab3-d567a0c1ee6e', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 203, '{0}', true, '2027-01-08 14:03:13.278+00');
INSERT INTO public.blobs VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-e1d6-7237-b462-b1cf3c2d4f20', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 8, '{0}', true, '2027-01-08 14:03:13.55+00');
INSERT INTO public.blobs VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-e16c-7213-b60a-d9aaf35b9c1e', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 203, '{0}', true, '2027-01-08 14:03:13.609+00');
INSERT INTO public.blobs VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-e25b-70b1-9f47-968d0028247b', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 203, '{0}', true, '2027-01-08 14:03:13.682+00');
INSERT INTO public.blobs VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-e420-7614-9ffc-018fc137d0f1', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 203, '{0}', true, '2027-01-08 14:03:14.135+00');
INSERT INTO public.calls VALUES ('01a2f59b-dd00-7677-9f23-14a1171b46fa', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'in', 'sample3', '201', 'voicemail', '2027-01-08 14:02:42.304+00', NULL, 0, NULL, '{"id": "01a2f59b-dcdb-77f7-9c0e-bef922cbe952", "kind": "image", "mime": "image/png", "name": "photo.png", "size": 203, "width": 64, "height": 48, "waveform": null, "storageKey": "01a2f59b-cf78-7633-85eb-3a1c1408479b/attachment/01a2f59b-dcdb-77f7-9c0e-bef922cbe952/1", "durationSec": null}', false);
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 1, '89847995-5746-46af-b19a-429766b460c2', '{workspace,role,role,role,user}', '{01a2f59b-cf78-7633-85eb-3a1c1408479b,ca9836f7-0cc7-5f13-b14b-7a9fe118fcea,e48765fb-62b3-53dc-947b-479bae8e465f,1be8536a-b7ee-5f30-aa1c-7eff2b6dde8c,01a2f59b-cf8f-73a9-85bb-286573bf9d1b}', '{workspace,workspace,workspace,workspace,workspace}', NULL, NULL, '2027-01-08 14:02:38.843+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 2, 'cf8cba5d-3f1a-42ee-b5fe-407e9ed4b377', '{user}', '{01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{workspace}', NULL, NULL, '2027-01-08 14:02:39.057+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 3, '922a80d6-8468-43e4-adda-dae5cedff064', '{user}', '{01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{workspace}', NULL, NULL, '2027-01-08 14:02:39.103+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 4, '8476dc91-2622-435c-8cb2-1eb71695bb84', '{user}', '{01a2f59b-d09f-73ed-867c-61b97378cdb7}', '{workspace}', NULL, NULL, '2027-01-08 14:02:39.135+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 5, '0cab0cb4-54d5-4b5a-9b0e-917178b99c20', '{mailAccount,mailFolder,mailFolder,mailFolder,mailFolder,mailFolder,mailFolder}', '{01a2f59b-d09f-73ed-867c-61b97378cdb7,672f0d7d-efd5-50c4-b8c4-220f118c126d,d4c3af8d-90cf-5430-9ed6-03316c1c7941,414f6dd3-1817-5039-bf85-74e0871157fa,fcf11efc-70bf-5cb1-9bdd-43a88eb58879,9e0b2f0f-b157-5336-9167-6028ade37dd6,327948da-38e6-562c-b812-3348e4fae0db}', '{user:01a2f59b-d09f-73ed-867c-61b97378cdb7,user:01a2f59b-d09f-73ed-867c-61b97378cdb7,user:01a2f59b-d09f-73ed-867c-61b97378cdb7,user:01a2f59b-d09f-73ed-867c-61b97378cdb7,user:01a2f59b-d09f-73ed-867c-61b97378cdb7,user:01a2f59b-d09f-73ed-867c-61b97378cdb7,user:01a2f59b-d09f-73ed-867c-61b97378cdb7}', NULL, NULL, '2027-01-08 14:02:39.308+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 6, '77247098-5d7e-473d-8a98-21628e90e388', '{mailAccount}', '{01a2f59b-d09f-73ed-867c-61b97378cdb7}', '{user:01a2f59b-d09f-73ed-867c-61b97378cdb7}', NULL, NULL, '2027-01-08 14:02:39.435+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 7, '6eb1e1e9-e632-415a-a691-eed3c899e965', '{event}', '{01a2f59b-d2bc-7207-8a70-1db969ab3ea7}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', NULL, NULL, '2027-01-08 14:03:09.706+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 8, 'b3486121-9fc6-4bed-b2cb-271850d01ca8', '{task}', '{01a2f59b-d317-732f-8cb1-c2ca6f290860}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', NULL, NULL, '2027-01-08 14:03:09.776+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 9, 'f994b684-b574-463e-b2c4-4e5b14e3e1ca', '{conversation,conversationMember,conversationMember,readMarker,readMarker}', '{01a2f59b-d379-75e3-88e4-c397cd4f3b81,511113e3-3f39-5a26-bb5c-417cf0bec187,67fad7b7-6669-5071-bd6c-65d277753e86,511113e3-3f39-5a26-bb5c-417cf0bec187,67fad7b7-6669-5071-bd6c-65d277753e86}', '{conversation:01a2f59b-d379-75e3-88e4-c397cd4f3b81,conversation:01a2f59b-d379-75e3-88e4-c397cd4f3b81,conversation:01a2f59b-d379-75e3-88e4-c397cd4f3b81,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '[{"subject":"user:01a2f59b-d04f-7212-b324-c5d3b16734b2","gainedKey":"conversation:01a2f59b-d379-75e3-88e4-c397cd4f3b81"},{"subject":"user:01a2f59b-d07f-77f6-8ca0-42d404a206b7","gainedKey":"conversation:01a2f59b-d379-75e3-88e4-c397cd4f3b81"}]', NULL, '2027-01-08 14:03:09.869+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 10, '977496cd-1280-4463-9d7c-47269875af92', '{message,readMarker,conversation}', '{01a2f59b-d39f-722d-af0f-a065b580d33e,511113e3-3f39-5a26-bb5c-417cf0bec187,01a2f59b-d379-75e3-88e4-c397cd4f3b81}', '{conversation:01a2f59b-d379-75e3-88e4-c397cd4f3b81,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,conversation:01a2f59b-d379-75e3-88e4-c397cd4f3b81}', NULL, NULL, '2027-01-08 14:03:09.912+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 11, '964c42c2-6651-4632-a83b-7bf6f872745f', '{assistantTurn}', '{01a2f59b-d475-728d-8c3f-f65a33221e2f}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', NULL, NULL, '2027-01-08 14:03:10.206+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 12, 'd3730997-fd01-4f51-9976-b2a9e53c043a', '{event,event}', '{01a2f59b-d4e6-7018-8b51-1fff6451cace,01a2f59b-d4e6-7018-8b51-1fff6451cace}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', NULL, NULL, '2027-01-08 14:03:10.235+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 13, 'f3ea1cf4-36f7-49d6-b27b-8991dbe43151', '{eventInvitation}', '{c61bc85d-f61d-52b2-af8e-c46399a0eead}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', NULL, NULL, '2027-01-08 14:03:12.232+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 14, '6edd51c7-6a51-4589-af5a-e7d1f07e6ef9', '{call}', '{01a2f59b-dd00-7677-9f23-14a1171b46fa}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', NULL, NULL, '2027-01-08 14:03:12.306+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 15, '20cca64f-8cfd-497d-a30b-f6a6fb21a82e', '{forwardRule}', '{01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', NULL, NULL, '2027-01-08 14:03:12.322+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 16, 'ef12609e-3a9c-47a0-9db7-f49ab1dac292', '{conversation,conversationMember,conversationMember,readMarker,readMarker}', '{01a2f59b-dd24-7238-9d75-2339f226edf7,ba6e5c1f-8f91-58d9-94c0-9500f44fc1ee,008a9699-87c9-5a13-b043-624d90694ad2,ba6e5c1f-8f91-58d9-94c0-9500f44fc1ee,008a9699-87c9-5a13-b043-624d90694ad2}', '{conversation:01a2f59b-dd24-7238-9d75-2339f226edf7,conversation:01a2f59b-dd24-7238-9d75-2339f226edf7,conversation:01a2f59b-dd24-7238-9d75-2339f226edf7,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '[{"subject":"user:01a2f59b-d04f-7212-b324-c5d3b16734b2","gainedKey":"conversation:01a2f59b-dd24-7238-9d75-2339f226edf7"},{"subject":"user:01a2f59b-d07f-77f6-8ca0-42d404a206b7","gainedKey":"conversation:01a2f59b-dd24-7238-9d75-2339f226edf7"}]', NULL, '2027-01-08 14:03:12.347+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 17, '76542096-16e3-4826-a945-0220d1ebfe29', '{conversation,conversationMember,conversationMember,readMarker,readMarker}', '{01a2f59b-dd41-76e1-a067-a9343831ee94,389f6931-9471-51e3-8053-808e1fa60866,cc19b06c-5bc8-5694-9aba-2891724ea5a2,389f6931-9471-51e3-8053-808e1fa60866,cc19b06c-5bc8-5694-9aba-2891724ea5a2}', '{conversation:01a2f59b-dd41-76e1-a067-a9343831ee94,conversation:01a2f59b-dd41-76e1-a067-a9343831ee94,conversation:01a2f59b-dd41-76e1-a067-a9343831ee94,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '[{"subject":"user:01a2f59b-d04f-7212-b324-c5d3b16734b2","gainedKey":"conversation:01a2f59b-dd41-76e1-a067-a9343831ee94"},{"subject":"user:01a2f59b-d07f-77f6-8ca0-42d404a206b7","gainedKey":"conversation:01a2f59b-dd41-76e1-a067-a9343831ee94"}]', NULL, '2027-01-08 14:03:12.378+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 18, 'aaf6b35d-9c59-4b76-badf-a95c35f27fc5', '{conversation,openGroup}', '{01a2f59b-dd41-76e1-a067-a9343831ee94,01a2f59b-dd41-76e1-a067-a9343831ee94}', '{conversation:01a2f59b-dd41-76e1-a067-a9343831ee94,workspace}', NULL, NULL, '2027-01-08 14:03:12.403+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 19, 'afec8533-6f11-479d-9332-00028333a077', '{conversation,conversationMember,conversationMember,readMarker,readMarker}', '{01a2f59b-dd71-7419-8317-5c533560e14e,fab33feb-de0c-5a7a-a2ad-42e7a793c62b,14a98b77-7ae4-502e-bdfd-ff4e4f1f7fe3,fab33feb-de0c-5a7a-a2ad-42e7a793c62b,14a98b77-7ae4-502e-bdfd-ff4e4f1f7fe3}', '{conversation:01a2f59b-dd71-7419-8317-5c533560e14e,conversation:01a2f59b-dd71-7419-8317-5c533560e14e,conversation:01a2f59b-dd71-7419-8317-5c533560e14e,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '[{"subject":"user:01a2f59b-d04f-7212-b324-c5d3b16734b2","gainedKey":"conversation:01a2f59b-dd71-7419-8317-5c533560e14e"},{"subject":"user:01a2f59b-d07f-77f6-8ca0-42d404a206b7","gainedKey":"conversation:01a2f59b-dd71-7419-8317-5c533560e14e"}]', NULL, '2027-01-08 14:03:12.429+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 75, '98eec142-4e6f-46a3-9797-eaec4a86edfe', '{notificationSetting}', '{01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', NULL, NULL, '2027-01-08 14:03:14.107+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 76, 'ddcfdf44-99ef-4756-9e24-6b00da987622', '{user}', '{01a2f59b-e455-77bd-a85f-2b0c7ed3cac5}', '{workspace}', NULL, NULL, '2027-01-08 14:03:14.23+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 20, '16d7776d-f648-4b16-abc9-4de98b3891c7', '{conversation,conversationMember,conversationMember,readMarker,readMarker}', '{01a2f59b-dd94-773a-9623-3845c2383212,a3b698a2-8ec5-517e-a1fd-91452ce4b968,e28a1e2e-4562-58bf-97f9-21f1dd741fa9,a3b698a2-8ec5-517e-a1fd-91452ce4b968,e28a1e2e-4562-58bf-97f9-21f1dd741fa9}', '{conversation:01a2f59b-dd94-773a-9623-3845c2383212,conversation:01a2f59b-dd94-773a-9623-3845c2383212,conversation:01a2f59b-dd94-773a-9623-3845c2383212,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '[{"subject":"user:01a2f59b-d04f-7212-b324-c5d3b16734b2","gainedKey":"conversation:01a2f59b-dd94-773a-9623-3845c2383212"},{"subject":"user:01a2f59b-d07f-77f6-8ca0-42d404a206b7","gainedKey":"conversation:01a2f59b-dd94-773a-9623-3845c2383212"}]', NULL, '2027-01-08 14:03:12.457+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 21, '02209c7e-e589-47f4-849d-ee31820e8e43', '{conversation,conversationMember,conversationMember,readMarker,readMarker}', '{01a2f59b-ddb0-754a-8100-7ab389876265,b2668697-f39c-5519-a431-1c0bf109f2a3,119204ca-9596-5ed1-963f-49a2b9133e8c,b2668697-f39c-5519-a431-1c0bf109f2a3,119204ca-9596-5ed1-963f-49a2b9133e8c}', '{conversation:01a2f59b-ddb0-754a-8100-7ab389876265,conversation:01a2f59b-ddb0-754a-8100-7ab389876265,conversation:01a2f59b-ddb0-754a-8100-7ab389876265,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '[{"subject":"user:01a2f59b-d04f-7212-b324-c5d3b16734b2","gainedKey":"conversation:01a2f59b-ddb0-754a-8100-7ab389876265"},{"subject":"user:01a2f59b-d07f-77f6-8ca0-42d404a206b7","gainedKey":"conversation:01a2f59b-ddb0-754a-8100-7ab389876265"}]', NULL, '2027-01-08 14:03:12.488+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 22, 'bdb42534-31e0-4cee-8e75-2ab96006f2b6', '{message,readMarker,conversation}', '{01a2f59b-ddd2-7347-a687-258eb15f9a72,b2668697-f39c-5519-a431-1c0bf109f2a3,01a2f59b-ddb0-754a-8100-7ab389876265}', '{conversation:01a2f59b-ddb0-754a-8100-7ab389876265,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,conversation:01a2f59b-ddb0-754a-8100-7ab389876265}', NULL, NULL, '2027-01-08 14:03:12.518+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 23, '3556105c-787c-4964-9b89-49473e129f88', '{message,message,threadMarker,threadMarker}', '{01a2f59b-ddeb-738a-af45-8465553743ac,01a2f59b-ddd2-7347-a687-258eb15f9a72,20f53258-affc-5efc-b703-24ab3bdb3acc,f66be2b0-68da-5650-8ef5-46be48066147}', '{conversation:01a2f59b-ddb0-754a-8100-7ab389876265,conversation:01a2f59b-ddb0-754a-8100-7ab389876265,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', NULL, NULL, '2027-01-08 14:03:12.578+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 24, '6479d85f-8775-4554-84cf-ea39b85a6991', '{conversation,conversationMember,conversationMember,readMarker,readMarker}', '{01a2f59b-de55-724a-a6ee-48315dde012c,bf2c0d3f-4d25-5bd4-ada6-036c85d6cd9a,1f530e29-f8d9-5d76-a241-dcea42e4d185,bf2c0d3f-4d25-5bd4-ada6-036c85d6cd9a,1f530e29-f8d9-5d76-a241-dcea42e4d185}', '{conversation:01a2f59b-de55-724a-a6ee-48315dde012c,conversation:01a2f59b-de55-724a-a6ee-48315dde012c,conversation:01a2f59b-de55-724a-a6ee-48315dde012c,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '[{"subject":"user:01a2f59b-d04f-7212-b324-c5d3b16734b2","gainedKey":"conversation:01a2f59b-de55-724a-a6ee-48315dde012c"},{"subject":"user:01a2f59b-d07f-77f6-8ca0-42d404a206b7","gainedKey":"conversation:01a2f59b-de55-724a-a6ee-48315dde012c"}]', NULL, '2027-01-08 14:03:12.65+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 25, 'ed413308-61c2-4256-9fa4-0605d5813aca', '{message,readMarker,conversation}', '{01a2f59b-de68-7575-926c-f77f4a2d3de4,bf2c0d3f-4d25-5bd4-ada6-036c85d6cd9a,01a2f59b-de55-724a-a6ee-48315dde012c}', '{conversation:01a2f59b-de55-724a-a6ee-48315dde012c,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,conversation:01a2f59b-de55-724a-a6ee-48315dde012c}', NULL, NULL, '2027-01-08 14:03:12.666+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 28, '902091ad-94ec-4e46-b913-6df510bc7ef3', '{reaction}', '{6208b808-4889-559b-ba70-b2e0792f7bd2}', '{conversation:01a2f59b-de81-77fa-95f2-13f5139f475e}', NULL, NULL, '2027-01-08 14:03:12.753+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 29, 'd7dc39cc-6b39-4123-98a6-d7abc0e9d2d2', '{contact}', '{01a2f59b-ded5-7225-9ca3-b22609d8af3a}', '{workspace}', NULL, NULL, '2027-01-08 14:03:12.778+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 30, 'c92fcf1a-fc99-462b-8747-6aa82ecfad69', '{company}', '{01a2f59b-deed-7756-b6dc-56cde4aa11af}', '{workspace}', NULL, NULL, '2027-01-08 14:03:12.802+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 31, '4b59cf0a-5ec6-4422-843a-812f93690bb4', '{contact}', '{01a2f59b-defb-705c-974c-3fbaefec01a7}', '{workspace}', NULL, NULL, '2027-01-08 14:03:12.814+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 32, 'da683406-7b44-442e-b239-06634e1ae88b', '{contactLog}', '{01a2f59b-df08-7757-8dca-ba05febe34e0}', '{workspace}', NULL, NULL, '2027-01-08 14:03:12.83+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 55, '30c13b26-d080-4857-92fe-643b2387d68e', '{file}', '{01a2f59b-e196-7356-b57f-eb489d7ac2dd}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', NULL, NULL, '2027-01-08 14:03:13.483+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 56, '9333c584-f3ab-4828-b8ad-8cae8358a02b', '{file,fileVersion}', '{01a2f59b-e1a5-74d9-b8a7-c5f949ff6b8d,01a2f59b-e1a5-74d9-b8a7-c5f949ff6b8d}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', NULL, NULL, '2027-01-08 14:03:13.501+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 57, 'f9fedaae-4d9f-4005-b02c-62cb3b66d80d', '{file,file,file,file,fileVersion,fileVersion}', '{01a2f59b-e196-7356-b57f-eb489d7ac2dd,01a2f59b-e196-7356-b57f-eb489d7ac2dd,01a2f59b-e1a5-74d9-b8a7-c5f949ff6b8d,01a2f59b-e1a5-74d9-b8a7-c5f949ff6b8d,01a2f59b-e1a5-74d9-b8a7-c5f949ff6b8d,01a2f59b-e1a5-74d9-b8a7-c5f949ff6b8d}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', NULL, NULL, '2027-01-08 14:03:13.521+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 61, 'e970eee6-9a48-48d0-ae77-a95b016f82a9', '{mailAccount}', '{01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', NULL, NULL, '2027-01-08 14:03:13.73+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 62, '57017841-92d9-4e41-ad0e-587a2a4a8fce', '{mailMessage,mailFolder}', '{01a2f59b-e29c-7061-8b46-52df455ce5bb,b37211ef-8b78-54fe-afbe-b7f5c3e24393}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', NULL, NULL, '2027-01-08 14:03:13.748+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 63, '648c6453-5538-4c59-b57c-2914c714c2c1', '{meeting,meeting}', '{01a2f59b-e2bf-72f8-a205-c1be3178df65,01a2f59b-e2bf-72f8-a205-c1be3178df65}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', NULL, NULL, '2027-01-08 14:03:13.786+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 67, '1d0701ab-518d-442e-8d63-98dbdf764552', '{note}', '{01a2f59b-e333-7330-94cb-3847dfd80384}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', NULL, NULL, '2027-01-08 14:03:13.903+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 70, '39ae9599-69bc-48ef-b5dc-40d3af663bcf', '{note}', '{01a2f59b-e379-7778-85e8-99947dba3dea}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', NULL, NULL, '2027-01-08 14:03:13.965+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 73, 'a0f2130d-8780-4bd6-affb-dc2eead5730a', '{noteBlock,noteBlock,noteRevision,noteRevision,note,note}', '{01a2f59b-e38d-7669-8590-1d57a946d572,01a2f59b-e38d-7669-8590-1d57a946d572,fe11bf20-2280-5221-ac4e-b0d4e969e796,fe11bf20-2280-5221-ac4e-b0d4e969e796,01a2f59b-e379-7778-85e8-99947dba3dea,01a2f59b-e379-7778-85e8-99947dba3dea}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', NULL, NULL, '2027-01-08 14:03:14.034+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 74, 'c5f456be-ff90-48ee-b275-fca4938cb5b1', '{presenceChoice}', '{01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', NULL, NULL, '2027-01-08 14:03:14.085+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 26, '8d0d2052-fc10-4bef-82bd-e5aef920b4f1', '{conversation,conversationMember,conversationMember,readMarker,readMarker}', '{01a2f59b-de81-77fa-95f2-13f5139f475e,ec5a829f-1f41-55c8-990f-a1ed20870cb9,ebf77707-3f7b-5b00-b867-fc775872a7c6,ec5a829f-1f41-55c8-990f-a1ed20870cb9,ebf77707-3f7b-5b00-b867-fc775872a7c6}', '{conversation:01a2f59b-de81-77fa-95f2-13f5139f475e,conversation:01a2f59b-de81-77fa-95f2-13f5139f475e,conversation:01a2f59b-de81-77fa-95f2-13f5139f475e,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '[{"subject":"user:01a2f59b-d04f-7212-b324-c5d3b16734b2","gainedKey":"conversation:01a2f59b-de81-77fa-95f2-13f5139f475e"},{"subject":"user:01a2f59b-d07f-77f6-8ca0-42d404a206b7","gainedKey":"conversation:01a2f59b-de81-77fa-95f2-13f5139f475e"}]', NULL, '2027-01-08 14:03:12.693+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 27, 'b923a6b8-ee1e-49e7-b903-a47aac824c52', '{message,readMarker,conversation}', '{01a2f59b-de97-7201-86ec-a06515e49d21,ec5a829f-1f41-55c8-990f-a1ed20870cb9,01a2f59b-de81-77fa-95f2-13f5139f475e}', '{conversation:01a2f59b-de81-77fa-95f2-13f5139f475e,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,conversation:01a2f59b-de81-77fa-95f2-13f5139f475e}', NULL, NULL, '2027-01-08 14:03:12.713+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 33, '933b11a3-5c9a-4de9-a766-694ce13f78c3', '{contact}', '{01a2f59b-df20-77ac-8ff7-ed992ddd4d79}', '{workspace}', NULL, NULL, '2027-01-08 14:03:12.852+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 34, 'e562cc95-ab53-49cc-ad67-b522e8fbe273', '{contact}', '{01a2f59b-defb-705c-974c-3fbaefec01a7}', '{workspace}', NULL, NULL, '2027-01-08 14:03:12.88+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 35, '7faa9b49-ba6f-420f-8494-fd28c56486fe', '{contactFavourite}', '{c89c87c2-eb62-524a-958f-401b70dcb0dd}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', NULL, NULL, '2027-01-08 14:03:12.91+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 36, 'aea6bc51-ec45-439a-846e-1fc6288c9f7a', '{opportunity}', '{01a2f59b-df70-7686-8099-b7b83ec1cdaa}', '{workspace}', NULL, NULL, '2027-01-08 14:03:12.936+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 37, '61db1e2e-1974-4874-a61f-cfc48b087fa7', '{opportunityContactLog,opportunity}', '{01a2f59b-df87-7786-9378-a148b7a0f882,01a2f59b-df70-7686-8099-b7b83ec1cdaa}', '{workspace,workspace}', NULL, NULL, '2027-01-08 14:03:12.961+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 38, 'b3fec7d8-fe26-4966-a698-b3fc3b05f14e', '{opportunity}', '{01a2f59b-df70-7686-8099-b7b83ec1cdaa}', '{workspace}', NULL, NULL, '2027-01-08 14:03:12.984+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 39, '2f4bce76-6192-4276-be8e-b6ccbb6869a8', '{opportunity}', '{01a2f59b-dfbb-73a4-89d3-6ba59231f18e}', '{workspace}', NULL, NULL, '2027-01-08 14:03:13.007+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 40, 'd6b91d77-92fc-4c44-8597-f4b4eee5edf3', '{opportunityContactLog,opportunity}', '{01a2f59b-dfca-7597-be7c-40fd12559027,01a2f59b-dfbb-73a4-89d3-6ba59231f18e}', '{workspace,workspace}', NULL, NULL, '2027-01-08 14:03:13.025+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 41, 'fea59414-4972-4796-a9f8-9d9dfc0589ad', '{opportunity}', '{01a2f59b-dfbb-73a4-89d3-6ba59231f18e}', '{workspace}', NULL, NULL, '2027-01-08 14:03:13.047+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 42, 'fba9d140-df65-42c5-98d8-75d1db93dc65', '{opportunity}', '{01a2f59b-dfef-7650-99f9-a60ac83b6bb9}', '{workspace}', NULL, NULL, '2027-01-08 14:03:13.062+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 43, 'a71d2b63-a1fe-4f41-acd6-62b5b5e6f606', '{opportunityContactLog,opportunity}', '{01a2f59b-dffd-7386-9e80-b1319a00b410,01a2f59b-dfef-7650-99f9-a60ac83b6bb9}', '{workspace,workspace}', NULL, NULL, '2027-01-08 14:03:13.075+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 44, '241dd1f8-113f-4259-9c49-e65840e4a2a9', '{opportunity,opportunity,opportunity,opportunityContactLog,opportunityContactLog,opportunityContactLog}', '{01a2f59b-dfef-7650-99f9-a60ac83b6bb9,01a2f59b-dfef-7650-99f9-a60ac83b6bb9,01a2f59b-dfef-7650-99f9-a60ac83b6bb9,01a2f59b-dffd-7386-9e80-b1319a00b410,01a2f59b-dffd-7386-9e80-b1319a00b410,01a2f59b-dffd-7386-9e80-b1319a00b410}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,right:crm.admin,workspace,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,right:crm.admin,workspace}', NULL, NULL, '2027-01-08 14:03:13.089+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 45, 'ad47e61c-cb97-41c0-8431-129130639f5c', '{opportunity}', '{01a2f59b-e026-7311-bcc8-925765bf8aae}', '{workspace}', NULL, NULL, '2027-01-08 14:03:13.124+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 46, 'f7eb348d-075f-4ee1-88b7-9b36bdded3aa', '{opportunityContactLog,opportunity}', '{01a2f59b-e03e-778b-bf0b-960abff239c7,01a2f59b-e026-7311-bcc8-925765bf8aae}', '{workspace,workspace}', NULL, NULL, '2027-01-08 14:03:13.143+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 47, 'ef368a2a-947e-4fd2-b1a4-4c3acf6fc06f', '{opportunity,opportunity,opportunity,opportunityContactLog,opportunityContactLog,opportunityContactLog}', '{01a2f59b-e026-7311-bcc8-925765bf8aae,01a2f59b-e026-7311-bcc8-925765bf8aae,01a2f59b-e026-7311-bcc8-925765bf8aae,01a2f59b-e03e-778b-bf0b-960abff239c7,01a2f59b-e03e-778b-bf0b-960abff239c7,01a2f59b-e03e-778b-bf0b-960abff239c7}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,right:crm.admin,workspace,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,right:crm.admin,workspace}', NULL, NULL, '2027-01-08 14:03:13.161+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 48, '7a1acdd4-f2c0-46a5-b43f-3da8770c91a7', '{pipeline,opportunity,opportunity,opportunity,opportunity,opportunity,opportunity}', '{e1075acc-ba5a-55e5-87c4-c71403973f8d,01a2f59b-df70-7686-8099-b7b83ec1cdaa,01a2f59b-dfbb-73a4-89d3-6ba59231f18e,01a2f59b-dfef-7650-99f9-a60ac83b6bb9,01a2f59b-dfef-7650-99f9-a60ac83b6bb9,01a2f59b-e026-7311-bcc8-925765bf8aae,01a2f59b-e026-7311-bcc8-925765bf8aae}', '{workspace,workspace,workspace,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,right:crm.admin,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,right:crm.admin}', NULL, NULL, '2027-01-08 14:03:13.178+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 49, 'bbd5ce8d-5412-4599-b246-dec24ea4e4f9', '{ticket}', '{01a2f59b-e07f-7013-b2e6-fe57a5a2098c}', '{workspace}', NULL, NULL, '2027-01-08 14:03:13.201+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 50, '35f543c4-a6c9-468a-9a9c-3800214bc8b5', '{ticket}', '{01a2f59b-e0ae-7251-a0eb-23eba6ecfaff}', '{workspace}', NULL, NULL, '2027-01-08 14:03:13.249+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 51, '047e7d36-d680-4599-bd17-eb0600eed2bc', '{ticketComment,ticket}', '{01a2f59b-e0b6-76c7-8702-e9963ae77d4f,01a2f59b-e0ae-7251-a0eb-23eba6ecfaff}', '{workspace,workspace}', NULL, NULL, '2027-01-08 14:03:13.259+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 52, 'dc019a75-5eed-4ada-8824-a5c5af66d067', '{file}', '{01a2f59b-e0f4-7473-bd7f-27996c44dbbd}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', NULL, NULL, '2027-01-08 14:03:13.322+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 53, '39e0f664-d7cf-4abe-a852-b5f41fac6a1a', '{file,fileVersion}', '{01a2f59b-e10c-72a1-afff-1f09bfae4d9a,01a2f59b-e10c-72a1-afff-1f09bfae4d9a}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', NULL, NULL, '2027-01-08 14:03:13.343+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 54, '5c6d5898-ae23-42f6-870b-f4ee7afe1c10', '{file,file,file,file,fileVersion,fileVersion}', '{01a2f59b-e0f4-7473-bd7f-27996c44dbbd,01a2f59b-e0f4-7473-bd7f-27996c44dbbd,01a2f59b-e10c-72a1-afff-1f09bfae4d9a,01a2f59b-e10c-72a1-afff-1f09bfae4d9a,01a2f59b-e10c-72a1-afff-1f09bfae4d9a,01a2f59b-e10c-72a1-afff-1f09bfae4d9a}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', NULL, NULL, '2027-01-08 14:03:13.396+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 58, 'f89425a3-c924-42e7-b166-f170cb699e2c', '{file,file,fileVersion,fileVersion}', '{01a2f59b-e1a5-74d9-b8a7-c5f949ff6b8d,01a2f59b-e1a5-74d9-b8a7-c5f949ff6b8d,01a2f59b-e20b-72f7-9ac5-25839fc650e7,01a2f59b-e20b-72f7-9ac5-25839fc650e7}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', NULL, NULL, '2027-01-08 14:03:13.609+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 59, 'bc53adb9-faad-475b-82b1-77ee567c1c8f', '{mailAccount,mailFolder,mailFolder,mailFolder,mailFolder,mailFolder,mailFolder}', '{01a2f59b-d04f-7212-b324-c5d3b16734b2,111b373b-a0a7-56f8-9774-c10671d6ba4f,b37211ef-8b78-54fe-afbe-b7f5c3e24393,bae870bf-c70c-5c40-9674-38f3b34454ed,4b4f2f16-24ab-591a-9e86-77458b4c84c9,efe041f9-be46-5dc8-8e28-2c98358c6a6a,856a7df1-ef0e-5c44-91e5-ff95a7aa221e}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', NULL, NULL, '2027-01-08 14:03:13.643+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 60, '49ccb255-c224-4ef1-8b5f-9a273bbf58dc', '{mailAccount}', '{01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', NULL, NULL, '2027-01-08 14:03:13.658+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 64, '61a7ae5b-3182-4064-8dac-535cef30065f', '{note}', '{01a2f59b-e2e0-747a-9d7a-7d3200f240a1}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', NULL, NULL, '2027-01-08 14:03:13.812+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 65, '5faddba6-7cb1-4b81-8da5-100d9fa2aac4', '{noteBlock,note}', '{01a2f59b-e2f0-70ec-a9fe-42e69b9f7922,01a2f59b-e2e0-747a-9d7a-7d3200f240a1}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', NULL, NULL, '2027-01-08 14:03:13.84+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 66, 'b5f07a9a-42a4-49dd-b584-fb47493a8d24', '{note,note,noteBlock,noteBlock}', '{01a2f59b-e2e0-747a-9d7a-7d3200f240a1,01a2f59b-e2e0-747a-9d7a-7d3200f240a1,01a2f59b-e2f0-70ec-a9fe-42e69b9f7922,01a2f59b-e2f0-70ec-a9fe-42e69b9f7922}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', NULL, NULL, '2027-01-08 14:03:13.868+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 68, '0a08c1db-596c-4a8d-93ea-91398a22f4a2', '{noteBlock,note}', '{01a2f59b-e34e-7088-89c4-903df421d323,01a2f59b-e333-7330-94cb-3847dfd80384}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', NULL, NULL, '2027-01-08 14:03:13.929+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 69, '65306915-e5d1-40c9-b426-edbfc1397dfa', '{note,note,noteBlock,noteBlock}', '{01a2f59b-e333-7330-94cb-3847dfd80384,01a2f59b-e333-7330-94cb-3847dfd80384,01a2f59b-e34e-7088-89c4-903df421d323,01a2f59b-e34e-7088-89c4-903df421d323}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', NULL, NULL, '2027-01-08 14:03:13.949+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 71, '4ef50c48-a481-42bd-b41f-99fd125e3985', '{noteBlock,note}', '{01a2f59b-e38d-7669-8590-1d57a946d572,01a2f59b-e379-7778-85e8-99947dba3dea}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', NULL, NULL, '2027-01-08 14:03:13.992+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 72, '29caee7f-d8f6-4872-8c14-1f2f8e5f867d', '{note,note,noteBlock,noteBlock}', '{01a2f59b-e379-7778-85e8-99947dba3dea,01a2f59b-e379-7778-85e8-99947dba3dea,01a2f59b-e38d-7669-8590-1d57a946d572,01a2f59b-e38d-7669-8590-1d57a946d572}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7,user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', NULL, NULL, '2027-01-08 14:03:14.008+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 82, '2d5aeba2-da3b-4f03-9c70-d7e5506e3b5d', '{team,teamMember}', '{01a2f59b-e570-77d5-b033-7425958dc1f1,19b7f354-b052-5275-8699-82f9f1506d5f}', '{workspace,workspace}', '[{"subject":"user:01a2f59b-d07f-77f6-8ca0-42d404a206b7","gainedKey":"team:01a2f59b-e570-77d5-b033-7425958dc1f1"}]', NULL, '2027-01-08 14:03:14.48+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 83, '6b841200-2aa2-4b98-ae56-306a277fd985', '{task,task}', '{01a2f59b-e5b4-75b6-8112-444dcf268f53,01a2f59b-e5b4-75b6-8112-444dcf268f53}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,team:01a2f59b-e570-77d5-b033-7425958dc1f1}', NULL, NULL, '2027-01-08 14:03:14.552+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 77, '092a22b0-7e62-4514-b7c7-549d8dfbf206', '{user}', '{01a2f59b-e455-77bd-a85f-2b0c7ed3cac5}', '{workspace}', NULL, NULL, '2027-01-08 14:03:14.265+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 78, 'cf431939-4d04-4b43-9276-a1f5deb87931', '{team}', '{01a2f59b-e4b7-71bb-8cae-04292e50a612}', '{workspace}', NULL, NULL, '2027-01-08 14:03:14.284+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 79, 'abb6cb2c-0cea-4f06-8ea6-94483c82118e', '{team,teamMember}', '{01a2f59b-e4da-77ff-99ac-452015813be0,a2296eb5-043a-52b4-a2c5-c03e47cbe999}', '{workspace,workspace}', '[{"subject":"user:01a2f59b-d04f-7212-b324-c5d3b16734b2","gainedKey":"team:01a2f59b-e4da-77ff-99ac-452015813be0"}]', NULL, '2027-01-08 14:03:14.322+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 80, '60f006ef-d4c3-49a0-980f-ec5a275cb588', '{customField}', '{01a2f59b-e50e-7770-af49-a65439bdadd1}', '{workspace}', NULL, NULL, '2027-01-08 14:03:14.374+00');
INSERT INTO public.change_log VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 81, '3d5a8d9d-cba4-4560-a559-f2750bcc6b7b', '{task,task}', '{01a2f59b-e53a-777f-a284-0e791836b438,01a2f59b-e53a-777f-a284-0e791836b438}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', NULL, NULL, '2027-01-08 14:03:14.422+00');
INSERT INTO public.companies VALUES ('01a2f59b-deed-7756-b6dc-56cde4aa11af', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{workspace}', 'sample13', '', NULL, NULL, '[]', '[]', '[]', '', '{}', '{}', NULL, '01a2f59b-d04f-7212-b324-c5d3b16734b2', '2027-01-08 14:03:12.802+00');
INSERT INTO public.connections VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 'mailer', '{"host": "127.0.0.1", "port": 587, "security": "starttls", "username": "", "senderAddress": "atrium@591da2cc6da9.example"}', 'tKHGM9A1FL3n8TOma/AZ7RwRMRlDmS/nQ1/L/qqvbrKgdchl7gvgOv6x+LxQz+Ma8w7flEtRqtCU5bf4JQ==', NULL);
INSERT INTO public.connections VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 'mail', '{"imapHost": "localhost", "imapPort": 993, "smtpHost": "localhost", "smtpPort": 587, "imapSecurity": "tls", "smtpSecurity": "starttls", "certificateAuthority": ""}', 'bNKZxR1xu6AUfLH/mtkGIqhm6i6O5tju2HhOlLrr', NULL);
INSERT INTO public.connections VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 'languageModel', '{"model": "stand-in", "baseUrl": "http://stand-in.invalid/v1", "timeoutSeconds": 60, "maxPromptLength": 16000}', 'P2jTOqTCzQCehn14bMxJS/WJHmfxxpWS/J4ooYa8MmhkxWl2wH+cK24=', NULL);
INSERT INTO public.contact_favourites VALUES ('c89c87c2-eb62-524a-958f-401b70dcb0dd', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '01a2f59b-df20-77ac-8ff7-ed992ddd4d79', NULL);
INSERT INTO public.contact_logs VALUES ('01a2f59b-df08-7757-8dca-ba05febe34e0', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,right:contacts.admin}', '01a2f59b-defb-705c-974c-3fbaefec01a7', 'contact', 'call', 'sample14', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '2027-01-08 14:03:12.83+00');
INSERT INTO public.contacts VALUES ('01a2f59b-ded5-7225-9ca3-b22609d8af3a', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{workspace}', 'sample12', '', NULL, NULL, NULL, NULL, '[]', '[]', '[]', '', '{}', '{}', NULL, '01a2f59b-d04f-7212-b324-c5d3b16734b2', '2027-01-08 14:03:12.778+00');
INSERT INTO public.contacts VALUES ('01a2f59b-df20-77ac-8ff7-ed992ddd4d79', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{workspace}', 'Elena Varga', '', NULL, NULL, NULL, NULL, '[]', '[]', '[]', '', '{}', '{}', NULL, '01a2f59b-d04f-7212-b324-c5d3b16734b2', '2027-01-08 14:03:12.852+00');
INSERT INTO public.contacts VALUES ('01a2f59b-defb-705c-974c-3fbaefec01a7', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{workspace}', 'Elena Varga', '', NULL, NULL, NULL, NULL, '[]', '[]', '[]', '', '{}', '{}', '2027-01-08 14:03:12.83+00', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '2027-01-08 14:03:12.814+00');
INSERT INTO public.conversation_members VALUES ('511113e3-3f39-5a26-bb5c-417cf0bec187', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-d379-75e3-88e4-c397cd4f3b81}', '{conversation:01a2f59b-d379-75e3-88e4-c397cd4f3b81}', '01a2f59b-d379-75e3-88e4-c397cd4f3b81', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '2027-01-08 14:03:09.869+00');
INSERT INTO public.conversation_members VALUES ('67fad7b7-6669-5071-bd6c-65d277753e86', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-d379-75e3-88e4-c397cd4f3b81}', '{conversation:01a2f59b-d379-75e3-88e4-c397cd4f3b81}', '01a2f59b-d379-75e3-88e4-c397cd4f3b81', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', '2027-01-08 14:03:09.869+00');
INSERT INTO public.conversation_members VALUES ('ba6e5c1f-8f91-58d9-94c0-9500f44fc1ee', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-dd24-7238-9d75-2339f226edf7}', '{conversation:01a2f59b-dd24-7238-9d75-2339f226edf7}', '01a2f59b-dd24-7238-9d75-2339f226edf7', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '2027-01-08 14:03:12.347+00');
INSERT INTO public.conversation_members VALUES ('008a9699-87c9-5a13-b043-624d90694ad2', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-dd24-7238-9d75-2339f226edf7}', '{conversation:01a2f59b-dd24-7238-9d75-2339f226edf7}', '01a2f59b-dd24-7238-9d75-2339f226edf7', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', '2027-01-08 14:03:12.347+00');
INSERT INTO public.conversation_members VALUES ('389f6931-9471-51e3-8053-808e1fa60866', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-dd41-76e1-a067-a9343831ee94}', '{conversation:01a2f59b-dd41-76e1-a067-a9343831ee94}', '01a2f59b-dd41-76e1-a067-a9343831ee94', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '2027-01-08 14:03:12.378+00');
INSERT INTO public.conversation_members VALUES ('cc19b06c-5bc8-5694-9aba-2891724ea5a2', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-dd41-76e1-a067-a9343831ee94}', '{conversation:01a2f59b-dd41-76e1-a067-a9343831ee94}', '01a2f59b-dd41-76e1-a067-a9343831ee94', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', '2027-01-08 14:03:12.378+00');
INSERT INTO public.conversation_members VALUES ('fab33feb-de0c-5a7a-a2ad-42e7a793c62b', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-dd71-7419-8317-5c533560e14e}', '{conversation:01a2f59b-dd71-7419-8317-5c533560e14e}', '01a2f59b-dd71-7419-8317-5c533560e14e', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '2027-01-08 14:03:12.429+00');
INSERT INTO public.conversation_members VALUES ('14a98b77-7ae4-502e-bdfd-ff4e4f1f7fe3', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-dd71-7419-8317-5c533560e14e}', '{conversation:01a2f59b-dd71-7419-8317-5c533560e14e}', '01a2f59b-dd71-7419-8317-5c533560e14e', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', '2027-01-08 14:03:12.429+00');
INSERT INTO public.conversation_members VALUES ('a3b698a2-8ec5-517e-a1fd-91452ce4b968', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-dd94-773a-9623-3845c2383212}', '{conversation:01a2f59b-dd94-773a-9623-3845c2383212}', '01a2f59b-dd94-773a-9623-3845c2383212', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '2027-01-08 14:03:12.457+00');
INSERT INTO public.conversation_members VALUES ('e28a1e2e-4562-58bf-97f9-21f1dd741fa9', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-dd94-773a-9623-3845c2383212}', '{conversation:01a2f59b-dd94-773a-9623-3845c2383212}', '01a2f59b-dd94-773a-9623-3845c2383212', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', '2027-01-08 14:03:12.457+00');
INSERT INTO public.conversation_members VALUES ('b2668697-f39c-5519-a431-1c0bf109f2a3', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-ddb0-754a-8100-7ab389876265}', '{conversation:01a2f59b-ddb0-754a-8100-7ab389876265}', '01a2f59b-ddb0-754a-8100-7ab389876265', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '2027-01-08 14:03:12.488+00');
INSERT INTO public.conversation_members VALUES ('119204ca-9596-5ed1-963f-49a2b9133e8c', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-ddb0-754a-8100-7ab389876265}', '{conversation:01a2f59b-ddb0-754a-8100-7ab389876265}', '01a2f59b-ddb0-754a-8100-7ab389876265', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', '2027-01-08 14:03:12.488+00');
INSERT INTO public.conversation_members VALUES ('bf2c0d3f-4d25-5bd4-ada6-036c85d6cd9a', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-de55-724a-a6ee-48315dde012c}', '{conversation:01a2f59b-de55-724a-a6ee-48315dde012c}', '01a2f59b-de55-724a-a6ee-48315dde012c', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '2027-01-08 14:03:12.65+00');
INSERT INTO public.conversation_members VALUES ('1f530e29-f8d9-5d76-a241-dcea42e4d185', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-de55-724a-a6ee-48315dde012c}', '{conversation:01a2f59b-de55-724a-a6ee-48315dde012c}', '01a2f59b-de55-724a-a6ee-48315dde012c', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', '2027-01-08 14:03:12.65+00');
INSERT INTO public.conversation_members VALUES ('ec5a829f-1f41-55c8-990f-a1ed20870cb9', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-de81-77fa-95f2-13f5139f475e}', '{conversation:01a2f59b-de81-77fa-95f2-13f5139f475e}', '01a2f59b-de81-77fa-95f2-13f5139f475e', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '2027-01-08 14:03:12.693+00');
INSERT INTO public.conversation_members VALUES ('ebf77707-3f7b-5b00-b867-fc775872a7c6', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-de81-77fa-95f2-13f5139f475e}', '{conversation:01a2f59b-de81-77fa-95f2-13f5139f475e}', '01a2f59b-de81-77fa-95f2-13f5139f475e', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', '2027-01-08 14:03:12.693+00');
INSERT INTO public.conversations VALUES ('01a2f59b-d379-75e3-88e4-c397cd4f3b81', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-d379-75e3-88e4-c397cd4f3b81}', '{conversation:01a2f59b-d379-75e3-88e4-c397cd4f3b81}', 'group', 'Rollout', NULL, '{01a2f59b-d04f-7212-b324-c5d3b16734b2,01a2f59b-d07f-77f6-8ca0-42d404a206b7}', 2, false, false, 1, 0, '2027-01-08 14:03:09.912+00', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'Scanners Réunion à 東京 🙂 "it''s" \');
INSERT INTO public.conversations VALUES ('01a2f59b-dd24-7238-9d75-2339f226edf7', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-dd24-7238-9d75-2339f226edf7}', '{conversation:01a2f59b-dd24-7238-9d75-2339f226edf7}', 'group', 'sample5', NULL, '{01a2f59b-d04f-7212-b324-c5d3b16734b2,01a2f59b-d07f-77f6-8ca0-42d404a206b7}', 2, false, false, 0, 0, '2027-01-08 14:03:12.347+00', NULL, '');
INSERT INTO public.conversations VALUES ('01a2f59b-dd41-76e1-a067-a9343831ee94', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-dd41-76e1-a067-a9343831ee94}', '{conversation:01a2f59b-dd41-76e1-a067-a9343831ee94}', 'group', 'sample6', NULL, '{01a2f59b-d04f-7212-b324-c5d3b16734b2,01a2f59b-d07f-77f6-8ca0-42d404a206b7}', 2, true, false, 0, 0, '2027-01-08 14:03:12.378+00', NULL, '');
INSERT INTO public.conversations VALUES ('01a2f59b-dd71-7419-8317-5c533560e14e', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-dd71-7419-8317-5c533560e14e}', '{conversation:01a2f59b-dd71-7419-8317-5c533560e14e}', 'group', 'sample7', NULL, '{01a2f59b-d04f-7212-b324-c5d3b16734b2,01a2f59b-d07f-77f6-8ca0-42d404a206b7}', 2, false, false, 0, 0, '2027-01-08 14:03:12.429+00', NULL, '');
INSERT INTO public.conversations VALUES ('01a2f59b-dd94-773a-9623-3845c2383212', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-dd94-773a-9623-3845c2383212}', '{conversation:01a2f59b-dd94-773a-9623-3845c2383212}', 'group', 'sample8', NULL, '{01a2f59b-d04f-7212-b324-c5d3b16734b2,01a2f59b-d07f-77f6-8ca0-42d404a206b7}', 2, false, false, 0, 0, '2027-01-08 14:03:12.457+00', NULL, '');
INSERT INTO public.conversations VALUES ('01a2f59b-ddb0-754a-8100-7ab389876265', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-ddb0-754a-8100-7ab389876265}', '{conversation:01a2f59b-ddb0-754a-8100-7ab389876265}', 'group', 'sample9', NULL, '{01a2f59b-d04f-7212-b324-c5d3b16734b2,01a2f59b-d07f-77f6-8ca0-42d404a206b7}', 2, false, false, 1, 0, '2027-01-08 14:03:12.518+00', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'sample9');
INSERT INTO public.conversations VALUES ('01a2f59b-de55-724a-a6ee-48315dde012c', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-de55-724a-a6ee-48315dde012c}', '{conversation:01a2f59b-de55-724a-a6ee-48315dde012c}', 'group', 'sample10', NULL, '{01a2f59b-d04f-7212-b324-c5d3b16734b2,01a2f59b-d07f-77f6-8ca0-42d404a206b7}', 2, false, false, 1, 0, '2027-01-08 14:03:12.666+00', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'sample10');
INSERT INTO public.conversations VALUES ('01a2f59b-de81-77fa-95f2-13f5139f475e', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-de81-77fa-95f2-13f5139f475e}', '{conversation:01a2f59b-de81-77fa-95f2-13f5139f475e}', 'group', 'sample11', NULL, '{01a2f59b-d04f-7212-b324-c5d3b16734b2,01a2f59b-d07f-77f6-8ca0-42d404a206b7}', 2, false, false, 1, 0, '2027-01-08 14:03:12.713+00', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'sample11');
INSERT INTO public.custom_fields VALUES ('01a2f59b-e50e-7770-af49-a65439bdadd1', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{right:organisation.admin}', 'contact', 'sample39', 'text', 'sample39', '{}', '{}', false);
INSERT INTO public.devices VALUES ('f9a47f72-1bd1-5602-ba1f-7a7ee6c886e1', '01a2f59b-cf78-7633-85eb-3a1c1408479b', 0);
INSERT INTO public.devices VALUES ('86056f02-40dc-5ce4-9ae8-7abd8eaa3ce4', '01a2f59b-cf78-7633-85eb-3a1c1408479b', 0);
INSERT INTO public.event_invitations VALUES ('c61bc85d-f61d-52b2-af8e-c46399a0eead', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '01a2f59b-d50b-7636-bb26-71db37e51848', 'REQUEST', '[{"end": "2100-03-16T08:00:00.000Z", "uid": "visit", "rule": null, "start": "2100-03-16T08:00:00.000Z", "title": "sample2", "isAllDay": false, "location": "", "sequence": 0, "timeZone": "UTC", "responses": {}, "addedStarts": [], "description": "", "guestEmails": [], "reminderMin": null, "originalStart": null, "excludedStarts": [], "organiserEmail": "dana@north.example"}]', '2027-01-08 14:03:12.232+00');
INSERT INTO public.events VALUES ('01a2f59b-d2bc-7207-8a70-1db969ab3ea7', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', 'Review', '', '', '2100-03-16 08:00:00+00', '2100-03-16 09:00:00+00', false, 'Europe/Berlin', 'FREQ=WEEKLY;COUNT=5', '[]', '[]', NULL, NULL, 10, '01a2f59b-d04f-7212-b324-c5d3b16734b2', NULL, '{}', '{}', '{}', NULL, '01a2f59b-d2bc-7207-8a70-1db969ab3ea7', 0);
INSERT INTO public.events VALUES ('01a2f59b-d4e6-7018-8b51-1fff6451cace', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', 'sample1', '', '', '2100-03-16 08:00:00+00', '2100-03-16 09:00:00+00', false, 'Europe/Berlin', NULL, '[]', '[]', NULL, NULL, NULL, '01a2f59b-d04f-7212-b324-c5d3b16734b2', NULL, '{01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{}', '{}', NULL, '01a2f59b-d4e6-7018-8b51-1fff6451cace', 0);
INSERT INTO public.file_versions VALUES ('01a2f59b-e10c-72a1-afff-1f09bfae4d9a', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '01a2f59b-e10c-72a1-afff-1f09bfae4d9a', 1, '01a2f59b-cf78-7633-85eb-3a1c1408479b/attachment/01a2f59b-e0c9-7189-aab3-d567a0c1ee6e/1', 203, '2027-01-08 14:03:13.343+00', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '{"id": "01a2f59b-e0c9-7189-aab3-d567a0c1ee6e", "kind": "image", "mime": "image/png", "name": "sample23", "size": 203, "width": 64, "height": 48, "waveform": null, "storageKey": "01a2f59b-cf78-7633-85eb-3a1c1408479b/attachment/01a2f59b-e0c9-7189-aab3-d567a0c1ee6e/1", "durationSec": null}');
INSERT INTO public.file_versions VALUES ('01a2f59b-e1a5-74d9-b8a7-c5f949ff6b8d', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '01a2f59b-e1a5-74d9-b8a7-c5f949ff6b8d', 1, '01a2f59b-cf78-7633-85eb-3a1c1408479b/attachment/01a2f59b-e16c-7213-b60a-d9aaf35b9c1e/1', 203, '2027-01-08 14:03:13.501+00', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '{"id": "01a2f59b-e16c-7213-b60a-d9aaf35b9c1e", "kind": "image", "mime": "image/png", "name": "sample24", "size": 203, "width": 64, "height": 48, "waveform": null, "storageKey": "01a2f59b-cf78-7633-85eb-3a1c1408479b/attachment/01a2f59b-e16c-7213-b60a-d9aaf35b9c1e/1", "durationSec": null}');
INSERT INTO public.file_versions VALUES ('01a2f59b-e20b-72f7-9ac5-25839fc650e7', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '01a2f59b-e1a5-74d9-b8a7-c5f949ff6b8d', 2, '01a2f59b-cf78-7633-85eb-3a1c1408479b/attachment/01a2f59b-e1d6-7237-b462-b1cf3c2d4f20/1', 8, '2027-01-08 14:03:13.609+00', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '{"id": "01a2f59b-e1d6-7237-b462-b1cf3c2d4f20", "kind": "file", "mime": "text/plain", "name": "sample24", "size": 8, "width": null, "height": null, "waveform": null, "storageKey": "01a2f59b-cf78-7633-85eb-3a1c1408479b/attachment/01a2f59b-e1d6-7237-b462-b1cf3c2d4f20/1", "durationSec": null}');
INSERT INTO public.files VALUES ('01a2f59b-e0f4-7473-bd7f-27996c44dbbd', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', NULL, '01a2f59b-e0c9-7189-aab3-d567a0c1ee6e', '00000000001a0000000002f0000000059b-e0000000000c0000000009-0000007189-aab0000000003-d0000000567a0000000000c0000000001ee0000000006e', true, '01a2f59b-d04f-7212-b324-c5d3b16734b2', '{01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{}', true, NULL, 0, 'none', '2027-01-08 14:03:13.322+00');
INSERT INTO public.files VALUES ('01a2f59b-e10c-72a1-afff-1f09bfae4d9a', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '01a2f59b-e0f4-7473-bd7f-27996c44dbbd', 'sample23', '1sample0000000023', false, '01a2f59b-d04f-7212-b324-c5d3b16734b2', '{}', '{}', '{}', false, '{"id": "01a2f59b-e0c9-7189-aab3-d567a0c1ee6e", "kind": "image", "mime": "image/png", "name": "sample23", "size": 203, "width": 64, "height": 48, "waveform": null, "storageKey": "01a2f59b-cf78-7633-85eb-3a1c1408479b/attachment/01a2f59b-e0c9-7189-aab3-d567a0c1ee6e/1", "durationSec": null}', 1, 'none', '2027-01-08 14:03:13.343+00');
INSERT INTO public.files VALUES ('01a2f59b-e196-7356-b57f-eb489d7ac2dd', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', NULL, '01a2f59b-e16c-7213-b60a-d9aaf35b9c1e', '00000000001a0000000002f0000000059b-e0000000016c-0000007213-b0000000060a-d0000000009aaf0000000035b0000000009c0000000001e', true, '01a2f59b-d04f-7212-b324-c5d3b16734b2', '{01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{}', true, NULL, 0, 'none', '2027-01-08 14:03:13.483+00');
INSERT INTO public.files VALUES ('01a2f59b-e1a5-74d9-b8a7-c5f949ff6b8d', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '01a2f59b-e196-7356-b57f-eb489d7ac2dd', 'sample24', '1sample0000000024', false, '01a2f59b-d04f-7212-b324-c5d3b16734b2', '{}', '{}', '{}', false, '{"id": "01a2f59b-e1d6-7237-b462-b1cf3c2d4f20", "kind": "file", "mime": "text/plain", "name": "sample24", "size": 8, "width": null, "height": null, "waveform": null, "storageKey": "01a2f59b-cf78-7633-85eb-3a1c1408479b/attachment/01a2f59b-e1d6-7237-b462-b1cf3c2d4f20/1", "durationSec": null}', 2, 'none', '2027-01-08 14:03:13.609+00');
INSERT INTO public.forward_rules VALUES ('01a2f59b-d04f-7212-b324-c5d3b16734b2', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', true, '202', 'busy');
INSERT INTO public.job_runners VALUES ('pool-dc2e0f83c0357a54f6', '2027-01-08 14:02:59.340052+00');
INSERT INTO public.log_heads VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 83, '6b841200-2aa2-4b98-ae56-306a277fd985');
INSERT INTO public.mail_accounts VALUES ('01a2f59b-d09f-73ed-867c-61b97378cdb7', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d09f-73ed-867c-61b97378cdb7}', '{user:01a2f59b-d09f-73ed-867c-61b97378cdb7}', 'priya@591da2cc6da9.example', 'priya@591da2cc6da9.example', '', 'ready', 0, NULL, '2027-01-08 14:02:39.308+00');
INSERT INTO public.mail_accounts VALUES ('01a2f59b-d04f-7212-b324-c5d3b16734b2', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', 'maya@591da2cc6da9.example', 'maya@591da2cc6da9.example', '', 'syncing', 0, NULL, '2027-01-08 14:03:13.643+00');
INSERT INTO public.mail_changes OVERRIDING SYSTEM VALUE VALUES (1, '01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '01a2f59b-e29c-7061-8b46-52df455ce5bb', false);
INSERT INTO public.mail_cursors VALUES ('672f0d7d-efd5-50c4-b8c4-220f118c126d', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-d09f-73ed-867c-61b97378cdb7', '["priya@591da2cc6da9.example@localhost","INBOX","5eaa7d26-ebba-4373-9f43-af16b4dfc800"]', '0', '["priya@591da2cc6da9.example@localhost","INBOX","5eaa7d26-ebba-4373-9f43-af16b4dfc800,0"]');
INSERT INTO public.mail_folders VALUES ('672f0d7d-efd5-50c4-b8c4-220f118c126d', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d09f-73ed-867c-61b97378cdb7}', '{user:01a2f59b-d09f-73ed-867c-61b97378cdb7}', '01a2f59b-d09f-73ed-867c-61b97378cdb7', 'INBOX', 'INBOX', 'inbox', 0, 0);
INSERT INTO public.mail_folders VALUES ('d4c3af8d-90cf-5430-9ed6-03316c1c7941', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d09f-73ed-867c-61b97378cdb7}', '{user:01a2f59b-d09f-73ed-867c-61b97378cdb7}', '01a2f59b-d09f-73ed-867c-61b97378cdb7', 'Drafts', 'Drafts', 'drafts', 0, 0);
INSERT INTO public.mail_folders VALUES ('414f6dd3-1817-5039-bf85-74e0871157fa', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d09f-73ed-867c-61b97378cdb7}', '{user:01a2f59b-d09f-73ed-867c-61b97378cdb7}', '01a2f59b-d09f-73ed-867c-61b97378cdb7', 'Sent', 'Sent', 'sent', 0, 0);
INSERT INTO public.mail_folders VALUES ('fcf11efc-70bf-5cb1-9bdd-43a88eb58879', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d09f-73ed-867c-61b97378cdb7}', '{user:01a2f59b-d09f-73ed-867c-61b97378cdb7}', '01a2f59b-d09f-73ed-867c-61b97378cdb7', 'Archive', 'Archive', 'archive', 0, 0);
INSERT INTO public.mail_folders VALUES ('9e0b2f0f-b157-5336-9167-6028ade37dd6', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d09f-73ed-867c-61b97378cdb7}', '{user:01a2f59b-d09f-73ed-867c-61b97378cdb7}', '01a2f59b-d09f-73ed-867c-61b97378cdb7', 'Junk', 'Junk', 'junk', 0, 0);
INSERT INTO public.mail_folders VALUES ('327948da-38e6-562c-b812-3348e4fae0db', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d09f-73ed-867c-61b97378cdb7}', '{user:01a2f59b-d09f-73ed-867c-61b97378cdb7}', '01a2f59b-d09f-73ed-867c-61b97378cdb7', 'Trash', 'Trash', 'trash', 0, 0);
INSERT INTO public.mail_folders VALUES ('111b373b-a0a7-56f8-9774-c10671d6ba4f', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'INBOX', 'INBOX', 'inbox', 0, 0);
INSERT INTO public.mail_folders VALUES ('bae870bf-c70c-5c40-9674-38f3b34454ed', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'Sent', 'Sent', 'sent', 0, 0);
INSERT INTO public.mail_folders VALUES ('4b4f2f16-24ab-591a-9e86-77458b4c84c9', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'Archive', 'Archive', 'archive', 0, 0);
INSERT INTO public.mail_folders VALUES ('efe041f9-be46-5dc8-8e28-2c98358c6a6a', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'Junk', 'Junk', 'junk', 0, 0);
INSERT INTO public.mail_folders VALUES ('856a7df1-ef0e-5c44-91e5-ff95a7aa221e', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'Trash', 'Trash', 'trash', 0, 0);
INSERT INTO public.mail_folders VALUES ('b37211ef-8b78-54fe-afbe-b7f5c3e24393', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'Drafts', 'Drafts', 'drafts', 1, 0);
INSERT INTO public.mail_logins VALUES ('01a2f59b-d09f-73ed-867c-61b97378cdb7', '01a2f59b-cf78-7633-85eb-3a1c1408479b', 'priya@591da2cc6da9.example', 'ECDbycQB9kjtAXUiWsB0nXhWk8/E8oSXOAFtxGDpy3vvkAvQKsd52CHGgKTjkQ==', '01a2f59b-cd9d-759c-b881-4690ea96d83a', '-infinity');
INSERT INTO public.mail_messages VALUES ('01a2f59b-e29c-7061-8b46-52df455ce5bb', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'b37211ef-8b78-54fe-afbe-b7f5c3e24393', 'db8dc395-0b71-5871-b3a4-c829cb8f0c68', 'maya@591da2cc6da9.example', '{}', '{}', '{}', '{}', 'sample27', '', '', '', '[{"id": "01a2f59b-e25b-70b1-9f47-968d0028247b", "kind": "image", "mime": "image/png", "name": "photo.png", "size": 203, "width": 64, "height": 48, "waveform": null, "storageKey": "01a2f59b-cf78-7633-85eb-3a1c1408479b/attachment/01a2f59b-e25b-70b1-9f47-968d0028247b/1", "durationSec": null}]', NULL, true, false, false, true, true, false, '<01a2f59b-e29c-7061-8b46-52df455ce5bb@591da2cc6da9.example>', '{}', 1, NULL, '', '2027-01-08 14:03:13.748+00');
INSERT INTO public.meetings VALUES ('01a2f59b-e2bf-72f8-a205-c1be3178df65', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', 'sample28', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'ku5w-dx5w-wwtg', '2027-01-08 14:03:13.786+00', '2027-01-08 15:03:13.786+00', '{01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{}', NULL, NULL, false, NULL, false, NULL);
INSERT INTO public.messages VALUES ('01a2f59b-d39f-722d-af0f-a065b580d33e', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-d379-75e3-88e4-c397cd4f3b81}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '01a2f59b-d379-75e3-88e4-c397cd4f3b81', NULL, 1, '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'Scanners Réunion à 東京 🙂 "it''s" \', '{}', false, '[{"id": "01a2f59b-d334-7408-b62a-6bded7b37690", "kind": "file", "mime": "text/plain", "name": "minutes.txt", "size": 32, "width": null, "height": null, "waveform": null, "storageKey": "01a2f59b-cf78-7633-85eb-3a1c1408479b/attachment/01a2f59b-d334-7408-b62a-6bded7b37690/1", "durationSec": null}]', false, 0, '{}', NULL, '2027-01-08 14:03:09.912+00', NULL, NULL);
INSERT INTO public.messages VALUES ('01a2f59b-ddd2-7347-a687-258eb15f9a72', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-ddb0-754a-8100-7ab389876265}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '01a2f59b-ddb0-754a-8100-7ab389876265', NULL, 1, '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'sample9', '{}', false, '[]', false, 1, '{01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '2027-01-08 14:03:12.578+00', '2027-01-08 14:03:12.518+00', NULL, NULL);
INSERT INTO public.messages VALUES ('01a2f59b-ddeb-738a-af45-8465553743ac', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-ddb0-754a-8100-7ab389876265}', '{user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '01a2f59b-ddb0-754a-8100-7ab389876265', '01a2f59b-ddd2-7347-a687-258eb15f9a72', 1, '01a2f59b-d07f-77f6-8ca0-42d404a206b7', 'Reply', '{}', false, '[]', false, 0, '{}', NULL, '2027-01-08 14:03:12.578+00', NULL, NULL);
INSERT INTO public.messages VALUES ('01a2f59b-de68-7575-926c-f77f4a2d3de4', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-de55-724a-a6ee-48315dde012c}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '01a2f59b-de55-724a-a6ee-48315dde012c', NULL, 1, '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'sample10', '{}', false, '[{"id": "01a2f59b-de27-755e-a720-3302a15249b6", "kind": "image", "mime": "image/png", "name": "photo.png", "size": 203, "width": 64, "height": 48, "waveform": null, "storageKey": "01a2f59b-cf78-7633-85eb-3a1c1408479b/attachment/01a2f59b-de27-755e-a720-3302a15249b6/1", "durationSec": null}]', false, 0, '{}', NULL, '2027-01-08 14:03:12.666+00', NULL, NULL);
INSERT INTO public.messages VALUES ('01a2f59b-de97-7201-86ec-a06515e49d21', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-de81-77fa-95f2-13f5139f475e}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '01a2f59b-de81-77fa-95f2-13f5139f475e', NULL, 1, '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'sample11', '{}', false, '[]', false, 0, '{}', NULL, '2027-01-08 14:03:12.713+00', NULL, NULL);
INSERT INTO public.migrations VALUES ('20270108000000-engine.sql', '2027-01-08 14:02:36.981006+00');
INSERT INTO public.migrations VALUES ('20270108000100-organisation.sql', '2027-01-08 14:02:36.981006+00');
INSERT INTO public.migrations VALUES ('20270108000150-audit.sql', '2027-01-08 14:02:36.981006+00');
INSERT INTO public.migrations VALUES ('20270108000160-connections.sql', '2027-01-08 14:02:36.981006+00');
INSERT INTO public.migrations VALUES ('20270108000200-auth.sql', '2027-01-08 14:02:36.981006+00');
INSERT INTO public.migrations VALUES ('20270108000300-search.sql', '2027-01-08 14:02:36.981006+00');
INSERT INTO public.migrations VALUES ('20270108001000-chat.sql', '2027-01-08 14:02:36.981006+00');
INSERT INTO public.migrations VALUES ('20270108001100-tasks.sql', '2027-01-08 14:02:36.981006+00');
INSERT INTO public.migrations VALUES ('20270108110500-contacts.sql', '2027-01-08 14:02:36.981006+00');
INSERT INTO public.migrations VALUES ('20270108110559-presence.sql', '2027-01-08 14:02:36.981006+00');
INSERT INTO public.migrations VALUES ('20270108110600-notifications.sql', '2027-01-08 14:02:36.981006+00');
INSERT INTO public.migrations VALUES ('20270108110611-imports.sql', '2027-01-08 14:02:36.981006+00');
INSERT INTO public.migrations VALUES ('20270108110718-blobs.sql', '2027-01-08 14:02:36.981006+00');
INSERT INTO public.migrations VALUES ('20270108110756-crm.sql', '2027-01-08 14:02:36.981006+00');
INSERT INTO public.migrations VALUES ('20270108113732-meetings.sql', '2027-01-08 14:02:36.981006+00');
INSERT INTO public.migrations VALUES ('20270108114013-calls.sql', '2027-01-08 14:02:36.981006+00');
INSERT INTO public.migrations VALUES ('20270108114401-files.sql', '2027-01-08 14:02:36.981006+00');
INSERT INTO public.migrations VALUES ('20270108114402-notes.sql', '2027-01-08 14:02:36.981006+00');
INSERT INTO public.migrations VALUES ('20270108114500-reminders.sql', '2027-01-08 14:02:36.981006+00');
INSERT INTO public.migrations VALUES ('20270108114529-mail.sql', '2027-01-08 14:02:36.981006+00');
INSERT INTO public.migrations VALUES ('20270108114535-attachment-texts.sql', '2027-01-08 14:02:36.981006+00');
INSERT INTO public.migrations VALUES ('20270108114600-calendar.sql', '2027-01-08 14:02:36.981006+00');
INSERT INTO public.migrations VALUES ('20270108114912-assistant.sql', '2027-01-08 14:02:36.981006+00');
INSERT INTO public.migrations VALUES ('20270108133000-restore.sql', '2027-01-08 14:02:36.981006+00');
INSERT INTO public.note_blocks VALUES ('01a2f59b-e2f0-70ec-a9fe-42e69b9f7922', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '01a2f59b-e2e0-747a-9d7a-7d3200f240a1', 'paragraph', 'sample29', false, 'a0a96faeec0000V', '2027-01-08 14:03:13.84+00', '01a2f59b-d04f-7212-b324-c5d3b16734b2');
INSERT INTO public.note_blocks VALUES ('01a2f59b-e34e-7088-89c4-903df421d323', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '01a2f59b-e333-7330-94cb-3847dfd80384', 'paragraph', 'sample30', false, 'a08f2a6af30000V', '2027-01-08 14:03:13.929+00', '01a2f59b-d04f-7212-b324-c5d3b16734b2');
INSERT INTO public.note_revisions VALUES ('fe11bf20-2280-5221-ac4e-b0d4e969e796', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '01a2f59b-e379-7778-85e8-99947dba3dea', 'paragraph', 'sample31', false, 'a0da59677c0000V', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'conflict', true, '2027-01-08 14:03:14.034+00');
INSERT INTO public.notes VALUES ('01a2f59b-e2e0-747a-9d7a-7d3200f240a1', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', 'sample29', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '{01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{}', true, 1, '2027-01-08 14:03:13.84+00');
INSERT INTO public.notes VALUES ('01a2f59b-e333-7330-94cb-3847dfd80384', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', 'sample30', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '{01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{}', true, 1, '2027-01-08 14:03:13.929+00');
INSERT INTO public.notes VALUES ('01a2f59b-e379-7778-85e8-99947dba3dea', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', 'sample31', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '{01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{}', true, 0, '2027-01-08 14:03:14.034+00');
INSERT INTO public.notification_settings VALUES ('01a2f59b-d04f-7212-b324-c5d3b16734b2', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{}');
INSERT INTO public.open_groups VALUES ('01a2f59b-dd41-76e1-a067-a9343831ee94', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{}', 'sample6', 2);
INSERT INTO public.opportunities VALUES ('01a2f59b-df70-7686-8099-b7b83ec1cdaa', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{workspace}', 'sample16', '', NULL, false, 0, NULL, '{}', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'Lead', '{Lead,Qualified,Proposal,Won}', '[{"at": "2027-01-08T14:03:12.936Z", "byId": "01a2f59b-d04f-7212-b324-c5d3b16734b2", "stage": "Lead"}]', 1799416992.936, '2027-01-08 14:03:12.961+00', 'call', '{}', '2027-01-08 14:03:12.936+00');
INSERT INTO public.opportunities VALUES ('01a2f59b-dfbb-73a4-89d3-6ba59231f18e', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{workspace}', 'sample17', '', NULL, false, 0, NULL, '{}', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'Lead', '{Lead,Qualified,Proposal,Won}', '[{"at": "2027-01-08T14:03:13.007Z", "byId": "01a2f59b-d04f-7212-b324-c5d3b16734b2", "stage": "Lead"}]', 1799416993.007, '2027-01-08 14:03:13.025+00', 'call', '{}', '2027-01-08 14:03:13.007+00');
INSERT INTO public.opportunities VALUES ('01a2f59b-dfef-7650-99f9-a60ac83b6bb9', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,right:crm.admin}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,right:crm.admin}', 'sample18', '', NULL, true, 0, NULL, '{}', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'Lead', '{Lead,Qualified,Proposal,Won}', '[{"at": "2027-01-08T14:03:13.062Z", "byId": "01a2f59b-d04f-7212-b324-c5d3b16734b2", "stage": "Lead"}]', 1799416993.062, '2027-01-08 14:03:13.075+00', 'call', '{}', '2027-01-08 14:03:13.062+00');
INSERT INTO public.opportunities VALUES ('01a2f59b-e026-7311-bcc8-925765bf8aae', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,right:crm.admin}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,right:crm.admin}', 'sample19', '', NULL, true, 0, NULL, '{}', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'Lead', '{Lead,Qualified,Proposal,Won}', '[{"at": "2027-01-08T14:03:13.124Z", "byId": "01a2f59b-d04f-7212-b324-c5d3b16734b2", "stage": "Lead"}]', 1799416993.124, '2027-01-08 14:03:13.143+00', 'call', '{}', '2027-01-08 14:03:13.124+00');
INSERT INTO public.opportunity_contact_logs VALUES ('01a2f59b-df87-7786-9378-a148b7a0f882', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,right:crm.admin}', '01a2f59b-df70-7686-8099-b7b83ec1cdaa', 'call', 'sample16', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '2027-01-08 14:03:12.961+00');
INSERT INTO public.opportunity_contact_logs VALUES ('01a2f59b-dfca-7597-be7c-40fd12559027', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,right:crm.admin}', '01a2f59b-dfbb-73a4-89d3-6ba59231f18e', 'call', 'sample17', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '2027-01-08 14:03:13.025+00');
INSERT INTO public.opportunity_contact_logs VALUES ('01a2f59b-dffd-7386-9e80-b1319a00b410', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,right:crm.admin}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,right:crm.admin}', '01a2f59b-dfef-7650-99f9-a60ac83b6bb9', 'call', 'sample18', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '2027-01-08 14:03:13.075+00');
INSERT INTO public.opportunity_contact_logs VALUES ('01a2f59b-e03e-778b-bf0b-960abff239c7', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,right:crm.admin}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,right:crm.admin}', '01a2f59b-e026-7311-bcc8-925765bf8aae', 'call', 'sample19', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '2027-01-08 14:03:13.143+00');
INSERT INTO public.passwords VALUES ('01a2f59b-cf8f-73a9-85bb-286573bf9d1b', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '$argon2id$v=19$m=19456,t=2,p=1$Kao5BTI+oPb5rTNn867blw$/Nippa88wkElX6XAsSA0OutYAAbwojSnyxbNG0KYAf0', false);
INSERT INTO public.passwords VALUES ('01a2f59b-d04f-7212-b324-c5d3b16734b2', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '$argon2id$v=19$m=19456,t=2,p=1$yi6FcY8OpAASgQ8irnt+WA$0tU21g856VoVSKIbg35t2jwJpopHKcvrINC4v52yd3A', false);
INSERT INTO public.passwords VALUES ('01a2f59b-d07f-77f6-8ca0-42d404a206b7', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '$argon2id$v=19$m=19456,t=2,p=1$yi6FcY8OpAASgQ8irnt+WA$0tU21g856VoVSKIbg35t2jwJpopHKcvrINC4v52yd3A', false);
INSERT INTO public.passwords VALUES ('01a2f59b-d09f-73ed-867c-61b97378cdb7', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '$argon2id$v=19$m=19456,t=2,p=1$yi6FcY8OpAASgQ8irnt+WA$0tU21g856VoVSKIbg35t2jwJpopHKcvrINC4v52yd3A', false);
INSERT INTO public.passwords VALUES ('01a2f59b-e455-77bd-a85f-2b0c7ed3cac5', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '$argon2id$v=19$m=19456,t=2,p=1$uGpluZiUcy66/avCq0WcEQ$qVAf9yADydgUsgZz1dBCbYW1uiXcyRT8CLIDs/Fi7L8', false);
INSERT INTO public.pipelines VALUES ('e1075acc-ba5a-55e5-87c4-c71403973f8d', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{right:organisation.admin,right:crm.admin}', '{Lead,Qualified,Proposal,Won}');
INSERT INTO public.presence_choices VALUES ('01a2f59b-d04f-7212-b324-c5d3b16734b2', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', 'busy');
INSERT INTO public.rate_limits VALUES ('signInAddress:EsoXtJryKJQ28wPgFmAwoh5SXSZuIJJnQzgBqP1AcaA=', 0, 1799417858950);
INSERT INTO public.rate_limits VALUES ('signInPair:VIEGsxEbWJefAq/gyKCRRF9tUtMb2SwtxzC6p2Vz0Eg=', 0, 1799417858939);
INSERT INTO public.rate_limits VALUES ('signInAccount:waWfEJlUcAXiVkTUia95Eu7vVhtyqTqnCNF/14+gGsI=', 0, 1799417858952);
INSERT INTO public.rate_limits VALUES ('passwordConfirmation:PzlRgA8bvwCiiIFy+e77UM8ObBZDmU9R49nRFYqzJSQ=', 0, 1799417859455);
INSERT INTO public.rate_limits VALUES ('twoStepCode:PzlRgA8bvwCiiIFy+e77UM8ObBZDmU9R49nRFYqzJSQ=', 0, 1799420559642);
INSERT INTO public.reactions VALUES ('6208b808-4889-559b-ba70-b2e0792f7bd2', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{conversation:01a2f59b-de81-77fa-95f2-13f5139f475e}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '01a2f59b-de81-77fa-95f2-13f5139f475e', '01a2f59b-de97-7201-86ec-a06515e49d21', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '👍', '2027-01-08 14:03:12.753+00');
INSERT INTO public.read_markers VALUES ('67fad7b7-6669-5071-bd6c-65d277753e86', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '01a2f59b-d379-75e3-88e4-c397cd4f3b81', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('511113e3-3f39-5a26-bb5c-417cf0bec187', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '01a2f59b-d379-75e3-88e4-c397cd4f3b81', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 1, 0, 'all');
INSERT INTO public.read_markers VALUES ('ba6e5c1f-8f91-58d9-94c0-9500f44fc1ee', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '01a2f59b-dd24-7238-9d75-2339f226edf7', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('008a9699-87c9-5a13-b043-624d90694ad2', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '01a2f59b-dd24-7238-9d75-2339f226edf7', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('389f6931-9471-51e3-8053-808e1fa60866', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '01a2f59b-dd41-76e1-a067-a9343831ee94', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('cc19b06c-5bc8-5694-9aba-2891724ea5a2', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '01a2f59b-dd41-76e1-a067-a9343831ee94', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('fab33feb-de0c-5a7a-a2ad-42e7a793c62b', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '01a2f59b-dd71-7419-8317-5c533560e14e', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('14a98b77-7ae4-502e-bdfd-ff4e4f1f7fe3', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '01a2f59b-dd71-7419-8317-5c533560e14e', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('a3b698a2-8ec5-517e-a1fd-91452ce4b968', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '01a2f59b-dd94-773a-9623-3845c2383212', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('e28a1e2e-4562-58bf-97f9-21f1dd741fa9', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '01a2f59b-dd94-773a-9623-3845c2383212', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('119204ca-9596-5ed1-963f-49a2b9133e8c', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '01a2f59b-ddb0-754a-8100-7ab389876265', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('b2668697-f39c-5519-a431-1c0bf109f2a3', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '01a2f59b-ddb0-754a-8100-7ab389876265', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 1, 0, 'all');
INSERT INTO public.read_markers VALUES ('bf2c0d3f-4d25-5bd4-ada6-036c85d6cd9a', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '01a2f59b-de55-724a-a6ee-48315dde012c', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 1, 0, 'all');
INSERT INTO public.read_markers VALUES ('ebf77707-3f7b-5b00-b867-fc775872a7c6', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '01a2f59b-de81-77fa-95f2-13f5139f475e', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', 0, 0, 'all');
INSERT INTO public.read_markers VALUES ('ec5a829f-1f41-55c8-990f-a1ed20870cb9', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '01a2f59b-de81-77fa-95f2-13f5139f475e', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 1, 0, 'all');
INSERT INTO public.read_markers VALUES ('1f530e29-f8d9-5d76-a241-dcea42e4d185', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '01a2f59b-de55-724a-a6ee-48315dde012c', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', 0, 0, 'all');
INSERT INTO public.restore_marker VALUES ('545175');
INSERT INTO public.roles VALUES ('ca9836f7-0cc7-5f13-b14b-7a9fe118fcea', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{right:organisation.admin}', 'Member', 'write', '{}');
INSERT INTO public.roles VALUES ('e48765fb-62b3-53dc-947b-479bae8e465f', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{right:organisation.admin}', 'CRM admin', 'write', '{"crm": "admin"}');
INSERT INTO public.roles VALUES ('1be8536a-b7ee-5f30-aa1c-7eff2b6dde8c', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{right:organisation.admin}', 'Administrator', 'write', '{"organisation": "admin"}');
INSERT INTO public.search_entries VALUES ('user', '01a2f59b-cf8f-73a9-85bb-286573bf9d1b', '01a2f59b-cf78-7633-85eb-3a1c1408479b', NULL, NULL, '{workspace}', '''user:591da2cc6da9'' ''user:=noor haddad'' ''user:@@591da2cc6da9.example'' ''user:@admin@591da2cc6da9.example'' ''user:admin'' ''user:example'' ''user:haddad'' ''user:noor''');
INSERT INTO public.search_entries VALUES ('user', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '01a2f59b-cf78-7633-85eb-3a1c1408479b', NULL, NULL, '{workspace}', '''user:591da2cc6da9'' ''user:=maya okafor'' ''user:@@591da2cc6da9.example'' ''user:@maya@591da2cc6da9.example'' ''user:example'' ''user:maya'' ''user:okafor''');
INSERT INTO public.search_entries VALUES ('user', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', '01a2f59b-cf78-7633-85eb-3a1c1408479b', NULL, NULL, '{workspace}', '''user:591da2cc6da9'' ''user:=jonas lind'' ''user:@@591da2cc6da9.example'' ''user:@jonas@591da2cc6da9.example'' ''user:example'' ''user:jonas'' ''user:lind''');
INSERT INTO public.search_entries VALUES ('user', '01a2f59b-d09f-73ed-867c-61b97378cdb7', '01a2f59b-cf78-7633-85eb-3a1c1408479b', NULL, NULL, '{workspace}', '''user:591da2cc6da9'' ''user:=priya raman'' ''user:@@591da2cc6da9.example'' ''user:@priya@591da2cc6da9.example'' ''user:example'' ''user:priya'' ''user:raman''');
INSERT INTO public.search_entries VALUES ('event', '01a2f59b-d2bc-7207-8a70-1db969ab3ea7', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2100-03-16 08:00:00+00', 'infinity', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '''event:=review'' ''event:@01a2f59b-d04f-7212-b324-c5d3b16734b2'' ''event:review''');
INSERT INTO public.search_entries VALUES ('task', '01a2f59b-d317-732f-8cb1-c2ca6f290860', '01a2f59b-cf78-7633-85eb-3a1c1408479b', NULL, NULL, '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '''task:=reunion a 東京 it s'' ''task:@01a2f59b-d04f-7212-b324-c5d3b16734b2'' ''task:a'' ''task:it'' ''task:reunion'' ''task:s'' ''task:京'' ''task:東'' ''task:東京''');
INSERT INTO public.search_entries VALUES ('conversation', '01a2f59b-d379-75e3-88e4-c397cd4f3b81', '01a2f59b-cf78-7633-85eb-3a1c1408479b', NULL, NULL, '{conversation:01a2f59b-d379-75e3-88e4-c397cd4f3b81}', '''conversation:=rollout'' ''conversation:rollout''');
INSERT INTO public.search_entries VALUES ('message', '01a2f59b-d39f-722d-af0f-a065b580d33e', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:03:09.912+00', '2027-01-08 14:03:09.912+00', '{conversation:01a2f59b-d379-75e3-88e4-c397cd4f3b81}', '''message:=scanners reunion a 東京 it s'' ''message:@01a2f59b-d04f-7212-b324-c5d3b16734b2'' ''message:@01a2f59b-d379-75e3-88e4-c397cd4f3b81'' ''message:a'' ''message:it'' ''message:minutes'' ''message:reunion'' ''message:s'' ''message:scanners'' ''message:txt'' ''message:京'' ''message:東'' ''message:東京''');
INSERT INTO public.search_entries VALUES ('event', '01a2f59b-d4e6-7018-8b51-1fff6451cace', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2100-03-16 08:00:00+00', '2100-03-16 09:00:00+00', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '''event:=sample1'' ''event:@01a2f59b-d04f-7212-b324-c5d3b16734b2'' ''event:@01a2f59b-d07f-77f6-8ca0-42d404a206b7'' ''event:sample1''');
INSERT INTO public.search_entries VALUES ('call', '01a2f59b-dd00-7677-9f23-14a1171b46fa', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:02:42.304+00', '2027-01-08 14:02:42.304+00', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '''call:=voicemail sample3'' ''call:@3'' ''call:sample3'' ''call:voicemail''');
INSERT INTO public.search_entries VALUES ('conversation', '01a2f59b-dd24-7238-9d75-2339f226edf7', '01a2f59b-cf78-7633-85eb-3a1c1408479b', NULL, NULL, '{conversation:01a2f59b-dd24-7238-9d75-2339f226edf7}', '''conversation:=sample5'' ''conversation:sample5''');
INSERT INTO public.search_entries VALUES ('conversation', '01a2f59b-dd41-76e1-a067-a9343831ee94', '01a2f59b-cf78-7633-85eb-3a1c1408479b', NULL, NULL, '{conversation:01a2f59b-dd41-76e1-a067-a9343831ee94}', '''conversation:=sample6'' ''conversation:sample6''');
INSERT INTO public.search_entries VALUES ('conversation', '01a2f59b-dd71-7419-8317-5c533560e14e', '01a2f59b-cf78-7633-85eb-3a1c1408479b', NULL, NULL, '{conversation:01a2f59b-dd71-7419-8317-5c533560e14e}', '''conversation:=sample7'' ''conversation:sample7''');
INSERT INTO public.search_entries VALUES ('conversation', '01a2f59b-dd94-773a-9623-3845c2383212', '01a2f59b-cf78-7633-85eb-3a1c1408479b', NULL, NULL, '{conversation:01a2f59b-dd94-773a-9623-3845c2383212}', '''conversation:=sample8'' ''conversation:sample8''');
INSERT INTO public.search_entries VALUES ('conversation', '01a2f59b-ddb0-754a-8100-7ab389876265', '01a2f59b-cf78-7633-85eb-3a1c1408479b', NULL, NULL, '{conversation:01a2f59b-ddb0-754a-8100-7ab389876265}', '''conversation:=sample9'' ''conversation:sample9''');
INSERT INTO public.search_entries VALUES ('message', '01a2f59b-ddd2-7347-a687-258eb15f9a72', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:03:12.518+00', '2027-01-08 14:03:12.518+00', '{conversation:01a2f59b-ddb0-754a-8100-7ab389876265}', '''message:=sample9'' ''message:@01a2f59b-d04f-7212-b324-c5d3b16734b2'' ''message:@01a2f59b-ddb0-754a-8100-7ab389876265'' ''message:sample9''');
INSERT INTO public.search_entries VALUES ('message', '01a2f59b-ddeb-738a-af45-8465553743ac', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:03:12.578+00', '2027-01-08 14:03:12.578+00', '{conversation:01a2f59b-ddb0-754a-8100-7ab389876265}', '''message:=reply'' ''message:@01a2f59b-d07f-77f6-8ca0-42d404a206b7'' ''message:@01a2f59b-ddb0-754a-8100-7ab389876265'' ''message:@01a2f59b-ddd2-7347-a687-258eb15f9a72'' ''message:reply''');
INSERT INTO public.search_entries VALUES ('conversation', '01a2f59b-de55-724a-a6ee-48315dde012c', '01a2f59b-cf78-7633-85eb-3a1c1408479b', NULL, NULL, '{conversation:01a2f59b-de55-724a-a6ee-48315dde012c}', '''conversation:=sample10'' ''conversation:sample10''');
INSERT INTO public.search_entries VALUES ('message', '01a2f59b-de68-7575-926c-f77f4a2d3de4', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:03:12.666+00', '2027-01-08 14:03:12.666+00', '{conversation:01a2f59b-de55-724a-a6ee-48315dde012c}', '''message:=sample10'' ''message:@01a2f59b-d04f-7212-b324-c5d3b16734b2'' ''message:@01a2f59b-de55-724a-a6ee-48315dde012c'' ''message:photo'' ''message:png'' ''message:sample10''');
INSERT INTO public.search_entries VALUES ('conversation', '01a2f59b-de81-77fa-95f2-13f5139f475e', '01a2f59b-cf78-7633-85eb-3a1c1408479b', NULL, NULL, '{conversation:01a2f59b-de81-77fa-95f2-13f5139f475e}', '''conversation:=sample11'' ''conversation:sample11''');
INSERT INTO public.search_entries VALUES ('message', '01a2f59b-de97-7201-86ec-a06515e49d21', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:03:12.713+00', '2027-01-08 14:03:12.713+00', '{conversation:01a2f59b-de81-77fa-95f2-13f5139f475e}', '''message:=sample11'' ''message:@01a2f59b-d04f-7212-b324-c5d3b16734b2'' ''message:@01a2f59b-de81-77fa-95f2-13f5139f475e'' ''message:sample11''');
INSERT INTO public.search_entries VALUES ('contact', '01a2f59b-ded5-7225-9ca3-b22609d8af3a', '01a2f59b-cf78-7633-85eb-3a1c1408479b', NULL, NULL, '{workspace}', '''contact:=sample12'' ''contact:sample12''');
INSERT INTO public.search_entries VALUES ('company', '01a2f59b-deed-7756-b6dc-56cde4aa11af', '01a2f59b-cf78-7633-85eb-3a1c1408479b', NULL, NULL, '{workspace}', '''company:=sample13'' ''company:sample13''');
INSERT INTO public.search_entries VALUES ('contact', '01a2f59b-defb-705c-974c-3fbaefec01a7', '01a2f59b-cf78-7633-85eb-3a1c1408479b', NULL, NULL, '{workspace}', '''contact:=elena varga'' ''contact:elena'' ''contact:varga''');
INSERT INTO public.search_entries VALUES ('contactLog', '01a2f59b-df08-7757-8dca-ba05febe34e0', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:03:12.83+00', '2027-01-08 14:03:12.83+00', '{workspace}', '''contactLog:=logged call'' ''contactLog:@01a2f59b-d04f-7212-b324-c5d3b16734b2'' ''contactLog:@01a2f59b-defb-705c-974c-3fbaefec01a7'' ''contactLog:call'' ''contactLog:logged'' ''contactLog:sample14''');
INSERT INTO public.search_entries VALUES ('contact', '01a2f59b-df20-77ac-8ff7-ed992ddd4d79', '01a2f59b-cf78-7633-85eb-3a1c1408479b', NULL, NULL, '{workspace}', '''contact:=elena varga'' ''contact:elena'' ''contact:varga''');
INSERT INTO public.search_entries VALUES ('opportunity', '01a2f59b-df70-7686-8099-b7b83ec1cdaa', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:03:12.936+00', '2027-01-08 14:03:12.936+00', '{workspace}', '''opportunity:=sample16'' ''opportunity:@01a2f59b-d04f-7212-b324-c5d3b16734b2'' ''opportunity:sample16''');
INSERT INTO public.search_entries VALUES ('opportunityContactLog', '01a2f59b-df87-7786-9378-a148b7a0f882', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:03:12.961+00', '2027-01-08 14:03:12.961+00', '{workspace}', '''opportunityContactLog:=logged call'' ''opportunityContactLog:@01a2f59b-d04f-7212-b324-c5d3b16734b2'' ''opportunityContactLog:@01a2f59b-df70-7686-8099-b7b83ec1cdaa'' ''opportunityContactLog:call'' ''opportunityContactLog:logged'' ''opportunityContactLog:sample16''');
INSERT INTO public.search_entries VALUES ('opportunity', '01a2f59b-dfbb-73a4-89d3-6ba59231f18e', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:03:13.007+00', '2027-01-08 14:03:13.007+00', '{workspace}', '''opportunity:=sample17'' ''opportunity:@01a2f59b-d04f-7212-b324-c5d3b16734b2'' ''opportunity:sample17''');
INSERT INTO public.search_entries VALUES ('opportunityContactLog', '01a2f59b-dfca-7597-be7c-40fd12559027', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:03:13.025+00', '2027-01-08 14:03:13.025+00', '{workspace}', '''opportunityContactLog:=logged call'' ''opportunityContactLog:@01a2f59b-d04f-7212-b324-c5d3b16734b2'' ''opportunityContactLog:@01a2f59b-dfbb-73a4-89d3-6ba59231f18e'' ''opportunityContactLog:call'' ''opportunityContactLog:logged'' ''opportunityContactLog:sample17''');
INSERT INTO public.search_entries VALUES ('opportunity', '01a2f59b-dfef-7650-99f9-a60ac83b6bb9', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:03:13.062+00', '2027-01-08 14:03:13.062+00', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,right:crm.admin}', '''opportunity:=sample18'' ''opportunity:@01a2f59b-d04f-7212-b324-c5d3b16734b2'' ''opportunity:sample18''');
INSERT INTO public.search_entries VALUES ('opportunityContactLog', '01a2f59b-dffd-7386-9e80-b1319a00b410', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:03:13.075+00', '2027-01-08 14:03:13.075+00', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,right:crm.admin}', '''opportunityContactLog:=logged call'' ''opportunityContactLog:@01a2f59b-d04f-7212-b324-c5d3b16734b2'' ''opportunityContactLog:@01a2f59b-dfef-7650-99f9-a60ac83b6bb9'' ''opportunityContactLog:call'' ''opportunityContactLog:logged'' ''opportunityContactLog:sample18''');
INSERT INTO public.search_entries VALUES ('opportunity', '01a2f59b-e026-7311-bcc8-925765bf8aae', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:03:13.124+00', '2027-01-08 14:03:13.124+00', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,right:crm.admin}', '''opportunity:=sample19'' ''opportunity:@01a2f59b-d04f-7212-b324-c5d3b16734b2'' ''opportunity:sample19''');
INSERT INTO public.search_entries VALUES ('opportunityContactLog', '01a2f59b-e03e-778b-bf0b-960abff239c7', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:03:13.143+00', '2027-01-08 14:03:13.143+00', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,right:crm.admin}', '''opportunityContactLog:=logged call'' ''opportunityContactLog:@01a2f59b-d04f-7212-b324-c5d3b16734b2'' ''opportunityContactLog:@01a2f59b-e026-7311-bcc8-925765bf8aae'' ''opportunityContactLog:call'' ''opportunityContactLog:logged'' ''opportunityContactLog:sample19''');
INSERT INTO public.search_entries VALUES ('ticket', '01a2f59b-e07f-7013-b2e6-fe57a5a2098c', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:03:13.201+00', '2027-01-08 14:03:13.201+00', '{workspace}', '''ticket:1'' ''ticket:=1 sample21'' ''ticket:@01a2f59b-d04f-7212-b324-c5d3b16734b2'' ''ticket:sample21''');
INSERT INTO public.search_entries VALUES ('ticket', '01a2f59b-e0ae-7251-a0eb-23eba6ecfaff', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:03:13.249+00', '2027-01-08 14:03:13.249+00', '{workspace}', '''ticket:2'' ''ticket:=2 scanner is offline'' ''ticket:@01a2f59b-d04f-7212-b324-c5d3b16734b2'' ''ticket:is'' ''ticket:offline'' ''ticket:scanner''');
INSERT INTO public.search_entries VALUES ('ticketComment', '01a2f59b-e0b6-76c7-8702-e9963ae77d4f', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:03:13.259+00', '2027-01-08 14:03:13.259+00', '{workspace}', '''ticketComment:=sample22'' ''ticketComment:@01a2f59b-d04f-7212-b324-c5d3b16734b2'' ''ticketComment:@01a2f59b-e0ae-7251-a0eb-23eba6ecfaff'' ''ticketComment:sample22''');
INSERT INTO public.search_entries VALUES ('file', '01a2f59b-e0f4-7473-bd7f-27996c44dbbd', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:03:13.322+00', '2027-01-08 14:03:13.322+00', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '''file:01a2f59b'' ''file:7189'' ''file:=01a2f59b e0c9 7189 aab3 d567a0c1ee6e'' ''file:@01a2f59b-d04f-7212-b324-c5d3b16734b2'' ''file:aab3'' ''file:d567a0c1ee6e'' ''file:e0c9''');
INSERT INTO public.search_entries VALUES ('file', '01a2f59b-e10c-72a1-afff-1f09bfae4d9a', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:03:13.343+00', '2027-01-08 14:03:13.343+00', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '''file:=sample23'' ''file:@01a2f59b-d04f-7212-b324-c5d3b16734b2'' ''file:@01a2f59b-e0f4-7473-bd7f-27996c44dbbd'' ''file:sample23''');
INSERT INTO public.search_entries VALUES ('note', '01a2f59b-e2e0-747a-9d7a-7d3200f240a1', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:03:13.84+00', '2027-01-08 14:03:13.84+00', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '''note:=sample29'' ''note:@01a2f59b-d04f-7212-b324-c5d3b16734b2'' ''note:@01a2f59b-e2e0-747a-9d7a-7d3200f240a1'' ''note:sample29''');
INSERT INTO public.search_entries VALUES ('noteBlock', '01a2f59b-e2f0-70ec-a9fe-42e69b9f7922', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:03:13.84+00', '2027-01-08 14:03:13.84+00', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '''noteBlock:=sample29'' ''noteBlock:@01a2f59b-e2e0-747a-9d7a-7d3200f240a1'' ''noteBlock:sample29''');
INSERT INTO public.search_entries VALUES ('noteBlock', '01a2f59b-e34e-7088-89c4-903df421d323', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:03:13.929+00', '2027-01-08 14:03:13.929+00', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '''noteBlock:=sample30'' ''noteBlock:@01a2f59b-e333-7330-94cb-3847dfd80384'' ''noteBlock:sample30''');
INSERT INTO public.search_entries VALUES ('team', '01a2f59b-e570-77d5-b033-7425958dc1f1', '01a2f59b-cf78-7633-85eb-3a1c1408479b', NULL, NULL, '{workspace}', '''team:=task readers'' ''team:readers'' ''team:task''');
INSERT INTO public.search_entries VALUES ('task', '01a2f59b-e5b4-75b6-8112-444dcf268f53', '01a2f59b-cf78-7633-85eb-3a1c1408479b', NULL, NULL, '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,team:01a2f59b-e570-77d5-b033-7425958dc1f1}', '''task:=sample41'' ''task:@01a2f59b-d04f-7212-b324-c5d3b16734b2'' ''task:@01a2f59b-e570-77d5-b033-7425958dc1f1'' ''task:sample41''');
INSERT INTO public.search_entries VALUES ('file', '01a2f59b-e196-7356-b57f-eb489d7ac2dd', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:03:13.483+00', '2027-01-08 14:03:13.483+00', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '''file:01a2f59b'' ''file:7213'' ''file:=01a2f59b e16c 7213 b60a d9aaf35b9c1e'' ''file:@01a2f59b-d04f-7212-b324-c5d3b16734b2'' ''file:b60a'' ''file:d9aaf35b9c1e'' ''file:e16c''');
INSERT INTO public.search_entries VALUES ('file', '01a2f59b-e1a5-74d9-b8a7-c5f949ff6b8d', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:03:13.609+00', '2027-01-08 14:03:13.609+00', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '''file:=sample24'' ''file:@01a2f59b-d04f-7212-b324-c5d3b16734b2'' ''file:@01a2f59b-e196-7356-b57f-eb489d7ac2dd'' ''file:sample24''');
INSERT INTO public.search_entries VALUES ('mailMessage', '01a2f59b-e29c-7061-8b46-52df455ce5bb', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:03:13.748+00', '2027-01-08 14:03:13.748+00', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '''mailMessage:591da2cc6da9'' ''mailMessage:=sample27'' ''mailMessage:@@591da2cc6da9.example'' ''mailMessage:@db8dc395-0b71-5871-b3a4-c829cb8f0c68'' ''mailMessage:@maya@591da2cc6da9.example'' ''mailMessage:example'' ''mailMessage:maya'' ''mailMessage:photo'' ''mailMessage:png'' ''mailMessage:sample27''');
INSERT INTO public.search_entries VALUES ('meeting', '01a2f59b-e2bf-72f8-a205-c1be3178df65', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:03:13.786+00', '2027-01-08 15:03:13.786+00', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '''meeting:=sample28'' ''meeting:@01a2f59b-d04f-7212-b324-c5d3b16734b2'' ''meeting:@01a2f59b-d07f-77f6-8ca0-42d404a206b7'' ''meeting:sample28''');
INSERT INTO public.search_entries VALUES ('note', '01a2f59b-e333-7330-94cb-3847dfd80384', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:03:13.929+00', '2027-01-08 14:03:13.929+00', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '''note:=sample30'' ''note:@01a2f59b-d04f-7212-b324-c5d3b16734b2'' ''note:@01a2f59b-e333-7330-94cb-3847dfd80384'' ''note:sample30''');
INSERT INTO public.search_entries VALUES ('note', '01a2f59b-e379-7778-85e8-99947dba3dea', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '2027-01-08 14:03:14.034+00', '2027-01-08 14:03:14.034+00', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '''note:=sample31'' ''note:@01a2f59b-d04f-7212-b324-c5d3b16734b2'' ''note:@01a2f59b-e379-7778-85e8-99947dba3dea'' ''note:sample31''');
INSERT INTO public.search_entries VALUES ('user', '01a2f59b-e455-77bd-a85f-2b0c7ed3cac5', '01a2f59b-cf78-7633-85eb-3a1c1408479b', NULL, NULL, '{workspace}', '''user:591da2cc6da9'' ''user:=sample36'' ''user:@@591da2cc6da9.example'' ''user:@new@591da2cc6da9.example'' ''user:example'' ''user:new'' ''user:sample36''');
INSERT INTO public.search_entries VALUES ('team', '01a2f59b-e4b7-71bb-8cae-04292e50a612', '01a2f59b-cf78-7633-85eb-3a1c1408479b', NULL, NULL, '{workspace}', '''team:=sample37'' ''team:sample37''');
INSERT INTO public.search_entries VALUES ('team', '01a2f59b-e4da-77ff-99ac-452015813be0', '01a2f59b-cf78-7633-85eb-3a1c1408479b', NULL, NULL, '{workspace}', '''team:=sample38'' ''team:sample38''');
INSERT INTO public.search_entries VALUES ('task', '01a2f59b-e53a-777f-a284-0e791836b438', '01a2f59b-cf78-7633-85eb-3a1c1408479b', NULL, NULL, '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '''task:=sample40'' ''task:@01a2f59b-d07f-77f6-8ca0-42d404a206b7'' ''task:sample40''');
INSERT INTO public.sessions VALUES ('01a2f59b-d029-7179-aadb-ab1f1a6c82fd', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-cf8f-73a9-85bb-286573bf9d1b', 1, NULL, '127.0.0.1', '2027-01-08 14:02:39.018+00', '2027-01-08 14:02:39.162+00', '2027-02-07 14:02:39.162+00', NULL);
INSERT INTO public.sessions VALUES ('01a2f59b-d0a5-752e-a490-efe78321a924', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-d09f-73ed-867c-61b97378cdb7', 1, NULL, NULL, '2027-01-08 14:02:39.142+00', '2027-01-08 14:02:39.271+00', '2027-02-07 14:02:39.271+00', NULL);
INSERT INTO public.sessions VALUES ('01a2f59b-d092-73ed-ae4a-9f6b55fb5b48', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', 1, NULL, NULL, '2027-01-08 14:02:39.122+00', '2027-01-08 14:03:12.546+00', '2027-02-07 14:03:12.546+00', NULL);
INSERT INTO public.sessions VALUES ('01a2f59b-d06d-742d-b432-c7eebb2043ef', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 3, NULL, NULL, '2027-01-08 14:02:39.086+00', '2027-01-08 14:03:15.646+00', '2027-02-07 14:03:15.646+00', NULL);
INSERT INTO public.tasks VALUES ('01a2f59b-d317-732f-8cb1-c2ca6f290860', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', 'Réunion à 東京 🙂 "it''s" \', '', 'todo', '[]', NULL, '2100-01-01 00:00:00+00', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '01a2f59b-d04f-7212-b324-c5d3b16734b2', NULL, 1799416989.776, '2027-01-08 14:03:09.776+00');
INSERT INTO public.tasks VALUES ('01a2f59b-e53a-777f-a284-0e791836b438', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', 'sample40', '', 'todo', '[]', NULL, NULL, '01a2f59b-d04f-7212-b324-c5d3b16734b2', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', NULL, 1799416994.422, '2027-01-08 14:03:14.422+00');
INSERT INTO public.tasks VALUES ('01a2f59b-e5b4-75b6-8112-444dcf268f53', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,team:01a2f59b-e570-77d5-b033-7425958dc1f1}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,team:01a2f59b-e570-77d5-b033-7425958dc1f1}', 'sample41', '', 'todo', '[]', NULL, NULL, '01a2f59b-d04f-7212-b324-c5d3b16734b2', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '01a2f59b-e570-77d5-b033-7425958dc1f1', 1799416994.552, '2027-01-08 14:03:14.552+00');
INSERT INTO public.team_members VALUES ('a2296eb5-043a-52b4-a2c5-c03e47cbe999', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{right:organisation.admin}', '01a2f59b-e4da-77ff-99ac-452015813be0', '01a2f59b-d04f-7212-b324-c5d3b16734b2');
INSERT INTO public.team_members VALUES ('19b7f354-b052-5275-8699-82f9f1506d5f', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{right:organisation.admin}', '01a2f59b-e570-77d5-b033-7425958dc1f1', '01a2f59b-d07f-77f6-8ca0-42d404a206b7');
INSERT INTO public.teams VALUES ('01a2f59b-e4b7-71bb-8cae-04292e50a612', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{right:organisation.admin}', 'sample37');
INSERT INTO public.teams VALUES ('01a2f59b-e4da-77ff-99ac-452015813be0', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{right:organisation.admin}', 'sample38');
INSERT INTO public.teams VALUES ('01a2f59b-e570-77d5-b033-7425958dc1f1', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{right:organisation.admin}', 'Task readers');
INSERT INTO public.tenants VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '591da2cc6da9.example');
INSERT INTO public.thread_markers VALUES ('20f53258-affc-5efc-b703-24ab3bdb3acc', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2}', '01a2f59b-ddb0-754a-8100-7ab389876265', '01a2f59b-ddd2-7347-a687-258eb15f9a72', '01a2f59b-d04f-7212-b324-c5d3b16734b2', 'b2668697-f39c-5519-a431-1c0bf109f2a3', 1, false, '2027-01-08 14:03:12.578+00');
INSERT INTO public.thread_markers VALUES ('f66be2b0-68da-5650-8ef5-46be48066147', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '{user:01a2f59b-d07f-77f6-8ca0-42d404a206b7}', '01a2f59b-ddb0-754a-8100-7ab389876265', '01a2f59b-ddd2-7347-a687-258eb15f9a72', '01a2f59b-d07f-77f6-8ca0-42d404a206b7', '119204ca-9596-5ed1-963f-49a2b9133e8c', 0, false, '2027-01-08 14:03:12.578+00');
INSERT INTO public.ticket_comments VALUES ('01a2f59b-e0b6-76c7-8702-e9963ae77d4f', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{user:01a2f59b-d04f-7212-b324-c5d3b16734b2,right:crm.admin}', '01a2f59b-e0ae-7251-a0eb-23eba6ecfaff', 'sample22', '[{"id": "01a2f59b-e091-7221-a2b8-35955616ae2b", "kind": "image", "mime": "image/png", "name": "photo.png", "size": 203, "width": 64, "height": 48, "waveform": null, "storageKey": "01a2f59b-cf78-7633-85eb-3a1c1408479b/attachment/01a2f59b-e091-7221-a2b8-35955616ae2b/1", "durationSec": null}]', '01a2f59b-d04f-7212-b324-c5d3b16734b2', '2027-01-08 14:03:13.259+00');
INSERT INTO public.ticket_counters VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', 2);
INSERT INTO public.tickets VALUES ('01a2f59b-e07f-7013-b2e6-fe57a5a2098c', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{workspace}', 1, 'sample21', '', 'open', 'normal', '01a2f59b-d04f-7212-b324-c5d3b16734b2', NULL, NULL, '01a2f59b-d04f-7212-b324-c5d3b16734b2', '{}', '2027-01-08 14:03:13.201+00', '2027-01-08 14:03:13.201+00');
INSERT INTO public.tickets VALUES ('01a2f59b-e0ae-7251-a0eb-23eba6ecfaff', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{workspace}', 2, 'Scanner is offline', '', 'open', 'normal', '01a2f59b-d04f-7212-b324-c5d3b16734b2', NULL, NULL, '01a2f59b-d04f-7212-b324-c5d3b16734b2', '{}', '2027-01-08 14:03:13.249+00', '2027-01-08 14:03:13.259+00');
INSERT INTO public.two_step_keys VALUES ('01a2f59b-d09f-73ed-867c-61b97378cdb7', 'active', '01a2f59b-cf78-7633-85eb-3a1c1408479b', 'QxrHCDccJeUqKiYROP/5HJ1zXlEYXZYhiP34bf8JSh3BvR/dl/h7VpI8sRA9x0UunoUmxeVTO81EjpMq', 59980566, '{P2ouLFlfiPOP3MVIb3h4f+OHTDz70MjF+SPw7l5UVIA=,5awIty4ET4ZZac+tpFcFFFIkId+v53R1Xj5WMSFT1uI=,+vcyp429em8pX5BZjUK0Fvk3Fa00nyGVv7FmDN2XXks=,A9nO3SOOc+SKwokhAywxXPE+gZYOi+H3iOluN2GMaZQ=,B53cRg6QmKaSJY1u4O7qc0Nk4x9eTyda72Nv5ADc1eY=,aP/UWzjeZdtn3s5tPx0dXj3n8rUfyyhzJK/WlOdjgSU=,0p11XSdlGzN0OJXA8M7jMVpA8+WETr7on+BrFGWPLxM=,Pz6Kf4akkWBpJU5dm9OtiCG7/ijEE1k3NGFFIw7q6IU=,MrfNeARx+gKExYZzTorKlrjADQVTgjkYglvbNDdL9b0=,PVFSmCBSdEEPMvFcRl7xKEkTRKa63uPVClzZQqlDxXg=}');
INSERT INTO public.users VALUES ('01a2f59b-cf8f-73a9-85bb-286573bf9d1b', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{right:organisation.admin}', 'Noor Haddad', 'admin@591da2cc6da9.example', NULL, '', NULL, NULL, '{1be8536a-b7ee-5f30-aa1c-7eff2b6dde8c}', false, '2027-01-08 14:02:38.843+00');
INSERT INTO public.users VALUES ('01a2f59b-d04f-7212-b324-c5d3b16734b2', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{right:organisation.admin}', 'Maya Okafor', 'maya@591da2cc6da9.example', NULL, '', NULL, NULL, '{ca9836f7-0cc7-5f13-b14b-7a9fe118fcea}', false, '2027-01-08 14:02:39.057+00');
INSERT INTO public.users VALUES ('01a2f59b-d07f-77f6-8ca0-42d404a206b7', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{right:organisation.admin}', 'Jonas Lind', 'jonas@591da2cc6da9.example', NULL, '', NULL, NULL, '{ca9836f7-0cc7-5f13-b14b-7a9fe118fcea}', false, '2027-01-08 14:02:39.103+00');
INSERT INTO public.users VALUES ('01a2f59b-d09f-73ed-867c-61b97378cdb7', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{right:organisation.admin}', 'Priya Raman', 'priya@591da2cc6da9.example', NULL, '', NULL, NULL, '{ca9836f7-0cc7-5f13-b14b-7a9fe118fcea}', false, '2027-01-08 14:02:39.135+00');
INSERT INTO public.users VALUES ('01a2f59b-e455-77bd-a85f-2b0c7ed3cac5', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{right:organisation.admin}', 'sample36', 'new@591da2cc6da9.example', '{"id": "01a2f59b-e420-7614-9ffc-018fc137d0f1", "kind": "image", "mime": "image/png", "name": "photo.png", "size": 203, "width": 64, "height": 48, "waveform": null, "storageKey": "01a2f59b-cf78-7633-85eb-3a1c1408479b/attachment/01a2f59b-e420-7614-9ffc-018fc137d0f1/1", "durationSec": null}', '', NULL, NULL, '{ca9836f7-0cc7-5f13-b14b-7a9fe118fcea}', false, '2027-01-08 14:03:14.23+00');
INSERT INTO public.workspaces VALUES ('01a2f59b-cf78-7633-85eb-3a1c1408479b', '01a2f59b-cf78-7633-85eb-3a1c1408479b', '{workspace}', '{right:organisation.admin}', 'Larkspur', 'US', 'USD', 'UTC', '591da2cc6da9.example', '{chat,calls,meetings,mail,calendar,tasks,contacts,crm,files,notes,assistant}');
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
CREATE INDEX companies_workspace_id_audience_idx ON public.companies USING btree (workspace_id, (audience[1]));
CREATE INDEX companies_workspace_id_id_idx ON public.companies USING btree (workspace_id, id);
CREATE INDEX companies_workspace_id_idx ON public.companies USING btree (workspace_id) WHERE (audience[2] IS NOT NULL);
CREATE INDEX companies_workspace_id_name_id_idx ON public.companies USING btree (workspace_id, name COLLATE "C", id);
CREATE INDEX contact_favourites_contact_id_idx ON public.contact_favourites USING btree (contact_id);
CREATE INDEX contact_favourites_workspace_id_audience_idx ON public.contact_favourites USING btree (workspace_id, (audience[1]));
CREATE INDEX contact_favourites_workspace_id_id_idx ON public.contact_favourites USING btree (workspace_id, id);
CREATE INDEX contact_favourites_workspace_id_idx ON public.contact_favourites USING btree (workspace_id) WHERE (audience[2] IS NOT NULL);
CREATE INDEX contact_logs_party_id_idx ON public.contact_logs USING btree (party_id);
CREATE INDEX contact_logs_workspace_id_audience_idx ON public.contact_logs USING btree (workspace_id, (audience[1]));
CREATE INDEX contact_logs_workspace_id_id_idx ON public.contact_logs USING btree (workspace_id, id);
CREATE INDEX contact_logs_workspace_id_idx ON public.contact_logs USING btree (workspace_id) WHERE (audience[2] IS NOT NULL);
CREATE INDEX contacts_company_id_idx ON public.contacts USING btree (company_id) WHERE (company_id IS NOT NULL);
CREATE INDEX contacts_email_idx ON public.contacts USING btree (email) WHERE (email IS NOT NULL);
CREATE INDEX contacts_team_id_idx ON public.contacts USING btree (team_id) WHERE (team_id IS NOT NULL);
CREATE INDEX contacts_workspace_id_audience_idx ON public.contacts USING btree (workspace_id, (audience[1]));
CREATE INDEX contacts_workspace_id_id_idx ON public.contacts USING btree (workspace_id, id);
CREATE INDEX contacts_workspace_id_idx ON public.contacts USING btree (workspace_id) WHERE (audience[2] IS NOT NULL);
CREATE INDEX contacts_workspace_id_name_id_idx ON public.contacts USING btree (workspace_id, name COLLATE "C", id);
CREATE INDEX conversation_members_user_id_idx ON public.conversation_members USING btree (user_id);
CREATE INDEX conversations_workspace_id_audience_idx ON public.conversations USING btree (workspace_id, (audience[1]));
CREATE INDEX conversations_workspace_id_id_idx ON public.conversations USING btree (workspace_id, id);
CREATE INDEX conversations_workspace_id_idx ON public.conversations USING btree (workspace_id) WHERE (audience[2] IS NOT NULL);
CREATE INDEX custom_fields_workspace_id_audience_idx ON public.custom_fields USING btree (workspace_id, (audience[1]));
CREATE INDEX custom_fields_workspace_id_id_idx ON public.custom_fields USING btree (workspace_id, id);
CREATE INDEX custom_fields_workspace_id_idx ON public.custom_fields USING btree (workspace_id) WHERE (audience[2] IS NOT NULL);
CREATE INDEX device_reminders_session_id_idx ON public.device_reminders USING btree (session_id);
CREATE INDEX event_invitations_message_id_received_at_idx ON public.event_invitations USING btree (message_id, received_at);
CREATE INDEX events_meeting_id_idx ON public.events USING btree (meeting_id) WHERE (meeting_id IS NOT NULL);
CREATE INDEX events_organiser_id_idx ON public.events USING btree (organiser_id);
CREATE INDEX events_series_id_idx ON public.events USING btree (series_id) WHERE (series_id IS NOT NULL);
CREATE INDEX events_uid_idx ON public.events USING btree (uid);
CREATE INDEX events_workspace_id_audience_idx ON public.events USING btree (workspace_id, (audience[1]));
CREATE INDEX events_workspace_id_end_start_idx ON public.events USING btree (workspace_id, "end", start) WHERE (rule IS NULL);
CREATE INDEX events_workspace_id_id_idx ON public.events USING btree (workspace_id, id);
CREATE INDEX events_workspace_id_idx ON public.events USING btree (workspace_id) WHERE (audience[2] IS NOT NULL);
CREATE INDEX events_workspace_id_idx1 ON public.events USING btree (workspace_id) WHERE (rule IS NOT NULL);
CREATE INDEX files_folder_id_idx ON public.files USING btree (folder_id) WHERE is_folder;
CREATE INDEX files_folder_id_sort_key_id_idx ON public.files USING btree (folder_id, sort_key COLLATE "C", id);
CREATE INDEX files_owner_id_idx ON public.files USING btree (owner_id) WHERE (trash_state = 'direct'::text);
CREATE INDEX files_owner_id_name_folder_id_idx ON public.files USING btree (owner_id, name, folder_id);
CREATE INDEX files_owner_id_sort_key_id_idx ON public.files USING btree (owner_id, sort_key COLLATE "C", id) WHERE (folder_id IS NULL);
CREATE INDEX files_workspace_id_idx ON public.files USING btree (workspace_id) WHERE is_shared;
CREATE INDEX files_workspace_id_updated_at_id_idx ON public.files USING btree (workspace_id, updated_at, id);
CREATE INDEX forward_rules_workspace_id_audience_idx ON public.forward_rules USING btree (workspace_id, (audience[1]));
CREATE INDEX forward_rules_workspace_id_id_idx ON public.forward_rules USING btree (workspace_id, id);
CREATE INDEX forward_rules_workspace_id_idx ON public.forward_rules USING btree (workspace_id) WHERE (audience[2] IS NOT NULL);
CREATE INDEX idempotency_keys_workspace_id_created_at_idx ON public.idempotency_keys USING btree (workspace_id, created_at);
CREATE UNIQUE INDEX import_runs_workspace_id_idx ON public.import_runs USING btree (workspace_id) WHERE is_running;
CREATE INDEX mail_accounts_workspace_id_audience_idx ON public.mail_accounts USING btree (workspace_id, (audience[1]));
CREATE INDEX mail_accounts_workspace_id_id_idx ON public.mail_accounts USING btree (workspace_id, id);
CREATE INDEX mail_accounts_workspace_id_idx ON public.mail_accounts USING btree (workspace_id) WHERE (audience[2] IS NOT NULL);
CREATE INDEX mail_copies_owner_id_source_hash_idx ON public.mail_copies USING btree (owner_id, source_hash) WHERE (uid IS NULL);
CREATE INDEX mail_cursors_owner_id_idx ON public.mail_cursors USING btree (owner_id);
CREATE INDEX mail_folders_owner_id_idx ON public.mail_folders USING btree (owner_id);
CREATE INDEX mail_folders_workspace_id_audience_idx ON public.mail_folders USING btree (workspace_id, (audience[1]));
CREATE INDEX mail_folders_workspace_id_id_idx ON public.mail_folders USING btree (workspace_id, id);
CREATE INDEX mail_folders_workspace_id_idx ON public.mail_folders USING btree (workspace_id) WHERE (audience[2] IS NOT NULL);
CREATE INDEX mail_logins_workspace_id_idx ON public.mail_logins USING btree (workspace_id);
CREATE INDEX mail_messages_folder_received_at_id_idx ON public.mail_messages USING btree (folder, received_at, id);
CREATE INDEX mail_messages_owner_id_received_at_idx ON public.mail_messages USING btree (owner_id, received_at);
CREATE INDEX mail_messages_thread_id_idx ON public.mail_messages USING btree (thread_id);
CREATE INDEX meetings_host_id_idx ON public.meetings USING btree (host_id);
CREATE INDEX meetings_workspace_id_audience_idx ON public.meetings USING btree (workspace_id, (audience[1]));
CREATE INDEX meetings_workspace_id_id_idx ON public.meetings USING btree (workspace_id, id);
CREATE INDEX meetings_workspace_id_idx ON public.meetings USING btree (workspace_id) WHERE (audience[2] IS NOT NULL);
CREATE INDEX messages_conversation_id_created_at_idx ON public.messages USING btree (conversation_id, created_at) WHERE is_pinned;
CREATE INDEX messages_parent_id_sequence_idx ON public.messages USING btree (parent_id, sequence) WHERE (parent_id IS NOT NULL);
CREATE INDEX note_blocks_note_id_position_id_idx ON public.note_blocks USING btree (note_id, "position" COLLATE "C", id);
CREATE INDEX note_revisions_author_id_at_id_idx ON public.note_revisions USING btree (author_id, at, id) WHERE is_unread;
CREATE INDEX note_revisions_note_id_at_id_idx ON public.note_revisions USING btree (note_id, at, id);
CREATE INDEX notes_owner_id_idx ON public.notes USING btree (owner_id);
CREATE INDEX notes_workspace_id_audience_idx ON public.notes USING btree (workspace_id, (audience[1]));
CREATE INDEX notes_workspace_id_id_idx ON public.notes USING btree (workspace_id, id);
CREATE INDEX notes_workspace_id_idx ON public.notes USING btree (workspace_id) WHERE (audience[2] IS NOT NULL);
CREATE INDEX notification_settings_workspace_id_audience_idx ON public.notification_settings USING btree (workspace_id, (audience[1]));
CREATE INDEX notification_settings_workspace_id_id_idx ON public.notification_settings USING btree (workspace_id, id);
CREATE INDEX notification_settings_workspace_id_idx ON public.notification_settings USING btree (workspace_id) WHERE (audience[2] IS NOT NULL);
CREATE INDEX open_groups_workspace_id_audience_idx ON public.open_groups USING btree (workspace_id, (audience[1]));
CREATE INDEX open_groups_workspace_id_id_idx ON public.open_groups USING btree (workspace_id, id);
CREATE INDEX open_groups_workspace_id_idx ON public.open_groups USING btree (workspace_id) WHERE (audience[2] IS NOT NULL);
CREATE INDEX opportunities_company_id_idx ON public.opportunities USING btree (company_id);
CREATE INDEX opportunities_contact_ids_idx ON public.opportunities USING gin (contact_ids);
CREATE INDEX opportunities_owner_id_idx ON public.opportunities USING btree (owner_id);
CREATE INDEX opportunities_workspace_id_audience_idx ON public.opportunities USING btree (workspace_id, (audience[1]));
CREATE INDEX opportunities_workspace_id_id_idx ON public.opportunities USING btree (workspace_id, id);
CREATE INDEX opportunities_workspace_id_idx ON public.opportunities USING btree (workspace_id) WHERE (audience[2] IS NOT NULL);
CREATE INDEX opportunities_workspace_id_stage_sort_rank_idx ON public.opportunities USING btree (workspace_id, stage, sort_rank);
CREATE INDEX opportunity_contact_logs_opportunity_id_idx ON public.opportunity_contact_logs USING btree (opportunity_id);
CREATE INDEX opportunity_contact_logs_workspace_id_audience_idx ON public.opportunity_contact_logs USING btree (workspace_id, (audience[1]));
CREATE INDEX opportunity_contact_logs_workspace_id_id_idx ON public.opportunity_contact_logs USING btree (workspace_id, id);
CREATE INDEX opportunity_contact_logs_workspace_id_idx ON public.opportunity_contact_logs USING btree (workspace_id) WHERE (audience[2] IS NOT NULL);
CREATE INDEX pipelines_workspace_id_audience_idx ON public.pipelines USING btree (workspace_id, (audience[1]));
CREATE INDEX pipelines_workspace_id_id_idx ON public.pipelines USING btree (workspace_id, id);
CREATE INDEX pipelines_workspace_id_idx ON public.pipelines USING btree (workspace_id) WHERE (audience[2] IS NOT NULL);
CREATE INDEX presence_choices_workspace_id_audience_idx ON public.presence_choices USING btree (workspace_id, (audience[1]));
CREATE INDEX presence_choices_workspace_id_id_idx ON public.presence_choices USING btree (workspace_id, id);
CREATE INDEX presence_choices_workspace_id_idx ON public.presence_choices USING btree (workspace_id) WHERE (audience[2] IS NOT NULL);
CREATE INDEX push_tokens_user_id_idx ON public.push_tokens USING btree (user_id);
CREATE INDEX rate_limits_expire_idx ON public.rate_limits USING btree (expire);
CREATE INDEX reactions_conversation_id_created_at_idx ON public.reactions USING btree (conversation_id, created_at);
CREATE INDEX reactions_message_id_idx ON public.reactions USING btree (message_id);
CREATE INDEX read_markers_conversation_id_idx ON public.read_markers USING btree (conversation_id);
CREATE INDEX read_markers_workspace_id_audience_idx ON public.read_markers USING btree (workspace_id, (audience[1]));
CREATE INDEX read_markers_workspace_id_id_idx ON public.read_markers USING btree (workspace_id, id);
CREATE INDEX read_markers_workspace_id_idx ON public.read_markers USING btree (workspace_id) WHERE (audience[2] IS NOT NULL);
CREATE INDEX roles_workspace_id_audience_idx ON public.roles USING btree (workspace_id, (audience[1]));
CREATE INDEX roles_workspace_id_id_idx ON public.roles USING btree (workspace_id, id);
CREATE INDEX roles_workspace_id_idx ON public.roles USING btree (workspace_id) WHERE (audience[2] IS NOT NULL);
CREATE INDEX search_entries_tokens ON public.search_entries USING gin (tokens);
CREATE INDEX search_entries_workspace_id_kind_starts_at_row_id_idx ON public.search_entries USING btree (workspace_id, kind, starts_at NULLS FIRST, row_id);
CREATE INDEX sessions_user_id_idx ON public.sessions USING btree (user_id);
CREATE INDEX sessions_workspace_id_expires_at_idx ON public.sessions USING btree (workspace_id, expires_at);
CREATE INDEX sip_accounts_session_id_idx ON public.sip_accounts USING btree (session_id);
CREATE INDEX sip_accounts_workspace_id_idx ON public.sip_accounts USING btree (workspace_id);
CREATE INDEX tasks_assignee_id_idx ON public.tasks USING btree (assignee_id);
CREATE INDEX tasks_workspace_id_audience_idx ON public.tasks USING btree (workspace_id, (audience[1]));
CREATE INDEX tasks_workspace_id_column_sort_rank_idx ON public.tasks USING btree (workspace_id, "column", sort_rank);
CREATE INDEX tasks_workspace_id_id_idx ON public.tasks USING btree (workspace_id, id);
CREATE INDEX tasks_workspace_id_idx ON public.tasks USING btree (workspace_id) WHERE (audience[2] IS NOT NULL);
CREATE INDEX team_members_user_id_idx ON public.team_members USING btree (user_id);
CREATE INDEX team_members_workspace_id_audience_idx ON public.team_members USING btree (workspace_id, (audience[1]));
CREATE INDEX team_members_workspace_id_id_idx ON public.team_members USING btree (workspace_id, id);
CREATE INDEX team_members_workspace_id_idx ON public.team_members USING btree (workspace_id) WHERE (audience[2] IS NOT NULL);
CREATE INDEX teams_workspace_id_audience_idx ON public.teams USING btree (workspace_id, (audience[1]));
CREATE INDEX teams_workspace_id_id_idx ON public.teams USING btree (workspace_id, id);
CREATE INDEX teams_workspace_id_idx ON public.teams USING btree (workspace_id) WHERE (audience[2] IS NOT NULL);
CREATE INDEX thread_markers_member_id_idx ON public.thread_markers USING btree (member_id);
CREATE INDEX thread_markers_parent_id_idx ON public.thread_markers USING btree (parent_id);
CREATE INDEX thread_markers_user_id_unread_count_idx ON public.thread_markers USING btree (user_id, unread_count);
CREATE INDEX ticket_comments_ticket_id_idx ON public.ticket_comments USING btree (ticket_id);
CREATE INDEX ticket_comments_workspace_id_audience_idx ON public.ticket_comments USING btree (workspace_id, (audience[1]));
CREATE INDEX ticket_comments_workspace_id_id_idx ON public.ticket_comments USING btree (workspace_id, id);
CREATE INDEX ticket_comments_workspace_id_idx ON public.ticket_comments USING btree (workspace_id) WHERE (audience[2] IS NOT NULL);
CREATE INDEX tickets_assignee_id_idx ON public.tickets USING btree (assignee_id);
CREATE INDEX tickets_company_id_idx ON public.tickets USING btree (company_id);
CREATE INDEX tickets_requester_id_idx ON public.tickets USING btree (requester_id);
CREATE INDEX tickets_workspace_id_audience_idx ON public.tickets USING btree (workspace_id, (audience[1]));
CREATE INDEX tickets_workspace_id_id_idx ON public.tickets USING btree (workspace_id, id);
CREATE INDEX tickets_workspace_id_idx ON public.tickets USING btree (workspace_id) WHERE (audience[2] IS NOT NULL);
CREATE INDEX users_workspace_id_audience_idx ON public.users USING btree (workspace_id, (audience[1]));
CREATE INDEX users_workspace_id_id_idx ON public.users USING btree (workspace_id, id);
CREATE INDEX users_workspace_id_idx ON public.users USING btree (workspace_id) WHERE (audience[2] IS NOT NULL);
CREATE INDEX users_workspace_id_name_id_idx ON public.users USING btree (workspace_id, name COLLATE "C", id);
CREATE INDEX whole_row_workspace_id_audience_idx ON public.whole_row USING btree (workspace_id, (audience[1]));
CREATE INDEX whole_row_workspace_id_id_idx ON public.whole_row USING btree (workspace_id, id);
CREATE INDEX whole_row_workspace_id_idx ON public.whole_row USING btree (workspace_id) WHERE (audience[2] IS NOT NULL);
CREATE INDEX workspaces_workspace_id_audience_idx ON public.workspaces USING btree (workspace_id, (audience[1]));
CREATE INDEX workspaces_workspace_id_id_idx ON public.workspaces USING btree (workspace_id, id);
CREATE INDEX workspaces_workspace_id_idx ON public.workspaces USING btree (workspace_id) WHERE (audience[2] IS NOT NULL);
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
