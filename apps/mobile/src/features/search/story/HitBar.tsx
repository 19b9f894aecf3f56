import type { TextHit } from '@tuckleaf/core/text-search';
import { formatNumber } from '@tuckleaf/domain/format';
import { SPACING } from '@tuckleaf/theme';
import { ChevronDown, ChevronUp, X } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { BarTitle } from '../../reader/bars/BarTitle';
import { useBarHeights } from '../../reader/bars/useBarHeights';
import { getShortSectionName } from '../../reader/section-text';
import { describeHit } from '../HitRow';
import type { StoryHitResults } from '../useStoryHits';

interface HitBarProps {
  results: StoryHitResults;
  hit: TextHit;
  hitIndex: number;
  onOpenHit: (hit: TextHit, hitIndex: number) => void;
  onOpenList: () => void;
  onClose: () => void;
}

/** Steps through the hits. It has the top bar's height, so the page is not laid out again. */
export function HitBar({ results, hit, hitIndex, onOpenHit, onOpenList, onClose }: HitBarProps) {
  const { hits, status, isTruncated } = results;
  const countSuffix = status === 'searching' || isTruncated ? '+' : '';
  const positionText = `${formatNumber(hitIndex + 1)} of ${formatNumber(hits.length)}${countSuffix}`;
  const chapterText = getShortSectionName(hit.section);
  useAnnouncement(`Match ${formatNumber(hitIndex + 1)}, ${describeHit(hit)}`);

  function stepHits(step: 1 | -1) {
    const nextIndex = (hitIndex + step + hits.length) % hits.length;
    onOpenHit(hits[nextIndex] ?? hit, nextIndex);
  }

  return (
    <View style={[styles.bar, { height: useBarHeights().topBarHeight }]}>
      <IconButton label="End search" icon={X} onPress={onClose} />
      <Touchable
        label={`${positionText}, ${chapterText}, show all matches`}
        onPress={() => onOpenList()}
        style={styles.summary}
      >
        <BarTitle tone="accent" caption={chapterText}>
          {positionText}
        </BarTitle>
      </Touchable>
      <IconButton label="Previous match" icon={ChevronUp} onPress={() => stepHits(-1)} />
      <IconButton label="Next match" icon={ChevronDown} onPress={() => stepHits(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  summary: { flex: 1, justifyContent: 'center' },
});
