import { HIGHLIGHT_COLORS } from '@tuckleaf/domain';
import { HIGHLIGHT_UNDERLINES, READER_THEMES, type ReaderThemeName } from '@tuckleaf/theme';

import type { Presentation } from '../commands';
import type { ReaderMargin, ReaderMode } from '../display-settings';
import { FONT_FAMILIES } from './fonts';

const MARGIN_WIDTHS: Record<ReaderMargin, number> = { small: 14, medium: 26, large: 44 };
const root = document.documentElement;

function setVariables(variables: Record<string, string>) {
  for (const [name, value] of Object.entries(variables)) root.style.setProperty(`--${name}`, value);
}

export function getEffectiveMode(presentation: Presentation): ReaderMode {
  return presentation.isScreenReaderEnabled ? 'scroll' : presentation.mode;
}

/** Two presentations with the same key lay the text out identically. */
export function getLayoutKey({ theme, isMotionReduced, ...layoutSettings }: Presentation): string {
  return JSON.stringify([layoutSettings, window.innerWidth, window.innerHeight]);
}

export function applyTheme(themeName: ReaderThemeName): void {
  if (root.dataset.theme === themeName) return;
  const { isDark, palette, highlights, selection, mark } = READER_THEMES[themeName];
  root.dataset.theme = themeName;
  setVariables({
    page: palette.background,
    text: palette.text,
    muted: palette.textMuted,
    border: palette.border,
    accent: palette.accent,
    selection,
    mark,
    'image-background': isDark ? palette.text : 'transparent',
  });
  for (const color of HIGHLIGHT_COLORS) {
    setVariables({ [color]: highlights[color], [`${color}-line`]: HIGHLIGHT_UNDERLINES[color] });
  }
}

export function applyLayoutSettings(presentation: Presentation): void {
  const { insets } = presentation;
  const marginWidth = MARGIN_WIDTHS[presentation.margin];
  root.dataset.mode = getEffectiveMode(presentation);
  root.classList.toggle('justified', presentation.isJustified);
  root.classList.toggle('folds-notes', presentation.foldsAuthorNotes);
  root.classList.toggle('collapses-blanks', presentation.collapsesBlankParagraphs);
  setVariables({
    'font-family': FONT_FAMILIES[presentation.font],
    'font-size': `${presentation.fontSize * presentation.textScale}px`,
    'line-spacing': String(presentation.lineSpacing),
    'paragraph-spacing': `${presentation.paragraphSpacing}em`,
    'inset-top': `${insets.top}px`,
    'inset-right': `${insets.right + marginWidth}px`,
    'inset-bottom': `${insets.bottom}px`,
    'inset-left': `${insets.left + marginWidth}px`,
    // Without any spacing, only an indent can mark the start of a paragraph.
    'paragraph-indent': presentation.paragraphSpacing < 0.25 ? '1.4em' : '0',
  });
}
