import { EpubError } from './errors';

const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 200 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 1024 * MEGABYTE;
export const MAX_ENTRY_COUNT = 10_000;
export const MAX_MARKUP_BYTES = 20 * MEGABYTE;

export function assertWithinLimit(name: string, value: number, limit: number): void {
  if (value > limit) throw new EpubError('too-large', `${name} is ${value}; the limit is ${limit}`);
}
