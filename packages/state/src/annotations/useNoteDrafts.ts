import { noteTargetSchema } from '@tuckleaf/domain/reading';
import { useMemo } from 'react';
import { z } from 'zod';

import { definePreference } from '../preference-store';
import { PreferenceProvider, usePreference } from '../usePreference';
import { useRequiredContext } from '../useRequiredContext';

const noteDraftSchema = z.object({
  storyId: z.string(),
  /** The version that a chapter `target` refers to. */
  versionId: z.string().nullable(),
  noteId: z.string().nullable(),
  target: noteTargetSchema,
  body: z.string(),
  /** The saved body when the draft was started. */
  baseBody: z.string().optional(),
});

/** A note as it is in the editor. */
export type NoteDraft = z.infer<typeof noteDraftSchema>;

export const NOTE_DRAFTS_PREFERENCE = definePreference(
  'noteDrafts',
  z.record(z.string(), noteDraftSchema),
  {},
);

export function getDraftKey({ storyId, versionId, noteId, target }: NoteDraft): string {
  if (noteId !== null) return `note:${noteId}`;
  switch (target.scope) {
    case 'story':
      return `story:${storyId}`;
    case 'chapter':
      return `chapter:${versionId ?? storyId}:${target.chapterIndex}`;
    case 'highlight':
      return `highlight:${target.highlightId}`;
  }
}

export function useStoryDrafts(storyId: string): NoteDraft[] {
  const [drafts] = usePreference(NOTE_DRAFTS_PREFERENCE);
  return useMemo(
    () => Object.values(drafts).filter((draft) => draft.storyId === storyId),
    [drafts, storyId],
  );
}

/** Drafts are written synchronously, so the app can be closed after any keystroke. */
export function useDraftStore() {
  const store = useRequiredContext(PreferenceProvider, 'PreferenceProvider');
  const getDrafts = () => store.getValue(NOTE_DRAFTS_PREFERENCE);
  return {
    findDraft: (draft: NoteDraft): NoteDraft | undefined => getDrafts()[getDraftKey(draft)],
    saveDraft(draft: NoteDraft): void {
      store.setValue(NOTE_DRAFTS_PREFERENCE, { ...getDrafts(), [getDraftKey(draft)]: draft });
    },
    removeDraft(draft: NoteDraft): void {
      const { [getDraftKey(draft)]: _removedDraft, ...otherDrafts } = getDrafts();
      store.setValue(NOTE_DRAFTS_PREFERENCE, otherDrafts);
    },
    /** Returns the removed drafts, so that Undo can save them again. */
    removeStoryDrafts(storyIds: readonly string[]): NoteDraft[] {
      const entries = Object.entries(getDrafts());
      const isRemoved = (draft: NoteDraft) => storyIds.includes(draft.storyId);
      const keptEntries = entries.filter(([, draft]) => !isRemoved(draft));
      store.setValue(NOTE_DRAFTS_PREFERENCE, Object.fromEntries(keptEntries));
      return entries.map(([, draft]) => draft).filter(isRemoved);
    },
  };
}
