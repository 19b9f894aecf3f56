import { SPACING } from '@tuckleaf/theme';
import { EllipsisVertical } from 'lucide-react-native';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionSheet } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import { useSystemState } from '../../../state/useSystemState';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { useReaderSheet } from '../sheets/useReaderSheet';
import { useReader } from '../state/useReader';
import { partitionActions } from './top-bar-actions';
import { useTopBarActions } from './useTopBarActions';

/** At a text scale of 1, in points. */
const MIN_TITLE_WIDTH = 120;
const MIN_SLOT_COUNT = 2;

/** Returns how many buttons fit beside the Back button and the chapter title. */
function useSlotCount(): number {
  const { left, right } = useSafeAreaInsets();
  const barWidth = useWindowDimensions().width - left - right - 2 * SPACING.sm;
  const titleWidth = MIN_TITLE_WIDTH * useSystemState('fontScale');
  return Math.max(Math.floor((barWidth - titleWidth) / MIN_TOUCH_SIZE) - 1, MIN_SLOT_COUNT);
}

/** As many actions as fit in the top bar, and a menu of the others. */
export function TopBarActions() {
  const { isOpen, onClose } = useReaderSheet('more');
  const { openSheet } = useReader();
  const { barActions, menuActions } = partitionActions(useTopBarActions(), useSlotCount());
  return (
    <>
      {barActions.map(({ label, icon, onPress }) => (
        <IconButton key={label} label={label} icon={icon} onPress={onPress} />
      ))}
      {menuActions.length > 0 && (
        <IconButton label="More" icon={EllipsisVertical} onPress={() => openSheet('more')} />
      )}
      <ActionSheet title="More" isOpen={isOpen} onClose={onClose} actions={menuActions} />
    </>
  );
}
