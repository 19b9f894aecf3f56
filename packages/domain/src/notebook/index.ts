export * from './notebook-query';
export * from './shared-quote';
export * from './story-markdown';
