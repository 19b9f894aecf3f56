import '../../support/native-file-mocks';

import { Linking } from 'react-native';

import { createIncomingFiles } from '../../../src/native/files/incoming-files';
import { iosStorage } from '../../../src/native/files/ios-storage';

function waitForIncomingFile(initialUrl: string | null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  return new Promise((resolve) => createIncomingFiles(iosStorage).subscribe(resolve));
}

test('reports the file that launched the app', async () => {
  expect(await waitForIncomingFile('file:///tmp/cold.epub')).toMatchObject({ name: 'cold.epub' });
});

test('reports a file that is opened while the app runs, and no other URL', async () => {
  const incomingFile = waitForIncomingFile(null);
  const [, emitUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;

  emitUrl({ url: 'https://example.com/page' });
  emitUrl({ url: 'file:///tmp/warm.epub' });

  expect(await incomingFile).toMatchObject({ name: 'warm.epub' });
});
