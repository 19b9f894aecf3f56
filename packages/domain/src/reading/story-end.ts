import type { Section } from '../content';
import { getSection, type SectionPosition } from './positions';

/** A change of the displayed position. */
export interface Movement {
  position: SectionPosition;
  /** The end of the last chapter's text is on screen, or before `position`. */
  isAtStoryEnd: boolean;
  /** The text between the previous position and `position` was not displayed. */
  isJump: boolean;
}

/** `skipped` follows a jump past the last chapter's text, such as a link to the end notes. */
export type EndState = 'before' | 'reached' | 'skipped';

export function getEndState(
  sections: readonly Section[],
  previousState: EndState,
  { position, isAtStoryEnd, isJump }: Movement,
): EndState {
  if (!isAtStoryEnd) return 'before';
  if (previousState !== 'before') return previousState;
  if (!isJump) return 'reached';

  const { kind, textLength } = getSection(sections, position.sectionIndex);
  if (kind === 'back') return 'skipped';
  if (position.textOffset === 0) {
    // The whole last chapter is on screen. Without back matter there is no page left to turn.
    return position.sectionIndex === sections.length - 1 ? 'reached' : 'before';
  }
  return position.textOffset < textLength ? 'before' : 'skipped';
}
