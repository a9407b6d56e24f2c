import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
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
