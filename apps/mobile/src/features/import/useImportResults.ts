import { keepPreviousData } from '@tanstack/react-query';
import {
  countImportJobs,
  countRetryableFailures,
  listImportJobs,
  type ImportCategory,
} from '@tuckleaf/core/imports';
import { useLocalQuery } from '@tuckleaf/state/useLocalQuery';
import { useState } from 'react';

const PAGE_SIZE = 25;

export function useImportResults() {
  const [view, setView] = useState<{ category: ImportCategory | null; limit: number }>({
    category: null,
    limit: PAGE_SIZE,
  });
  const query = useLocalQuery({
    queryKey: ['importResults', view],
    topics: ['imports', 'stories', 'versions'],
    gcTime: 0,
    placeholderData: keepPreviousData,
    async queryFn({ database }) {
      const [jobs, counts, retryableCount] = await Promise.all([
        listImportJobs(database, view),
        countImportJobs(database, 'all'),
        countRetryableFailures(database),
      ]);
      return { category: view.category, jobs, counts, retryableCount };
    },
  });

  return {
    query,
    selectCategory: (category: ImportCategory | null) => setView({ category, limit: PAGE_SIZE }),
    loadNextPage() {
      if (query.data?.jobs.length === view.limit) {
        setView({ ...view, limit: view.limit + PAGE_SIZE });
      }
    },
  };
}
