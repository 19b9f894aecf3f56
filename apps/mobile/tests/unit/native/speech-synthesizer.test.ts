import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { speechSynthesizer } from '../../../src/native/speech/speech-synthesizer';

const mockAudioFocus = { holdFocus: jest.fn(), releaseFocus: jest.fn() };

// The library's own JavaScript runs, over a mock of its native module.
jest.mock('@iternio/react-native-tts', () => {
  const { NativeModules: modules } = jest.requireActual('react-native');
  modules.RNDeviceInfo = { addListener() {}, removeListeners() {} };
  modules.TextToSpeech = { ...modules.RNDeviceInfo };
  return jest.requireActual('@iternio/react-native-tts');
});
jest.mock('react-native-device-info', () => ({ isHeadphonesConnectedSync: () => false }));
jest.mock('../../../src/native/specs/NativeAudioFocus', () => ({
  getAudioFocus: () => mockAudioFocus,
}));

const nativeModule = NativeModules.TextToSpeech;
const createError = (code) => Object.assign(new Error(code), { code });
const flushPromises = () => new Promise((resolve) => setTimeout(resolve, 0));

function setUpPlatform(platform, utteranceId) {
  jest.replaceProperty(Platform, 'OS', platform);
  mockAudioFocus.holdFocus.mockReset().mockReturnValue(new Promise(() => {}));
  mockAudioFocus.releaseFocus.mockReset();
  Object.assign(nativeModule, {
    getInitStatus: jest.fn().mockResolvedValue('success'),
    setDefaultVoice: jest.fn().mockResolvedValue('success'),
    setDefaultRate: jest.fn().mockResolvedValue('success'),
    setIgnoreSilentSwitch: jest.fn().mockResolvedValue('success'),
    getDefaultVoiceIdentifier: jest.fn().mockRejectedValue(createError('not_found')),
    voices: jest.fn(),
    speak: jest.fn().mockResolvedValue(utteranceId),
    stop: jest.fn().mockResolvedValue(true),
  });
}

let session = null;
afterEach(() => {
  session?.close();
  session = null;
});

async function startSpeaking(speed = 1) {
  const [onInterrupted, onProgress, onResolve, onReject] = [0, 1, 2, 3].map(() => jest.fn());
  session = speechSynthesizer.openSession({ voiceId: 'voice', speed, onInterrupted });
  session.speak('It rained.', onProgress).then(onResolve, onReject);
  await flushPromises();
  return { onInterrupted, onProgress, onResolve, onReject };
}

async function emitEvent(name, payload) {
  DeviceEventEmitter.emit(name, payload);
  await flushPromises();
}

describe.each([
  { platform: 'android', utteranceId: '-1207', offsetKey: 'start', doubleRate: 2 },
  { platform: 'ios', utteranceId: 1207, offsetKey: 'location', doubleRate: 0.667 },
])('on $platform', ({ platform, utteranceId, offsetKey, doubleRate }) => {
  beforeEach(() => setUpPlatform(platform, utteranceId));

  test('speaks with the chosen voice and rate', async () => {
    await startSpeaking(2);

    expect(nativeModule.setDefaultVoice).toHaveBeenCalledWith('voice');
    expect(nativeModule.setDefaultRate).toHaveBeenCalledWith(expect.closeTo(doubleRate), true);
    expect(nativeModule.speak).toHaveBeenCalledWith('It rained.', {});
  });

  test('resolves only when its own utterance finishes', async () => {
    const { onResolve } = await startSpeaking();

    await emitEvent('tts-finish', { utteranceId: 99 });
    expect(onResolve).not.toHaveBeenCalled();

    await emitEvent('tts-finish', { utteranceId });
    expect(onResolve).toHaveBeenCalled();
    expect(DeviceEventEmitter.listenerCount('tts-finish')).toBe(0);
  });

  test('reports the offset of each word', async () => {
    const { onProgress } = await startSpeaking();

    await emitEvent('tts-progress', { utteranceId, [offsetKey]: 3, length: 6 });

    expect(onProgress).toHaveBeenCalledWith(3);
  });

  test('sends no text to the engine if the chosen voice is missing', async () => {
    nativeModule.setDefaultVoice.mockRejectedValue(createError('not_found'));

    const { onReject } = await startSpeaking();

    expect(onReject).toHaveBeenCalled();
    expect(nativeModule.speak).not.toHaveBeenCalled();
  });

  test('closing stops the voice, and is not an interruption', async () => {
    const { onResolve, onInterrupted } = await startSpeaking();

    session.close();
    await emitEvent('tts-cancel', { utteranceId });

    expect(nativeModule.stop).toHaveBeenCalled();
    expect(onResolve).toHaveBeenCalled();
    expect(onInterrupted).not.toHaveBeenCalled();
  });

  test('speaks nothing if it is closed while the voice is being set', async () => {
    nativeModule.setDefaultRate.mockImplementation(async () => session.close());

    await startSpeaking();

    expect(nativeModule.speak).not.toHaveBeenCalled();
  });

  test('a cancellation is an interruption only once the utterance has started', async () => {
    const { onInterrupted } = await startSpeaking();

    await emitEvent('tts-cancel', { utteranceId });
    expect(onInterrupted).not.toHaveBeenCalled();

    await emitEvent('tts-start', { utteranceId });
    await emitEvent('tts-cancel', { utteranceId });
    expect(onInterrupted).toHaveBeenCalled();
  });
});

describe('only on Android', () => {
  beforeEach(() => setUpPlatform('android', '-1207'));

  test('lists only installed voices that need no network', async () => {
    const createVoice = (id, flags = {}) => ({
      ...{ id, name: id, language: 'en-US', quality: 400, latency: 200 },
      ...{ networkConnectionRequired: false, notInstalled: false, ...flags },
    });
    nativeModule.voices.mockResolvedValue([
      createVoice('en-us-x-iol-network', { networkConnectionRequired: true }),
      createVoice('en-us-x-tpd-local', { notInstalled: true }),
      createVoice('en-us-x-iol-local'),
    ]);

    expect(await speechSynthesizer.listVoices('en')).toEqual([
      { id: 'en-us-x-iol-local', name: null, languageTag: 'en-US', quality: 400, isDefault: false },
    ]);
  });

  test('lists no voice when no engine is installed', async () => {
    nativeModule.getInitStatus.mockRejectedValue(createError('no_engine'));

    expect(await speechSynthesizer.listVoices('en')).toEqual([]);
  });

  test('rejects when the engine fails the utterance', async () => {
    const { onReject } = await startSpeaking();

    await emitEvent('tts-error', { utteranceId: '-1207' });

    expect(onReject).toHaveBeenCalled();
  });

  test('losing the audio focus is an interruption', async () => {
    mockAudioFocus.holdFocus.mockResolvedValue(true);

    expect((await startSpeaking()).onInterrupted).toHaveBeenCalled();
  });

  test('closing releases the audio focus', async () => {
    await startSpeaking();

    session.close();

    expect(mockAudioFocus.releaseFocus).toHaveBeenCalled();
  });
});

describe('only on iOS', () => {
  beforeEach(() => setUpPlatform('ios', 1207));

  test('lists voices by name, and marks the default one', async () => {
    const id = 'com.apple.voice.compact.en-GB.Daniel';
    nativeModule.voices.mockResolvedValue([
      { id, name: 'Daniel', language: 'en-GB', quality: 300 },
    ]);
    nativeModule.getDefaultVoiceIdentifier.mockResolvedValue(id);

    expect(await speechSynthesizer.listVoices('en')).toEqual([
      { id, name: 'Daniel', languageTag: 'en-GB', quality: 300, isDefault: true },
    ]);
  });

  test('ignores the silent switch', async () => {
    await startSpeaking();

    expect(nativeModule.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore');
  });

  test('subscribes to no event that the module lacks', async () => {
    await startSpeaking();

    expect(DeviceEventEmitter.listenerCount('tts-error')).toBe(0);
  });

  test('a pause by the system is an interruption', async () => {
    const { onInterrupted } = await startSpeaking();

    await emitEvent('tts-pause', { utteranceId: 1207 });

    expect(onInterrupted).toHaveBeenCalled();
  });

  test('a route change is an interruption only if headphones were disconnected', async () => {
    const { onInterrupted } = await startSpeaking();

    for (const isConnected of [false, true, false]) {
      await emitEvent('RNDeviceInfo_headphoneConnectionDidChange', isConnected);
    }

    expect(onInterrupted).toHaveBeenCalledTimes(1);
  });
});
