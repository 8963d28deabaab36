export const chatMigration = '';
