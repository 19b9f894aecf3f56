import { useDraftStore, type NoteDraft } from '@tuckleaf/state/annotations/useNoteDrafts';
import { showToast } from '@tuckleaf/state/toast-store';

/** Returns the function that removes a draft and offers Undo. */
export function useDiscardDraft(): (draft: NoteDraft) => void {
  const { saveDraft, removeDraft } = useDraftStore();
  return (draft) => {
    removeDraft(draft);
    showToast({
      message: 'Draft discarded',
      action: { label: 'Undo', onPress: () => saveDraft(draft) },
    });
  };
}
