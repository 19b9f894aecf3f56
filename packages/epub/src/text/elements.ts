/** How a source element is converted. `tag` is the name of the element that replaces it. */
interface ElementRule {
  kind: 'block' | 'inline' | 'line-break' | 'separator' | 'image' | 'hidden' | 'ignored';
  tag: string;
}

function defineRules(kind: ElementRule['kind'], names: string, tag?: string) {
  return names.split(' ').map((name): [string, ElementRule] => [name, { kind, tag: tag ?? name }]);
}

const RULES_BY_NAME = new Map([
  ...defineRules('block', 'p div h1 h2 h3 h4 h5 h6 blockquote pre ul ol li dl dt dd'),
  ...defineRules('block', 'figure figcaption details summary'),
  ...defineRules('block', 'table caption thead tbody tfoot tr td th'),
  ...defineRules('block', 'address article aside body center fieldset footer form', 'div'),
  ...defineRules('block', 'header hgroup legend main nav section', 'div'),
  ...defineRules('block', 'dir menu', 'ul'),
  ...defineRules('block', 'listing plaintext xmp', 'pre'),
  ...defineRules('inline', 'a span em i strong b u s del ins sub sup small mark'),
  ...defineRules('inline', 'code kbd samp var cite q abbr ruby rt rp bdi bdo'),
  ...defineRules('inline', 'strike', 's'),
  ...defineRules('inline', 'tt', 'code'),
  ...defineRules('inline', 'dfn', 'i'),
  ...defineRules('line-break', 'br'),
  ...defineRules('separator', 'hr'),
  ...defineRules('image', 'img image svg:image', 'img'),
  // The content of a hidden element is removed. An ignored tag leaves no trace and has no content.
  ...defineRules('hidden', 'script style title template iframe noembed noframes', ''),
  ...defineRules('hidden', 'select textarea datalist annotation annotation-xml desc defs', ''),
  ...defineRules('ignored', 'html head meta link base basefont col colgroup area embed frame', ''),
  ...defineRules('ignored', 'input param source track wbr', ''),
]);

const UNKNOWN_ELEMENT_RULE: ElementRule = { kind: 'inline', tag: 'span' };

/** The allow-list: no name but those of `RULES_BY_NAME` reaches the output. */
export function getElementRule(name: string): ElementRule {
  return RULES_BY_NAME.get(name) ?? UNKNOWN_ELEMENT_RULE;
}

export const HEADING_TAGS: ReadonlySet<string> = new Set(['h1', 'h2', 'h3', 'h4', 'h5', 'h6']);

/** The permitted parents of each part of a table. The first is implied when none is open. */
export const TABLE_PART_PARENTS: ReadonlyMap<string, readonly [string, ...string[]]> = new Map([
  ['caption', ['table']],
  ['thead', ['table']],
  ['tbody', ['table']],
  ['tfoot', ['table']],
  ['tr', ['tbody', 'thead', 'tfoot']],
  ['td', ['tr']],
  ['th', ['tr']],
]);

/** An HTML parser moves any content of these elements, other than table parts, before the table. */
export const TABLE_STRUCTURE_TAGS: ReadonlySet<string> = new Set(
  [...TABLE_PART_PARENTS.values()].flat(),
);

/** The open list items that the start tag of each list item closes. */
export const SIBLING_ITEM_TAGS: ReadonlyMap<string, readonly string[]> = new Map([
  ['li', ['li']],
  ['dt', ['dt', 'dd']],
  ['dd', ['dt', 'dd']],
]);
