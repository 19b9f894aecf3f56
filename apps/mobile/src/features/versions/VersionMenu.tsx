import { deleteVersion, exportVersion, type EpubVersion } from '@tuckleaf/core/versions';
import { showErrorToast } from '@tuckleaf/state/query-client';
import { showToast } from '@tuckleaf/state/toast-store';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';
import { Download, Trash2 } from 'lucide-react-native';
import { useState } from 'react';

import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { usePlatform } from '../../state/usePlatform';
import { describeVersion, formatVersionTitle, getVersionErrorMessage } from './version-labels';

interface VersionMenuProps {
  version: EpubVersion;
  isOpen: boolean;
  onClose: () => void;
}

export function VersionMenu({ version, isOpen, onClose }: VersionMenuProps) {
  const { documentPicker } = usePlatform();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const saveFile = (sourceUri: string) =>
    documentPicker.saveFile({ sourceUri, mimeType: 'application/epub+zip' });
  const saving = useLocalMutation((core) => exportVersion(core, version.id, saveFile), {
    meta: { errorMessage: null },
    onSuccess: (isSaved) => isSaved && showToast({ message: 'EPUB saved' }),
    onError: (error) =>
      showErrorToast(error, getVersionErrorMessage(error, "Couldn't save the EPUB. Try again.")),
  });
  const deletion = useLocalMutation(deleteVersion, {
    meta: { errorMessage: "Couldn't delete this version. Try again." },
    onSuccess: () => showToast({ message: 'Version deleted' }),
  });

  const saveAction: SheetAction = {
    label: 'Save EPUB',
    description: 'An exact copy of the file you imported',
    icon: Download,
    onPress: () => saving.mutate(),
  };
  const deleteAction: SheetAction = {
    label: 'Delete version',
    icon: Trash2,
    isDestructive: true,
    onPress: () => setIsConfirmingDeletion(true),
  };

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        title={formatVersionTitle(version)}
        actions={version.isCurrent ? [saveAction] : [saveAction, deleteAction]}
        onClose={onClose}
      />
      <ConfirmSheet
        isOpen={isConfirmingDeletion}
        title="Delete this version?"
        message={`The version ${describeVersion(version)}, is deleted for good. The archive keeps no earlier versions, so this may be the only copy. Your highlights and notes stay.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => deletion.mutate(version.id)}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </>
  );
}
