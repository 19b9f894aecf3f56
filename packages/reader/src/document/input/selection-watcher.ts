import type { ReaderSelection } from '../../events';
import type { TextPosition } from '../../positions';
import { postEvent } from '../channel';
import { textArea } from '../elements';
import type { Viewport } from '../layout';
import { readSelection, recordSelectionChange } from './selection';

const REPORT_DELAY_MS = 120;
/** How long the end of a selection rests at the end of a page before the page turns. */
const TURN_DELAY_MS = 700;
const SENTENCE_END = /[.!?…。！？؟]["'”’»」』)]*$/u;

function shouldContinueOnNextPage({ range, text }: ReaderSelection, { end, page }: Viewport) {
  if (!range || !page || page.number === page.count) return false;
  const isOnLastWord = range.endOffset >= end.textOffset - 1;
  return range.endOffset > end.textOffset || (isOnLastWord && !SENTENCE_END.test(text));
}

/** The text before a page is hidden, but a handle or Select all can still reach it. */
function getSelectableStart(viewport: Viewport | null): TextPosition {
  return viewport?.page ? viewport.start : { sectionIndex: 0, textOffset: 0 };
}

/** Reports the selection to the app, and turns the page when it is extended to the page's end. */
export function watchSelection(getViewport: () => Viewport | null, turnForward: () => void): void {
  let reported: ReaderSelection | null = null;
  /** What was displayed when the selection began. */
  let firstViewport: Viewport | null = null;
  let timerId: number | undefined;

  function reportSelection() {
    const previous = reported;
    const viewport = getViewport();
    if (!previous) firstViewport = viewport;
    const selection = readSelection(getSelectableStart(firstViewport));
    if (JSON.stringify(selection) === JSON.stringify(previous)) return;
    reported = selection;
    postEvent({ type: 'selectionChanged', selection });

    if (!selection?.range || !previous?.range || !viewport) return;
    const isExtended =
      selection.range.startOffset === previous.range.startOffset &&
      selection.range.endOffset > previous.range.endOffset;
    if (isExtended && shouldContinueOnNextPage(selection, viewport)) {
      timerId = window.setTimeout(turnForward, TURN_DELAY_MS);
    }
  }

  function scheduleReport() {
    clearTimeout(timerId);
    // The app disables the swipe on the first report, so that one is not debounced.
    if (reported) timerId = window.setTimeout(reportSelection, REPORT_DELAY_MS);
    else reportSelection();
  }

  document.addEventListener('selectionchange', () => {
    recordSelectionChange();
    scheduleReport();
  });
  textArea.addEventListener('scroll', scheduleReport, { passive: true });
}
