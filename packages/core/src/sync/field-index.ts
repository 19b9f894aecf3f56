import type { SqlReader } from '../database/database';
import { listFieldStates, type FieldState, type RecordKey } from './outbox-repository';

/** The local state of one record's fields, by field name. */
export type RecordFields = Partial<Record<string, FieldState>>;

export type GetRecordFields = (key: RecordKey) => RecordFields;

/** Reads the timestamps and outbox states of `keys` in one statement. */
export async function loadFieldIndex(
  reader: SqlReader,
  keys: readonly RecordKey[],
): Promise<GetRecordFields> {
  const fieldsByRecord = new Map<string, RecordFields>();
  for (const state of await listFieldStates(reader, keys)) {
    const fields = fieldsByRecord.get(state.type + state.id) ?? {};
    fields[state.field] = state;
    fieldsByRecord.set(state.type + state.id, fields);
  }
  return ({ type, id }) => fieldsByRecord.get(type + id) ?? {};
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function listIds(items: readonly { id: string }[]): string[] {
  return items.map((item) => item.id);
}
