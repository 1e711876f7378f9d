export const ADD_CHAT_SETTINGS_AND_SEARCH = `
  -- JSON of the settings that the server has not acknowledged. NULL if no write is pending.
  ALTER TABLE conversations ADD COLUMN pending_settings TEXT;
  -- The watermark of deleted messages. It may be ahead of the membership's.
  ALTER TABLE conversations ADD COLUMN cleared_at INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE conversations ADD COLUMN is_muted INTEGER
    AS (IFNULL(pending_settings ->> 'isMuted', membership ->> 'isMuted'));
  ALTER TABLE conversations ADD COLUMN pinned_at INTEGER
    AS (IFNULL(pending_settings ->> 'pinnedAt', membership ->> 'pinnedAt'));
  CREATE INDEX conversations_by_list_order ON conversations (pinned_at, activity_at, id);
  CREATE INDEX conversations_with_pending_settings ON conversations (id)
    WHERE pending_settings IS NOT NULL;

  -- The DELETE removes the outbox's row of a message that was cleared before it synced.
  CREATE TRIGGER ignore_cleared_message BEFORE INSERT ON messages
    WHEN NEW.created_at <= (SELECT cleared_at FROM conversations WHERE id = NEW.conversation_id)
    BEGIN DELETE FROM messages WHERE id = NEW.id; SELECT RAISE(IGNORE); END;

  -- The user's messages that were cleared without a created_at. If the server has one, cleared_at
  -- advances to it, unless that would also clear an earlier message that arrived in the meantime.
  CREATE TABLE cleared_unsynced_messages (id TEXT PRIMARY KEY);
  CREATE TRIGGER advance_cleared_at BEFORE INSERT ON messages
    WHEN NEW.id IN (SELECT id FROM cleared_unsynced_messages) AND NOT EXISTS (
      SELECT 1 FROM messages
      WHERE conversation_id = NEW.conversation_id AND created_at <= NEW.created_at)
    BEGIN
      UPDATE conversations
        SET cleared_at = NEW.created_at, pending_settings = IFNULL(pending_settings, '{}')
        WHERE id = NEW.conversation_id AND cleared_at < NEW.created_at;
      SELECT RAISE(IGNORE);
    END;

  -- Attachments that no message refers to, and whose files may still be on the device.
  CREATE TABLE orphaned_files (object_path TEXT NOT NULL);
  CREATE TRIGGER record_orphaned_file_on_delete AFTER DELETE ON messages
    WHEN OLD.content ->> '$.attachment.objectPath' IS NOT NULL
    BEGIN INSERT INTO orphaned_files VALUES (OLD.content ->> '$.attachment.objectPath'); END;
  CREATE TRIGGER record_orphaned_file_on_update AFTER UPDATE OF content ON messages
    WHEN OLD.content ->> '$.attachment.objectPath' IS NOT NULL
      AND NEW.content ->> '$.attachment.objectPath' IS NULL
    BEGIN INSERT INTO orphaned_files VALUES (OLD.content ->> '$.attachment.objectPath'); END;

  -- The searchable text of content after foldText. NULL until the app has computed it.
  ALTER TABLE messages ADD COLUMN search_text TEXT;
  CREATE INDEX messages_without_search_text ON messages (local_order) WHERE search_text IS NULL;
  CREATE TRIGGER reset_search_text AFTER UPDATE OF content ON messages
    BEGIN UPDATE messages SET search_text = NULL WHERE local_order = NEW.local_order; END
`;
