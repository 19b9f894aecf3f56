import { Wordmark } from '@tuckleaf/web-ui';

import styles from './StandalonePage.module.css';

export function LoadingPage({ message }: { message: string }) {
  return (
    <main className={styles.loading}>
      <Wordmark />
      <p role="status" className="text-muted">
        {message}
      </p>
    </main>
  );
}
