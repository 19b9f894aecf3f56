import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Implemented in DiskFlushModule.kt and DiskFlush.mm. */
export interface Spec extends TurboModule {
  /** Resolves once the files and directories at `paths`, all on one volume, are on the disk. */
  flushPaths(paths: string[]): Promise<void>;
}

export function getDiskFlush(): Spec {
  return TurboModuleRegistry.getEnforcing<Spec>('DiskFlush');
}
