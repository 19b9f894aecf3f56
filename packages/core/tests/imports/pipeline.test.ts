import { expect, test } from 'vitest';

import { describeFile } from '../../dev/node-files';
import { copyEpub, createEpubPath, parseCopy, storeVersion } from '../../src/imports';
import { runWithReservedPath } from '../../src/stored-files';
import { listVersions } from '../../src/versions';
import { expectConsistentLibrary } from '../support/consistency';
import { createTestContext, saveTestStory } from '../support/context';
import { writeSourceFile } from '../support/imports';
import { createPlainEpub } from './plain-epub';

test('the steps store an EPUB as a version of a given story, without a job', async () => {
  const context = await createTestContext();
  const storyId = await saveTestStory(context);
  const source = describeFile(await writeSourceFile(await createPlainEpub({ hasCover: true })));
  const filePath = createEpubPath();

  await runWithReservedPath(context, filePath, async () => {
    const parsedCopy = await parseCopy(context, await copyEpub(context, source, filePath));
    await storeVersion(context, parsedCopy, { storyId, shouldActivate: true, importedAt: 5 });
  });

  expect(await listVersions(context.database, [storyId])).toMatchObject([
    { filePath, importedAt: 5, isCurrent: true },
  ]);
  await expectConsistentLibrary(context);
});
