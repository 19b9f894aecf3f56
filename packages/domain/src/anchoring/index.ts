export * from './align-chapters';
export * from './find-anchor';
export { createTextSketch, type TextSketch } from './text-sketch';
