import type { ReactNode } from 'react';

import styles from './SettingsRow.module.css';

export function SettingsRow({
  title,
  description,
  children,
}: {
  title: string;
  description: string;
  children: ReactNode;
}) {
  return (
    <div className={styles.row}>
      <div>
        <h3>{title}</h3>
        <p className="text-small text-muted">{description}</p>
      </div>
      {children}
    </div>
  );
}
