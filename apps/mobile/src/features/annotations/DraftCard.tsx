import { PencilLine } from 'lucide-react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { describeNoteTarget, getExcerpt } from './annotation-text';
import { AnnotationCard } from './AnnotationCard';
import { useAnnotationEditor } from './useAnnotationEditor';
import type { NoteDraft } from './useNoteDrafts';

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
