import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { StartupError } from './startupError';

const ASSIGNMENT = /^(?:export\s+)?([A-Za-z_]\w*)\s*=\s*(.*)$/;

/** Node's parser takes these without a word, and then a password is cut short or a database setting is lost. */
function problemWith(line: string): string | undefined {
  if (/[\0\uFFFD]/.test(line)) return 'Save the file as UTF-8';
  const [, name, value = ''] = ASSIGNMENT.exec(line) ?? [];
  if (!name) return 'Write NAME=value, or start a comment with #';
  if (/^[“”„‘’]/.test(value)) return `Use straight quotes around ${name}`;
  if (/^["'`]/.test(value)) {
    return /^("[^"]*"|'[^']*'|`[^`]*`)\s*(#.*)?$/.test(value)
      ? undefined
      : `The quotes around ${name} do not match`;
  }
  return /^[^#]*[^#\s]#/.test(value)
    ? `Put ${name} in quotes, since # starts a comment`
    : undefined;
}

export function readEnvFile(file: string): Record<string, string | undefined> {
  if (!existsSync(file)) return {};
  const settings = {};
  const lines = new TextDecoder().decode(readFileSync(file)).split(/\r\n?|\n/);
  for (const [index, line] of lines.map(each => each.trim()).entries()) {
    if (line === '' || line.startsWith('#')) continue;
    const problem = problemWith(line);
    if (problem)
      throw new StartupError(`${file}, line ${index + 1}: ${problem}`);
    Object.assign(settings, parseEnv(line.replace(ASSIGNMENT, '$1=$2')));
  }
  return settings;
}
