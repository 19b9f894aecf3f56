import { setStoryStatus } from '@tuckleaf/core/library';
import { READING_STATUSES, type ReadingStatus, type Story } from '@tuckleaf/domain';
import { STATUS_LABELS } from '@tuckleaf/domain/format';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';

import { Chip } from '../../components/Chip';
import { ChipSection } from '../../components/ChipSection';
import { STATUS_APPEARANCES } from '../library/cards/StoryBadges';

export function StatusPicker({ story }: { story: Story }) {
  const setStatus = useLocalMutation((core, status: ReadingStatus) =>
    setStoryStatus(core, [story.id], status),
  );
  return (
    <ChipSection title="Status" role="radiogroup">
      {READING_STATUSES.map((status) => (
        <Chip
          key={status}
          role="radio"
          label={STATUS_LABELS[status]}
          icon={STATUS_APPEARANCES[status].icon}
          state={status === story.status ? 'selected' : 'default'}
          onPress={() => setStatus.mutate(status)}
        />
      ))}
    </ChipSection>
  );
}
