import {
  formatFilterLimits,
  isSameFilter,
  listDatePresets,
  parseFilterLimits,
  type LimitName,
  type LimitTexts,
} from '@tuckleaf/domain/filters';
import { useCore } from '@tuckleaf/state/useCore';
import { TextField } from '@tuckleaf/web-ui';
import { Check } from 'lucide-react';
import { useForm } from 'react-hook-form';

import chipStyles from '../../../components/Chip.module.css';
import type { FilterProps } from './FilterPanel';
import styles from './FilterPanel.module.css';
import { FilterSection } from './FilterSection';

/** The word and date limits. A field applies on Enter, and when it loses the focus. */
export function LimitFields({ query: { filter }, onChange }: FilterProps) {
  const { clock } = useCore();
  const { register, handleSubmit, formState } = useForm<LimitTexts>({
    values: formatFilterLimits(filter),
    reValidateMode: 'onSubmit',
    shouldFocusError: false,
  });

  const submitLimits = handleSubmit((texts) => {
    const nextFilter = { ...filter, ...parseFilterLimits(texts).limits };
    if (!isSameFilter(filter, nextFilter)) onChange(nextFilter);
  });

  const renderField = (name: LimitName, label: string, placeholder: string) => (
    <TextField
      label={label}
      placeholder={placeholder}
      autoComplete="off"
      enterKeyHint="done"
      error={formState.errors[name]?.message}
      onKeyDown={(event) => event.key === 'Enter' && void submitLimits()}
      {...register(name, {
        validate: (_text, texts) => parseFilterLimits(texts).errors[name],
        onBlur: () => void submitLimits(),
      })}
    />
  );

  return (
    <>
      <FilterSection title="Words">
        <div className={styles.range}>
          {renderField('minWords', 'At least', 'Any')}
          {renderField('maxWords', 'At most', 'Any')}
        </div>
      </FilterSection>
      <FilterSection title="Date updated">
        <div className="stack">
          <div className={styles.range}>
            {renderField('updatedFrom', 'From', 'YYYY-MM-DD')}
            {renderField('updatedTo', 'Until', 'YYYY-MM-DD')}
          </div>
          <div className="cluster">
            {listDatePresets(clock.now()).map(({ label, updatedFrom }) => {
              const isSelected = filter.updatedFrom === updatedFrom && filter.updatedTo === null;
              return (
                <button
                  key={label}
                  type="button"
                  aria-pressed={isSelected}
                  className={isSelected ? chipStyles.include : chipStyles.chip}
                  onClick={() =>
                    onChange({
                      ...filter,
                      updatedFrom: isSelected ? null : updatedFrom,
                      updatedTo: null,
                    })
                  }
                >
                  {isSelected && <Check aria-hidden size="1.2em" />}
                  {label}
                </button>
              );
            })}
          </div>
        </div>
      </FilterSection>
    </>
  );
}
