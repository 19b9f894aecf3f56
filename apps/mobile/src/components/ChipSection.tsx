import { SPACING } from '@tuckleaf/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../theme/layout';
import { Section } from './Section';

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
