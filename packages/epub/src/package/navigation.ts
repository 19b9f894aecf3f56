import type { TimeSlicer } from '@tuckleaf/domain';
import { isTag, type Element } from 'domhandler';

import type { Reference } from '../zip/paths';
import type { ZipReader } from '../zip/zip-reader';
import { findElements, getInlineText } from './dom';
import { hasToken } from './opf';
import type { Landmark, PackageDocument } from './package-document';
import { parseTree } from './parse-tree';

export interface TocEntry extends Reference {
  title: string;
  hasChildren: boolean;
}

export interface Navigation {
  /** The entries of all levels of the table of contents, in document order. */
  tocEntries: TocEntry[];
  landmarks: Landmark[];
}

function findChild(parent: Element, localName: string): Element | undefined {
  return parent.children.filter(isTag).find(({ name }) => name.endsWith(localName));
}

async function readNcx(zip: ZipReader, path: string, slicer: TimeSlicer): Promise<TocEntry[]> {
  const tree = await parseTree(await zip.readText(path, slicer), slicer);
  const entries: TocEntry[] = [];
  for (const point of findElements(tree, 'navpoint')) {
    const reference = zip.resolveHref(path, findChild(point, 'content')?.attribs.src ?? '');
    const title = getInlineText(findChild(point, 'navlabel'));
    const hasChildren = findChild(point, 'navpoint') !== undefined;
    if (reference) entries.push({ ...reference, title, hasChildren });
    if (slicer.isExpired()) await slicer.yieldIfExpired();
  }
  return entries;
}

async function readNavigationDocument(
  zip: ZipReader,
  path: string,
  slicer: TimeSlicer,
): Promise<Navigation> {
  const lists = findElements(await parseTree(await zip.readText(path, slicer), slicer), 'nav');
  const listLinks = (type: string) =>
    lists
      .filter(({ attribs }) => hasToken(attribs['epub:type'] ?? 'toc', type))
      .flatMap((list) => findElements(list, 'a'));

  const tocEntries: TocEntry[] = [];
  for (const link of listLinks('toc')) {
    const reference = zip.resolveHref(path, link.attribs.href ?? '');
    const hasChildren =
      link.parent?.children.some((node) => isTag(node) && node.name === 'ol') ?? false;
    if (reference) tocEntries.push({ ...reference, title: getInlineText(link), hasChildren });
    if (slicer.isExpired()) await slicer.yieldIfExpired();
  }
  const landmarks = listLinks('landmarks').flatMap(({ attribs }) => {
    const reference = zip.resolveHref(path, attribs.href ?? '');
    return reference ? [{ ...reference, type: attribs['epub:type'] ?? '' }] : [];
  });
  return { tocEntries, landmarks };
}

/** Reads EPUB 3's navigation document and, where that has no entries, EPUB 2's NCX. */
export async function readNavigation(
  zip: ZipReader,
  { navigationPath, ncxPath, guide }: PackageDocument,
  slicer: TimeSlicer,
): Promise<Navigation> {
  const navigation: Navigation =
    navigationPath === null
      ? { tocEntries: [], landmarks: [] }
      : await readNavigationDocument(zip, navigationPath, slicer);
  if (navigation.tocEntries.length === 0 && ncxPath !== null) {
    navigation.tocEntries = await readNcx(zip, ncxPath, slicer);
  }
  if (navigationPath !== null) {
    navigation.landmarks.push({ path: navigationPath, fragment: '', type: 'toc' });
  }
  return { ...navigation, landmarks: [...navigation.landmarks, ...guide] };
}
