// All times are epoch microseconds.
export const CREATE_CHAT_TABLES = `
  CREATE TABLE conversations (
    id TEXT PRIMARY KEY,
    membership TEXT NOT NULL,                -- JSON of the user's membership document
    read_at INTEGER NOT NULL DEFAULT 0,      -- read watermark; may be ahead of the membership's
    received_at INTEGER NOT NULL DEFAULT 0,  -- created_at of the newest stored peer message
    unread_count INTEGER NOT NULL DEFAULT 0,
    activity_at INTEGER NOT NULL DEFAULT 0,  -- sort key of the Chats list; 0 without messages
    history_boundary TEXT                    -- JSON key from which the stored thread has no gap
  );
  CREATE INDEX conversations_by_activity ON conversations (activity_at, id);
  CREATE INDEX conversations_with_unread ON conversations (id) WHERE unread_count > 0;
  CREATE INDEX conversations_with_pending_receipt ON conversations (id)
    WHERE received_at > membership ->> 'lastDeliveredAt' OR read_at > membership ->> 'lastReadAt';

  CREATE TABLE messages (
    local_order INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    conversation_id TEXT NOT NULL,
    sender_id TEXT NOT NULL,
    content TEXT NOT NULL,                   -- JSON of the fields that depend on the kind
    send_state TEXT NOT NULL,
    outbox_step TEXT,                        -- 'upload' or 'send'; NULL if never queued here
    failed_attempt_count INTEGER NOT NULL DEFAULT 0,
    queued_at INTEGER,                       -- device time, for display only
    created_at INTEGER,                      -- NULL until the server's copy has synced
    updated_at INTEGER
  );
  CREATE INDEX messages_by_thread ON messages (conversation_id, created_at, id);
  CREATE INDEX messages_by_sender ON messages (conversation_id, sender_id, created_at);
  CREATE INDEX messages_in_outbox ON messages (conversation_id) WHERE send_state = 'sending';

  CREATE TABLE sync_cursors (name TEXT PRIMARY KEY, value INTEGER NOT NULL)
`;
