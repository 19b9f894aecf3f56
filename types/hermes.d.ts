/**
 * The host globals that shared packages may use. They compile without DOM or Node types, so any
 * global that React Native lacks is a type error.
 */
declare function setTimeout(callback: () => void, delayMs: number): number;
declare function clearTimeout(timeoutId: number | undefined): void;

interface AbortSignal {
  readonly aborted: boolean;
}

declare class AbortController {
  readonly signal: AbortSignal;
  abort(): void;
}

declare class TextEncoder {
  encode(text: string): Uint8Array;
}

/** Hermes has none: the app's entry installs a polyfill for UTF-8, UTF-16 and one-byte encodings. */
declare class TextDecoder {
  constructor(encoding?: string, options?: { fatal: boolean });
  decode(bytes?: Uint8Array, options?: { stream: boolean }): string;
}
