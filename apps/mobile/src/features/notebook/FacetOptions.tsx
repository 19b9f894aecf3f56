import type { NotebookOption } from '@tuckleaf/core/notebook';
import type { HighlightColor } from '@tuckleaf/domain';
import { matchesSearchText } from '@tuckleaf/domain/filters';
import { formatNumber } from '@tuckleaf/domain/format';
import type { NotebookFacet, NotebookQuery } from '@tuckleaf/domain/notebook';
import { RADIUS, SPACING } from '@tuckleaf/theme';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppList } from '../../components/AppList';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { SearchField } from '../../components/SearchField';
import { useTheme } from '../../theme/useTheme';
import { HighlightUnderline } from '../annotations/HighlightUnderline';
import { useNotebookOptions } from './useNotebook';

interface OptionsProps {
  facet: NotebookFacet;
  query: NotebookQuery;
  onSelect: (option: NotebookOption) => void;
}

function getRowProps(option: NotebookOption, onSelect: OptionsProps['onSelect']) {
  const value = formatNumber(option.entryCount);
  return { label: option.label, value, onPress: () => onSelect(option) };
}

function NoOptions() {
  return (
    <AppText tone="textMuted" style={styles.message}>
      Nothing matches. Change the search, or remove another filter.
    </AppText>
  );
}

export function ColorOptions({ facet, query, onSelect }: OptionsProps) {
  const { highlights } = useTheme();
  const options = useNotebookOptions(query, facet);
  if (!options.data) return <QueryFallback query={options} />;
  if (options.data.length === 0) return <NoOptions />;
  return (
    <View>
      {options.data.map((option) => {
        const color = option.value as HighlightColor;
        const swatch = (
          <View style={[styles.swatch, { backgroundColor: highlights[color] }]}>
            <HighlightUnderline color={color} />
          </View>
        );
        return <ListRow key={color} {...getRowProps(option, onSelect)} accessory={swatch} />;
      })}
    </View>
  );
}

export function SearchableOptions({ facet, query, onSelect }: OptionsProps) {
  const [nameText, setNameText] = useState('');
  const options = useNotebookOptions(query, facet);
  const fieldLabel = `Find a ${facet}`;
  if (!options.data) return <QueryFallback query={options} />;
  return (
    <>
      <View style={styles.gutters}>
        <SearchField
          label={fieldLabel}
          placeholder={fieldLabel}
          value={nameText}
          onChangeText={setNameText}
        />
      </View>
      <AppList
        data={options.data.filter(({ label }) => !nameText || matchesSearchText(label, nameText))}
        keyExtractor={({ value }) => value}
        renderItem={({ item }) => <ListRow {...getRowProps(item, onSelect)} accessory={null} />}
        ListEmptyComponent={NoOptions}
        contentContainerStyle={styles.gutters}
      />
    </>
  );
}

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: SPACING.gutter },
  message: { paddingVertical: SPACING.lg },
  swatch: { padding: SPACING.md, borderRadius: RADIUS.cover },
});
