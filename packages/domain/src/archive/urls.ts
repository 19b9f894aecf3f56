/** The archive's own domains. Other sites run the same software with their own work ids. */
export const ARCHIVE_HOSTS: readonly string[] = [
  'archiveofourown.org',
  'archiveofourown.com',
  'archiveofourown.net',
  'archiveofourown.gay',
  'ao3.org',
  'archive.transformativeworks.org',
];

const HOST_PREFIX_PATTERN = /^(?:www|download|insecure|secure)\./;
const WORK_URL_PATTERN = /^https?:\/\/([\w.-]+)(?::\d+)?(?:\/[^?#]*)?\/works\/(\d+)(?:[/?#]|$)/i;

export function isArchiveHost(host: string): boolean {
  return ARCHIVE_HOSTS.includes(host.toLowerCase().replace(HOST_PREFIX_PATTERN, ''));
}

/** Returns the work id in `url`, or `null` if `url` is not the address of a work on the archive. */
export function parseWorkId(url: string): string | null {
  const [, host, workId] = WORK_URL_PATTERN.exec(url.trim()) ?? [];
  return host && workId && isArchiveHost(host) ? workId : null;
}

export function buildWorkUrl(workId: string): string {
  return `https://archiveofourown.org/works/${encodeURIComponent(workId)}`;
}
