import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { Agent } from 'node:https';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { commandBundle, THREADS } from '../../cli/bundleOptions';
import { apiClient } from './apiClient';

export const ADMIN = {
  email: 'admin@example.org',
  password: 'correct horse battery',
};

/** Bundles a program like a release, with an empty console. It lies inside the project, where its packages are. */
export function bundle(entry = 'cli/main.ts') {
  mkdirSync('.cache', { recursive: true });
  const folder = mkdtempSync(path.resolve('.cache/bundle-'));
  const outdir = path.join(folder, 'dist');
  mkdirSync(path.join(outdir, 'console'), { recursive: true });
  buildSync({
    ...commandBundle,
    entryPoints: { main: entry, ...THREADS },

    outdir,
  });
  return {
    file: path.join(outdir, 'main.mjs'),
    remove: () => rmSync(folder, { recursive: true }),
  };
}

/** A program in its own process, with no settings but the given ones. */
export function run(file: string, args: string[], env: Record<string, string>) {
  const child = spawn(process.execPath, [file, ...args], {
    env,
    cwd: env.DATA_DIR ?? tmpdir(),
  });
  const changes = new EventEmitter();
  let output = '';
  let ended = false;
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => {
      output += text;
      changes.emit('change');
    });
  }
  const exited = once(child, 'close').then(([code]) => {
    ended = true;
    changes.emit('change');
    return code as number | null;
  });

  return {
    child,
    /** The exit code. */
    exited,
    output: () => output,
    async says(pattern: RegExp) {
      while (!pattern.test(output)) {
        if (ended)
          throw new Error(`It ended before it said ${pattern}:\n${output}`);
        await once(changes, 'change');
      }
      return pattern.exec(output)!;
    },
    kill(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return exited;
    },
  };
}

/** `barrier-access serve`, on any free port unless `env` names one. */
export function serve(
  file: string,
  env: Record<string, string> & { DATA_DIR: string },
) {
  const backend = run(file, ['serve'], {
    PORT: '0',

    ADMIN_EMAIL: ADMIN.email,
    ADMIN_PASSWORD: ADMIN.password,
    ...env,
  });
  async function ready() {
    const url = (await backend.says(/Console: (\S+)\/app\//))[1]!;
    const ca = readFileSync(path.join(env.DATA_DIR, 'tls/ca.pem'), 'utf8');
    const agent = new Agent({ ca, keepAlive: true, maxSockets: 64 });
    const client = (token?: string) => apiClient(() => url, agent, token);
    async function signIn(credentials = ADMIN) {
      const { token } = await client().ok.post('/auth/login', credentials);
      return { token: token as string, ...client(token) };
    }
    return { url, ca, client, signIn };
  }
  return { ...backend, ready };
}
