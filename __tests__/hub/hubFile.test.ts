import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hubFileFor } from '../../domain/hubFileTemplate';
import { HubFileError, loadHubFile, parseHubFile } from '../../hub/config/load';
import { scratchFolder } from './support/folder';
import { EXAMPLES } from './support/site';

const FILE = `backend: https://barriers.example.org
key: 0123456789
devices:
  io: { driver: modbus, host: relays.example.org }
channels:
  gate:
    relays:
      open: { device: io, coil: 0 }
      close: { device: io, coil: 1 }
    inputs:
      loop: { device: io, input: 0, invert: yes }
`;

test.each(readdirSync(EXAMPLES))('the example %s is valid', name => {
  expect(Object.keys(loadHubFile(join(EXAMPLES, name)).channels)).not.toEqual(
    [],
  );
});

test('the file shown with a new key loads as pasted, whatever the key', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[!-~]{1,50}$/), key => {
      const file = parseHubFile(
        hubFileFor({ backendUrl: 'https://localhost:8443/', key }),
        'site.yaml',
      );
      expect(file).toMatchObject({
        key,
        backend: 'https://localhost:8443/',
        channels: { trial: { simulated: true } },
      });
    }),
    { seed: 8 },
  );
});

test('values stay as typed, and Windows line ends and a byte-order mark change nothing', () => {
  const path = join(scratchFolder(), 'site.yaml');
  writeFileSync(path, `\ufeff${FILE.replaceAll('\n', '\r\n')}`);
  expect(loadHubFile(path)).toEqual(parseHubFile(FILE, path));
  expect(loadHubFile(path)).toMatchObject({
    key: '0123456789',
    channels: { gate: { inputs: { loop: { invert: true } } } },
  });
});

test.each(['utf16le', 'latin1'] as const)(
  'a file saved as %s is refused with the cause',
  encoding => {
    const path = join(scratchFolder(), 'site.yaml');
    writeFileSync(
      path,
      `${encoding === 'utf16le' ? '\ufeff' : ''}${FILE.replace('gate', 'Tor Süd')}`,
      encoding,
    );
    expect(() => loadHubFile(path)).toThrow('Save the file as UTF-8');
  },
);

test.each([
  ['key: ', 'key:\u00a0', '2: This line has a no-break space'],
  [
    'devices:',
    'hook: { secret: replace-with-a-long-random-secret }\ndevices:',
    '3: hook.secret: Replace the',
  ],
  ['devices:', 'caFile: hub\ndevices:', '3: caFile: No such file'],
  [
    'devices:',
    'caFile: package.json\ndevices:',
    `3: caFile: ${resolve('package.json')} holds no certificate`,
  ],
  [
    'devices:',
    'devices:\n  b: { driver: mqtt, url: "mqtt://b", caFile: ca.pem }',
    '4: devices.b.url: With a caFile use mqtts://',
  ],
  [
    'devices:',
    'devices:\n  b: { driver: mqtt, url: "mqtt://hub:pw@b" }',
    '4: devices.b.url: Give "username" and "password"',
  ],
  ['https:', 'http:', '1: backend: Use the https address'],
  ['key: 0123456789\n', '', '1: key: This setting is missing'],
  [
    'driver: modbus',
    'driver: knx',
    '4: devices.io.driver: Use modbus, shelly or mqtt',
  ],
  [
    'relays.example.org',
    'relays.example.org:502',
    '4: devices.io.host: Use a bare host name',
  ],
  ['    relays:', '\trelays:', '7: Tabs are not allowed'],
  [
    'coil: 0',
    'coil: 00017',
    '8: channels.gate.relays.open.coil: Use a whole number with no unit and no leading zeros',
  ],
  [
    'io, coil: 0',
    'oi, coil: 0',
    '8: channels.gate.relays.open.device: No device has this name',
  ],
  [
    'coil: 1',
    'coil: 0',
    '9: channels.gate.relays.close: This relay is already used by channels.gate.relays.open',
  ],
  ['close:', 'open:', '9: Map keys must be unique'],
  [
    'close:',
    'step:',
    '9: channels.gate.relays.step: A step contact needs the "closed" input',
  ],
  ['loop:', 'lopp:', '11: channels.gate.inputs.lopp: No such setting here'],
  [
    'invert:',
    'inverted:',
    '11: channels.gate.inputs.loop.inverted: No such setting here',
  ],
  [
    '    inputs:',
    '    travelSeconds: 2,5\n    inputs:',
    '10: channels.gate.travelSeconds: Use a number with a decimal point',
  ],
])('%j written as %j is named by line and cause', (right, wrong, message) => {
  expect(() => parseHubFile(FILE.replace(right, wrong), 'site.yaml')).toThrow(
    `site.yaml:${message}`,
  );
});

test('a damaged file loads, or is refused by line and without its secrets', () => {
  const files = readdirSync(EXAMPLES).map(name =>
    readFileSync(join(EXAMPLES, name), 'utf8'),
  );
  let refused = 0;
  fc.assert(
    fc.property(
      fc.constantFrom(...files),
      fc.nat(),
      fc.nat(12),
      fc.stringMatching(/^[ :{}[\]*&!|>"'\n\t-]{0,2}$/),
      (text, place, length, typed) => {
        const at = place % text.length;
        try {
          parseHubFile(
            text.slice(0, at) + typed + text.slice(at + length),
            'site.yaml',
          );
        } catch (error) {
          refused += 1;
          expect(error).toBeInstanceOf(HubFileError);
          expect((error as Error).message).toMatch(/^site\.yaml:\d+: \S/);
          expect((error as Error).message).not.toMatch(
            /random-secret$|broker-password$/m,
          );
        }
      },
    ),
    { seed: 8, numRuns: 250 },
  );
  expect(refused).toBeGreaterThan(50);
});
