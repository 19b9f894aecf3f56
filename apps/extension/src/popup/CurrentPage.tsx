import { useQuery } from '@tanstack/react-query';
import { BookOpen, EyeOff, FileX, Lock, ShieldAlert, type LucideIcon } from 'lucide-react';

import type { NonWorkPageKind } from '../archive/page-kind';
import { CurrentWork } from './CurrentWork';
import { pageQuery } from './queries';

const EMPTY_STATES: Record<NonWorkPageKind, { icon: LucideIcon; title: string; advice: string }> = {
  other: {
    icon: BookOpen,
    title: 'No work on this page',
    advice: 'Open a work on the archive to track it. If one is open already, reload its page.',
  },
  adultWarning: {
    icon: ShieldAlert,
    title: 'This work isn’t open yet',
    advice: 'Nothing is recorded unless you continue past the archive’s content warning.',
  },
  unrevealed: {
    icon: EyeOff,
    title: 'This work hasn’t been revealed',
    advice: 'You can track it once its collection reveals it.',
  },
  restricted: {
    icon: Lock,
    title: 'This work is restricted',
    advice: 'The archive shows it only to its members. You can track it once you can see it there.',
  },
  unavailable: {
    icon: FileX,
    title: 'This page isn’t available',
    advice: 'Your library is unchanged. Try the page again later.',
  },
};

export function CurrentPage({ isPaused }: { isPaused: boolean }) {
  const { data: page } = useQuery(pageQuery);
  if (!page) {
    return (
      <p role="status" className="empty-state text-muted">
        Reading this page…
      </p>
    );
  }
  if (page.kind === 'work') {
    return <CurrentWork key={page.metadata.sourceWorkId} page={page} isPaused={isPaused} />;
  }

  const { icon: Icon, title, advice } = EMPTY_STATES[page.kind];
  return (
    <div className="empty-state">
      <Icon aria-hidden size={26} />
      <h1 className="text-heading">{title}</h1>
      <p className="text-muted">{advice}</p>
    </div>
  );
}
