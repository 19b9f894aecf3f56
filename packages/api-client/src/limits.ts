/** The server's limits on a push. Text lengths are in Unicode code points. */
export const SYNC_LIMITS = {
  batchSize: 500,
  bodyBytes: 2 * 1024 * 1024,
  metadataJsonLength: 64_000,
  workIdLength: 32,
  titleLength: 1_000,
  summaryLength: 5_000,
  nameLength: 300,
  listLength: 1_000,
};

export const FREE_STORY_LIMIT = 100;
