import { useNavigation } from '@react-navigation/native';
import { formatPercent } from '@tuckleaf/domain/format';
import { getSection, measureProgress, toChapterPosition } from '@tuckleaf/domain/reading';
import { SPACING } from '@tuckleaf/theme';
import { ChevronLeft } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { layout } from '../../../theme/layout';
import { abbreviateTitle, getSectionTitle } from '../section-text';
import { useReader, useReaderState } from '../state/useReader';
import { BarTitle } from './BarTitle';
import { TopBarActions } from './TopBarActions';
import { useBarHeights } from './useBarHeights';
import { useControls } from './useControls';

/** The chapter title and the Reader's actions. With the controls hidden, only the title. */
export function TopBar() {
  const navigation = useNavigation();
  const { content, isReadOnly } = useReader();
  const { sections } = content;
  const { isTopBarVisible, setControls } = useControls();
  const heightStyle = { height: useBarHeights().topBarHeight };
  const title = useReaderState(({ position }) =>
    getSectionTitle(getSection(sections, position.sectionIndex)),
  );
  const percentText = useReaderState(({ position, location }) =>
    formatPercent(
      location?.isAtStoryEnd
        ? 100
        : measureProgress(sections, toChapterPosition(sections, position)).overallPercent,
    ),
  );

  if (!isTopBarVisible) {
    return (
      <Touchable
        label={`${title}, show controls`}
        onPress={() => setControls('all')}
        style={[styles.runningTitle, heightStyle]}
      >
        <AppText variant="small" tone="textMuted" numberOfLines={1}>
          {title}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.bar, heightStyle]}>
      <IconButton label="Back" icon={ChevronLeft} onPress={() => navigation.goBack()} />
      <View style={layout.fill}>
        <BarTitle
          role="heading"
          aria-label={title}
          caption={isReadOnly ? `Read-only · ${percentText}` : percentText}
        >
          {abbreviateTitle(title)}
        </BarTitle>
      </View>
      <TopBarActions />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  runningTitle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
  },
});
