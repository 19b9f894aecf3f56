import { useMutation } from '@tanstack/react-query';
import { Button, ConfirmDialog } from '@tuckleaf/web-ui';
import { CircleStop, MapPin } from 'lucide-react';
import { useState } from 'react';

import { savePosition, useCommand } from './queries';

interface TrackingActionsProps {
  workId: string;
  canMovePosition: boolean;
}

export function TrackingActions({ workId, canMovePosition }: TrackingActionsProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const command = useCommand();
  const override = useMutation({
    mutationFn: () => savePosition({ isOverride: true }),
    onSettled: () => setIsConfirming(false),
  });

  return (
    <div className="button-row">
      {canMovePosition && (
        <Button
          variant="secondary"
          size="compact"
          icon={MapPin}
          onClick={() => setIsConfirming(true)}
        >
          Read from here
        </Button>
      )}
      <Button
        variant="secondary"
        size="compact"
        icon={CircleStop}
        onClick={() => command.mutate({ type: 'stopTracking', workId })}
      >
        Stop tracking
      </Button>
      {isConfirming && (
        <ConfirmDialog
          title="Move your place here?"
          confirmLabel="Move my place"
          confirmVariant="primary"
          onConfirm={() => override.mutate()}
          onClose={() => setIsConfirming(false)}
        >
          <p>
            Every device will continue from the passage on this page, even if you had read further.
          </p>
        </ConfirmDialog>
      )}
    </div>
  );
}
