import { once } from 'node:events';
import { chmodSync, rmSync } from 'node:fs';
import { createServer, request, type Server } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import {
  onSiteReleaseInput,
  type OnSiteReleaseInput,
} from '../domain/hubLocks';
import type { OnSiteRelease } from './hub';
import { causeOf, type Log } from './log';

/** It lies in the hub's data folder, so only the hub's own user and root can reach it. */
function socketIn(folder: string): string {
  return join(folder, 'hub.sock');
}

/** Lets `askToRelease` reach the running hub. A hub that cannot listen still controls its barriers. */
export function listenForRelease(
  folder: string,
  release: (input: OnSiteReleaseInput) => OnSiteRelease,
  log: Log,
): Server {
  const path = socketIn(folder);
  const cannot = (error: unknown): void =>
    log.warn(`The release command cannot reach this hub: ${causeOf(error)}`);
  const server = createServer((asked, answer) => {
    json(asked)
      .then(body => release(onSiteReleaseInput.parse(body)))
      .then(
        result => answer.end(JSON.stringify(result)),
        () => answer.writeHead(400).end(),
      );
  });
  try {
    rmSync(path, { force: true });
    server.on('error', cannot).listen(path);
    chmodSync(path, 0o600);
  } catch (error) {
    cannot(error);
  }
  return server.unref();
}

export async function askToRelease(
  folder: string,
  input: OnSiteReleaseInput,
): Promise<OnSiteRelease> {
  const asked = request({ socketPath: socketIn(folder), method: 'POST' });
  asked.end(JSON.stringify(input));
  try {
    const [answer] = (await once(asked, 'response')) as [NodeJS.ReadableStream];
    return (await json(answer)) as OnSiteRelease;
  } catch (error) {
    throw new Error(
      `No running hub answers in ${folder} (${causeOf(error)}). Start the hub, and run this as its user or as root.`,
      { cause: error },
    );
  }
}
