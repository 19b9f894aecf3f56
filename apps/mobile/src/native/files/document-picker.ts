import {
  errorCodes,
  isErrorWithCode,
  pick,
  pickDirectory,
  saveDocuments,
} from '@react-native-documents/picker';
import { FileError, type ExternalFile } from '@tuckleaf/core';
import { Platform } from 'react-native';

import type { DocumentPicker } from '../../platform/ports';
import type { ExternalStorage } from './external-storage';
import { mapFileErrors } from './file-errors';
import { getLastSegment } from './file-uri';

// Android reports the generic type for a download that was served without a specific one.
const FILE_TYPES = {
  epub: {
    ios: ['org.idpf.epub-container'],
    android: ['application/epub+zip', 'application/octet-stream'],
  },
  json: { ios: ['public.json'], android: ['application/json', 'application/octet-stream'] },
};

function runDialog<Result>(
  cancelledResult: Result,
  showDialog: () => Promise<Result>,
): Promise<Result> {
  return mapFileErrors('accessLost', async () => {
    try {
      return await showDialog();
    } catch (error) {
      // A double tap asks for a second dialog while the first is open.
      const dismissalCodes: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];
      if (isErrorWithCode(error) && dismissalCodes.includes(error.code)) return cancelledResult;
      throw error;
    }
  });
}

export function createDocumentPicker(storage: ExternalStorage): DocumentPicker {
  function pickFiles(format: keyof typeof FILE_TYPES, allowMultiSelection: boolean) {
    return runDialog<ExternalFile[]>([], async () => {
      const type = Platform.select(FILE_TYPES[format]);
      const files = await pick({ ...storage.pickOptions, type, allowMultiSelection });
      return storage.keepPickedFiles(
        files.map(({ uri, name, size }) => ({
          uri,
          name: name ?? getLastSegment(uri),
          size,
          directoryUri: null,
        })),
      );
    });
  }

  return {
    pickEpubFiles: () => pickFiles('epub', true),
    pickJsonFile: async () => (await pickFiles('json', false))[0] ?? null,

    pickDirectory: () =>
      runDialog(null, async () => {
        const picked = await pickDirectory({ requestLongTermAccess: true });
        if (picked.bookmarkStatus === 'success') return storage.keepPickedDirectory(picked);
        throw new FileError('accessLost', `Long-term access was refused: ${picked.bookmarkError}`);
      }),

    saveFile: ({ sourceUri, mimeType }) =>
      runDialog(false, async () => {
        const fileName = getLastSegment(sourceUri);
        // Without `copy`, iOS moves the source file.
        const [{ error }] = await saveDocuments({
          sourceUris: [sourceUri],
          fileName,
          mimeType,
          copy: true,
        });
        if (error) throw new Error(error);
        return true;
      }),
  };
}
