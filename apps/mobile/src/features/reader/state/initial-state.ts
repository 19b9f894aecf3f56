import type { OpenedStory } from '@tuckleaf/core/reading';
import type { Section, TextRange } from '@tuckleaf/domain';
import { getSectionIndex, STORY_START, type SectionPosition } from '@tuckleaf/domain/reading';
import type { SectionRange } from '@tuckleaf/reader';

import type { ReaderTarget } from '../../../navigation/types';
import { startJump } from './jump-origin';
import type { ReaderState } from './reader-state';

export function toSectionRange(sections: readonly Section[], range: TextRange): SectionRange {
  const { chapterIndex, startOffset, endOffset } = range;
  return { sectionIndex: getSectionIndex(sections, chapterIndex), startOffset, endOffset };
}

export function getTargetPosition(
  sections: readonly Section[],
  target: ReaderTarget,
): SectionPosition {
  switch (target.type) {
    case 'start':
      return STORY_START;
    case 'chapter':
      return { sectionIndex: getSectionIndex(sections, target.chapterIndex), textOffset: 0 };
    case 'passage': {
      const { sectionIndex, startOffset } = toSectionRange(sections, target.range);
      return { sectionIndex, textOffset: startOffset };
    }
  }
}

export function createInitialState(
  opened: OpenedStory,
  target: ReaderTarget | undefined,
): ReaderState {
  const { content, savedPosition, isReadOnly } = opened;
  const isPreviewing = target?.type === 'passage' && !isReadOnly;
  const resumePosition = savedPosition ?? STORY_START;
  const hasJumpOrigin = isPreviewing || (target !== undefined && savedPosition !== null);
  return {
    position: target ? getTargetPosition(content.sections, target) : resumePosition,
    location: null,
    jumpOrigin: hasJumpOrigin ? startJump(null, resumePosition) : null,
    isPreviewing,
    mark: target?.type === 'passage' ? toSectionRange(content.sections, target.range) : null,
    spokenRange: null,
    selection: null,
    controls: 'topBar',
    openSheetName: null,
    loadFailure: null,
  };
}
