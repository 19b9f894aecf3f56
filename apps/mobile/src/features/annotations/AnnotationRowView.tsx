import type { TextRange } from '@tuckleaf/domain';
import { describeNoteTarget } from '@tuckleaf/state/annotations/annotation-text';
import { SPACING } from '@tuckleaf/theme';
import { Plus } from 'lucide-react-native';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { AnnotationRow } from './annotation-rows';
import { DraftCard } from './DraftCard';
import { HighlightCard } from './HighlightCard';
import { NoteCard } from './NoteCard';
import { useAnnotationEditor } from './useAnnotationEditor';

interface AnnotationRowViewProps {
  row: AnnotationRow;
  onOpenPassage: (range: TextRange) => void;
}

export function AnnotationRowView({
  row,
  index,
  onOpenPassage,
}: AnnotationRowViewProps & { index: number }) {
  const spacing = row.type === 'heading' ? SPACING.gutter : SPACING.sm;
  return (
    <View style={index > 0 && { paddingTop: spacing }}>
      <RowContent row={row} onOpenPassage={onOpenPassage} />
    </View>
  );
}

function RowContent({ row, onOpenPassage }: AnnotationRowViewProps) {
  const { addNote } = useAnnotationEditor();
  const getOpener = (range: TextRange | null) => (range ? () => onOpenPassage(range) : undefined);

  switch (row.type) {
    case 'heading':
      return (
        <Section title={row.title}>
          {row.description && (
            <AppText variant="small" tone="textMuted">
              {row.description}
            </AppText>
          )}
        </Section>
      );
    case 'addNote':
      return (
        <RowCard>
          <ListRow
            label={`Add ${describeNoteTarget(row.target).toLowerCase()}`}
            icon={Plus}
            accessory={null}
            onPress={() => addNote(row.target)}
          />
        </RowCard>
      );
    case 'draft':
      return <DraftCard draft={row.draft} />;
    case 'note':
      return <NoteCard note={row.note} caption={row.caption} onOpen={getOpener(row.range)} />;
    case 'highlight':
      return <HighlightCard {...row.entry} caption={row.caption} onOpen={getOpener(row.range)} />;
  }
}
