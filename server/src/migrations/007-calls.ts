export const callsMigration = '';
