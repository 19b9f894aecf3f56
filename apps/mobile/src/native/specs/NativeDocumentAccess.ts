import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface DocumentEntry {
  uri: string;
  name: string;
  isDirectory: boolean;
  size: number;
  modifiedAt: number;
}

/** Implemented in android/app/src/main/java/app/tuckleaf/DocumentAccessModule.kt. */
export interface Spec extends TurboModule {
  /** Lists the directory `treeUri`, or a subdirectory of it. Rejects if it cannot be read. */
  listDocuments(treeUri: string, subdirectoryUri: string | null): Promise<DocumentEntry[]>;
  /** Copies `sourcePath` to a new document in the directory `treeUri`, and flushes it. */
  createDocument(treeUri: string, fileName: string, sourcePath: string): Promise<void>;
  /** Returns the URIs of the app's persisted grants, the oldest first. */
  listPersistedUris(): Promise<string[]>;
  /** Skips a URI whose provider offers no persistable grant. */
  persistReadGrants(uris: string[]): Promise<void>;
  /** Returns the URIs that other apps have opened or shared with Tuckleaf since the last call. */
  takeIncomingUris(): Promise<string[]>;
}

/** Throws on iOS, which has no such module. */
export function getDocumentAccess(): Spec {
  return TurboModuleRegistry.getEnforcing<Spec>('DocumentAccess');
}
