import type { TimeSlicer } from '@tuckleaf/domain';

import { EpubError } from '../errors';
import { getDirectory } from '../zip/paths';
import { ZipReader } from '../zip/zip-reader';
import { findElements } from './dom';
import { parseTree } from './parse-tree';

const CONTAINER_PATH_PATTERN = /(?:^|\/)META-INF\/container\.xml$/i;
const PACKAGE_MEDIA_TYPE = 'application/oebps-package+xml';
const FONT_OBFUSCATION_ALGORITHMS = [
  'http://www.idpf.org/2008/embedding',
  'http://ns.adobe.com/pdf/enc#RC',
];

/** The container is below the zip's root if the book's directory itself was zipped. */
function findContainerPath(zip: ZipReader): string | undefined {
  const paths = zip.listPaths().filter((path) => CONTAINER_PATH_PATTERN.test(path));
  return paths.sort((left, right) => left.length - right.length)[0];
}

/** Opens `bytes`, or the EPUB inside them if they are an ordinary zip of one EPUB file. */
export async function openContainer(bytes: Uint8Array, slicer: TimeSlicer): Promise<ZipReader> {
  const zip = await ZipReader.open(bytes, slicer);
  if (findContainerPath(zip) !== undefined) return zip;
  const [epubPath, ...otherPaths] = zip.listPaths().filter((path) => /\.epub$/i.test(path));
  if (epubPath === undefined || otherPaths.length > 0) return zip;
  return ZipReader.open(await zip.readBytes(epubPath, slicer), slicer);
}

async function assertNotEncrypted(
  zip: ZipReader,
  containerPath: string,
  slicer: TimeSlicer,
): Promise<void> {
  const reference = zip.resolveHref(containerPath, 'encryption.xml');
  if (!reference) return;
  const tree = await parseTree(await zip.readText(reference.path, slicer), slicer);
  for (const { attribs } of findElements(tree, 'encryptionmethod')) {
    const algorithm = attribs.algorithm?.trim() ?? '';
    if (!FONT_OBFUSCATION_ALGORITHMS.includes(algorithm)) {
      throw new EpubError('protected', `Content is encrypted with the algorithm "${algorithm}"`);
    }
  }
}

/** Returns the path of the first package document that the container lists. */
export async function findPackagePath(zip: ZipReader, slicer: TimeSlicer): Promise<string> {
  const containerPath = findContainerPath(zip);
  if (containerPath === undefined) {
    throw new EpubError('unreadable', 'The zip has no META-INF/container.xml');
  }
  await assertNotEncrypted(zip, containerPath, slicer);

  const tree = await parseTree(await zip.readText(containerPath, slicer), slicer);
  for (const { attribs } of findElements(tree, 'rootfile')) {
    const reference = zip.resolveHref(
      getDirectory(containerPath),
      `../${attribs['full-path'] ?? ''}`,
    );
    const isPackage = attribs['media-type'] === PACKAGE_MEDIA_TYPE;
    if (reference && (isPackage || /\.opf$/i.test(reference.path))) return reference.path;
  }
  throw new EpubError('unreadable', `${containerPath} lists no existing package document`);
}
