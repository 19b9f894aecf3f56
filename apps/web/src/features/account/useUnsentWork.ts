import { formatCount, formatStoryCount } from '@tuckleaf/domain/format';
import { NOTE_DRAFTS_PREFERENCE } from '@tuckleaf/state/annotations/useNoteDrafts';
import { usePreference } from '@tuckleaf/state/usePreference';
import { useSyncCounts } from '@tuckleaf/state/useSyncCounts';

/** Describes what only this browser has, as `2 unsent changes and 1 unsaved note`, or else `''`. */
export function useUnsentWork(): string {
  const { storyCount = 0, syncedStoryCount = 0, unsentCount = 0 } = useSyncCounts() ?? {};
  // The edits of a story that stops syncing leave the outbox, and stay in this browser.
  const localOnlyCount = storyCount - syncedStoryCount;
  const [drafts] = usePreference(NOTE_DRAFTS_PREFERENCE);
  const draftCount = Object.keys(drafts).length;
  return [
    unsentCount > 0 && formatCount(unsentCount, 'unsent change'),
    draftCount > 0 && formatCount(draftCount, 'unsaved note'),
    localOnlyCount > 0 && `any changes to ${formatStoryCount(localOnlyCount)} outside sync`,
  ]
    .filter(Boolean)
    .join(' and ');
}
