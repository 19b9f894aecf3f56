import { expect, it } from 'vitest';

import {
  applyFilter,
  applySort,
  applyValueFilter,
  DEFAULT_LIBRARY_VIEW,
  EMPTY_FILTER,
  getDefaultSort,
  getStoryOrder,
} from '../../src/filters';

const TITLE_SORT = getDefaultSort('title');
const PART_ORDER = { field: 'seriesPart', seriesName: 'Saga' };
const SAGA = { facet: 'series', value: 'Saga' };
const SORTED_VIEW = applySort(DEFAULT_LIBRARY_VIEW, TITLE_SORT);

it('shows an included series in part order', () => {
  expect(getStoryOrder(applyValueFilter(SORTED_VIEW, SAGA))).toEqual(PART_ORDER);
});

it('lets a chosen sort replace the part order', () => {
  const view = applySort(applyValueFilter(DEFAULT_LIBRARY_VIEW, SAGA), TITLE_SORT);

  expect(getStoryOrder(view)).toEqual(TITLE_SORT);
});

it('returns to the earlier sort when the series leaves the filter', () => {
  const view = applyFilter(applyValueFilter(SORTED_VIEW, SAGA), EMPTY_FILTER);

  expect(getStoryOrder(view)).toEqual(TITLE_SORT);
});

it('shows a series group in part order under any sort', () => {
  expect(getStoryOrder(SORTED_VIEW, SAGA)).toEqual(PART_ORDER);
});
