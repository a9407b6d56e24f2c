import type { BuildOptions } from 'esbuild';

/** How the command is bundled, for a release and for the tests that run it as a process. */
export const commandBundle = {
  outExtension: { '.js': '.mjs' },
  bundle: true,
  splitting: true,
  packages: 'external',
  // Kysely is compiled in, as loading its 250 files took a quarter of the backend's start.
  alias: { kysely: './node_modules/kysely/dist/esm/index.js' },
  platform: 'node',
  format: 'esm',
  target: 'node20',
  tsconfig: 'tsconfig.node.json',
  banner: {
    js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
  },
} satisfies BuildOptions;
