type EpubErrorCode = 'unreadable' | 'protected' | 'too-large';

/** The only error that the content of a file can cause. */
export class EpubError extends Error {
  override readonly name = 'EpubError';

  constructor(
    readonly code: EpubErrorCode,
    message: string,
    options?: { cause: unknown },
  ) {
    super(message, options);
  }
}

/** Runs `read`, and reports the errors of the zip and XML libraries as an unreadable file. */
export async function translateErrors<Result>(read: () => Promise<Result>): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof EpubError) throw error;
    throw new EpubError('unreadable', `Invalid EPUB: ${String(error)}`, { cause: error });
  }
}
