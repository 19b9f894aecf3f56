import { writeFile } from 'node:fs/promises';

import { createOpenApiJson } from './openapi-document';

await writeFile(new URL('../openapi.json', import.meta.url), await createOpenApiJson());
