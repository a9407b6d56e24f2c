import { cpSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { version } from '../../../package.json';
import { FakeClock } from '../../support/fakeClock';
import { pinOpens, siteAsSeen } from '../../support/sampleData';
import { emptyStorage } from '../../support/storage';
import { backendForTest, signIn } from './support';

const RELEASES = path.join(__dirname, '../../fixtures/releases');
const stored = readdirSync(RELEASES).filter(name => /^\d/.test(name));

test.each([...new Set([...stored, version])])(
  'the data folder of release %s opens with everything in it',
  async release => {
    const { env, dataDir, remove } = await emptyStorage('');
    onTestFinished(remove);
    cpSync(path.join(RELEASES, release), dataDir, { recursive: true });
    const { now, token, controllerKey, seen } = JSON.parse(
      readFileSync(path.join(dataDir, 'expected.json'), 'utf8'),
    );

    const backend = await backendForTest({
      existing: env,
      clock: new FakeClock(now),
    });
    expect(await siteAsSeen(backend.client(token))).toMatchObject(seen);
    expect((await signIn(backend, 'operator@example.org')).status).toBe(200);
    expect(await pinOpens(backend, controllerKey)).toBe(true);
  },
);
