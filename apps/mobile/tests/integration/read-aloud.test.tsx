import { act, screen } from '@testing-library/react-native';

import { renderReadAloud } from '../support/render-read-aloud';
import { generateShortStory } from '../support/short-story';

const FIRST_SENTENCE = 'The lamp was out.';
const SECOND_SENTENCE = '“Is that you, Y/N?” Mr. Ash asked.';

async function renderPlaying(options = {}) {
  const reader = await renderReadAloud(options);
  await reader.startAndReach(FIRST_SENTENCE);
  return reader;
}

it('reads every chapter to the end, and then offers the rating', async () => {
  const { speech, finishUntil, finishUtterance, expectProgress } = await renderPlaying();

  await finishUntil('Miss L/N slept.');
  await finishUtterance();

  expect(speech.utterances.map(({ text }) => text)).toEqual([
    'Chapter 1: Dusk',
    FIRST_SENTENCE,
    SECOND_SENTENCE,
    'Rain fell.',
    'Chapter 2: Dawn',
    'Morning came.',
    'Miss L/N slept.',
  ]);
  expect(await screen.findByRole('radio', { name: '5 stars' })).toBeOnTheScreen();
  await expectProgress({ overallPercent: 100 });
});

it('marks, reveals and saves each sentence', async () => {
  const { readerHost, finishUntil, expectProgress } = await renderPlaying();

  await finishUntil(SECOND_SENTENCE);

  const range = { sectionIndex: 1, startOffset: 18, endOffset: 18 + SECOND_SENTENCE.length };
  expect(readerHost.getLastCommand('setTransientMark').range).toEqual(range);
  expect(readerHost.getLastCommand('revealRange').range).toEqual(range);
  await expectProgress({ chapterIndex: 0, textOffset: 18 });
});

it('turns the page when the spoken word is on the next one', async () => {
  const { readerHost, speech, moveTo } = await renderPlaying();
  await moveTo(1, 0, { cause: 'layout', visibleEnd: { sectionIndex: 1, textOffset: 8 } });

  await act(async () => speech.reportProgress(FIRST_SENTENCE.indexOf('was')));

  expect(readerHost.getLastCommand('revealRange').range.startOffset).toBe(9);
});

it('does not turn back to the start of a sentence that began on the previous page', async () => {
  const { readerHost, moveTo, startAndReach } = await renderReadAloud();
  await moveTo(1, 30, { cause: 'jump' });

  await startAndReach(SECOND_SENTENCE);

  expect(readerHost.getLastCommand('revealRange').range.startOffset).toBe(30);
});

it('continues from the page that the user turns to', async () => {
  const { moveTo, expectSpeaking } = await renderPlaying();

  await moveTo(2, 14);

  await expectSpeaking('Miss L/N slept.');
});

it('saves the position in the background, and displays it on return', async () => {
  const { readerHost, setSystem, finishUntil, expectProgress } = await renderPlaying();

  await setSystem({ isForeground: false });
  await finishUntil('Miss L/N slept.');
  await expectProgress({ chapterIndex: 1, textOffset: 14 });
  expect(readerHost.getLastCommand('revealRange').range.sectionIndex).toBe(1);

  await setSystem({ isForeground: true });
  expect(readerHost.getLastCommand('revealRange').range).toMatchObject({
    sectionIndex: 2,
    startOffset: 14,
  });
});

it('leaves no sentence marked when the story ends in the background', async () => {
  const { readerHost, setSystem, finishUntil, finishUtterance, expectProgress } =
    await renderPlaying();
  await setSystem({ isForeground: false });
  await finishUntil('Miss L/N slept.');
  await finishUtterance();
  await expectProgress({ overallPercent: 100 });

  await setSystem({ isForeground: true });

  expect(readerHost.getLastCommand('setTransientMark').range).toBeNull();
});

it('returns to the spoken sentence after the system ends the WebView', async () => {
  const { readerHost, setSystem, finishUntil } = await renderPlaying();
  await setSystem({ isForeground: false });
  await finishUntil('Miss L/N slept.');

  await act(async () => readerHost.terminate());

  expect(readerHost.getLastCommand('revealRange').range.sectionIndex).toBe(2);
});

it('pauses when text is selected', async () => {
  const { emitEvent, expectSpeaking } = await renderPlaying();

  const selection = { range: null, text: 'Dusk', bounds: { top: 0, bottom: 20 } };
  await emitEvent({ type: 'selectionChanged', selection });

  await expectSpeaking(null);
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

it('stops on leaving the Reader', async () => {
  const { pressControl, expectSpeaking } = await renderPlaying();

  await pressControl('Back');

  await expectSpeaking(null);
});

it('keeps the chosen speed and voice after a restart', async () => {
  const reader = await renderPlaying();
  await reader.pressControl(/speed, voice and sleep timer$/);
  await reader.pressControl('1.5×', 'radio');
  await reader.pressControl('Miles, English (US)', 'radio');

  await reader.restart();
  await reader.openDetails();
  await reader.openReader();
  await reader.startAndReach(FIRST_SENTENCE);

  expect(reader.speech.utterances.at(-1)).toMatchObject({ voiceId: 'miles', speed: 1.5 });
});

it('says so when the voice fails', async () => {
  const { speech } = await renderPlaying();

  await act(async () => speech.failUtterance());

  expect((await screen.findAllByText(/^Couldn't read on/))[0]).toBeOnTheScreen();
});

it('speaks nothing without an offline voice for the language, and says how to get one', async () => {
  const files = [await generateShortStory({ language: 'Deutsch' })];
  const { speech, pressControl } = await renderReadAloud({ files });

  await pressControl('Read aloud');

  expect(await screen.findByText(/no offline voice for Deutsch/)).toBeOnTheScreen();
  expect(speech.utterances).toEqual([]);
});
