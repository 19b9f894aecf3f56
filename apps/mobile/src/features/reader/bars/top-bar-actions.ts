import type { LucideIcon } from 'lucide-react-native';

export interface TopBarAction {
  label: string;
  icon: LucideIcon;
  /** The actions with the lowest priority move to the overflow menu first. */
  priority: number;
  onPress: () => void;
}

/** Divides `actions` between `slotCount` buttons and a menu, whose own button takes a slot. */
export function partitionActions<Action extends Pick<TopBarAction, 'priority'>>(
  actions: readonly Action[],
  slotCount: number,
): { barActions: Action[]; menuActions: Action[] } {
  const barCount = actions.length <= slotCount ? actions.length : slotCount - 1;
  const byPriority = [...actions].sort((first, second) => second.priority - first.priority);
  const barActions = new Set(byPriority.slice(0, barCount));
  return {
    barActions: actions.filter((action) => barActions.has(action)),
    menuActions: actions.filter((action) => !barActions.has(action)),
  };
}
