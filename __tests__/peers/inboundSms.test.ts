import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { SECRET, siteFrom, soon } from '../hub/support/site';
import { OWN_NUMBER, startKannel } from '../support/kannel';

const MANUAL = readFileSync(join(__dirname, '../../docs/hub-file.md'), 'utf8');

test("with the manual's Kannel service an SMS opens the barrier, and no reply is sent", async () => {
  const site = await siteFrom({
    hook: {},
    channels: { gate: { simulated: true } },
    readers: { number: { channel: 'gate', source: 'phone', to: OWN_NUMBER } },
  });
  await site.permit({ phone: '+4915112345678' });
  const service = /group = sms-service[^`]+/
    .exec(MANUAL)![0]
    .replace('192.0.2.2', '127.0.0.1')
    .replace('secret=...', `secret=${SECRET}`);
  const kannel = await startKannel({
    service,
    hookPort: site.running.hookPort!,
  });

  kannel.receive('+4915112345678', 'Open');
  await soon(site.rows).toEqual(['sms valid_permission']);
  kannel.receive('+4915199999999', 'open');
  await soon(site.rows).toEqual([
    'sms valid_permission',
    'sms unknown_credential',
  ]);
  expect((await site.barrier('gate')).state).toBe('open');

  // Replies would have reached the SMS centre before this message.
  await fetch(
    kannel.smsUrl().replace('{to}', '4930111').replace('{text}', 'last'),
  );
  await soon(() => kannel.parts().map(({ to }) => to)).toEqual(['4930111']);
}, 60_000);
