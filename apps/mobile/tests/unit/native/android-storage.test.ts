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

test('describes an opened file by its display name', async () => {
  fileAccess.stat.mockResolvedValue(createEntry('Story.epub'));

  expect(await androidStorage.receiveFile('content://downloads/41')).toMatchObject({
    name: 'Story.epub',
    size: 7,
  });
});

test('accepts an opened file whose provider will not describe it', async () => {
  fileAccess.stat.mockRejectedValue(createNativeError('ENOENT', 'does not exist'));

  expect(await androidStorage.receiveFile('content://mail/My%20Story.epub')).toMatchObject({
    name: 'My Story.epub',
    size: null,
  });
});

test("ignores a file URI, with which another app could name one of this app's own files", async () => {
  expect(await androidStorage.receiveFile('file:///data/library/a.epub')).toBeNull();
});
