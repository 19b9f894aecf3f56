import { zodResolver } from '@hookform/resolvers/zod';
import { Button, TextField } from '@tuckleaf/web-ui';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { serverUrlSchema } from '../messages/requests';
import { useCommand } from './queries';

const formSchema = z.object({ serverUrl: serverUrlSchema });

interface ServerFormProps {
  serverUrl: string | null;
  onClose: () => void;
}

export function ServerForm({ serverUrl, onClose }: ServerFormProps) {
  const command = useCommand();
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { serverUrl: serverUrl ?? '' },
  });
  const submitForm = handleSubmit((values) =>
    command.mutate({ type: 'setServerUrl', ...values }, { onSuccess: onClose }),
  );

  return (
    <form noValidate className="stack" onSubmit={(event) => void submitForm(event)}>
      <div className="intro">
        <h1 className="text-title">Choose your server</h1>
        <p className="text-muted">Use the Tuckleaf server that your phone syncs with.</p>
      </div>
      <TextField
        // eslint-disable-next-line jsx-a11y/no-autofocus -- It is the only field of its screen.
        autoFocus
        label="Server address"
        placeholder="https://sync.example.com"
        inputMode="url"
        autoComplete="url"
        spellCheck={false}
        error={formState.errors.serverUrl?.message}
        {...register('serverUrl')}
      />
      <Button type="submit">Use this server</Button>
      {serverUrl !== null && (
        <Button variant="secondary" onClick={onClose}>
          Cancel
        </Button>
      )}
    </form>
  );
}
