import { keepPreviousData } from '@tanstack/react-query';
import { findVersion } from '@tuckleaf/core/versions';
import { useLocalQuery } from '@tuckleaf/state/useLocalQuery';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useRestoreVersion } from './useRestoreVersion';
import { describeVersion } from './version-labels';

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
  const restore = useRestoreVersion();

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
