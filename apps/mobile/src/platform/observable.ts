import { createStore } from 'zustand/vanilla';

import type { Observable } from './ports';

export interface WritableObservable<Value> extends Observable<Value> {
  setValue: (value: Value) => void;
}

export function createObservable<Value>(initialValue: Value): WritableObservable<Value> {
  const store = createStore(() => initialValue);
  return {
    getValue: store.getState,
    subscribe: store.subscribe,
    setValue: (value) => store.setState(value, true),
  };
}
