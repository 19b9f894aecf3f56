import { deleteSavedFilter } from '@tuckleaf/core/saved-filters';
import { applyFilter, describeFilter, type SavedFilter } from '@tuckleaf/domain/filters';
import { useUndoableEdit } from '@tuckleaf/state/library/useUndoableEdit';
import { Trash2 } from 'lucide-react-native';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { layout } from '../../../theme/layout';
import { useLibraryView } from '../useLibraryView';
import { useSavedFilters } from './useSavedFilters';

export function SavedFiltersSheet(props: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const [view, setView] = useLibraryView();
  const savedFilters = useSavedFilters();
  const runEdit = useUndoableEdit();

  function selectFilter({ filter }: SavedFilter) {
    setView(applyFilter(view, filter));
    props.onClose();
  }

  function deleteFilter(savedFilter: SavedFilter) {
    runEdit({
      message: `Deleted “${savedFilter.name}”`,
      write: (core) => deleteSavedFilter(core, savedFilter),
    });
    if (savedFilters.length === 1) props.onClose();
  }

  return (
    <Sheet {...props} title="Saved filters">
      <View>
        {savedFilters.map((savedFilter) => (
          <View key={savedFilter.name} style={layout.row}>
            <View style={layout.fill}>
              <ListRow
                label={savedFilter.name}
                description={describeFilter(savedFilter.filter)}
                accessory={null}
                onPress={() => selectFilter(savedFilter)}
              />
            </View>
            <IconButton
              label={`Delete ${savedFilter.name}`}
              icon={Trash2}
              tone="textMuted"
              onPress={() => deleteFilter(savedFilter)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}
