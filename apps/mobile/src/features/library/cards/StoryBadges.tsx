import type { ReadingStatus } from '@tuckleaf/domain';
import { formatCount, STATUS_LABELS } from '@tuckleaf/domain/format';
import type { Palette } from '@tuckleaf/theme';
import {
  Bookmark,
  BookOpen,
  CheckCheck,
  CircleX,
  FileX,
  Hourglass,
  Pause,
  Sparkles,
  type LucideIcon,
} from 'lucide-react-native';

import { Badge } from '../../../components/Badge';

export const FILE_MISSING_LABEL = 'File not on this device';

export const STATUS_APPEARANCES: Record<ReadingStatus, { icon: LucideIcon; tone: keyof Palette }> =
  {
    Saved: { icon: Bookmark, tone: 'textMuted' },
    Reading: { icon: BookOpen, tone: 'accent' },
    Paused: { icon: Pause, tone: 'warning' },
    CaughtUp: { icon: Hourglass, tone: 'info' },
    Finished: { icon: CheckCheck, tone: 'success' },
    Dropped: { icon: CircleX, tone: 'textMuted' },
  };

export function StatusBadge({ status }: { status: ReadingStatus }) {
  return <Badge label={STATUS_LABELS[status]} {...STATUS_APPEARANCES[status]} />;
}

export function UpdatedBadge({ newChapterCount = 0 }: { newChapterCount?: number }) {
  const detail = newChapterCount > 0 ? ` · ${formatCount(newChapterCount, 'new chapter')}` : '';
  return <Badge label={`Updated${detail}`} icon={Sparkles} isTinted />;
}

export function FileMissingBadge() {
  return <Badge label={FILE_MISSING_LABEL} icon={FileX} tone="warning" />;
}
