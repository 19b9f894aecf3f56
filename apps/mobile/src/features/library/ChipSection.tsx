import { SPACING } from '@tuckleaf/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '../../components/Section';
import { layout } from '../../theme/layout';

interface ChipSectionProps {
  title: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

/** Wrapping chips under a caption. */
export function ChipSection({ title, role = 'group', children }: ChipSectionProps) {
  return (
    <Section title={title}>
      <View role={role} aria-label={title} style={[layout.wrap, styles.chips]}>
        {children}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ chips: { marginTop: -SPACING.xs } });
