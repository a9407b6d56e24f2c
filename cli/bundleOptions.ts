import type { BuildOptions } from 'esbuild';

/** How the command is bundled, for a release and for the tests that run it as a process. */
export const commandBundle = {
  outExtension: { '.js': '.mjs' },
  bundle: true,
  splitting: true,
  packages: 'external',
  // These are compiled in, as loading their 300 files took a third of the backend's start.
  alias: {
    kysely: './node_modules/kysely/dist/esm/index.js',
    'libphonenumber-js/min': './node_modules/libphonenumber-js/min/index.js',
  },
  platform: 'node',
  format: 'esm',
  target: 'node20',
  tsconfig: 'tsconfig.node.json',
  banner: {
    js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
  },
} satisfies BuildOptions;
