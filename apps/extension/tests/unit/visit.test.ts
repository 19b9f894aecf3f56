import { expect, test } from 'vitest';

import { Visit } from '../../src/reading/visit';

/** The page has one screen of tags, then ten screens of text, then comments. */
const TEXT_START_SCREEN = 1;
const TEXT_SCREEN_COUNT = 10;
const WORDS_PER_SCREEN = 100;

function locateScreen(textScreen: number) {
  const offsetRatio = Math.min(Math.max(textScreen / TEXT_SCREEN_COUNT, 0), 1);
  const wordOffset = offsetRatio * TEXT_SCREEN_COUNT * WORDS_PER_SCREEN;
  return {
    chapterIndex: 0,
    offsetRatio,
    overallPercent: offsetRatio * 100,
    wordOffset,
    textOffset: wordOffset * 6,
  };
}

function startVisit(previousReadingMs = 30_000) {
  const visit = new Visit(0, previousReadingMs);
  const clock = { now: 0 };

  function showScreen(scrolledScreens: number, secondCount = 1, { isResumed = false } = {}) {
    const textScreen = scrolledScreens - TEXT_START_SCREEN;
    const sample = {
      scrolledScreens,
      isResumed,
      top: locateScreen(textScreen),
      end: textScreen + 1 >= TEXT_SCREEN_COUNT ? locateScreen(TEXT_SCREEN_COUNT) : null,
      isTextVisible: textScreen > -1 && textScreen < TEXT_SCREEN_COUNT,
    };
    for (let second = 0; second < secondCount; second += 1) {
      clock.now += 1_000;
      visit.addSample(sample, clock.now);
    }
  }
  return { visit, clock, showScreen };
}

test('time on the tags or the comments is not reading', () => {
  const { visit, showScreen } = startVisit(0);
  showScreen(0, 60);
  showScreen(14, 60);
  expect(visit.takeReport()).toMatchObject({
    readingMs: 0,
    position: undefined,
    session: undefined,
  });
});

test('a brief jump ahead does not move the position', () => {
  const { visit, showScreen } = startVisit();
  showScreen(2, 10);
  showScreen(8, 3);
  showScreen(2, 10);
  expect(visit.takeReport().position.offsetRatio).toBe(0.1);
});

test('a jump to the comments does not finish the chapter', () => {
  const { visit, showScreen } = startVisit();
  showScreen(2, 10);
  showScreen(12, 10);
  showScreen(13, 10);
  expect(visit.takeReport().position.offsetRatio).toBe(0.1);
});

test('a jump to end notes that leaves the last lines on screen does not move the position', () => {
  const { visit, showScreen } = startVisit();
  showScreen(2, 10);
  showScreen(10.8, 30);
  expect(visit.takeReport().position.offsetRatio).toBe(0.1);
});

test('a position resumed on the last screen can reach the end', () => {
  const { visit, showScreen } = startVisit();
  showScreen(10.5, 10, { isResumed: true });
  showScreen(10.8, 1, { isResumed: true });
  expect(visit.takeReport().position.offsetRatio).toBe(1);
});

test('scrolling back up does not undo the end', () => {
  const { visit, showScreen } = startVisit();
  showScreen(9, 10);
  showScreen(10);
  showScreen(9);
  expect(visit.takeReport().position.offsetRatio).toBe(1);
});

test('the end counts when it passes between two samples', () => {
  const { visit, showScreen } = startVisit();
  showScreen(9.8, 10);
  showScreen(11.5);
  expect(visit.takeReport().position.offsetRatio).toBe(1);
});

test('an idle page reports its position once', () => {
  const { visit, showScreen } = startVisit();
  showScreen(4, 10);
  visit.takeReport();
  showScreen(4, 10);
  expect(visit.takeReport().position).toBeUndefined();
});

test('a jump adds no words', () => {
  const { visit, showScreen } = startVisit();
  for (const screen of [1, 2, 7, 8]) showScreen(screen, 10);
  expect(visit.takeReport().session.wordsRead).toBe(2 * WORDS_PER_SCREEN);
});

test('a session lasts until the page is left', () => {
  const { visit, clock, showScreen } = startVisit();
  showScreen(1, 40);
  expect(visit.takeFinalReport(clock.now).session).toMatchObject({
    startedAt: 1_000,
    endedAt: 40_000,
  });
});

test('five idle minutes are not counted', () => {
  const { visit, clock, showScreen } = startVisit();
  showScreen(1, 20);
  showScreen(2, 400);
  expect(visit.takeFinalReport(clock.now).session).toMatchObject({ endedAt: 21_000 });
});
