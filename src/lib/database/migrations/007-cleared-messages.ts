// Sync can deliver an own message before an earlier one of the peer. Advancing cleared_at to the own
// message would then clear the peer's message unseen.
export const REPLACE_CLEARED_MESSAGE_TRIGGERS = `
  DROP TRIGGER advance_cleared_at;

  -- Clearing a conversation also covers its discarded messages, which can still sync.
  ALTER TABLE discarded_messages ADD COLUMN conversation_id TEXT;

  -- An ignored row does not fire delete_discarded_message, so both triggers queue that deletion.
  -- A message that was cleared without a created_at is deleted for this user by its id.
  DROP TRIGGER hide_cleared_message;
  CREATE TRIGGER hide_cleared_message BEFORE INSERT ON messages
    WHEN NEW.id IN (SELECT id FROM cleared_unsynced_messages)
      AND NEW.created_at > (SELECT cleared_at FROM conversations WHERE id = NEW.conversation_id)
    BEGIN
      INSERT INTO message_changes (message_id, conversation_id, content)
        SELECT id, NEW.conversation_id, tombstone FROM discarded_messages WHERE id = NEW.id;
      DELETE FROM discarded_messages WHERE id = NEW.id;
      INSERT INTO hidden_messages (message_id, conversation_id, created_at, is_synced)
        VALUES (NEW.id, NEW.conversation_id, NEW.created_at, 0);
      SELECT RAISE(IGNORE);
    END;

  -- The last DELETE removes the outbox's row of a message that another device cleared.
  DROP TRIGGER ignore_cleared_message;
  CREATE TRIGGER ignore_cleared_message BEFORE INSERT ON messages
    WHEN NEW.created_at <= (SELECT cleared_at FROM conversations WHERE id = NEW.conversation_id)
    BEGIN
      INSERT INTO message_changes (message_id, conversation_id, content)
        SELECT id, NEW.conversation_id, tombstone FROM discarded_messages WHERE id = NEW.id;
      DELETE FROM discarded_messages WHERE id = NEW.id;
      DELETE FROM messages WHERE id = NEW.id;
      SELECT RAISE(IGNORE);
    END;

  -- A pending change stays, because it must still reach the peer.
  CREATE TRIGGER delete_rejected_change AFTER DELETE ON messages
    BEGIN DELETE FROM message_changes WHERE message_id = OLD.id AND status = 'rejected'; END
`;
