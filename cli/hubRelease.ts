import { onSiteReleaseInput } from '../domain/hubLocks';
import { loadHubFile } from '../hub/config/load';
import { askToRelease } from '../hub/localCommands';
import { dataFolderOf } from './hub';

export async function hubRelease(
  path: string,
  options: { by: string; note?: string; dataDir?: string },
): Promise<void> {
  const input = onSiteReleaseInput.safeParse(options);
  if (!input.success)
    throw new Error(
      '--by takes a name of up to 100 characters, and --note one line of up to 500.',
    );
  const { linked, released, stillLocked } = await askToRelease(
    options.dataDir ?? dataFolderOf(loadHubFile(path), path),
    input.data,
  );
  if (linked)
    throw new Error('The hub has a link, so release the lock in the app.');
  if (released.length > 0) console.log(`Released: ${released.join(', ')}.`);
  if (stillLocked.length > 0)
    throw new Error(
      `Locked by the backend, which alone can end that: ${stillLocked.join(', ')}.`,
    );
  if (released.length === 0) console.log('The hub has no lock of its own.');
}
