import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '@tuckleaf/api-client';
import type { StatsRange } from '@tuckleaf/domain/account';

/** Days start at midnight in this device's time zone. */
export function createStatsQuery(api: ApiClient, userId: string, range: StatsRange) {
  return queryOptions({
    queryKey: ['stats', userId, range],
    queryFn: () =>
      api.getStats({ range, timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone }),
    meta: { topics: ['sessions'] },
    staleTime: 0,
  });
}
