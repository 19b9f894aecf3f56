import { createNativeError, fileAccess, nativeFs, picker } from '../../support/native-file-mocks';

import { androidStorage } from '../../../src/native/files/android-storage';
import { createDocumentPicker } from '../../../src/native/files/document-picker';
import { iosStorage } from '../../../src/native/files/ios-storage';

const iosPicker = createDocumentPicker(iosStorage);
const androidPicker = createDocumentPicker(androidStorage);
const SAVE_REQUEST = {
  sourceUri: 'file:///cache/A%20Story.epub',
  mimeType: 'application/epub+zip',
};

test('asks iOS for copies of several EPUBs', async () => {
  picker.pick.mockResolvedValue([{ uri: 'file:///tmp/a.epub', name: 'a.epub', size: 7 }]);

  expect(await iosPicker.pickEpubFiles()).toEqual([
    { uri: 'file:///tmp/a.epub', name: 'a.epub', size: 7, directoryUri: null },
  ]);
  expect(picker.pick).toHaveBeenCalledWith({
    mode: 'import',
    type: ['org.idpf.epub-container'],
    allowMultiSelection: true,
  });
});

test('moves a picked file out of the inbox that iOS soon empties', async () => {
  const uri = 'file:///private/var/app/tmp/app.tuckleaf-Inbox/A%20Story.epub';
  picker.pick.mockResolvedValue([{ uri, name: null, size: 7 }]);
  nativeFs.moveFile.mockResolvedValue(undefined);

  const [file] = await iosPicker.pickEpubFiles();

  const [sourcePath, destinationPath] = nativeFs.moveFile.mock.calls[0];
  expect(sourcePath).toBe('/private/var/app/tmp/app.tuckleaf-Inbox/A Story.epub');
  expect(file).toMatchObject({ name: 'A Story.epub', uri: `file://${destinationPath}` });
});

test('keeps a picked file that has neither metadata nor long-term access', async () => {
  picker.pick.mockResolvedValue([
    { uri: 'content://documents/Fics%2Fa.json', name: null, size: null, bookmarkStatus: 'error' },
  ]);

  expect(await androidPicker.pickJsonFile()).toMatchObject({ name: 'a.json', size: null });
});

test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('%s is not an error', async (code) => {
  for (const dialog of [picker.pick, picker.pickDirectory, picker.saveDocuments]) {
    dialog.mockRejectedValue(createNativeError(code, 'dismissed'));
  }

  expect(await iosPicker.pickEpubFiles()).toEqual([]);
  expect(await iosPicker.pickJsonFile()).toBeNull();
  expect(await iosPicker.pickDirectory()).toBeNull();
  expect(await iosPicker.saveFile(SAVE_REQUEST)).toBe(false);
});

test('identifies an iOS directory by its bookmark', async () => {
  picker.pickDirectory.mockResolvedValue({
    uri: 'file:///iCloud/My%20Fics/',
    bookmarkStatus: 'success',
    bookmark: 'Ym9vaw==',
  });

  expect(await iosPicker.pickDirectory()).toEqual({ uri: 'Ym9vaw==', name: 'My Fics' });
});

test('identifies an Android directory by its tree URI', async () => {
  const uri = 'content://documents/tree/41';
  picker.pickDirectory.mockResolvedValue({ uri, bookmarkStatus: 'success', bookmark: 'Ym9vaw==' });
  fileAccess.stat.mockResolvedValue({ filename: 'Fics' });

  expect(await androidPicker.pickDirectory()).toEqual({ uri, name: 'Fics' });
});

test('rejects a directory whose access would not survive a restart', async () => {
  picker.pickDirectory.mockResolvedValue({
    uri: 'file:///Fics/',
    bookmarkStatus: 'error',
    bookmarkError: 'Refused',
  });

  await expect(iosPicker.pickDirectory()).rejects.toMatchObject({ code: 'accessLost' });
});

test("saves a copy under the source file's name", async () => {
  picker.saveDocuments.mockResolvedValue([{ uri: 'file:///a', name: 'a', error: null }]);

  expect(await iosPicker.saveFile(SAVE_REQUEST)).toBe(true);
  expect(picker.saveDocuments).toHaveBeenCalledWith(
    expect.objectContaining({ copy: true, fileName: 'A Story.epub' }),
  );
});

test('rejects a save that resolves with an error', async () => {
  picker.saveDocuments.mockResolvedValue([
    { uri: 'content://a', name: null, error: 'No data was copied' },
  ]);

  await expect(androidPicker.saveFile(SAVE_REQUEST)).rejects.toMatchObject({ code: 'inputOutput' });
});
