import { getButtonClassName } from '@tuckleaf/web-ui';
import { clsx } from 'clsx';
import type { MouseEvent } from 'react';

/** Moves the focus to the element `targetId`, without adding a history entry. */
export function SkipLink({ targetId, label }: { targetId: string; label: string }) {
  function focusTarget(event: MouseEvent) {
    event.preventDefault();
    document.getElementById(targetId)?.focus({ preventScroll: true });
  }
  return (
    <a
      href={`#${targetId}`}
      className={clsx('skip-link', getButtonClassName())}
      onClick={focusTarget}
    >
      {label}
    </a>
  );
}
