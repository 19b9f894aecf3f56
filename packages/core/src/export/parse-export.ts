import type { z } from 'zod';

import {
  EXPORT_FORMAT_VERSION,
  exportBodySchema,
  exportedStorySchema,
  formatNameSchema,
  formatVersionSchema,
  MAX_EXPORT_BYTES,
  type ExportedStory,
  type LibraryExport,
} from './export-format';
import { parseStoryLines } from './parse-lines';
import { createProgressReporter, type ReportProgress } from './task';

type ExportErrorCode =
  | 'tooLarge'
  | 'emptyFile'
  | 'notUtf8'
  | 'invalidJson'
  | 'notAnExport'
  | 'newerFormat'
  | 'invalidValue'
  | 'duplicateValue';

/** An export file that cannot be restored. */
export class ExportError extends Error {
  override readonly name = 'ExportError';
  readonly code: ExportErrorCode;
  /** The path of the offending value, such as `stories.3.status`; empty for the whole file. */
  readonly valuePath: string;

  constructor(code: ExportErrorCode, message: string, valuePath: readonly PropertyKey[] = []) {
    super(message);
    this.code = code;
    this.valuePath = valuePath.map(String).join('.');
  }
}

const DECODE_CHUNK_BYTES = 65_536;

export function checkExportSize(byteCount: number | null): void {
  if (byteCount !== null && byteCount > MAX_EXPORT_BYTES) {
    throw new ExportError('tooLarge', `byteCount ${byteCount} exceeds ${MAX_EXPORT_BYTES}`);
  }
}

function runOrThrow<Result>(code: ExportErrorCode, work: () => Result): Result {
  try {
    return work();
  } catch (error) {
    throw new ExportError(code, String(error));
  }
}

/** Decodes in chunks, because the phone's `TextDecoder` runs on the JavaScript thread. */
async function decodeLines(bytes: Uint8Array, reportProgress: ReportProgress): Promise<string[]> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const lines: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += DECODE_CHUNK_BYTES) {
    const chunk = bytes.subarray(offset, offset + DECODE_CHUNK_BYTES);
    const text = runOrThrow('notUtf8', () => decoder.decode(chunk, { stream: true }));
    text.split('\n').forEach((line, index) => {
      lines.push(index === 0 ? (lines.pop() ?? '') + line : line);
    });
    await reportProgress('readingRecords', 0, 0);
  }
  return lines;
}

function parseValue<Value>(schema: z.ZodType<Value>, input: unknown, path: PropertyKey[]): Value {
  const { success, data, error } = schema.safeParse(input);
  if (success) return data;
  throw new ExportError('invalidValue', error.message, [...path, ...(error.issues[0]?.path ?? [])]);
}

function listUniqueKeys(story: ExportedStory): string[] {
  const records = [story, ...story.highlights, ...story.notes, ...story.sessions];
  return [
    ...records.map((record) => record.id),
    ...story.versions.map((version) => version.fileHash),
    ...(story.sourceWorkId === null ? [] : [`work:${story.sourceWorkId}`]),
  ];
}

function checkHeader(document: unknown): void {
  const { success, error } = formatNameSchema.safeParse(document);
  if (!success) throw new ExportError('notAnExport', error.message);
  const { formatVersion } = parseValue(formatVersionSchema, document, []);
  if (formatVersion > EXPORT_FORMAT_VERSION) {
    throw new ExportError(
      'newerFormat',
      `formatVersion is ${formatVersion}, and this release supports up to ${EXPORT_FORMAT_VERSION}`,
    );
  }
}

/** Validates a whole export file. Rejects with an `ExportError` for any defect. */
export async function parseExport(
  bytes: Uint8Array,
  reportProgress = createProgressReporter(),
): Promise<LibraryExport> {
  if (bytes.length === 0) throw new ExportError('emptyFile', 'bytes is empty');
  const lines = await decodeLines(bytes, reportProgress);
  const document =
    (await parseStoryLines(lines, reportProgress)) ??
    runOrThrow('invalidJson', (): unknown => JSON.parse(lines.join('\n')));
  checkHeader(document);
  const body = parseValue(exportBodySchema, document, []);

  const stories: ExportedStory[] = [];
  const seenKeys = new Set<string>();
  for (const [index, input] of body.stories.entries()) {
    const path = ['stories', index];
    const story = parseValue(exportedStorySchema, input, path);
    for (const key of listUniqueKeys(story)) {
      if (seenKeys.has(key)) throw new ExportError('duplicateValue', `${key} is repeated`, path);
      seenKeys.add(key);
    }
    stories.push(story);
    await reportProgress('readingRecords', stories.length, body.stories.length);
  }
  return { ...body, stories };
}
