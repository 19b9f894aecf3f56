import type { StorySummary } from '@tuckleaf/core/library';
import { describeStoryLength } from '@tuckleaf/domain/filters';
import { formatPercent, STATUS_LABELS } from '@tuckleaf/domain/format';

import type { TouchableProps } from '../../../components/Touchable';
import { FILE_MISSING_LABEL } from './StoryBadges';

export interface StoryControlProps {
  story: StorySummary;
  /** `undefined` outside selection mode. */
  isSelected: boolean | undefined;
  onOpen: (storyId: string) => void;
  onToggle: (storyId: string) => void;
}

function describeStory(story: StorySummary): string {
  const parts = [
    story.title,
    story.authors.length > 0 && `by ${story.authors.join(', ')}`,
    ...story.fandoms,
    describeStoryLength(story),
    STATUS_LABELS[story.status],
    formatPercent(story.overallPercent),
    story.hasUpdate && 'Updated',
    !story.hasFile && FILE_MISSING_LABEL,
  ];
  return parts.filter(Boolean).join(', ');
}

/** Returns what makes a card or a tile a button, or a checkbox in selection mode. */
export function getControlProps({
  story,
  isSelected,
  onOpen,
  onToggle,
}: StoryControlProps): TouchableProps {
  const isSelecting = isSelected !== undefined;
  return {
    label: describeStory(story),
    role: isSelecting ? 'checkbox' : 'button',
    'aria-checked': isSelected,
    onPress: () => (isSelecting ? onToggle(story.id) : onOpen(story.id)),
    onLongPress: () => onToggle(story.id),
  };
}
