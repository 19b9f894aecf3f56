import { formatCount } from '@tuckleaf/domain/format';
import {
  NOTEBOOK_FACETS,
  type NotebookFilter,
  type NotebookQuery,
} from '@tuckleaf/domain/notebook';
import { SPACING } from '@tuckleaf/theme';
import { FileDown } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { ResultCaption } from '../../components/ResultCaption';
import { TabHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { layout } from '../../theme/layout';
import { FacetChip } from './FacetChip';
import { useEntryCount } from './useNotebook';
import { useNotebookExport } from './useNotebookExport';

interface NotebookHeaderProps {
  query: NotebookQuery;
  typedText: string;
  onChangeText: (text: string) => void;
  onChangeFilter: (filter: NotebookFilter) => void;
}

export function NotebookHeader({
  query,
  typedText,
  onChangeText,
  onChangeFilter,
}: NotebookHeaderProps) {
  const { data: entryCount } = useEntryCount(query);
  const notebookExport = useNotebookExport();
  return (
    <View style={[layout.column, styles.header]}>
      <TabHeader title="Notebook">
        <IconButton
          label="Export all as Markdown"
          icon={FileDown}
          isDisabled={notebookExport.isPending}
          onPress={() => notebookExport.mutate(null)}
        />
      </TabHeader>
      <View style={styles.controls}>
        <SearchField
          label="Search notebook"
          placeholder="Highlights and notes"
          value={typedText}
          onChangeText={onChangeText}
        />
        <View style={layout.wrap}>
          {NOTEBOOK_FACETS.map((facet) => (
            <FacetChip key={facet} facet={facet} query={query} onChangeFilter={onChangeFilter} />
          ))}
        </View>
      </View>
      <ResultCaption
        text={entryCount === undefined ? 'Entries' : formatCount(entryCount, 'entry', 'entries')}
        isFinal={entryCount !== undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  controls: { gap: 6, marginTop: SPACING.xs },
});
