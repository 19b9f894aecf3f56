import { keepPreviousData } from '@tanstack/react-query';
import {
  loadChapterDiff,
  loadVersionChanges,
  type ChapterPair,
  type VersionPair,
} from '@tuckleaf/core/versions';
import { useLocalQuery } from '@tuckleaf/state/useLocalQuery';

export function useVersionChanges(pair: VersionPair) {
  return useLocalQuery({
    queryKey: ['versionChanges', pair],
    topics: ['versions'],
    queryFn: (core) => loadVersionChanges(core, pair),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useChapterDiff(pair: ChapterPair) {
  return useLocalQuery({
    queryKey: ['chapterDiff', pair],
    topics: [],
    queryFn: (core) => loadChapterDiff(core, pair),
    gcTime: 0,
  });
}
