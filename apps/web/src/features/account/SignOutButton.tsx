import { expireToast, useToastStore } from '@tuckleaf/state/toast-store';
import { Button, ConfirmDialog, Notice, type ButtonAppearance } from '@tuckleaf/web-ui';
import { LogOut } from 'lucide-react';
import { useState } from 'react';

import { useAccountService } from './useAccount';
import { useUnsentWork } from './useUnsentWork';

export function SignOutButton(appearance: ButtonAppearance) {
  const { signOut } = useAccountService();
  const unsentWork = useUnsentWork();
  const [isConfirming, setIsConfirming] = useState(false);

  function openDialog() {
    // A deletion joins the unsent changes only once its Undo has ended.
    useToastStore.getState().toasts.forEach(expireToast);
    setIsConfirming(true);
  }

  return (
    <>
      <Button icon={LogOut} onClick={openDialog} {...appearance}>
        Sign out
      </Button>
      {isConfirming && (
        <ConfirmDialog
          title="Sign out?"
          confirmLabel={unsentWork ? 'Discard and sign out' : 'Sign out'}
          confirmVariant={unsentWork ? 'danger' : 'primary'}
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        >
          {unsentWork && (
            <Notice tone="warning" title={`You'll lose ${unsentWork}`}>
              To keep your work, cancel and save your notes. Then let Tuckleaf sync, or export your
              records.
            </Notice>
          )}
          <p>
            This removes your library from this browser. What has synced stays in your account and
            on your phone.
          </p>
        </ConfirmDialog>
      )}
    </>
  );
}
