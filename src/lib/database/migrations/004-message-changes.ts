export const CREATE_MESSAGE_CHANGE_TABLES = `
  -- An edit or a deletion for everyone that the server has not accepted.
  CREATE TABLE message_changes (
    message_id TEXT PRIMARY KEY,
    conversation_id TEXT NOT NULL,
    content TEXT NOT NULL,
    status TEXT NOT NULL DEFAULT 'pending'   -- or 'rejected'
  );

  -- The messages that the user deleted for themselves.
  CREATE TABLE hidden_messages (
    message_id TEXT PRIMARY KEY,
    conversation_id TEXT NOT NULL,
    created_at INTEGER NOT NULL,             -- of the message
    is_synced INTEGER NOT NULL
  );
  CREATE INDEX hidden_messages_by_thread ON hidden_messages (conversation_id, created_at);
  CREATE INDEX hidden_messages_unsynced ON hidden_messages (message_id) WHERE is_synced = 0
`;
