import { writeSavedFilter } from '@tuckleaf/core/saved-filters';
import {
  describeFilter,
  filterNameSchema,
  findByName,
  type StoryFilter,
} from '@tuckleaf/domain/filters';
import { showToast } from '@tuckleaf/state/toast-store';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { NameForm } from '../../../components/NameForm';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { useSavedFilters } from './useSavedFilters';

interface SaveFilterSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  filter: StoryFilter;
}

export function SaveFilterSheet({ filter, ...props }: SaveFilterSheetProps) {
  const savedFilters = useSavedFilters();
  const saveFilter = useLocalMutation(writeSavedFilter, {
    onSuccess(_result, { name }) {
      props.onClose();
      showToast({ message: `Saved as “${name}”` });
    },
  });

  return (
    <Sheet {...props} title="Save filter">
      <AppText tone="textMuted">{describeFilter(filter)}</AppText>
      <NameForm
        label="Filter name"
        nameSchema={filterNameSchema}
        onSubmit={(name) => saveFilter.mutate({ name, filter })}
      >
        {({ text, submit }) => {
          const existingFilter = findByName(savedFilters, text);
          const label = existingFilter ? `Replace “${existingFilter.name}”` : 'Save';
          return <Button label={label} isBusy={saveFilter.isPending} onPress={submit} />;
        }}
      </NameForm>
    </Sheet>
  );
}
