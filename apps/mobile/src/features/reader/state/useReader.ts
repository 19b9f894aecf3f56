import { useRequiredContext } from '@tuckleaf/state/useRequiredContext';
import { createContext } from 'react';
import { useStore } from 'zustand';

import type { ReaderController } from './reader-controller';
import type { ReaderState } from './reader-state';

export const ReaderContext = createContext<ReaderController | null>(null);

/** Returns the open story and the Reader's actions. The object never changes. */
export function useReader(): ReaderController {
  return useRequiredContext(ReaderContext, 'ReaderContext');
}

/** Subscribes to one value, so that a page turn renders only the parts that show it. */
export function useReaderState<Value>(selectValue: (state: ReaderState) => Value): Value {
  return useStore(useReader().store, selectValue);
}
