import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAccount } from '../useAccount';
import { ServerForm } from './ServerForm';
import { SignInForm } from './SignInForm';
import { SyncOffer } from './SyncOffer';

/** The server's address if the build has none, then the email and code, then the offer. */
export function SignInFlow() {
  const navigation = useNavigation();
  const { connection, signedIn, expiredAccount } = useAccount();
  const [previousUserId] = useState(expiredAccount?.userId);
  // An account that resumes has answered the offer before.
  const isResumed = signedIn !== null && signedIn.account.userId === previousUserId;

  useEffect(() => {
    if (isResumed) navigation.goBack();
  }, [isResumed, navigation]);

  if (!connection) return <ServerForm />;
  if (!signedIn || isResumed) return <SignInForm connection={connection} />;
  return <SyncOffer account={signedIn.account} onAnswered={() => navigation.goBack()} />;
}
