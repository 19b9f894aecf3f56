import { answerSyncOffer, countIncludableStories, type SyncAccount } from '@tuckleaf/core/sync';
import { formatStoryCount } from '@tuckleaf/domain/format';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';
import { useSyncCounts } from '@tuckleaf/state/useSyncCounts';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { Skeleton } from '../../../components/Skeleton';
import { SwitchRow } from '../../../components/SwitchRow';
import { layout } from '../../../theme/layout';

/** Asks what to upload. Signing in uploads nothing by itself. */
export function SyncOffer({
  account,
  onAnswered,
}: {
  account: SyncAccount;
  onAnswered?: () => void;
}) {
  const counts = useSyncCounts();
  const [includesRecentStories, setIncludesRecentStories] = useState(true);
  const [includesNewImports, setIncludesNewImports] = useState(true);
  const { mutate, isPending } = useLocalMutation(answerSyncOffer);
  // A callback of `mutate` is dropped if the user has left the screen by then.
  const submitAnswer = (answer: Parameters<typeof mutate>[0]) =>
    mutate(answer, { onSuccess: onAnswered });
  if (!counts) return <Skeleton rowCount={2} />;

  const offeredCount = countIncludableStories(account, counts);
  const coversLibrary = offeredCount === counts.storyCount - counts.syncedStoryCount;
  return (
    <View style={layout.stack}>
      <AppText role="heading" variant="heading">
        Choose what to sync
      </AppText>
      <AppText tone="textMuted">
        Sync keeps story details, progress, notes and highlights, never your EPUB files. Stories
        that are already in your account stay in sync, with what you have added to them here.
      </AppText>
      <RowCard>
        {offeredCount > 0 && (
          <SwitchRow
            label={`Include ${formatStoryCount(offeredCount)}`}
            description={
              coversLibrary ? 'Everything on this device' : 'The ones you read most recently'
            }
            value={includesRecentStories}
            onChange={setIncludesRecentStories}
          />
        )}
        <SwitchRow
          label="Include new imports"
          value={includesNewImports}
          onChange={setIncludesNewImports}
        />
      </RowCard>
      <Button
        label="Start syncing"
        isBusy={isPending}
        onPress={() =>
          submitAnswer({
            includesRecentStories: includesRecentStories && offeredCount > 0,
            includesNewImports,
          })
        }
      />
      <Button
        label="I'll pick stories myself"
        variant="plain"
        isDisabled={isPending}
        onPress={() => submitAnswer({ includesRecentStories: false, includesNewImports: false })}
      />
    </View>
  );
}
