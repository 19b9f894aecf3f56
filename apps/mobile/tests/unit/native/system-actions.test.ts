import Clipboard from '@react-native-clipboard/clipboard';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Linking, Share } from 'react-native';

import { systemActions } from '../../../src/native/system-actions';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

test('copies text to the clipboard', () => {
  systemActions.copyText('I know.');

  expect(Clipboard.setString).toHaveBeenCalledWith('I know.');
});

test.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake],
])('sets keep-awake to %s', (isEnabled, expectedFunction) => {
  systemActions.setKeepAwake(isEnabled);

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});

test('a dismissed share sheet is not an error', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await expect(systemActions.shareText('I know.')).resolves.toBeUndefined();
  expect(Share.share).toHaveBeenCalledWith({ message: 'I know.' });
});

test('rejects when no app can open a URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('Could not open URL'));

  await expect(systemActions.openUrl('mailto:a@example.com')).rejects.toThrow('Could not open URL');
});
