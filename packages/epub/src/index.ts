export { EpubError, type EpubErrorCode } from './errors';
export { MAX_FILE_BYTES } from './limits';
export {
  openEpub,
  type Epub,
  type HashedSection,
  type ParsedEpub,
  type ParsedSection,
} from './open-epub';
export type { LinkTarget, Outline } from './outline';
export { resolveLink } from './sections/links';
export { openStoredEpub, type EpubImage, type StoredEpub } from './stored-epub';
