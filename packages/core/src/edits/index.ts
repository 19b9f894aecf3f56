export * from './edit-repository';
export * from './record-edit';
