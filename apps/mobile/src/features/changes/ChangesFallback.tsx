import type { UseQueryResult } from '@tanstack/react-query';
import { VersionError } from '@tuckleaf/core/versions';
import { FileX } from 'lucide-react-native';

import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { ScrollContent } from '../../components/Screen';

/** Like `QueryFallback`, but offers no retry for a missing version or file. */
export function ChangesFallback({ query }: { query: UseQueryResult }) {
  if (!(query.error instanceof VersionError)) {
    return <QueryFallback query={query} errorTitle="Couldn't compare these versions" />;
  }
  return (
    <ScrollContent>
      <EmptyState
        icon={FileX}
        title="A version is missing"
        message="One of these versions is no longer on this device. Import its EPUB again to compare them."
      />
    </ScrollContent>
  );
}
