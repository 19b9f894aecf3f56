import { useNavigation } from '@react-navigation/native';
import type { VersionPair } from '@tuckleaf/core/versions';
import type { ChapterChange } from '@tuckleaf/domain/changes';
import { formatNumber } from '@tuckleaf/domain/format';

import { ChangeCard } from './ChangeCard';

interface ChapterChangeCardProps {
  storyId: string;
  pair: VersionPair;
  change: ChapterChange;
}

function getDetail(change: ChapterChange): string {
  switch (change.kind) {
    case 'added':
      return 'Read it';
    case 'removed':
      return 'Read it in your stored copy';
    case 'edited':
      return 'See the edits';
    case 'moved':
      return `Was chapter ${formatNumber(change.fromIndex + 1)}`;
  }
}

/** Opens the diff of an edited chapter, and any other chapter read-only in its own version. */
export function ChapterChangeCard({ storyId, pair, change }: ChapterChangeCardProps) {
  const navigation = useNavigation();

  function openChapter(versionId: string, chapterIndex: number) {
    navigation.navigate('Reader', {
      storyId,
      versionId,
      target: { type: 'chapter', chapterIndex },
    });
  }

  function openChange() {
    if (change.kind === 'edited') {
      const { fromIndex, toIndex } = change;
      navigation.navigate('ChapterDiff', { ...pair, fromIndex, toIndex });
    } else if (change.kind === 'removed') {
      openChapter(pair.fromVersionId, change.fromIndex);
    } else {
      openChapter(pair.toVersionId, change.toIndex);
    }
  }

  return (
    <ChangeCard
      kind={change.kind}
      title={change.title}
      detail={getDetail(change)}
      onPress={openChange}
    />
  );
}
