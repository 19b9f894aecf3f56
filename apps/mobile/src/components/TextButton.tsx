import { SPACING } from '@tuckleaf/theme';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A small action at the end of a line of text. Its touch target overflows the line. */
export function TextButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <AppText variant="smallStrong" tone="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', marginVertical: -SPACING.sm, paddingVertical: SPACING.sm },
});
