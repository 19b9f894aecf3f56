import { createNativeError, diskFlush, fileAccess } from '../../support/native-file-mocks';

import { androidStorage } from '../../../src/native/files/android-storage';
import { createDurableFileStore } from '../../../src/native/files/durable-file-store';

const store = createDurableFileStore('/app/library', androidStorage);
const PICKED_FILE = { uri: 'content://files/1', name: 'a.epub', size: 1, directoryUri: null };

test.each([
  ['copyExternalFile', () => store.copyExternalFile(PICKED_FILE, 'epubs/a')],
  ['writeBytes', () => store.writeBytes('epubs/a', new Uint8Array(1))],
  ['writeText', () => store.writeText('epubs/a', 'text')],
  ['appendText', () => store.appendText('epubs/a', 'text')],
  ['moveFile', () => store.moveFile('b', 'epubs/a')],
])('%s flushes the file and each directory entry that leads to it', async (_method, writeFile) => {
  await writeFile();

  expect(diskFlush.flushPaths).toHaveBeenCalledWith([
    '/app/library/epubs/a',
    '/app/library/epubs',
    '/app/library',
    '/app',
  ]);
});

test('flushes a copy only once it is complete', async () => {
  const events = [];
  fileAccess.cp.mockImplementation(async () => events.push('copy'));
  diskFlush.flushPaths.mockImplementation(async () => events.push('flush'));

  await store.copyExternalFile(PICKED_FILE, 'epubs/a');

  expect(events).toEqual(['copy', 'flush']);
});

test.each([
  ['storageFull', 'EUNSPECIFIED', 'fsync failed: ENOSPC (No space left on device)'],
  ['inputOutput', 'NSPOSIXErrorDomain:5', 'Cannot flush /app: Input/output error'],
])(
  'a copy rejects with %s when its flush fails with %s "%s"',
  async (expectedCode, code, message) => {
    diskFlush.flushPaths.mockRejectedValue(createNativeError(code, message));

    await expect(store.copyExternalFile(PICKED_FILE, 'epubs/a')).rejects.toMatchObject({
      code: expectedCode,
    });
  },
);
