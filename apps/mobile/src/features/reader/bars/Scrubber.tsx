import { formatMinutes } from '@tuckleaf/domain/format';
import { estimateTimeLeft, getOffsetRatio, getSection } from '@tuckleaf/domain/reading';
import type { TurnDirection } from '@tuckleaf/reader';
import { SPACING } from '@tuckleaf/theme';
import { ChevronFirst, ChevronLast, ChevronLeft, ChevronRight } from 'lucide-react-native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { useIsLargeText } from '../../../state/useSystemState';
import { layout } from '../../../theme/layout';
import { getShortSectionName } from '../section-text';
import { useReader, useReaderState } from '../state/useReader';
import { StepSlider } from '../StepSlider';
import { FloatingPanel } from './FloatingPanel';
import { useControls } from './useControls';

const MOVES = {
  backward: { name: 'Previous', sectionDelta: -1 },
  forward: { name: 'Next', sectionDelta: 1 },
};

interface ScrubberProps {
  /** One row without a panel or captions, to fit inside a bar. */
  isCompact?: boolean;
}

/** A slider through the current chapter, with a button for each way of turning pages. */
export function Scrubber({ isCompact = false }: ScrubberProps) {
  const { content, jumpTo, turnPage } = useReader();
  const { sections, outline } = content;
  const { setControls } = useControls();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isLargeText = useIsLargeText();
  const position = useReaderState((state) => state.position);
  // The dragged value applies until `position` changes, so the thumb does not reset mid-jump.
  const [drag, setDrag] = useState<{ position: typeof position; percent: number } | null>(null);

  const { sectionIndex } = position;
  const section = getSection(sections, sectionIndex);
  const isRightToLeft = outline.direction === 'rtl';
  const leftDirection = isRightToLeft ? 'forward' : 'backward';
  const rightDirection = isRightToLeft ? 'backward' : 'forward';
  const percent =
    drag?.position === position
      ? drag.percent
      : Math.round(getOffsetRatio(position.textOffset, section.textLength) * 100);
  const getPositionAt = (targetPercent: number) => ({
    sectionIndex,
    textOffset: Math.round((Math.max(section.textLength - 1, 0) * targetPercent) / 100),
  });
  const percentText = `${percent}% of ${getShortSectionName(section)}`;
  const { storyMinutes } = estimateTimeLeft(sections, getPositionAt(percent));

  const getPageButtonProps = (direction: TurnDirection) => ({
    label: `${MOVES[direction].name} page`,
    onPress() {
      setControls('pinned');
      turnPage(direction);
    },
  });

  function getChapterButtonProps(direction: TurnDirection) {
    const { name, sectionDelta } = MOVES[direction];
    return {
      label: `${name} chapter`,
      isDisabled: !sections[sectionIndex + sectionDelta],
      onPress: () => jumpTo({ sectionIndex: sectionIndex + sectionDelta, textOffset: 0 }),
    };
  }

  const pageControls = (
    <>
      <IconButton icon={ChevronLeft} {...getPageButtonProps(leftDirection)} />
      <StepSlider
        label="Position in chapter"
        step={percent}
        maxStep={100}
        accessibilityIncrement={5}
        valueText={percentText}
        isInverted={isRightToLeft}
        onChange={(step) => setDrag({ position, percent: step })}
        onRelease={(step) => jumpTo(getPositionAt(step))}
      />
      <IconButton icon={ChevronRight} {...getPageButtonProps(rightDirection)} />
    </>
  );
  const leftChapterButton = (
    <IconButton icon={ChevronFirst} {...getChapterButtonProps(leftDirection)} />
  );
  const rightChapterButton = (
    <IconButton icon={ChevronLast} {...getChapterButtonProps(rightDirection)} />
  );

  if (isCompact) {
    return (
      <View style={styles.compactRow}>
        {leftChapterButton}
        {pageControls}
        {rightChapterButton}
      </View>
    );
  }

  return (
    <FloatingPanel style={isLandscape && layout.row}>
      <View style={[layout.row, isLandscape && layout.fill]}>{pageControls}</View>
      <View style={[layout.row, isLandscape && layout.fill]}>
        {leftChapterButton}
        <View style={layout.fill}>
          <AppText variant="smallStrong" numberOfLines={1} style={styles.caption}>
            {isLargeText ? `${percent}%` : percentText}
          </AppText>
          <AppText variant="mono" tone="textMuted" numberOfLines={1} style={styles.caption}>
            {`${formatMinutes(storyMinutes)} ${isLargeText ? 'in all' : 'left in story'}`}
          </AppText>
        </View>
        {rightChapterButton}
      </View>
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  caption: { textAlign: 'center' },
  compactRow: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.sm },
});
