import type { VersionReference } from '@tuckleaf/core/content';
import { groupAnnotations } from '@tuckleaf/domain/reading';
import { useStoryDrafts } from '@tuckleaf/state/annotations/useNoteDrafts';
import { useMemo } from 'react';

import { buildAnnotationRows, type RowOptions } from './annotation-rows';
import { useAnnotations } from './useAnnotations';

/** `list` is undefined until `query` has loaded. */
export function useAnnotationRows(
  version: VersionReference,
  { chapterIndex, maxRowsPerGroup }: Pick<RowOptions, 'chapterIndex' | 'maxRowsPerGroup'>,
) {
  const query = useAnnotations(version);
  const drafts = useStoryDrafts(version.storyId);
  const hasFile = version.versionId !== null;
  const groups = useMemo(() => query.data && groupAnnotations(query.data), [query.data]);
  const list = useMemo(
    () => groups && buildAnnotationRows(groups, { drafts, hasFile, chapterIndex, maxRowsPerGroup }),
    [groups, drafts, hasFile, chapterIndex, maxRowsPerGroup],
  );
  return { query, list };
}
