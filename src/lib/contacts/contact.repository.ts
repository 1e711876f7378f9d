import { chunk } from 'es-toolkit/array';

import type { Database } from '../database/database';
import { type Sql, sql } from '../database/sql';
import type { Contact } from './contact';

// A page is parsed in one JavaScript task.
const PAGE_SIZE = 200;

export interface ContactRepository {
  /** Lists are in the order given to replaceContacts. */
  listContacts: () => Promise<Contact[]>;
  listMatches: () => Promise<Contact[]>;
  replaceContacts: (contacts: Contact[]) => Promise<void>;
}

export function createContactRepository(database: Database): ContactRepository {
  async function queryContacts(condition: Sql, afterSortOrder = 0): Promise<Contact[]> {
    const rows = await database.query<{ sortOrder: number; contact: string }>(sql`
      SELECT sort_order AS sortOrder, contact FROM contacts
      WHERE sort_order > ${afterSortOrder} AND ${condition}
      ORDER BY sort_order LIMIT ${PAGE_SIZE}`);
    const contacts = rows.map(({ contact }) => JSON.parse(contact) as Contact);
    const lastRowOfFullPage = rows[PAGE_SIZE - 1];
    if (!lastRowOfFullPage) return contacts;
    return contacts.concat(await queryContacts(condition, lastRowOfFullPage.sortOrder));
  }

  return {
    listContacts: () => queryContacts(sql`TRUE`),
    listMatches: () => queryContacts(sql`contact ->> 'profile' IS NOT NULL`),
    replaceContacts: (contacts) =>
      database.write([
        sql`DELETE FROM contacts`,
        ...chunk(contacts, PAGE_SIZE).map(
          (page) => sql`
            INSERT INTO contacts (contact)
            SELECT value FROM json_each(${JSON.stringify(page)}) ORDER BY key`,
        ),
      ]),
  };
}
