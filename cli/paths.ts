import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

// This file runs from cli/ in a checkout, and from dist/ once it is bundled.
export const consoleDir = process.env.CONSOLE_DIR
  ? resolve(process.env.CONSOLE_DIR)
  : fileURLToPath(new URL('../dist/console', import.meta.url));
