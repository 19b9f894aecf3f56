import path from 'node:path';

import { serverUrlSchema } from '../src/messages/requests';
import { buildExtension } from './build-extension';

const outputDirectory = path.join(import.meta.dirname, '../dist');
const serverUrl = serverUrlSchema.nullable().safeParse(process.env.TUCKLEAF_SERVER_URL || null);
if (!serverUrl.success) {
  throw new Error(`Invalid TUCKLEAF_SERVER_URL: ${serverUrl.error.issues[0]?.message}`);
}

await buildExtension({ outputDirectory, defaultServerUrl: serverUrl.data });
console.log(`Built ${outputDirectory}. Default server: ${serverUrl.data ?? 'none'}`);
