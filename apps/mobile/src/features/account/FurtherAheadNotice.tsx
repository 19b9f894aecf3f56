import { findProgress } from '@tuckleaf/core/progress';
import { savePosition } from '@tuckleaf/core/reading';
import { formatPercent } from '@tuckleaf/domain/format';
import {
  comparePositions,
  toSectionPosition,
  type SectionPosition,
} from '@tuckleaf/domain/reading';
import { useCore } from '@tuckleaf/state/useCore';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';
import { MonitorSmartphone } from 'lucide-react-native';
import { useEffect, useState } from 'react';

import { ReaderNotice } from '../reader/bars/ReaderNotice';
import { useReader, useReaderState } from '../reader/state/useReader';
import { useAccount } from './useAccount';

interface RemotePosition {
  position: SectionPosition;
  description: string;
}

/** Keeps a position that sync delivers, because the next page turn replaces it in the database. */
function useRemotePosition() {
  const { database, deviceId } = useCore();
  const { content, store } = useReader();
  const isSignedIn = useAccount().signedIn !== null;
  const [remote, setRemote] = useState<RemotePosition | null>(null);

  useEffect(() => {
    if (!isSignedIn) return;
    let knownPosition = store.getState().position;

    async function checkProgress() {
      const progress = await findProgress(database, content.storyId);
      if (!progress || progress.deviceId === deviceId) return;
      const position = toSectionPosition(content.sections, progress);
      const displayed = store.getState().position;
      // Turning back within a chapter makes the server repeat a position that the reader has seen.
      const isRepeat = comparePositions(position, knownPosition) === 0;
      if (isRepeat && position.sectionIndex === displayed.sectionIndex) return;

      knownPosition = position;
      const description = `Chapter ${progress.chapterIndex + 1} · ${formatPercent(progress.overallPercent)}`;
      setRemote(comparePositions(position, displayed) > 0 ? { position, description } : null);
    }

    return database.subscribe((topics) => {
      // After a failed read, the reply to the next page turn delivers the position again.
      if (topics.has('progress')) checkProgress().catch(() => undefined);
    });
  }, [isSignedIn, database, deviceId, content, store]);

  return { remote, clearRemote: () => setRemote(null) };
}

export function FurtherAheadNotice() {
  const { content, store, jumpTo, suspendTracking } = useReader();
  const { remote, clearRemote } = useRemotePosition();
  const isBehind = useReaderState(
    ({ position, isPreviewing }) =>
      remote !== null && !isPreviewing && comparePositions(remote.position, position) > 0,
  );
  const override = useLocalMutation(
    async (core) => {
      await suspendTracking();
      const { position } = store.getState();
      await savePosition(core, content, {
        position,
        isReadToEnd: false,
        isArrivalAtEnd: false,
        isOverride: true,
      });
    },
    { onSuccess: clearRemote },
  );
  if (!remote || !isBehind) return null;

  function goToRemote({ position }: RemotePosition) {
    jumpTo(position);
    clearRemote();
  }

  return (
    <ReaderNotice
      icon={MonitorSmartphone}
      title="Further ahead on another device"
      description={remote.description}
      dismissAction={{ label: 'Stay here', onPress: override.mutate }}
      primaryAction={{ label: 'Go there', onPress: () => goToRemote(remote) }}
    />
  );
}
