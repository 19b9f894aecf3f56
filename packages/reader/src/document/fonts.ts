import type { ReaderFont } from '../display-settings';

export const FONT_FAMILIES: Record<ReaderFont, string> = {
  serif: '"Literata Variable", serif',
  sans: '"Geist Variable", sans-serif',
  dyslexic: 'OpenDyslexic, sans-serif',
  legible: '"Atkinson Hyperlegible", sans-serif',
  system: 'ui-serif, serif',
};

const FONT_STYLES = ['normal', 'italic', 'bold', 'italic bold'];

/** Loads the faces of `font` that cover `text`, so that no line moves after it has been measured. */
export async function loadFontFaces(font: ReaderFont, text: string): Promise<void> {
  // One subset covers printable ASCII, so one letter stands for all of it.
  const characters = ['a', ...new Set(text.replace(/[ -~]+/g, ''))].join('');
  await Promise.allSettled(
    FONT_STYLES.map((style) =>
      document.fonts.load(`${style} 16px ${FONT_FAMILIES[font]}`, characters),
    ),
  );
}
