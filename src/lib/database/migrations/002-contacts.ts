// One row per phone number of the address book.
export const CREATE_CONTACTS_TABLE = `
  CREATE TABLE contacts (
    sort_order INTEGER PRIMARY KEY,
    contact TEXT NOT NULL  -- JSON of the number, its local name and the matching profile
  )
`;
