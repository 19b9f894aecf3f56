import Tts from '@iternio/react-native-tts';
import {
  AppRegistry,
  NativeEventEmitter,
  NativeModules,
  Platform,
  type NativeModule,
} from 'react-native';
import { isHeadphonesConnectedSync } from 'react-native-device-info';

import { getAudioFocus } from '../specs/NativeAudioFocus';

/**
 * With the screen locked, React Native on Android fires timers only while a headless task runs,
 * and both sync and `fetch` depend on timers. The AudioFocus module starts and ends this task.
 */
const TASK_NAME = 'ReadAloud';
AppRegistry.registerHeadlessTask(TASK_NAME, () => () => new Promise(() => undefined));

function acquireAndroidOutput(onInterrupted: () => void): () => void {
  const audioFocus = getAudioFocus();
  void audioFocus.holdFocus(TASK_NAME).then((isInterrupted) => {
    if (isInterrupted) onInterrupted();
  });
  return () => audioFocus.releaseFocus();
}

function acquireIosOutput(onInterrupted: () => void): () => void {
  // This selects the playback audio category, which background audio also requires.
  void Tts.setIgnoreSilentSwitch('ignore');

  let wereHeadphonesConnected = isHeadphonesConnectedSync();
  const subscriptions = [
    // The app never pauses an utterance, so this is the system's doing, as for a call.
    Tts.addListener('tts-pause', onInterrupted),
    // Despite its name, this event follows every change of the audio route or category.
    new NativeEventEmitter(NativeModules.RNDeviceInfo as NativeModule).addListener(
      'RNDeviceInfo_headphoneConnectionDidChange',
      (areHeadphonesConnected: boolean) => {
        if (wereHeadphonesConnected && !areHeadphonesConnected) onInterrupted();
        wereHeadphonesConnected = areHeadphonesConnected;
      },
    ),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Prepares the device's audio for speech, and returns the function that releases it. */
export function acquireAudioOutput(onInterrupted: () => void): () => void {
  return Platform.OS === 'ios'
    ? acquireIosOutput(onInterrupted)
    : acquireAndroidOutput(onInterrupted);
}
