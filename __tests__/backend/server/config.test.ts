import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { parseConfig } from '../../../backend/config';
import { readEnvFile } from '../../../backend/envFile';

const folder = mkdtempSync(path.join(tmpdir(), 'barrier-env-'));
afterAll(() => rmSync(folder, { recursive: true }));

function read(content: string | Buffer) {
  const file = path.join(folder, '.env');
  writeFileSync(file, content);
  return readEnvFile(file);
}

test('with no settings the backend listens on loopback only, and an empty setting counts as none', () => {
  expect(parseConfig({ PORT: '', DATABASE_URL: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 8443,
    dataDir: path.resolve('data'),
    databaseUrl: undefined,
  });
});

test.each([
  ['PORT', '70000'],
  ['PORT', '8443x'],
  ['DATABASE_URL', 'mysql://gates:hunter22@db/gates'],
  ['PUBLIC_URL', 'http://gates.example.org'],
  ['SMTP_URL', 'mail.example.org'],
  ['SMS_URL', 'https://sms.example.org/send?to={to}&key=hunter22'],
  ['ADMIN_PASSWORD', 'hunter2'],
  ['TRUST_PROXY', 'true'],
  ['TLS_CERT_FILE', 'cert-without-key.pem'],
])(
  '%s=%s is refused in one line that names the setting and not the value',
  (name, value) => {
    expect(() => parseConfig({ [name]: value })).toThrow(
      new RegExp(`^${name}(?!.*hunter).*$`),
    );
  },
);

test.each([
  ['from Notepad', '\uFEFFPORT=9443\r\nADMIN_PASSWORD="Süd#2027"\r\n'],
  ['from a shell script', "export PORT=9443\nexport ADMIN_PASSWORD='Süd#2027'"],
  [
    'with spaces and comments',
    '  # Port\n\t\n  PORT = 9443 # not 443\nADMIN_PASSWORD = "Süd#2027"  \n',
  ],
])('a .env %s reads like a clean one', (_, content) => {
  expect(read(content)).toEqual({ PORT: '9443', ADMIN_PASSWORD: 'Süd#2027' });
});

test.each([
  [
    Buffer.from('\uFEFFPORT=9443\r\n', 'utf16le'),
    /line 1: Save the file as UTF-8/,
  ],
  [
    Buffer.from('ADMIN_PASSWORD=Süd-2027', 'latin1'),
    /line 1: Save the file as UTF-8/,
  ],
  [
    'PORT=9443\nADMIN_PASSWORD=long enough#1',
    /line 2: Put ADMIN_PASSWORD in quotes/,
  ],
  ['Gate settings\nPORT=9443', /line 1: Write NAME=value/],
  [
    'SECRET_KEY="never closed\nPORT=9443',
    /line 1: The quotes around SECRET_KEY/,
  ],
  ['ADMIN_PASSWORD=“from a word processor”', /line 1: Use straight quotes/],
])(
  'a .env that would be misread names its line and the cause (%#)',
  (content, message) => {
    expect(() => read(content)).toThrow(message);
  },
);

test.each([
  ['postgres://a:b@db.example.org/gates', '?sslmode=verify-full'],
  [
    'postgres://a:b@db.example.org/gates?sslmode=prefer',
    '?sslmode=verify-full',
  ],
  ['postgres:///gates?host=192.0.2.7', '?host=192.0.2.7&sslmode=verify-full'],
  ['postgres://a:b@db.example.org/gates?sslmode=disable', '?sslmode=disable'],
  ['postgres://a:b@localhost/gates', ''],
  ['postgres://a@[::1]:5432/gates', ''],
  ['postgres://a@%2Frun%2Fpostgresql/gates', ''],
  ['postgres://a@/gates?host=/run/postgresql', '?host=/run/postgresql'],
])('%s is used with the query "%s"', (url, query) => {
  expect(parseConfig({ DATABASE_URL: url }).databaseUrl).toBe(
    url.split('?')[0] + query,
  );
});
