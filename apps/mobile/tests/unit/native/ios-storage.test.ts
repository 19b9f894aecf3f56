import {
  coordinatedFiles,
  createNativeError,
  diskFlush,
  nativeFs,
} from '../../support/native-file-mocks';

import {
  createDirectoryScanner,
  createDirectoryWriter,
} from '../../../src/native/files/directories';
import { iosStorage } from '../../../src/native/files/ios-storage';

const BOOKMARK = 'Ym9va21hcms=';
const scanner = createDirectoryScanner(iosStorage);
const writer = createDirectoryWriter(iosStorage);

/** `tree` maps each directory's path to the names of its children. */
function mockDirectories(tree: Record<string, string[]>) {
  nativeFs.readDir.mockImplementation(async (path) => {
    if (!tree[path]) throw createNativeError('NSCocoaErrorDomain:257', 'No permission');
    return tree[path].map((name) => ({
      name,
      size: 7,
      mtime: new Date(9),
      isDirectory: () => !name.includes('.epub'),
    }));
  });
}

beforeEach(() => {
  coordinatedFiles.openBookmark.mockResolvedValue('/Fics');
});

test("copies a scanned file from the directory's current path", async () => {
  mockDirectories({ '/Fics': ['Old'], '/Fics/Old': ['100%.epub'] });
  const [file] = await scanner.listFiles(BOOKMARK);
  coordinatedFiles.openBookmark.mockResolvedValue('/Moved');

  await iosStorage.copyFile(file, '/library/a');

  expect(coordinatedFiles.duplicateFile).toHaveBeenCalledWith('/Moved/Old/100%.epub', '/library/a');
});

test('lists an iCloud placeholder under the name of its file', async () => {
  mockDirectories({ '/Fics': ['.a.epub.icloud'] });

  expect(await scanner.listFiles(BOOKMARK)).toMatchObject([
    { uri: '/a.epub', name: 'a.epub', relativePath: 'a.epub' },
  ]);
});

test('skips a hidden directory that cannot be read', async () => {
  mockDirectories({ '/Fics': ['.Trash', 'a.epub'] });

  expect(await scanner.listFiles(BOOKMARK)).toMatchObject([{ name: 'a.epub' }]);
});

test('reports a bookmark that no longer resolves as lost access', async () => {
  coordinatedFiles.openBookmark.mockRejectedValue(
    createNativeError('NSCocoaErrorDomain:259', 'Corrupt'),
  );

  await expect(scanner.listFiles(BOOKMARK)).rejects.toMatchObject({ code: 'accessLost' });
});

test('reports a revoked permission as lost access', async () => {
  mockDirectories({});

  await expect(scanner.listFiles(BOOKMARK)).rejects.toMatchObject({ code: 'accessLost' });
});

test('creates a file in a bookmarked directory', async () => {
  await writer.createFile(BOOKMARK, 'A Story.epub', 'file:///library/a%20b');

  expect(coordinatedFiles.duplicateFile).toHaveBeenCalledWith('/library/a b', '/Fics/A Story.epub');
});

test('flushes a created file and its directory', async () => {
  await writer.createFile(BOOKMARK, 'a.epub', 'file:///library/a');

  expect(diskFlush.flushPaths).toHaveBeenCalledWith(['/Fics/a.epub', '/Fics']);
});

test("moves the system's copy of an opened file out of the Inbox", async () => {
  mockDirectories({ '/var/app/Documents/Inbox': ['A Story.epub'] });
  nativeFs.exists.mockResolvedValue(true);
  nativeFs.moveFile.mockResolvedValue(undefined);

  expect(await iosStorage.takeIncomingFiles()).toMatchObject([
    { name: 'A Story.epub', size: 7, uri: expect.stringContaining('file:///var/app/tmp/') },
  ]);
});

test('has no incoming files before the system has created the Inbox', async () => {
  nativeFs.exists.mockResolvedValue(false);

  expect(await iosStorage.takeIncomingFiles()).toEqual([]);
});

test("never moves a file that is outside the app's own inboxes", async () => {
  const file = { uri: 'file:///var/other/Documents/Inbox/a.epub' };

  expect(await iosStorage.keepPickedFiles([file])).toEqual([file]);
  expect(nativeFs.moveFile).not.toHaveBeenCalled();
});
