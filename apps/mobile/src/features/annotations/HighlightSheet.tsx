import { recolorHighlight } from '@tuckleaf/core/annotations';
import type { HighlightColor } from '@tuckleaf/domain';
import type { AnnotatedHighlight, Annotations } from '@tuckleaf/domain/reading';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';
import { Copy, NotebookPen, Share2, Trash2 } from 'lucide-react-native';
import { View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { Sheet, type SheetProps } from '../../components/Sheet';
import { ColorSwatches } from './ColorSwatches';
import { HighlightQuote } from './HighlightQuote';
import { NoteCard } from './NoteCard';
import { useAnnotationDeletion } from './useAnnotationDeletion';
import { useAnnotationEditor } from './useAnnotationEditor';
import { useCopyText } from './useCopyText';
import { useShareQuote } from './useShareQuote';

interface HighlightSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'onClosed'> {
  highlightId: string | null;
  annotations: Annotations;
}

export function HighlightSheet({
  highlightId,
  annotations,
  isOpen,
  ...props
}: HighlightSheetProps) {
  const highlight = annotations.highlights.find(({ id }) => id === highlightId);
  const notes = annotations.notes.filter((note) => note.highlightId === highlightId);
  return (
    <Sheet {...props} isOpen={isOpen && highlight !== undefined} title="Highlight">
      {highlight && <HighlightActions highlight={highlight} notes={notes} onDone={props.onClose} />}
    </Sheet>
  );
}

function HighlightActions({
  highlight,
  notes,
  onDone,
}: AnnotatedHighlight & { onDone: () => void }) {
  const { id: highlightId, storyId, quote, color, orphaned } = highlight;
  const { addNote } = useAnnotationEditor();
  const copyText = useCopyText();
  const shareQuote = useShareQuote();
  const deleteAnnotation = useAnnotationDeletion(storyId);
  const recolor = useLocalMutation((core, next: HighlightColor) =>
    recolorHighlight(core, highlightId, next),
  );

  return (
    <>
      {/* This is the only place where an orphan's whole quote can be read. */}
      <HighlightQuote quote={quote} color={color} lineCount={orphaned ? undefined : 4} />
      <ColorSwatches value={color} onSelect={recolor.mutate} />
      {notes.map((note) => (
        <NoteCard key={note.id} note={note} />
      ))}
      <View>
        {notes.length === 0 && (
          <ListRow
            label="Add note"
            icon={NotebookPen}
            accessory={null}
            onPress={() => addNote({ scope: 'highlight', highlightId })}
          />
        )}
        <ListRow
          label="Copy"
          icon={Copy}
          accessory={null}
          onPress={() => {
            copyText(quote);
            onDone();
          }}
        />
        {/* The sheet stays open: iOS presents the share sheet on it, and would dismiss both. */}
        <ListRow
          label="Share quote"
          icon={Share2}
          accessory={null}
          onPress={() => shareQuote(highlight)}
        />
        <ListRow
          label="Delete highlight"
          icon={Trash2}
          tone="error"
          accessory={null}
          onPress={() => {
            deleteAnnotation({ highlightId });
            onDone();
          }}
        />
      </View>
    </>
  );
}
