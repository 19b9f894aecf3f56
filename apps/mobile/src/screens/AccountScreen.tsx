import { Screen, ScrollContent } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { AccountActions } from '../features/account/AccountActions';
import { AccountOverview } from '../features/account/AccountOverview';
import { useAccount } from '../features/account/useAccount';

export function AccountScreen() {
  const { connection } = useAccount();
  return (
    <Screen>
      <ScreenHeader title="Account & Sync" />
      <ScrollContent>
        <AccountOverview />
        {connection && <AccountActions connection={connection} />}
      </ScrollContent>
    </Screen>
  );
}
