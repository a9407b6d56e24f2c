import { test } from 'vitest';
import { example, siteFrom, soon } from '../hub/support/site';
import { program } from './support/program';

const PSEUDO_TERMINAL = `
import os, pty, sys
reader, port = pty.openpty()
print(os.ttyname(port), flush=True)
for line in sys.stdin:
    os.write(reader, line.encode())
`;

test('a card reader on a serial device opens the exit', async () => {
  const device = program('/usr/bin/python3', ['-c', PSEUDO_TERMINAL]);
  await soon(device.output).toMatch(/^\/dev\/.*\n/);
  const { channels, readers } = example('readers.yaml');
  const site = await siteFrom({
    channels,
    readers: { cards: { ...readers['exit-cards'], path: device.lines()[0] } },
  });
  await site.permit({ rfid: '04A1B2C3' });
  device.child.stdin.write('3283263748\r\n');
  await soon(site.movements).toMatchObject([
    { method: 'rfid', direction: 'out', result: 'granted' },
  ]);
  await soon(() => site.barrier('main-gate')).toMatchObject({ state: 'open' });
});
