import JSZip from 'jszip';

export const COVER_BYTES = Uint8Array.from(
  Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAQAAAC1HAwCAAAAC0lEQVR42mNkYAAAAAYAAjCB0C8AAAAASUVORK5CYII=',
    'base64',
  ),
);

/** Builds a one-chapter EPUB that has no work id. */
export function createPlainEpub({
  title = 'Salt Road',
  author = 'quietmoth',
  text = 'The tide came in.',
  hasCover = false,
} = {}) {
  const zip = new JSZip();
  zip.file(
    'META-INF/container.xml',
    '<container><rootfiles><rootfile full-path="content.opf"/></rootfiles></container>',
  );
  zip.file(
    'content.opf',
    `<package version="3.0">
      <metadata><dc:title>${title}</dc:title><dc:creator>${author}</dc:creator></metadata>
      <manifest>
        <item id="text" href="text.xhtml" media-type="application/xhtml+xml"/>
        ${hasCover ? '<item id="art" href="art.png" media-type="image/png" properties="cover-image"/>' : ''}
      </manifest>
      <spine><itemref idref="text"/></spine>
    </package>`,
  );
  zip.file('text.xhtml', `<html><body><p>${text}</p></body></html>`);
  if (hasCover) zip.file('art.png', COVER_BYTES);
  return zip.generateAsync({ type: 'uint8array' });
}
