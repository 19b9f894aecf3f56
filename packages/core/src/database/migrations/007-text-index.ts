export const TEXT_INDEX_TABLES: string[] = [];
