import { buildWorkUrl } from '@tuckleaf/domain/archive';
import { createSeededRandom } from '@tuckleaf/domain/dev/seeded-random';
import { openStoredEpub } from '@tuckleaf/epub';
import { readFixture } from '@tuckleaf/epub/dev/fixtures';
import { generateEpub } from '@tuckleaf/epub/dev/generate-epub';
import { generateParagraphs } from '@tuckleaf/epub/dev/generate-prose';
import { parseWholeEpub } from '@tuckleaf/epub/dev/parse-whole-epub';

export type TestStory = Awaited<ReturnType<typeof parseStory>>;

async function parseStory(bytes: Uint8Array) {
  const { sections, chapters, outline } = await parseWholeEpub(bytes);
  const { readImage } = await openStoredEpub(bytes, outline);
  const getSectionIndex = (chapterIndex: number) => sections.indexOf(chapters[chapterIndex]);

  return {
    sections,
    chapters,
    outline,
    readImage,
    loadSection: async (sectionIndex: number) => sections[sectionIndex],
    getPosition: (chapterIndex: number, textOffset = 0) => ({
      sectionIndex: getSectionIndex(chapterIndex),
      textOffset,
    }),
    findRange(quote: string, chapterIndex = 0) {
      const startOffset = chapters[chapterIndex].text.indexOf(quote);
      if (startOffset < 0) throw new Error(`Chapter ${chapterIndex} does not contain "${quote}".`);
      const endOffset = startOffset + quote.length;
      return { sectionIndex: getSectionIndex(chapterIndex), startOffset, endOffset };
    },
  };
}

export function loadFixture(name: string) {
  return parseStory(readFixture(name));
}

export async function generateStory(options: Parameters<typeof generateEpub>[0]) {
  return parseStory(await generateEpub(options));
}

export function createStory(...chapterMarkups: string[]) {
  return generateStory({ chapters: chapterMarkups.map((html) => ({ html })) });
}

export function generateProse(wordCount: number) {
  const paragraphs = generateParagraphs(createSeededRandom(wordCount), wordCount);
  return paragraphs.map((paragraph) => `<p>${paragraph}</p>`).join('');
}

/** Concatenates pages or sections without their whitespace, which a page break may hide. */
export function joinTexts(parts: { text: string }[]) {
  return parts.map((part) => part.text.replace(/\s/g, '')).join('');
}

export function createFootnoteStory() {
  const link = `<p>A claim.<a href="${buildWorkUrl('4242')}#note1">[1]</a></p>`;
  const note = '<p><a name="note1"></a>The footnote.</p>';
  return generateStory({
    metadata: { sourceWorkId: '4242' },
    chapters: [{ html: link + generateProse(600) }, { html: generateProse(5_000) + note }],
  });
}
