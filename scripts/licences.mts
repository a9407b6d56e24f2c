// Lists every package in the phone and browser bundles, for the Licences screen.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  packagesInConsole,
  packagesInPhoneBundle,
  PLATFORMS,
} from './bundledPackages.mjs';

const FILE = 'src/shared/platform/licences.json';
/** The build copies their data, so no bundle names them. */
const COPIED = ['node_modules/@mdi/js'];

interface Licence {
  name: string;
  version: string;
  licence: string;
  text: string;
}

function licenceOf(folder: string): Licence {
  const read = (file: string): string =>
    readFileSync(join(folder, file), 'utf8');
  const { name, version, license } = JSON.parse(read('package.json')) as {
    name: string;
    version: string;
    license?: string;
  };
  const text = readdirSync(folder)
    .filter(file => /^(licen[cs]e|copying|notice)/i.test(file))
    .map(file => read(file).replaceAll('\r', '').trim())
    .join('\n\n');
  return { name, version, licence: license ?? text.split('\n')[0]!, text };
}

const folders = [
  ...COPIED,
  ...(await packagesInConsole()),
  ...PLATFORMS.flatMap(platform => [...packagesInPhoneBundle(platform)]),
];
const byName = new Map(
  folders
    .sort()
    .map(licenceOf)
    .map(each => [`${each.name} ${each.version}`, each]),
);
const list = `${JSON.stringify(
  [...byName.keys()].sort().map(key => byName.get(key)),
  null,
  2,
)}\n`;

if (!process.argv.includes('--check')) {
  writeFileSync(FILE, list);
} else if (readFileSync(FILE, 'utf8') !== list) {
  console.error(`${FILE} is out of date. Run: npm run licences`);
  process.exit(1);
}
