import { saveHighlights, writeNote } from '../../src/annotations';
import { createTestContext, saveTestStory } from '../support/context';
import { buildHighlight } from '../support/versions';

/** Creates two stories with four entries. Each record is a millisecond newer than the previous. */
export async function createAnnotatedLibrary() {
  let now = new Date(2027, 0, 8, 12).getTime();
  const context = await createTestContext({ clock: { now: () => (now += 1) } });

  async function addHighlight(storyId, quote, fields = {}) {
    const range = { chapterIndex: 0, startOffset: 0, endOffset: quote.length };
    const createdAt = context.clock.now();
    const highlight = { ...buildHighlight(storyId, quote, range), createdAt, ...fields };
    await context.database.runTransaction((transaction) =>
      saveHighlights(transaction, [highlight]),
    );
    return highlight.id;
  }
  const addNote = (storyId, target, body) =>
    writeNote(context, { storyId, noteId: null, target, body });

  const saltRoadId = await saveTestStory(context, { fandoms: ['Starfall', 'Harbour'] });
  const orbitId = await saveTestStory(context, {
    sourceWorkId: '2',
    title: 'Orbit',
    fandoms: ['Starfall'],
  });
  const highlightId = await addHighlight(saltRoadId, 'The tide came in', { color: 'green' });
  const note = await addNote(saltRoadId, { scope: 'highlight', highlightId }, 'Foreshadowing');
  await addHighlight(orbitId, 'Don’t leave the café 回家了');
  await addNote(orbitId, { scope: 'story' }, 'Reread at low tide');
  await addNote(saltRoadId, { scope: 'chapter', chapterIndex: 1 }, '100% a clue OR not');

  return { context, saltRoadId, orbitId, highlightId, note, addHighlight };
}
