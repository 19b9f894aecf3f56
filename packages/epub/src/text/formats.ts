import type { Attributes } from './tokens';

/** Maps a CSS property to the `data-format` tokens of its value; `''` resets the property. */
export type Format = Record<string, string>;

/** A selector of the form `tag`, `.class`, `tag.class` or `#id`, and its format. */
export type FormatRule = [selector: string, format: Format];

/** Returns the `data-format` tokens of an element, separated by spaces. */
export type FormatResolver = (name: string, attributes: Attributes) => string;

type TokenPatterns = Record<string, RegExp>;

/** The only CSS that reaches the Reader: for each property, the values that give each token. */
const TOKEN_PATTERNS = new Map<string, TokenPatterns>([
  ['font-style', { italic: /\b(?:italic|oblique)\b/, upright: /^normal$/ }],
  ['font-weight', { bold: /\b(?:bold|bolder|[6-9]00)\b/, regular: /^(?:normal|[1-4]00)$/ }],
  ['font-variant', { 'small-caps': /\bsmall-caps\b/ }],
  ['text-decoration', { strike: /\bline-through\b/, underline: /\bunderline\b/ }],
  ['text-align', { left: /^(?:left|justify)$/, center: /center$/, right: /^(?:right|end)$/ }],
]);

const PROPERTY_ALIASES = new Map([
  ['font', ['font-style', 'font-weight', 'font-variant']],
  ['font-variant-caps', ['font-variant']],
  ['text-decoration-line', ['text-decoration']],
]);

/** Every supported property contains one of these. Most declarations contain neither. */
const SUPPORTED_PROPERTY_PATTERN = /font|text-/;

/** Calibre repeats an element's default style in a class. */
const DEFAULT_TOKENS_BY_NAME = new Map([
  ['em', 'italic'],
  ['i', 'italic'],
  ['strong', 'bold'],
  ['b', 'bold'],
]);

/** On these elements, `align` positions the element and not its text. */
const SELF_ALIGNING_NAMES = new Set(['table', 'img', 'hr']);

export function parseDeclarations(declarations: string): Format {
  const format: Format = {};
  for (const declaration of declarations.toLowerCase().split(';')) {
    if (!SUPPORTED_PROPERTY_PATTERN.test(declaration)) continue;
    const [name = '', value = ''] = declaration.split(/[:!]/, 2).map((part) => part.trim());
    for (const property of PROPERTY_ALIASES.get(name) ?? [name]) {
      const patterns = TOKEN_PATTERNS.get(property);
      if (!patterns) continue;
      const tokens = Object.keys(patterns).filter((token) => patterns[token]?.test(value));
      format[property] = tokens.join(' ');
    }
  }
  return format;
}

/** Applies `rules`, which are in source order, with the precedence of the CSS cascade. */
export function createFormatResolver(rules: readonly FormatRule[]): FormatResolver {
  const formatsBySelector = new Map<string, Format>();
  for (const [selector, format] of rules) {
    formatsBySelector.set(selector, { ...formatsBySelector.get(selector), ...format });
  }

  function computeTokens(name: string, { class: classList, id, style, align }: Attributes): string {
    const classSelectors = (classList ?? '').split(/\s+/).map((className) => `.${className}`);
    const qualifiedSelectors = classSelectors.map((selector) => name + selector);
    const alignment = name === 'center' ? name : align;
    const format =
      alignment && !SELF_ALIGNING_NAMES.has(name)
        ? parseDeclarations(`text-align:${alignment}`)
        : {};
    for (const selector of [name, ...classSelectors, ...qualifiedSelectors, `#${id ?? ''}`]) {
      Object.assign(format, formatsBySelector.get(selector));
    }
    if (style) Object.assign(format, parseDeclarations(style));

    const defaultToken = DEFAULT_TOKENS_BY_NAME.get(name);
    return Object.values(format)
      .filter((tokens) => tokens !== '' && tokens !== defaultToken)
      .join(' ');
  }

  const cache = new Map<string, string>();
  return (name, attributes) => {
    const { class: classList, id, style, align } = attributes;
    if (style || align || (id && formatsBySelector.has(`#${id}`))) {
      return computeTokens(name, attributes);
    }
    const key = classList ? `${name} ${classList}` : name;
    let tokens = cache.get(key);
    if (tokens === undefined) {
      tokens = computeTokens(name, attributes);
      cache.set(key, tokens);
    }
    return tokens;
  };
}
