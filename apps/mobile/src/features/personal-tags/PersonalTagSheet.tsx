import { addPersonalTag, removePersonalTag } from '@tuckleaf/core/personal-tags';
import type { PersonalTag } from '@tuckleaf/domain';
import { personalTagNameSchema, suggestPersonalTags } from '@tuckleaf/domain/filters';
import { formatStoryCount } from '@tuckleaf/domain/format';
import { usePersonalTags } from '@tuckleaf/state/library/usePersonalTags';
import type { UndoableEdit } from '@tuckleaf/state/library/useUndoableEdit';
import { Plus, X } from 'lucide-react-native';
import { useId } from 'react';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipSection } from '../../components/ChipSection';
import { NameForm, type SetText } from '../../components/NameForm';
import { Sheet, type SheetProps } from '../../components/Sheet';

interface TagEditorProps extends Pick<SheetProps, 'onClose'> {
  storyIds: readonly string[];
  /** Runs the addition or removal that the user chose. */
  onEdit: (edit: UndoableEdit, callbacks?: { onError: () => void }) => void;
}

/** Adds and removes the personal tags of one story or of several. */
export function PersonalTagSheet({ isOpen, ...props }: TagEditorProps & { isOpen: boolean }) {
  return (
    <Sheet isOpen={isOpen} title="Personal tags" onClose={props.onClose}>
      <TagEditor {...props} />
    </Sheet>
  );
}

function TagEditor({ storyIds, onEdit, onClose }: TagEditorProps) {
  const { data: allTags = [] } = usePersonalTags();
  // The editor is mounted again for each selection.
  const { data: currentTags = [] } = usePersonalTags(storyIds, useId());
  const isSingleStory = storyIds.length === 1;
  const sharedTagIds = new Set(
    currentTags.filter((tag) => tag.storyCount === storyIds.length).map((tag) => tag.id),
  );
  const addableTags = allTags.filter((tag) => !sharedTagIds.has(tag.id));

  /** Empties the field for the next name at once, and gives this one back if it is not saved. */
  function addTag(name: string, setText: SetText) {
    setText('');
    onEdit(
      {
        message: `Added “${name}” to ${formatStoryCount(storyIds.length)}`,
        write: (core) => addPersonalTag(core, storyIds, name),
      },
      { onError: () => setText(name) },
    );
  }

  const removeTag = ({ id, name }: PersonalTag, storyCount: number) =>
    onEdit({
      message: `Removed “${name}” from ${formatStoryCount(storyCount)}`,
      write: (core) => removePersonalTag(core, storyIds, id),
    });

  function renderSuggestions(text: string, setText: SetText) {
    const suggestions = suggestPersonalTags(addableTags, text);
    if (suggestions.length === 0) return null;
    return (
      <ChipSection title="Suggestions">
        {suggestions.map((tag) => (
          <Chip
            key={tag.id}
            label={tag.name}
            labelContext="add"
            icon={Plus}
            onPress={() => addTag(tag.name, setText)}
          />
        ))}
      </ChipSection>
    );
  }

  return (
    <>
      {currentTags.length > 0 && (
        <ChipSection title={isSingleStory ? 'On this story' : 'On these stories'}>
          {currentTags.map((tag) => (
            <Chip
              key={tag.id}
              label={tag.name}
              labelContext="remove"
              state="selected"
              count={isSingleStory ? undefined : tag.storyCount}
              trailingIcon={X}
              onPress={() => removeTag(tag, tag.storyCount)}
            />
          ))}
        </ChipSection>
      )}
      <NameForm label="Tag name" nameSchema={personalTagNameSchema} onSubmit={addTag}>
        {({ text, submit, setText }) => (
          <>
            {renderSuggestions(text, setText)}
            {text === '' ? (
              <Button label="Done" variant="secondary" onPress={onClose} />
            ) : (
              <Button label="Add" icon={Plus} onPress={submit} />
            )}
          </>
        )}
      </NameForm>
    </>
  );
}
