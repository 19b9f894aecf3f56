declare const migrationsDirectory: string;
export = migrationsDirectory;
