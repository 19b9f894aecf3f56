import type { Progress } from '@tuckleaf/domain';
import { isMeasuredIn } from '@tuckleaf/domain/reading';

import type { CoreContext } from '../context';
import { findProgress, saveProgress } from '../progress/progress-repository';
import { loadVersion, type LoadedVersion } from './loaded-version';
import { mapProgress } from './map-progress';
import { savePositionOrigin } from './origin-repository';
import { findCurrentVersion, findVersionDetails, listVersions } from './version-repository';
import { createTransition } from './version-transition';

async function findSourceVersion(
  { database, libraryFiles }: CoreContext,
  progress: Progress,
): Promise<LoadedVersion | null> {
  const versions = await listVersions(database, [progress.storyId]);
  for (const { id } of versions.filter((version) => !version.isCurrent)) {
    const details = await findVersionDetails(database, id);
    if (details && isMeasuredIn(details.sections, progress)) {
      return loadVersion(database, libraryFiles, id);
    }
  }
  return null;
}

/** Maps a position that another device saved in one of the story's other versions to `current`. */
export async function anchorProgress(context: CoreContext, current: LoadedVersion): Promise<void> {
  const { storyId } = current;
  const progress = await findProgress(context.database, storyId);
  if (progress?.textOffset !== null || isMeasuredIn(current.sections, progress)) return;
  const source = await findSourceVersion(context, progress);
  if (!source) return;
  const transition = await createTransition(source, current);
  const mapped = await mapProgress(transition, { progress, origin: null }, false);

  await context.database.runTransaction(async (transaction) => {
    const isSameVersion = (await findCurrentVersion(transaction, storyId))?.id === current.id;
    const isStillPulled = (await findProgress(transaction, storyId))?.textOffset === null;
    if (!isSameVersion || !isStillPulled) return;
    await saveProgress(transaction, [mapped.progress]);
    await savePositionOrigin(transaction, storyId, mapped.origin);
  });
}
