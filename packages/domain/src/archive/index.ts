export * from './byline';
export * from './fixed-tags';
export * from './languages';
export * from './stats';
export * from './urls';
