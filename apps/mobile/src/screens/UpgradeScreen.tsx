import { Screen, ScrollContent } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { PurchasePanel } from '../features/account/upgrade/PurchasePanel';
import { UnlimitedBenefits } from '../features/account/upgrade/UnlimitedBenefits';
import { UnlimitedConfirmation } from '../features/account/upgrade/UnlimitedConfirmation';
import { useAccount } from '../features/account/useAccount';

export function UpgradeScreen() {
  const isUnlimited = useAccount().signedIn?.account.tier === 'unlimited';
  return (
    <Screen>
      <ScreenHeader title="Tuckleaf Unlimited" />
      <ScrollContent>
        {isUnlimited ? (
          <UnlimitedConfirmation />
        ) : (
          <>
            <UnlimitedBenefits />
            <PurchasePanel />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
