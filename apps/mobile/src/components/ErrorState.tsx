import { RotateCw, TriangleAlert } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
  /** Further buttons, under "Try again". */
  children?: ReactNode;
}

export function ErrorState({
  title = "Couldn't load this",
  message = 'Nothing in your library has changed. Try again in a moment.',
  onRetry,
  children,
}: ErrorStateProps) {
  return (
    <EmptyState icon={TriangleAlert} title={title} message={message}>
      <Button label="Try again" icon={RotateCw} onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
