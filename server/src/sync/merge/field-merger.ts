import type { Field, MergeState } from '../records';

const MAX_TRACKED_CLIENTS = 16;

/** Orders two edits by timestamp. A tie is decided by value, so arrival order does not matter. */
export function isLaterEdit<Value>(incoming: Field<Value>, stored: Field<Value>): boolean {
  if (incoming.updatedAt !== stored.updatedAt) return incoming.updatedAt > stored.updatedAt;
  const isDefaultValue = incoming.updatedAt === 0;
  return !isDefaultValue && JSON.stringify(incoming.value) > JSON.stringify(stored.value);
}

/**
 * Merges the fields of one client's change into one record.
 *
 * A timestamp from the future is clamped to `now`, so a repeated request would look newer each
 * time. Repeats are therefore recognised by the unclamped timestamps, which only increase.
 */
export class FieldMerger {
  private readonly previousTimestamps: Record<string, number>;
  private readonly timestamps: Record<string, number>;

  constructor(
    readonly previousState: MergeState,
    readonly clientId: string,
    readonly now: number,
  ) {
    const client = previousState.clients.find((entry) => entry.clientId === clientId);
    this.previousTimestamps = client?.timestamps ?? {};
    this.timestamps = { ...this.previousTimestamps };
  }

  get isAuthor(): boolean {
    return this.previousState.authorId === this.clientId;
  }

  /** Returns the highest timestamp of `fieldName` in this client's earlier changes, or -1. */
  getPreviousTimestamp(fieldName: string): number {
    return this.previousTimestamps[fieldName] ?? -1;
  }

  /** Records `field` as received, and returns it with a clamped timestamp. */
  acceptField<Value>(fieldName: string, field: Field<Value>): Field<Value> {
    this.timestamps[fieldName] = Math.max(field.updatedAt, this.getPreviousTimestamp(fieldName));
    return { value: field.value, updatedAt: Math.min(field.updatedAt, this.now) };
  }

  /** Like `acceptField`, but returns `undefined` for an absent, repeated or outdated `field`. */
  acceptNewField<Value>(
    fieldName: string,
    field: Field<Value> | undefined,
  ): Field<Value> | undefined {
    if (!field || field.updatedAt <= this.getPreviousTimestamp(fieldName)) return undefined;
    return this.acceptField(fieldName, field);
  }

  /** Last writer wins. */
  mergeField<Value>(
    fieldName: string,
    stored: Field<Value>,
    incoming: Field<Value> | undefined,
  ): Field<Value> {
    const edit = this.acceptNewField(fieldName, incoming);
    return edit && isLaterEdit(edit, stored) ? edit : stored;
  }

  getState(update: Partial<MergeState> = {}): MergeState {
    const client = { clientId: this.clientId, timestamps: this.timestamps };
    const clients = [...this.previousState.clients];
    const index = clients.findIndex((entry) => entry.clientId === this.clientId);
    clients[index === -1 ? clients.length : index] = client;
    return { ...this.previousState, ...update, clients: clients.slice(-MAX_TRACKED_CLIENTS) };
  }
}
