import type { Attributes } from './tokens';

/**
 * The function of an element in a layout's template.
 *
 * - `title`: the heading that names the section.
 * - `heading`: another line of the heading, such as a byline.
 * - `notes-label`: starts author's notes, which last until the next label or the parent's end.
 * - `notes`: belongs to author's notes, and starts them if no label did.
 * - `story`: contains the author's markup, in which no element has a role.
 * - `hidden`: is removed with its content.
 */
export type Role = 'title' | 'heading' | 'notes-label' | 'notes' | 'story' | 'hidden';

export interface TemplateElement {
  name: string;
  attributes: Attributes;
  /** The same object for all children of one element. */
  parentAttributes: Attributes;
  isBeforeText: boolean;
  isBeforeTitle: boolean;
}

export type RoleClassifier = (element: TemplateElement) => Role | null;

/** Whether the element has the class `className`, with or without a number appended by Calibre. */
export function hasClass(attributes: Attributes, className: string): boolean {
  const classList = attributes.class;
  if (!classList?.includes(className)) return false;
  return classList.split(/\s+/).some((name) => name.replace(/\d{1,6}$/, '') === className);
}
