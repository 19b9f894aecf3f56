import { createTimeSlicer } from '@tuckleaf/domain';
import type { HighlightCounts } from '@tuckleaf/domain/changes';

import type { CoreContext } from '../context';
import { findStory } from '../stories/story-repository';
import { activateVersion } from './activate-version';
import { loadVersion } from './loaded-version';
import { prepareReanchoring } from './reanchoring';
import { VersionError } from './version-error';
import { assertFileExists } from './version-files';
import { findVersion } from './version-repository';
import { loadTransition, refreshTransition } from './version-transition';

/** Makes a stored version current. Every other version is kept. */
export async function restoreVersion(
  context: CoreContext,
  versionId: string,
): Promise<HighlightCounts> {
  const { database, libraryFiles } = context;
  const slicer = createTimeSlicer();
  const version = await loadVersion(database, libraryFiles, versionId, slicer);
  await assertFileExists(context, version);
  const preparedTransition = await loadTransition(database, libraryFiles, version);
  await slicer.yieldIfExpired();
  await prepareReanchoring(database, preparedTransition);
  await slicer.yieldIfExpired();

  return database.runTransaction(async (transaction) => {
    const story = await findStory(transaction, version.storyId);
    if (!story || !(await findVersion(transaction, versionId))) {
      throw new VersionError('versionMissing', versionId);
    }
    const transition = await refreshTransition(transaction, libraryFiles, preparedTransition);
    return activateVersion(transaction, story, transition, 'restore');
  });
}
