import { clsx } from 'clsx';
import { CircleAlert, Info, TriangleAlert, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import styles from './Notice.module.css';

const TONE_ICONS = { info: Info, warning: TriangleAlert, error: CircleAlert };

interface NoticeProps {
  title: string;
  tone?: keyof typeof TONE_ICONS;
  icon?: LucideIcon;
  action?: ReactNode;
  children?: ReactNode;
}

export function Notice({ title, tone = 'info', icon, action, children }: NoticeProps) {
  const Icon = icon ?? TONE_ICONS[tone];
  return (
    <div role={tone === 'error' ? 'alert' : 'status'} className={clsx(styles.notice, styles[tone])}>
      <Icon aria-hidden size={18} />
      <div className={styles.content}>
        <p className={styles.title}>{title}</p>
        {children && <p className="text-small text-muted">{children}</p>}
      </div>
      {action}
    </div>
  );
}
