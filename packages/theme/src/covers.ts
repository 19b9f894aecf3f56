export const COVER_BACKGROUNDS = [
  '#9a421f',
  '#275d6b',
  '#5b3e87',
  '#35633f',
  '#86344f',
  '#34487f',
  '#74551a',
  '#4d5560',
] as const;

export const COVER_TEXT_COLOR = '#ffffff';
export const COVER_LEAF_COLOR = '#ffffff2e';

/** Returns the background of a drawn cover. Stories of one fandom always share it. */
export function getCoverColor(fandom: string): string {
  let hash = 0;
  for (let index = 0; index < fandom.length; index += 1) {
    hash = (hash * 31 + fandom.charCodeAt(index)) % 1_000_003;
  }
  return COVER_BACKGROUNDS[hash % COVER_BACKGROUNDS.length] ?? COVER_BACKGROUNDS[0];
}
