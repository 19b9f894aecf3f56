import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { expect } from 'vitest';

import { createNodeContext } from '../../dev/node-context';
import { cleanUpLibrary, processImportQueue } from '../../src/imports';
import { expectConsistentLibrary } from './consistency';
import { createTestContext } from './context';
import { createFaultyContext } from './faulty-context';

export { expectConsistentLibrary };

export const FAULT_KINDS = ['kill', 'storageFull', 'inputOutput'];

/** Opens the library of `context` as the next launch does, and waits for its background work. */
async function restartContext(context) {
  await context.database.close();
  const { rootDirectory, clock, deviceId } = context;
  const restartedContext = await createNodeContext({ rootDirectory, clock, deviceId });
  await cleanUpLibrary(restartedContext);
  await processImportQueue(restartedContext);
  return restartedContext;
}

/**
 * Runs `act` on a copy of the library that `arrange` built, with a fault at its first write, then
 * at its second, and so on until it finishes without one. `verify` runs after each restart.
 */
export async function injectFaultAtEveryWrite(kind, { arrange, act, verify }) {
  const template = await createTestContext();
  const state = await arrange?.(template);
  await template.database.close();

  for (let writeNumber = 1; ; writeNumber += 1) {
    const rootDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'tuckleaf-fault-'));
    await fs.cp(template.rootDirectory, rootDirectory, { recursive: true });
    const faultyContext = await createFaultyContext({ kind, writeNumber, rootDirectory });
    let context = faultyContext;

    try {
      await act(faultyContext, state).catch((error) => {
        if (faultyContext.getFailedWrite() === null) throw error;
      });
      context = await restartContext(faultyContext);
      await expectConsistentLibrary(context);
      await verify(context, state);
    } catch (error) {
      error.message += `\n${kind} at write ${writeNumber}: ${faultyContext.getFailedWrite()}`;
      throw error;
    } finally {
      await context.dispose();
    }

    if (faultyContext.getFailedWrite() === null) {
      expect(writeNumber, 'act must write at least once').toBeGreaterThan(1);
      return;
    }
  }
}
