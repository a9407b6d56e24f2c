import { fileURLToPath } from 'node:url';

// This file runs from cli/ in a checkout, and from dist/ once it is bundled.
const built = (folder: string): string =>
  fileURLToPath(new URL(`../dist/${folder}`, import.meta.url));

export const consoleDir = built('console');
export const simulatorDir = built('simulator');
