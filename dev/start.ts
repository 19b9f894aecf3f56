import { existsSync } from 'node:fs';

import concurrently from 'concurrently';

const SERVER = { name: 'server', command: 'npm --silent --prefix server run dev' };
const CLIENTS = [
  { name: 'metro', command: 'npm --silent start -w @tuckleaf/mobile -- --no-interactive' },
  { name: 'phone preview', command: 'npm --silent run preview -- --clearScreen false' },
  { name: 'browser library', command: 'npm --silent run dev -w @tuckleaf/web' },
];

const isServerInstalled = existsSync('server/node_modules');
if (!isServerInstalled) {
  console.log("Sync is off: the server's packages are missing. Run: npm ci --prefix server");
}

// Each process prints its own address. One that fails leaves the others running.
const { result } = concurrently(isServerInstalled ? [SERVER, ...CLIENTS] : CLIENTS, {
  prefixColors: 'auto',
});
await result.catch(() => {
  process.exitCode = 1;
});
