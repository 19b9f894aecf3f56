import type { TimeSlicer } from '@tuckleaf/domain';
import { buildWorkUrl, isArchiveHost, parseWorkId } from '@tuckleaf/domain/archive';

import type { InternalLinkTarget, LinkTarget, Outline } from '../outline';
import { parseExternalUrl } from '../text/urls';
import { hasScheme, splitFragment } from '../zip/paths';
import type { ZipReader } from '../zip/zip-reader';

/** Where an element with an id, or the start of a document (`anchor` is `''`), is displayed. */
export interface DocumentAnchor {
  path: string;
  anchor: string;
  segmentIndex: number;
  textOffset: number;
}

type IndexedAnchor = Omit<DocumentAnchor, 'anchor'> & { sectionIndex: number };

const RELATIVE_WORK_URL_PATTERN = /^\/works\/(\d+)(.*)$/;
const CHAPTER_URL_PATTERN = /^https?:\/\/([^/]+)\/chapters\/\d+/i;

/**
 * Returns the `data-href` value for `href` in the document at `basePath`: an external URL, or
 * `/PATH#FRAGMENT` with the path of a zip entry, which is empty if the entry does not exist.
 */
export function rewriteLink(zip: ZipReader, basePath: string, href: string): string | null {
  if (hasScheme(href)) return parseExternalUrl(href);
  const [, workId, rest = ''] = RELATIVE_WORK_URL_PATTERN.exec(href) ?? [];
  if (workId) return parseExternalUrl(buildWorkUrl(workId) + rest);
  const { path, fragment } = zip.resolveHref(basePath, href) ?? {
    ...splitFragment(href),
    path: '',
  };
  return path === '' && fragment === '' ? null : `/${path}#${fragment}`;
}

function getLinkKey(sectionIndex: number, href: string): string {
  return `${sectionIndex} ${href}`;
}

/** Collects the links and anchors of all sections, and then finds the target of each link. */
export class LinkIndex {
  private readonly anchorsByFragment = new Map<string, IndexedAnchor[]>();
  private readonly documentStartsByPath = new Map<string, IndexedAnchor>();
  private readonly links: { sectionIndex: number; href: string }[] = [];

  constructor(private readonly workId: string | null) {}

  addSection(
    sectionIndex: number,
    anchors: readonly DocumentAnchor[],
    hrefs: Iterable<string>,
  ): void {
    for (const { anchor, path, segmentIndex, textOffset } of anchors) {
      const indexedAnchor = { path, sectionIndex, segmentIndex, textOffset };
      const fragmentAnchors = this.anchorsByFragment.get(`#${anchor}`);
      if (anchor === '') this.documentStartsByPath.set(path, indexedAnchor);
      else if (fragmentAnchors) fragmentAnchors.push(indexedAnchor);
      else this.anchorsByFragment.set(`#${anchor}`, [indexedAnchor]);
    }
    for (const href of hrefs) {
      const isInternal = href.startsWith('/') || (href.includes('#') && this.isOwnUrl(href));
      if (isInternal) this.links.push({ sectionIndex, href });
    }
  }

  async resolveTargets(slicer: TimeSlicer): Promise<Outline['linkTargets']> {
    const targets: Outline['linkTargets'] = {};
    for (const { sectionIndex, href } of this.links) {
      const target = this.findTarget(sectionIndex, href);
      if (target) targets[getLinkKey(sectionIndex, href)] = target;
      if (slicer.isExpired()) await slicer.yieldIfExpired();
    }
    return targets;
  }

  /** Authors write footnote links with the address of the work or of one of its chapters. */
  private isOwnUrl(url: string): boolean {
    if (this.workId === null) return false;
    return (
      parseWorkId(url) === this.workId || isArchiveHost(CHAPTER_URL_PATTERN.exec(url)?.[1] ?? '')
    );
  }

  private findTarget(linkSectionIndex: number, href: string): InternalLinkTarget | null {
    const { path: hrefPath, fragment } = splitFragment(href);
    const path = hrefPath.slice(1);
    // Ids repeat between chapters. Unless the link names the document, the next one is meant.
    const fragmentAnchors = this.anchorsByFragment.get(`#${fragment}`) ?? [];
    const element =
      fragmentAnchors.find((candidate) => candidate.path === path) ??
      fragmentAnchors.find((candidate) => candidate.sectionIndex >= linkSectionIndex) ??
      fragmentAnchors.at(-1);
    const target = element ?? this.documentStartsByPath.get(path);
    // A broken footnote link must not move the reader to the start of the same section.
    if (!target || (!element && target.sectionIndex === linkSectionIndex)) return null;
    const { sectionIndex, segmentIndex, textOffset } = target;
    return { sectionIndex, segmentIndex, textOffset, anchor: element ? fragment : null };
  }
}

/** Returns the target of the `data-href` value `href` in a section, or `null` for a broken link. */
export function resolveLink(
  outline: Outline,
  sectionIndex: number,
  href: string,
): LinkTarget | null {
  const target = outline.linkTargets[getLinkKey(sectionIndex, href)];
  if (target) return { kind: 'internal', ...target };
  const url = parseExternalUrl(href);
  return url === null ? null : { kind: 'external', url };
}
