// Lists every package in the phone and browser bundles, for the Licences screen.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  packagesInConsole,
  packagesInPhoneBundle,
  PLATFORMS,
} from './bundledPackages.mjs';

const FILE = 'src/shared/platform/licences.json';
/** The app shows their data, which the build copies or the backend serves, so no bundle names them. */
const COPIED = ['node_modules/@mdi/js', 'node_modules/date-holidays'];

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
  return { name, version, licence: license ?? 'See the text', text };
}

const folders = [
  ...COPIED,
  ...(await packagesInConsole()),
  ...PLATFORMS.flatMap(platform => [...packagesInPhoneBundle(platform)]),
];
const keyOf = ({ name, version }: Licence): string => `${name} ${version}`;
const bundled = new Map(
  folders.map(licenceOf).map(each => [keyOf(each), each]),
);
const keys = [...bundled.keys()].sort();

if (process.argv.includes('--check')) {
  const listed = (JSON.parse(readFileSync(FILE, 'utf8')) as Licence[]).map(
    keyOf,
  );
  const missing = keys.filter(key => !listed.includes(key));
  if (missing.length > 0) {
    console.error(`${FILE} lacks ${missing.join(', ')}. Run: npm run licences`);
    process.exit(1);
  }
} else {
  writeFileSync(
    FILE,
    `${JSON.stringify(
      keys.map(key => bundled.get(key)),
      null,
      2,
    )}\n`,
  );
}
