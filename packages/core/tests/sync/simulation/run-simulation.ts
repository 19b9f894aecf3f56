import { createSeededRandom } from '@tuckleaf/domain/dev/seeded-random';

import { listHighlights, listNotes } from '../../../src/annotations';
import { listProgress } from '../../../src/progress';
import {
  answerSyncOffer,
  findSyncAccount,
  getSyncCounts,
  includeStories,
  linkAccount,
  listSyncedStoryIds,
  unlinkAccount,
} from '../../../src/sync';
import { readExportText, restoreJson } from '../../support/backups';
import { createTestContext, saveTestStory } from '../../support/context';
import { importChapters } from '../../support/reading';
import { connectDevice, DECLINED_OFFER, getStory, synchronizeInOrder } from '../../support/sync';
import { applyRandomEdit, createTextTracker } from './edits';
import { createUnreliableNetwork } from './network';

const STEP_COUNT = 120;
const MAX_STEP_DURATION_MS = 30_000;
const START_TIME = Date.UTC(2027, 0, 1);
const YEAR_MS = 365 * 24 * 60 * 60 * 1_000;
const CLOCK_OFFSETS_MS = [-3 * YEAR_MS, -90_000, 0, 90_000, 3 * YEAR_MS];

const sortById = (items) => items.sort((left, right) => left.id.localeCompare(right.id));

/** Returns the synced records of a device, without the facts that belong to that device alone. */
async function readSyncedState(device, allStoryIds) {
  const { database } = device;
  const storyIds = await listSyncedStoryIds(database, allStoryIds);
  const stories = await Promise.all(storyIds.map((storyId) => getStory(device, storyId)));
  const highlights = await listHighlights(database, storyIds);
  const notes = await listNotes(database, storyIds);
  const positions = await listProgress(database, storyIds);
  return {
    unsentCount: (await getSyncCounts(database)).unsentCount,
    stories: stories.map((story) => ({ ...story, currentVersionId: null })),
    highlights: sortById(highlights.map(({ id, quote, color }) => ({ id, quote, color }))),
    notes: sortById(notes.map(({ id, body, isConflictCopy }) => ({ id, body, isConflictCopy }))),
    positions: positions.map(({ chapterIndex, offsetRatio }) => ({ chapterIndex, offsetRatio })),
  };
}

/**
 * Runs three devices through random edits and network faults, and then lets them settle. It sets
 * `clock.time`, which the server reads, so that a run does not depend on the machine's speed.
 */
export async function runSimulation(server, clock, seed) {
  clock.time = START_TIME;
  const random = createSeededRandom(seed);
  const network = createUnreliableNetwork(server, random);
  const textTracker = createTextTracker();

  async function createDevice(deviceId) {
    const offsetMs = random.pickItem(CLOCK_OFFSETS_MS);
    const context = await createTestContext({
      deviceId,
      clock: { now: () => clock.time + offsetMs },
    });
    const device = connectDevice(context, server);
    await device.signIn(`seed-${seed}@example.com`);
    return device;
  }

  const devices = [await createDevice('a'), await createDevice('b'), await createDevice('c')];
  const storyIds = [
    (await importChapters(devices[0], [1, 2, 3])).storyId,
    await saveTestStory(devices[0]),
  ];
  await importChapters(devices[1], [1, 2, 3]);
  await includeStories(devices[0], storyIds);

  async function editRandomStory(device) {
    const story = await getStory(device, random.pickItem(storyIds));
    if (story) await applyRandomEdit({ device, story, random, textTracker });
  }

  async function editWhileSignedOut(device) {
    const account = await findSyncAccount(device.database);
    await unlinkAccount(device);
    await editRandomStory(device);
    await linkAccount(device, server.url, account);
    await answerSyncOffer(device, DECLINED_OFFER);
  }

  const exportTexts = [];
  async function restoreRandomExport(device) {
    exportTexts.push(await readExportText(random.pickItem(devices)));
    await restoreJson(device, random.pickItem(exportTexts));
  }

  const offlineDevices = new Set();
  for (const device of devices) {
    device.network.fetch = async (url, init) => {
      if (offlineDevices.has(device)) throw new TypeError('The device is offline');
      const response = await network.sendUnreliably(url, init);
      if (random.nextBoolean(0.15)) await editRandomStory(device);
      return response;
    };
  }

  for (let step = 0; step < STEP_COUNT; step += 1) {
    clock.time += random.nextInteger(0, MAX_STEP_DURATION_MS);
    const device = random.pickItem(devices);
    const choice = random.nextFloat();
    if (choice < 0.48) {
      await editRandomStory(device);
    } else if (choice < 0.5) {
      await editWhileSignedOut(device);
    } else if (choice < 0.52) {
      await restoreRandomExport(device);
    } else if (choice < 0.88) {
      await random
        .pickItem([device.synchronize, device.flushOutbox])()
        .catch((error) => {
          if (error.code !== 'offline') throw error;
        });
    } else if (choice < 0.95) {
      await network.deliverDelayedRequest();
    } else if (!offlineDevices.delete(device)) {
      offlineDevices.add(device);
    }
  }

  for (const device of devices) device.network.fetch = network.send;
  const newDevice = await createDevice('new');
  await synchronizeInOrder(...devices, ...devices, ...devices, newDevice);

  const notes = await Promise.all(devices.map((device) => listNotes(device.database, storyIds)));
  const keptTexts = new Set(notes.flat().map((note) => note.body));
  return {
    deviceStates: await Promise.all(devices.map((device) => readSyncedState(device, storyIds))),
    restoredState: await readSyncedState(newDevice, storyIds),
    lostTexts: textTracker.listRequiredTexts().filter((text) => !keptTexts.has(text)),
  };
}
