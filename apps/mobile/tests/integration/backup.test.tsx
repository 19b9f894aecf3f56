import fs from 'node:fs';

import { act, screen, waitFor } from '@testing-library/react-native';
import { FileError } from '@tuckleaf/core';
import { backUpLibrary } from '@tuckleaf/core/backup';
import { createNodeContext } from '@tuckleaf/core/dev/node-context';
import { seedSampleLibrary } from '@tuckleaf/core/dev/sample-library';

import { renderApp } from '../support/render-app';

async function openSettings(options) {
  const app = await renderApp(options);
  await app.user.press(await screen.findByRole('tab', { name: 'Settings' }));
  const pressButton = async (name) => app.user.press(await screen.findByRole('button', { name }));
  return { ...app, pressButton };
}

it('exports the records through the save dialog', async () => {
  const { device, pressButton } = await openSettings({ files: ['one-shot.epub'] });

  await pressButton(/^Export records/);

  await screen.findByText('Export saved');
  const [{ name, mimeType, bytes }] = device.savedFiles;
  expect([name, mimeType]).toEqual([
    expect.stringMatching(/^Tuckleaf export .+\.json$/),
    'application/json',
  ]);
  expect(JSON.parse(bytes).stories).toMatchObject([{ title: 'The Borrowed Inheritance' }]);
});

it('offers the same directory for the next backup, and copies nothing twice', async () => {
  const { device, pressButton } = await openSettings({ files: ['one-shot.epub'] });
  device.answerDirectoryPicker('Backups');
  await pressButton(/^Back up library/);
  await screen.findByText('1 story saved in “Backups”. 1 EPUB copied.');
  await pressButton('Done');

  await pressButton(/^Back up library, Last backup/);
  await pressButton(/^Back up to “Backups”/);

  expect(await screen.findByText(/0 EPUBs copied, 1 already there/)).toBeOnTheScreen();
});

it('shows the progress of a backup, and stops at Cancel', async () => {
  const { device, pressButton } = await openSettings({ files: ['one-shot.epub', 'chinese.epub'] });
  let finishCopy;
  const createFile = jest
    .spyOn(device.platform.directoryWriter, 'createFile')
    .mockImplementation(() => new Promise((resolve) => (finishCopy = resolve)));
  device.answerDirectoryPicker('Backups');
  await pressButton(/^Back up library/);
  await screen.findByRole('progressbar', { name: 'Copying files' });
  await waitFor(() => expect(createFile).toHaveBeenCalled());

  await pressButton('Cancel');
  await act(async () => finishCopy());

  await screen.findByText(/^Cancelled/);
  expect(createFile).toHaveBeenCalledTimes(1);
  expect(device.systemLog.isKeepAwakeEnabled).toBe(false);
});

it('reports a full disk, and does not count the run as a backup', async () => {
  const { device, pressButton } = await openSettings({ files: ['one-shot.epub'] });
  jest
    .spyOn(device.platform.directoryWriter, 'createFile')
    .mockRejectedValue(new FileError('storageFull', 'ENOSPC'));
  device.answerDirectoryPicker('Backups');

  await pressButton(/^Back up library/);

  expect(await screen.findByText(/^Not enough storage/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Last backup/, { includeHiddenElements: true })).toBeNull();
});

it('still saves the EPUBs when the records cannot be read', async () => {
  const { device, pressButton } = await openSettings({
    files: ['one-shot.epub'],
    seed: ({ database }) => database.query('DROP TABLE name_replacement'),
  });
  const directory = device.answerDirectoryPicker('Backups');

  await pressButton(/^Back up library/);

  await screen.findByRole('heading', { name: 'Backup incomplete' });
  expect(fs.readdirSync(directory)).toContainEqual(expect.stringMatching(/\.epub$/));
});

it('restores the backup that the user chooses among several', async () => {
  const { device, pressButton } = await openSettings();
  const target = { ...device.platform, directoryUri: device.answerDirectoryPicker('Backups') };
  const source = await createNodeContext();
  await backUpLibrary(source, target);
  await seedSampleLibrary(source);
  await backUpLibrary(source, target);
  await source.dispose();

  await pressButton(/^Restore library/);
  await pressButton(/^From a backup folder/);
  await pressButton(/2 stories$/);

  expect(
    await screen.findByText('Added 2 stories, 3 EPUBs, 1 highlight and 3 notes.'),
  ).toBeOnTheScreen();
});

it('says so when a directory has no backup', async () => {
  const { device, pressButton } = await openSettings();
  fs.writeFileSync(`${device.answerDirectoryPicker('Photos')}/a.jpg`, '');

  await pressButton(/^Restore library/);
  await pressButton(/^From a backup folder/);

  expect(await screen.findByText(/^“Photos” has no Tuckleaf backup/)).toBeOnTheScreen();
});

it('keeps the outcome of a slow scan until Settings is on screen again', async () => {
  const { device, user, pressButton } = await openSettings();
  let finishScan;
  const listFiles = jest
    .spyOn(device.platform.directoryScanner, 'listFiles')
    .mockImplementation(() => new Promise((resolve) => (finishScan = resolve)));
  device.answerDirectoryPicker('Photos');
  await pressButton(/^Restore library/);
  await pressButton(/^From a backup folder/);
  await waitFor(() => expect(listFiles).toHaveBeenCalled());
  await user.press(screen.getByRole('tab', { name: 'Library' }));
  await act(async () => finishScan([]));

  await pressButton('Import');
  await screen.findByRole('heading', { name: 'Import' });
  await pressButton('Close');
  await user.press(screen.getByRole('tab', { name: 'Settings' }));

  expect(await screen.findByRole('heading', { name: 'No backup here' })).toBeOnTheScreen();
});

it.each([
  ['{"format":"tuckleaf-export","formatVersion":1,"stor', /damaged or incomplete/],
  ['{"format":"tuckleaf-export","formatVersion":2}', /newer version of Tuckleaf/],
])('names the cause when it refuses %s', async (content, expectedMessage) => {
  const { device, pressButton } = await openSettings();
  device.answerJsonPicker({ name: 'export.json', bytes: Buffer.from(content) });

  await pressButton(/^Restore library/);
  await pressButton(/^From an export file/);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
