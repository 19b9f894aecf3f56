import type { VersionReference } from '@tuckleaf/core/content';
import type { TextRange } from '@tuckleaf/domain';
import { SPACING } from '@tuckleaf/theme';
import { StyleSheet } from 'react-native';

import { AppList } from '../../components/AppList';
import { QueryFallback } from '../../components/QueryFallback';
import { AnnotationEditorProvider } from './AnnotationEditorProvider';
import { AnnotationRowView } from './AnnotationRowView';
import { useAnnotationRows } from './useAnnotationRows';

interface AnnotationListProps {
  version: VersionReference;
  /** The chapter that a new chapter note is offered for. */
  chapterIndex: number | null;
  onOpenPassage: (range: TextRange) => void;
}

/** All of a story's notes and highlights, as the body of a full-height sheet. */
export function AnnotationList({ version, chapterIndex, onOpenPassage }: AnnotationListProps) {
  const { query, list } = useAnnotationRows(version, { chapterIndex });
  return (
    <AnnotationEditorProvider version={version}>
      {list ? (
        <AppList
          data={list.rows}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          contentContainerStyle={styles.content}
          renderItem={({ item, index }) => (
            <AnnotationRowView row={item} index={index} onOpenPassage={onOpenPassage} />
          )}
        />
      ) : (
        <QueryFallback query={query} errorTitle="Couldn't load your notes" />
      )}
    </AnnotationEditorProvider>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter },
});
