import type { TimeSlicer } from '@tuckleaf/domain';

import { EpubError } from '../errors';
import type { Reference } from '../zip/paths';
import type { ZipReader } from '../zip/zip-reader';
import { findPackagePath } from './container';
import { filterByName, hasToken, parseOpf, type OpfElement } from './opf';

/** A location that the book labels with a type such as `cover` or `toc`. */
export interface Landmark extends Reference {
  type: string;
}

export interface PackageDocument {
  /** The elements other than manifest and spine items. */
  metadataElements: OpfElement[];
  spinePaths: string[];
  navigationPath: string | null;
  ncxPath: string | null;
  coverPath: string | null;
  guide: Landmark[];
}

interface ManifestItem {
  id: string | undefined;
  href: string;
  /** `null` when the zip has no such entry. */
  path: string | null;
  mediaType: string;
  properties: string | undefined;
}

/** Tools that remove these pages often leave them in the spine. */
const OPTIONAL_PAGE_PATTERN = /(?:^|\/)(?:cover|title[_-]?page|jacket|nav|toc)\w*\.\w+$/i;
const NON_MARKUP_MEDIA_TYPE_PATTERN = /^(?:image\/(?!svg)|audio\/|video\/|font\/)|css|ncx|pdf/;

function listSpinePaths(itemReferences: OpfElement[], items: ManifestItem[]): string[] {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const paths = new Set<string>();
  for (const { attributes } of itemReferences) {
    const item = itemsById.get(attributes.idref);
    if (!item || NON_MARKUP_MEDIA_TYPE_PATTERN.test(item.mediaType)) continue;
    if (item.path !== null) paths.add(item.path);
    else if (!OPTIONAL_PAGE_PATTERN.test(item.href)) {
      throw new EpubError('unreadable', `The zip has no entry for the spine item "${item.href}"`);
    }
  }
  if (paths.size === 0) throw new EpubError('unreadable', 'The spine has no markup document');
  return [...paths];
}

function findCoverPath(elements: OpfElement[], items: ManifestItem[]): string | null {
  const images = items.filter((item) => item.mediaType.startsWith('image/'));
  const coverId =
    filterByName(elements, 'meta').find(({ attributes }) => attributes.name === 'cover')?.attributes
      .content ?? 'cover';
  const cover =
    images.find((item) => hasToken(item.properties, 'cover-image')) ??
    images.find((item) => item.id === coverId || item.href === coverId);
  return cover?.path ?? null;
}

export async function readPackageDocument(
  zip: ZipReader,
  slicer: TimeSlicer,
): Promise<PackageDocument> {
  const packagePath = await findPackagePath(zip, slicer);
  const elements = await parseOpf(await zip.readText(packagePath, slicer), slicer);

  const items: ManifestItem[] = [];
  for (const { attributes } of filterByName(elements, 'item')) {
    const { id, href, properties } = attributes;
    if (!href) continue;
    const path = zip.resolveHref(packagePath, href)?.path ?? null;
    items.push({ id, href, path, mediaType: attributes['media-type'] ?? '', properties });
    if (slicer.isExpired()) await slicer.yieldIfExpired();
  }
  const metadataElements = elements.filter(({ name }) => name !== 'item' && name !== 'itemref');

  return {
    metadataElements,
    spinePaths: listSpinePaths(filterByName(elements, 'itemref'), items),
    navigationPath: items.find((item) => hasToken(item.properties, 'nav'))?.path ?? null,
    ncxPath:
      items.find((item) => /ncx/i.test(item.mediaType) || item.href.endsWith('.ncx'))?.path ?? null,
    coverPath: findCoverPath(metadataElements, items),
    guide: filterByName(metadataElements, 'reference').flatMap(({ attributes: { href, type } }) => {
      const reference = href ? zip.resolveHref(packagePath, href) : null;
      return reference && type ? [{ ...reference, type }] : [];
    }),
  };
}
