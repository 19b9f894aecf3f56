import { applyFilter, EMPTY_FILTER, isSameFilter, listFilterChips } from '@tuckleaf/domain/filters';
import { BookmarkPlus, X } from 'lucide-react-native';
import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { layout } from '../../../theme/layout';
import { useLibraryView } from '../useLibraryView';
import { getChipState } from './chip-state';
import { SaveFilterSheet } from './SaveFilterSheet';
import { useSavedFilters } from './useSavedFilters';

export function ActiveFilters() {
  const [view, setView] = useLibraryView();
  const [isSaving, setIsSaving] = useState(false);
  const chips = listFilterChips(view.filter);
  const isSaved = useSavedFilters().some(({ filter }) => isSameFilter(filter, view.filter));

  return (
    <View style={layout.wrap}>
      {chips.map((chip) => (
        <Chip
          key={chip.key}
          label={chip.label}
          labelContext="remove filter"
          state={getChipState(chip.mode)}
          trailingIcon={X}
          onPress={() => setView(applyFilter(view, chip.remainingFilter))}
        />
      ))}
      {chips.length > 0 && !isSaved && (
        <Chip label="Save filter" icon={BookmarkPlus} onPress={() => setIsSaving(true)} />
      )}
      {chips.length > 1 && (
        <Chip label="Clear all" onPress={() => setView(applyFilter(view, EMPTY_FILTER))} />
      )}
      <SaveFilterSheet filter={view.filter} isOpen={isSaving} onClose={() => setIsSaving(false)} />
    </View>
  );
}
