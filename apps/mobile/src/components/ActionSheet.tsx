import { Check, type LucideIcon } from 'lucide-react-native';
import { useRef } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  /** Set it on every action to make the sheet a single choice. */
  isSelected?: boolean;
  /** Called after the sheet has closed, so it may open a system dialog. */
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'isOpen' | 'title' | 'onClose'> {
  actions: readonly SheetAction[];
}

/** A menu. It must stay mounted while it closes. */
export function ActionSheet({ actions, ...props }: ActionSheetProps) {
  const chosenAction = useRef<SheetAction>(null);

  function runChosenAction() {
    chosenAction.current?.onPress();
    chosenAction.current = null;
  }

  return (
    <Sheet {...props} onClosed={runChosenAction}>
      <View>
        {actions.map((action, index) => (
          <ListRow
            key={index}
            label={action.label}
            description={action.description}
            icon={action.icon}
            tone={action.isDestructive ? 'error' : 'text'}
            role={action.isSelected === undefined ? 'button' : 'radio'}
            aria-checked={action.isSelected}
            accessory={action.isSelected ? <Icon icon={Check} tone="accent" /> : null}
            onPress={() => {
              chosenAction.current = action;
              props.onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
