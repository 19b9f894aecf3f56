import type { Highlight, Note } from '../annotations';

export interface Annotations {
  highlights: Highlight[];
  notes: Note[];
}

export interface AnnotatedHighlight {
  highlight: Highlight;
  notes: Note[];
}

/** Each highlight and each note is in exactly one group. */
export interface AnnotationGroups {
  storyNotes: Note[];
  chapterNotes: Note[];
  highlights: AnnotatedHighlight[];
  orphanedHighlights: AnnotatedHighlight[];
  /** Notes whose chapter or highlight no longer exists. */
  orphanedNotes: Note[];
}

/** Groups one story's annotations, and keeps their order within each group. */
export function groupAnnotations({ highlights, notes }: Annotations): AnnotationGroups {
  const entries = highlights.map((highlight): AnnotatedHighlight => ({ highlight, notes: [] }));
  const entriesById = new Map(entries.map((entry) => [entry.highlight.id, entry]));
  const groups: AnnotationGroups = {
    storyNotes: [],
    chapterNotes: [],
    highlights: entries.filter(({ highlight }) => !highlight.orphaned),
    orphanedHighlights: entries.filter(({ highlight }) => highlight.orphaned),
    orphanedNotes: [],
  };

  function getGroup({ scope, highlightId, orphaned }: Note): Note[] {
    if (scope === 'story') return groups.storyNotes;
    if (scope === 'chapter') return orphaned ? groups.orphanedNotes : groups.chapterNotes;
    return entriesById.get(highlightId ?? '')?.notes ?? groups.orphanedNotes;
  }

  for (const note of notes) getGroup(note).push(note);
  return groups;
}
