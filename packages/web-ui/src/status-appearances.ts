import type { ReadingStatus } from '@tuckleaf/domain';
import {
  Bookmark,
  BookOpen,
  CheckCheck,
  CircleX,
  Hourglass,
  Pause,
  type LucideIcon,
} from 'lucide-react';

export type BadgeTone = 'accent' | 'muted' | 'info' | 'success' | 'warning' | 'error';

export const STATUS_APPEARANCES: Record<ReadingStatus, { icon: LucideIcon; tone: BadgeTone }> = {
  Saved: { icon: Bookmark, tone: 'muted' },
  Reading: { icon: BookOpen, tone: 'accent' },
  Paused: { icon: Pause, tone: 'warning' },
  CaughtUp: { icon: Hourglass, tone: 'info' },
  Finished: { icon: CheckCheck, tone: 'success' },
  Dropped: { icon: CircleX, tone: 'muted' },
};
