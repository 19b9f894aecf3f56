import { READING_STATUSES, type ReadingStatus } from '@tuckleaf/domain';
import { STATUS_LABELS } from '@tuckleaf/domain/format';
import { clsx } from 'clsx';
import { Check } from 'lucide-react';
import { useId } from 'react';

import styles from './Picker.module.css';
import { STATUS_APPEARANCES } from './status-appearances';

interface StatusPickerProps {
  value: ReadingStatus;
  onChange: (status: ReadingStatus) => void;
}

export function StatusPicker({ value, onChange }: StatusPickerProps) {
  const groupName = useId();
  return (
    <fieldset>
      <legend className="text-caption">Status</legend>
      <div className={styles.chips}>
        {READING_STATUSES.map((status) => {
          const Icon = status === value ? Check : STATUS_APPEARANCES[status].icon;
          return (
            <label key={status} className={clsx(styles.option, styles.chip)}>
              <input
                type="radio"
                name={groupName}
                checked={status === value}
                onChange={() => onChange(status)}
              />
              <Icon aria-hidden size="1.2em" />
              {STATUS_LABELS[status]}
            </label>
          );
        })}
      </div>
    </fieldset>
  );
}
