import { RADIUS } from '@tuckleaf/theme';
import { Check } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'label' | 'description' | 'icon' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one target for touch and for a screen reader. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  const { palette } = useTheme();
  const indicator = (
    <View
      style={[
        styles.track,
        value && styles.trackOn,
        { backgroundColor: value ? palette.accent : palette.track },
      ]}
    >
      <View
        style={[
          styles.thumb,
          !value && styles.thumbOff,
          { backgroundColor: value ? palette.onAccent : palette.textMuted },
        ]}
      >
        {value && <Icon icon={Check} size={14} tone="accent" />}
      </View>
    </View>
  );
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={indicator}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  thumbOff: { transform: [{ scale: 0.7 }] },
});
