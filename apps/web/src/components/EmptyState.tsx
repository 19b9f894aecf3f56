import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import styles from './EmptyState.module.css';
import { PageHeading } from './PageHeading';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Whether `title` is the heading of the whole page. */
  isPage?: boolean;
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, message, isPage, children }: EmptyStateProps) {
  return (
    <div className={styles.state}>
      <Icon aria-hidden className={styles.icon} />
      {isPage ? (
        <PageHeading title={title} className="text-title" />
      ) : (
        <h2 className="text-title">{title}</h2>
      )}
      <p className="text-muted">{message}</p>
      <div className={styles.actions}>{children}</div>
    </div>
  );
}
