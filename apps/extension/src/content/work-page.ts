import type { WorkPageDescription } from '../messages/replies';
import type { WorkMetadata } from '../messages/requests';
import type { TabRequest } from '../messages/tab-requests';
import { sendToBackground } from '../messages/transport';
import { hidePrompt } from './prompt';
import { startReadingTracker, type ReadingTracker } from './reading-tracker';
import { createResumer } from './resume';
import { createWorkView, type WorkView } from './work-view';

/** Restores the position first, so that the top of the page is never recorded in its place. */
async function startReading(metadata: WorkMetadata, view: WorkView): Promise<ReadingTracker> {
  async function openWork() {
    await sendToBackground({ type: 'refreshLibrary' });
    return sendToBackground({ type: 'openWork', metadata });
  }

  const { offerPosition, restorePosition } = createResumer(view, metadata.chaptersPublished);
  const openedWork = await openWork();
  restorePosition(openedWork);

  // The user may have read on another device while this tab was hidden.
  document.addEventListener('visibilitychange', () => {
    if (document.hidden || !chrome.runtime?.id) return;
    void openWork().then(offerPosition);
  });
  return startReadingTracker(metadata, view, openedWork.readingMs);
}

/** Starts following the reader on a work's page, and returns the handler of the popup's requests. */
export function startWorkPage(metadata: WorkMetadata): (request: TabRequest) => Promise<unknown> {
  const view = createWorkView(metadata);
  const pendingTracker = view && startReading(metadata, view);

  return async (request) => {
    switch (request.type) {
      case 'describePage': {
        const position = view?.sampleViewport().top ?? null;
        return { kind: 'work', metadata, position } satisfies WorkPageDescription;
      }
      case 'savePosition':
        return (await pendingTracker)?.savePosition(request.isOverride);
      case 'goToPosition':
        hidePrompt();
        return view?.goToPosition(request.position);
    }
  };
}
