import { writeFile } from 'node:fs/promises';

import { API_TYPES_URL, generateApiTypes } from './api-types';

await writeFile(API_TYPES_URL, await generateApiTypes());
