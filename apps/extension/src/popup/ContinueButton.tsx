import { useMutation } from '@tanstack/react-query';
import { Button } from '@tuckleaf/web-ui';
import { BookOpen } from 'lucide-react';

import { formatContinueLabel, getResumePosition, type Position } from '../reading/positions';
import { sendToActiveTab } from './queries';

interface ContinueButtonProps {
  storedPosition: Position;
  chapterCount: number;
}

/** Renders nothing for a reader who has reached the end of the last chapter. */
export function ContinueButton({ storedPosition, chapterCount }: ContinueButtonProps) {
  const navigation = useMutation({
    mutationFn: (position: Position) => sendToActiveTab({ type: 'goToPosition', position }),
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
