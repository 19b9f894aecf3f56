import { isTag, Text, type AnyNode, type Document, type Element } from 'domhandler';
import { DomUtils } from 'htmlparser2';

import { findElements, getInlineText } from '../package/dom';

interface Field {
  /** In lower case, without the colon. */
  label: string;
  value: AnyNode[];
}

function isLabel(node: AnyNode): boolean {
  return isTag(node) && node.name === 'b' && getInlineText(node).endsWith(':');
}

function hasParentNamed({ parent }: Element, name: string): boolean {
  return parent !== null && isTag(parent) && parent.name === name;
}

/** The value is the next cell of a table row, or else the nodes up to the next label. */
function readValue(label: Element): AnyNode[] {
  const cell = hasParentNamed(label, 'td') ? label.parent : null;
  const nextCell = cell && DomUtils.nextElementSibling(cell);
  if (nextCell) return [nextCell];
  const value: AnyNode[] = [];
  for (let node = label.next; node && !isLabel(node); node = node.next) value.push(node);
  return value;
}

/** Reads `<b>Label:</b> value` lines and table rows. */
function listBoldFields(tree: Document): Field[] {
  const labels = findElements(tree, 'b').filter(isLabel);
  // A label with another parent is part of the summary.
  return labels
    .filter((label) => label.parent === labels[0]?.parent || hasParentNamed(label, 'td'))
    .map((label) => ({
      label: getInlineText(label).slice(0, -1).toLowerCase(),
      value: readValue(label),
    }));
}

/** Reads the `<p>Label: value</p>` children of the body. */
function listParagraphFields(tree: Document): Field[] {
  return findElements(tree, 'p')
    .filter((paragraph) => hasParentNamed(paragraph, 'body'))
    .flatMap((paragraph) => {
      const [, label, value] = /^([\w ]+): (.+)$/.exec(getInlineText(paragraph)) ?? [];
      return label && value ? { label: label.toLowerCase(), value: [new Text(value)] } : [];
    });
}

/** Returns the labelled values of a title page in document order. Labels can repeat. */
export function listFields(tree: Document): Field[] {
  const paragraphFields = listParagraphFields(tree);
  const hasDateParagraph = paragraphFields.some(({ label }) => label === 'published');
  return hasDateParagraph ? paragraphFields : listBoldFields(tree);
}
