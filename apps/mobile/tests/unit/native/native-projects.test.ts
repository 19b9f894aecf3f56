import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import packageManifest from '../../../package.json';
import { FONTS } from '../../../src/theme/typography';

const APP_DIRECTORY = path.resolve(__dirname, '../../..');
const fontFiles = readdirSync(path.join(APP_DIRECTORY, 'assets/fonts'));

test('op-sqlite is compiled with FTS5', () => {
  expect(packageManifest['op-sqlite'].fts5).toBe(true);
});

test('each font of the theme has a file of the same name, which is how Android finds it', () => {
  const fileNames = fontFiles.map((file) => path.parse(file).name);

  expect(fileNames).toEqual(expect.arrayContaining(Object.values(FONTS)));
});

test('Info.plist registers exactly the bundled fonts', () => {
  const plist = readFileSync(path.join(APP_DIRECTORY, 'ios/Tuckleaf/Info.plist'), 'utf8');

  expect(plist.match(/(?<=<string>fonts\/)[^<]+/g).sort()).toEqual(fontFiles.sort());
});

test.each([
  ['android/app/src/main/AndroidManifest.xml', /<queries>[^]*action\.TTS_SERVICE[^]*<\/queries>/],
  ['ios/Tuckleaf/Info.plist', /UIBackgroundModes<\/key>\s*<array>\s*<string>audio</],
])('%s declares what reading aloud needs', (filePath, expectedPattern) => {
  expect(readFileSync(path.join(APP_DIRECTORY, filePath), 'utf8')).toMatch(expectedPattern);
});
