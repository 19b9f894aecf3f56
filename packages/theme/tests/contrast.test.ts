import { hex as getContrastRatio } from 'wcag-contrast';
import { describe, expect, it } from 'vitest';

import {
  COVER_BACKGROUNDS,
  COVER_TEXT_COLOR,
  DARK_THEME,
  LIGHT_THEME,
  READER_THEMES,
} from '../src';

const TEXT_TOKENS = ['text', 'textMuted', 'accent', 'success', 'error', 'info', 'warning'];
const BACKGROUND_TOKENS = ['background', 'surface', 'elevated'];
const THEMES = { light: LIGHT_THEME, dark: DARK_THEME, ...READER_THEMES };

const getMinimumRatio = (themeName) => (themeName === 'highContrast' ? 7 : 4.5);

describe.each(Object.entries(THEMES))('the %s theme', (themeName, { palette, highlights }) => {
  const minimumRatio = getMinimumRatio(themeName);
  const tokenPairs = [
    ...TEXT_TOKENS.flatMap((text) => BACKGROUND_TOKENS.map((background) => [text, background])),
    ['onAccent', 'accent'],
    ['onAccent', 'error'],
    ['accent', 'accentTint'],
    ['text', 'accentTint'],
    ['textMuted', 'accentTint'],
  ];

  it.each(tokenPairs)('has enough contrast for %s on %s', (text, background) => {
    expect(getContrastRatio(palette[text], palette[background])).toBeGreaterThanOrEqual(
      minimumRatio,
    );
  });

  it.each(Object.entries(highlights))(
    'has enough contrast on a %s highlight',
    (_color, background) => {
      expect(getContrastRatio(palette.text, background)).toBeGreaterThanOrEqual(minimumRatio);
    },
  );
});

describe.each(Object.entries(READER_THEMES))('the %s page', (themeName, theme) => {
  it.each(['selection', 'mark'])('has enough contrast on a %s', (token) => {
    expect(getContrastRatio(theme.palette.text, theme[token])).toBeGreaterThanOrEqual(
      getMinimumRatio(themeName),
    );
  });
});

it.each(COVER_BACKGROUNDS)('has enough contrast for a title on the cover %s', (background) => {
  expect(getContrastRatio(COVER_TEXT_COLOR, background)).toBeGreaterThanOrEqual(4.5);
});
