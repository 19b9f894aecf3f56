import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';

export const READER_THEME_NAMES = ['paper', 'sepia', 'night', 'highContrast'] as const;
export type ReaderThemeName = (typeof READER_THEME_NAMES)[number];

/** Each highlight colour has its own underline, so colour is never the only difference. */
export const HIGHLIGHT_UNDERLINES = {
  yellow: 'solid',
  green: 'double',
  blue: 'dashed',
  pink: 'wavy',
} as const;

export type HighlightBackgrounds = Record<keyof typeof HIGHLIGHT_UNDERLINES, string>;

/** The colours of one appearance of the interface. */
export interface ColorTheme {
  isDark: boolean;
  palette: Palette;
  highlights: HighlightBackgrounds;
}

/** `palette.background` is the page and `palette.text` its text; the rest styles bars and sheets. */
interface ReaderTheme extends ColorTheme {
  label: string;
  selection: string;
  /** The background of a search hit, or of the sentence being read aloud. */
  mark: string;
}

const LIGHT_HIGHLIGHTS = { yellow: '#fae9b4', green: '#cdeed9', blue: '#d2e6fa', pink: '#f9d7e0' };
const DARK_HIGHLIGHTS = { yellow: '#5c5029', green: '#27503a', blue: '#29466a', pink: '#573145' };

export const LIGHT_THEME: ColorTheme = {
  isDark: false,
  palette: LIGHT_PALETTE,
  highlights: LIGHT_HIGHLIGHTS,
};

export const DARK_THEME: ColorTheme = {
  isDark: true,
  palette: DARK_PALETTE,
  highlights: DARK_HIGHLIGHTS,
};

export const READER_THEMES: Record<ReaderThemeName, ReaderTheme> = {
  paper: {
    ...LIGHT_THEME,
    label: 'Paper',
    palette: { ...LIGHT_PALETTE, background: '#fbf8f1', elevated: '#f3efe6', text: '#2c2822' },
    selection: '#bcd0f3',
    mark: '#fbd3b9',
  },
  sepia: {
    isDark: false,
    label: 'Sepia',
    palette: {
      ...LIGHT_PALETTE,
      background: '#f1e4ca',
      surface: '#f8eedb',
      elevated: '#ecdec1',
      track: '#dbc9a6',
      border: '#d6c39f',
      text: '#3f3023',
      textMuted: '#655240',
      accent: '#9c3808',
      accentTint: '#f5dcc0',
      success: '#146338',
      error: '#a51e1e',
      info: '#15588f',
      warning: '#745100',
    },
    highlights: { yellow: '#efd27c', green: '#bfd9a8', blue: '#bdd2dd', pink: '#edbdb9' },
    selection: '#b9c6dc',
    mark: '#f0bd92',
  },
  night: {
    ...DARK_THEME,
    label: 'Night',
    palette: {
      ...DARK_PALETTE,
      background: '#1a191d',
      elevated: '#232227',
      track: '#333138',
      border: '#38363d',
      text: '#dcd8d2',
    },
    selection: '#35507d',
    mark: '#6a3c1c',
  },
  highContrast: {
    isDark: true,
    label: 'High Contrast',
    palette: {
      ...DARK_PALETTE,
      background: '#000000',
      surface: '#000000',
      elevated: '#1c1c1c',
      track: '#5c5c5c',
      border: '#9a9a9a',
      text: '#ffffff',
      textMuted: '#dedede',
      accent: '#ffb185',
      error: '#ff9e9e',
    },
    highlights: { yellow: '#5a4b00', green: '#0d5229', blue: '#10457f', pink: '#701c4a' },
    selection: '#23489c',
    mark: '#7a3400',
  },
};
