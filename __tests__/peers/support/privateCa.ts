import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { isIP } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** A CA made by OpenSSL, as a customer's would be, and a server certificate from it for one address or name. */
export function certificateFor(address: string) {
  const folder = mkdtempSync(path.join(tmpdir(), 'barrier-ca-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const request = (line: string) =>
    execFileSync(
      'openssl',
      `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes ${line}`.split(
        ' ',
      ),
      { cwd: folder, stdio: 'pipe' },
    );
  request('-subj /CN=CA -keyout ca.key -out ca.pem');
  request(
    `-subj /CN=server -keyout server.key -out server.pem -CA ca.pem -CAkey ca.key -addext basicConstraints=CA:FALSE -addext subjectAltName=${isIP(address) ? 'IP' : 'DNS'}:${address}`,
  );
  const file = (name: string) => path.join(folder, name);
  return {
    ca: file('ca.pem'),
    cert: file('server.pem'),
    key: file('server.key'),
  };
}
