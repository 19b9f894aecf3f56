export * from './align-chapters';
export type { AnchorQuery } from './exact-anchor';
export * from './find-anchor';
export { createTextSketch, type TextSketch } from './text-sketch';
