import { DEFAULT_LIBRARY_VIEW, EMPTY_FILTER } from '@tuckleaf/domain/filters';
import { describe, expect, it } from 'vitest';

import {
  formatLibraryUrl,
  formatValueUrl,
  parseLibraryUrl,
} from '../../src/features/library/library-url';

const DEFAULT_STATE = { view: DEFAULT_LIBRARY_VIEW, searchText: '' };

const parseUrl = (url) => parseLibraryUrl(new URL(url, 'https://library.example').search);

describe('the library URL', () => {
  it('has no parameters for the default view', () => {
    expect(formatLibraryUrl(DEFAULT_STATE)).toBe('/');
  });

  it('holds every part of the state', () => {
    const state = {
      searchText: 'salt road ',
      view: {
        filter: {
          selections: [
            { facet: 'series', value: 'The Long Way Round', mode: 'include' },
            { facet: 'status', value: 'Dropped', mode: 'exclude' },
          ],
          minWords: 0,
          maxWords: 50_000,
          updatedFrom: '2024-01-01',
          updatedTo: '2025-02-28',
        },
        sort: { field: 'title', direction: 'descending' },
        prefersPartOrder: false,
        groupBy: 'fandom',
        layout: 'grid',
      },
    };

    expect(parseUrl(formatLibraryUrl(state))).toEqual(state);
  });

  it.each(['Kael/Irin', 'Mara & Tobin', '5+1, 100% #fluff?', 'a=b', '恋愛 🍃'])(
    'keeps the tag %s intact',
    (value) => {
      expect(parseUrl(formatValueUrl({ facet: 'freeform', value })).view.filter.selections).toEqual(
        [{ facet: 'freeform', value, mode: 'include' }],
      );
    },
  );

  it.each([
    'sort=colour&order=up',
    'group=rating&layout=table',
    'status=Unread&not.userRating=9',
    'minWords=-1&maxWords=1e99',
    'updatedFrom=2025-02-30',
    'fandom=&not.=x&__proto__=x&%zz',
  ])('ignores %s', (queryString) => {
    expect(parseLibraryUrl(queryString)).toEqual(DEFAULT_STATE);
  });

  it('keeps the valid parameters beside an invalid one', () => {
    expect(parseLibraryUrl('minWords=many&maxWords=50k').view.filter).toEqual({
      ...EMPTY_FILTER,
      maxWords: 50_000,
    });
  });

  it('excludes a value that is both excluded and included', () => {
    expect(parseLibraryUrl('not.freeform=Angst&freeform=Angst').view.filter.selections).toEqual([
      { facet: 'freeform', value: 'Angst', mode: 'exclude' },
    ]);
  });
});
