import { StyleSheet, type ViewProps } from 'react-native';

import { Card } from '../../../components/Card';
import { useTheme } from '../../../theme/useTheme';

/** A card over the text. */
export function FloatingPanel({ style, ...props }: ViewProps) {
  const { palette } = useTheme();
  return (
    <Card {...props} style={[styles.panel, { boxShadow: `0 4px 16px ${palette.shadow}` }, style]} />
  );
}

const styles = StyleSheet.create({ panel: { padding: 6 } });
