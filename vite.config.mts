import { resolve } from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { iconsInUse } from './scripts/vite/iconsInUse.mjs';
import { worklets } from './scripts/vite/worklets.mjs';

const root = import.meta.dirname;
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

export default defineConfig(({ mode }) => ({
  root: resolve(root, 'web'),
  base: '/app/',
  plugins: [iconsInUse(root), worklets(), react()],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: {
    extensions: [...extensions.map(e => `.web${e}`), ...extensions, '.json'],
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      {
        // Paper asks for each of these icon fonts in turn.
        find: /^(@react-native-vector-icons\/material-design-icons|.*vector-icons\/MaterialCommunityIcons)$/,
        replacement: resolve(root, 'web/paperIcon.ts'),
      },
    ],
  },
  build: {
    outDir: resolve(root, process.env.CONSOLE_DIR ?? 'dist/console'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 3000,
    // React Native libraries publish JSX in .js files.
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      checks: { pluginTimings: false },
    },
  },
}));
