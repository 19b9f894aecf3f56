import { VersionError } from '@tuckleaf/core/versions';

export function describeLoadError(error: unknown): { title: string; message: string } {
  switch (error instanceof VersionError ? error.code : null) {
    case 'fileMissing':
      return {
        title: 'File not on this device',
        message: "Import this story's EPUB to read it here. Your place and notes are kept.",
      };
    case 'versionMissing':
      return {
        title: 'No longer in your library',
        message: 'This story or version has been deleted. Import its EPUB to read it again.',
      };
    default:
      return {
        title: "Couldn't show this story",
        message: 'Your place and notes are kept. Try again in a moment.',
      };
  }
}
