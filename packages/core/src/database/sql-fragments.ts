import sql, { type Sql } from 'sql-template-tag';

import type { SqlReader } from '../database/database';
import type { SqlValue } from '../ports/sql-connection';

export type { Sql };

export function querySql<Row>(reader: SqlReader, statement: Sql): Promise<Row[]> {
  return reader.query<Row>(statement.sql, statement.values as SqlValue[]);
}

/** Builds the right side of `IN` with one parameter, whatever the number of `values`. */
export function buildValueList(values: readonly SqlValue[]): Sql {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
