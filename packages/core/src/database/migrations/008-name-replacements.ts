export const NAME_REPLACEMENT_TABLES: string[] = [];
