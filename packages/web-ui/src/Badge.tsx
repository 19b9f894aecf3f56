import type { ReadingStatus } from '@tuckleaf/domain';
import { STATUS_LABELS } from '@tuckleaf/domain/format';
import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react';

import styles from './Badge.module.css';
import { STATUS_APPEARANCES, type BadgeTone } from './status-appearances';

interface BadgeProps {
  label: string;
  icon: LucideIcon;
  tone?: BadgeTone;
}

export function Badge({ label, icon: Icon, tone = 'accent' }: BadgeProps) {
  return (
    <span className={clsx(styles.badge, styles[tone])}>
      <Icon aria-hidden size="1.2em" />
      {label}
    </span>
  );
}

export function StatusBadge({ status }: { status: ReadingStatus }) {
  return <Badge label={STATUS_LABELS[status]} {...STATUS_APPEARANCES[status]} />;
}
