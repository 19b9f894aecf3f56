import { createTimeSlicer, type PreparedSection, type TimeSlicer } from '@tuckleaf/domain';

import { translateErrors } from './errors';
import type { Outline } from './outline';
import { openContainer } from './package/container';
import { DocumentStore } from './package/document-store';
import { readDataImage } from './sections/data-images';
import { readImageEntry, type EpubImage } from './sections/images';
import { SectionReader } from './sections/section-reader';

export interface StoredEpub {
  /** Returns the same text and segments that import gave for the section. */
  prepareSection(sectionIndex: number, slicer?: TimeSlicer): Promise<PreparedSection>;
  /** `path` is a `data-image` value or the cover's path. Returns `null` if it is not an image. */
  readImage(path: string): Promise<EpubImage | null>;
}

/** Opens an imported file without reading its package document or its table of contents. */
export async function openStoredEpub(bytes: Uint8Array, outline: Outline): Promise<StoredEpub> {
  const zip = await translateErrors(() => openContainer(bytes, createTimeSlicer()));
  const documents = new DocumentStore(zip);
  const reader = new SectionReader(documents);

  return {
    async prepareSection(sectionIndex, slicer = createTimeSlicer()) {
      const source = outline.sections[sectionIndex];
      if (!source) {
        throw new RangeError(
          `sectionIndex ${sectionIndex} is outside 0..${outline.sections.length - 1}`,
        );
      }
      const { text, segments } = await translateErrors(() => reader.readSection(source, slicer));
      return { text, segments };
    },

    readImage: (path) =>
      translateErrors(() =>
        zip.hasEntry(path)
          ? readImageEntry(zip, path, createTimeSlicer())
          : readDataImage(documents, path, createTimeSlicer()),
      ),
  };
}
