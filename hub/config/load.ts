import { readFileSync, statSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import {
  isMap,
  isNode,
  isScalar,
  LineCounter,
  parseDocument,
  type Document,
} from 'yaml';
import { resolveCaFiles, resolveHookFiles } from './certificateFiles';
import { check, type Path } from './problem';
import { problemsOf } from './rules';
import { hubFile, type HubFile } from './schema';

/** Its message has a line for each fault: file, line, setting and cause. */
export class HubFileError extends Error {}

/** Paths in the file are relative to the file. */
export function loadHubFile(path: string): HubFile {
  if (!statSync(path, { throwIfNoEntry: false })?.isFile())
    throw new HubFileError(`${path}: No such file`);
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path));
  } catch (error) {
    if (!(error instanceof TypeError)) throw error;
    throw new HubFileError(`${path}: Save the file as UTF-8`);
  }
  return parseHubFile(text, path);
}

export function parseHubFile(saved: string, path: string): HubFile {
  const text = saved.replace(/\r\n?/g, '\n');
  const lines = new LineCounter();
  const document = parseDocument(text, {
    schema: 'failsafe',
    merge: true,
    lineCounter: lines,
    prettyErrors: false,
  });
  const fail = (faults: [offset: number, cause: string][]): never => {
    const sorted = faults.sort(([a], [b]) => a - b);
    throw new HubFileError(
      sorted
        .map(
          ([offset, cause]) =>
            `${path}:${lines.linePos(offset).line || 1}: ${cause}`,
        )
        .join('\n'),
    );
  };

  // Mail and web pages put these in place of spaces, and YAML takes them for letters.
  const noBreak = text.search(/(?<=^ *|:)\u00a0/m);
  if (noBreak >= 0)
    fail([[noBreak, 'This line has a no-break space; type an ordinary one']]);
  // The first syntax error causes most of those after it.
  const [syntax] = [...document.errors, ...document.warnings];
  if (syntax) fail([[syntax.pos[0], syntax.message]]);
  let content: unknown;
  try {
    content = document.toJS();
  } catch {
    fail([
      [
        0,
        'A value starts with * or follows <<, but names no anchor; put it in quotes',
      ],
    ]);
  }

  const { value: file, problems } = check(hubFile, content ?? {});
  if (file) {
    const folder = dirname(path);
    file.dataDir &&= resolve(folder, file.dataDir);
    problems.push(
      ...problemsOf(file),
      ...resolveCaFiles(file, folder),
      ...resolveHookFiles(file, folder),
    );
  }
  if (file && problems.length === 0) return file;
  return fail(
    problems.map(({ path: at, message }) => [
      offsetOf(document, at),
      `${at.join('.') || 'file'}: ${message}`,
    ]),
  );
}

/** Where the setting is named, or else the nearest heading above it. */
function offsetOf(document: Document, path: Path): number {
  let node: unknown = document.contents;
  let offset = 0;
  for (const step of path) {
    const pair = isMap(node)
      ? node.items.find(({ key }) => isScalar(key) && key.value === step)
      : undefined;
    if (!pair || !isNode(pair.key)) break;
    offset = pair.key.range?.[0] ?? offset;
    node = pair.value;
  }
  return offset;
}
