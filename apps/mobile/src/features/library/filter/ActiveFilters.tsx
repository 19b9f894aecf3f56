import { applyFilter, listFilterChips } from '@tuckleaf/domain/filters';
import { X } from 'lucide-react-native';
import { View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { layout } from '../../../theme/layout';
import { useLibraryView } from '../useLibraryView';
import { getChipState } from './chip-state';

export function ActiveFilters() {
  const [view, setView] = useLibraryView();
  return (
    <View style={layout.wrap}>
      {listFilterChips(view.filter).map((chip) => (
        <Chip
          key={chip.key}
          label={chip.label}
          labelContext="remove filter"
          state={getChipState(chip.mode)}
          trailingIcon={X}
          onPress={() => setView(applyFilter(view, chip.remainingFilter))}
        />
      ))}
    </View>
  );
}
