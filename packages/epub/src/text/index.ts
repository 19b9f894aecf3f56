export { extractText, prepareHtml } from './prepare-html';
export { collapseWhitespace } from './whitespace';
export { countWords } from './words';
