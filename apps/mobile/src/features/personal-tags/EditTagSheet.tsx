import {
  deletePersonalTag,
  renamePersonalTag,
  type CountedPersonalTag,
} from '@tuckleaf/core/personal-tags';
import {
  findByName,
  personalTagNameSchema,
  renameFilterTag,
  setValueMode,
} from '@tuckleaf/domain/filters';
import { formatStoryCount } from '@tuckleaf/domain/format';
import { Trash2 } from 'lucide-react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { NameForm } from '../../components/NameForm';
import { Sheet, type SheetProps } from '../../components/Sheet';
import { useTagEdit } from './useTagEdit';

interface EditTagSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  tag: CountedPersonalTag;
  allTags: readonly CountedPersonalTag[];
}

/** Renames, merges or deletes one personal tag. */
export function EditTagSheet({ tag, allTags, ...props }: EditTagSheetProps) {
  const { runEdit, isPending } = useTagEdit(props.onClose);
  const otherTags = allTags.filter((other) => other.id !== tag.id);

  function renameTag(typedName: string) {
    const targetTag = findByName(otherTags, typedName);
    const name = targetTag?.name ?? typedName;
    if (name === tag.name) return props.onClose();
    runEdit({
      message: targetTag ? `Merged into “${name}”` : `Renamed to “${name}”`,
      write: (core) => renamePersonalTag(core, tag.id, name),
      updateFilter: (filter) => renameFilterTag(filter, tag.name, name),
    });
  }

  function deleteTag() {
    runEdit({
      message: `Deleted “${tag.name}”`,
      write: (core) => deletePersonalTag(core, tag.id),
      updateFilter: (filter) =>
        setValueMode(filter, { facet: 'personalTag', value: tag.name }, null),
    });
  }

  return (
    <Sheet {...props} title="Edit tag">
      <NameForm
        label="Tag name"
        nameSchema={personalTagNameSchema}
        defaultName={tag.name}
        onSubmit={renameTag}
      >
        {({ text, submit }) => {
          const targetTag = findByName(otherTags, text);
          return (
            <>
              <AppText variant="small" tone="textMuted">
                {`On ${formatStoryCount(tag.storyCount)}. To merge it into another tag, give it that tag's name.`}
              </AppText>
              <Button
                label={targetTag ? `Merge into “${targetTag.name}”` : 'Rename'}
                isDisabled={isPending}
                onPress={submit}
              />
            </>
          );
        }}
      </NameForm>
      <Button
        label="Delete tag"
        icon={Trash2}
        variant="secondary"
        isDisabled={isPending}
        onPress={deleteTag}
      />
    </Sheet>
  );
}
