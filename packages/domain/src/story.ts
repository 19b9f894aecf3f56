/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A date without a time zone, as `YYYY-MM-DD`. */
export type CalendarDate = string;

export const READING_STATUSES = [
  'Saved',
  'Reading',
  'Paused',
  'CaughtUp',
  'Finished',
  'Dropped',
] as const;
export type ReadingStatus = (typeof READING_STATUSES)[number];

export const MAX_USER_RATING = 5;

export interface SeriesEntry {
  name: string;
  part: number | null;
}

/** What a file or an archive page states about a work. An unknown field is `''`, `[]` or `null`. */
export interface StoryMetadata {
  sourceWorkId: string | null;
  title: string;
  authors: string[];
  /** Plain text, with a line feed between paragraphs. */
  summary: string;
  rating: string;
  warnings: string[];
  categories: string[];
  fandoms: string[];
  relationships: string[];
  characters: string[];
  freeformTags: string[];
  series: SeriesEntry[];
  language: string;
  words: number;
  chaptersPublished: number;
  chaptersTotal: number | null;
  isComplete: boolean | null;
  publishedAt: CalendarDate | null;
  /** The archive's update date, which is unrelated to the timestamps of a user's edits. */
  updatedAt: CalendarDate | null;
}

export interface Story extends StoryMetadata {
  id: string;
  /** `null` when this device has the story's records and no file for it. */
  currentVersionId: string | null;
  status: ReadingStatus;
  userRating: number | null;
  personalTagIds: string[];
  syncEnabled: boolean;
  addedAt: Timestamp;
  lastOpenedAt: Timestamp | null;
  /** When `status` became Finished; `null` for every other status. */
  finishedAt: Timestamp | null;
  hasUpdate: boolean;
}

export interface PersonalTag {
  id: string;
  name: string;
}

export const EMPTY_METADATA: StoryMetadata = {
  sourceWorkId: null,
  title: '',
  authors: [],
  summary: '',
  rating: '',
  warnings: [],
  categories: [],
  fandoms: [],
  relationships: [],
  characters: [],
  freeformTags: [],
  series: [],
  language: '',
  words: 0,
  chaptersPublished: 0,
  chaptersTotal: null,
  isComplete: null,
  publishedAt: null,
  updatedAt: null,
};
