import { useNavigation } from '@react-navigation/native';
import { formatNumber } from '@tuckleaf/domain/format';
import { History } from 'lucide-react-native';

import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useVersions } from './useVersions';

/** Opens the Versions screen. A story that never had a file on this device has no row. */
export function VersionsRow({ storyId }: { storyId: string }) {
  const navigation = useNavigation();
  const { data: versions } = useVersions(storyId);
  if (versions?.length === 0) return null;

  return (
    <RowCard>
      <ListRow
        label="Versions"
        icon={History}
        value={versions && formatNumber(versions.length)}
        onPress={() => navigation.navigate('Versions', { storyId })}
      />
    </RowCard>
  );
}
