/** The synced fields of each record type. `isDeleted` is the tombstone, and Undo edits it again. */
interface SyncedFields {
  story: 'metadata' | 'status' | 'userRating' | 'lastOpenedAt' | 'isDeleted';
  /** `override` marks a position that the user chose over the furthest one. */
  progress: 'position' | 'override';
  highlight: 'anchor' | 'color' | 'isDeleted';
  note: 'target' | 'body' | 'isDeleted';
  personalTag: 'name' | 'isDeleted';
  /** The link between a story and a personal tag. Its id comes from `getStoryTagId`. */
  storyTag: 'isDeleted';
  session: 'session';
}

export type RecordType = keyof SyncedFields;

/** A local edit. `recordId` is the story id for `story` and `progress`. */
export type RecordEdit = {
  [Type in RecordType]: {
    recordType: Type;
    recordId: string;
    storyId: Type extends 'personalTag' ? null : string;
    fields: readonly SyncedFields[Type][];
  };
}[RecordType];

export function getStoryTagId(storyId: string, personalTagId: string): string {
  return `${storyId}:${personalTagId}`;
}

export function parseStoryTagId(storyTagId: string): { storyId: string; personalTagId: string } {
  const [storyId = '', personalTagId = ''] = storyTagId.split(':');
  return { storyId, personalTagId };
}
