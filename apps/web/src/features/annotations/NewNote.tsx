import type { NoteTarget } from '@tuckleaf/domain/reading';
import { formatChapterNumber } from '@tuckleaf/state/annotations/annotation-text';
import type { NoteDraft } from '@tuckleaf/state/annotations/useNoteDrafts';
import type { StoryDetails } from '@tuckleaf/state/library/useStoryDetails';
import { Plus } from 'lucide-react';
import { useMemo, useState, type ReactNode } from 'react';

import chipStyles from '../../components/Chip.module.css';
import { SelectChip } from '../../components/SelectChip';
import { NoteEditor } from './NoteEditor';

/** An EPUB holds at most this many files. */
const MAX_CHAPTER_COUNT = 10_000;

interface NewNoteProps {
  storyId: string;
  target: NoteTarget;
  label: string;
  /** If `false`, only an existing draft is shown. */
  isOffered?: boolean;
  children?: ReactNode;
}

export function NewNote({ storyId, target, label, isOffered = true, children }: NewNoteProps) {
  const renderButton = (openEditor: () => void) => (
    <div className="cluster">
      {children}
      <button type="button" className={chipStyles.chip} onClick={openEditor}>
        <Plus aria-hidden size="1.1em" />
        {label}
      </button>
    </div>
  );
  return (
    <NoteEditor
      saved={{ storyId, target, versionId: null, noteId: null, body: '' }}
      renderClosed={isOffered ? renderButton : undefined}
    />
  );
}

export function NewChapterNote({ story, drafts }: { story: StoryDetails; drafts: NoteDraft[] }) {
  const [selectedIndex, setSelectedIndex] = useState(story.chapterIndex ?? 0);
  const chapterCount = Math.min(
    Math.max(story.chaptersPublished, selectedIndex + 1),
    MAX_CHAPTER_COUNT,
  );
  const options = useMemo(
    () =>
      Array.from({ length: chapterCount }, (_, index) => ({
        value: String(index),
        label: formatChapterNumber(index),
      })),
    [chapterCount],
  );
  const draft = drafts.find(({ noteId, target }) => noteId === null && target.scope === 'chapter');

  return (
    <NewNote
      storyId={story.id}
      target={draft?.target ?? { scope: 'chapter', chapterIndex: selectedIndex }}
      label="Add chapter note"
    >
      <SelectChip
        label="Chapter for a new note"
        options={options}
        value={String(selectedIndex)}
        onChange={(value) => setSelectedIndex(Number(value))}
      />
    </NewNote>
  );
}
