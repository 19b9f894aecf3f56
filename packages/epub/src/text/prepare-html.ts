import type { PreparedSection } from '@tuckleaf/domain';

import { createFormatResolver } from './formats';
import { MarkupWriter } from './markup-writer';
import { hasClass } from './roles';
import { Sanitizer } from './sanitizer';
import { createChunkTokenizer } from './tokenize';
import { parseExternalUrl } from './urls';

/** Sanitises a fragment of HTML that is not in an EPUB, without yielding to the event loop. */
export function prepareHtml(html: string): PreparedSection {
  const writer = new MarkupWriter();
  const sanitizer = new Sanitizer(writer, {
    // On the archive's pages, a heading for screen readers precedes a chapter's text.
    getRole: ({ name, attributes, isBeforeText }) =>
      isBeforeText && name === 'h3' && hasClass(attributes, 'landmark') ? 'hidden' : null,
    getFormat: createFormatResolver([]),
    rewriteLink: parseExternalUrl,
    findImage: () => null,
  });
  const tokenizeChunk = createChunkTokenizer(html, sanitizer);
  while (tokenizeChunk());
  sanitizer.endDocument();
  const { text, segments } = writer.finishSection();
  return { text, segments };
}

/** Returns the text that offsets refer to: one line for each block of `html`. */
export function extractText(html: string): string {
  return prepareHtml(html).text;
}
