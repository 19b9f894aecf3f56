import type { AnnotatedHighlight } from '@tuckleaf/domain/reading';
import { COLOR_LABELS, formatChapterNumber } from '@tuckleaf/state/annotations/annotation-text';
import { HIGHLIGHT_UNDERLINES } from '@tuckleaf/theme';

import styles from './Annotations.module.css';
import { NewNote } from './NewNote';
import { NoteItem } from './NoteItem';

export function HighlightCard({ highlight, notes }: AnnotatedHighlight) {
  const { id, storyId, quote, color, chapterIndex } = highlight;
  return (
    <div className="card stack">
      <figure className={styles.text}>
        <blockquote dir="auto" className={styles.quote}>
          <mark
            style={{
              background: `var(--highlight-${color})`,
              textDecorationStyle: HIGHLIGHT_UNDERLINES[color],
            }}
          >
            {quote}
          </mark>
        </blockquote>
        <figcaption className="text-small text-muted">
          {formatChapterNumber(chapterIndex)} · {COLOR_LABELS[color]}
        </figcaption>
      </figure>
      {notes.map((note) => (
        <div key={note.id} className={styles.attachedNote}>
          <NoteItem note={note} />
        </div>
      ))}
      <NewNote
        storyId={storyId}
        target={{ scope: 'highlight', highlightId: id }}
        label="Add note"
        isOffered={notes.length === 0}
      />
    </div>
  );
}
