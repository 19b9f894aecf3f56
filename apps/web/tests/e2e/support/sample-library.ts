import { randomUUID } from 'node:crypto';

import { stampValue } from '@tuckleaf/api-client/dev/signed-in-client';

export const EMAIL = 'reader@example.com';
export const DAY_MS = 86_400_000;
export const QUOTE = 'Home was only ever a direction.';

export const SALT_ROAD = {
  id: '11111111-1111-4111-8111-111111111111',
  status: 'Reading',
  title: 'The Salt Road Home',
  sourceWorkId: '900001',
  authors: ['inkandember'],
  summary:
    'The war is over and nobody told the supply ships.\nKael has one map, half a crew and a navigator who will not say where she learned the route.',
  rating: 'Teen And Up Audiences',
  warnings: ['No Archive Warnings Apply'],
  fandoms: ['Starfall Chronicles'],
  relationships: ['Kael/Irin', 'Mara & Tobin'],
  freeformTags: ['Slow Burn', 'Found Family', 'Post-Canon'],
  series: [{ name: 'The Long Way Round', part: 2 }],
  language: 'English',
  words: 84_210,
  chaptersPublished: 12,
  chaptersTotal: 20,
  isComplete: false,
  publishedAt: '2025-04-12',
  updatedAt: '2026-01-03',
};

export const KETTLE = {
  id: '22222222-2222-4222-8222-222222222222',
  title: 'Five Times the Kettle Lied',
  authors: ['quietmoth'],
  fandoms: ['Harbour Street'],
  freeformTags: ['Café AU'],
  words: 9_000,
};

export const ORBIT = {
  id: '33333333-3333-4333-8333-333333333333',
  status: 'Paused',
  title: 'Orbit, Decaying',
  authors: ['inkandember'],
  warnings: ['Major Character Death'],
  fandoms: ['Starfall Chronicles'],
  relationships: ['Kael/Irin'],
  series: [{ name: 'The Long Way Round', part: 1 }],
  words: 31_000,
};

export const ALL_TITLES = [SALT_ROAD.title, KETTLE.title, ORBIT.title];

/** By default, the library lists stories in the order of `index`. */
export function createStoryChange({ id = randomUUID(), status = 'Saved', ...metadata }, index = 0) {
  return {
    type: 'story',
    id,
    addedAt: 1_000_000 - index,
    metadata: stampValue({ chaptersPublished: 1, chaptersTotal: 1, isComplete: true, ...metadata }),
    status: stampValue({ status, finishedAt: null }),
    isDeleted: stampValue(false),
  };
}

export function createHighlightChange(storyId, quote, color = 'yellow') {
  const anchor = stampValue({
    chapterIndex: 1,
    quote,
    prefix: 'Text before. ',
    suffix: ' Text after.',
  });
  return {
    type: 'highlight',
    id: randomUUID(),
    storyId,
    createdAt: 1,
    anchor,
    color: stampValue(color),
    isDeleted: stampValue(false),
  };
}

export function createNoteChange(storyId, body) {
  const target = stampValue({ scope: 'story', chapterIndex: null, highlightId: null });
  return {
    type: 'note',
    id: randomUUID(),
    storyId,
    target,
    body: stampValue(body),
    isDeleted: stampValue(false),
  };
}

function createSessionChange(storyId, minutes, daysAgo) {
  const startedAt = (Math.floor(Date.now() / DAY_MS) - daysAgo + 0.5) * DAY_MS;
  const session = stampValue({
    startedAt,
    endedAt: startedAt + minutes * 60_000,
    wordsRead: minutes * 200,
  });
  return { type: 'session', id: randomUUID(), storyId, session };
}

export function pushSampleLibrary(sync) {
  const position = stampValue({
    chapterIndex: 7,
    offsetRatio: 0.4,
    overallPercent: 62,
    deviceId: 'phone',
  });
  return sync.pushChanges([
    ...[SALT_ROAD, KETTLE, ORBIT].map(createStoryChange),
    { type: 'progress', id: SALT_ROAD.id, position, overriddenAt: 0 },
    createHighlightChange(SALT_ROAD.id, QUOTE),
    createSessionChange(SALT_ROAD.id, 42, 1),
  ]);
}
