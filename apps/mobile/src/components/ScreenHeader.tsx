import { useNavigation } from '@react-navigation/native';
import { SPACING } from '@tuckleaf/theme';
import { ChevronLeft } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, MIN_TOUCH_SIZE } from '../theme/layout';
import { AppText, MAX_TITLE_SCALE } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  title?: string;
  /** Icon buttons at the end of the header. */
  children?: ReactNode;
}

/** The header of a pushed screen, with its Back button. */
export function ScreenHeader({ title, children }: HeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={[layout.column, styles.header, styles.screenHeader]}>
      <IconButton label="Back" icon={ChevronLeft} onPress={() => navigation.goBack()} />
      <View style={layout.fill}>
        {title ? (
          <AppText
            role="heading"
            variant="title"
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
            numberOfLines={2}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

/** The large title of a tab. It adds no gutters, so that it can scroll with the content. */
export function TabHeader({ title, children }: HeaderProps & { title: string }) {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <AppText
        role="heading"
        variant="display"
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.tabTitle}
      >
        {title}
      </AppText>
      <View style={styles.header}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  screenHeader: {
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  tabHeader: {
    minHeight: MIN_TOUCH_SIZE + SPACING.sm,
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    paddingTop: SPACING.sm,
  },
  tabTitle: { flexGrow: 1 },
});
