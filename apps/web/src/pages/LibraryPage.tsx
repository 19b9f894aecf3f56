import { useSearchIndexing } from '@tuckleaf/state/library/useSearchIndexing';
import { useSyncCounts } from '@tuckleaf/state/useSyncCounts';
import { clsx } from 'clsx';

import { PageHeading } from '../components/PageHeading';
import { SkipLink } from '../components/SkipLink';
import { useMediaQuery } from '../components/useMediaQuery';
import { EmptyLibrary } from '../features/library/EmptyLibrary';
import { FilterButton } from '../features/library/filter/FilterButton';
import { FilterPanel } from '../features/library/filter/FilterPanel';
import { LibrarySearch } from '../features/library/LibrarySearch';
import { LibraryToolbar } from '../features/library/LibraryToolbar';
import { StoryList } from '../features/library/list/StoryList';
import { useLibraryContent } from '../features/library/list/useLibraryContent';
import { useLibraryState } from '../features/library/useLibraryState';
import styles from './LibraryPage.module.css';

/** It stays mounted, with no content, behind other pages, so that Back finds its rows loaded. */
export function LibraryPage() {
  const library = useLibraryState();
  const content = useLibraryContent(library);
  const isWide = useMediaQuery('(min-width: 56em)');
  const isEmpty = useSyncCounts()?.storyCount === 0;
  const hasControls = library.isActive && !isEmpty;
  const hasSidebar = hasControls && isWide;
  useSearchIndexing();

  return (
    <div hidden={!library.isActive} className={clsx(styles.page, hasSidebar && styles.withSidebar)}>
      {library.isActive && <PageHeading title="Library" />}
      {library.isActive && (isEmpty ? <EmptyLibrary /> : <LibrarySearch library={library} />)}
      {hasSidebar && (
        <section aria-label="Filters" className={styles.sidebar}>
          <SkipLink targetId="stories" label="Skip the filters" />
          <FilterPanel
            query={library.query}
            isListLoading={content.isLoading}
            onChange={library.setFilter}
          />
        </section>
      )}
      <section aria-label="Stories" hidden={isEmpty} className="stack">
        {hasControls && (
          <LibraryToolbar library={library}>
            {!isWide && <FilterButton library={library} />}
          </LibraryToolbar>
        )}
        <div id="stories" tabIndex={-1}>
          {!isEmpty && <StoryList library={library} content={content} />}
        </div>
      </section>
    </div>
  );
}
