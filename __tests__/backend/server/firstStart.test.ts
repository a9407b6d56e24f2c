import { expect, onTestFinished, test } from 'vitest';
import { PASSWORD } from '../../support/backend';
import { emptyStorage } from '../../support/storage';
import { backendForTest } from './support';

test('a script that waits for /health can sign in at once', async () => {
  const storage = await emptyStorage();
  onTestFinished(() => storage.remove());
  const admin = { email: 'first@example.org', password: PASSWORD };
  let script: Promise<number[]> | undefined;

  await backendForTest({
    existing: storage.env,
    env: { ADMIN_EMAIL: admin.email, ADMIN_PASSWORD: admin.password },
    async extend(app) {
      async function askAndSignIn() {
        const health = await app.inject('/health');
        const signIn = await app.inject().post('/auth/login').body(admin);
        return [health.statusCode, signIn.statusCode];
      }
      app.server.once('listening', () => (script = askAndSignIn()));
    },
  });
  expect(await script).toEqual([200, 200]);
});
