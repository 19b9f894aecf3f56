const DECLARATION_BYTES = 100;
const SINGLE_BYTE_DECLARATION_PATTERN =
  /^<\?xml[^>]*encoding=["'](iso-8859-\d+|windows-125\d|koi8-[ru])["']/i;

/** Returns the encoding that an XML document states in its byte order mark or its declaration. */
export function getDeclaredEncoding(firstBytes: Uint8Array): string {
  const prefix = String.fromCharCode(...firstBytes.subarray(0, DECLARATION_BYTES));
  if (prefix.startsWith('\xff\xfe')) return 'utf-16le';
  if (prefix.startsWith('\xfe\xff')) return 'utf-16be';
  return SINGLE_BYTE_DECLARATION_PATTERN.exec(prefix)?.[1] ?? 'utf-8';
}
