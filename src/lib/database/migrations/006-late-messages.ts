// A write that was in flight, or whose acknowledgement was lost, can sync after the user has
// removed its message.
export const HANDLE_LATE_MESSAGES = `
  -- A discarded message that syncs has reached the peer, so it is deleted for everyone.
  CREATE TABLE discarded_messages (id TEXT PRIMARY KEY, tombstone TEXT NOT NULL);
  CREATE TRIGGER delete_discarded_message AFTER INSERT ON messages
    WHEN NEW.id IN (SELECT id FROM discarded_messages)
    BEGIN
      INSERT INTO message_changes (message_id, conversation_id, content)
        SELECT id, NEW.conversation_id, tombstone FROM discarded_messages WHERE id = NEW.id;
      UPDATE messages SET content = (SELECT tombstone FROM discarded_messages WHERE id = NEW.id)
        WHERE id = NEW.id;
      DELETE FROM discarded_messages WHERE id = NEW.id;
    END;

  -- Where advance_cleared_at does not apply, a cleared message is deleted for this user by its id.
  CREATE TRIGGER hide_cleared_message BEFORE INSERT ON messages
    WHEN NEW.id IN (SELECT id FROM cleared_unsynced_messages) AND EXISTS (
      SELECT 1 FROM messages
      WHERE conversation_id = NEW.conversation_id AND created_at <= NEW.created_at)
    BEGIN
      INSERT INTO hidden_messages (message_id, conversation_id, created_at, is_synced)
        VALUES (NEW.id, NEW.conversation_id, NEW.created_at, 0);
      DELETE FROM messages WHERE id = NEW.id;
      SELECT RAISE(IGNORE);
    END
`;
