import type { AnnotatedHighlight } from '@tuckleaf/domain/reading';
import { COLOR_LABELS, getExcerpt } from '@tuckleaf/state/annotations/annotation-text';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { layout } from '../../theme/layout';
import { AnnotationCard } from './AnnotationCard';
import { HighlightQuote } from './HighlightQuote';
import { HighlightUnderline } from './HighlightUnderline';
import { describeNoteBody, NoteBody } from './NoteBody';
import { useAnnotationEditor } from './useAnnotationEditor';

interface HighlightCardProps extends AnnotatedHighlight {
  caption: string;
  onOpen?: () => void;
}

export function HighlightCard({ highlight, notes, caption, onOpen }: HighlightCardProps) {
  const { editHighlight } = useAnnotationEditor();
  const { id, color } = highlight;
  const excerpt = getExcerpt(highlight.quote);
  return (
    <AnnotationCard
      labelParts={[excerpt, ...notes.map(describeNoteBody), caption, COLOR_LABELS[color]]}
      editLabel={`Edit highlight, ${excerpt}`}
      onEdit={() => editHighlight(id)}
      onOpen={onOpen}
    >
      <HighlightQuote quote={excerpt} color={color} />
      {notes.map((note) => (
        <NoteBody key={note.id} note={note} />
      ))}
      <View style={layout.row}>
        <HighlightUnderline color={color} />
        <AppText variant="small" tone="textMuted" style={layout.shrink}>
          {caption}
        </AppText>
      </View>
    </AnnotationCard>
  );
}
