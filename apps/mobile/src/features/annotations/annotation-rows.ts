import type { Note, TextRange } from '@tuckleaf/domain';
import { formatNumber } from '@tuckleaf/domain/format';
import type { AnnotatedHighlight, AnnotationGroups, NoteTarget } from '@tuckleaf/domain/reading';
import { formatChapterNumber } from '@tuckleaf/state/annotations/annotation-text';
import { getDraftKey, type NoteDraft } from '@tuckleaf/state/annotations/useNoteDrafts';

/** `range` is the passage that the row opens, or `null` if it has none on this device. */
export type AnnotationRow = { key: string } & (
  | { type: 'heading'; title: string; description?: string }
  | { type: 'addNote'; target: NoteTarget }
  | { type: 'draft'; draft: NoteDraft }
  | { type: 'note'; note: Note; caption: string; range: TextRange | null }
  | { type: 'highlight'; entry: AnnotatedHighlight; caption: string; range: TextRange | null }
);

export interface RowOptions {
  drafts: readonly NoteDraft[];
  /** Without a file nothing has been placed yet, so no highlight counts as an orphan. */
  hasFile: boolean;
  /** The chapter that a new chapter note is offered for. */
  chapterIndex: number | null;
  maxRowsPerGroup?: number;
}

const ORPHANS_DESCRIPTION =
  "These aren't in this version of the story. They are kept, and tried again after each update.";

export function createNoteRow(note: Note, hasFile: boolean): AnnotationRow {
  const row = { type: 'note', key: note.id, note, range: null } as const;
  const { scope, chapterIndex, orphaned } = note;
  if (scope === 'highlight') return { ...row, caption: 'Its highlight was deleted' };
  if (chapterIndex === null) return { ...row, caption: '' };
  const caption = formatChapterNumber(chapterIndex);
  if (orphaned) return { ...row, caption: `Was in ${caption}` };
  return {
    ...row,
    caption,
    range: hasFile ? { chapterIndex, startOffset: 0, endOffset: 0 } : null,
  };
}

export function createHighlightRow(entry: AnnotatedHighlight, hasFile: boolean): AnnotationRow {
  const { id, chapterIndex, startOffset, endOffset, orphaned } = entry.highlight;
  const chapterLabel = formatChapterNumber(chapterIndex);
  return {
    type: 'highlight',
    key: id,
    entry,
    caption: hasFile && orphaned ? `Was in ${chapterLabel}` : chapterLabel,
    range: hasFile && !orphaned ? { chapterIndex, startOffset, endOffset } : null,
  };
}

/** Lays out a story's annotations as one flat list. `hiddenCount` is what the limit left out. */
export function buildAnnotationRows(
  groups: AnnotationGroups,
  { drafts, hasFile, chapterIndex, maxRowsPerGroup = Infinity }: RowOptions,
): { rows: AnnotationRow[]; hiddenCount: number } {
  let rows: AnnotationRow[] = [];
  let hiddenCount = 0;

  function addGroup(title: string, groupRows: AnnotationRow[], description?: string) {
    if (groupRows.length === 0 && !description) return;
    rows = rows.concat(
      { type: 'heading', key: title, title, description },
      groupRows.slice(0, maxRowsPerGroup),
    );
    hiddenCount += Math.max(groupRows.length - maxRowsPerGroup, 0);
  }
  const toNoteRows = (notes: Note[]) => notes.map((note) => createNoteRow(note, hasFile));
  const toHighlightRows = (entries: AnnotatedHighlight[]) =>
    entries.map((entry) => createHighlightRow(entry, hasFile));
  const toAddRow = (target: NoteTarget): AnnotationRow => ({
    type: 'addNote',
    key: target.scope,
    target,
  });

  addGroup(
    'Not saved yet',
    drafts.map((draft) => ({ type: 'draft', key: getDraftKey(draft), draft })),
  );

  const storyRows = toNoteRows(groups.storyNotes);
  addGroup('Story note', storyRows.length > 0 ? storyRows : [toAddRow({ scope: 'story' })]);

  const addRows = chapterIndex === null ? [] : [toAddRow({ scope: 'chapter', chapterIndex })];
  addGroup('Chapter notes', [...addRows, ...toNoteRows(groups.chapterNotes)]);

  const orphanedHighlightRows = toHighlightRows(groups.orphanedHighlights);
  const orphanRows = [
    ...(hasFile ? orphanedHighlightRows : []),
    ...toNoteRows(groups.orphanedNotes),
  ];
  // Before the highlights, where a thousand rows cannot hide them.
  if (orphanRows.length > 0) addGroup("Couldn't place", orphanRows, ORPHANS_DESCRIPTION);

  const highlightRows = [
    ...toHighlightRows(groups.highlights),
    ...(hasFile ? [] : orphanedHighlightRows),
  ];
  if (highlightRows.length > 0) {
    addGroup(`Highlights · ${formatNumber(highlightRows.length)}`, highlightRows);
  } else addGroup('Highlights', [], 'Select text as you read to highlight it.');

  return { rows, hiddenCount };
}
