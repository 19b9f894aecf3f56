import { zodResolver } from '@hookform/resolvers/zod';
import { codeSchema, describeApiError, emailSchema } from '@tuckleaf/domain/account';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from './Button';
import styles from './SignInForm.module.css';
import { TextField } from './TextField';

const emailFormSchema = z.object({ email: emailSchema });
const codeFormSchema = z.object({ code: codeSchema });

interface SignInFormProps {
  /** The address that awaits its code, or `null`. The caller keeps it, so that it can store it. */
  pendingEmail: string | null;
  /** The address of an ended session. Any other one replaces that account's stored data. */
  defaultEmail?: string;
  /** Sends a code and sets `pendingEmail`. A rejection is shown beside the field. */
  onRequestCode: (email: string) => Promise<unknown>;
  onVerifyCode: (email: string, code: string) => Promise<unknown>;
  /** Clears `pendingEmail`. */
  onChangeEmail: () => void;
}

export function SignInForm({ pendingEmail, defaultEmail, ...handlers }: SignInFormProps) {
  return pendingEmail === null ? (
    <EmailStep defaultEmail={defaultEmail} onRequestCode={handlers.onRequestCode} />
  ) : (
    <CodeStep email={pendingEmail} {...handlers} />
  );
}

function EmailStep({
  defaultEmail = '',
  onRequestCode,
}: Pick<SignInFormProps, 'defaultEmail' | 'onRequestCode'>) {
  const { register, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(emailFormSchema),
    values: { email: defaultEmail },
  });
  const submitEmail = handleSubmit(({ email }) =>
    onRequestCode(email).catch((error: unknown) =>
      setError('email', { message: describeApiError(error) }),
    ),
  );

  return (
    <form noValidate className={styles.form} onSubmit={(event) => void submitEmail(event)}>
      <TextField
        // eslint-disable-next-line jsx-a11y/no-autofocus -- It is the only field of its screen.
        autoFocus
        label="Email"
        type="email"
        autoComplete="email"
        error={formState.errors.email?.message}
        {...register('email')}
      />
      <Button type="submit" isBusy={formState.isSubmitting}>
        Send code
      </Button>
    </form>
  );
}

function CodeStep({
  email,
  onRequestCode,
  onVerifyCode,
  onChangeEmail,
}: Omit<SignInFormProps, 'pendingEmail'> & { email: string }) {
  const [resendState, setResendState] = useState<'idle' | 'sending' | 'sent'>('idle');
  const { register, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(codeFormSchema),
  });
  const showError = (error: unknown) =>
    setError('code', { message: describeApiError(error) }, { shouldFocus: true });
  const submitCode = handleSubmit(({ code }) => onVerifyCode(email, code).catch(showError));

  async function resendCode() {
    setResendState('sending');
    try {
      await onRequestCode(email);
      reset();
      setResendState('sent');
    } catch (error) {
      showError(error);
      setResendState('idle');
    }
  }

  return (
    <form noValidate className={styles.form} onSubmit={(event) => void submitCode(event)}>
      <p role="status" className={styles.recipient}>
        We sent {resendState === 'sent' ? 'a new code' : 'a code'} to <strong>{email}</strong>.
      </p>
      <TextField
        // eslint-disable-next-line jsx-a11y/no-autofocus -- This step replaces the focused button.
        autoFocus
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        error={formState.errors.code?.message}
        {...register('code')}
      />
      <Button type="submit" isBusy={formState.isSubmitting}>
        Sign in
      </Button>
      <div className={styles.alternatives}>
        <Button
          variant="plain"
          size="compact"
          isBusy={resendState === 'sending'}
          onClick={() => void resendCode()}
        >
          Send a new code
        </Button>
        <Button variant="plain" size="compact" onClick={onChangeEmail}>
          Use another email
        </Button>
      </div>
    </form>
  );
}
