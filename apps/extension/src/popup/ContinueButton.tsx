import { useMutation } from '@tanstack/react-query';
import type { SyncedPosition } from '@tuckleaf/domain/reading';
import { Button } from '@tuckleaf/web-ui';
import { BookOpen } from 'lucide-react';

import { formatContinueLabel, getResumePosition } from '../reading/positions';
import { sendToActiveTab } from './queries';

interface ContinueButtonProps {
  storedPosition: SyncedPosition;
  chapterCount: number;
}

/** Renders nothing for a reader who has reached the end of the last chapter. */
export function ContinueButton({ storedPosition, chapterCount }: ContinueButtonProps) {
  const navigation = useMutation({
    mutationFn: (position: SyncedPosition) => sendToActiveTab({ type: 'goToPosition', position }),
    onSuccess: () => window.close(),
  });
  const position = getResumePosition(storedPosition, chapterCount);
  if (!position) return null;
  return (
    <Button icon={BookOpen} onClick={() => navigation.mutate(position)}>
      {formatContinueLabel(position)}
    </Button>
  );
}
