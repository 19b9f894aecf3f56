import type { HighlightColor } from '@tuckleaf/domain';
import type { SectionPosition } from '@tuckleaf/domain/reading';

/** A UTF-16 offset into a section's text. Offset 0 is displayed with the section's heading. */
export type TextPosition = SectionPosition;

/** A half-open range of UTF-16 offsets into a section's text. */
export interface SectionRange {
  sectionIndex: number;
  startOffset: number;
  endOffset: number;
}

export interface DisplayedHighlight extends SectionRange {
  id: string;
  color: HighlightColor;
}

export interface SegmentAddress {
  sectionIndex: number;
  segmentIndex: number;
}

export type TurnDirection = 'forward' | 'backward';
