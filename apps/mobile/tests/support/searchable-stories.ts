import { generateEpub } from '@tuckleaf/epub/dev/generate-epub';
import { generateChapters } from '@tuckleaf/epub/dev/generate-prose';

/** Generates a story whose chapters each have one of `lines` after several pages of other text. */
async function generateStory(seed: number, metadata, lines: string[]) {
  const chapterCount = lines.length;
  const chapters = generateChapters({ seed, chapterCount, wordCount: chapterCount * 600 }).map(
    ({ html }, index) => ({ html: `${html}<p>${lines[index]}</p>${html}` }),
  );
  const bytes = await generateEpub({
    chapters,
    metadata: { sourceWorkId: String(seed), authors: ['wren'], ...metadata },
  });
  return { name: `${metadata.title}.epub`, bytes };
}

/** Returns two stories. Only the first has `zebra`, once in each of its four chapters. */
export function generateSearchableStories() {
  return Promise.all([
    generateStory(1, { title: 'Salt Road', fandoms: ['Starfall'] }, [
      'A zebra came to the marzipan shop.',
      '“Don’t feed the zebra,” Kael said.',
      'The zebra sulked.',
      'Nobody missed the zebra.',
    ]),
    generateStory(2, { title: 'Orbit', fandoms: ['Harbour Street'] }, [
      'They ran out of marzipan. 他们沿着盐路回家了。',
    ]),
  ]);
}
