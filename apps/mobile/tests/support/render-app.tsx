import { act, render, userEvent, waitFor } from '@testing-library/react-native';
import type { CoreContext } from '@tuckleaf/core';
import { importPaths } from '@tuckleaf/core/dev/import-paths';
import { createNodeContext } from '@tuckleaf/core/dev/node-context';

import type { SystemSettings } from '../../src/platform/system-settings';
import { App } from '../../src/App';
import { createTestDevice, type TestDevice } from './test-device';
import type { TestFile } from './test-files';

interface RenderAppOptions {
  device?: TestDevice;
  /** Imported before launch, each as a pick of its own. */
  files?: TestFile[];
  /** Runs after those imports and before launch. `storyIds` has the order of `files`. */
  seed?: (context: CoreContext, storyIds: string[]) => Promise<unknown>;
}

async function launchApp(device: TestDevice) {
  device.systemLog.isSplashScreenVisible = true;
  // Each launch gets a platform object of its own, as each process does.
  const view = render(<App platform={{ ...device.platform }} />);
  await waitFor(() => expect(device.systemLog.isSplashScreenVisible).toBe(false));
  return view;
}

/** Launches the real app on `device`, and resolves once the splash screen is hidden. */
export async function renderApp({
  device = createTestDevice(),
  files = [],
  seed,
}: RenderAppOptions = {}) {
  const { rootDirectory, platform } = device;
  const deviceId = await platform.getDeviceId();
  const context = await createNodeContext({ rootDirectory, deviceId, clock: platform.clock });

  const storyIds: string[] = [];
  for (const file of files) {
    const [job] = await importPaths(context, [device.writeSharedFile(file).uri]);
    storyIds.push(job.storyId);
  }
  await seed?.(context, storyIds);

  let view = await launchApp(device);

  return {
    device,
    storyIds,
    /** A second connection to the app's database. The running app does not see its change events. */
    context,
    user: userEvent.setup(),

    async restart() {
      view.unmount();
      view = await launchApp(device);
    },
    setSystem: (changes: Partial<SystemSettings>) =>
      act(async () => device.settings.setState(changes)),
    openWith: (...files: TestFile[]) =>
      act(async () =>
        device.incomingFiles.addFiles(files.map((file) => device.writeSharedFile(file))),
      ),
  };
}
