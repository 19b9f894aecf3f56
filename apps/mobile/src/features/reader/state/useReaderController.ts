import { useFocusEffect } from '@react-navigation/native';
import type { CoreContext } from '@tuckleaf/core';
import {
  createReadingTracker,
  undoStatusChange,
  type OpenedStory,
  type StatusChange,
} from '@tuckleaf/core/reading';
import { STATUS_LABELS } from '@tuckleaf/domain/format';
import { showErrorToast } from '@tuckleaf/state/query-client';
import { showToast } from '@tuckleaf/state/toast-store';
import { useCore } from '@tuckleaf/state/useCore';
import { useCallback, useState } from 'react';

import type { ReaderTarget } from '../../../navigation/types';
import { usePlatform } from '../../../state/usePlatform';
import { createReaderController, type ReaderController } from './reader-controller';

function offerStatusUndo(core: CoreContext, change: StatusChange) {
  showToast({
    message: `Marked as ${STATUS_LABELS[change.status]}`,
    action: {
      label: 'Undo',
      onPress: () => void undoStatusChange(core, change).catch(showErrorToast),
    },
  });
}

function createTracker(core: CoreContext, opened: OpenedStory, target: ReaderTarget | undefined) {
  if (opened.isReadOnly) return null;
  return createReadingTracker(core, opened, {
    isRestart: target?.type === 'start',
    onStatusChange: (change) => offerStatusUndo(core, change),
    onError: (error) =>
      showErrorToast(error, "Couldn't save your place. It will be tried again as you read."),
  });
}

/** Creates the controller of one visit, and saves when the screen or the app leaves the front. */
export function useReaderController(
  opened: OpenedStory,
  target: ReaderTarget | undefined,
): ReaderController {
  const core = useCore();
  const { isForeground } = usePlatform().systemState;
  const [controller] = useState(() =>
    createReaderController(opened, target, createTracker(core, opened, target)),
  );

  useFocusEffect(
    useCallback(() => {
      controller.resumeTracking();
      // Not through a render: the system may suspend the app before React commits one.
      const unsubscribe = isForeground.subscribe(() => {
        if (isForeground.getValue()) controller.resumeTracking();
        else void controller.suspendTracking();
      });
      return () => {
        unsubscribe();
        void controller.suspendTracking();
      };
    }, [controller, isForeground]),
  );

  return controller;
}
