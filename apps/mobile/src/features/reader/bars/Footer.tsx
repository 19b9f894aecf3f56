import { formatMinutes, formatNumber } from '@tuckleaf/domain/format';
import { estimateTimeLeft, getSection } from '@tuckleaf/domain/reading';
import { SPACING } from '@tuckleaf/theme';
import { BookOpen, Star, Undo2, type LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useIsLargeText } from '../../../state/useSystemState';
import { layout } from '../../../theme/layout';
import { getShortSectionName } from '../section-text';
import { useReader, useReaderState } from '../state/useReader';
import { useBarHeights } from './useBarHeights';
import { useControls } from './useControls';

/** The page and the time left. After a jump or at the story's end, a button replaces the page. */
export function Footer() {
  const { content, returnToOrigin, readFromHere, offerStoryEnd, isReadOnly } = useReader();
  const isAtStoryEnd = useReaderState((state) => state.location?.isAtStoryEnd === true);
  const isPreviewing = useReaderState((state) => state.isPreviewing);
  const returnLabel = useReaderState(({ jumpOrigin, position }) => {
    if (!jumpOrigin) return null;
    const { sectionIndex } = jumpOrigin.position;
    return isPreviewing || sectionIndex === position.sectionIndex
      ? 'Return to my place'
      : `Return to ${getShortSectionName(getSection(content.sections, sectionIndex))}`;
  });
  const hasEndButton = isAtStoryEnd && !isReadOnly && !isPreviewing;
  const isFull = useIsLargeText() && hasEndButton && returnLabel !== null;
  const hasSummary = !isPreviewing && !isFull;

  return (
    <View style={[layout.column, styles.footer]}>
      {returnLabel !== null && (
        <FooterButton label={returnLabel} icon={Undo2} onPress={returnToOrigin} />
      )}
      {isPreviewing && (
        <FooterButton label="Read from here" icon={BookOpen} onPress={readFromHere} />
      )}
      {hasEndButton && <FooterButton label="What's next" icon={Star} onPress={offerStoryEnd} />}
      {hasSummary && <PageSummary hasPageNumber={returnLabel === null && !hasEndButton} />}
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
    if (getSection(sections, position.sectionIndex).kind !== 'chapter') {
      return `${formatMinutes(storyMinutes)} to read`;
    }
    return `${formatMinutes(sectionMinutes)} ${isCompact ? 'left' : 'left in chapter'}`;
  });

  return (
    <Touchable
      label={[pageText, timeText, 'page controls'].filter(Boolean).join(', ')}
      aria-expanded={isScrubberVisible}
      onPress={() => setControls(isScrubberVisible ? 'hidden' : 'all')}
      style={[layout.row, styles.summary]}
    >
      {pageText !== '' && (
        <FooterText variant="mono" tone="textMuted" style={layout.shrink}>
          {pageText}
        </FooterText>
      )}
      <FooterText variant="mono" tone="textMuted" style={styles.time}>
        {timeText}
      </FooterText>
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
  const isLargeText = useIsLargeText();
  return (
    <Touchable label={label} onPress={() => onPress()} style={[layout.row, layout.shrink]}>
      {!isLargeText && <Icon icon={icon} size={16} tone="accent" />}
      <FooterText variant="smallStrong" tone="accent" style={layout.shrink}>
        {label}
      </FooterText>
    </Touchable>
  );
}

function FooterText(props: AppTextProps) {
  return <AppText {...props} numberOfLines={useBarHeights().isSingleLine ? 1 : 2} />;
}

const styles = StyleSheet.create({
  footer: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: 26,
  },
  summary: { flexGrow: 1, flexShrink: 1, justifyContent: 'space-between' },
  time: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
