import {
  applySort,
  findIncludedSeries,
  getDefaultSort,
  getStoryOrder,
  GROUP_FACET_LABELS,
  GROUP_FACETS,
  SORT_DIRECTION_OPTIONS,
  SORT_FIELD_LABELS,
  SORT_FIELDS,
  type StoryOrder,
} from '@tuckleaf/domain/filters';
import { formatStoryCount } from '@tuckleaf/domain/format';
import { useStoryCount } from '@tuckleaf/state/library/useLiveQuery';
import { IconButton } from '@tuckleaf/web-ui';
import { clsx } from 'clsx';
import { ArrowUpDown, Layers, LayoutGrid, List } from 'lucide-react';
import type { ReactNode } from 'react';

import { SelectChip } from '../../components/SelectChip';
import { useSyncState } from '../account/useAccount';
import { ActiveFilters } from './filter/ActiveFilters';
import styles from './LibraryToolbar.module.css';
import type { LibraryControls } from './useLibraryState';

const GROUP_OPTIONS = [
  { value: null, label: 'No groups' },
  ...GROUP_FACETS.map((value) => ({
    value,
    label: `By ${GROUP_FACET_LABELS[value].toLowerCase()}`,
  })),
];

export function LibraryToolbar({
  library,
  children,
}: {
  library: LibraryControls;
  children: ReactNode;
}) {
  const { view, query, setView, setFilter } = library;
  const { data: storyCount } = useStoryCount(query);
  const isFirstSync = useSyncState().account.lastSyncAt === null;
  const order = getStoryOrder(view);
  const isGrid = view.layout === 'grid';
  const sortFields: StoryOrder['field'][] = [...SORT_FIELDS];
  if (findIncludedSeries(view.filter) !== null) sortFields.unshift('seriesPart');

  function selectSortField(field: StoryOrder['field']) {
    setView(
      field === 'seriesPart'
        ? { ...view, prefersPartOrder: true }
        : applySort(view, getDefaultSort(field)),
    );
  }

  return (
    <>
      <div className={clsx('cluster', styles.toolbar)}>
        <p role="status" className={clsx('text-caption', styles.count)}>
          {storyCount !== undefined &&
            formatStoryCount(storyCount) + (isFirstSync ? ' so far' : '')}
        </p>
        <div className={clsx('cluster', styles.chips)}>
          {children}
          <SelectChip
            label="Sort by"
            icon={ArrowUpDown}
            options={sortFields.map((value) => ({ value, label: SORT_FIELD_LABELS[value] }))}
            value={order.field}
            onChange={selectSortField}
          />
          {order.field !== 'seriesPart' && (
            <SelectChip
              label="Sort direction"
              options={SORT_DIRECTION_OPTIONS[order.field]}
              value={order.direction}
              onChange={(direction) => setView(applySort(view, { ...order, direction }))}
            />
          )}
          <SelectChip
            label="Group by"
            icon={Layers}
            options={GROUP_OPTIONS}
            value={view.groupBy}
            onChange={(groupBy) => setView({ ...view, groupBy })}
          />
        </div>
        <IconButton
          label={isGrid ? 'Show as list' : 'Show as grid'}
          icon={isGrid ? List : LayoutGrid}
          onClick={() => setView({ ...view, layout: isGrid ? 'list' : 'grid' })}
        />
      </div>
      <ActiveFilters filter={view.filter} onChange={setFilter} />
    </>
  );
}
