import { deleteStories, purgeDeletedStories, undoStoryDeletion } from '@tuckleaf/core/deletion';
import { formatStoryCount } from '@tuckleaf/domain/format';
import { useDraftStore, type NoteDraft } from '@tuckleaf/state/annotations/useNoteDrafts';
import { showToast } from '@tuckleaf/state/toast-store';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';

/** Returns a function that deletes stories and offers Undo. The toast outlives the caller. */
export function useDeleteStories() {
  const draftStore = useDraftStore();
  // A purge that fails is repeated at the next launch, so it needs no message.
  const purge = useLocalMutation(purgeDeletedStories, { meta: { errorMessage: null } });
  const undo = useLocalMutation(undoStoryDeletion, { meta: { errorMessage: null } });

  function offerUndo(storyIds: readonly string[], drafts: NoteDraft[], message: string) {
    const undoOrOfferAgain = () =>
      undo
        .mutateAsync(storyIds)
        .then(() => drafts.forEach((draft) => draftStore.saveDraft(draft)))
        .catch(() => offerUndo(storyIds, drafts, "Couldn't undo that. Try again."));
    showToast({
      message,
      action: { label: 'Undo', onPress: () => void undoOrOfferAgain() },
      onExpire: () => purge.mutate(storyIds),
    });
  }

  return useLocalMutation(deleteStories, {
    meta: { errorMessage: "Couldn't delete that. Try again." },
    onSuccess(_result, storyIds) {
      offerUndo(
        storyIds,
        draftStore.removeStoryDrafts(storyIds),
        `${storyIds.length === 1 ? 'Story' : formatStoryCount(storyIds.length)} deleted`,
      );
    },
  }).mutate;
}
