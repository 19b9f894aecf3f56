import sql, { type Sql } from 'sql-template-tag';

import type { SqlValue } from '../ports/sql-connection';
import type { SqlReader } from './database';

export function querySql<Row>(reader: SqlReader, statement: Sql): Promise<Row[]> {
  return reader.query<Row>(statement.sql, statement.values as SqlValue[]);
}

/** Returns the column `value` of `statement`. One JSON text is far cheaper to fetch than many rows. */
export async function queryValues<Value extends SqlValue>(
  reader: SqlReader,
  statement: Sql,
): Promise<Value[]> {
  const [row] = await querySql<{ valuesJson: string }>(
    reader,
    sql`SELECT json_group_array(value) AS valuesJson FROM (${statement})`,
  );
  return JSON.parse(row?.valuesJson ?? '[]') as Value[];
}

/** Builds the right side of `IN` with one parameter, whatever the number of `values`. */
export function buildValueList(values: readonly SqlValue[]): Sql {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
