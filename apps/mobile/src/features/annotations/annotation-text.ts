export * from '@tuckleaf/state/annotations/annotation-text';
