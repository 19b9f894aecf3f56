import { act, screen } from '@testing-library/react-native';
import { FileError } from '@tuckleaf/core';
import { AccessibilityInfo } from 'react-native';

import { renderApp } from '../support/render-app';
import { createTestDevice } from '../support/test-device';

const findButton = (name) => screen.findByRole('button', { name });

async function renderResults(files) {
  const app = await renderApp({ files });
  await app.user.press(await findButton(/^Import finished/));
  return app;
}

describe('the Library banner', () => {
  test('counts the files while they import, then sums them up', async () => {
    const { device, user } = await renderApp();
    const { readBytes } = device.platform.libraryFiles;
    let releaseSecondFile;
    const secondFileRelease = new Promise((resolve) => (releaseSecondFile = resolve));
    jest
      .spyOn(device.platform.libraryFiles, 'readBytes')
      .mockImplementationOnce(readBytes)
      .mockImplementationOnce((path) => secondFileRelease.then(() => readBytes(path)));
    device.answerEpubPicker('one-shot.epub', 'anonymous.epub', 'bad-empty.epub');

    await user.press(await findButton('Import files'));
    expect(await findButton('Importing 2 of 3')).toBeOnTheScreen();
    await act(async () => releaseSecondFile());

    expect(await findButton('Import finished, 2 new · 1 failed')).toBeOnTheScreen();
  });

  test('offers to continue a queue that a full database has paused', async () => {
    const device = createTestDevice();
    const connection = await device.platform.openSqlConnection();
    let isFull = false;
    device.platform.openSqlConnection = async () => ({
      ...connection,
      async execute(sql, parameters) {
        if (isFull && sql === 'COMMIT') throw new Error('database or disk is full');
        return connection.execute(sql, parameters);
      },
    });
    jest
      .spyOn(device.platform.libraryFiles, 'copyExternalFile')
      .mockImplementationOnce(async () => {
        isFull = true;
        throw new FileError('storageFull', 'ENOSPC');
      });
    device.answerEpubPicker('one-shot.epub');
    const { user } = await renderApp({ device });
    await user.press(await findButton('Import files'));
    const banner = await findButton('Import paused — try again, Not enough storage');

    isFull = false;
    await user.press(banner);

    expect(await findButton('Import finished, 1 new')).toBeOnTheScreen();
  });

  test('does not speak over another screen', async () => {
    const { user, openWith } = await renderApp();
    await user.press(await screen.findByRole('tab', { name: 'Settings' }));
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await openWith('one-shot.epub');

    await screen.findByText('Import finished', { includeHiddenElements: true });
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
      expect.stringMatching(/^Import finished/),
    );
  });

  test('stays dismissed after a restart', async () => {
    const { user, restart } = await renderApp({ files: ['one-shot.epub'] });

    await user.press(await findButton('Dismiss import summary'));
    await restart();

    await findButton(/^The Borrowed Inheritance, by/);
    expect(screen.queryByText('Import finished')).toBeNull();
  });
});

describe('Import Results', () => {
  test('says what an update changed', async () => {
    await renderResults(['wip-5-chapters.epub', 'wip-6-chapters.epub']);

    expect(await findButton(/^The Distant Harbour, Updated, 1 new chapter/)).toBeOnTheScreen();
  });

  test('an update leads to its changes', async () => {
    const { user } = await renderResults(['wip-5-chapters.epub', 'wip-6-chapters.epub']);

    await user.press(await findButton('What changed, The Distant Harbour'));

    expect(await screen.findByRole('heading', { name: 'What changed' })).toBeOnTheScreen();
  });

  test('a chip leaves only the rows of its outcome', async () => {
    const { user } = await renderResults(['one-shot.epub', 'bad-drm-adept.epub']);

    await user.press(await screen.findByRole('radio', { name: 'Failed 1' }));

    await screen.findByRole('radio', { name: 'Failed 1', checked: true });
    expect(await screen.findByText('Protected file')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /, New, / })).toBeNull();
  });

  test('a row opens its story', async () => {
    const { user } = await renderResults(['one-shot.epub']);

    await user.press(await findButton(/^The Borrowed Inheritance, New/));

    expect(
      await screen.findByRole('heading', { name: 'The Borrowed Inheritance' }),
    ).toBeOnTheScreen();
  });

  test('an older copy offers to restore the previous version', async () => {
    const { user } = await renderResults(['wip-6-chapters.epub', 'wip-5-chapters.epub']);
    await findButton(/Updated, Older copy/);

    await user.press(await findButton(/^Restore previous version/));
    await user.press(await findButton('Restore'));

    expect(await screen.findByText('Previous version restored')).toBeOnTheScreen();
  });

  test('Retry imports a file that failed on a full disk', async () => {
    const { device, user } = await renderApp();
    jest
      .spyOn(device.platform.libraryFiles, 'copyExternalFile')
      .mockRejectedValueOnce(new FileError('storageFull', 'ENOSPC'));
    device.answerEpubPicker('one-shot.epub');
    await user.press(await findButton('Import files'));
    await user.press(await findButton('Import finished, 1 failed'));
    await screen.findByText('Not enough storage');

    await user.press(await findButton('Retry, one-shot.epub'));

    expect(await findButton(/^The Borrowed Inheritance, New/)).toBeOnTheScreen();
  });
});

test('a bad file opened with Tuckleaf is named with its reason', async () => {
  const { openWith } = await renderApp();

  await openWith('bad-drm-adept.epub');

  expect(await screen.findByText('bad-drm-adept.epub: Protected file')).toBeOnTheScreen();
});

test('files opened together are summed up in one message', async () => {
  const { openWith } = await renderApp();

  await openWith('one-shot.epub', 'bad-drm-adept.epub');

  expect(await screen.findByText('Import finished: 1 new · 1 failed')).toBeOnTheScreen();
});

test('an older copy that is opened together with a newer one does not become current', async () => {
  const { openWith, user } = await renderApp();

  await openWith('wip-6-chapters.epub', 'wip-5-chapters.epub');
  await user.press(await findButton(/^Import finished/));

  expect(await screen.findByText('Older copy, kept under Versions')).toBeOnTheScreen();
});

test('a file that launches Tuckleaf is added', async () => {
  const device = createTestDevice();
  device.incomingFiles.addFiles([device.writeSharedFile('one-shot.epub')]);

  await renderApp({ device });

  expect(await findButton(/^The Borrowed Inheritance, by/)).toBeOnTheScreen();
});

test('a directory that is removed in Settings is not scanned again', async () => {
  const { device, user, restart } = await renderApp();
  device.answerDirectoryPicker('Downloads');
  await user.press(await findButton('Choose folder'));
  await user.press(screen.getByRole('tab', { name: 'Settings' }));

  await user.press(await findButton(/^Stop watching/));
  await screen.findByText('No longer watching that folder');
  const listFiles = jest.spyOn(device.platform.directoryScanner, 'listFiles');
  await restart();

  await screen.findByText('No stories yet');
  expect(listFiles).not.toHaveBeenCalled();
});
