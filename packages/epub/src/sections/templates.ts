import type { TemplateName } from '../outline';
import { HEADING_TAGS } from '../text/elements';
import { hasClass, type RoleClassifier } from '../text/roles';
import type { Attributes } from '../text/tokens';

const MAX_HEADING_COUNT = 3;
const FANFICFARE_NOTES_CLASSES = ['fff_chapter_notes', 'fff_head_notes', 'fff_foot_notes'];
const LANDMARK_HEADING_PATTERN = /<h3 class="landmark heading" id="work">[^<]*<\/h3>/;

/** The first heading names the chapter. Any later one is the author's. */
const getTitledRole: RoleClassifier = ({ name, isBeforeText, isBeforeTitle }) =>
  isBeforeText && isBeforeTitle && HEADING_TAGS.has(name) ? 'title' : null;

/** The headings before the text are the chapter's number, title and subtitle. */
function createGenericClassifier(): RoleClassifier {
  let headingCount = 0;

  return (element) => {
    if (!element.isBeforeText || !HEADING_TAGS.has(element.name)) return null;
    headingCount += 1;
    return getTitledRole(element) ?? (headingCount <= MAX_HEADING_COUNT ? 'heading' : null);
  };
}

const getFanFicFareRole: RoleClassifier = (element) => {
  const { name, attributes, parentAttributes } = element;
  if (FANFICFARE_NOTES_CLASSES.some((className) => hasClass(parentAttributes, className))) {
    return name === 'b' ? 'notes-label' : 'notes';
  }
  return name === 'div' && hasClass(attributes, 'userstuff') ? 'story' : getTitledRole(element);
};

/** Downloaders copy a chapter from the work's web page, whole or in pieces. */
const getWorkPageRole: RoleClassifier = (element) => {
  const { name, attributes, parentAttributes } = element;
  if (hasClass(parentAttributes, 'notes') || hasClass(parentAttributes, 'summary')) {
    return HEADING_TAGS.has(name) ? 'notes-label' : 'notes';
  }
  if (name === 'h4' && hasClass(attributes, 'byline')) return 'heading';
  // Before 2020, FanFicFare put the notes beside the story text, in no container of their own.
  if (hasClass(parentAttributes, 'story')) {
    if (name === 'b') return 'notes-label';
    if (name === 'blockquote' || name === 'ul' || hasClass(attributes, 'children')) return 'notes';
  }
  return getFanFicFareRole(element);
};

/** Removes the web page's invisible "Chapter Text" heading, which is inside the story text. */
export function removeLandmarkHeading(template: TemplateName, source: string): string {
  return template === 'work-page' ? source.replace(LANDMARK_HEADING_PATTERN, '') : source;
}

/** Calibre merges classes that have the same style, as these two can. */
export function isChapterByline(attributes: Attributes): boolean {
  return hasClass(attributes, 'byline') || hasClass(attributes, 'message');
}

/** Calibre renames the classes of the blocks that hold notes, so they are found by structure. */
function createArchiveClassifier(): RoleClassifier {
  let notesParentAttributes: Attributes | null = null;

  return ({ name, attributes, parentAttributes, isBeforeText, isBeforeTitle }) => {
    // The heading had no class before October 2011, and loses it to an `h2` in the work's notes.
    const isTocHeading = hasClass(attributes, 'toc-heading');
    const isFirstContent = isBeforeText && isBeforeTitle;
    if (name === 'h2' && (isFirstContent || isTocHeading || hasClass(attributes, 'heading'))) {
      if (!isTocHeading) notesParentAttributes = parentAttributes;
      return isBeforeTitle ? 'title' : 'heading';
    }
    if (name === 'div' && attributes.id !== 'chapters' && hasClass(attributes, 'userstuff')) {
      return 'story';
    }
    // Calibre starts a new document at a heading, even one inside a note.
    if (name === 'blockquote' && hasClass(attributes, 'userstuff')) {
      notesParentAttributes = parentAttributes;
    }
    if (parentAttributes === notesParentAttributes || parentAttributes.id?.startsWith('endnotes')) {
      if (name !== 'p') return 'notes';
      return isChapterByline(attributes) ? 'heading' : 'notes-label';
    }
    return null;
  };
}

/** Returns a classifier for one document of a section. */
export function createRoleClassifier(template: TemplateName): RoleClassifier {
  switch (template) {
    case 'archive':
      return createArchiveClassifier();
    case 'fanficfare':
      return getFanFicFareRole;
    case 'work-page':
      return getWorkPageRole;
    case 'titled':
      return getTitledRole;
    case 'generic':
      return createGenericClassifier();
  }
}
