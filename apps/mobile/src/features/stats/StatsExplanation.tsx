import { useNavigation } from '@react-navigation/native';
import { ChartColumn } from 'lucide-react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAccount } from '../account/useAccount';

export function StatsExplanation() {
  const navigation = useNavigation();
  const { signedIn } = useAccount();
  return (
    <EmptyState
      icon={ChartColumn}
      title="Stats come with Unlimited"
      message="See your minutes per day and week, words read, stories finished and top fandoms, visible only to you. Reading, importing and organising are always free."
    >
      <Button label="See Unlimited" onPress={() => navigation.navigate('Upgrade')} />
      {!signedIn && (
        <Button label="Sign in" variant="secondary" onPress={() => navigation.navigate('SignIn')} />
      )}
    </EmptyState>
  );
}
