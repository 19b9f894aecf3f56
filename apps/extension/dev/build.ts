import path from 'node:path';

import { buildExtension } from '../scripts/build-extension';

const outputDirectory = path.join(import.meta.dirname, '../build');
const defaultServerUrl = `http://127.0.0.1:${process.env.SERVER_PORT ?? 3000}`;

await buildExtension({ outputDirectory, defaultServerUrl });
console.log(`Built ${outputDirectory}. Default server: ${defaultServerUrl}`);
