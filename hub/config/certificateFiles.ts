import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import type { Path, Problem } from './problem';
import type { HubFile } from './schema';

/** Node takes any file as a CA without a word, and then trusts nobody. */
function problemWith(path: string): string | undefined {
  if (!statSync(path, { throwIfNoEntry: false })?.isFile())
    return `No such file: ${path}`;
  return readFileSync(path, 'latin1').includes('-----BEGIN CERTIFICATE-----')
    ? undefined
    : `${path} holds no certificate in PEM form`;
}

/** Makes the hook's `certFile` and `keyFile` absolute, and returns what is wrong with them. */
export function resolveHookFiles({ hook }: HubFile, folder: string): Problem[] {
  if (!hook || (!hook.certFile && !hook.keyFile)) return [];
  const problem = (setting: string, message: string): Problem[] => [
    { path: ['hook', setting], message },
  ];
  if (!hook.certFile || !hook.keyFile)
    return problem('certFile', 'HTTPS needs both certFile and keyFile');
  hook.certFile = resolve(folder, hook.certFile);
  hook.keyFile = resolve(folder, hook.keyFile);
  const message = problemWith(hook.certFile);
  if (message) return problem('certFile', message);
  try {
    createSecureContext({
      cert: readFileSync(hook.certFile),
      key: readFileSync(hook.keyFile),
    });
    return [];
  } catch {
    return problem(
      'keyFile',
      `${hook.keyFile} is not the certificate's key, readable and unencrypted, in PEM form`,
    );
  }
}

/** Makes each `caFile` absolute, and returns what is wrong with those files. */
export function resolveCaFiles(file: HubFile, folder: string): Problem[] {
  const holders: [Path, HubFile | HubFile['devices'][string]][] = [[[], file]];
  for (const [name, device] of Object.entries(file.devices))
    holders.push([['devices', name], device]);
  return holders.flatMap(([path, holder]) => {
    if (!('caFile' in holder) || !holder.caFile) return [];
    holder.caFile = resolve(folder, holder.caFile);
    const message = problemWith(holder.caFile);
    return message ? [{ path: [...path, 'caFile'], message }] : [];
  });
}
