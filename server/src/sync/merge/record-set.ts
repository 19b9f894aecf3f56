import type { Tier } from '../../account/schemas';
import {
  createKey,
  getKey,
  getRecordType,
  getStoryId,
  type MergeState,
  type RecordOf,
  type RecordType,
  type StoredRecord,
  type SyncChange,
  type SyncRecord,
  type Tombstone,
} from '../records';

export interface SyncCounters {
  /** The highest `changedAt` of the account's records. */
  clock: number;
  syncedStoryCount: number;
  suspendedStoryCount: number;
  /** Includes tombstones. */
  recordCount: number;
}

export interface SyncAccount extends SyncCounters {
  tier: Tier;
}

/** What a store must do, atomically and in this order. */
export interface WritePlan {
  /** Delete the children of these stories, and subtract their number from `recordCount`. */
  purgedStoryIds: string[];
  writes: StoredRecord[];
  counters: SyncCounters;
}

/** The records that one transaction has loaded, and the writes that it has made to them. */
export class RecordSet {
  readonly tier: Tier;
  readonly counters: SyncCounters;
  /** Later than every stored timestamp, even if this instance's clock is behind another's. */
  readonly now: number;
  private readonly records: Map<string, StoredRecord>;
  private readonly writes = new Map<string, StoredRecord>();
  private readonly purgedStoryIds: string[] = [];

  constructor(
    account: SyncAccount,
    storedRecords: StoredRecord[],
    currentTime: number,
    private readonly recordLimit = Infinity,
  ) {
    const { tier, clock, syncedStoryCount, suspendedStoryCount, recordCount } = account;
    this.tier = tier;
    this.counters = { clock, syncedStoryCount, suspendedStoryCount, recordCount };
    this.now = Math.max(currentTime, clock + 1);
    this.records = new Map(storedRecords.map((stored) => [getKey(stored.record), stored]));
  }

  get isFull(): boolean {
    return this.counters.recordCount >= this.recordLimit;
  }

  findByKey(key: string): SyncRecord | undefined {
    return this.records.get(key)?.record;
  }

  findRecord<Type extends RecordType>(type: Type, id: string) {
    return this.findByKey(createKey(type, id)) as RecordOf<Type> | Tombstone | undefined;
  }

  listRecords<Type extends RecordType>(type: Type): RecordOf<Type>[] {
    return [...this.records.values()]
      .map(({ record }) => record)
      .filter((record): record is RecordOf<Type> => record.type === type);
  }

  getMergeState(record: SyncChange): MergeState {
    return this.records.get(getKey(record))?.mergeState ?? { clients: [] };
  }

  /** Writes `record` with the next value of the account's clock, unless nothing changed. */
  saveRecord(record: SyncRecord, mergeState = this.getMergeState(record)): void {
    const key = getKey(record);
    const previous = this.records.get(key);
    if (previous) {
      const previousJson = JSON.stringify([previous.record, previous.mergeState]);
      if (previousJson === JSON.stringify([record, mergeState])) return;
      this.countStory(previous.record, -1);
    } else {
      this.counters.recordCount += 1;
    }
    this.countStory(record, 1);
    this.counters.clock = Math.max(this.now, this.counters.clock + 1);
    const stored = { record, mergeState, changedAt: this.counters.clock };
    this.records.set(key, stored);
    this.writes.set(key, stored);
  }

  hasChangesAfter(storyId: string, cursor: number): boolean {
    return [...this.records.values()].some(
      ({ record, changedAt }) => changedAt > cursor && getStoryId(record) === storyId,
    );
  }

  purgeChildren(storyId: string): void {
    this.purgedStoryIds.push(storyId);
    for (const [key, { record }] of this.records) {
      if (getStoryId(record) === storyId && getRecordType(record) !== 'story') {
        this.records.delete(key);
      }
    }
  }

  getWritePlan(): WritePlan {
    return {
      purgedStoryIds: this.purgedStoryIds,
      writes: [...this.writes.values()],
      counters: this.counters,
    };
  }

  private countStory(record: SyncRecord, increment: number): void {
    if (record.type !== 'story') return;
    this.counters[record.isSuspended ? 'suspendedStoryCount' : 'syncedStoryCount'] += increment;
  }
}
