import { expect, it } from 'vitest';

import { formatVoiceLanguage, rankVoices } from '../../src/speech';

const VOICES = [
  { id: 'basic', languageTag: 'en-GB', quality: 300, isDefault: false },
  { id: 'hebrew', languageTag: 'iw-IL', quality: 300, isDefault: false },
  { id: 'enhanced', languageTag: 'en-AU', quality: 500, isDefault: false },
  { id: 'default', languageTag: 'en-US', quality: 300, isDefault: true },
];

const listIds = (languageTag) => rankVoices(VOICES, languageTag).map((voice) => voice.id);

it('ranks the voices of a language by the system default and then by quality', () => {
  expect(listIds('en')).toEqual(['default', 'enhanced', 'basic']);
});

it('matches the legacy language code that Android reports', () => {
  expect(listIds('he')).toEqual(['hebrew']);
});

it('offers every voice when the language is unknown', () => {
  expect(listIds('')).toHaveLength(VOICES.length);
});

it.each([
  ['en-GB', 'English (GB)'],
  ['es', 'Español'],
  ['zh-HK', '中文 (HK)'],
])('formats the language %s as %s', (languageTag, expected) => {
  expect(formatVoiceLanguage(languageTag)).toBe(expected);
});
