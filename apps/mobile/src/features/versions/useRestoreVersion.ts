import { useIsMutating } from '@tanstack/react-query';
import { restoreVersion } from '@tuckleaf/core/versions';
import { describeHighlightCounts } from '@tuckleaf/domain/changes';
import { showErrorToast } from '@tuckleaf/state/query-client';
import { showToast } from '@tuckleaf/state/toast-store';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';

import { getVersionErrorMessage } from './version-labels';

const RESTORE_MUTATION_KEY = ['restoreVersion'];

/** Restores a version, and reports the result in a toast. */
export function useRestoreVersion() {
  return useLocalMutation(restoreVersion, {
    mutationKey: RESTORE_MUTATION_KEY,
    meta: { errorMessage: null },
    onSuccess(counts) {
      showToast({
        message: ['Version restored', describeHighlightCounts(counts)].filter(Boolean).join(' · '),
      });
    },
    onError(error) {
      showErrorToast(
        error,
        getVersionErrorMessage(error, "Couldn't restore this version. Nothing changed."),
      );
    },
  });
}

export function useIsRestoring(versionId: string | null): boolean {
  const restoreCount = useIsMutating({
    mutationKey: RESTORE_MUTATION_KEY,
    predicate: (mutation) => mutation.state.variables === versionId,
  });
  return restoreCount > 0;
}
