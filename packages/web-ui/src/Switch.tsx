import styles from './Switch.module.css';

interface SwitchProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Switch({ label, isChecked, onChange }: SwitchProps) {
  return (
    <button
      type="button"
      role="switch"
      aria-checked={isChecked}
      className={styles.switch}
      onClick={() => onChange(!isChecked)}
    >
      {label}
      <span className={styles.track} />
    </button>
  );
}
