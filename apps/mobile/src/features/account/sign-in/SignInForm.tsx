import { useMutation } from '@tanstack/react-query';
import { linkAccount } from '@tuckleaf/core/sync';
import {
  CODE_LENGTH,
  codeSchema,
  describeApiError,
  emailSchema,
  NOT_ARCHIVE_LOGIN_MESSAGE,
} from '@tuckleaf/domain/account';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';
import { ShieldCheck } from 'lucide-react-native';
import { useState } from 'react';

import { AnnouncedText } from '../../../components/AnnouncedText';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { InlineError } from '../../../components/InlineError';
import { FactCard } from '../FactCard';
import { useAccount, type Connection } from '../useAccount';
import { FieldForm } from './FieldForm';

const ACCOUNT_FACT = {
  icon: ShieldCheck,
  title: 'No password needed',
  description: NOT_ARCHIVE_LOGIN_MESSAGE,
};
const meta = { errorMessage: null };

export function SignInForm({ connection: { api, serverUrl } }: { connection: Connection }) {
  const { expiredAccount } = useAccount();
  const [email, setEmail] = useState(expiredAccount?.email ?? '');
  const [sentCodeCount, setSentCodeCount] = useState(0);
  const codeRequest = useMutation({
    mutationFn: (address: string) => api.requestCode(address),
    meta,
    onSuccess(_, address) {
      setEmail(address);
      setSentCodeCount((count) => count + 1);
    },
  });
  const verification = useLocalMutation(
    async (core, code: string) => linkAccount(core, serverUrl, await api.verifyCode(email, code)),
    { meta },
  );

  if (sentCodeCount === 0) {
    return (
      <>
        <FieldForm
          key="email"
          label="Email address"
          hint="We'll email you a code. If you're new, this creates your free account."
          inputMode="email"
          autoComplete="email"
          enterKeyHint="send"
          defaultValue={email}
          schema={emailSchema}
          submitLabel="Send code"
          onSubmit={codeRequest.mutateAsync}
        />
        <FactCard facts={[ACCOUNT_FACT]} />
      </>
    );
  }
  return (
    <>
      <AppText tone="textMuted">
        <AnnouncedText
          text={`We sent ${sentCodeCount > 1 ? 'a new' : 'a'} code to ${email}. It works for 10 minutes.`}
        />
      </AppText>
      <FieldForm
        key="code"
        label={`${CODE_LENGTH}-digit code`}
        inputMode="numeric"
        autoComplete="one-time-code"
        schema={codeSchema}
        submitLabel="Verify code"
        onSubmit={verification.mutateAsync}
      >
        <Button
          label="Send a new code"
          variant="secondary"
          isBusy={codeRequest.isPending}
          onPress={() => codeRequest.mutate(email)}
        />
        {codeRequest.error && <InlineError message={describeApiError(codeRequest.error)} />}
        <Button
          label="Use another email address"
          variant="plain"
          onPress={() => setSentCodeCount(0)}
        />
      </FieldForm>
    </>
  );
}
