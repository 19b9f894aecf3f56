import type { SyncAccount } from '@tuckleaf/core/sync';
import { NOT_ARCHIVE_LOGIN_MESSAGE } from '@tuckleaf/domain/account';
import { COVER_BACKGROUNDS } from '@tuckleaf/theme';
import { SignInForm, StoryCover, Wordmark } from '@tuckleaf/web-ui';
import { useState } from 'react';

import { PageHeading } from '../components/PageHeading';
import { ExpiredSessionNotice } from '../features/account/ExpiredSessionNotice';
import { useAccountService } from '../features/account/useAccount';
import styles from './SignInPage.module.css';

/** A phone's browser often reloads the page while the user fetches the code. */
const PENDING_EMAIL_KEY = 'pendingEmail';

const COVER_TITLES = ['Every ship and tag', 'Your place in each story', 'The lines you loved'];

export function SignInPage({ expiredAccount }: { expiredAccount: SyncAccount | null }) {
  const { api, signIn } = useAccountService();
  const [pendingEmail, setPendingEmail] = useState(() => sessionStorage.getItem(PENDING_EMAIL_KEY));

  async function requestCode(email: string) {
    await api.requestCode(email);
    sessionStorage.setItem(PENDING_EMAIL_KEY, email);
    setPendingEmail(email);
  }

  async function verifyCode(email: string, code: string) {
    await signIn(email, code);
    sessionStorage.removeItem(PENDING_EMAIL_KEY);
  }

  function clearEmail() {
    sessionStorage.removeItem(PENDING_EMAIL_KEY);
    setPendingEmail(null);
  }

  return (
    <main className={styles.page}>
      <div className={styles.form}>
        <Wordmark />
        <div className="stack">
          <PageHeading title="Sign in" />
          <p className="text-muted">
            Your synced stories, notes and highlights, in any browser. We email you a code, so there
            is no password.
          </p>
        </div>
        {expiredAccount && (
          <ExpiredSessionNotice account={expiredAccount} pendingEmail={pendingEmail} />
        )}
        <SignInForm
          pendingEmail={pendingEmail}
          defaultEmail={expiredAccount?.email}
          onRequestCode={requestCode}
          onVerifyCode={verifyCode}
          onChangeEmail={clearEmail}
        />
        <p className="text-small text-muted">{NOT_ARCHIVE_LOGIN_MESSAGE}</p>
      </div>
      <div className={styles.artwork}>
        {COVER_TITLES.map((title, index) => (
          <StoryCover
            key={title}
            story={{ title, fandoms: [] }}
            backgroundColor={COVER_BACKGROUNDS[index]}
          />
        ))}
      </div>
    </main>
  );
}
