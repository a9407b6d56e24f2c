import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const OWNER_ONLY = 0o600;

export function makePrivateFolder(folder: string): void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
}

/** A crash leaves the old file or the new one, never half of either. */
export function writePrivateFile(file: string, content: string): void {
  makePrivateFolder(path.dirname(file));
  const draft = `${file}.${process.pid}.tmp`;
  writeFileSync(draft, content, { mode: OWNER_ONLY, flush: true });
  renameSync(draft, file);
}
