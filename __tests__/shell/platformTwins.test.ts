import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';

// Metro tries one extension after another, so it takes `A.ts` before `A.ios.tsx`. Jest does not.
test("each phone's twin has the extension of the file that it replaces", () => {
  const files = readdirSync('src', { recursive: true, encoding: 'utf8' });
  const replaced = files
    .filter(file => /\.(ios|android)\.tsx?$/.test(file))
    .map(file => file.replace(/\.(ios|android)\./, '.'));
  expect(replaced).not.toEqual([]);
  expect(files).toEqual(expect.arrayContaining(replaced));
});
