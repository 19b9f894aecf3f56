import type { Observable } from '../../../src/platform/ports';

const SCALED_PROPERTIES = ['font-size', 'line-height'];

function getPixelDeclarations(style: CSSStyleDeclaration) {
  return SCALED_PROPERTIES.map((name) => ({ name, value: style.getPropertyValue(name) })).filter(
    ({ value }) => value.endsWith('px'),
  );
}

function createScaledRules(scale: number): string[] {
  const classRules = [...document.styleSheets]
    .flatMap((sheet) => [...sheet.cssRules])
    .filter((rule) => rule instanceof CSSStyleRule)
    .flatMap(({ selectorText, style }) =>
      getPixelDeclarations(style).map(
        ({ name, value }) => `${selectorText} { ${name}: calc(${value} * ${scale}) }`,
      ),
    );
  const inlineRules = [...document.querySelectorAll<HTMLElement>('[style]')]
    .flatMap(({ style }) => getPixelDeclarations(style))
    .map(
      ({ name, value }) =>
        `[style*="${name}: ${value}"] { ${name}: calc(${value} * ${scale}) !important }`,
    );
  return [...classRules, ...new Set(inlineRules)];
}

/**
 * Multiplies text sizes as a phone's text setting does; react-native-web has no such setting.
 * `maxFontSizeMultiplier` and `allowFontScaling` never reach the DOM, so all text is scaled.
 */
export function applyTextScale(fontScale: Observable<number>): void {
  const sheet = new CSSStyleSheet();
  document.adoptedStyleSheets.push(sheet);
  let appliedCss = '';

  function refreshSheet(): void {
    const scale = fontScale.getValue();
    const css = scale === 1 ? '' : createScaledRules(scale).join('\n');
    if (css !== appliedCss) sheet.replaceSync(css);
    appliedCss = css;
  }

  fontScale.subscribe(refreshSheet);
  new MutationObserver(refreshSheet).observe(document.body, { childList: true, subtree: true });
}
