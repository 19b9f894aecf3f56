import { normalizeLanguage } from '../archive';

/** A system voice that is installed and needs no network. */
export interface Voice {
  id: string;
  /** `null` if the system has no readable name for it. */
  name: string | null;
  languageTag: string;
  /** Higher is better. */
  quality: number;
  isDefault: boolean;
}

/** Codes that the systems report for a language that files name with another. */
const LANGUAGE_ALIASES: Record<string, string> = {
  cmn: 'zh',
  in: 'id',
  iw: 'he',
  nb: 'no',
  tl: 'fil',
  yue: 'zh',
};

/** Returns the language of a BCP 47 tag, such as `pt` for `pt-BR`. */
export function getPrimaryLanguage(languageTag: string): string {
  const [language = ''] = languageTag.toLowerCase().split(/[-_]/);
  return LANGUAGE_ALIASES[language] ?? language;
}

/** Formats `en-GB` as "English (GB)". */
export function formatVoiceLanguage(languageTag: string): string {
  const [, region] = languageTag.split('-');
  // The archive's name for `zh` ends in "Mandarin", which a Hong Kong voice does not speak.
  const name = normalizeLanguage(getPrimaryLanguage(languageTag)).replace(/-.*/, '');
  return region ? `${name} (${region})` : name;
}

/** Returns the voices for `languageTag`, the best choice first. An empty tag matches every voice. */
export function rankVoices(voices: readonly Voice[], languageTag: string): Voice[] {
  const language = getPrimaryLanguage(languageTag);
  return voices
    .filter((voice) => language === '' || getPrimaryLanguage(voice.languageTag) === language)
    .sort(
      (first, second) =>
        Number(second.isDefault) - Number(first.isDefault) ||
        second.quality - first.quality ||
        first.id.localeCompare(second.id),
    );
}
