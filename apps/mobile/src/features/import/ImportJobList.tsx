import { retryImports, type ImportJob } from '@tuckleaf/core/imports';
import { formatCount, formatDate } from '@tuckleaf/domain/format';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';
import { SPACING } from '@tuckleaf/theme';
import { RotateCw } from 'lucide-react-native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppList } from '../../components/AppList';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { layout } from '../../theme/layout';
import { RestoreVersionSheet } from '../versions/RestoreVersionSheet';
import { ImportJobRow } from './ImportJobRow';

interface ImportJobListProps {
  jobs: readonly ImportJob[];
  retryableCount: number;
  onEndReached: () => void;
}

/** Separates the first batch from the earlier ones, and those from each other by date. */
function addCaptions(jobs: readonly ImportJob[]) {
  const captions = jobs.map((job) =>
    job.batchNumber === jobs[0]?.batchNumber ? null : `Earlier · ${formatDate(job.queuedAt)}`,
  );
  return jobs.map((job, index) => ({
    job,
    caption: captions[index] === captions[index - 1] ? null : captions[index],
  }));
}

export function ImportJobList({ jobs, retryableCount, onEndReached }: ImportJobListProps) {
  const [versionIdToRestore, setVersionIdToRestore] = useState<string | null>(null);
  const { mutate: retryJobs } = useLocalMutation(retryImports);

  return (
    <>
      <AppList
        data={addCaptions(jobs)}
        keyExtractor={({ job }) => job.id}
        onEndReached={onEndReached}
        ListHeaderComponent={
          retryableCount > 1 ? (
            <View style={[layout.column, styles.item]}>
              <Button
                label={`Retry ${formatCount(retryableCount, 'file')}`}
                icon={RotateCw}
                onPress={() => retryJobs(null)}
              />
            </View>
          ) : null
        }
        renderItem={({ item: { job, caption } }) => (
          <View style={[layout.column, styles.item]}>
            {caption ? (
              <View style={styles.caption}>
                <Section title={caption} />
              </View>
            ) : null}
            <ImportJobRow job={job} onRetry={retryJobs} onRestore={setVersionIdToRestore} />
          </View>
        )}
      />
      <RestoreVersionSheet
        versionId={versionIdToRestore}
        onClose={() => setVersionIdToRestore(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: 10 },
  caption: { paddingVertical: SPACING.sm },
});
