import type { CoreContext } from '../context';
import type { Transaction } from '../database/database';
import { findCurrentVersion, openVersionMapper, type VersionMapper } from '../versions';

/** The version that chapter indexes and offsets refer to. `versionId` is `null` without a file. */
export interface VersionReference {
  storyId: string;
  versionId: string | null;
}

interface VersionedWrite<Value, Result> {
  value: Value;
  mapValue: (mapper: VersionMapper, value: Value) => Value | Promise<Value>;
  writeValue: (transaction: Transaction, value: Value) => Promise<Result>;
}

/** A mapper holds two open EPUBs, so it lives only as long as the reference that needed it. */
const mappersByReference = new WeakMap<VersionReference, Map<string, VersionMapper>>();

async function getMapper(
  context: CoreContext,
  reference: VersionReference,
  fromVersionId: string | null,
  toVersionId: string | null,
): Promise<VersionMapper | null> {
  if (fromVersionId === null || toVersionId === null || fromVersionId === toVersionId) return null;
  const mappers = mappersByReference.get(reference) ?? new Map<string, VersionMapper>();
  mappersByReference.set(reference, mappers);
  const key = `${fromVersionId}>${toVersionId}`;
  const mapper = mappers.get(key) ?? (await openVersionMapper(context, fromVersionId, toVersionId));
  mappers.set(key, mapper);
  return mapper;
}

/** Returns `null` when `reference` is the current version. */
export async function findMapperFromCurrentVersion(
  context: CoreContext,
  reference: VersionReference,
): Promise<VersionMapper | null> {
  const current = await findCurrentVersion(context.database, reference.storyId);
  return getMapper(context, reference, current?.id ?? null, reference.versionId);
}

/**
 * Writes a `value` that refers to `source`, mapped to the current version if that is another one.
 * Mapping reads files, so it runs between transactions and repeats if the version changes again.
 */
export async function writeInCurrentVersion<Value, Result>(
  context: CoreContext,
  source: VersionReference,
  { value, mapValue, writeValue }: VersionedWrite<Value, Result>,
): Promise<Result> {
  async function attemptWrite(expectedVersionId: string | null): Promise<Result> {
    const mapper = await getMapper(context, source, source.versionId, expectedVersionId);
    const mappedValue = mapper ? await mapValue(mapper, value) : value;
    const attempt = await context.database.runTransaction(async (transaction) => {
      const versionId = (await findCurrentVersion(transaction, source.storyId))?.id ?? null;
      return versionId === expectedVersionId
        ? { isWritten: true as const, result: await writeValue(transaction, mappedValue) }
        : { isWritten: false as const, versionId };
    });
    return attempt.isWritten ? attempt.result : attemptWrite(attempt.versionId);
  }

  return attemptWrite(source.versionId);
}
