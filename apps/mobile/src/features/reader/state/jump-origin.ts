import type { Section } from '@tuckleaf/domain';
import {
  comparePositions,
  countWordsBefore,
  toChapterPosition,
  type SectionPosition,
} from '@tuckleaf/domain/reading';
import type { ReaderLocation } from '@tuckleaf/reader';

import type { JumpOrigin, JumpTrigger } from './reader-state';

/** Reading this far from a jump's destination discards its origin. */
const MAX_WORDS_FROM_DESTINATION = 1_000;

function isSequentialMove({ cause }: ReaderLocation): boolean {
  return cause === 'turn' || cause === 'scroll' || cause === 'reveal';
}

/** Consecutive jumps with one `trigger` keep the first origin, which is where the user last read. */
export function startJump(
  origin: JumpOrigin | null,
  position: SectionPosition,
  trigger: JumpTrigger = 'control',
): JumpOrigin {
  const isConsecutive = origin?.trigger === trigger && !origin.hasReadOn;
  return {
    position: isConsecutive ? origin.position : position,
    destination: null,
    hasReadOn: false,
    trigger,
  };
}

/** Returns `null` once the origin is no longer needed. */
export function updateJumpOrigin(
  sections: readonly Section[],
  origin: JumpOrigin,
  location: ReaderLocation,
): JumpOrigin | null {
  const { position, visibleEnd, cause } = location;
  // Until the jump completes, a late report can still describe the page that it left.
  if (origin.destination === null && cause !== 'jump' && cause !== 'open') return origin;

  const order = comparePositions(position, origin.position);
  if (order === 0 || (order < 0 && comparePositions(origin.position, visibleEnd) < 0)) return null;

  const destination = origin.destination ?? position;
  const getWordOffset = (target: SectionPosition) =>
    countWordsBefore(sections, toChapterPosition(sections, target));
  if (Math.abs(getWordOffset(position) - getWordOffset(destination)) > MAX_WORDS_FROM_DESTINATION) {
    return null;
  }
  return {
    ...origin,
    destination,
    hasReadOn: origin.hasReadOn || isSequentialMove(location),
  };
}
