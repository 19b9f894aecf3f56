import { exportLibrary } from '@tuckleaf/core/backup';
import { EXPORT_MIME_TYPE } from '@tuckleaf/core/export';
import { formatPercent } from '@tuckleaf/domain/format';
import { showToast } from '@tuckleaf/state/toast-store';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';
import { FileDown } from 'lucide-react-native';
import { useState } from 'react';

import { ListRow } from '../../components/ListRow';
import { usePlatform } from '../../state/usePlatform';
import { getTaskPercent } from './task-text';
import { throttleProgress } from './useTask';

/** Progress is shown in the row, because iOS cannot present the save dialog over an opening sheet. */
export function ExportRow() {
  const { documentPicker } = usePlatform();
  const [percent, setPercent] = useState(0);
  const { mutate, isPending } = useLocalMutation(
    async (core) => {
      setPercent(0);
      const isSaved = await exportLibrary(
        core,
        (sourceUri) => documentPicker.saveFile({ sourceUri, mimeType: EXPORT_MIME_TYPE }),
        { onProgress: throttleProgress((progress) => setPercent(getTaskPercent(progress))) },
      );
      if (isSaved) showToast({ message: 'Export saved' });
    },
    { meta: { errorMessage: "Couldn't save the export. Try again." } },
  );

  return (
    <ListRow
      label="Export records"
      description="Statuses, progress, highlights and notes as JSON"
      value={isPending ? formatPercent(percent) : undefined}
      icon={FileDown}
      isDisabled={isPending}
      onPress={mutate}
    />
  );
}
