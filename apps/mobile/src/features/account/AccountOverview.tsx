import { useNavigation } from '@react-navigation/native';
import { FREE_LIMIT_MESSAGE, TIER_LABELS } from '@tuckleaf/domain/account';
import { CircleUserRound, Lock, MonitorSmartphone, RefreshCw, Sparkles } from 'lucide-react-native';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Skeleton } from '../../components/Skeleton';
import { FactCard } from './FactCard';
import { InclusionSection } from './inclusion/InclusionSection';
import { SignInButton } from './sign-in/SignInButton';
import { SyncOffer } from './sign-in/SyncOffer';
import { SyncStatusCard } from './SyncStatusCard';
import { useAccount } from './useAccount';

const SYNC_FACTS = [
  {
    icon: RefreshCw,
    title: 'Keep your records on a new phone',
    description: `Progress, notes, highlights, ratings and tags. ${FREE_LIMIT_MESSAGE}.`,
  },
  {
    icon: MonitorSmartphone,
    title: 'Your library in a browser',
    description: 'With an extension that tracks what you read online.',
  },
  {
    icon: Lock,
    title: 'Your files stay here',
    description: 'EPUB files are never uploaded. Of the text, only what you highlight is.',
  },
];

function SignedOutOverview() {
  const { expiredAccount } = useAccount();
  return (
    <>
      <View>
        <AppText role="heading" variant="heading">
          Signed out
        </AppText>
        <AppText tone="textMuted">
          {expiredAccount
            ? `Sign in as ${expiredAccount.email} to carry on syncing. Your changes are safe on this device.`
            : 'An account is optional. Reading, importing and organising work without one.'}
        </AppText>
      </View>
      <FactCard facts={SYNC_FACTS} />
      <SignInButton />
    </>
  );
}

export function AccountOverview() {
  const navigation = useNavigation();
  const { isLoading, signedIn } = useAccount();
  if (isLoading) return <Skeleton />;
  if (!signedIn) return <SignedOutOverview />;

  const { account } = signedIn;
  const identity = {
    icon: CircleUserRound,
    title: account.email,
    description: `Signed in · ${TIER_LABELS[account.tier]}`,
  };
  return (
    <>
      <FactCard facts={[identity]} />
      {account.isOfferPending ? (
        <SyncOffer account={account} />
      ) : (
        <>
          <SyncStatusCard account={account} />
          <InclusionSection account={account} />
        </>
      )}
      {account.tier === 'free' && (
        <RowCard>
          <ListRow
            label="Tuckleaf Unlimited"
            description="Sync every story, and see your reading stats"
            icon={Sparkles}
            onPress={() => navigation.navigate('Upgrade')}
          />
        </RowCard>
      )}
    </>
  );
}
