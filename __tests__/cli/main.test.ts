import { readFileSync, writeFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { commandBundle, THREADS } from '../../cli/bundleOptions';
import { scratchFolder } from '../hub/support/folder';
import { bundle, run } from '../support/command';
import { freePort } from '../support/freePort';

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
    'hub-release',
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

test('hub-release reaches a hub that runs with no link, and says so if none runs', async () => {
  const file = join(scratchFolder(), 'site.yaml');
  const release = () =>
    outcome(['hub-release', `${file}.data`, '--by', 'Night guard']);
  expect(await release()).toEqual({
    code: 1,
    output: expect.stringContaining('No running hub answers'),
  });

  writeFileSync(
    file,
    JSON.stringify({
      backend: `https://127.0.0.1:${await freePort()}`,
      key: 'k'.repeat(43),
      channels: { gate: { simulated: true } },
    }),
  );
  const hub = run(command.file, ['hub', file], {});
  onTestFinished(() => hub.kill());
  await hub.says(/No link to the backend/);
  expect(await release()).toEqual({
    code: 0,
    output: 'The hub has no lock of its own.\n',
  });
});

test('an installation brings exactly the packages that the command imports', () => {
  const { metafile } = buildSync({
    ...commandBundle,
    entryPoints: ['cli/main.ts', ...Object.values(THREADS)],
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
