import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as mdi from '@mdi/js';
import type { Plugin } from 'vite';

const MODULE = 'virtual:icon-paths';
const SOURCES = ['src', 'node_modules/react-native-paper/src/components'];
const outlines: Record<string, unknown> = mdi;

function stringLiterals(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(file => /\.tsx?$/.test(file))
    .flatMap(
      file =>
        readFileSync(join(folder, file), 'utf8')
          .replaceAll(/^\s*(\/?\*|\/\/).*$/gm, '')
          .match(/(?<=['"])[a-z][a-z0-9-]*(?=['"])/g) ?? [],
    );
}

function outlineOf(name: string): unknown {
  return outlines[
    `mdi-${name}`.replaceAll(/-(.)/g, (_, first: string) => first.toUpperCase())
  ];
}

/** The outlines of the icons that the source names: the whole font would double the first load. */
export function iconsInUse(root: string): Plugin {
  return {
    name: 'icons-in-use',
    resolveId: {
      filter: { id: /^virtual:icon-paths$/ },
      handler: () => `\0${MODULE}`,
    },
    load: {
      filter: { id: /virtual:icon-paths$/ },
      handler() {
        const names = SOURCES.flatMap(folder =>
          stringLiterals(join(root, folder)),
        );
        const paths = Object.fromEntries(
          names.map(name => [name, outlineOf(name)]),
        );
        return `export default ${JSON.stringify(paths)};`;
      },
    },
  };
}
