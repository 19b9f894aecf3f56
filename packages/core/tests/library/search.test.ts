import { derivePersonalTagId } from '@tuckleaf/domain';
import { EMPTY_QUERY } from '@tuckleaf/domain/filters';
import { describe, expect, it } from 'vitest';

import { generateStories } from '../../dev/generate-library';
import { seedLibrary } from '../../dev/seed-library';
import { deleteNote, writeNote } from '../../src/annotations';
import { deleteStories, purgeStoryRecords } from '../../src/deletion';
import { countStories, listFacetCounts, updateSearchIndex } from '../../src/library';
import { addPersonalTag, deletePersonalTag, renamePersonalTag } from '../../src/personal-tags';
import { createTestContext, saveTestStory } from '../support/context';
import { createLibrary, createQuery, excludeValue, listTitles } from '../support/library';

const searchTitles = (context, searchText) => listTitles(context, { searchText });

it.each([
  ['an author', { authors: ['quietmoth'] }, 'quiet'],
  ['a fandom', { fandoms: ['Harbour Street'] }, 'harb str'],
  ['a character', { characters: ['Tobin'] }, 'tobin'],
  ['a warning', { warnings: ['Major Character Death'] }, 'death'],
  ['a series', { series: [{ name: 'Long Way', part: 1 }] }, 'long way'],
  ['words in different fields', { authors: ['wren'], freeformTags: ['Fluff'] }, 'fluff wren'],
])('finds a story by %s', async (_name, fields, searchText) => {
  const { context } = await createLibrary({ Match: fields, Other: {} });

  expect(await searchTitles(context, searchText)).toEqual(['Match']);
});

it.each([
  ['Café Éowyn', 'cafe EOWYN'],
  ['cafe', 'CAFÉ'],
  ['Straße', 'strasse'],
  ['Łódź Søren', 'lodz soren'],
  ['İstanbul', 'istanbul'],
  ['Tiếng Việt', 'tieng viet'],
  ['Οδυσσέας', 'ΟΔΥΣ'],
  ['Ёлка', 'елк'],
  ['الطَّرِيق', 'الطريق'],
  ['他们沿着盐路回家了', '盐路'],
  ['他们沿着盐路回家了', '家'],
  ['今日はカエルと帰る', 'ｶｴﾙ'],
  ['关于Kael的故事', 'kael'],
  ['소금길에서', '소금'],
  ['don’t look', "don't"],
  ['a Fix-It', 'fix it'],
])('finds %s when searching for %s', async (summary, searchText) => {
  const { context } = await createLibrary({ Match: { summary }, Other: { summary: '路盐' } });

  expect(await searchTitles(context, searchText)).toEqual(['Match']);
});

it.each([
  ['100% cotton', '100 cotton', '100%'],
  ['5% off', '5 off', '%'],
  ['f*ck', 'flock', 'f*ck'],
  ['*sighs*', 'sighs', '*'],
  ['say "no"', 'say no', '"no"'],
  ['Fix-It', 'Fix It', 'fix-it'],
  ['a -ve sign', 'a sign', '-ve'],
  ['snake_case', 'snakeycase', 'snake_case'],
  ['cats or dogs', 'cats dogs', 'cats OR dogs'],
  ['cats not dogs', 'cats', 'cats NOT dogs'],
  ['Kael/Irin', 'Kael & Irin', 'Kael/Irin'],
  ['Kael & Irin', 'Kael/Irin', 'Kael & Irin'],
  ['M/M', 'F/M', 'm/m'],
  ['Re:Zero', 'Zero', 're:zero'],
])('matches %s and not %s for the text %s', async (summary, otherSummary, searchText) => {
  const { context } = await createLibrary({ A: { summary }, B: { summary: otherSummary } });

  expect(await searchTitles(context, searchText)).toEqual(['A']);
});

it.each(['"', '""', "'", '(', 'NEAR(x', '^', '{x}:', '\\', 'xx/"', 'AND', '\ud83d', 'x\0y'])(
  'finds nothing, without failing, for %j',
  async (searchText) => {
    const { context } = await createLibrary({ Story: {} });

    expect(await searchTitles(context, searchText)).toEqual([]);
  },
);

it('accepts a pasted text of thousands of words', async () => {
  const summary = Array.from({ length: 3_000 }, (_, index) => `word${index}x`).join(' ');
  const { context } = await createLibrary({ Match: { summary }, Other: {} });

  expect(await searchTitles(context, summary)).toEqual(['Match']);
});

it('does not match inside a word', async () => {
  const { context } = await createLibrary({ Heart: {}, Artist: {} });

  expect(await searchTitles(context, 'art')).toEqual(['Artist']);
});

it('finds a ship by first names in either order', async () => {
  const { context } = await createLibrary({
    Match: { relationships: ['Irin Vale/Kael Dorn'] },
    Other: { relationships: ['Mara/Kael', 'Irin/Tobin'] },
  });

  expect(await searchTitles(context, 'kael/irin')).toEqual(['Match']);
});

it('combines search text with the filter', async () => {
  const { context } = await createLibrary({ 'Salt A': { rating: 'Mature' }, 'Salt B': {}, C: {} });
  const selections = [excludeValue('rating', 'Mature')];

  expect(await listTitles(context, { searchText: 'salt', selections })).toEqual(['Salt B']);
});

it('follows a change of metadata', async () => {
  const { context } = await createLibrary({ Story: { freeformTags: ['Angst'] } });
  await updateSearchIndex(context);

  await saveTestStory(context, { sourceWorkId: 'Story', title: 'Story', freeformTags: ['Fluff'] });

  expect(await searchTitles(context, 'fluff')).toEqual(['Story']);
  expect(await searchTitles(context, 'angst')).toEqual([]);
});

describe('the search index of notes', () => {
  async function createNotedStory() {
    const { context, storyIds } = await createLibrary({ Story: {} });
    const draft = { storyId: storyIds.Story, noteId: null, target: { scope: 'story' } };
    await updateSearchIndex(context);
    const note = await writeNote(context, { ...draft, body: 'lighthouse' });
    return { context, draft: { ...draft, noteId: note.id } };
  }

  it('includes a new note', async () => {
    const { context } = await createNotedStory();

    expect(await searchTitles(context, 'lighthouse')).toEqual(['Story']);
  });

  it('has only the latest text of an edited note', async () => {
    const { context, draft } = await createNotedStory();
    await updateSearchIndex(context);

    await writeNote(context, { ...draft, body: 'orchard' });
    await writeNote(context, { ...draft, body: 'windmill' });

    expect(await searchTitles(context, 'lighthouse')).toEqual([]);
    expect(await searchTitles(context, 'windmill')).toEqual(['Story']);
  });

  it('excludes a deleted note', async () => {
    const { context, draft } = await createNotedStory();
    await updateSearchIndex(context);

    await deleteNote(context, draft.noteId);

    expect(await searchTitles(context, 'lighthouse')).toEqual([]);
  });
});

describe('personal tags', () => {
  async function createTaggedStory() {
    const { context, storyIds } = await createLibrary({ 'Salt Road': {}, 'Salt Mine': {} });
    await updateSearchIndex(context);
    await addPersonalTag(context, [storyIds['Salt Road']], 'comfort read');
    return { context, storyIds, personalTagId: derivePersonalTagId('comfort read') };
  }

  it.each(['comfort', 'read comf', 'salt comfort'])('finds a tagged story by %s', async (text) => {
    const { context } = await createTaggedStory();

    expect(await searchTitles(context, text)).toEqual(['Salt Road']);
  });

  it('requires the terms that are in no personal tag', async () => {
    const { context } = await createTaggedStory();

    expect(await searchTitles(context, 'comfort mine')).toEqual([]);
  });

  it('requires both of two tags', async () => {
    const { context, storyIds } = await createTaggedStory();
    await addPersonalTag(context, Object.values(storyIds), 'winter');

    expect(await searchTitles(context, 'comfort winter')).toEqual(['Salt Road']);
  });

  it('finds a term in the tag of one story and the title of another', async () => {
    const { context } = await createTaggedStory();
    await saveTestStory(context, { title: 'Cold Comfort' });

    expect(await searchTitles(context, 'comfort')).toEqual(['Cold Comfort', 'Salt Road']);
  });

  it('queues no story for indexing', async () => {
    const { context } = await createTaggedStory();

    expect(await context.database.query('SELECT * FROM story_search_queue')).toEqual([]);
  });

  it('follows a rename', async () => {
    const { context, personalTagId } = await createTaggedStory();
    await updateSearchIndex(context);

    await renamePersonalTag(context, personalTagId, 'cosy');

    expect(await searchTitles(context, 'cosy')).toEqual(['Salt Road']);
    expect(await searchTitles(context, 'comfort')).toEqual([]);
  });

  it('follows a deletion and its Undo', async () => {
    const { context, personalTagId } = await createTaggedStory();
    await updateSearchIndex(context);

    const undoDeletion = await deletePersonalTag(context, personalTagId);
    expect(await searchTitles(context, 'comfort')).toEqual([]);

    await undoDeletion();
    expect(await searchTitles(context, 'comfort')).toEqual(['Salt Road']);
  });
});

it('does not give the text of a purged story to the next one', async () => {
  const { context, storyIds } = await createLibrary({ Old: { fandoms: ['Starfall'] } });
  await updateSearchIndex(context);
  await deleteStories(context, [storyIds.Old]);
  await purgeStoryRecords(context);

  await saveTestStory(context, { title: 'New', fandoms: ['Harbour'] });

  const findValues = (nameText) =>
    listFacetCounts(context, { query: EMPTY_QUERY, limit: 5, nameText });
  expect(await searchTitles(context, 'starfall')).toEqual([]);
  expect(await findValues('starfall')).toEqual([]);
  expect(await findValues('harbour')).toEqual([
    { facet: 'fandom', value: 'Harbour', storyCount: 1 },
  ]);
});

it('indexes more stories than one batch holds', async () => {
  const context = await createTestContext();
  await seedLibrary(context, generateStories(1, 250));

  expect(await countStories(context, createQuery({ searchText: 'chronicles' }))).toBe(250);
});

it('finds the values of every kind of facet by name', async () => {
  const { context, storyIds } = await createLibrary({
    A: { freeformTags: ['Hurt/Cómfort', 'Angst'] },
  });
  await addPersonalTag(context, [storyIds.A], 'Comfy');

  const counts = await listFacetCounts(context, { query: EMPTY_QUERY, limit: 5, nameText: 'com' });

  expect(counts.map((count) => count.value)).toEqual(['complete', 'Hurt/Cómfort', 'Comfy']);
});
