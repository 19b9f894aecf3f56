import { useQuery } from '@tanstack/react-query';
import { findPlaceholders } from '@tuckleaf/domain/name-replacement';
import { getSectionIndex, toChapterPosition } from '@tuckleaf/domain/reading';

import { useReader, useReaderState } from '../state/useReader';

/** Finds the placeholders of the open chapter, or of the nearest one. */
export function usePlaceholders(isEnabled: boolean) {
  const { content } = useReader();
  const { sections, versionId } = content;
  const sectionIndex = useReaderState(({ position }) =>
    getSectionIndex(sections, toChapterPosition(sections, position).chapterIndex),
  );
  return useQuery({
    queryKey: ['placeholders', versionId, sectionIndex],
    queryFn: async () => findPlaceholders((await content.loadSection(sectionIndex)).text),
    enabled: isEnabled,
    gcTime: 0,
  });
}
