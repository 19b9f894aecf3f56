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
