import type { Palette } from '@tuckleaf/theme';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useTheme } from '../theme/useTheme';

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
