import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { TextField } from './TextField';

export type SetText = (text: string) => void;

interface NameFormProps {
  label: string;
  nameSchema: z.ZodString;
  defaultName?: string;
  onSubmit: (name: string, setText: SetText) => void;
  /** Renders the form's button and hints for the text typed so far. */
  children: (form: { text: string; submit: () => void; setText: SetText }) => ReactNode;
}

/** A form with one validated name field. */
export function NameForm({
  nameSchema,
  defaultName = '',
  onSubmit,
  children,
  ...fieldProps
}: NameFormProps) {
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: defaultName },
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  const setText: SetText = (name) => reset({ name });
  const submit = () => void handleSubmit(({ name }) => onSubmit(name, setText))();

  return (
    <>
      <TextField
        {...fieldProps}
        autoFocus
        autoCapitalize="none"
        enterKeyHint="done"
        submitBehavior="submit"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={submit}
      />
      {children({ text: field.value, submit, setText })}
    </>
  );
}
