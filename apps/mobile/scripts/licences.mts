/**
 * Collects the licence of every font and of every package in the release bundles, for the Licences
 * screen. Run `npm run bundle` first. With `--check` it fails if the committed list is stale.
 */
import fs from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '..');
const FONT_LICENCE_DIRECTORY = path.join(APP_DIRECTORY, 'assets/licences');
const OUTPUT_PATH = path.join(APP_DIRECTORY, 'src/features/settings/generated/licences.json');
const PACKAGE_DIRECTORY = /^.*[\\/]node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/;
const LICENCE_FILE_NAME = /^(licen[cs]e|copying|notice)/i;

const readText = (...segments: string[]) => fs.readFileSync(path.join(...segments), 'utf8');

/** Joins the hard-wrapped lines of each paragraph, so that the text wraps to a phone's width. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function listFontLicences() {
  return fs.readdirSync(FONT_LICENCE_DIRECTORY).map((fileName) => ({
    name: `${path.parse(fileName).name} font`,
    licence: 'OFL-1.1',
    text: unwrapParagraphs(readText(FONT_LICENCE_DIRECTORY, fileName)),
  }));
}

function readPackageLicence(directory: string) {
  const { name, license } = JSON.parse(readText(directory, 'package.json')) as {
    name: string;
    license: string;
  };
  const texts = fs
    .readdirSync(directory)
    .filter((fileName) => LICENCE_FILE_NAME.test(fileName))
    .map((fileName) => unwrapParagraphs(readText(directory, fileName)));
  return {
    name,
    licence: license,
    text: texts.join('\n\n') || `Published under the ${license} licence.`,
  };
}

function listPackageLicences() {
  const directories = ['android', 'ios']
    .flatMap(
      (platform) =>
        (
          JSON.parse(readText(APP_DIRECTORY, 'build', `${platform}.js.map`)) as {
            sources: string[];
          }
        ).sources,
    )
    .flatMap((source) => PACKAGE_DIRECTORY.exec(source)?.[0] ?? []);
  const licences = [...new Set(directories)].sort().map(readPackageLicence);
  const licencesByName = new Map(licences.map((licence) => [licence.name, licence]));
  return [...licencesByName.values()].sort((left, right) => (left.name < right.name ? -1 : 1));
}

const json = `${JSON.stringify([...listFontLicences(), ...listPackageLicences()], null, 2)}\n`;
if (!process.argv.includes('--check')) {
  fs.writeFileSync(OUTPUT_PATH, json);
} else if (readText(OUTPUT_PATH) !== json) {
  throw new Error(`${OUTPUT_PATH} is stale. Run: npm run licences -w @tuckleaf/mobile`);
}
