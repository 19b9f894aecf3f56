import { Button, ConfirmDialog, Notice } from '@tuckleaf/web-ui';
import { Trash2 } from 'lucide-react';
import { useState } from 'react';

import { useAccountService, useSyncState } from './useAccount';

export function DeleteAccountButton() {
  const { deleteAccount } = useAccountService();
  const { account } = useSyncState();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button variant="danger" size="compact" icon={Trash2} onClick={() => setIsConfirming(true)}>
        Delete account
      </Button>
      {isConfirming && (
        <ConfirmDialog
          title="Delete your account?"
          confirmLabel="Delete account"
          onConfirm={deleteAccount}
          onClose={() => setIsConfirming(false)}
        >
          <p>
            This permanently deletes <strong>{account.email}</strong> with its synced stories,
            notes, highlights and stats, from the server and from this browser. It can&apos;t be
            undone.
          </p>
          <p>The library on your phone stays as it is. To keep a copy here, export it first.</p>
          {account.tier === 'unlimited' && (
            <Notice tone="warning" title="This doesn't cancel a subscription">
              Cancel it in the store where you bought it.
            </Notice>
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
