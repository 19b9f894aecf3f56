import { setIncludesNewImports, type SyncAccount } from '@tuckleaf/core/sync';
import { formatSyncedCount } from '@tuckleaf/state/sync/sync-text';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';
import { useSyncCounts } from '@tuckleaf/state/useSyncCounts';
import { FilePlus, ListChecks } from 'lucide-react-native';
import { useState } from 'react';

import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { InclusionList } from './InclusionList';

export function InclusionSection({ account }: { account: SyncAccount }) {
  const [isListOpen, setIsListOpen] = useState(false);
  const newImports = useLocalMutation(setIncludesNewImports);
  const syncedCount = formatSyncedCount(account, useSyncCounts()?.syncedStoryCount ?? 0);

  return (
    <Section title="Include in sync">
      <RowCard>
        <ListRow
          label="Choose stories"
          description="A story you turn off leaves your account and stays on this device"
          icon={ListChecks}
          onPress={() => setIsListOpen(true)}
        />
        <SwitchRow
          label="Include new imports"
          description={account.storyLimit === null ? undefined : 'While your account has room'}
          icon={FilePlus}
          value={account.includesNewImports}
          onChange={newImports.mutate}
        />
      </RowCard>
      <Sheet
        isOpen={isListOpen}
        title={`${syncedCount} in sync`}
        size="full"
        onClose={() => setIsListOpen(false)}
      >
        <InclusionList />
      </Sheet>
    </Section>
  );
}
