import { zodResolver } from '@hookform/resolvers/zod';
import { addPersonalTag, removePersonalTag } from '@tuckleaf/core/personal-tags';
import type { PersonalTag, Story } from '@tuckleaf/domain';
import { findByName, personalTagNameSchema, suggestPersonalTags } from '@tuckleaf/domain/filters';
import { usePersonalTags } from '@tuckleaf/state/library/usePersonalTags';
import { useUndoableEdit } from '@tuckleaf/state/library/useUndoableEdit';
import { Button, TextField } from '@tuckleaf/web-ui';
import { Plus, X } from 'lucide-react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import chipStyles from '../../components/Chip.module.css';
import { Section } from '../../components/Section';
import styles from './Story.module.css';

const resolver = zodResolver(z.object({ name: personalTagNameSchema }));

export function PersonalTags({ story }: { story: Story }) {
  const runEdit = useUndoableEdit();
  const { data: storyTags = [] } = usePersonalTags([story.id]);
  const { data: allTags = [] } = usePersonalTags();
  const { control, register, handleSubmit, reset, formState } = useForm({
    resolver,
    defaultValues: { name: '' },
  });
  const otherTags = allTags.filter((tag) => !findByName(storyTags, tag.name));
  const suggestions = suggestPersonalTags(otherTags, useWatch({ control, name: 'name' }));

  function addTag({ name }: { name: string }) {
    runEdit({
      message: `Tagged “${name}”`,
      async write(core) {
        const undoEdit = await addPersonalTag(core, [story.id], name);
        reset();
        return undoEdit;
      },
    });
  }

  function removeTag({ id, name }: PersonalTag) {
    runEdit({
      message: `Removed “${name}”`,
      write: (core) => removePersonalTag(core, [story.id], id),
    });
  }

  return (
    <Section title="Personal tags" level={3}>
      {storyTags.length + suggestions.length > 0 && (
        <div className="cluster">
          {[...storyTags, ...suggestions].map((tag, index) => {
            const isApplied = index < storyTags.length;
            return (
              <button
                key={tag.id}
                type="button"
                aria-label={`${isApplied ? 'Remove' : 'Add'} tag ${tag.name}`}
                className={isApplied ? chipStyles.include : chipStyles.chip}
                onClick={() => (isApplied ? removeTag(tag) : addTag(tag))}
              >
                {!isApplied && <Plus aria-hidden size="1.1em" />}
                {tag.name}
                {isApplied && <X aria-hidden size="1.1em" />}
              </button>
            );
          })}
        </div>
      )}
      <form className={styles.tagForm} onSubmit={(event) => void handleSubmit(addTag)(event)}>
        <TextField
          label="New tag"
          autoComplete="off"
          error={formState.errors.name?.message}
          {...register('name')}
        />
        <Button type="submit" variant="secondary">
          Add tag
        </Button>
      </form>
    </Section>
  );
}
