const REQUEST_INTERVAL_MS = 40;
const FILE_RELEASE_TIMEOUT_MS = 10_000;

export const openRequestChannel = (name: string) => new BroadcastChannel(`${name}:lock-requests`);

/** Asks the holder to release the lock `name`, and resolves with the function that releases it. */
export async function acquireLock(name: string): Promise<() => void> {
  const channel = openRequestChannel(name);
  const intervalId = setInterval(() => channel.postMessage(null), REQUEST_INTERVAL_MS);
  try {
    return await new Promise((resolve, reject) => {
      navigator.locks.request(name, () => new Promise<void>(resolve)).catch(reject);
    });
  } finally {
    clearInterval(intervalId);
    channel.close();
  }
}

async function probeFiles(directory: FileSystemDirectoryHandle): Promise<void> {
  for await (const entry of directory.values()) {
    if (entry instanceof FileSystemDirectoryHandle) await probeFiles(entry);
    if (entry instanceof FileSystemFileHandle) (await entry.createSyncAccessHandle()).close();
  }
}

/**
 * A closing tab can release its lock before its files. SQLite must not open the pool until then,
 * because it deletes a pool that it fails to open.
 */
export async function waitForFiles(directoryName: string): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(directoryName, { create: true });
  const deadline = performance.now() + FILE_RELEASE_TIMEOUT_MS;
  for (;;) {
    try {
      return await probeFiles(directory);
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, REQUEST_INTERVAL_MS));
    }
  }
}
