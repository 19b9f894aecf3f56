import { createNativeError, documentAccess, fileAccess } from '../../support/native-file-mocks';

import { androidStorage } from '../../../src/native/files/android-storage';
import { createDirectoryScanner } from '../../../src/native/files/directories';

const TREE_URI = 'content://documents/tree/primary%3AFics';
const scanner = createDirectoryScanner(androidStorage);

function createEntry(filename: string | null, type = 'file') {
  return { filename, type, path: `${TREE_URI}/document/${filename}`, size: 7, lastModified: 9 };
}

test('lists files in subdirectories with their relative paths', async () => {
  fileAccess.statDir.mockImplementation(async (uri) =>
    uri === TREE_URI ? [createEntry('Old', 'directory')] : [createEntry('a.epub')],
  );

  expect(await scanner.listFiles(TREE_URI)).toEqual([
    {
      uri: `${TREE_URI}/document/a.epub`,
      name: 'a.epub',
      relativePath: 'Old/a.epub',
      directoryUri: TREE_URI,
      size: 7,
      modifiedAt: 9,
    },
  ]);
});

test('reports lost permission, which the library lists as no entries', async () => {
  fileAccess.statDir.mockResolvedValue([]);
  fileAccess.exists.mockResolvedValue(false);

  await expect(scanner.listFiles(TREE_URI)).rejects.toMatchObject({ code: 'accessLost' });
});

test('lists an accessible empty directory as empty', async () => {
  fileAccess.statDir.mockResolvedValue([]);
  fileAccess.exists.mockResolvedValue(true);

  expect(await scanner.listFiles(TREE_URI)).toEqual([]);
});

test('omits a file that was deleted during the listing', async () => {
  fileAccess.statDir.mockResolvedValue([createEntry(null)]);

  expect(await scanner.listFiles(TREE_URI)).toEqual([]);
});

test('creates a file in a picked directory', async () => {
  await androidStorage.createFile(TREE_URI, '100%.epub', 'file:///library/a%20b');

  expect(documentAccess.createDocument).toHaveBeenCalledWith(TREE_URI, '100%.epub', '/library/a b');
});

test('describes each shared file by its display name', async () => {
  documentAccess.takeIncomingUris.mockResolvedValue([
    'content://downloads/41',
    'content://downloads/42',
  ]);
  fileAccess.stat.mockImplementation(async (uri) => createEntry(`Story ${uri.at(-1)}.epub`));

  expect(await androidStorage.takeIncomingFiles()).toMatchObject([
    { uri: 'content://downloads/41', name: 'Story 1.epub', size: 7 },
    { uri: 'content://downloads/42', name: 'Story 2.epub', size: 7 },
  ]);
});

test.each([
  ['content://mail/My%20Story.epub', 'My Story.epub'],
  ['content://files/100% Fluff.epub', '100% Fluff.epub'],
])('accepts %s although its provider will not describe it', async (uri, expectedName) => {
  documentAccess.takeIncomingUris.mockResolvedValue([uri]);
  fileAccess.stat.mockRejectedValue(createNativeError('ENOENT', 'does not exist'));

  expect(await androidStorage.takeIncomingFiles()).toMatchObject([
    { name: expectedName, size: null },
  ]);
});

test("ignores a file URI, with which another app could name one of this app's own files", async () => {
  documentAccess.takeIncomingUris.mockResolvedValue(['file:///data/library/a.epub']);

  expect(await androidStorage.takeIncomingFiles()).toEqual([]);
});
