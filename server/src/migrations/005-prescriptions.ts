export const prescriptionsMigration = '';
