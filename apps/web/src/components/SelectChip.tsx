import { ChevronDown, type LucideIcon } from 'lucide-react';

import styles from './Chip.module.css';

interface SelectChipProps<Value> {
  label: string;
  icon?: LucideIcon;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectChip<Value extends string | null>({
  label,
  icon: Icon,
  options,
  value,
  onChange,
}: SelectChipProps<Value>) {
  function selectOption(index: number) {
    const option = options[index];
    if (option) onChange(option.value);
  }

  return (
    <span className={styles.chip}>
      {Icon && <Icon aria-hidden size="1.2em" />}
      <span aria-hidden>{options.find((option) => option.value === value)?.label}</span>
      <ChevronDown aria-hidden size="1.1em" className="text-muted" />
      <select
        aria-label={label}
        value={value ?? ''}
        onChange={(event) => selectOption(event.target.selectedIndex)}
      >
        {options.map((option) => (
          <option key={option.label} value={option.value ?? ''}>
            {option.label}
          </option>
        ))}
      </select>
    </span>
  );
}
