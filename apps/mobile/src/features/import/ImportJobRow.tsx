import { useNavigation } from '@react-navigation/native';
import {
  getVersionIdToRestore,
  RETRYABLE_ERRORS,
  type ImportCategory,
  type ImportJob,
} from '@tuckleaf/core/imports';
import { SPACING, type Palette } from '@tuckleaf/theme';
import {
  Check,
  ChevronRight,
  Clock,
  Equal,
  Plus,
  Sparkles,
  TriangleAlert,
  type LucideIcon,
} from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../theme/layout';
import { useIsRestoring } from '../versions/useRestoreVersion';
import { describeJob } from './import-text';

const CATEGORY_BADGES: Record<ImportCategory, { icon: LucideIcon; tone: keyof Palette }> = {
  New: { icon: Plus, tone: 'success' },
  Updated: { icon: Sparkles, tone: 'accent' },
  Unchanged: { icon: Equal, tone: 'textMuted' },
  Failed: { icon: TriangleAlert, tone: 'error' },
  Waiting: { icon: Clock, tone: 'info' },
};

interface ImportJobRowProps {
  job: ImportJob;
  onRetry: (jobId: string) => void;
  onRestore: (versionId: string) => void;
}

export const ImportJobRow = memo(function ImportJobRow({
  job,
  onRetry,
  onRestore,
}: ImportJobRowProps) {
  const title = job.story?.title ?? job.fileName;
  const restorableVersionId = getVersionIdToRestore(job);
  const isRestoring = useIsRestoring(restorableVersionId);

  return (
    <Card style={styles.card}>
      <JobSummary job={job} title={title} />
      {job.error !== null && RETRYABLE_ERRORS.includes(job.error) && (
        <Button
          label="Retry"
          labelContext={title}
          variant="secondary"
          onPress={() => onRetry(job.id)}
          style={styles.footer}
        />
      )}
      <ChangesButton job={job} title={title} />
      {restorableVersionId !== null && (
        <Button
          label="Restore previous version"
          labelContext={title}
          variant="secondary"
          isBusy={isRestoring}
          onPress={() => onRestore(restorableVersionId)}
          style={styles.footer}
        />
      )}
      {job.previousVersionState === 'restored' && (
        <View style={styles.footer}>
          <Badge label="Previous version restored" icon={Check} tone="success" />
        </View>
      )}
    </Card>
  );
});

function ChangesButton({ job, title }: { job: ImportJob; title: string }) {
  const navigation = useNavigation();
  const { details, versionId, previousVersionState } = job;
  if (details?.type !== 'activated' || versionId === null || previousVersionState === null) {
    return null;
  }

  const versionIds = { fromVersionId: details.previousVersionId, toVersionId: versionId };
  return (
    <Button
      label="What changed"
      labelContext={title}
      variant="secondary"
      onPress={() => navigation.navigate('Changes', versionIds)}
      style={styles.footer}
    />
  );
}

function JobSummary({ job, title }: { job: ImportJob; title: string }) {
  const navigation = useNavigation();
  const { storyId, category } = job;
  const description = describeJob(job);
  const text = (
    <View style={styles.text}>
      <AppText variant="heading" numberOfLines={2}>
        {title}
      </AppText>
      <View style={layout.wrap}>
        <Badge label={category} {...CATEGORY_BADGES[category]} />
        <AppText variant="small" tone="textMuted" style={layout.shrink}>
          {description}
        </AppText>
      </View>
    </View>
  );

  if (storyId === null) {
    return (
      <View accessible style={styles.summary}>
        {text}
      </View>
    );
  }
  return (
    <Touchable
      label={`${title}, ${category}, ${description}`}
      onPress={() => navigation.navigate('StoryDetails', { storyId })}
      style={styles.summary}
    >
      {text}
      <Icon icon={ChevronRight} size={18} />
    </Touchable>
  );
}

const CARD_PADDING = 14;

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: CARD_PADDING },
  text: { flex: 1, gap: SPACING.xs },
  footer: { marginHorizontal: CARD_PADDING, marginBottom: CARD_PADDING },
});
