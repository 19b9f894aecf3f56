import { deleteStories, purgeDeletedStories, undoStoryDeletion } from '@tuckleaf/core/deletion';
import { formatStoryCount } from '@tuckleaf/domain/format';
import { showToast } from '@tuckleaf/state/toast-store';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';

/** Returns a function that deletes stories and offers Undo. The toast outlives the caller. */
export function useDeleteStories(onDeleted?: () => void): (storyIds: readonly string[]) => void {
  // A purge that fails is repeated at the next launch, so it needs no message.
  const purge = useLocalMutation(purgeDeletedStories, { meta: { errorMessage: null } });
  const undo = useLocalMutation(undoStoryDeletion, { meta: { errorMessage: null } });

  function offerUndo(storyIds: readonly string[], message: string) {
    const undoOrOfferAgain = () =>
      undo.mutateAsync(storyIds).catch(() => offerUndo(storyIds, "Couldn't undo that. Try again."));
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
        `${storyIds.length === 1 ? 'Story' : formatStoryCount(storyIds.length)} deleted`,
      );
      onDeleted?.();
    },
  }).mutate;
}
