import { EMPTY_FILTER, listFilterChips } from '@tuckleaf/domain/filters';
import { formatStoryCount } from '@tuckleaf/domain/format';
import { useStoryCount } from '@tuckleaf/state/library/useLiveQuery';
import { Button, Dialog } from '@tuckleaf/web-ui';
import { SlidersHorizontal } from 'lucide-react';
import { useState } from 'react';

import chipStyles from '../../../components/Chip.module.css';
import type { LibraryControls } from '../useLibraryState';
import { FilterPanel } from './FilterPanel';

/** Opens the filters where the window is too narrow for the sidebar. */
export function FilterButton({ library: { query, setFilter } }: { library: LibraryControls }) {
  const [isOpen, setIsOpen] = useState(false);
  const { data: storyCount = 0 } = useStoryCount(query);
  const conditionCount = listFilterChips(query.filter).length;
  const closeDialog = () => setIsOpen(false);

  const actions = (
    <>
      <Button variant="secondary" onClick={() => setFilter(EMPTY_FILTER)}>
        Clear
      </Button>
      <Button onClick={closeDialog}>Show {formatStoryCount(storyCount)}</Button>
    </>
  );
  return (
    <>
      <button
        type="button"
        aria-haspopup="dialog"
        className={conditionCount > 0 ? chipStyles.include : chipStyles.chip}
        onClick={() => setIsOpen(true)}
      >
        <SlidersHorizontal aria-hidden size="1.2em" />
        Filter{conditionCount > 0 && ` · ${conditionCount}`}
      </button>
      {isOpen && (
        <Dialog title="Filter" isFullHeight actions={actions} onClose={closeDialog}>
          <FilterPanel query={query} onChange={setFilter} />
        </Dialog>
      )}
    </>
  );
}
