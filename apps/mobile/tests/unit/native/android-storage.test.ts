import { createNativeError, documentAccess, fileAccess } from '../../support/native-file-mocks';

import { androidStorage } from '../../../src/native/files/android-storage';
import { createDirectoryScanner } from '../../../src/native/files/directories';

const TREE_URI = 'content://documents/tree/primary%3AFics';
const scanner = createDirectoryScanner(androidStorage);

function createEntry(name: string, isDirectory: boolean) {
  return { uri: `${TREE_URI}/document/${name}`, name, isDirectory, size: 7, modifiedAt: 9 };
}

test('lists files in subdirectories with their relative paths', async () => {
  documentAccess.listDocuments.mockImplementation(async (_treeUri, subdirectoryUri) =>
    subdirectoryUri === null ? [createEntry('Old', true)] : [createEntry('a.epub', false)],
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

test.each([
  ['a revoked permission', 'java.lang.SecurityException'],
  ['a deleted directory', 'java.io.FileNotFoundException'],
])('reports %s as lost access', async (_description, exceptionName) => {
  documentAccess.listDocuments.mockRejectedValue(
    createNativeError('EUNSPECIFIED', 'Cannot list', exceptionName),
  );

  await expect(scanner.listFiles(TREE_URI)).rejects.toMatchObject({ code: 'accessLost' });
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
  fileAccess.stat.mockImplementation(async (uri) => ({
    filename: `Story ${uri.at(-1)}.epub`,
    size: 7,
  }));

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
