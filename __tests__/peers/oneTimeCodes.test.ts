import { execFileSync } from 'node:child_process';
import { expect, onTestFinished, test } from 'vitest';
import { PASSWORD, startTestBackend } from '../support/backend';

test('a code from oathtool signs in', async () => {
  const backend = await startTestBackend({
    settings: { requireOneTimeCodes: true },
  });
  onTestFinished(backend.stop);
  const login = { email: backend.operator.email, password: PASSWORD };
  const { enrolment } = (await backend.anonymous.post('/auth/login', login))
    .body;

  const secret = new URL(enrolment.uri).searchParams.get('secret')!;
  const code = execFileSync('oathtool', ['--totp', '--base32', secret], {
    encoding: 'utf8',
  });
  expect(
    (await backend.anonymous.ok.post('/auth/login', { ...login, code })).role,
  ).toBe('operator');
});
