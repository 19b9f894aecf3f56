export interface PageChapter {
  /** The index among the posted chapters, as in the work's EPUB. */
  chapterIndex: number;
  /** Contains the chapter's text, without its heading and notes. */
  element: Element;
}

/** The archive's own anchor at the start of a chapter's text. */
export const CHAPTER_TEXT_FRAGMENT = '#work';

const TEXT_SELECTOR = '#chapters > .userstuff, #chapters > .chapter:not(.draft) > .userstuff';

function listMenuOptions(page: Document): HTMLOptionElement[] {
  return [...page.querySelectorAll<HTMLOptionElement>('#selected_id > option')];
}

/** Returns the posted chapters on `page`. Their printed numbers can skip, so only order counts. */
export function readChapters(page: Document, chaptersPublished: number): PageChapter[] {
  const options = listMenuOptions(page);
  // `defaultSelected` is the attribute, which stays the same when the user touches the menu.
  const firstIndex = Math.max(
    options.findIndex((option) => option.defaultSelected),
    0,
  );
  // A creator's menu also lists drafts, and any of them could precede this chapter.
  if (firstIndex > 0 && options.length > chaptersPublished) return [];

  return [...page.querySelectorAll(TEXT_SELECTOR)].map((element, index) => ({
    chapterIndex: firstIndex + index,
    element,
  }));
}

/** Returns the path to the text of a chapter in the chapter menu, or `null` if it is not listed. */
export function findChapterPath(
  page: Document,
  workId: string,
  chapterIndex: number,
): string | null {
  const chapterId = listMenuOptions(page)[chapterIndex]?.value;
  if (chapterId === undefined) return null;
  return `/works/${workId}/chapters/${encodeURIComponent(chapterId)}${CHAPTER_TEXT_FRAGMENT}`;
}
