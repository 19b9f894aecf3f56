import { MAX_USER_RATING } from '@tuckleaf/domain';
import { formatCount } from '@tuckleaf/domain/format';
import { clsx } from 'clsx';
import { Star, StarOff } from 'lucide-react';
import { useId } from 'react';

import { Button } from './Button';
import styles from './Picker.module.css';

const RATINGS = [...Array(MAX_USER_RATING + 1).keys()];

interface RatingPickerProps {
  /** `null` is unrated, which differs from a rating of 0. */
  value: number | null;
  onChange: (rating: number | null) => void;
}

export function RatingPicker({ value, onChange }: RatingPickerProps) {
  const groupName = useId();
  return (
    <fieldset>
      <legend className="text-caption">
        Your rating · {value === null ? 'Not rated' : `${value} of ${MAX_USER_RATING}`}
      </legend>
      <div className={styles.stars}>
        {RATINGS.map((rating) => (
          <label key={rating} className={clsx(styles.option, styles.star)}>
            <input
              type="radio"
              name={groupName}
              aria-label={formatCount(rating, 'star')}
              checked={rating === value}
              onChange={() => onChange(rating)}
            />
            {rating === 0 ? (
              <StarOff aria-hidden size={18} className={clsx(value !== 0 && 'text-muted')} />
            ) : (
              <Star aria-hidden size={24} fill={rating <= (value ?? 0) ? 'currentColor' : 'none'} />
            )}
          </label>
        ))}
        {value !== null && (
          <Button
            variant="plain"
            size="compact"
            aria-label="Clear rating"
            onClick={() => onChange(null)}
          >
            Clear
          </Button>
        )}
      </div>
    </fieldset>
  );
}
