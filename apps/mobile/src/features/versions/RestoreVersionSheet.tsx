import { keepPreviousData } from '@tanstack/react-query';
import { findVersion, restoreVersion } from '@tuckleaf/core/versions';
import { describeHighlightCounts } from '@tuckleaf/domain/changes';
import { showErrorToast } from '@tuckleaf/state/query-client';
import { showToast } from '@tuckleaf/state/toast-store';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';
import { useLocalQuery } from '@tuckleaf/state/useLocalQuery';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { describeVersion, getVersionErrorMessage } from './version-labels';

export const RESTORE_MUTATION_KEY = ['restoreVersion'];

interface RestoreVersionSheetProps {
  /** `null` closes the sheet. */
  versionId: string | null;
  onClose: () => void;
}

/** Asks for confirmation, restores the version, and reports the result in a toast. */
export function RestoreVersionSheet({ versionId, onClose }: RestoreVersionSheetProps) {
  const query = useLocalQuery({
    queryKey: ['version', versionId],
    topics: ['versions'],
    queryFn: (core) => findVersion(core.database, versionId ?? ''),
    enabled: versionId !== null,
    // Keeps the text while the sheet closes.
    placeholderData: keepPreviousData,
  });
  const restore = useLocalMutation(restoreVersion, {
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

  const subject = query.data ? `The version ${describeVersion(query.data)},` : 'This version';
  return (
    <ConfirmSheet
      isOpen={versionId !== null && query.isFetched}
      title="Restore this version?"
      message={`${subject} becomes the one you read. Your place, highlights and notes move with it, and every other version is kept.`}
      confirmLabel="Restore"
      onConfirm={() => versionId !== null && restore.mutate(versionId)}
      onClose={onClose}
    />
  );
}
