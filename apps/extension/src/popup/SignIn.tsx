import { NOT_ARCHIVE_LOGIN_MESSAGE } from '@tuckleaf/domain/account';
import { Button, SignInForm } from '@tuckleaf/web-ui';
import { useState } from 'react';

import type { Overview } from '../messages/replies';
import { ExpiredSessionNotice } from './ExpiredSessionNotice';
import { sendCommand, useCommand } from './queries';
import { ServerForm } from './ServerForm';

export function SignIn({ overview }: { overview: Overview }) {
  const { serverUrl, pendingEmail } = overview;
  const [isEditingServer, setIsEditingServer] = useState(false);
  const command = useCommand();

  if (serverUrl === null || isEditingServer) {
    return <ServerForm serverUrl={serverUrl} onClose={() => setIsEditingServer(false)} />;
  }
  return (
    <>
      <div className="intro">
        <h1 className="text-title">{pendingEmail ? 'Check your email' : 'Keep your place'}</h1>
        <p className="text-muted">
          {pendingEmail
            ? 'You can close this while you fetch the code.'
            : 'Sign in, and what you read on the archive’s site joins the library on your phone.'}
        </p>
      </div>
      <ExpiredSessionNotice overview={overview} />
      <SignInForm
        pendingEmail={pendingEmail}
        defaultEmail={overview.expiredAccount?.email}
        onRequestCode={(email) => sendCommand({ type: 'requestCode', email })}
        onVerifyCode={(email, code) => sendCommand({ type: 'verifyCode', email, code })}
        onChangeEmail={() => command.mutate({ type: 'cancelSignIn' })}
      />
      <p className="text-small text-muted">{NOT_ARCHIVE_LOGIN_MESSAGE}</p>
      <div className="row server">
        <p className="grow text-small text-muted truncate">{new URL(serverUrl).host}</p>
        <Button variant="plain" size="compact" onClick={() => setIsEditingServer(true)}>
          Change server
        </Button>
      </div>
    </>
  );
}
