import type { Palette } from '@tuckleaf/theme';
import { Text, type TextProps } from 'react-native';

import { TEXT_STYLES, type TextVariant } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: keyof Palette;
}

/** Layouts hold up to this system text scale; iOS offers more than 300%. */
export const MAX_FONT_SCALE = 2;
/** A header's title starts large, and at this scale is still larger than the largest body text. */
export const MAX_TITLE_SCALE = 1.5;

export function AppText({ variant = 'body', tone = 'text', style, ...props }: AppTextProps) {
  const { palette } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[TEXT_STYLES[variant], { color: palette[tone] }, style]}
    />
  );
}
