import { setTimeout as sleep } from 'node:timers/promises';
import { v7 } from 'uuid';
import { expect, test, vi } from 'vitest';
import { privacySite } from '../../support/privacySite';

test('a read that is being decided when the backend stops is still stored, however slow it is', async () => {
  const { backend, hub } = await privacySite();
  const { access } = backend.services;
  const decide = access.decide.bind(access);
  const deciding = vi
    .spyOn(access, 'decide')
    .mockImplementation(async (...read) => {
      await vi.waitUntil(() => !backend.app.server.listening, 10_000);
      await sleep(200);
      return decide(...read);
    });
  const id = v7();
  hub.send({
    type: 'read',
    id,
    channel: 'north',
    method: 'anpr',
    value: 'M-AB-77',
    direction: 'in',
  });
  await vi.waitUntil(() => deciding.mock.calls.length > 0, 10_000);

  await backend.restart();
  expect(await backend.admin.ok.get(`/movements/${id}`)).toMatchObject({
    plate: 'M-AB-77',
  });
});
