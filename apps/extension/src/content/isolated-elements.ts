import { DARK_THEME, LIGHT_THEME } from '@tuckleaf/theme';
import { declareColorVariables } from '@tuckleaf/web-ui/theme';

import elementStyles from './isolated-elements.css?inline';

const STYLES = `
  :host > * { ${declareColorVariables(LIGHT_THEME)} }
  @media (prefers-color-scheme: dark) { :host > * { ${declareColorVariables(DARK_THEME)} } }
  ${elementStyles}
`;

/** String `children` become text nodes, never markup. */
export function createElement(
  tagName: string,
  className: string,
  ...children: (Node | string)[]
): HTMLElement {
  const element = document.createElement(tagName);
  element.className = className;
  element.append(...children);
  return element;
}

export function createMark(): HTMLElement {
  const mark = createElement('span', 'mark');
  mark.role = 'img';
  mark.ariaLabel = 'Tuckleaf';
  return mark;
}

/** Puts `content` in a shadow tree, which the page's style sheets do not reach. */
export function isolateElement(hostTagName: string, content: HTMLElement): HTMLElement {
  const host = document.createElement(hostTagName);
  host.lang = 'en';
  // A Firefox content script cannot set adoptedStyleSheets: https://bugzil.la/1751346
  host.attachShadow({ mode: 'open' }).append(createElement('style', '', STYLES), content);
  return host;
}
