import { getFSInfo } from '@dr.pogodin/react-native-fs';
import { FileError, type FileErrorCode } from '@tuckleaf/core';
import { z } from 'zod';

/** Below this, a failure with no specific code is attributed to a full disk. */
const MIN_FREE_BYTES = 10_000_000;

// Android names the errno in the message. iOS localises its messages, and gives an NSError code.
const STORAGE_FULL =
  /\bENOSPC\b|No space left on device|NSCocoaErrorDomain:640\b|NSPOSIXErrorDomain:28\b/;
const UNREACHABLE =
  /\b(ENOENT|EACCES|EPERM)\b|(FileNotFound|Security|IllegalArgument)Exception|NSCocoaErrorDomain:(4|257|260|513)\b/;

/** On Android, `name` is the class of the Java exception. */
const nativeErrorSchema = z
  .object({ name: z.string().catch(''), code: z.string().catch(''), message: z.string().catch('') })
  .transform(({ name, code, message }) => `${name} ${code} ${message}`.trim())
  .catch('Unknown file error');

function isDiskFull(): Promise<boolean> {
  return getFSInfo().then(
    ({ freeSpace }) => freeSpace < MIN_FREE_BYTES,
    () => false,
  );
}

async function classifyError(
  description: string,
  unreachableCode: FileErrorCode,
): Promise<FileErrorCode> {
  if (STORAGE_FULL.test(description)) return 'storageFull';
  if (UNREACHABLE.test(description)) return unreachableCode;
  // Both file libraries drop the NSError code when a write fails on iOS.
  return (await isDiskFull()) ? 'storageFull' : 'inputOutput';
}

/** Runs `operation`. A missing or forbidden file rejects with `unreachableCode`. */
export async function mapFileErrors<Result>(
  unreachableCode: FileErrorCode,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    if (cause instanceof FileError) throw cause;
    const description = nativeErrorSchema.parse(cause);
    throw new FileError(await classifyError(description, unreachableCode), description, { cause });
  }
}
