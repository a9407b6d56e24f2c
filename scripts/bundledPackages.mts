import { readFileSync } from 'node:fs';
import { build, type Rolldown } from 'vite';

export const PHONE_OUTPUT = '.cache/phone';
export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** The folders of the packages that hold these files. */
function packagesOf(files: string[]): Set<string> {
  return new Set(
    files.flatMap(
      file =>
        /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/.exec(
          file.replaceAll('\\', '/'),
        )?.[0] ?? [],
    ),
  );
}

/** Read from the bundle that the phone check has left. */
export function packagesInPhoneBundle(platform: Platform): Set<string> {
  const { sources } = JSON.parse(
    readFileSync(`${PHONE_OUTPUT}/${platform}.js.map`, 'utf8'),
  ) as { sources: string[] };
  return packagesOf(sources);
}

export async function packagesInConsole(): Promise<Set<string>> {
  const { output } = (await build({
    logLevel: 'warn',
    build: { write: false },
  })) as Rolldown.RolldownOutput;
  return packagesOf(
    output.flatMap(file => (file.type === 'chunk' ? file.moduleIds : [])),
  );
}
