import type { RecordContext } from '@tuckleaf/core';
import { listHighlights, listNotes } from '@tuckleaf/core/annotations';
import type { Note } from '@tuckleaf/domain';
import { formatNumber } from '@tuckleaf/domain/format';
import { groupAnnotations, type Annotations } from '@tuckleaf/domain/reading';
import {
  useStoryDrafts,
  getDraftKey,
  type NoteDraft,
} from '@tuckleaf/state/annotations/useNoteDrafts';
import type { StoryDetails } from '@tuckleaf/state/library/useStoryDetails';
import { useLocalQuery } from '@tuckleaf/state/useLocalQuery';
import { Button } from '@tuckleaf/web-ui';
import { useState } from 'react';

import { ErrorState } from '../../components/ErrorState';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { HighlightCard } from './HighlightCard';
import { NewChapterNote, NewNote } from './NewNote';
import { NoteEditor } from './NoteEditor';
import { NoteItem } from './NoteItem';

const HIGHLIGHTS_PER_STEP = 50;

async function loadAnnotations({ database }: RecordContext, storyId: string): Promise<Annotations> {
  const [highlights, notes] = await Promise.all([
    listHighlights(database, [storyId]),
    listNotes(database, [storyId]),
  ]);
  return { highlights, notes };
}

/** Whether the note or the highlight that `draft` belongs to has been deleted. */
function isDetached({ noteId, target }: NoteDraft, { highlights, notes }: Annotations): boolean {
  if (noteId !== null) return !notes.some((note) => note.id === noteId);
  return target.scope === 'highlight' && !highlights.some(({ id }) => id === target.highlightId);
}

const renderNotes = (notes: Note[]) =>
  notes.map((note) => (
    <div key={note.id} className="card">
      <NoteItem note={note} />
    </div>
  ));

export function AnnotationList({ story }: { story: StoryDetails }) {
  // The buttons of a story outside sync are disabled, including the one that shows more.
  const [highlightLimit, setHighlightLimit] = useState(
    story.syncEnabled ? HIGHLIGHTS_PER_STEP : Infinity,
  );
  const drafts = useStoryDrafts(story.id);
  const {
    data: annotations,
    isError,
    refetch,
  } = useLocalQuery({
    queryKey: ['annotations', story.id],
    topics: ['annotations'],
    queryFn: (core) => loadAnnotations(core, story.id),
    gcTime: 0,
  });
  if (isError) return <ErrorState title="Couldn't load your notes" onRetry={refetch} />;
  if (!annotations) return <Skeleton label="Loading notes" />;

  const groups = groupAnnotations(annotations);
  // Without the story's text, no highlight is placed, so none is set apart as an orphan.
  const highlights = [...groups.highlights, ...groups.orphanedHighlights];
  const detachedDrafts = drafts.filter((draft) => isDetached(draft, annotations));

  return (
    <>
      {detachedDrafts.length > 0 && (
        <Section title="Not saved yet" level={3}>
          {detachedDrafts.map((draft) => (
            <NoteEditor key={getDraftKey(draft)} saved={{ ...draft, body: '' }} />
          ))}
        </Section>
      )}
      <Section title="Story note" level={3}>
        {renderNotes(groups.storyNotes)}
        <NewNote
          storyId={story.id}
          target={{ scope: 'story' }}
          label="Add story note"
          isOffered={groups.storyNotes.length === 0}
        />
      </Section>
      <Section title="Chapter notes" level={3}>
        {renderNotes(groups.chapterNotes)}
        <NewChapterNote story={story} drafts={drafts} />
      </Section>
      {groups.orphanedNotes.length > 0 && (
        <Section title="Notes on deleted highlights" level={3}>
          {renderNotes(groups.orphanedNotes)}
        </Section>
      )}
      <Section
        title={
          highlights.length > 0 ? `Highlights · ${formatNumber(highlights.length)}` : 'Highlights'
        }
        level={3}
      >
        {highlights.length === 0 && (
          <p className="text-small text-muted">
            Passages that you highlight in the Tuckleaf app appear here.
          </p>
        )}
        {highlights.slice(0, highlightLimit).map((entry) => (
          <HighlightCard key={entry.highlight.id} {...entry} />
        ))}
        {highlights.length > highlightLimit && (
          <Button
            variant="secondary"
            size="compact"
            onClick={() => setHighlightLimit(highlightLimit + HIGHLIGHTS_PER_STEP)}
          >
            Show more highlights
          </Button>
        )}
      </Section>
    </>
  );
}
