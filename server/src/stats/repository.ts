import { and, eq, gte, lt } from 'drizzle-orm';

import { equalsAny, type Queryable } from '../database/connection';
import { syncRecord } from '../database/schema';
import { createKey } from '../sync/records';
import type { Activity } from './activity';
import type { Interval } from './period';

export async function loadActivity(
  database: Queryable,
  userId: string,
  { start, end }: Interval,
): Promise<Activity> {
  const { key, type, storyId, activityAt, record, fandoms } = syncRecord;
  const isOwned = eq(syncRecord.userId, userId);

  const sessionRows = await database
    .select({ record })
    .from(syncRecord)
    .where(and(isOwned, eq(type, 'session'), gte(activityAt, start)));
  const sessions = sessionRows.map((row) => row.record).filter((item) => item.type === 'session');

  const storyKeys = new Set(sessions.map((session) => createKey('story', session.storyId)));
  const storyRows = await database
    .select({ storyId, fandoms })
    .from(syncRecord)
    .where(and(isOwned, equalsAny(key, [...storyKeys])));

  return {
    sessions,
    fandomsByStoryId: new Map(storyRows.map((row) => [row.storyId, row.fandoms])),
    finishedStoryCount: await database.$count(
      syncRecord,
      and(isOwned, eq(type, 'story'), gte(activityAt, start), lt(activityAt, end)),
    ),
  };
}
