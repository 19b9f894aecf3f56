export type VersionErrorCode = 'versionMissing' | 'fileMissing' | 'isCurrent';

const REASONS: Record<VersionErrorCode, string> = {
  versionMissing: 'does not exist',
  fileMissing: 'has no stored file',
  isCurrent: 'is the current version and cannot be deleted',
};

export class VersionError extends Error {
  override readonly name = 'VersionError';
  readonly code: VersionErrorCode;

  constructor(code: VersionErrorCode, versionId: string) {
    super(`versionId ${versionId} ${REASONS[code]}`);
    this.code = code;
  }
}
