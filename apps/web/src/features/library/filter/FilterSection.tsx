import { ChevronDown, ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';

import styles from './FilterPanel.module.css';

interface FilterSectionProps {
  title: string;
  isExpanded?: boolean;
  /** Without it, the section cannot be collapsed. */
  onToggle?: () => void;
  children: ReactNode;
}

export function FilterSection({
  title,
  isExpanded = true,
  onToggle,
  children,
}: FilterSectionProps) {
  const Chevron = isExpanded ? ChevronDown : ChevronRight;
  return (
    <div role="group" aria-label={title} className={styles.section}>
      <h2 className="text-caption">
        {onToggle ? (
          <button
            type="button"
            aria-expanded={isExpanded}
            className={styles.title}
            onClick={onToggle}
          >
            {title}
            <Chevron aria-hidden size={16} />
          </button>
        ) : (
          <span className={styles.title}>{title}</span>
        )}
      </h2>
      {isExpanded && <div className={styles.content}>{children}</div>}
    </div>
  );
}
