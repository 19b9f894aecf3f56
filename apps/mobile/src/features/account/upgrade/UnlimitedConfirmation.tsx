import { useNavigation } from '@react-navigation/native';
import { BadgeCheck } from 'lucide-react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useAnnouncement } from '../../../components/useAnnouncement';

const TITLE = 'You have Unlimited';

export function UnlimitedConfirmation() {
  const navigation = useNavigation();
  useAnnouncement(TITLE);
  return (
    <EmptyState
      icon={BadgeCheck}
      title={TITLE}
      message="You can include any number of stories in sync, and your reading stats are in the Stats tab."
    >
      <Button label="Done" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
