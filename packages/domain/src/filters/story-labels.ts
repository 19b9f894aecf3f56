import {
  formatCalendarDate,
  formatChapterCounts,
  formatCompactNumber,
  formatNumber,
} from '../format';
import type { StoryMetadata } from '../story';
import { FACET_LABELS, type FacetValue, type TagFacet } from './facets';

type LengthFields = Pick<
  StoryMetadata,
  'words' | 'chaptersPublished' | 'chaptersTotal' | 'isComplete'
>;

export interface TagSection {
  title: string;
  tags: FacetValue[];
}

/** Returns `84k words · 12/20` or `9k words · Complete`. */
export function describeStoryLength(story: LengthFields): string {
  const words = `${formatCompactNumber(story.words)} ${story.words === 1 ? 'word' : 'words'}`;
  if (story.isComplete === null) return words;
  return `${words} · ${story.isComplete ? 'Complete' : formatChapterCounts(story)}`;
}

/** Returns a line of authors and a line of fandoms, leaving out what the story does not state. */
export function listBylines(story: Pick<StoryMetadata, 'authors' | 'fandoms'>): string[] {
  return [story.authors.join(', '), story.fandoms.join(', ')].filter(Boolean);
}

/** Returns a story's archive tags as filter values under their headings, without empty sections. */
export function listTagSections(story: StoryMetadata): TagSection[] {
  const createTags = (facet: TagFacet, names: string[]): FacetValue[] =>
    names.filter((name) => name !== '').map((value) => ({ facet, value }));
  const createSection = (facet: TagFacet, names: string[]): TagSection => ({
    title: FACET_LABELS[facet],
    tags: createTags(facet, names),
  });

  return [
    {
      title: 'Rating and warnings',
      tags: [...createTags('rating', [story.rating]), ...createTags('warning', story.warnings)],
    },
    createSection('fandom', story.fandoms),
    createSection('category', story.categories),
    createSection('relationship', story.relationships),
    createSection('character', story.characters),
    createSection('freeform', story.freeformTags),
  ].filter((section) => section.tags.length > 0);
}

/** Returns the chapters, the words and, if the story states one, its latest date. */
export function listStoryFigures(story: StoryMetadata): { label: string; value: string }[] {
  const figures = [
    { label: 'Chapters', value: formatChapterCounts(story) },
    { label: 'Words', value: formatNumber(story.words) },
  ];
  const latestDate = story.updatedAt ?? story.publishedAt;
  if (latestDate === null) return figures;
  const label = latestDate === story.publishedAt ? 'Published' : 'Updated';
  return [...figures, { label, value: formatCalendarDate(latestDate) }];
}

/** Returns what `listStoryFigures` leaves out: `Complete · English · Published 3 Jan 2024`. */
export function describePublication(story: StoryMetadata): string {
  const { isComplete, language, publishedAt, updatedAt } = story;
  const wasUpdated = publishedAt !== null && updatedAt !== null && updatedAt !== publishedAt;
  const parts = [
    isComplete !== null && (isComplete ? 'Complete' : 'In progress'),
    language,
    wasUpdated && `Published ${formatCalendarDate(publishedAt)}`,
  ];
  return parts.filter(Boolean).join(' · ');
}
