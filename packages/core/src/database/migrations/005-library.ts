export const LIBRARY_TABLES: string[] = [];
