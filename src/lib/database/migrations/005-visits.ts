export const CREATE_VISITS_TABLE = `
  CREATE TABLE visits (
    id TEXT PRIMARY KEY,
    visit TEXT NOT NULL  -- JSON of the newest version that this device has received
  )
`;
