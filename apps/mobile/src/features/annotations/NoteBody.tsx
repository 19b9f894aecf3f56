import type { Note } from '@tuckleaf/domain';
import { getExcerpt } from '@tuckleaf/state/annotations/annotation-text';
import { GitCompareArrows } from 'lucide-react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';

const CONFLICT_LABEL = 'Conflict copy';

/** Returns the text of `NoteBody`, for an accessible name. */
export function describeNoteBody({ body, isConflictCopy }: Note): string {
  return isConflictCopy ? `${CONFLICT_LABEL}, ${getExcerpt(body)}` : getExcerpt(body);
}

export function NoteBody({ note }: { note: Note }) {
  return (
    <>
      {note.isConflictCopy && (
        <Badge label={CONFLICT_LABEL} icon={GitCompareArrows} tone="warning" />
      )}
      <AppText numberOfLines={8}>{getExcerpt(note.body)}</AppText>
    </>
  );
}
