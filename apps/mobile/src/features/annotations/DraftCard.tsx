import { describeNoteTarget, getExcerpt } from '@tuckleaf/state/annotations/annotation-text';
import type { NoteDraft } from '@tuckleaf/state/annotations/useNoteDrafts';
import { PencilLine } from 'lucide-react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { AnnotationCard } from './AnnotationCard';
import { useAnnotationEditor } from './useAnnotationEditor';

export function DraftCard({ draft }: { draft: NoteDraft }) {
  const { resumeDraft } = useAnnotationEditor();
  const label = `Draft · ${describeNoteTarget(draft.target)}`;
  const excerpt = getExcerpt(draft.body);
  return (
    <AnnotationCard
      labelParts={[label, excerpt]}
      editLabel="Edit draft"
      onEdit={() => resumeDraft(draft)}
    >
      <Badge label={label} icon={PencilLine} />
      <AppText numberOfLines={3}>{excerpt}</AppText>
    </AnnotationCard>
  );
}
