import { createStorySentences, type Sentence } from '@tuckleaf/core/reading';
import {
  comparePositions,
  getSection,
  getSectionIndex,
  toChapterPosition,
  type ChapterPosition,
} from '@tuckleaf/domain/reading';
import type { ReaderLocation, SectionRange } from '@tuckleaf/reader';
import { showErrorToast } from '@tuckleaf/state/query-client';
import { showToast } from '@tuckleaf/state/toast-store';

import type { AppPlatform } from '../../../platform/app-platform';
import { getSectionTitle } from '../section-text';
import { toSectionRange } from '../state/initial-state';
import type { ReaderController } from '../state/reader-controller';
import type { ReaderState } from '../state/reader-state';
import { createSpeechPlayer, type PlayerState } from './speech-player';

function isRangeVisible(range: SectionRange, { position, visibleEnd }: ReaderLocation): boolean {
  const { sectionIndex, startOffset, endOffset } = range;
  return (
    comparePositions({ sectionIndex, textOffset: endOffset }, position) > 0 &&
    comparePositions({ sectionIndex, textOffset: startOffset }, visibleEnd) < 0
  );
}

/** Creates a player for the open story. `connect` makes the page and the voice follow each other. */
export function createReaderSpeech(reader: ReaderController, platform: AppPlatform) {
  const { sections } = reader.content;
  const { isForeground } = platform.systemState;
  const getDisplayedPosition = () => toChapterPosition(sections, reader.store.getState().position);
  /** The latest sentence that started while the app was in the background. */
  let undisplayedSentence: Sentence | null = null;

  const player = createSpeechPlayer({
    synthesizer: platform.speechSynthesizer,
    sentences: createStorySentences(reader.content),
    clock: platform.clock,
    getChapterTitle: (chapterIndex) =>
      getSectionTitle(getSection(sections, getSectionIndex(sections, chapterIndex))),
    getDisplayedPosition,
    onWordStart: revealWord,
    onStoryEnd: handleStoryEnd,
    onError: (error) =>
      showErrorToast(error, "Couldn't read on. Try again, or pick another voice."),
  });

  /** Turns the page in the middle of a sentence that continues on the next one. */
  function revealWord({ chapterIndex, textOffset }: ChapterPosition) {
    const { location, spokenRange } = reader.store.getState();
    if (!location || !spokenRange || !isForeground.getValue()) return;
    const { sectionIndex } = spokenRange;
    if (comparePositions({ sectionIndex, textOffset }, location.visibleEnd) >= 0) {
      reader.revealRange({ chapterIndex, startOffset: textOffset, endOffset: textOffset + 1 });
    }
  }

  function handleStoryEnd(hasSpoken: boolean) {
    if (!hasSpoken) return showToast({ message: 'Go back to a chapter to hear it read aloud.' });
    reader.trackSpokenPosition(reader.store.getState().position, true);
    reader.offerStoryEnd();
  }

  function displaySentence(sentence: Sentence, startOffset = sentence.startOffset) {
    reader.store.setState({ spokenRange: toSectionRange(sections, sentence) });
    reader.revealRange({ ...sentence, startOffset });
  }

  /** The first sentence can start on the previous page, which must not be turned back to. */
  function getFirstDisplayedOffset({ chapterIndex, startOffset, endOffset }: Sentence): number {
    const displayed = getDisplayedPosition();
    const isInside = displayed.chapterIndex === chapterIndex && displayed.textOffset < endOffset;
    return isInside ? Math.max(startOffset, displayed.textOffset) : startOffset;
  }

  function handlePlayerChange({ status, sentence }: PlayerState, previous: PlayerState) {
    if (status === 'playing' && previous.status !== 'playing') {
      if (reader.store.getState().isPreviewing) reader.readFromHere();
      reader.setMark(null);
    }
    if (sentence === previous.sentence) return;
    if (!sentence) return reader.store.setState({ spokenRange: null });

    const textOffset = previous.sentence ? sentence.startOffset : getFirstDisplayedOffset(sentence);
    const sectionIndex = getSectionIndex(sections, sentence.chapterIndex);
    reader.trackSpokenPosition({ sectionIndex, textOffset }, false);
    // A suspended document would replay every command when the app returns to the foreground.
    if (isForeground.getValue()) displaySentence(sentence, textOffset);
    else undisplayedSentence = sentence;
  }

  function handleReaderChange(state: ReaderState, previous: ReaderState) {
    const { location, spokenRange, isPreviewing, selection } = state;
    if ((isPreviewing && !previous.isPreviewing) || (selection && !previous.selection)) {
      player.pause();
    }
    if (!location || location === previous.location) return;

    const { cause } = location;
    const { sentence } = player.store.getState();
    // A document that the system ended in the background reopens at the page it last displayed.
    if (cause === 'open' && sentence) displaySentence(sentence);

    const isUserMove = cause === 'turn' || cause === 'scroll' || cause === 'jump';
    if (isUserMove && !(spokenRange && isRangeVisible(spokenRange, location))) {
      player.moveToDisplayedPosition({ isImmediate: cause !== 'scroll' });
    }
  }

  function handleForegroundChange() {
    if (!isForeground.getValue() || !undisplayedSentence) return;
    // A player that has reached the story's end has no sentence to mark.
    if (player.store.getState().sentence) displaySentence(undisplayedSentence);
    else reader.revealRange(undisplayedSentence);
    undisplayedSentence = null;
  }

  function connect(): () => void {
    const unsubscribers = [
      player.store.subscribe(handlePlayerChange),
      reader.store.subscribe(handleReaderChange),
      isForeground.subscribe(handleForegroundChange),
    ];
    return () => {
      player.stop();
      for (const unsubscribe of unsubscribers) unsubscribe();
    };
  }

  return { player, connect };
}
