import { TOTP } from 'otpauth';
import { onTestFinished } from 'vitest';
import {
  PASSWORD,
  startTestBackend,
  type TestBackend,
  type TestBackendOptions,
} from '../../support/backend';
import { FakeClock } from '../../support/fakeClock';

/** A backend on a fake clock, for the length of one test. */
export async function backendForTest(
  options: TestBackendOptions<FakeClock> = {},
) {
  const backend = await startTestBackend({
    clock: new FakeClock(),
    ...options,
  });
  onTestFinished(() => backend.stop());
  return backend;
}

export function signIn(backend: TestBackend, email: string, more: object = {}) {
  return backend.anonymous.post('/auth/login', {
    email,
    password: PASSWORD,
    ...more,
  });
}

export function codeAt(secret: string, timestamp: number) {
  return new TOTP({ secret }).generate({ timestamp });
}
