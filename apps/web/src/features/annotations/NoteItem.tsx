import { deleteNote, restoreAnnotations } from '@tuckleaf/core/annotations';
import type { Note } from '@tuckleaf/domain';
import { formatDate } from '@tuckleaf/domain/format';
import { getNoteTarget } from '@tuckleaf/domain/reading';
import { formatChapterNumber } from '@tuckleaf/state/annotations/annotation-text';
import { useUndoableEdit } from '@tuckleaf/state/library/useUndoableEdit';
import { Badge, IconButton } from '@tuckleaf/web-ui';
import { Copy, Pencil, Trash2 } from 'lucide-react';

import styles from './Annotations.module.css';
import { NoteEditor } from './NoteEditor';

export function NoteItem({ note }: { note: Note }) {
  const runEdit = useUndoableEdit();

  function removeNote() {
    runEdit({
      message: 'Note deleted',
      async write(core) {
        const deleted = await deleteNote(core, note.id);
        return () => restoreAnnotations(core, deleted);
      },
    });
  }

  const renderNote = (openEditor: () => void) => (
    <div className={styles.note}>
      <div className={styles.text}>
        {note.isConflictCopy && <Badge label="Conflict copy" icon={Copy} tone="warning" />}
        <p dir="auto" className={styles.body}>
          {note.body}
        </p>
        <p className="text-small text-muted">
          {note.scope === 'chapter' &&
            note.chapterIndex !== null &&
            `${formatChapterNumber(note.chapterIndex)} · `}
          {formatDate(note.updatedAt)}
        </p>
      </div>
      <div className={styles.actions}>
        <IconButton label="Edit note" icon={Pencil} onClick={openEditor} />
        <IconButton label="Delete note" icon={Trash2} onClick={removeNote} />
      </div>
    </div>
  );

  return (
    <NoteEditor
      saved={{
        storyId: note.storyId,
        versionId: null,
        noteId: note.id,
        target: getNoteTarget(note),
        body: note.body,
      }}
      renderClosed={renderNote}
    />
  );
}
