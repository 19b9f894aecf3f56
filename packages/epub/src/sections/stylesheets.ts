import type { TimeSlicer } from '@tuckleaf/domain';
import { decodeHTMLAttribute } from 'entities/decode';

import {
  createFormatResolver,
  parseDeclarations,
  type FormatResolver,
  type FormatRule,
} from '../text/formats';
import { getDirectory } from '../zip/paths';
import type { ZipReader } from '../zip/zip-reader';

const MAX_STYLESHEET_BYTES = 1024 * 1024;
const STYLE_SOURCE_PATTERN = /<link\s[^<>]*>|<style\b[^<>]*>[^<]*(?:<![^<]*)*/gi;
const LINK_HREF_PATTERN = /\shref\s*=\s*(["'])(.*?)\1/i;
const IMPORT_PATTERN = /@import\s+(?:url\(\s*)?["']?([^"');]+)/gi;
const COMMENT_PATTERN = /\/\*[^]*?(?:\*\/|$)|<style[^<>]*>|<!--|-->|<!\[CDATA\[|\]\]>/gi;
const SIMPLE_SELECTOR_PATTERN = /^([a-z][a-z\d]*)?([.#][\w-]+)?$/i;

/**
 * Returns the form of `selector` that `createFormatResolver` supports, or `null`. Ancestors are
 * not checked, so a selector that has any is supported only if it ends with a class or an id.
 */
function simplifySelector(selector: string): string | null {
  const compounds = selector.trim().split(/[\s>]+/);
  const [, name = '', qualifier = ''] = SIMPLE_SELECTOR_PATTERN.exec(compounds.at(-1) ?? '') ?? [];
  if (qualifier.startsWith('#')) return qualifier;
  if (qualifier === '' && (name === '' || compounds.length > 1)) return null;
  return name.toLowerCase() + qualifier;
}

async function parseRules(css: string, slicer: TimeSlicer): Promise<FormatRule[]> {
  const rules: FormatRule[] = [];
  for (const block of css.split('}')) {
    const [declarations = '', prelude = ''] = block.split('{').reverse();
    const format = parseDeclarations(declarations);
    if (slicer.isExpired()) await slicer.yieldIfExpired();
    if (Object.keys(format).length === 0) continue;
    // A statement such as `@charset "utf-8";` can precede the selectors.
    for (const selector of prelude.slice(prelude.lastIndexOf(';') + 1).split(',')) {
      const simpleSelector = simplifySelector(selector);
      if (simpleSelector !== null) rules.push([simpleSelector, format]);
    }
  }
  return rules;
}

/** Loads the stylesheets of documents. Documents that have the same ones share a resolver. */
export class StylesheetLoader {
  private readonly resolversByKey = new Map<string, FormatResolver>();

  constructor(private readonly zip: ZipReader) {}

  /** `head` is the source before the body of the document at `path`. */
  async loadResolver(path: string, head: string, slicer: TimeSlicer): Promise<FormatResolver> {
    const styleSources = head.slice(0, MAX_STYLESHEET_BYTES).match(STYLE_SOURCE_PATTERN) ?? [];
    const key = [getDirectory(path), ...styleSources].join('\n');
    const cachedResolver = this.resolversByKey.get(key);
    if (cachedResolver) return cachedResolver;

    const rules: FormatRule[][] = [];
    const visitedPaths = new Set([path]);
    const addLinkedRules = async (basePath: string, href: string) => {
      const linkedPath = this.zip.resolveHref(basePath, href)?.path;
      if (linkedPath === undefined || visitedPaths.has(linkedPath)) return;
      visitedPaths.add(linkedPath);
      if (this.zip.getSize(linkedPath) > MAX_STYLESHEET_BYTES) return;
      await addRules(linkedPath, await this.zip.readText(linkedPath, slicer));
    };
    const addRules = async (basePath: string, source: string) => {
      const css = source.replace(COMMENT_PATTERN, '');
      for (const [, href = ''] of css.matchAll(IMPORT_PATTERN)) {
        await addLinkedRules(basePath, href);
      }
      rules.push(await parseRules(css, slicer));
    };

    for (const source of styleSources) {
      if (/^<style/i.test(source)) await addRules(path, source);
      else if (/rel\s*=\s*["']stylesheet/i.test(source)) {
        await addLinkedRules(path, decodeHTMLAttribute(LINK_HREF_PATTERN.exec(source)?.[2] ?? ''));
      }
    }
    const resolver = createFormatResolver(rules.flat());
    this.resolversByKey.set(key, resolver);
    return resolver;
  }
}
