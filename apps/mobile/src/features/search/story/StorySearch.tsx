import type { TextHit } from '@tuckleaf/core/text-search';
import type { SectionRange } from '@tuckleaf/reader';
import { SPACING } from '@tuckleaf/theme';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { useReaderSheet } from '../../reader/sheets/useReaderSheet';
import { useReader, useReaderState } from '../../reader/state/useReader';
import { StoryHitList } from '../StoryHitList';
import { useSearchText } from '../useSearchText';
import { useStoryHits } from '../useStoryHits';
import { HitBar } from './HitBar';

interface OpenedHit {
  hit: TextHit;
  hitIndex: number;
  mark: SectionRange | null;
}

/** Hosts the `search` sheet. While a hit is marked, its bar replaces the top bar in `children`. */
export function StorySearch({ children }: { children: ReactNode }) {
  const { content, store, previewPassage, setMark, openSheet, closeSheet } = useReader();
  const { fieldProps, searchText } = useSearchText();
  const results = useStoryHits({ versionId: content.versionId, searchText });
  const [opened, setOpened] = useState<OpenedHit | null>(null);
  const current = opened && results.hits[opened.hitIndex] === opened.hit ? opened : null;
  const isMarked = useReaderState((state) => state.mark === current?.mark);

  function openHit(hit: TextHit, hitIndex: number) {
    previewPassage(hit.range);
    setOpened({ hit, hitIndex, mark: store.getState().mark });
    closeSheet();
  }

  return (
    <>
      {current && isMarked ? (
        <HitBar
          {...current}
          results={results}
          onOpenHit={openHit}
          onOpenList={() => openSheet('search')}
          onClose={() => setMark(null)}
        />
      ) : (
        children
      )}
      <Sheet {...useReaderSheet('search')} title="Search" size="full">
        <View style={styles.field}>
          <SearchField
            {...fieldProps}
            label="Search this story"
            placeholder="A word or a line"
            autoFocus={results.hits.length === 0}
          />
        </View>
        <StoryHitList
          key={searchText}
          results={results}
          initialIndex={current?.hitIndex}
          onOpenHit={openHit}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
});
