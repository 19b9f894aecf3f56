import { buildWorkUrl } from '../archive';
import type { StoryMetadata } from '../story';

export type StoryCredit = Pick<StoryMetadata, 'title' | 'authors' | 'sourceWorkId'>;

const QUOTATION_MARK = /["“”«»「」]/;

/** Returns plain text. A quote that contains dialogue gets no further quotation marks. */
export function formatSharedQuote(
  quote: string,
  { title, authors, sourceWorkId }: StoryCredit,
): string {
  return [
    QUOTATION_MARK.test(quote) ? quote : `“${quote}”`,
    '',
    authors.length > 0 ? `— ${title} by ${authors.join(', ')}` : `— ${title}`,
    ...(sourceWorkId === null ? [] : [buildWorkUrl(sourceWorkId)]),
  ].join('\n');
}
