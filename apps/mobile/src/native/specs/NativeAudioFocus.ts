import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Implemented in android/app/src/main/java/app/tuckleaf/AudioFocusModule.kt. */
export interface Spec extends TurboModule {
  /**
   * Holds the audio focus and runs the headless task `taskName`. Resolves to `true` when the focus
   * is refused or lost or the headphones are disconnected, and to `false` after `releaseFocus`.
   */
  holdFocus(taskName: string): Promise<boolean>;
  releaseFocus(): void;
}

/** Throws on iOS, which has no such module. */
export function getAudioFocus(): Spec {
  return TurboModuleRegistry.getEnforcing<Spec>('AudioFocus');
}
