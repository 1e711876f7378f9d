import sql, { type Sql } from 'sql-template-tag';

export { sql, type Sql };

/** The right side of IN. It binds one parameter, so SQLite's parameter limit does not apply. */
export function toSqlList(values: string[]): Sql {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
