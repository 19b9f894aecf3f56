import { Headphones, List, Search, StickyNote, Type, UserPen } from 'lucide-react-native';

import { useStartReadAloud } from '../read-aloud/useStartReadAloud';
import { useReader } from '../state/useReader';
import type { TopBarAction } from './top-bar-actions';

/** Returns the top bar's actions in display order. */
export function useTopBarActions(): TopBarAction[] {
  const { isReadOnly, openSheet } = useReader();
  const startReadAloud = useStartReadAloud();
  const notesAction = {
    label: 'Notes',
    icon: StickyNote,
    priority: 4,
    onPress: () => openSheet('notes'),
  };

  return [
    { label: 'Search', icon: Search, priority: 3, onPress: () => openSheet('search') },
    { label: 'Contents', icon: List, priority: 6, onPress: () => openSheet('contents') },
    ...(isReadOnly ? [] : [notesAction]),
    { label: 'Display', icon: Type, priority: 5, onPress: () => openSheet('display') },
    { label: 'Read aloud', icon: Headphones, priority: 2, onPress: () => void startReadAloud() },
    { label: 'Replace names', icon: UserPen, priority: 1, onPress: () => openSheet('names') },
  ];
}
