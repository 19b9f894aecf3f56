import { useMutation } from '@tanstack/react-query';
import { Button } from '@tuckleaf/web-ui';
import { Bookmark, BookOpen } from 'lucide-react';

import type { WorkMetadata } from '../messages/requests';
import { sendToBackground } from '../messages/transport';
import { TRACKING_THRESHOLD_MS } from '../reading/threshold';
import { savePosition, useCommand } from './queries';

interface UntrackedWorkProps {
  metadata: WorkMetadata;
  isStopped: boolean;
  isPaused: boolean;
}

export function UntrackedWork({ metadata, isStopped, isPaused }: UntrackedWorkProps) {
  const command = useCommand();
  const tracking = useMutation({
    async mutationFn() {
      await sendToBackground({ type: 'trackWork', metadata });
      await savePosition({ isOverride: false });
    },
  });

  return (
    <>
      {!isPaused && (
        <>
          <p className="text-muted">
            {isStopped
              ? 'You took this work out of your synced library, so it isn’t tracked unless you ask.'
              : `Not in your library yet. It’s added after ${TRACKING_THRESHOLD_MS / 1000} seconds of reading.`}
          </p>
          <Button icon={BookOpen} isBusy={tracking.isPending} onClick={() => tracking.mutate()}>
            Track this work
          </Button>
        </>
      )}
      <Button
        variant="secondary"
        icon={Bookmark}
        onClick={() => command.mutate({ type: 'trackWork', metadata })}
      >
        Save for later
      </Button>
    </>
  );
}
