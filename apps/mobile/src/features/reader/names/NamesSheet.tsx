import { zodResolver } from '@hookform/resolvers/zod';
import { setNameReplacements } from '@tuckleaf/core/name-replacements';
import {
  replacementFormSchema,
  type NameReplacement,
  type ReplacementForm,
} from '@tuckleaf/domain/name-replacement';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';
import { Plus } from 'lucide-react-native';
import { useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useReaderSheet } from '../sheets/useReaderSheet';
import { useReader } from '../state/useReader';
import { ReplacementRow } from './ReplacementRow';
import { useNameReplacements } from './useNameReplacements';
import { usePlaceholders } from './usePlaceholders';

const MAX_SUGGESTION_COUNT = 4;

/** The saved replacements, followed by an empty row for each other placeholder that was found. */
function createRows(saved: NameReplacement[], placeholders: string[]): NameReplacement[] {
  const savedKeys = new Set(saved.map(({ placeholder }) => placeholder.toLowerCase()));
  const suggestions = placeholders
    .filter((placeholder) => !savedKeys.has(placeholder.toLowerCase()))
    .slice(0, MAX_SUGGESTION_COUNT);
  const rows = [...saved, ...suggestions.map((placeholder) => ({ placeholder, name: '' }))];
  return rows.length > 0 ? rows : [{ placeholder: 'Y/N', name: '' }];
}

/** Mounts a new form each time the `names` sheet opens. */
export function NamesSheet() {
  const { isOpen } = useReaderSheet('names');
  const { data: saved } = useNameReplacements();
  const { data: placeholders = [], isPending } = usePlaceholders(isOpen);
  const [initialRows, setInitialRows] = useState<NameReplacement[] | null>(null);
  if (isOpen && !initialRows && saved && !isPending) {
    setInitialRows(createRows(saved, placeholders));
  }

  return (
    initialRows && <NamesForm initialRows={initialRows} onClosed={() => setInitialRows(null)} />
  );
}

interface NamesFormProps {
  initialRows: NameReplacement[];
  onClosed: () => void;
}

/** Every way of closing the sheet saves it, so nothing that was typed is lost. */
function NamesForm({ initialRows, onClosed }: NamesFormProps) {
  const { storyId } = useReader().content;
  const sheet = useReaderSheet('names');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(replacementFormSchema),
    defaultValues: { replacements: initialRows },
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'replacements' });
  const save = useLocalMutation(
    (core, { replacements }: ReplacementForm) => setNameReplacements(core, storyId, replacements),
    { onSuccess: sheet.onClose },
  );
  const submitForm = () => void handleSubmit((form) => save.mutate(form))();

  return (
    <Sheet
      title="Replace names"
      isOpen={sheet.isOpen}
      // After a failed save, closing discards the form: otherwise a full disk would hold it open.
      onClose={save.isError ? sheet.onClose : submitForm}
      onClosed={() => {
        onClosed();
        sheet.onClosed?.();
      }}
      footer={<Button label="Done" isBusy={save.isPending} onPress={submitForm} />}
    >
      <AppText variant="small" tone="textMuted">
        Changes how this story is shown and read aloud. Its file and your highlights stay as they
        are.
      </AppText>
      {fields.map(({ id }, index) => (
        <ReplacementRow key={id} control={control} index={index} onRemove={() => remove(index)} />
      ))}
      <Button
        label="Add another"
        icon={Plus}
        variant="secondary"
        onPress={() => append({ placeholder: '', name: '' })}
      />
    </Sheet>
  );
}
