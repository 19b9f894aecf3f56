import { createContext } from 'react';

/** Whether the enclosing screen is the visible one. Unlike `useIsFocused`, it needs no navigator. */
export const ScreenFocusContext = createContext(true);
