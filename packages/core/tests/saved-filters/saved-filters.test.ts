import { EMPTY_FILTER } from '@tuckleaf/domain/filters';
import { expect, it } from 'vitest';

import { deleteSavedFilter, listSavedFilters, writeSavedFilter } from '../../src/saved-filters';
import { createTestContext } from '../support/context';

const LONG_READS = { name: 'Long reads', filter: { ...EMPTY_FILTER, minWords: 50_000 } };

it('lists saved filters by name', async () => {
  const context = await createTestContext();
  const drabbles = { name: 'drabbles', filter: { ...EMPTY_FILTER, maxWords: 100 } };

  await writeSavedFilter(context, LONG_READS);
  await writeSavedFilter(context, drabbles);

  expect(await listSavedFilters(context.database)).toEqual([drabbles, LONG_READS]);
});

it('replaces the filter whose name differs only in case', async () => {
  const context = await createTestContext();
  const replacement = { name: 'LONG READS', filter: { ...EMPTY_FILTER, minWords: 100_000 } };
  await writeSavedFilter(context, LONG_READS);

  await writeSavedFilter(context, replacement);

  expect(await listSavedFilters(context.database)).toEqual([replacement]);
});

it('deletes a saved filter and restores it on undo', async () => {
  const context = await createTestContext();
  await writeSavedFilter(context, LONG_READS);

  const undoEdit = await deleteSavedFilter(context, LONG_READS);
  expect(await listSavedFilters(context.database)).toEqual([]);

  await undoEdit();
  expect(await listSavedFilters(context.database)).toEqual([LONG_READS]);
});
