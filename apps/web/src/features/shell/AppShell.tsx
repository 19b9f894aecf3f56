import { runToastAction, useToastStore } from '@tuckleaf/state/toast-store';
import { Wordmark } from '@tuckleaf/web-ui';
import { ChartColumn, Library, Settings } from 'lucide-react';
import type { ReactNode } from 'react';
import { NavLink } from 'react-router';

import { SkipLink } from '../../components/SkipLink';
import { ToastHost } from '../../components/ToastHost';
import { useFocusRecovery } from '../../components/useFocusRecovery';
import { useKeyboardShortcut } from '../../components/useKeyboardShortcut';
import { PATHS } from '../../paths';
import { SyncButton } from '../account/SyncButton';
import styles from './AppShell.module.css';

const DESTINATIONS = [
  { path: PATHS.library, label: 'Library', Icon: Library },
  { path: PATHS.stats, label: 'Stats', Icon: ChartColumn },
  { path: PATHS.settings, label: 'Settings', Icon: Settings },
];

function undoLatestEdit(): void {
  const toast = useToastStore.getState().toasts.findLast(({ action }) => action?.label === 'Undo');
  if (toast) runToastAction(toast);
}

export function AppShell({ children }: { children: ReactNode }) {
  useFocusRecovery();
  useKeyboardShortcut({ key: 'z', hasModifier: true }, undoLatestEdit);

  return (
    <div className={styles.shell}>
      <header className={styles.header}>
        <SkipLink targetId="content" label="Skip to content" />
        <Wordmark />
        <nav aria-label="Main" className={styles.navigation}>
          {DESTINATIONS.map(({ path, label, Icon }) => (
            <NavLink key={path} to={path}>
              <Icon aria-hidden size={20} />
              {label}
            </NavLink>
          ))}
        </nav>
        <SyncButton />
      </header>
      <main id="content" tabIndex={-1} className={styles.content}>
        {children}
      </main>
      <ToastHost />
    </div>
  );
}
