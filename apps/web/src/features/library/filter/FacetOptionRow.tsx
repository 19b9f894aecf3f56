import { FILTER_MODE_LABELS, type FacetOption, type FilterMode } from '@tuckleaf/domain/filters';
import { formatNumber, formatStoryCount } from '@tuckleaf/domain/format';
import { clsx } from 'clsx';
import { Check, CircleMinus, Minus } from 'lucide-react';

import styles from './FacetOptionRow.module.css';

interface FacetOptionRowProps {
  option: FacetOption;
  onToggle: (mode: FilterMode) => void;
}

export function FacetOptionRow({
  option: { label, mode, storyCount },
  onToggle,
}: FacetOptionRowProps) {
  const countText = storyCount === null ? '' : `, ${formatStoryCount(storyCount)}`;
  return (
    <li className={clsx(styles.row, mode && styles[mode])}>
      <button
        type="button"
        aria-label={`${FILTER_MODE_LABELS.include} ${label}${countText}`}
        aria-pressed={mode === 'include'}
        className={styles.includeButton}
        onClick={() => onToggle('include')}
      >
        <span className={styles.mark}>
          {mode === 'include' && <Check aria-hidden strokeWidth={3} />}
          {mode === 'exclude' && <Minus aria-hidden strokeWidth={3} />}
        </span>
        <span className={styles.label}>{label}</span>
        {storyCount !== null && <span className="text-mono">{formatNumber(storyCount)}</span>}
      </button>
      <button
        type="button"
        aria-label={`${FILTER_MODE_LABELS.exclude} ${label}`}
        aria-pressed={mode === 'exclude'}
        title={FILTER_MODE_LABELS.exclude}
        className={styles.excludeButton}
        onClick={() => onToggle('exclude')}
      >
        <CircleMinus aria-hidden size="1.25em" />
      </button>
    </li>
  );
}
