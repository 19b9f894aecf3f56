import { useQuery } from '@tanstack/react-query';
import { describeApiError } from '@tuckleaf/domain/account';
import { Info } from 'lucide-react-native';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { InlineError } from '../../../components/InlineError';
import { Skeleton } from '../../../components/Skeleton';
import { usePlatform } from '../../../state/usePlatform';
import { layout } from '../../../theme/layout';
import { FactCard } from '../FactCard';
import { SignInButton } from '../sign-in/SignInButton';
import { useAccount, type SignedInState } from '../useAccount';
import { usePurchase } from './usePurchase';

const UNAVAILABLE_FACT = {
  icon: Info,
  title: 'Purchases are not available in this build',
  description: 'Whoever runs your sync server can switch your account to Unlimited.',
};

function PurchaseButtons({ signedIn }: { signedIn: SignedInState }) {
  const { mutate, isPending, variables: action, data: isRedeemed, error } = usePurchase(signedIn);
  return (
    <>
      {error && <InlineError message={describeApiError(error)} />}
      {action === 'restore' && isRedeemed === false && (
        <InlineError message="The store has no purchase to restore." />
      )}
      <Button
        label="Purchase"
        isDisabled={isPending}
        isBusy={isPending && action === 'purchase'}
        onPress={() => mutate('purchase')}
      />
      <Button
        label="Restore purchase"
        variant="secondary"
        isDisabled={isPending}
        isBusy={isPending && action === 'restore'}
        onPress={() => mutate('restore')}
      />
    </>
  );
}

export function PurchasePanel() {
  const { billing } = usePlatform();
  const { signedIn } = useAccount();
  const {
    data: offer,
    isError,
    refetch,
  } = useQuery({ queryKey: ['offer'], queryFn: () => billing.getOffer() });

  if (isError) {
    return (
      <ErrorState
        title="Couldn't reach the store"
        message="Check your connection and try again."
        onRetry={() => void refetch()}
      />
    );
  }
  if (offer === undefined) return <Skeleton rowCount={1} />;
  if (offer === null) return <FactCard facts={[UNAVAILABLE_FACT]} />;
  return (
    <View style={layout.stack}>
      <View>
        <AppText variant="title">{`${offer.price} a ${offer.period}`}</AppText>
        <AppText variant="small" tone="textMuted">
          Renews until you cancel it in the store. If it ends, your 100 most recently read stories
          keep syncing, and nothing is deleted.
        </AppText>
      </View>
      {signedIn ? <PurchaseButtons signedIn={signedIn} /> : <SignInButton />}
    </View>
  );
}
