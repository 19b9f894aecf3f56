import { formatMinutes, formatNumber } from '@tuckleaf/domain/format';
import { estimateTimeLeft, getSection } from '@tuckleaf/domain/reading';
import { SPACING } from '@tuckleaf/theme';
import { BookOpen, Undo2, type LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useIsLargeText } from '../../../state/useSystemState';
import { layout } from '../../../theme/layout';
import { getShortSectionName } from '../section-text';
import { useReader, useReaderState } from '../state/useReader';
import { useBarHeights } from './useBarHeights';
import { useControls } from './useControls';

/** The page and the time left. After a jump, the way back replaces the page number. */
export function Footer() {
  const { content, returnToOrigin, readFromHere } = useReader();
  const isPreviewing = useReaderState((state) => state.isPreviewing);
  const returnLabel = useReaderState(({ jumpOrigin, position }) => {
    if (!jumpOrigin) return null;
    const { sectionIndex } = jumpOrigin.position;
    return isPreviewing || sectionIndex === position.sectionIndex
      ? 'Return to my place'
      : `Return to ${getShortSectionName(getSection(content.sections, sectionIndex))}`;
  });

  return (
    <View style={[layout.column, styles.footer, { height: useBarHeights().footerHeight }]}>
      {returnLabel !== null && (
        <FooterButton label={returnLabel} icon={Undo2} onPress={returnToOrigin} />
      )}
      {isPreviewing ? (
        <FooterButton label="Read from here" icon={BookOpen} onPress={readFromHere} />
      ) : (
        <PageSummary hasPageNumber={returnLabel === null} />
      )}
    </View>
  );
}

function PageSummary({ hasPageNumber }: { hasPageNumber: boolean }) {
  const { sections } = useReader().content;
  const { isScrubberVisible, setControls } = useControls();
  const isCompact = useIsLargeText() || !hasPageNumber;
  const pageText = useReaderState(({ location }) =>
    hasPageNumber && location?.page
      ? `Page ${formatNumber(location.page.number)} of ${formatNumber(location.page.count)}`
      : '',
  );
  const timeText = useReaderState(({ position, location }) => {
    if (location?.isAtStoryEnd) return 'End of story';
    const { sectionMinutes, storyMinutes } = estimateTimeLeft(sections, position);
    if (getSection(sections, position.sectionIndex).kind !== 'chapter')
      return `${formatMinutes(storyMinutes)} to read`;
    return `${formatMinutes(sectionMinutes)} ${isCompact ? 'left' : 'left in chapter'}`;
  });

  return (
    <Touchable
      label={[pageText, timeText, 'page controls'].filter(Boolean).join(', ')}
      aria-expanded={isScrubberVisible}
      onPress={() => setControls(isScrubberVisible ? 'hidden' : 'all')}
      style={[layout.row, styles.summary]}
    >
      <AppText variant="mono" tone="textMuted" numberOfLines={2} style={layout.shrink}>
        {pageText}
      </AppText>
      <AppText variant="mono" tone="textMuted" numberOfLines={2} style={styles.time}>
        {timeText}
      </AppText>
    </Touchable>
  );
}

function FooterButton({
  label,
  icon,
  onPress,
}: {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}) {
  return (
    <Touchable label={label} onPress={() => onPress()} style={[layout.row, layout.shrink]}>
      <Icon icon={icon} size={16} tone="accent" />
      <AppText variant="smallStrong" tone="accent" numberOfLines={2} style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: 26,
  },
  summary: { flexGrow: 1, flexShrink: 1, justifyContent: 'space-between' },
  time: { flexShrink: 1, textAlign: 'right' },
});
