import type { BuildOptions } from 'esbuild';
import { dependencies, devDependencies } from '../package.json';

/** Loading their 400 files one by one took two fifths of the backend's start. */
export const COMPILED_IN = [
  'fastify-type-provider-zod',
  'kysely',
  'libphonenumber-js',
  'zod',
];

/** Programs that the command starts as threads or processes, and finds beside itself. */
export const THREADS = {
  planEncoder: 'backend/services/plans/planEncoder.mjs',
  sqliteWorker: 'backend/database/drivers/sqliteWorker.mjs',
  workbookWorker: 'backend/services/permissions/import/workbookWorker.mjs',
};

/** How the command is bundled, for a release and for the tests that run it as a process. */
export const commandBundle = {
  outExtension: { '.js': '.mjs' },
  bundle: true,
  splitting: true,
  external: Object.keys({ ...dependencies, ...devDependencies }).filter(
    name => !COMPILED_IN.includes(name),
  ),
  platform: 'node',
  format: 'esm',
  target: 'node20',
  tsconfig: 'tsconfig.node.json',
  banner: {
    js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
  },
} satisfies BuildOptions;
