export { EpubError } from './errors';
export { MAX_FILE_BYTES } from './limits';
export { openEpub, type Epub, type ParsedEpub, type ParsedSection } from './open-epub';
export type { Outline } from './outline';
export type { EpubImage } from './sections/images';
export { resolveLink } from './sections/links';
export { openStoredEpub, type StoredEpub } from './stored-epub';
export { isIncompleteZip } from './zip/central-directory';
