import { useNavigation } from '@react-navigation/native';
import type { VersionReference } from '@tuckleaf/core/content';
import { findCurrentVersion } from '@tuckleaf/core/versions';
import type { TextRange } from '@tuckleaf/domain';
import { formatNumber } from '@tuckleaf/domain/format';
import { useLocalQuery } from '@tuckleaf/state/useLocalQuery';
import { SPACING } from '@tuckleaf/theme';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { Sheet } from '../../components/Sheet';
import { Skeleton } from '../../components/Skeleton';
import { AnnotationEditorProvider } from './AnnotationEditorProvider';
import { AnnotationList } from './AnnotationList';
import { AnnotationRowView } from './AnnotationRowView';
import { useAnnotationRows } from './useAnnotationRows';

const MAX_ROWS_PER_GROUP = 4;

/** The first of a story's notes and highlights, for a scrolling screen. A sheet lists the rest. */
export function AnnotationsSection({ storyId }: { storyId: string }) {
  const { data: version } = useLocalQuery({
    queryKey: ['currentVersionReference', storyId],
    topics: ['versions'],
    queryFn: async (core) => ({
      storyId,
      versionId: (await findCurrentVersion(core.database, storyId))?.id ?? null,
    }),
  });
  if (!version) return null;
  return (
    <AnnotationEditorProvider version={version}>
      <AnnotationPreview version={version} />
    </AnnotationEditorProvider>
  );
}

function AnnotationPreview({ version }: { version: VersionReference }) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { query, list } = useAnnotationRows(version, {
    chapterIndex: null,
    maxRowsPerGroup: MAX_ROWS_PER_GROUP,
  });

  function openPassage(range: TextRange) {
    setIsSheetOpen(false);
    navigation.navigate('Reader', { storyId: version.storyId, target: { type: 'passage', range } });
  }

  return (
    <View>
      {query.isPending && <Skeleton rowCount={2} rowHeight={56} />}
      {query.isError && (
        <ErrorState title="Couldn't load your notes" onRetry={() => void query.refetch()} />
      )}
      {list?.rows.map((row, index) => (
        <AnnotationRowView key={row.key} row={row} index={index} onOpenPassage={openPassage} />
      ))}
      {list && list.hiddenCount > 0 && (
        <Button
          label={`Show all (${formatNumber(list.hiddenCount)} more)`}
          labelContext="notes and highlights"
          variant="secondary"
          onPress={() => setIsSheetOpen(true)}
          style={styles.showAllButton}
        />
      )}
      <Sheet isOpen={isSheetOpen} title="Notes" size="full" onClose={() => setIsSheetOpen(false)}>
        <AnnotationList version={version} chapterIndex={null} onOpenPassage={openPassage} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ showAllButton: { marginTop: SPACING.sm } });
