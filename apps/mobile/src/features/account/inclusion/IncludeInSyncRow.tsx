import type { Story } from '@tuckleaf/domain';
import { RefreshCw } from 'lucide-react-native';

import { RowCard } from '../../../components/Card';
import { SwitchRow } from '../../../components/SwitchRow';
import { useAccount } from '../useAccount';
import { useInclusion } from './useInclusion';

export function IncludeInSyncRow({ story }: { story: Pick<Story, 'id' | 'syncEnabled'> }) {
  const { signedIn } = useAccount();
  const editInclusion = useInclusion();
  if (!signedIn) return null;

  return (
    <RowCard>
      <SwitchRow
        label="Include in sync"
        description={
          story.syncEnabled ? 'Your record syncs with your account' : 'Only on this device'
        }
        icon={RefreshCw}
        value={story.syncEnabled}
        onChange={(isIncluded) => editInclusion({ storyIds: [story.id], isIncluded })}
      />
    </RowCard>
  );
}
