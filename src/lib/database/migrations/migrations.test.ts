import { createFakeDatabaseFiles } from '@tests/support/fake-device/database-files';
import { range } from 'es-toolkit/math';

import { openDatabase } from '../database';
import { MIGRATIONS } from './index';

/** One row for each table, with the columns that the table had in its first version. */
const ROWS_BY_TABLE = {
  conversations: { id: 'a_b', membership: '{"isMuted":true,"pinnedAt":5}', read_at: 7 },
  messages: {
    id: 'message',
    conversation_id: 'a_b',
    sender_id: 'a',
    content: '{"kind":"text","body":"Hi"}',
    send_state: 'sending',
    outbox_step: 'send',
  },
  sync_cursors: { name: 'messages', value: 9 },
  contacts: { contact: '{"localName":"Mak"}' },
  cleared_unsynced_messages: { id: 'cleared' },
  orphaned_files: { object_path: 'message/a/file' },
  message_changes: { message_id: 'message', conversation_id: 'a_b', content: '{"body":"Hello"}' },
  hidden_messages: { message_id: 'hidden', conversation_id: 'a_b', created_at: 3, is_synced: 0 },
  visits: { id: 'visit', visit: '{"status":"requested"}' },
  discarded_messages: { id: 'discarded', tombstone: '{"kind":"deleted"}' },
};

test.each(range(1, MIGRATIONS.length))(
  'a database of version %i keeps its rows through the later migrations',
  async (version) => {
    const connection = await createFakeDatabaseFiles().open('test');
    await openDatabase(connection, MIGRATIONS.slice(0, version));
    const tables = await connection.getAllAsync(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
      [],
    );
    for (const { name } of tables) {
      const columnNames = Object.keys(ROWS_BY_TABLE[name]);
      await connection.runAsync(
        `INSERT INTO ${name} (${columnNames}) VALUES (${columnNames.map(() => '?')})`,
        Object.values(ROWS_BY_TABLE[name]),
      );
    }

    await openDatabase(connection, MIGRATIONS);

    expect.hasAssertions();
    for (const { name } of tables) {
      const rows = await connection.getAllAsync(`SELECT * FROM ${name}`, []);
      expect(rows).toMatchObject([ROWS_BY_TABLE[name]]);
    }
  },
);
