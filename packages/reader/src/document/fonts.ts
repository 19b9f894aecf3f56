import type { ReaderFont } from '../display-settings';

/** The build puts every subset but Latin in an "Extended" family. */
export const FONT_FAMILIES: Record<ReaderFont, string> = {
  serif: 'Literata, "Literata Extended", serif',
  sans: 'Geist, "Geist Extended", sans-serif',
  dyslexic: 'OpenDyslexic, sans-serif',
  legible: '"Atkinson Hyperlegible", "Atkinson Hyperlegible Extended", sans-serif',
  system: 'ui-serif, serif',
};

const ITALIC_SELECTOR = 'em, i, cite, var, [data-format~="italic"]';
const BOLD_SELECTOR = 'b, strong, dt, th, h1, h2, h3, h4, h5, h6, [data-format~="bold"]';

function listFontStyles(content: Element | null): string[] {
  const slants =
    !content || content.querySelector(ITALIC_SELECTOR) ? ['normal', 'italic'] : ['normal'];
  const weights = content?.querySelector(BOLD_SELECTOR) ? [400, 700] : [400];
  return slants.flatMap((slant) => weights.map((weight) => `${slant} ${weight}`));
}

/**
 * Loads the faces of `font` that `content` needs, so that no line moves after it has been measured.
 * Without content, it loads the regular and italic Latin faces, which nearly every story needs.
 */
export async function loadFontFaces(font: ReaderFont, content: Element | null): Promise<void> {
  // One subset covers printable ASCII, so one letter stands for all of it.
  const characters = ['a', ...new Set(content?.textContent.replace(/[ -~]+/g, ''))].join('');
  await Promise.allSettled(
    listFontStyles(content).map((style) =>
      document.fonts.load(`${style} 16px ${FONT_FAMILIES[font]}`, characters),
    ),
  );
}
