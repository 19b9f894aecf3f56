import { useNavigation } from '@react-navigation/native';
import {
  countImportJobs,
  dismissImportSummary,
  findImportProgress,
  IMPORT_ERROR_MESSAGES,
  type ImportCounts,
  type ImportProgress,
} from '@tuckleaf/core/imports';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';
import { useLocalQuery } from '@tuckleaf/state/useLocalQuery';
import { CircleCheck, Download, FolderX, TriangleAlert } from 'lucide-react-native';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { useAnnouncement } from '../../components/useAnnouncement';
import { layout } from '../../theme/layout';
import { describeCounts, describeProgress } from './import-text';
import { useImportQueue } from './useImportQueue';
import { useDirectoryPicker, useWatchedDirectory } from './useWatchedDirectory';

/** The Library's notices about imports and the watched directory. */
export function ImportBanner() {
  const isAccessLost = useWatchedDirectory().data?.isAccessLost ?? false;
  const directoryPicker = useDirectoryPicker();
  const { data: status } = useLocalQuery({
    queryKey: ['importStatus'],
    topics: ['imports', 'stories'],
    async queryFn({ database }) {
      const progress = await findImportProgress(database);
      return { progress, counts: progress ? null : await countImportJobs(database, 'undismissed') };
    },
  });

  const counts = status?.counts && describeCounts(status.counts) ? status.counts : null;
  if (!isAccessLost && !status?.progress && !counts) return null;
  return (
    <View style={layout.stack}>
      {isAccessLost && (
        <Banner
          icon={FolderX}
          tone="warning"
          title="Folder access lost — choose again"
          onPress={directoryPicker.mutate}
        />
      )}
      {status?.progress && <ProgressBanner progress={status.progress} />}
      {counts && <SummaryBanner counts={counts} />}
    </View>
  );
}

function ProgressBanner({ progress }: { progress: ImportProgress }) {
  const navigation = useNavigation();
  const { pauseError, resume } = useImportQueue();

  if (pauseError !== null) {
    return (
      <Banner
        icon={TriangleAlert}
        tone="error"
        title="Import paused — try again"
        description={IMPORT_ERROR_MESSAGES[pauseError]}
        onPress={resume}
      />
    );
  }
  return (
    <Banner
      icon={Download}
      tone="text"
      title={describeProgress(progress)}
      percent={(100 * progress.finishedCount) / progress.totalCount}
      onPress={() => navigation.navigate('ImportResults')}
    />
  );
}

function SummaryBanner({ counts }: { counts: ImportCounts }) {
  const navigation = useNavigation();
  const dismissal = useLocalMutation(dismissImportSummary);
  const description = describeCounts(counts);
  useAnnouncement(`Import finished, ${description}`);

  return (
    <Banner
      icon={counts.Failed > 0 ? TriangleAlert : CircleCheck}
      tone={counts.Failed > 0 ? 'error' : 'success'}
      title="Import finished"
      description={description}
      onPress={() => navigation.navigate('ImportResults')}
      dismissAction={{ label: 'Dismiss import summary', onPress: dismissal.mutate }}
    />
  );
}
