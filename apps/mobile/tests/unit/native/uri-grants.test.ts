import { documentAccess, fileAccess, picker } from '../../support/native-file-mocks';

import { Platform } from 'react-native';

import { androidStorage } from '../../../src/native/files/android-storage';
import { createDocumentPicker } from '../../../src/native/files/document-picker';

const WATCHED_URI = 'content://documents/tree/Fics';
const documentPicker = createDocumentPicker(androidStorage);

describe.each([
  { apiLevel: 29, grantLimit: 128 },
  { apiLevel: 30, grantLimit: 512 },
])('API level $apiLevel, with $grantLimit persisted grants', ({ apiLevel, grantLimit }) => {
  /** The system's grants, the oldest first. */
  let grantedUris: string[];

  function releaseGrants(uris) {
    grantedUris = grantedUris.filter((uri) => !uris.includes(uri));
  }

  function persistGrants(uris) {
    releaseGrants(uris);
    grantedUris = [...grantedUris, ...uris].slice(-grantLimit);
  }

  async function pickFiles(prefix: string, length: number) {
    const uris = Array.from(
      { length },
      (_, index) => `content://documents/document/${prefix}${index}`,
    );
    picker.pick.mockImplementation(async ({ requestLongTermAccess }) => {
      if (requestLongTermAccess) persistGrants(uris);
      return uris.map((uri) => ({ uri }));
    });
    return (await documentPicker.pickEpubFiles()).map(({ uri }) => uri);
  }

  function pickDirectory(uri: string) {
    persistGrants([uri]);
    picker.pickDirectory.mockResolvedValue({ uri, bookmarkStatus: 'success' });
    return documentPicker.pickDirectory();
  }

  beforeEach(() => {
    grantedUris = [WATCHED_URI];
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    documentAccess.listPersistedUris.mockImplementation(async () => grantedUris);
    documentAccess.persistReadGrants.mockImplementation(persistGrants);
    picker.releaseLongTermAccess.mockImplementation(releaseGrants);
    fileAccess.stat.mockResolvedValue({ filename: 'Backup' });
  });

  test('persists every file of a pick that fits', async () => {
    const uris = await pickFiles('a', grantLimit - 2);

    expect(grantedUris).toEqual([WATCHED_URI, ...uris]);
  });

  test('keeps the watched directory and the last files of a pick over the limit', async () => {
    const uris = await pickFiles('a', grantLimit + 1);

    expect(grantedUris).toEqual([WATCHED_URI, ...uris.slice(3)]);
  });

  test('returns every file of a pick over the limit', async () => {
    expect(await pickFiles('a', grantLimit + 1)).toHaveLength(grantLimit + 1);
  });

  test('releases only the oldest files for a later pick', async () => {
    const earlierUris = await pickFiles('a', grantLimit - 2);

    const laterUris = await pickFiles('b', 5);

    expect(grantedUris).toEqual([WATCHED_URI, ...earlierUris.slice(5), ...laterUris]);
  });

  test('counts a file that is picked again once', async () => {
    await pickFiles('a', grantLimit - 2);

    const uris = await pickFiles('a', grantLimit - 2);

    expect(grantedUris).toEqual([WATCHED_URI, ...uris]);
  });

  test('keeps the watched directory when other directories follow a full pick', async () => {
    await pickFiles('a', grantLimit);

    await pickDirectory('content://documents/tree/Backup');
    await pickDirectory('content://documents/tree/Other');

    expect(grantedUris).toContain(WATCHED_URI);
  });

  test('keeps a copied file readable, because a kill can precede the record of its copy', async () => {
    const [uri] = await pickFiles('a', 1);

    await androidStorage.copyFile({ uri, directoryUri: null }, '/library/a');

    expect(grantedUris).toContain(uri);
  });
});
