import path from 'node:path';
import { parseArgs } from 'node:util';

import { inspectFile } from './inspect-file';
import { createNodeContext } from './node-context';

const { values, positionals: filePaths } = parseArgs({
  options: { text: { type: 'boolean', default: false } },
  allowPositionals: true,
});
if (filePaths.length === 0) {
  console.error('Usage: npm run --silent inspect -- [--text] FILE...');
  process.exit(2);
}

// npm runs a script in the package's directory, and keeps the caller's in INIT_CWD.
const callerDirectory = process.env.INIT_CWD ?? process.cwd();
const context = await createNodeContext();
try {
  for (const filePath of filePaths) {
    const absolutePath = path.resolve(callerDirectory, filePath);
    const report = await inspectFile(context, absolutePath, { includeText: values.text });
    console.log(JSON.stringify({ filePath, ...report }));
  }
} finally {
  await context.dispose();
}
