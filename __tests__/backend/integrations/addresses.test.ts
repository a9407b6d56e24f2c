import { expect, test } from 'vitest';
import {
  addressIn,
  mayConnect,
} from '../../../backend/services/webhooks/addresses';

// Nothing here opens a connection.

test.each([
  ['127.0.0.1', 'http https'],
  ['10.1.2.3', 'http https'],
  ['172.31.255.255', 'http https'],
  ['192.168.1.20', 'http https'],
  ['[::1]', 'http https'],
  ['[fd12::1]', 'http https'],
  ['[::ffff:192.168.1.20]', 'http https'],
  ['172.32.0.1', 'https'],
  ['203.0.113.7', 'https'],
  ['[2001:db8::1]', 'https'],
  ['[::ffff:203.0.113.7]', 'https'],
  ['169.254.1.1', ''],
  ['0xa9fe0101', ''],
  ['[::ffff:169.254.1.1]', ''],
  ['[64:ff9b::169.254.1.1]', ''],
  ['[fe80::1]', ''],
  ['0.0.0.0', ''],
  ['[::]', ''],
  ['224.0.0.1', ''],
])('%s may be reached by: %s', (host, allowed) => {
  const address = addressIn(new URL(`https://${host}/`))!;
  expect(
    ['http', 'https'].filter(name => mayConnect(`${name}:`, address)).join(' '),
  ).toBe(allowed);
});

test('a name is no address, so it is checked when it is looked up', () => {
  expect(addressIn(new URL('https://10.0.0.1.example.org/'))).toBeNull();
});
