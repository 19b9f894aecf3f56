import { useNavigation } from '@react-navigation/native';
import { CircleUserRound, Server } from 'lucide-react-native';
import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { ServerForm } from './sign-in/ServerForm';
import { useAccount, type AccountState } from './useAccount';

function describeAccount({ signedIn, expiredAccount }: AccountState): string {
  if (expiredAccount) return 'Signed out. Sign in again to keep syncing';
  if (!signedIn) return 'Optional. Keep your records across devices';
  return signedIn.account.isOfferPending ? 'Choose what to sync' : signedIn.account.email;
}

export function AccountSection() {
  const navigation = useNavigation();
  const accountState = useAccount();
  const [isServerSheetOpen, setIsServerSheetOpen] = useState(false);
  const closeSheet = () => setIsServerSheetOpen(false);

  return (
    <Section title="Account">
      <RowCard>
        <ListRow
          label="Account & Sync"
          description={describeAccount(accountState)}
          icon={CircleUserRound}
          onPress={() => navigation.navigate('Account')}
        />
        <ListRow
          label="Sync server"
          description={accountState.connection?.serverUrl ?? 'Not set'}
          icon={Server}
          onPress={() => setIsServerSheetOpen(true)}
        />
      </RowCard>
      <Sheet isOpen={isServerSheetOpen} title="Sync server" onClose={closeSheet}>
        {accountState.signedIn ? (
          <AppText tone="textMuted">
            {`Your account is on ${accountState.signedIn.serverUrl}. To use another server, first sign out under Account & Sync.`}
          </AppText>
        ) : (
          <ServerForm onSaved={closeSheet} />
        )}
      </Sheet>
    </Section>
  );
}
