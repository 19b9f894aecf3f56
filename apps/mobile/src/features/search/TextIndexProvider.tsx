import type { ReactNode } from 'react';

export function TextIndexProvider({ children }: { children: ReactNode }) {
  return children;
}
