import { LIGHT_PALETTE } from '@tuckleaf/theme';

import { REFUSAL_MESSAGES } from '../messages/refusals';
import type { ReadingResult } from '../messages/replies';

function getBadge({ isAccepted, story, refusalReason }: ReadingResult) {
  if (!isAccepted || !story) return { text: '', title: 'Tuckleaf' };
  if (refusalReason) return { text: '!', title: `Tuckleaf: ${REFUSAL_MESSAGES[refusalReason]}` };
  return { text: '✓', title: 'Tuckleaf is keeping your place' };
}

/** Shows on the toolbar button whether the work in the tab is being tracked. */
export async function updateToolbarBadge(tabId: number, result: ReadingResult): Promise<void> {
  const { text, title } = getBadge(result);
  // A closing tab sends its last report, and the calls then reject.
  await Promise.allSettled([
    chrome.action.setBadgeBackgroundColor({ tabId, color: LIGHT_PALETTE.accent }),
    chrome.action.setBadgeText({ tabId, text }),
    chrome.action.setTitle({ tabId, title }),
  ]);
}
