import type { CoreContext } from '@tuckleaf/core';

declare module '@tuckleaf/state/useCore' {
  interface CoreTypes {
    withFiles: CoreContext;
  }
}
