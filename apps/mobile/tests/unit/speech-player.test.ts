import { createStorySentences } from '@tuckleaf/core/reading';

import { createFakeSpeechSynthesizer } from '../../dev/stand-ins/speech-synthesizer';
import { createSpeechPlayer } from '../../src/features/reader/read-aloud/speech-player';

const CHAPTER_TEXTS = ['One. Two.', 'Three. Four.'];
const SETTINGS = { voiceId: 'ada', speed: 1, nameReplacements: [] };
const MINUTE_MS = 60_000;

/** Runs `action`, and then every promise reaction that it causes. */
async function runAction(action) {
  action();
  await new Promise((resolve) => setTimeout(resolve, 0));
}

async function startPlayer() {
  const { speechSynthesizer, speech } = createFakeSpeechSynthesizer({ isTimed: false });
  const clock = { now: jest.fn(() => 0) };
  const loadSection = jest.fn(async (index) => ({ text: CHAPTER_TEXTS[index] }));
  const onError = jest.fn();
  const sections = CHAPTER_TEXTS.map((_text, chapterIndex) => ({ kind: 'chapter', chapterIndex }));
  const player = createSpeechPlayer({
    synthesizer: speechSynthesizer,
    sentences: createStorySentences({ sections, loadSection }),
    clock,
    getChapterTitle: () => '',
    getDisplayedPosition: () => ({ chapterIndex: 0, textOffset: 5 }),
    onWordStart: jest.fn(),
    onStoryEnd: jest.fn(),
    onError,
  });
  player.setSettings(SETTINGS);
  await runAction(player.play);
  return { player, speech, clock, loadSection, onError };
}

it('repeats the sentence after a pause', async () => {
  const { player, speech } = await startPlayer();

  await runAction(player.pause);
  expect(speech.getCurrentText()).toBeNull();

  await runAction(player.play);
  expect(speech.getCurrentText()).toBe('Two.');
});

it.each([
  ['forward', 'Three.'],
  ['backward', 'One.'],
])('skips %s by one sentence', async (direction, expected) => {
  const { player, speech } = await startPlayer();

  await runAction(() => player.skipSentence(direction));

  expect(speech.utterances.map(({ text }) => text)).toEqual(['Two.', expected]);
});

it('stays silent when it skips while paused', async () => {
  const { player, speech } = await startPlayer();
  player.pause();

  await runAction(() => player.skipSentence('forward'));

  expect(player.store.getState().sentence.text).toBe('Three.');
  expect(speech.getCurrentText()).toBeNull();
});

it('restarts the sentence with new settings', async () => {
  const { player, speech } = await startPlayer();

  await runAction(() => player.setSettings({ ...SETTINGS, speed: 2 }));

  expect(speech.utterances.at(-1)).toEqual({ text: 'Two.', voiceId: 'ada', speed: 2 });
});

it('pauses when the audio is interrupted', async () => {
  const { player, speech } = await startPlayer();

  await runAction(speech.interruptSession);

  expect(player.store.getState()).toMatchObject({ status: 'paused', sentence: { text: 'Two.' } });
});

it('speaks nothing of a chapter that finishes loading after a pause', async () => {
  const { player, speech, loadSection } = await startPlayer();
  loadSection.mockImplementationOnce(async () => {
    player.pause();
    return { text: CHAPTER_TEXTS[1] };
  });

  await runAction(speech.finishUtterance);

  expect(speech.utterances).toHaveLength(1);
});

it('pauses and reports a chapter that cannot be loaded', async () => {
  const { player, speech, loadSection, onError } = await startPlayer();
  loadSection.mockRejectedValueOnce(new Error('EIO'));

  await runAction(speech.finishUtterance);

  expect(player.store.getState().status).toBe('paused');
  expect(onError).toHaveBeenCalledWith(new Error('EIO'));
});

describe('the sleep timer', () => {
  it.each([
    [15, 14, 'playing'],
    [15, 15, 'paused'],
    ['chapterEnd', 0, 'paused'],
  ])('of %s, after %d minutes, leaves the next sentence %s', async (duration, minutes, status) => {
    const { player, speech, clock } = await startPlayer();
    player.setSleepDuration(duration);
    clock.now.mockReturnValue(minutes * MINUTE_MS);

    await runAction(speech.finishUtterance);

    expect(player.store.getState()).toMatchObject({ status, sentence: { text: 'Three.' } });
  });

  it('is cleared if it expired during a pause', async () => {
    const { player, speech, clock } = await startPlayer();
    player.setSleepDuration(15);
    player.pause();
    clock.now.mockReturnValue(60 * MINUTE_MS);

    await runAction(player.play);
    await runAction(speech.finishUtterance);

    expect(speech.getCurrentText()).toBe('Three.');
  });
});
