import { describe, expect, it } from 'vitest';

import {
  buildWorkUrl,
  classifyTags,
  getLanguageTag,
  normalizeLanguage,
  normalizeWarning,
  parseCalendarDate,
  parseStats,
  parseWorkId,
} from '../../src/archive';

describe('parseWorkId', () => {
  it.each([
    buildWorkUrl('123'),
    'http://download.archiveofourown.org/works/123',
    'https://www.ao3.org/works/123/chapters/9#workskin',
    'https://ArchiveOfOurOwn.gay/collections/fest/works/123?view_adult=true',
    'https://insecure.archive.transformativeworks.org/works/123/',
  ])('finds the id in %s', (url) => {
    expect(parseWorkId(url)).toBe('123');
  });

  it.each([
    'https://other-archive.example/works/123',
    'https://archiveofourown.org.example.com/works/123',
    'https://archiveofourown.org@example.com/works/123',
    'https://archiveofourown.org/series/123',
    'https://archiveofourown.org/works/123abc',
    'https://archiveofourown.org/search?next=/works/123',
  ])('returns null for %s', (url) => {
    expect(parseWorkId(url)).toBeNull();
  });
});

describe('fixed tags', () => {
  it.each([
    ['Underage', 'Underage Sex'],
    ['Choose Not To Use Archive Warnings', 'Creator Chose Not To Use Archive Warnings'],
    ['Graphic Depictions of Violence', 'Graphic Depictions Of Violence'],
    ['Spiders', 'Spiders'],
  ])('normalises the warning %s to %s', (name, expected) => {
    expect(normalizeWarning(name)).toBe(expected);
  });

  it('separates ratings, warnings and categories from other tags', () => {
    expect(classifyTags(['Fluff', 'F/F', 'Underage', 'Mature', 'Underage Sex'])).toEqual({
      rating: 'Mature',
      warnings: ['Underage Sex'],
      categories: ['F/F'],
      freeformTags: ['Fluff'],
    });
  });
});

describe('languages', () => {
  it.each([
    ['en', 'English'],
    ['en_GB', 'English'],
    ['ENG', 'English'],
    ['Spanish', 'Español'],
    ['ptBR', 'Português brasileiro'],
    ['zh-Hans', '中文-普通话 國語'],
    ['Sindarin', 'Sindarin'],
    ['und', ''],
  ])('normalises %s to "%s"', (codeOrName, expected) => {
    expect(normalizeLanguage(codeOrName)).toBe(expected);
  });

  it.each([
    ['العربية', 'ar'],
    ['en-US', 'en-us'],
    ['"><b>', ''],
  ])('gives %s the tag "%s"', (codeOrName, expected) => {
    expect(getLanguageTag(codeOrName)).toBe(expected);
  });
});

describe('parseStats', () => {
  it('reads dates and counts with thousands separators', () => {
    const text = 'Published: 2006-07-09\nUpdated: 2007-06-25\nWords: 2,107,526\nChapters: 1,003/?';
    expect(parseStats(text)).toEqual({
      publishedAt: '2006-07-09',
      updatedAt: '2007-06-25',
      words: 2_107_526,
      chaptersPublished: 1_003,
      chaptersTotal: null,
      isComplete: false,
    });
  });

  it('derives completeness from the chapter counts', () => {
    expect(parseStats('Chapters: 8/8').isComplete).toBe(true);
    expect(parseStats('Completed: 2020-01-01 Chapters: 7/8').isComplete).toBe(false);
  });

  it('returns only the keys that the text states', () => {
    expect(parseStats('Words:12Kudos:4')).toStrictEqual({ words: 12 });
  });
});

describe('parseCalendarDate', () => {
  it('ignores the time zone', () => {
    expect(parseCalendarDate('2007-06-25T23:30:00-08:00')).toBe('2007-06-25');
  });

  it.each(['2021-02-30', '2021-13-01', '0101-01-01T00:00:00', '2012'])('rejects %s', (text) => {
    expect(parseCalendarDate(text)).toBeNull();
  });
});
