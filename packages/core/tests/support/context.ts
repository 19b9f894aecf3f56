import { deriveWorkStoryId, EMPTY_METADATA } from '@tuckleaf/domain';
import { onTestFinished } from 'vitest';

import { createNodeContext } from '../../dev/node-context';
import { saveStoryMetadata } from '../../src/stories';

/** Creates an empty library that is removed when the test finishes. */
export async function createTestContext(options = {}) {
  const context = await createNodeContext(options);
  onTestFinished(() => context.dispose());
  return context;
}

/** Saves a story record without a file, and returns its id. */
export async function saveTestStory(context, fields = {}) {
  const metadata = { ...EMPTY_METADATA, sourceWorkId: '1', title: 'Salt Road', ...fields };
  const storyId = deriveWorkStoryId(metadata.sourceWorkId);
  await context.database.runTransaction((transaction) =>
    saveStoryMetadata(transaction, [{ storyId, metadata, addedAt: transaction.startedAt }]),
  );
  return storyId;
}
