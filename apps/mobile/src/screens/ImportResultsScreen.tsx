import { QueryFallback } from '../components/QueryFallback';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { CategoryChips } from '../features/import/CategoryChips';
import { ImportJobList } from '../features/import/ImportJobList';
import { NoImportResults } from '../features/import/NoImportResults';
import { useImportResults } from '../features/import/useImportResults';

export function ImportResultsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Import Results" />
      <ImportResults />
    </Screen>
  );
}

function ImportResults() {
  const { query, selectCategory, loadNextPage } = useImportResults();
  if (!query.data) return <QueryFallback query={query} errorTitle="Couldn't load your imports" />;

  const { category, jobs, counts, retryableCount } = query.data;
  if (jobs.length === 0 && category === null) return <NoImportResults isFiltered={false} />;
  return (
    <>
      <CategoryChips counts={counts} selectedCategory={category} onSelect={selectCategory} />
      {jobs.length === 0 ? (
        <NoImportResults isFiltered />
      ) : (
        <ImportJobList
          key={category}
          jobs={jobs}
          retryableCount={retryableCount}
          onEndReached={loadNextPage}
        />
      )}
    </>
  );
}
