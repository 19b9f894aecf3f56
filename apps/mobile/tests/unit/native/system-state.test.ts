import NetInfo from '@react-native-community/netinfo';
import { AccessibilityInfo, AppState, Dimensions } from 'react-native';

import { createNativeSystemState } from '../../../src/native/system-state';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

const getLastListener = (addListener) => addListener.mock.lastCall.at(-1);

test("turns off NetInfo's own reachability request", () => {
  createNativeSystemState();

  const [{ reachabilityShouldRun }] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [false, false],
  [true, true],
  [null, true],
])('isConnected %s gives isOnline %s', (isConnected, expected) => {
  const { isOnline } = createNativeSystemState();

  getLastListener(NetInfo.addEventListener)({ isConnected, isInternetReachable: false });

  expect(isOnline.getValue()).toBe(expected);
});

test('reports leaving the foreground once, as soon as the app is inactive', () => {
  const { isForeground } = createNativeSystemState();
  const values = [];
  isForeground.subscribe(() => values.push(isForeground.getValue()));

  for (const state of ['inactive', 'background', 'active']) {
    getLastListener(AppState.addEventListener)(state);
  }

  expect(values).toEqual([false, true]);
});

test('reads the screen reader setting at launch', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  const { isScreenReaderEnabled } = createNativeSystemState();

  await new Promise((resolve) => isScreenReaderEnabled.subscribe(resolve));

  expect(isScreenReaderEnabled.getValue()).toBe(true);
});

test('follows the system text size', () => {
  const { fontScale } = createNativeSystemState();

  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.3 } });

  expect(fontScale.getValue()).toBe(1.3);
});
