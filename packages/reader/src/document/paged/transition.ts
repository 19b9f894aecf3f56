/** The visual change between a copy of the origin page and the live sheet with the target page. */
export interface Transition {
  /** `progress` runs from 0 to 1. `touchYRatio` is where the page is held: 0 at its top, 1 at its bottom. */
  draw(progress: number, touchYRatio: number): void;
  remove(): void;
}

export function startFade(originCopy: HTMLElement): Transition {
  originCopy.classList.add('fading');
  return {
    draw: (progress) => originCopy.style.setProperty('opacity', String(1 - progress)),
    remove: () => originCopy.remove(),
  };
}
