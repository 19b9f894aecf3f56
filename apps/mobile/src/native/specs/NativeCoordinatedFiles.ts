import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Implemented in ios/Tuckleaf/CoordinatedFiles.mm. An error's `code` is `<domain>:<number>`. */
export interface Spec extends TurboModule {
  /** Returns the directory's current path, and keeps its security scope open until the app ends. */
  openBookmark(base64Bookmark: string): Promise<string>;
  /** Downloads `sourcePath` first if it is only in iCloud. Rejects if `destinationPath` exists. */
  duplicateFile(sourcePath: string, destinationPath: string): Promise<void>;
  removeFile(path: string): Promise<void>;
}

/** Throws on Android, which has no such module. */
export function getCoordinatedFiles(): Spec {
  return TurboModuleRegistry.getEnforcing<Spec>('CoordinatedFiles');
}
