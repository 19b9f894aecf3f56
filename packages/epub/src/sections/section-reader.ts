import type { TextDirection, TimeSlicer } from '@tuckleaf/domain';

import type { SectionSource } from '../outline';
import { findBodyOffset, type DocumentStore } from '../package/document-store';
import { MAX_ATTRIBUTE_LENGTH } from '../text/attributes';
import { escapeText, MarkupWriter, type WrittenSection } from '../text/markup-writer';
import { Sanitizer } from '../text/sanitizer';
import { createChunkTokenizer } from '../text/tokenize';
import { collapseWhitespace } from '../text/whitespace';
import { hasScheme } from '../zip/paths';
import { createDataImageLocator } from './data-images';
import { getDeclaredDirection } from './direction';
import { getImageMediaType } from './images';
import { rewriteLink, type DocumentAnchor } from './links';
import { removeRedundantClasses } from './redundant-classes';
import { StylesheetLoader } from './stylesheets';
import { createRoleClassifier, removeLandmarkHeading } from './templates';

export interface SanitizedSection extends WrittenSection {
  /** The text of the section's own title element; `''` if it has none. */
  heading: string;
  declaredDirection: TextDirection | null;
  anchors: DocumentAnchor[];
  /** The `data-href` values of the section's links. */
  hrefs: Set<string>;
}

/** Converts the documents of a section to its text and segments, in one parser pass. */
export class SectionReader {
  private readonly stylesheets: StylesheetLoader;

  constructor(private readonly documents: DocumentStore) {
    this.stylesheets = new StylesheetLoader(documents.zip);
  }

  async readSection(section: SectionSource, slicer: TimeSlicer): Promise<SanitizedSection> {
    const { zip } = this.documents;
    const writer = new MarkupWriter();
    const anchors: DocumentAnchor[] = [];
    const hrefs = new Set<string>();
    let heading = '';
    let declaredDirection: TextDirection | null = null;

    for (const { path, startOffset, endOffset } of section.parts) {
      const source = await this.documents.readDocument(path, slicer);
      const bodyOffset = findBodyOffset(source);
      declaredDirection ??= getDeclaredDirection(
        source.slice(0, source.indexOf('>', bodyOffset) + 1),
      );
      const getFormat = await this.stylesheets.loadResolver(
        path,
        source.slice(0, bodyOffset),
        slicer,
      );
      const locateDataImage = createDataImageLocator(path, source);
      const sanitizer = new Sanitizer(writer, {
        getRole: createRoleClassifier(section.template),
        getFormat,
        rewriteLink(href) {
          const rewrittenHref = rewriteLink(zip, path, href);
          if (rewrittenHref !== null) hrefs.add(rewrittenHref);
          return rewrittenHref;
        },
        findImage(href) {
          if (hasScheme(href)) return locateDataImage(href);
          if (href.length > MAX_ATTRIBUTE_LENGTH) return null;
          const imagePath = zip.resolveHref(path, href)?.path;
          return imagePath !== undefined && getImageMediaType(imagePath) ? imagePath : null;
        },
      });

      if (startOffset === undefined) writer.recordAnchor('');
      const body = removeLandmarkHeading(
        section.template,
        source.slice(startOffset ?? bodyOffset, endOffset),
      );
      const tokenizeChunk = createChunkTokenizer(
        await removeRedundantClasses(body, getFormat, slicer),
        sanitizer,
        this.documents.tagCache,
      );
      while (tokenizeChunk()) if (slicer.isExpired()) await slicer.yieldIfExpired();
      sanitizer.endDocument();

      heading ||= collapseWhitespace(sanitizer.title);
      for (const anchor of writer.anchors.splice(0)) anchors.push({ ...anchor, path });
    }

    const written = writer.finishSection();
    for (const anchor of anchors) {
      anchor.textOffset = Math.min(anchor.textOffset, written.text.length);
    }
    const [firstSegment] = written.segments;
    // Another book may show its title in an ordinary paragraph, which a heading would repeat.
    if (firstSegment && heading === '' && section.label !== '' && section.template !== 'generic') {
      firstSegment.markup = `<h1 data-heading>${escapeText(section.label)}</h1>${firstSegment.markup}`;
    }
    return { ...written, heading, declaredDirection, anchors, hrefs };
  }
}
