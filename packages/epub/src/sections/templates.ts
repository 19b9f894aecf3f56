import type { TemplateName } from '../outline';
import { HEADING_TAGS } from '../text/elements';
import { hasClass, type RoleClassifier } from '../text/roles';
import type { Attributes } from '../text/tokenize';

const MAX_HEADING_COUNT = 3;
const FANFICFARE_NOTES_CLASSES = ['fff_chapter_notes', 'fff_head_notes', 'fff_foot_notes'];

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

/** Calibre merges classes that have the same style, as these two can. */
export function isChapterByline(attributes: Attributes): boolean {
  return hasClass(attributes, 'byline') || hasClass(attributes, 'message');
}

/** Calibre renames the classes of the blocks that hold notes, so they are found by structure. */
function createArchiveClassifier(): RoleClassifier {
  let notesParentAttributes: Attributes | null = null;

  return ({ name, attributes, parentAttributes, isBeforeTitle }) => {
    if (name === 'h2' && (hasClass(attributes, 'heading') || hasClass(attributes, 'toc-heading'))) {
      if (hasClass(attributes, 'heading')) notesParentAttributes = parentAttributes;
      return isBeforeTitle ? 'title' : 'heading';
    }
    if (name === 'div' && attributes.id !== 'chapters' && hasClass(attributes, 'userstuff')) {
      return 'story';
    }
    // Calibre starts a new document at a heading, even one inside a note.
    if (name === 'blockquote' && hasClass(attributes, 'userstuff'))
      notesParentAttributes = parentAttributes;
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
    case 'titled':
      return getTitledRole;
    case 'generic':
      return createGenericClassifier();
  }
}
