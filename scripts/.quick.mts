// Builds dist/: the web console, and then the command, whose presence marks a whole build.
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import * as esbuild from 'esbuild';
import * as vite from 'vite';
import { commandBundle, COMPILED_IN, THREADS } from '../cli/bundleOptions';

const CONSOLE = 'dist/console';

async function buildConsole(): Promise<void> {
  await vite.build({ logLevel: 'warn' });
  for (const file of await readdir(CONSOLE, { recursive: true })) {
    if (/\.(js|css)$/.test(file)) {
      const path = join(CONSOLE, file);
      const bytes = await readFile(path);
      await writeFile(`${path}.gz`, gzipSync(bytes, { level: 9 }));
    }
  }
}

async function buildSimulatorPage(): Promise<void> {
  await esbuild.build({
    entryPoints: ['main.tsx', 'page.css', 'index.html'].map(file =>
      join('demo/page', file),
    ),
    outdir: 'dist/simulator',
    loader: { '.html': 'copy' },
    bundle: true,
    minify: true,
    format: 'esm',
    tsconfigRaw: { compilerOptions: { jsx: 'react-jsx' } },
  });
}

async function buildCommand(): Promise<void> {
  await esbuild.build({
    ...commandBundle,
    entryPoints: { 'barrier-access': 'cli/main.ts', ...THREADS },
    outdir: 'dist',
  });
  for (const name of COMPILED_IN) {
    const folder = join('node_modules', name);
    for (const file of await readdir(folder)) {
      if (file.startsWith('LICENSE'))
        await cp(join(folder, file), join('dist/licences', name, file));
    }
  }
}

await rm('dist', { recursive: true, force: true });
console.log('Building the web console.');
await buildConsole();
console.log('Building the command.');
await buildSimulatorPage();
await buildCommand();
