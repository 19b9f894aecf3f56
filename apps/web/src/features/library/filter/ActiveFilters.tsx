import { EMPTY_FILTER, listFilterChips, type StoryFilter } from '@tuckleaf/domain/filters';
import { Button } from '@tuckleaf/web-ui';
import { Check, Minus, X } from 'lucide-react';

import chipStyles from '../../../components/Chip.module.css';

export function ActiveFilters({
  filter,
  onChange,
}: {
  filter: StoryFilter;
  onChange: (filter: StoryFilter) => void;
}) {
  const chips = listFilterChips(filter);
  if (chips.length === 0) return null;

  return (
    <div role="group" aria-label="Active filters" className="cluster">
      {chips.map(({ key, label, mode, remainingFilter }) => {
        const ModeIcon = mode === 'include' ? Check : Minus;
        return (
          <button
            key={key}
            type="button"
            aria-label={`Remove filter: ${mode === 'exclude' ? 'without ' : ''}${label}`}
            className={chipStyles[mode]}
            onClick={() => onChange(remainingFilter)}
          >
            <ModeIcon aria-hidden size="1.2em" />
            {label}
            <X aria-hidden size="1.1em" />
          </button>
        );
      })}
      <Button variant="plain" size="compact" onClick={() => onChange(EMPTY_FILTER)}>
        Clear filters
      </Button>
    </div>
  );
}
