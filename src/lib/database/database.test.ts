import { createFakeDatabaseFiles } from '@tests/support/fake-device/database-files';

import { openDatabase } from './database';
import { sql } from './sql';

const CREATE_TABLE = 'CREATE TABLE notes (body TEXT NOT NULL)';
const ADD_COLUMN = 'ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 7';

test('applies only the migrations that the file lacks', async () => {
  const files = createFakeDatabaseFiles();
  const firstVersion = await openDatabase(await files.open('test'), [CREATE_TABLE]);
  await firstVersion.write([sql`INSERT INTO notes (body) VALUES ('Kept')`]);

  const secondVersion = await openDatabase(await files.open('test'), [CREATE_TABLE, ADD_COLUMN]);

  expect(await secondVersion.query(sql`SELECT * FROM notes`)).toEqual([{ body: 'Kept', rank: 7 }]);
});

test('rolls back a write when one statement fails', async () => {
  const database = await openDatabase(await createFakeDatabaseFiles().open('test'), [CREATE_TABLE]);

  await database
    .write([sql`INSERT INTO notes VALUES ('First')`, sql`INSERT INTO notes VALUES (NULL)`])
    .catch(() => {});

  expect(await database.query(sql`SELECT * FROM notes`)).toEqual([]);
});
