import { openEpub, type ParsedEpub, type ParsedSection } from '../src';

interface WholeEpub extends ParsedEpub {
  sections: ParsedSection[];
  chapters: ParsedSection[];
}

/** Parses a file and keeps the text and the segments of every section. */
export async function parseWholeEpub(bytes: Uint8Array): Promise<WholeEpub> {
  const sections: ParsedSection[] = [];
  const epub = await openEpub(bytes);
  const parsedEpub = await epub.readSections((section) => {
    sections.push(section);
  });
  return { ...parsedEpub, sections, chapters: sections.filter(({ kind }) => kind === 'chapter') };
}
