export { ReaderSurface } from './ReaderSurface';
export type { ReaderSurfaceHandle } from './types';
