import type { ImportCategory, ImportCounts } from '@tuckleaf/core/imports';
import { SPACING } from '@tuckleaf/theme';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipBar } from '../../components/ChipBar';
import { layout } from '../../theme/layout';

const CATEGORIES: readonly ImportCategory[] = ['New', 'Updated', 'Failed', 'Unchanged', 'Waiting'];

interface CategoryChipsProps {
  counts: ImportCounts;
  /** `null` selects all. */
  selectedCategory: ImportCategory | null;
  onSelect: (category: ImportCategory | null) => void;
}

export function CategoryChips({ counts, selectedCategory, onSelect }: CategoryChipsProps) {
  const totalCount = CATEGORIES.reduce((sum, category) => sum + counts[category], 0);
  const categories = CATEGORIES.filter(
    (category) => counts[category] > 0 || category === selectedCategory,
  );

  return (
    <View role="radiogroup" aria-label="Outcome" style={[layout.column, styles.bar]}>
      <ChipBar>
        {[null, ...categories].map((category) => (
          <Chip
            key={category ?? 'All'}
            role="radio"
            label={category ?? 'All'}
            count={category === null ? totalCount : counts[category]}
            state={category === selectedCategory ? 'selected' : 'default'}
            onPress={() => onSelect(category)}
          />
        ))}
      </ChipBar>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingBottom: SPACING.xs } });
