import { onSiteReleaseInput } from '../domain/hubLocks';
import { askToRelease } from '../hub/localCommands';

export async function hubRelease(
  folder: string,
  options: { by: string; note?: string },
): Promise<void> {
  const input = onSiteReleaseInput.safeParse(options);
  if (!input.success)
    throw new Error(
      '--by takes a name of up to 100 characters, and --note one line of up to 500.',
    );
  const { linked, released, stillLocked } = await askToRelease(
    folder,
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
