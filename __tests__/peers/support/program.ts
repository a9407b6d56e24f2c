import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Runs a program until the test ends, and gathers what it prints. */
export function program(command: string, args: string[]) {
  const child = spawn(command, args, { cwd: join(__dirname, '../../..') });
  const ended = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', chunk => (output += chunk));
  async function stop(signal: NodeJS.Signals = 'SIGKILL') {
    child.kill(signal);
    return (await ended)[0];
  }
  onTestFinished(async () => void (await stop()));
  return {
    child,
    stop,
    ended,
    output: () => output,
    lines: () => output.split('\n').filter(Boolean),
  };
}
