import type { Note } from '@tuckleaf/domain';

import { AppText } from '../../components/AppText';
import { AnnotationCard } from './AnnotationCard';
import { describeNoteBody, NoteBody } from './NoteBody';
import { useAnnotationEditor } from './useAnnotationEditor';

interface NoteCardProps {
  note: Note;
  caption?: string;
  onOpen?: () => void;
}

export function NoteCard({ note, caption = '', onOpen }: NoteCardProps) {
  const { editNote } = useAnnotationEditor();
  return (
    <AnnotationCard
      labelParts={[describeNoteBody(note), caption, !onOpen && 'edit note']}
      editLabel={`Edit note, ${caption}`}
      onEdit={() => editNote(note)}
      onOpen={onOpen}
    >
      <NoteBody note={note} />
      {caption !== '' && (
        <AppText variant="small" tone="textMuted">
          {caption}
        </AppText>
      )}
    </AnnotationCard>
  );
}
