import { escapeText } from '../src/text/markup-writer';

export interface Page {
  path: string;
  /** The label in the table of contents. A page without one is not listed there. */
  label?: string;
  body: string;
}

const XML_DECLARATION = `<?xml version='1.0' encoding='utf-8'?>\n`;

const CONTAINER = `${XML_DECLARATION}<container version="1.0" xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
  <rootfiles><rootfile full-path="content.opf" media-type="application/oebps-package+xml"/></rootfiles>
</container>`;

export function formatPage(body: string): string {
  return `${XML_DECLARATION}<html xmlns="http://www.w3.org/1999/xhtml" lang="en">
<head><title>Page</title><link rel="stylesheet" type="text/css" href="stylesheet.css"/></head>
<body class="calibre">
${body}
</body></html>`;
}

function formatPackage(metadataXml: string, pages: readonly Page[]): string {
  const items = pages.map(
    ({ path }, index) =>
      `<item id="html${index}" href="${encodeURI(path)}" media-type="application/xhtml+xml"/>`,
  );
  return `${XML_DECLARATION}<package xmlns="http://www.idpf.org/2007/opf" version="2.0">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/" xmlns:opf="http://www.idpf.org/2007/opf">
${metadataXml}
</metadata>
<manifest>
${items.join('\n')}
<item id="css" href="stylesheet.css" media-type="text/css"/>
<item id="ncx" href="toc.ncx" media-type="application/x-dtbncx+xml"/>
</manifest>
<spine toc="ncx">
${pages.map((_, index) => `<itemref idref="html${index}"/>`).join('\n')}
</spine>
</package>`;
}

export function formatNavigationPoint(label: string, href: string, children = ''): string {
  return `<navPoint><navLabel><text>${escapeText(label)}</text></navLabel><content src="${encodeURI(href)}"/>${children}</navPoint>`;
}

export function formatNcx(points: readonly string[]): string {
  return `${XML_DECLARATION}<ncx xmlns="http://www.daisy.org/z3986/2005/ncx/" version="2005-1">
<navMap>\n${points.join('\n')}\n</navMap></ncx>`;
}

/** Returns the zip entries of an EPUB 2 whose spine is `pages`. */
export function createPackageFiles(
  metadataXml: string,
  pages: readonly Page[],
): Record<string, string> {
  const points = pages.flatMap(({ label, path }) =>
    label === undefined ? [] : formatNavigationPoint(label, path),
  );
  return {
    mimetype: 'application/epub+zip',
    'META-INF/container.xml': CONTAINER,
    'content.opf': formatPackage(metadataXml, pages),
    'toc.ncx': formatNcx(points),
    'stylesheet.css': '',
    ...Object.fromEntries(pages.map(({ path, body }) => [path, formatPage(body)])),
  };
}
