import path from 'node:path';

import { writeDocument } from './write-document';

// The Android and iOS projects package this directory.
await writeDocument(path.join(import.meta.dirname, '../dist/reader'));
