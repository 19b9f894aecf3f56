import fs from 'node:fs/promises';

import { createNodeContext } from '../../dev/node-context';
import { FileError } from '../../src';

const WRITE_STATEMENT = /^\s*(WITH\b[^]*?)?\b(INSERT|UPDATE|DELETE|REPLACE INTO|COMMIT)\b/;
const CONTENT_WRITES = ['copyExternalFile', 'writeBytes', 'writeText', 'appendText'];
const DIRECTORY_WRITES = ['moveFile', 'removePath'];

/** SQLite's own messages for a full disk and an I/O error. */
const FAULT_MESSAGES = {
  kill: 'the process has been killed',
  storageFull: 'database or disk is full',
  inputOutput: 'disk I/O error',
};

/** Performs `write`, then truncates the file to half of the content that it added. */
async function writePartially(store, filePath, isAppend, write) {
  const keptSize = isAppend ? ((await store.getSize(filePath)) ?? 0) : 0;
  await write();
  const addedSize = (await store.getSize(filePath)) - keptSize;
  await fs.truncate(await store.getUri(filePath), keptSize + Math.floor(addedSize / 2));
}

/**
 * Creates a context whose write number `writeNumber` fails. Statements, commits and the writes of
 * both file stores are counted together, and a failed file write leaves half of its content.
 *
 * - `kill`: every later call fails too, so no error handler can change anything.
 * - `storageFull`: every later write fails too, except moving or removing a file.
 * - `inputOutput`: only that write fails.
 */
export async function createFaultyContext({ kind, writeNumber, ...options }) {
  let isOpen = false;
  let writeCount = 0;
  let failedWrite = null;

  function checkCall(description, { isWrite, needsSpace }) {
    if (failedWrite !== null) {
      const isBlocked = kind === 'kill' || (kind === 'storageFull' && needsSpace);
      return isBlocked ? 'blocked' : 'allowed';
    }
    if (isOpen && isWrite) writeCount += 1;
    if (writeCount !== writeNumber) return 'allowed';
    failedWrite = description;
    return 'interrupted';
  }

  const wrapConnection = (connection) => ({
    ...connection,
    async execute(sql, parameters) {
      const isWrite = WRITE_STATEMENT.test(sql);
      if (checkCall(sql, { isWrite, needsSpace: isWrite }) !== 'allowed') {
        throw new Error(FAULT_MESSAGES[kind]);
      }
      return connection.execute(sql, parameters);
    },
  });

  function wrapFileMethod(store, method) {
    const needsSpace = CONTENT_WRITES.includes(method);
    const isWrite = needsSpace || DIRECTORY_WRITES.includes(method);

    return async (...parameters) => {
      const filePath = parameters.find((parameter) => typeof parameter === 'string');
      const callMethod = () => store[method](...parameters);
      const callOutcome = checkCall(`${method} ${filePath}`, { isWrite, needsSpace });
      if (callOutcome === 'allowed') return callMethod();
      if (callOutcome === 'interrupted' && needsSpace) {
        await writePartially(store, filePath, method === 'appendText', callMethod);
      }
      throw new FileError(kind === 'storageFull' ? kind : 'inputOutput', FAULT_MESSAGES[kind]);
    };
  }

  const wrapFileStore = (store) =>
    Object.fromEntries(Object.keys(store).map((method) => [method, wrapFileMethod(store, method)]));

  const context = await createNodeContext({ ...options, wrapConnection });
  isOpen = true;
  return {
    ...context,
    libraryFiles: wrapFileStore(context.libraryFiles),
    cacheFiles: wrapFileStore(context.cacheFiles),
    /** Returns the statement or file operation that got the fault, or `null` before it occurs. */
    getFailedWrite: () => failedWrite,
  };
}
