import { formatCount } from '@tuckleaf/domain/format';
import { NOTE_DRAFTS_PREFERENCE } from '@tuckleaf/state/annotations/useNoteDrafts';
import { usePreference } from '@tuckleaf/state/usePreference';
import { useSyncCounts } from '@tuckleaf/state/useSyncCounts';

/** Describes what only this browser has, as `2 unsent changes and 1 unsaved note`, or else `''`. */
export function useUnsentWork(): string {
  const unsentCount = useSyncCounts()?.unsentCount ?? 0;
  const [drafts] = usePreference(NOTE_DRAFTS_PREFERENCE);
  const draftCount = Object.keys(drafts).length;
  return [
    unsentCount > 0 && formatCount(unsentCount, 'unsent change'),
    draftCount > 0 && formatCount(draftCount, 'unsaved note'),
  ]
    .filter(Boolean)
    .join(' and ');
}
