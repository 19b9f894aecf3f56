import type { OpenedStory, ReadingTracker } from '@tuckleaf/core/reading';
import type { TextRange } from '@tuckleaf/domain';
import type { SectionPosition } from '@tuckleaf/domain/reading';
import type { ReaderLocation, TurnDirection } from '@tuckleaf/reader';
import { createStore } from 'zustand';

import type { ReaderTarget } from '../../../navigation/types';
import type { ReaderSurfaceHandle } from '../surface';
import { createInitialState, getTargetPosition, toSectionRange } from './initial-state';
import { startJump, updateJumpOrigin } from './jump-origin';
import type { JumpTrigger, SheetName } from './reader-state';

export type ReaderController = ReturnType<typeof createReaderController>;

/** The state and actions that all parts of the Reader share. `tracker` is `null` when read-only. */
export function createReaderController(
  opened: OpenedStory,
  target: ReaderTarget | undefined,
  tracker: ReadingTracker | null,
) {
  const { story, content, isReadOnly } = opened;
  const { sections } = content;
  const store = createStore(() => createInitialState(opened, target));
  const { getState, setState } = store;
  let surface: ReaderSurfaceHandle | null = null;
  let pendingDestination: SectionPosition | null = null;
  /** Until the user moves from it, the page that `target` opened is not the saved position. */
  let isAtOpeningPage = true;

  function goTo(position: SectionPosition) {
    pendingDestination = position;
    surface?.goTo(position);
  }

  /** A preview keeps its origin, the saved position, through any number of jumps. */
  function recordJumpOrigin(trigger: JumpTrigger) {
    const { isPreviewing, jumpOrigin, position } = getState();
    if (!isPreviewing) setState({ jumpOrigin: startJump(jumpOrigin, position, trigger) });
  }

  /** Moves to `position`, and offers the way back. */
  function jumpTo(position: SectionPosition) {
    recordJumpOrigin('control');
    goTo(position);
  }

  /** Paints `range` as a transient mark, or clears the mark. */
  function setMark(range: TextRange | null) {
    setState({ mark: range && toSectionRange(sections, range) });
  }

  function trackLocation(cause: ReaderLocation['cause']) {
    const { location, isPreviewing } = getState();
    if (!location || isPreviewing) return;
    if (cause !== 'open' && cause !== 'layout') isAtOpeningPage = false;
    tracker?.recordLocation({ ...location, cause });
  }

  function offerStoryEnd() {
    const { isPreviewing, openSheetName } = getState();
    if (isReadOnly || isPreviewing) return;
    // A last page that was reached by a jump or a change of layout has not counted as read yet.
    trackLocation('turn');
    if (openSheetName === null) setState({ openSheetName: 'storyEnd' });
  }

  return {
    story,
    content,
    isReadOnly,
    store,
    jumpTo,
    setMark,
    recordJumpOrigin,
    offerStoryEnd,

    /** Shows and marks `range` without moving the saved position. */
    previewPassage(range: TextRange) {
      const { isPreviewing, position } = getState();
      const origin = isAtOpeningPage ? (opened.savedPosition ?? position) : position;
      if (!isPreviewing) {
        setState({ isPreviewing: !isReadOnly, jumpOrigin: startJump(null, origin) });
      }
      setMark(range);
      goTo(getTargetPosition(sections, { type: 'passage', range }));
    },

    /** Ends a preview by making the displayed position the saved one. */
    readFromHere() {
      const { jumpOrigin, position } = getState();
      setState({
        isPreviewing: false,
        mark: null,
        jumpOrigin: jumpOrigin && { ...jumpOrigin, destination: position },
      });
      trackLocation('jump');
    },

    returnToOrigin() {
      const { jumpOrigin } = getState();
      if (!jumpOrigin) return;
      setState({ isPreviewing: false, mark: null });
      recordJumpOrigin(jumpOrigin.trigger);
      goTo(jumpOrigin.position);
    },

    /** Saves `position` as read without waiting for the document, which may be suspended. */
    trackSpokenPosition(position: SectionPosition, hasReachedEnd: boolean) {
      const { location } = getState();
      if (!location) return;
      const isAtStoryEnd = hasReachedEnd || location.isAtStoryEnd;
      setState({ position, location: { ...location, position, isAtStoryEnd, cause: 'reveal' } });
      trackLocation('reveal');
    },

    /** Turns to `range` if it is not visible, as reading on and not as a jump. */
    revealRange: (range: TextRange) => surface?.revealRange(toSectionRange(sections, range)),
    turnPage: (direction: TurnDirection) => surface?.turnPage(direction),
    focusText: () => surface?.focusText(),
    openSheet: (openSheetName: SheetName) => setState({ openSheetName }),
    closeSheet: () => setState({ openSheetName: null }),

    clearSelection() {
      setState({ selection: null });
      surface?.clearSelection();
    },

    retryLoad() {
      setState({ loadFailure: null });
      goTo(pendingDestination ?? getState().position);
    },

    /** Saves the position and ends the reading session. */
    suspendTracking: async () => tracker?.suspend(),
    resumeTracking: () => trackLocation('open'),

    attachSurface(handle: ReaderSurfaceHandle | null) {
      surface = handle;
    },

    handleLocationChange(location: ReaderLocation) {
      const { position, cause } = location;
      const { jumpOrigin, isPreviewing, controls, openSheetName, loadFailure } = getState();
      // A scroll can outlast the opening of the top bar's menu, which hiding the bar would unmount.
      const shouldHideControls =
        (cause === 'turn' || cause === 'scroll') && controls !== 'pinned' && openSheetName === null;
      if (cause !== 'layout') pendingDestination = null;
      setState({
        position,
        location,
        jumpOrigin:
          jumpOrigin && !isPreviewing
            ? updateJumpOrigin(sections, jumpOrigin, location)
            : jumpOrigin,
        controls: shouldHideControls ? 'hidden' : controls,
        loadFailure: cause === 'layout' ? loadFailure : null,
      });
      trackLocation(cause);
    },
  };
}
