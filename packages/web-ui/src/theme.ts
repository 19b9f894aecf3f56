import {
  BUTTON_HEIGHT,
  COVER_LEAF_COLOR,
  COVER_TEXT_COLOR,
  DARK_THEME,
  LIGHT_THEME,
  MAX_CONTENT_WIDTH,
  RADIUS,
  SPACING,
  type ColorTheme,
} from '@tuckleaf/theme';

function declareVariables(prefix: string, tokens: object, unit = ''): string {
  return Object.entries(tokens)
    .map(([name, value]) => {
      const kebabCaseName = name.replace(/[A-Z]/g, '-$&').toLowerCase();
      return `--${prefix}-${kebabCaseName}: ${String(value)}${unit};`;
    })
    .join('');
}

/** Returns declarations such as `--color-text-muted` and `--highlight-yellow`. */
export function declareColorVariables({ isDark, palette, highlights }: ColorTheme): string {
  const coverColors = { coverText: COVER_TEXT_COLOR, coverLeaf: COVER_LEAF_COLOR };
  return [
    `color-scheme: ${isDark ? 'dark' : 'light'};`,
    declareVariables('color', { ...palette, ...coverColors }),
    declareVariables('highlight', highlights),
  ].join('');
}

/**
 * Defines the design tokens as CSS variables. The colours follow the system unless the root element
 * has `data-theme="light"` or `"dark"`. A constructed style sheet needs no `'unsafe-inline'`.
 */
export function applyTheme(): void {
  const sizes = [
    declareVariables('space', SPACING, 'px'),
    declareVariables('radius', RADIUS, 'px'),
    declareVariables('size', { button: BUTTON_HEIGHT, content: MAX_CONTENT_WIDTH }, 'px'),
  ].join('');
  const darkColors = declareColorVariables(DARK_THEME);
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`
    :root { ${sizes} ${declareColorVariables(LIGHT_THEME)} }
    :root[data-theme='dark'] { ${darkColors} }
    @media (prefers-color-scheme: dark) { :root:not([data-theme='light']) { ${darkColors} } }
  `);
  document.adoptedStyleSheets = [styleSheet];
}
