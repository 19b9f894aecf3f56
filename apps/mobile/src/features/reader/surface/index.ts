export type { ReaderContent } from '@tuckleaf/reader';

export { ReaderSurface } from './ReaderSurface';
export type { ReaderSurfaceHandle, ReaderSurfaceProps } from './types';
