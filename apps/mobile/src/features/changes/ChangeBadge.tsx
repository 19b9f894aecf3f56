import type { ChapterChange } from '@tuckleaf/domain/changes';
import { ArrowUpDown, Minus, Pencil, Plus } from 'lucide-react-native';

import { Badge } from '../../components/Badge';

export const CHANGE_APPEARANCES = {
  added: { label: 'Added', icon: Plus, tone: 'success' },
  removed: { label: 'Removed', icon: Minus, tone: 'error' },
  edited: { label: 'Edited', icon: Pencil, tone: 'info' },
  moved: { label: 'Moved', icon: ArrowUpDown, tone: 'warning' },
} as const;

export function ChangeBadge({ kind }: { kind: ChapterChange['kind'] }) {
  return <Badge {...CHANGE_APPEARANCES[kind]} />;
}
