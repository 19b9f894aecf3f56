import { NewerSchemaError } from '@tuckleaf/core';
import { Button, ConfirmDialog, Wordmark } from '@tuckleaf/web-ui';
import { HardDrive } from 'lucide-react';
import { useState } from 'react';

import { EmptyState } from '../components/EmptyState';
import { eraseRecords, StorageUnavailableError } from '../services/storage';
import { openTokenStore } from '../services/token-store';
import styles from './StandalonePage.module.css';

function describeFailure(error: unknown): { title: string; message: string; canReset?: boolean } {
  if (!window.isSecureContext) {
    return {
      title: 'This address is not secure',
      message:
        'Browsers only let Tuckleaf store your library at an address that starts with https://.',
    };
  }
  if (error instanceof StorageUnavailableError) {
    return {
      title: "This browser can't store your library",
      message:
        'Open Tuckleaf outside private browsing and allow site data, in a current version of Chrome, Edge, Firefox or Safari.',
    };
  }
  if (error instanceof NewerSchemaError) {
    return {
      title: 'Tuckleaf has been updated',
      message: 'Close every Tuckleaf tab, then open it again.',
    };
  }
  return {
    title: "Couldn't open your library",
    message: 'Check your connection and free storage space, then try again.',
    canReset: true,
  };
}

async function resetStorage(): Promise<void> {
  await eraseRecords();
  await (await openTokenStore()).clearSession();
}

export function StartupFailurePage({ error }: { error: unknown }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { canReset, ...text } = describeFailure(error);
  const reloadPage = () => location.reload();

  return (
    <main className={styles.page}>
      <Wordmark />
      <EmptyState isPage icon={HardDrive} {...text}>
        <Button onClick={reloadPage}>Try again</Button>
        {canReset && (
          <Button variant="secondary" onClick={() => setIsConfirming(true)}>
            Reset this browser&apos;s copy
          </Button>
        )}
      </EmptyState>
      {isConfirming && (
        <ConfirmDialog
          title="Reset this browser's copy?"
          confirmLabel="Reset"
          onConfirm={() => resetStorage().then(reloadPage)}
          onClose={() => setIsConfirming(false)}
        >
          <p>
            Your synced library comes back when you sign in. Changes that this browser hasn&apos;t
            sent yet are lost.
          </p>
        </ConfirmDialog>
      )}
    </main>
  );
}
