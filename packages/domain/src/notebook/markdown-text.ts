/** Inline syntax of CommonMark and of common extensions: tables, maths, marks and comments. */
const INLINE_SYNTAX = /[\\`*_[\]<>&#|~$]|=(?==)|%(?=%)/g;
/** A bare address becomes a link, in which a backslash is no longer an escape. */
const AUTOLINK_SYNTAX = /@|:(?=\/\/)|(?<=www)\./gi;

function escapeInlineSyntax(text: string): string {
  return text.replace(INLINE_SYNTAX, '\\$&').replace(AUTOLINK_SYNTAX, '\\$&');
}

/** Also escapes what starts a list, a rule, a heading's underline, a table or indented code. */
function escapeLine(line: string): string {
  return escapeInlineSyntax(line.trimEnd())
    .replace(/^[-+=:]/, '\\$&')
    .replace(/^(\d+)([.)])/, '$1\\$2')
    .replace(/^\s/, (whitespace) => `&#${whitespace.charCodeAt(0)};`);
}

/** Returns Markdown that displays `text` literally, on one line. */
export function escapeSingleLine(text: string): string {
  return escapeInlineSyntax(text.replace(/\s+/g, ' ').trim());
}

/** Returns Markdown that displays `text` literally, with its paragraphs and line breaks. */
export function escapeParagraphs(text: string): string {
  return text
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map(escapeLine)
    .join('\n')
    .trim()
    .replace(/\n+/g, (newlines) => (newlines.length === 1 ? '  \n' : '\n\n'));
}

/** Each line of a story's text is a paragraph. */
export function formatBlockQuote(text: string): string {
  return escapeParagraphs(text.replaceAll('\n', '\n\n')).replace(/^/gm, '> ');
}
