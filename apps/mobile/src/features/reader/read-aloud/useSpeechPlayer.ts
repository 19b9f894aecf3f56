import { useRequiredContext } from '@tuckleaf/state/useRequiredContext';
import { createContext } from 'react';
import { useStore } from 'zustand';

import type { PlayerState, SpeechPlayer } from './speech-player';

export const SpeechPlayerContext = createContext<SpeechPlayer | null>(null);

export function useSpeechPlayer(): SpeechPlayer {
  return useRequiredContext(SpeechPlayerContext, 'SpeechPlayerContext');
}

export function usePlayerState<Value>(selectValue: (state: PlayerState) => Value): Value {
  return useStore(useSpeechPlayer().store, selectValue);
}
