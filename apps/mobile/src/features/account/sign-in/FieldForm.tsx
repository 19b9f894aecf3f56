import { zodResolver } from '@hookform/resolvers/zod';
import { describeApiError } from '@tuckleaf/domain/account';
import type { ComponentProps } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { layout } from '../../../theme/layout';

interface FieldFormProps extends ComponentProps<typeof TextField> {
  schema: z.ZodType<string, string>;
  submitLabel: string;
  /** A rejection is shown beside the field, which keeps its text. */
  onSubmit: (value: string) => unknown;
}

/** One step of signing in: a validated field and its button. `children` follow the button. */
export function FieldForm({
  schema,
  submitLabel,
  onSubmit,
  defaultValue = '',
  children,
  ...fieldProps
}: FieldFormProps) {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: defaultValue },
  });
  const { field, fieldState } = useController({ control, name: 'text' });
  const { isSubmitting } = formState;

  async function submitValue({ text }: { text: string }) {
    try {
      await onSubmit(text);
    } catch (error) {
      setError('text', { message: describeApiError(error) });
    }
  }

  function submitForm() {
    if (!isSubmitting) void handleSubmit(submitValue)();
  }

  return (
    <View style={layout.stack}>
      <TextField
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        {...fieldProps}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={submitForm}
      />
      <Button label={submitLabel} isBusy={isSubmitting} onPress={submitForm} />
      {children}
    </View>
  );
}
