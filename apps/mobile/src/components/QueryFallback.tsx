import type { UseQueryResult } from '@tanstack/react-query';

import { ErrorState } from './ErrorState';
import { ScrollContent } from './Screen';
import { Skeleton } from './Skeleton';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'isError'> & { refetch: () => Promise<unknown> };
  errorTitle?: string;
}

/** The body of a screen whose query has no data yet: a skeleton, or the error with a retry. */
export function QueryFallback({ query, errorTitle }: QueryFallbackProps) {
  return (
    <ScrollContent>
      {query.isError ? (
        <ErrorState title={errorTitle} onRetry={() => void query.refetch()} />
      ) : (
        <Skeleton />
      )}
    </ScrollContent>
  );
}
