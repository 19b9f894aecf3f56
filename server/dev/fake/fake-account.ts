import { v4 as createUuid } from 'uuid';

import { toAccountDetails, type AccountDetails, type Tier } from '../../src/account/schemas';
import { getActivityTime, getFandoms, type Activity } from '../../src/stats/activity';
import { isWithin, type Interval } from '../../src/stats/period';
import { planPush } from '../../src/sync/merge/plan-push';
import type { SyncAccount, SyncCounters, WritePlan } from '../../src/sync/merge/record-set';
import { planStoryLimit } from '../../src/sync/merge/plan-stories';
import { readPage, type PageSource } from '../../src/sync/pages';
import { getKey, getRecordType, getStoryId, type StoredRecord } from '../../src/sync/records';
import type { PullPage, PullQuery, PushRequest, PushResult } from '../../src/sync/schemas';

/** One account's records in memory, merged and paged by the server's own functions. */
export class FakeAccount {
  readonly userId = createUuid();
  readonly receipts = new Set<string>();
  private tier: Tier = 'free';
  private counters: SyncCounters = {
    clock: 0,
    syncedStoryCount: 0,
    suspendedStoryCount: 0,
    recordCount: 0,
  };
  private readonly records = new Map<string, StoredRecord>();

  constructor(
    readonly email: string,
    private readonly recordLimit: number,
  ) {}

  getDetails(): AccountDetails {
    return toAccountDetails({ userId: this.userId, email: this.email, ...this.getSyncAccount() });
  }

  listRecords(): StoredRecord[] {
    return [...this.records.values()].sort((first, second) => first.changedAt - second.changedAt);
  }

  getActivity(period: Interval): Activity {
    const records = this.listRecords().map(({ record }) => record);
    const stories = records.filter((record) => record.type === 'story');
    return {
      sessions: records.filter((record) => record.type === 'session'),
      fandomsByStoryId: new Map(stories.map((story) => [story.id, getFandoms(story)])),
      finishedStoryCount: stories.filter((story) => isWithin(getActivityTime(story), period))
        .length,
    };
  }

  setTier(tier: Tier, now: number): void {
    this.tier = tier;
    this.executeWritePlan(planStoryLimit(this.getSyncAccount(), this.listRecords(), now));
  }

  pushChanges(request: PushRequest, now: number): PushResult {
    const { plan, result } = planPush(
      this.getSyncAccount(),
      this.listRecords(),
      request,
      now,
      this.recordLimit,
    );
    this.executeWritePlan(plan);
    return result;
  }

  pullChanges(query: PullQuery): Promise<PullPage> {
    const source: PageSource = {
      listChanged: (since, limit, types) => {
        const rows = this.listRecords().filter(
          ({ record, changedAt }) =>
            changedAt > since && (!types || types.includes(getRecordType(record))),
        );
        return Promise.resolve(rows.slice(0, limit));
      },
      listByKeys: (keys) => Promise.resolve(keys.flatMap((key) => this.records.get(key) ?? [])),
    };
    return readPage(source, query);
  }

  private getSyncAccount(): SyncAccount {
    return { tier: this.tier, ...this.counters };
  }

  private executeWritePlan({ purgedStoryIds, writes, counters }: WritePlan): void {
    for (const [key, { record }] of this.records) {
      if (purgedStoryIds.includes(getStoryId(record) ?? '')) this.records.delete(key);
    }
    for (const stored of writes) this.records.set(getKey(stored.record), stored);
    this.counters = { ...counters, recordCount: this.records.size };
  }
}
