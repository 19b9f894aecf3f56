import type { Swipe } from '../../commands';
import type { TurnDirection } from '../../positions';
import type { LayoutOptions } from '../layout';
import { startCurl } from './curl';
import { takeSheetCopy } from './sheet-copy';
import { startFade, type Transition } from './transition';

const CURL_DURATION_MS = 380;
const FADE_DURATION_MS = 160;
/** A released swipe turns the page if its distance, plus this long at its speed, is enough. */
const PROJECTION_SECONDS = 0.2;
const MIN_TURN_DISTANCE = 48;
/** The swipe distance over which the page catches up with the finger. */
const CATCH_UP_DISTANCE = 70;
/** A tap lifts the page by its bottom corner. */
const TAP_TOUCH_Y_RATIO = 0.95;

export interface PreparedTurn {
  displayTarget(): void;
  displayOrigin(): void;
  /** Makes the displayed target the current page. */
  commit(): void;
}

interface ActiveTurn extends PreparedTurn {
  direction: TurnDirection;
  transition: Transition;
  state: 'dragged' | 'committed' | 'cancelled';
  progress: number;
  touchYRatio: number;
}

/** Runs the transition of a page turn, either by itself or following a swipe. */
export function createPageTurner(
  { isRightToLeft, isMotionReduced, onBlockedTurn }: LayoutOptions,
  prepareTurn: (direction: TurnDirection) => Promise<PreparedTurn | null>,
) {
  const forwardSign = isRightToLeft ? 1 : -1;
  let activeTurn: ActiveTurn | null = null;
  let frameId = 0;

  /** Skips to the end of the transition. A turn that was not committed is undone. */
  function finishTurn() {
    if (!activeTurn) return;
    cancelAnimationFrame(frameId);
    if (activeTurn.state !== 'committed') activeTurn.displayOrigin();
    activeTurn.transition.remove();
    activeTurn = null;
  }

  async function startTurn(direction: TurnDirection): Promise<ActiveTurn | null> {
    finishTurn();
    const turn = await prepareTurn(direction);
    if (!turn) return null;
    const originCopy = takeSheetCopy();
    turn.displayTarget();
    const transition = isMotionReduced()
      ? startFade(originCopy)
      : startCurl(originCopy, direction, isRightToLeft);
    const touchYRatio = TAP_TOUCH_Y_RATIO;
    transition.draw(0, touchYRatio);
    activeTurn = { ...turn, direction, transition, state: 'dragged', progress: 0, touchYRatio };
    return activeTurn;
  }

  function releaseTurn(turn: ActiveTurn, isCommitted: boolean) {
    turn.state = isCommitted ? 'committed' : 'cancelled';
    if (isCommitted) turn.commit();
    const remainingProgress = (isCommitted ? 1 : 0) - turn.progress;
    const fullDuration = isMotionReduced() ? FADE_DURATION_MS : CURL_DURATION_MS;
    const duration = fullDuration * Math.sqrt(Math.abs(remainingProgress));
    const startTime = performance.now();

    function drawFrame() {
      const elapsed = performance.now() - startTime;
      if (elapsed >= duration) return finishTurn();
      const eased = Math.sin((elapsed / duration) * (Math.PI / 2));
      turn.transition.draw(turn.progress + remainingProgress * eased, turn.touchYRatio);
      frameId = requestAnimationFrame(drawFrame);
    }
    frameId = requestAnimationFrame(drawFrame);
  }

  function getDistanceAlong(direction: TurnDirection, distanceX: number): number {
    return distanceX * (direction === 'forward' ? forwardSign : -forwardSign);
  }

  function getSwipeDirection({ translationX }: Swipe): TurnDirection {
    return translationX * forwardSign > 0 ? 'forward' : 'backward';
  }

  function getSwipeProgress(direction: TurnDirection, swipe: Swipe): number {
    const xRatio = swipe.x / window.innerWidth;
    const spineDistance = isRightToLeft ? 1 - xRatio : xRatio;
    // Forward, the finger holds the page's edge, which moves twice as far as the fold. Backward, it
    // holds the fold.
    const dragProgress = direction === 'forward' ? (1 - spineDistance) / 2 : spineDistance;
    const catchUp = getDistanceAlong(direction, swipe.translationX) / CATCH_UP_DISTANCE;
    return clampRatio(dragProgress) * clampRatio(catchUp);
  }

  async function moveSwipe(swipe: Swipe) {
    if (activeTurn?.state !== 'dragged' && swipe.translationX !== 0) {
      await startTurn(getSwipeDirection(swipe));
    }
    if (activeTurn?.state !== 'dragged') return;
    activeTurn.progress = getSwipeProgress(activeTurn.direction, swipe);
    activeTurn.touchYRatio = clampRatio(swipe.y / window.innerHeight);
    activeTurn.transition.draw(activeTurn.progress, activeTurn.touchYRatio);
  }

  return {
    finishTurn,
    moveSwipe,
    isTurning: () => activeTurn !== null,

    async turnPage(direction: TurnDirection) {
      const turn = await startTurn(direction);
      if (turn) releaseTurn(turn, true);
      else onBlockedTurn(direction);
    },

    async endSwipe(swipe: Swipe, isCancelled: boolean) {
      if (!isCancelled) await moveSwipe(swipe);
      const draggedTurn = activeTurn?.state === 'dragged' ? activeTurn : null;
      const direction = draggedTurn?.direction ?? getSwipeDirection(swipe);
      const projectedX = swipe.translationX + swipe.velocityX * PROJECTION_SECONDS;
      const isPastThreshold = getDistanceAlong(direction, projectedX) >= MIN_TURN_DISTANCE;
      const isCommitted = isPastThreshold && !isCancelled;
      if (draggedTurn) releaseTurn(draggedTurn, isCommitted);
      else if (isCommitted) onBlockedTurn(direction);
    },
  };
}

function clampRatio(ratio: number): number {
  return Math.min(Math.max(ratio, 0), 1);
}
