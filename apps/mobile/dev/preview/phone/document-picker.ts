import type { DocumentPicker } from '../../../src/platform/ports';
import type { FileDatabase } from './file-database';
import { getFilePath } from './file-uri';
import { DIRECTORY_NAMES, type DirectoryName, type SharedStorage } from './shared-storage';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

function showFileDialog(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = createElement('input', { type: 'file', accept, multiple, hidden: true });
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

function showDirectoryDialog(): Promise<DirectoryName | undefined> {
  return new Promise((resolve) => {
    const title = 'Simulated folders';
    const dialog = createElement('dialog', { className: 'directory-dialog', ariaLabel: title });
    const buttons = [...DIRECTORY_NAMES, 'Cancel'].map((label) =>
      createElement('button', { textContent: label, onclick: () => dialog.close(label) }),
    );
    dialog.append(createElement('h2', { textContent: title }), ...buttons);
    dialog.onclose = () => {
      resolve(DIRECTORY_NAMES.find((name) => name === dialog.returnValue));
      dialog.remove();
    };
    document.body.append(dialog);
    dialog.showModal();
  });
}

export function createBrowserDocumentPicker(
  files: FileDatabase,
  sharedStorage: SharedStorage,
): DocumentPicker {
  return {
    pickEpubFiles: async () => sharedStorage.addDocuments(await showFileDialog('.epub', true)),

    async pickJsonFile() {
      const [file] = await sharedStorage.addDocuments(await showFileDialog('.json', false));
      return file ?? null;
    },

    async pickDirectory() {
      const name = await showDirectoryDialog();
      if (name === undefined) return null;
      sharedStorage.grantAccess(name);
      return { uri: name, name };
    },

    async saveFile({ sourceUri, mimeType }) {
      const path = getFilePath(sourceUri);
      const href = URL.createObjectURL(new Blob([await files.readFile(path)], { type: mimeType }));
      createElement('a', { href, download: path.slice(path.lastIndexOf('/') + 1) }).click();
      URL.revokeObjectURL(href);
      return true;
    },
  };
}
