export const supportMigration = '';
