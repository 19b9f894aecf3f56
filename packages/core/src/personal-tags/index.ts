export * from './personal-tag-edits';
export * from './personal-tag-repository';
export * from './personal-tags';
