import type { TurnDirection } from '../../positions';
import { createDiv, screenRoot, sheet } from '../elements';
import { copySheet } from './sheet-copy';
import type { Transition } from './transition';

/** The fold's angle from the vertical, in radians, when the page is lifted by a corner. */
const MAX_TILT = 0.42;

/** The line along which the page is folded: a point on it, and the angle of its outward normal. */
interface Fold {
  x: number;
  y: number;
  angle: number;
}

/** `turnedRatio` is 0 for a flat page and 1 for a page that is folded at the spine. */
function getFold(turnedRatio: number, touchYRatio: number, isRightToLeft: boolean): Fold {
  const { innerWidth: width, innerHeight: height } = window;
  const spineDistance = width * (1 - turnedRatio);
  // The fold never crosses the spine, where the page is bound, and is upright on a flat page.
  const maxTilt = Math.min(MAX_TILT, Math.atan(spineDistance / height), turnedRatio * 6);
  const tilt = maxTilt * (2 * touchYRatio - 1);
  const y = height * touchYRatio;
  return isRightToLeft
    ? { x: width - spineDistance, y, angle: Math.PI - tilt }
    : { x: spineDistance, y, angle: tilt };
}

/** Returns the CSS polygon of the part of the page between the spine and `fold`. */
function getFlatArea({ x, y, angle }: Fold, isRightToLeft: boolean): string {
  const spineX = isRightToLeft ? '100%' : '0';
  const topX = x + y * Math.tan(angle);
  const bottomX = x - (window.innerHeight - y) * Math.tan(angle);
  return `polygon(${spineX} 0, ${topX}px 0, ${bottomX}px 100%, ${spineX} 100%)`;
}

/**
 * Curls the earlier of two pages away from the later one. The curling page is clipped at the fold,
 * and its back is a copy of it reflected in the fold.
 */
export function startCurl(
  originCopy: HTMLElement,
  direction: TurnDirection,
  isRightToLeft: boolean,
): Transition {
  const isForward = direction === 'forward';
  const front = isForward ? originCopy : sheet;
  const [flap, back, shading, shadow] = [
    createDiv('curl-flap'),
    createDiv('curl-back'),
    createDiv('curl-shading'),
    createDiv('curl-shadow'),
  ];
  back.append(isForward ? originCopy.cloneNode(true) : copySheet(), shading);
  flap.append(back);
  front.classList.add('curl-front');
  screenRoot.append(shadow, flap);

  return {
    draw(progress, touchYRatio) {
      const turnedRatio = isForward ? progress : 1 - progress;
      const fold = getFold(turnedRatio, touchYRatio, isRightToLeft);
      const toFold = `translate(${fold.x}px, ${fold.y}px) rotate(${fold.angle}rad)`;
      const fromFold = `rotate(${-fold.angle}rad) translate(${-fold.x}px, ${-fold.y}px)`;
      front.style.clipPath = flap.style.clipPath = getFlatArea(fold, isRightToLeft);
      back.style.transform = `${toFold} scaleX(-1) ${fromFold}`;
      shading.style.transform = shadow.style.transform = toFold;
      shadow.style.opacity = String(Math.min(1, (1 - turnedRatio) * 4));
    },
    remove() {
      front.classList.remove('curl-front');
      front.style.removeProperty('clip-path');
      for (const element of [originCopy, shadow, flap]) element.remove();
    },
  };
}
