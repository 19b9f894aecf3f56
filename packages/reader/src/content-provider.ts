import { toBase64 } from '@exodus/bytes/base64.js';
import type { PreparedSection, Section, Segment } from '@tuckleaf/domain';
import type { Outline } from '@tuckleaf/epub';

import type { SegmentData, StoryDescription } from './commands';
import type { SegmentQuery } from './events';
import { createPromiseCache } from './promise-cache';

const CACHED_SECTION_COUNT = 4;

/** One version of a story, as the reader needs it. */
export interface ReaderContent {
  sections: readonly Section[];
  outline: Outline;
  loadSection(sectionIndex: number): Promise<PreparedSection>;
  readImage(path: string): Promise<{ bytes: Uint8Array; mediaType: string } | null>;
}

export function describeStory({ sections, outline }: ReaderContent): StoryDescription {
  const sectionIndex = sections.map((section) => section.kind).lastIndexOf('chapter');
  return {
    sectionCount: sections.length,
    endPosition: { sectionIndex, textOffset: sections[sectionIndex]?.textLength ?? 0 },
    languageTag: outline.languageTag,
    direction: outline.direction,
  };
}

function findSegmentIndex(segments: Segment[], query: SegmentQuery): number {
  if ('segmentIndex' in query) {
    return query.segmentIndex === 'last' ? segments.length - 1 : query.segmentIndex;
  }
  const textOffset = Math.min(query.textOffset, (segments.at(-1)?.endOffset ?? 0) - 1);
  return segments.findIndex((segment) => textOffset < segment.endOffset);
}

/** Answers the document's requests for segments and images. */
export function createContentProvider(content: ReaderContent) {
  const sections = createPromiseCache<number, PreparedSection>(CACHED_SECTION_COUNT);

  return {
    async loadSegment(query: SegmentQuery): Promise<SegmentData> {
      const { sectionIndex } = query;
      const { text, segments } = await sections.getOrLoad(sectionIndex, () =>
        content.loadSection(sectionIndex),
      );
      const segmentIndex = findSegmentIndex(segments, query);
      const segment = segments[segmentIndex];
      if (!segment) throw new RangeError(`Section ${sectionIndex} has no segment ${segmentIndex}.`);
      return {
        ...segment,
        sectionIndex,
        segmentIndex,
        segmentCount: segments.length,
        sectionTextLength: text.length,
      };
    },

    /** Returns a data URI, or `null` if the file has no image at `path`. */
    async loadImageUri(path: string): Promise<string | null> {
      const image = await content.readImage(path);
      return image && `data:${image.mediaType};base64,${toBase64(image.bytes)}`;
    },
  };
}
