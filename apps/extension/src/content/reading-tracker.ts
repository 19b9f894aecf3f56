import { STATUS_LABELS } from '@tuckleaf/domain/format';

import type { ReadingReport, WorkMetadata } from '../messages/requests';
import { sendToBackground } from '../messages/transport';
import { SAMPLE_INTERVAL_MS, Visit } from '../reading/visit';
import { showPrompt } from './prompt';
import type { WorkView } from './work-view';

const REPORT_INTERVAL_MS = 5_000;

export interface ReadingTracker {
  /** Records the position on screen at once. */
  savePosition(isOverride: boolean): Promise<void>;
}

/** Repeats `task` while the page is visible, until the extension is updated or removed. */
function repeatWhileVisible(intervalMs: number, task: () => void): void {
  const intervalId = setInterval(() => {
    if (!chrome.runtime?.id) clearInterval(intervalId);
    else if (!document.hidden) task();
  }, intervalMs);
}

/** Samples on a timer, because a chapter that fits on screen causes no scroll event. */
export function startReadingTracker(
  metadata: WorkMetadata,
  view: WorkView,
  previousReadingMs: number,
): ReadingTracker {
  let visit = new Visit(Date.now(), previousReadingMs);
  let previousReportJson = '';

  async function sendReport(report: ReadingReport): Promise<void> {
    const reportJson = JSON.stringify(report);
    if (reportJson === previousReportJson) return;
    previousReportJson = reportJson;

    const { isAccepted, endStatus } = await sendToBackground({
      type: 'recordReading',
      metadata,
      report,
    });
    if (!isAccepted) visit = new Visit(Date.now());
    if (endStatus) {
      showPrompt({
        message: `Marked as ${STATUS_LABELS[endStatus]}`,
        actionLabel: 'Undo',
        onAction: () =>
          void sendToBackground({ type: 'undoEndStatus', workId: metadata.sourceWorkId }),
      });
    }
  }

  repeatWhileVisible(SAMPLE_INTERVAL_MS, () => visit.addSample(view.sampleViewport(), Date.now()));
  repeatWhileVisible(REPORT_INTERVAL_MS, () => void sendReport(visit.takeReport()));
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden || !chrome.runtime?.id) return;
    visit.addSample(view.sampleViewport(), Date.now());
    void sendReport(visit.takeFinalReport(Date.now()));
  });

  return {
    savePosition(isOverride) {
      visit.confirmPosition(view.sampleViewport(), isOverride);
      return sendReport(visit.takeReport());
    },
  };
}
