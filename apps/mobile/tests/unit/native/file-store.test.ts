import { createNativeError, fileAccess, nativeFs } from '../../support/native-file-mocks';

import { androidStorage } from '../../../src/native/files/android-storage';
import { createNativeFileStore } from '../../../src/native/files/file-store';
import { CHUNK_BYTES } from '../../../src/native/files/local-files';

const store = createNativeFileStore('/library', androidStorage);
const PICKED_FILE = { uri: 'content://files/1', name: 'a.epub', size: 1, directoryUri: null };
const LARGE_CONTENT = Buffer.from(
  Array.from({ length: CHUNK_BYTES * 2 + 5 }, (_, index) => index % 251),
);

function mockFileContent(content: Buffer, size = content.length) {
  nativeFs.stat.mockResolvedValue({ size });
  nativeFs.read.mockImplementation(async (_path, length, offset) =>
    content.subarray(offset, offset + length).toString('base64'),
  );
}

test('reads a large file in chunks', async () => {
  mockFileContent(LARGE_CONTENT);

  const bytes = await store.readBytes('a.epub');

  expect(LARGE_CONTENT.equals(bytes)).toBe(true);
  expect(nativeFs.read.mock.calls.map(([, length]) => length)).toEqual([
    CHUNK_BYTES,
    CHUNK_BYTES,
    5,
  ]);
});

test('reads an empty file without a native read, which Android would reject', async () => {
  mockFileContent(Buffer.alloc(0));

  expect(await store.readBytes('a.epub')).toHaveLength(0);
  expect(nativeFs.read).not.toHaveBeenCalled();
});

test('rejects when a file is truncated during the read', async () => {
  mockFileContent(Buffer.from('abc'), 10);

  await expect(store.readBytes('a.epub')).rejects.toMatchObject({ code: 'inputOutput' });
});

test('decodes a character that spans two chunks', async () => {
  mockFileContent(Buffer.from(`${'a'.repeat(CHUNK_BYTES - 1)}葉`));

  expect((await store.readText('a.json')).slice(-2)).toBe('a葉');
});

test('truncates the file and then writes large content in chunks', async () => {
  await store.writeBytes('covers/a.png', new Uint8Array(LARGE_CONTENT));

  const chunks = nativeFs.appendFile.mock.calls.map(([, data]) => Buffer.from(data, 'base64'));
  expect(fileAccess.writeFile).toHaveBeenCalledWith('/library/covers/a.png', '', 'utf8');
  expect(chunks).toHaveLength(3);
  expect(Buffer.concat(chunks).equals(LARGE_CONTENT)).toBe(true);
});

test('appends UTF-8 to an existing file', async () => {
  nativeFs.exists.mockResolvedValue(true);

  await store.appendText('a.json', '葉');

  expect(nativeFs.appendFile).toHaveBeenCalledWith('/library/a.json', '6JGJ', 'base64');
  expect(fileAccess.writeFile).not.toHaveBeenCalled();
});

test('creates the parent directory of a new file', async () => {
  await store.writeText('a/b/c.json', '{}');

  expect(nativeFs.mkdir).toHaveBeenCalledWith('/library/a/b');
});

test('keeps the destination when the source of a move is missing', async () => {
  nativeFs.exists.mockImplementation(async (path) => path === '/library/b');
  nativeFs.moveFile.mockRejectedValue(createNativeError('NSCocoaErrorDomain:4', 'No such file'));

  await expect(store.moveFile('a', 'b')).rejects.toMatchObject({ code: 'notFound' });
  expect(nativeFs.unlink).not.toHaveBeenCalled();
});

test('treats a missing path as empty, where the library would reject', async () => {
  nativeFs.exists.mockResolvedValue(false);

  expect(await store.getSize('a')).toBeNull();
  expect(await store.listEntries('a')).toEqual([]);
  await store.removePath('a');
  expect(nativeFs.unlink).not.toHaveBeenCalled();
});

test('percent-encodes a URI', async () => {
  expect(await store.getUri('100% #1?.epub')).toBe('file:///library/100%25%20%231%3F.epub');
});

test.each([
  [
    'storageFull',
    'EUNSPECIFIED',
    'write failed: ENOSPC (No space left on device)',
    'java.io.IOException',
  ],
  ['storageFull', 'NSCocoaErrorDomain:640', 'Nicht genügend Speicherplatz', 'Error'],
  ['accessLost', 'EUNSPECIFIED', 'Permission Denial', 'java.lang.SecurityException'],
  ['accessLost', 'EUNSPECIFIED', 'No content provider', 'java.io.FileNotFoundException'],
  ['accessLost', 'NSCocoaErrorDomain:257', 'Keine Berechtigung', 'Error'],
  ['accessLost', 'NSCocoaErrorDomain:260', 'Datei existiert nicht', 'Error'],
  ['inputOutput', 'EUNSPECIFIED', 'read failed: EIO (I/O error)', 'java.io.IOException'],
])('a copy rejects with %s for %s "%s"', async (expectedCode, code, message, name) => {
  fileAccess.cp.mockRejectedValue(createNativeError(code, message, name));

  await expect(store.copyExternalFile(PICKED_FILE, 'a')).rejects.toMatchObject({
    name: 'FileError',
    code: expectedCode,
  });
});

test('attributes a write error with no specific code to a full disk when no space is free', async () => {
  fileAccess.writeFile.mockRejectedValue(createNativeError('ERR', "Failed to write to 'a'."));
  nativeFs.getFSInfo.mockResolvedValue({ freeSpace: 4096 });

  await expect(store.writeText('a', 'text')).rejects.toMatchObject({ code: 'storageFull' });
});
