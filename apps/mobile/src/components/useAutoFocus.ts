import { createContext, use, useEffect, type RefObject } from 'react';
import { Platform, type TextInput } from 'react-native';

/** Whether the enclosing sheet has finished its entry animation; `null` outside a sheet. */
export const SheetEntryContext = createContext<boolean | null>(null);

/**
 * Returns the `autoFocus` prop for `inputRef`. Android shows no keyboard for an input that is focused
 * before its modal's window is, so there this hook focuses it after the sheet's entry.
 */
export function useAutoFocus(inputRef: RefObject<TextInput | null>, autoFocus = false): boolean {
  const hasSheetEntered = use(SheetEntryContext);
  const isDeferred = autoFocus && Platform.OS === 'android' && hasSheetEntered !== null;

  useEffect(() => {
    if (isDeferred && hasSheetEntered) inputRef.current?.focus();
  }, [inputRef, isDeferred, hasSheetEntered]);

  return autoFocus && !isDeferred;
}
