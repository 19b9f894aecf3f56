import type { Plugin } from 'vite';

import { buildDocument, SOURCE_DIRECTORY } from '../scripts/build-document.ts';

const MODULE_ID = 'virtual:reader-document';
const RESOLVED_ID = `\0${MODULE_ID}`;

/** Provides the reader document and its fonts as a module, so that they load with the preview. */
export function serveReaderDocument(): Plugin {
  return {
    name: 'reader-document',
    resolveId: (id) => (id === MODULE_ID ? RESOLVED_ID : null),
    async load(id) {
      if (id !== RESOLVED_ID) return null;
      const { html, fonts } = await buildDocument();
      const base64Fonts = [...fonts].map(([url, bytes]) => ({
        url,
        base64: Buffer.from(bytes).toString('base64'),
      }));
      return `export default ${JSON.stringify({ html, fonts: base64Fonts })}`;
    },
    hotUpdate({ file, modules }) {
      const documentModule = this.environment.moduleGraph.getModuleById(RESOLVED_ID);
      const isAffected = documentModule && file.startsWith(SOURCE_DIRECTORY);
      return isAffected ? [...modules, documentModule] : modules;
    },
  };
}
