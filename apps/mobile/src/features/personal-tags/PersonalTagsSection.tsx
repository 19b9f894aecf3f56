import { usePersonalTags } from '@tuckleaf/state/library/usePersonalTags';
import type { UndoableEdit } from '@tuckleaf/state/library/useUndoableEdit';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';
import { Pencil, Plus } from 'lucide-react-native';
import { useState } from 'react';

import { Chip } from '../../components/Chip';
import { ChipSection } from '../../components/ChipSection';
import { useShowInLibrary } from '../library/useShowInLibrary';
import { PersonalTagSheet } from './PersonalTagSheet';

export function PersonalTagsSection({ storyId }: { storyId: string }) {
  const [isEditing, setIsEditing] = useState(false);
  const { data: tags = [] } = usePersonalTags([storyId]);
  const showInLibrary = useShowInLibrary();
  // No Undo toast: the sheet stays open, and one tap in it reverses the edit.
  const editTags = useLocalMutation((core, edit: UndoableEdit) => edit.write(core));

  return (
    <ChipSection title="Personal tags">
      {tags.map((tag) => (
        <Chip
          key={tag.id}
          label={tag.name}
          labelContext="show in library"
          onPress={() => showInLibrary({ facet: 'personalTag', value: tag.name })}
        />
      ))}
      <Chip
        label={tags.length === 0 ? 'Add tag' : 'Edit tags'}
        icon={tags.length === 0 ? Plus : Pencil}
        onPress={() => setIsEditing(true)}
      />
      <PersonalTagSheet
        isOpen={isEditing}
        storyIds={[storyId]}
        onEdit={editTags.mutate}
        onClose={() => setIsEditing(false)}
      />
    </ChipSection>
  );
}
