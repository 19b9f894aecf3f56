export { hashText } from './hash';
export { extractText, prepareHtml } from './prepare-html';
export { countWords } from './words';
