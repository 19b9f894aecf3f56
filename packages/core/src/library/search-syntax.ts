import { tokenizeSearchText } from '@tuckleaf/domain/filters';

/** The most tokens between the two names of a ship, as from `ann` to `ray` in `Ann Lee/Bo Ray`. */
const SHIP_DISTANCE = 3;
/** Padding tokens that keep a phrase or a ship from matching across two fields. */
const FIELD_SEPARATOR = ` ${'\u{e000} '.repeat(SHIP_DISTANCE)}`;
/** Two names around one slash. A one-letter name is a category such as `F/M`, matched as typed. */
const SHIP_TERM = /^([^/ ]{2,}) \/ ([^/ ]*)$/;

/** Returns the text to index for the separate `fields` of one story. */
export function buildSearchDocument(fields: readonly string[]): string {
  return fields.map(tokenizeSearchText).join(FIELD_SEPARATOR);
}

function buildPrefixPhrase(tokens: string): string {
  return `"${tokens.replaceAll('"', '""')}"*`;
}

function buildTermExpression(tokens: string): string {
  const [, firstName, secondName] = SHIP_TERM.exec(tokens) ?? [];
  if (firstName === undefined) return buildPrefixPhrase(tokens);
  const phrases = secondName ? [firstName, '/', secondName] : [firstName, '/'];
  return `NEAR(${phrases.map(buildPrefixPhrase).join(' ')}, ${SHIP_DISTANCE})`;
}

/** Returns an FTS5 expression for each whitespace-separated term, quoted so that none is an operator. */
export function listMatchTerms(searchText: string): string[] {
  const terms = searchText
    .split(/\s+/)
    .map(tokenizeSearchText)
    .filter((tokens) => tokens.trim() !== '');
  return [...new Set(terms)].map(buildTermExpression);
}

/** Builds the FTS5 expression that requires every term of `searchText`; `null` if it has none. */
export function buildMatchExpression(searchText: string): string | null {
  return listMatchTerms(searchText).join(' ') || null;
}
