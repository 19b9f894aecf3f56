import type { RecordContext } from '@tuckleaf/core';
import { EXPORT_MIME_TYPE, getExportFileName, writeExport } from '@tuckleaf/core/export';
import { formatStoryCount } from '@tuckleaf/domain/format';
import { showToast } from '@tuckleaf/state/toast-store';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';
import { Button } from '@tuckleaf/web-ui';
import { Download } from 'lucide-react';

/** Safari reads the blob only after the user has allowed the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

async function downloadExport(core: RecordContext): Promise<void> {
  const chunks: string[] = [];
  const { storyCount } = await writeExport(core, (text) => void chunks.push(text));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(chunks, { type: EXPORT_MIME_TYPE }));
  link.download = getExportFileName(core.clock.now());
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  showToast({ message: `Exported ${formatStoryCount(storyCount)}` });
}

export function ExportButton() {
  const { mutate, isPending } = useLocalMutation(downloadExport, {
    meta: { errorMessage: "Couldn't export your records. Try again." },
  });
  return (
    <Button
      variant="secondary"
      size="compact"
      icon={Download}
      isBusy={isPending}
      onClick={() => mutate()}
    >
      Export
    </Button>
  );
}
