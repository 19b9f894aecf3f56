import { generateEpub } from '@tuckleaf/epub/dev/generate-epub';

export const SHORT_STORY_TITLE = 'The Lamp Room';

const CHAPTERS = [
  {
    title: 'Dusk',
    html: '<p>The lamp was out. “Is that you, Y/N?” Mr. Ash asked.</p><p>* * *</p><p>Rain fell.</p>',
  },
  { title: 'Dawn', html: '<p>Morning came. Miss L/N slept.</p>' },
];

/** Generates a complete reader-insert work of five sentences in two chapters. */
export async function generateShortStory(metadata = {}) {
  const fields = { title: SHORT_STORY_TITLE, sourceWorkId: '101', ...metadata };
  const bytes = await generateEpub({
    chapters: CHAPTERS,
    metadata: { language: 'English', isComplete: true, series: [], ...fields },
  });
  return { name: `${fields.sourceWorkId}.epub`, bytes };
}

/** Generates the short story as part 1 of a series, and "Low Water" as part 2. */
export function generateSeries() {
  return Promise.all([
    generateShortStory({ series: [{ name: 'Tides', part: 1 }] }),
    generateShortStory({
      title: 'Low Water',
      sourceWorkId: '102',
      series: [{ name: 'Tides', part: 2 }],
    }),
  ]);
}
