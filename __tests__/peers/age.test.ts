import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { backendForTest } from '../backend/server/support';
import { bundle, run } from '../support/command';
import { emptyStorage } from '../support/storage';
import { program } from './support/program';

const PASSPHRASE = 'vier Äpfel im Hof';
const command = bundle();
afterAll(command.remove);

/** Runs a shell command on a terminal, and types the passphrase at each prompt. */
async function typingPassphrase(line: string, prompts: string[]) {
  const terminal = program('script', ['-qec', line, '/dev/null']);
  for (const prompt of prompts) {
    await expect.poll(terminal.output, { timeout: 30_000 }).toContain(prompt);
    terminal.child.stdin.write(`${PASSPHRASE}\r`);
  }
  expect((await terminal.ended)[0], terminal.output()).toBe(0);
  return terminal.output();
}

test(
  'age opens a back-up whose passphrase was typed, and what age encrypts is restored',
  { timeout: 120_000 },
  async () => {
    const { dataDir } = await backendForTest({ env: { DATABASE_URL: '' } });
    const file = (name: string) => path.join(dataDir, name);
    const shown = await typingPassphrase(
      `DATA_DIR=${dataDir} ${process.execPath} ${command.file} backup ${file('ours')}`,
      ['Passphrase', 'Once more'],
    );
    expect(shown).not.toContain('Äpfel');

    await typingPassphrase(`age -d -o ${file('plain')} ${file('ours')}`, [
      'Enter passphrase',
    ]);
    expect(gunzipSync(readFileSync(file('plain'))).toString()).toContain(
      'operator@example.org',
    );

    await typingPassphrase(`age -p -o ${file('theirs')} ${file('plain')}`, [
      'Enter passphrase',
      'Confirm passphrase',
    ]);
    const { env, remove } = await emptyStorage('');
    onTestFinished(remove);
    writeFileSync(
      path.join(env.DATA_DIR, '.env'),
      `BACKUP_PASSPHRASE=${PASSPHRASE}\n`,
    );
    await run(command.file, ['restore', file('theirs')], env).says(/Restored/);
  },
);
