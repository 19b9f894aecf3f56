import { clsx } from 'clsx';

import styles from './Figures.module.css';

export function Figures({ figures }: { figures: { label: string; value: string }[] }) {
  return (
    <dl className={clsx('card', styles.figures)}>
      {figures.map(({ label, value }) => (
        <div key={label}>
          <dt className="text-small text-muted">{label}</dt>
          <dd className="text-title">{value}</dd>
        </div>
      ))}
    </dl>
  );
}
