import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { serveReaderDocument } from '../../../../packages/reader/dev/vite-plugin.ts';

// The `.web` extensions select the web implementations that React Native libraries ship.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react(), serveReaderDocument()],
  define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    include: ['comlink'],
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions: EXTENSIONS } },
  },
  assetsInclude: ['**/*.epub'],
  worker: { format: 'es' },
  clearScreen: false,
  server: { strictPort: true },
  build: { minify: false, reportCompressedSize: false },
}));
