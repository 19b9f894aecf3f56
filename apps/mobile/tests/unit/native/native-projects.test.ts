import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import packageManifest from '../../../package.json';
import { FONTS } from '../../../src/theme/typography';

const APP_DIRECTORY = path.resolve(__dirname, '../../..');
const readAppFile = (filePath) => readFileSync(path.join(APP_DIRECTORY, filePath), 'utf8');
const plist = readAppFile('ios/Tuckleaf/Info.plist');
const fontFiles = readdirSync(path.join(APP_DIRECTORY, 'assets/fonts'));

test('op-sqlite is compiled with FTS5', () => {
  expect(packageManifest['op-sqlite'].fts5).toBe(true);
});

test('each font of the theme has a file of the same name, which is how Android finds it', () => {
  const fileNames = fontFiles.map((file) => path.parse(file).name);

  expect(fileNames).toEqual(expect.arrayContaining(Object.values(FONTS)));
});

test('Info.plist registers exactly the bundled fonts', () => {
  expect(plist.match(/(?<=<string>fonts\/)[^<]+/g).sort()).toEqual(fontFiles.sort());
});

test.each([
  ['android/app/src/main/AndroidManifest.xml', /<queries>[^]*action\.TTS_SERVICE[^]*<\/queries>/],
  ['ios/Tuckleaf/Info.plist', /UIBackgroundModes<\/key>\s*<array>\s*<string>audio</],
])('%s declares what reading aloud needs', (filePath, expectedPattern) => {
  expect(readAppFile(filePath)).toMatch(expectedPattern);
});

test('Info.plist names the scene delegate, without which the app has no window', () => {
  expect(plist).toMatch(/UISceneDelegateClassName<\/key>\s*<string>\S+\.SceneDelegate</);
});

test('Info.plist lets each screen style the status bar', () => {
  expect(plist).toMatch(/UIViewControllerBasedStatusBarAppearance<\/key>\s*<true/);
});

test.each(
  readdirSync(path.join(APP_DIRECTORY, 'ios/Tuckleaf')).filter((name) =>
    /\.(swift|mm)$/.test(name),
  ),
)('the Xcode project compiles %s', (fileName) => {
  expect(readAppFile('ios/Tuckleaf.xcodeproj/project.pbxproj')).toContain(
    `/* ${fileName} in Sources */,`,
  );
});
