function getElement(selector: string): HTMLElement {
  const element = document.querySelector<HTMLElement>(selector);
  if (!element) throw new Error(`index.html has no element that matches "${selector}".`);
  return element;
}

/** Holds `sheet` and the layers of a page turn. It receives taps while `sheet` is clipped. */
export const screenRoot = getElement('.screen');
/** The whole page, insets included. */
export const sheet = getElement('.sheet');
/** The part of `sheet` between the top and bottom insets. It scrolls in scroll mode. */
export const textArea = getElement('.text-area');
/** The column that holds the mounted segments. */
export const flow = getElement('.flow');

export function createDiv(className: string): HTMLDivElement {
  const element = document.createElement('div');
  element.className = className;
  return element;
}

export function wrapNode(node: ChildNode, wrapper: HTMLElement): void {
  node.replaceWith(wrapper);
  wrapper.append(node);
}
