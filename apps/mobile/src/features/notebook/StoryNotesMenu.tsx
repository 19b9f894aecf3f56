import type { Story } from '@tuckleaf/domain';
import type { NotebookFilter } from '@tuckleaf/domain/notebook';
import { FileDown, ListFilter } from 'lucide-react-native';

import { ActionSheet } from '../../components/ActionSheet';
import type { SheetProps } from '../../components/Sheet';
import { useNotebookExport } from './useNotebookExport';

interface StoryNotesMenuProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  story: Story;
  onChangeFilter: (filter: NotebookFilter) => void;
}

export function StoryNotesMenu({ story, onChangeFilter, ...props }: StoryNotesMenuProps) {
  const { mutate: exportNotes } = useNotebookExport();
  const actions = [
    {
      label: 'Show only this story',
      icon: ListFilter,
      onPress: () => onChangeFilter({ story: { value: story.id, label: story.title } }),
    },
    {
      label: 'Export as Markdown',
      description: "All of this story's highlights and notes",
      icon: FileDown,
      onPress: () => exportNotes(story),
    },
  ];
  return <ActionSheet {...props} title={story.title} actions={actions} />;
}
