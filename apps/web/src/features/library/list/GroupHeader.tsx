import { getGroupLabel, type StoryGroup } from '@tuckleaf/domain/filters';
import { formatNumber, formatStoryCount } from '@tuckleaf/domain/format';
import { clsx } from 'clsx';
import { ChevronDown, ChevronRight } from 'lucide-react';

import styles from './StoryList.module.css';

interface GroupHeaderProps {
  group: StoryGroup;
  isExpanded: boolean;
  onToggle: () => void;
}

export function GroupHeader({ group, isExpanded, onToggle }: GroupHeaderProps) {
  const Chevron = isExpanded ? ChevronDown : ChevronRight;
  const label = getGroupLabel(group);
  return (
    <h2 className={styles.group}>
      <button
        type="button"
        aria-label={`${label}, ${formatStoryCount(group.storyCount)}`}
        aria-expanded={isExpanded}
        onClick={onToggle}
      >
        <Chevron aria-hidden size={20} />
        {label}
        <span className={clsx('text-mono', styles.count)}>{formatNumber(group.storyCount)}</span>
      </button>
    </h2>
  );
}
