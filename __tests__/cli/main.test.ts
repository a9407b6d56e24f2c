import { readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { buildSync } from 'esbuild';
import { afterAll, expect, test } from 'vitest';
import { commandBundle } from '../../cli/bundleOptions';
import { bundle, run } from '../support/command';

const manifest = JSON.parse(readFileSync('package.json', 'utf8'));
const command = bundle();
afterAll(command.remove);

async function outcome(args: string[]) {
  const program = run(command.file, args, {});
  return { code: await program.exited, output: program.output() };
}

test('--version and --help answer, and the help names every command and setting', async () => {
  expect(await outcome(['--version'])).toEqual({
    code: 0,
    output: `${manifest.version}\n`,
  });

  const help = await outcome(['--help']);
  const settings = readFileSync('backend/config.ts', 'utf8').match(
    /(?<=^ {2})[A-Z_]+(?=: )/gm,
  )!;
  expect(help.code).toBe(0);
  expect(settings).toContain('DATABASE_URL');
  for (const word of [
    'serve',
    'demo',
    'hub',
    'backup',
    'restore',
    'reset-password',
    ...settings,
  ]) {
    expect(help.output).toContain(word);
  }
});

test('a mistyped command gets a suggestion', async () => {
  expect(await outcome(['sevre'])).toEqual({
    code: 1,
    output: expect.stringContaining('Did you mean serve?'),
  });
});

test('an installation brings exactly the packages that the command imports', () => {
  const { metafile } = buildSync({
    ...commandBundle,
    entryPoints: ['cli/main.ts'],
    outdir: 'unwritten',
    write: false,
    metafile: true,
  });
  const imported = Object.values(metafile.outputs)
    .flatMap(output => output.imports)
    .filter(({ external, path }) => external && !isBuiltin(path))
    .map(({ path }) => /^(@[^/]+\/)?[^/]+/.exec(path)![0]);
  const foundByPath = ['dejavu-fonts-ttf', 'pdfkit'];
  expect([...new Set([...imported, ...foundByPath])].sort()).toEqual(
    Object.keys(manifest.dependencies).sort(),
  );
});
