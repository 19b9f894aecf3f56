import { unlinkAccount } from '@tuckleaf/core/sync';
import { formatCount } from '@tuckleaf/domain/format';
import { showToast } from '@tuckleaf/state/toast-store';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';
import { useSyncCounts } from '@tuckleaf/state/useSyncCounts';
import { LogOut, Trash2 } from 'lucide-react-native';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { InlineError } from '../../components/InlineError';
import { ListRow } from '../../components/ListRow';
import { useAccount, type Connection } from './useAccount';

/** Sign out and Delete account. The sheets stay mounted after either, so that they can close. */
export function AccountActions({ connection: { api } }: { connection: Connection }) {
  const { signedIn, expiredAccount } = useAccount();
  const unsentCount = useSyncCounts()?.unsentCount ?? 0;
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const signOut = useLocalMutation(
    async (core) => {
      await unlinkAccount(core);
      await api.signOut();
    },
    { meta: { errorMessage: "Couldn't sign out. Try again." } },
  );
  const deletion = useLocalMutation(
    async (core) => {
      await api.deleteAccount();
      await unlinkAccount(core);
      showToast({ message: 'Account deleted. Your library is still on this device.' });
    },
    {
      meta: { errorMessage: "Couldn't delete your account. Check your connection and try again." },
    },
  );
  const rowProps = { accessory: null, isDisabled: deletion.isPending };

  return (
    <>
      {signedIn && (
        <RowCard>
          <ListRow
            {...rowProps}
            label="Sign out"
            icon={LogOut}
            onPress={() => setOpenSheet('signOut')}
          />
          <ListRow
            {...rowProps}
            label="Delete account"
            icon={Trash2}
            tone="error"
            onPress={() => setOpenSheet('delete')}
          />
        </RowCard>
      )}
      {expiredAccount && (
        <Button label="Stay signed out" variant="plain" onPress={() => setOpenSheet('signOut')} />
      )}
      <ConfirmSheet
        isOpen={openSheet === 'signOut'}
        title="Sign out?"
        message="Your whole library stays on this device, and stops syncing."
        confirmLabel="Sign out"
        onConfirm={signOut.mutate}
        onClose={closeSheet}
      >
        {unsentCount > 0 && (
          <InlineError
            message={`Your other devices are still missing ${formatCount(unsentCount, 'change')} made here.`}
          />
        )}
      </ConfirmSheet>
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        title="Delete your account?"
        message="Your account and every record on the server are deleted for good. Your whole library stays on this device."
        confirmLabel="Delete account"
        isDestructive
        onConfirm={deletion.mutate}
        onClose={closeSheet}
      >
        {signedIn?.account.tier === 'unlimited' && (
          <InlineError message="This doesn't cancel a subscription. Cancel it in the store where you bought it." />
        )}
      </ConfirmSheet>
    </>
  );
}
