import { createNativeError, nativeFs } from '../../support/native-file-mocks';

import { waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { createIncomingFiles } from '../../../src/native/files/incoming-files';
import { iosStorage } from '../../../src/native/files/ios-storage';

let inboxNames: string[];

beforeEach(() => {
  inboxNames = [];
  nativeFs.exists.mockResolvedValue(true);
  nativeFs.readDir.mockImplementation(async () =>
    inboxNames.map((name) => ({ name, size: 7, isDirectory: () => false })),
  );
  nativeFs.moveFile.mockImplementation(async (path) => {
    inboxNames = inboxNames.filter((name) => !path.endsWith(name));
  });
});

/** Waits for the first listing, and returns a live array of the file names in each delivery. */
async function recordDeliveries() {
  const deliveries: string[][] = [];
  createIncomingFiles(iosStorage).subscribe((files) =>
    deliveries.push(files.map(({ name }) => name)),
  );
  await waitFor(() => expect(nativeFs.readDir).toHaveBeenCalled());
  return deliveries;
}

const emitUrl = () => jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url: 'file:///a' });
const emitActiveState = () => jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');

test('delivers all the files that launched the app together', async () => {
  inboxNames = ['a.epub', 'b.epub'];

  const deliveries = await recordDeliveries();

  await waitFor(() => expect(deliveries).toEqual([['a.epub', 'b.epub']]));
});

test.each([
  ['the system reports a URL', emitUrl],
  ['the app becomes active', emitActiveState],
])('delivers a later file when %s', async (_description, emitEvent) => {
  const deliveries = await recordDeliveries();
  inboxNames = ['a.epub'];

  emitEvent();

  await waitFor(() => expect(deliveries).toEqual([['a.epub']]));
});

test('delivers a file once when two events announce it', async () => {
  const deliveries = await recordDeliveries();
  inboxNames = ['a.epub'];

  emitUrl();
  emitActiveState();

  await waitFor(() => expect(nativeFs.readDir).toHaveBeenCalledTimes(3));
  expect(deliveries).toEqual([['a.epub']]);
});

test('delivers a file at the next event after a failed listing', async () => {
  inboxNames = ['a.epub'];
  nativeFs.readDir.mockRejectedValueOnce(createNativeError('NSCocoaErrorDomain:256', 'Unreadable'));
  const deliveries = await recordDeliveries();

  emitActiveState();

  await waitFor(() => expect(deliveries).toEqual([['a.epub']]));
});
