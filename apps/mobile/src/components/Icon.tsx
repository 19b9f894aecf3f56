import type { Palette } from '@tuckleaf/theme';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useSystemState } from '../state/useSystemState';
import { useTheme } from '../theme/useTheme';

const MAX_INLINE_SCALE = 1.5;

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: keyof Palette;
  isFilled?: boolean;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, size = 20, tone = 'text', isFilled = false }: IconProps) {
  const color = useTheme().palette[tone];
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} fill={isFilled ? color : 'none'} />
    </View>
  );
}

/** An icon on the line of a label. It grows with the system's text size. */
export function InlineIcon({ size, ...props }: IconProps & { size: number }) {
  const scale = Math.min(useSystemState('fontScale'), MAX_INLINE_SCALE);
  return <Icon {...props} size={Math.round(size * scale)} />;
}
