import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import packageManifest from '../../../package.json';
import { FONTS } from '../../../src/theme/typography';

const APP_DIRECTORY = path.resolve(__dirname, '../../..');
const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/tuckleaf';
const readAppFile = (filePath) => readFileSync(path.join(APP_DIRECTORY, filePath), 'utf8');
const listAppFiles = (directory, pattern) =>
  readdirSync(path.join(APP_DIRECTORY, directory)).filter((name) => pattern.test(name));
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

test('Info.plist has the system copy each opened file to the Inbox', () => {
  expect(plist).toMatch(/LSSupportsOpeningDocumentsInPlace<\/key>\s*<false/);
});

test('Info.plist lets each screen style the status bar', () => {
  expect(plist).toMatch(/UIViewControllerBasedStatusBarAppearance<\/key>\s*<true/);
});

test.each(listAppFiles('ios/Tuckleaf', /\.(swift|mm)$/))(
  'the Xcode project compiles %s',
  (fileName) => {
    expect(readAppFile('ios/Tuckleaf.xcodeproj/project.pbxproj')).toContain(
      `/* ${fileName} in Sources */,`,
    );
  },
);

test.each(listAppFiles('ios/Tuckleaf', /\.mm$/))(
  'codegen registers the module in %s',
  (fileName) => {
    const { name } = path.parse(fileName);

    expect(packageManifest.codegenConfig.ios.modulesProvider).toHaveProperty(name, name);
  },
);

test.each(listAppFiles(KOTLIN_DIRECTORY, /Module\.kt$/))(
  'TuckleafPackage registers the module in %s',
  (fileName) => {
    expect(readAppFile(`${KOTLIN_DIRECTORY}/TuckleafPackage.kt`)).toContain(
      `::${path.parse(fileName).name},`,
    );
  },
);
