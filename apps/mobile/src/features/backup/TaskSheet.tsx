import type { TaskProgress } from '@tuckleaf/core/export';
import { formatNumber } from '@tuckleaf/domain/format';
import { showToast } from '@tuckleaf/state/toast-store';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { useAnnouncement } from '../../components/useAnnouncement';
import { layout } from '../../theme/layout';
import { getTaskPercent, PHASE_LABELS, type TaskOutcome } from './task-text';
import type { Task } from './useTask';

/** An accidental tap beside the sheet must not cancel a long restore. */
function explainCancellation() {
  showToast({ message: 'Still working. Use Cancel to stop.' });
}

export function TaskSheet({ task }: { task: Task }) {
  const { isOpen, state, cancelTask, closeSheet } = task;
  const isRunning = state.status === 'running';
  return (
    <Sheet
      isOpen={isOpen}
      title={state.title}
      onClose={isRunning ? explainCancellation : closeSheet}
    >
      {isRunning ? <ProgressView progress={state.progress} /> : <OutcomeView outcome={state} />}
      {isRunning ? (
        <Button label="Cancel" variant="secondary" onPress={cancelTask} />
      ) : (
        <Button label="Done" onPress={closeSheet} />
      )}
    </Sheet>
  );
}

function ProgressView({ progress }: { progress: TaskProgress }) {
  const { phase, completedCount, totalCount } = progress;
  useAnnouncement(PHASE_LABELS[phase]);
  return (
    <>
      <View style={layout.row}>
        <AppText variant="bodyStrong" style={layout.fill}>
          {PHASE_LABELS[phase]}
        </AppText>
        {totalCount > 0 && (
          <AppText variant="mono" tone="textMuted">
            {formatNumber(completedCount)} of {formatNumber(totalCount)}
          </AppText>
        )}
      </View>
      <ProgressBar label={PHASE_LABELS[phase]} percent={getTaskPercent(progress)} />
      <AppText tone="textMuted">Keep Tuckleaf open until this finishes.</AppText>
    </>
  );
}

function OutcomeView({ outcome: { title, message, warnings = [] } }: { outcome: TaskOutcome }) {
  useAnnouncement([`${title}.`, message, ...warnings].join(' '));
  return (
    <>
      <AppText tone="textMuted">{message}</AppText>
      {warnings.map((warning) => (
        <InlineError key={warning} message={warning} />
      ))}
    </>
  );
}
