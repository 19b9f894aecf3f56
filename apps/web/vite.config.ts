import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const { SERVER_HOST = '127.0.0.1', SERVER_PORT = '3000' } = process.env;
const API_PATHS = /^\/(account|auth|billing|health|stats|stories|sync)([/?]|$)/;

/**
 * A worker's `location` is the URL that its response was stored under. Without the query string
 * that `@tuckleaf/sqlite-wasm` adds, SQLite would wait for a second script from the network.
 */
function addWorkerQuery<Entry extends { url: string }>(entry: Entry): Entry {
  const isWorker = entry.url.startsWith('assets/worker-');
  return isWorker ? { ...entry, url: `${entry.url}?&opfs-disable` } : entry;
}

export default defineConfig({
  plugins: [
    react(),
    // The service worker stores the app, so a second visit needs no request.
    VitePWA({
      injectRegister: false,
      manifest: false,
      workbox: {
        globPatterns: ['index.html', 'assets/*.{js,css,wasm,png}', 'assets/*-latin-[0-9]*.woff2'],
        globIgnores: ['assets/sqlite3-*.js'],
        navigateFallbackDenylist: [API_PATHS, /^\/licences\.txt$/],
        manifestTransforms: [(entries) => ({ manifest: entries.map(addWorkerQuery) })],
        clientsClaim: true,
      },
    }),
  ],
  optimizeDeps: { include: ['comlink'], exclude: ['@sqlite.org/sqlite-wasm'] },
  worker: { format: 'es' },
  build: {
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 800,
    license: { fileName: 'licences.txt' },
  },
  clearScreen: false,
  server: { port: 5180, proxy: { [API_PATHS.source]: `http://${SERVER_HOST}:${SERVER_PORT}` } },
});
