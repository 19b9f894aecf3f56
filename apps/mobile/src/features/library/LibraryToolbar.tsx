import {
  getStoryOrder,
  GROUP_FACET_LABELS,
  GROUP_FACETS,
  SORT_FIELD_LABELS,
} from '@tuckleaf/domain/filters';
import { ArrowUpDown, Layers, ListFilter, SlidersHorizontal } from 'lucide-react-native';
import { useState } from 'react';

import { ActionSheet } from '../../components/ActionSheet';
import { Chip } from '../../components/Chip';
import { ChipBar } from '../../components/ChipBar';
import { FilterSheet } from './filter/FilterSheet';
import { SavedFiltersSheet } from './filter/SavedFiltersSheet';
import { useSavedFilters } from './filter/useSavedFilters';
import { SortSheet } from './SortSheet';
import { useLibraryView } from './useLibraryView';

type SheetName = 'filter' | 'sort' | 'group' | 'savedFilters';

export function LibraryToolbar({ searchText }: { searchText: string }) {
  const [view, setView] = useLibraryView();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const savedFilters = useSavedFilters();
  const getSheetProps = (name: SheetName) => ({
    isOpen: openSheet === name,
    onClose: () => setOpenSheet(null),
  });

  const groupActions = [null, ...GROUP_FACETS].map((groupBy) => ({
    label: groupBy === null ? 'No groups' : GROUP_FACET_LABELS[groupBy],
    isSelected: groupBy === view.groupBy,
    onPress: () => setView({ ...view, groupBy }),
  }));

  return (
    <>
      <ChipBar>
        <Chip label="Filter" icon={SlidersHorizontal} onPress={() => setOpenSheet('filter')} />
        <Chip
          label={SORT_FIELD_LABELS[getStoryOrder(view).field]}
          labelContext="Sort"
          icon={ArrowUpDown}
          onPress={() => setOpenSheet('sort')}
        />
        <Chip
          label={
            view.groupBy === null
              ? 'Group by'
              : `By ${GROUP_FACET_LABELS[view.groupBy].toLowerCase()}`
          }
          labelContext={view.groupBy === null ? undefined : 'Group by'}
          icon={Layers}
          onPress={() => setOpenSheet('group')}
        />
        {savedFilters.length > 0 && (
          <Chip
            label="Saved filters"
            icon={ListFilter}
            onPress={() => setOpenSheet('savedFilters')}
          />
        )}
      </ChipBar>
      <FilterSheet {...getSheetProps('filter')} searchText={searchText} />
      <SortSheet {...getSheetProps('sort')} />
      <ActionSheet {...getSheetProps('group')} title="Group by" actions={groupActions} />
      <SavedFiltersSheet {...getSheetProps('savedFilters')} />
    </>
  );
}
