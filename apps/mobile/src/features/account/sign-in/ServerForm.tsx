import { Button } from '../../../components/Button';
import { useServerUrl } from '../useServerUrl';
import { FieldForm } from './FieldForm';

/** Saves the address without contacting it: the first request is the sign-in. */
export function ServerForm({ onSaved }: { onSaved?: () => void }) {
  const { serverUrl, schema, canReset, setCustomUrl } = useServerUrl();

  function saveUrl(url: string | null) {
    setCustomUrl(url);
    onSaved?.();
  }

  return (
    <FieldForm
      label="Server address"
      hint="The Tuckleaf server that keeps your records. Ask whoever runs it for its address."
      placeholder="https://"
      inputMode="url"
      enterKeyHint="done"
      defaultValue={serverUrl ?? ''}
      schema={schema}
      submitLabel="Save address"
      onSubmit={saveUrl}
    >
      {canReset && (
        <Button label="Use the standard server" variant="plain" onPress={() => saveUrl(null)} />
      )}
    </FieldForm>
  );
}
