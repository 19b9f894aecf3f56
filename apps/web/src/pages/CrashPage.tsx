import { getButtonClassName } from '@tuckleaf/web-ui';
import { TriangleAlert } from 'lucide-react';

import { EmptyState } from '../components/EmptyState';
import { PATHS } from '../paths';
import styles from './StandalonePage.module.css';

export function CrashPage() {
  return (
    <main className={styles.page}>
      <EmptyState
        isPage
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your library and your edits are safe."
      >
        <a href={PATHS.library} className={getButtonClassName()}>
          Reload the library
        </a>
      </EmptyState>
    </main>
  );
}
