import type { SectionPosition } from '@tuckleaf/domain/reading';
import type { ReaderLocation, ReaderSelection, SectionRange } from '@tuckleaf/reader';

/** `pinned` is `all` while the page buttons are in use, when a page turn must not hide them. */
export type ControlsVisibility = 'hidden' | 'topBar' | 'all' | 'pinned';

export type SheetName =
  | 'contents'
  | 'display'
  | 'externalLink'
  | 'image'
  | 'missingVoice'
  | 'more'
  | 'names'
  | 'notes'
  | 'search'
  | 'speechSettings'
  | 'storyEnd';

export type JumpTrigger = 'control' | 'link';

/** Where the reader was before a jump. */
export interface JumpOrigin {
  position: SectionPosition;
  /** The latest jump's destination; `null` until the jump completes. */
  destination: SectionPosition | null;
  /** The reader has turned a page or scrolled since the jump. */
  hasReadOn: boolean;
  trigger: JumpTrigger;
}

export interface ReaderState {
  /** The displayed position, or the opening position until the text is displayed. */
  position: SectionPosition;
  location: ReaderLocation | null;
  jumpOrigin: JumpOrigin | null;
  /** A passage is being shown, and nothing is saved until the user reads on from it or returns. */
  isPreviewing: boolean;
  mark: SectionRange | null;
  /** The sentence being read aloud. It is painted while there is no `mark`. */
  spokenRange: SectionRange | null;
  selection: ReaderSelection | null;
  controls: ControlsVisibility;
  openSheetName: SheetName | null;
  loadFailure: { error: unknown } | null;
}
