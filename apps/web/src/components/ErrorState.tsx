import { Button } from '@tuckleaf/web-ui';
import { TriangleAlert } from 'lucide-react';

import { EmptyState, type EmptyStateProps } from './EmptyState';

interface ErrorStateProps extends Pick<EmptyStateProps, 'title' | 'isPage'> {
  message?: string;
  onRetry: () => unknown;
}

export function ErrorState({
  message = 'Nothing was lost. Try again.',
  onRetry,
  ...props
}: ErrorStateProps) {
  return (
    <EmptyState icon={TriangleAlert} message={message} {...props}>
      <Button onClick={() => void onRetry()}>Try again</Button>
    </EmptyState>
  );
}
