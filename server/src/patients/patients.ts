import type { Patient, PatientInput } from '@loupe/domain/patients/schemas';

import { recordPatientChange } from '../bookings/patient-changes';
import type { Context } from '../context';
import { createInvalidFieldError, createNotFoundError } from '../http/refusals';

const PATIENT_ID_PATTERN = /^[\w.:@|+=-]{1,128}$/;

export function getPatient({ db }: Context, id: string): Patient {
  const patient = db.getRow<Patient>(
    'SELECT id, firstName, age, sex, fullName, allergies FROM patients WHERE id = :id',
    { id },
  );
  if (!patient) throw createNotFoundError('patient');
  return patient;
}

export function savePatient(context: Context, id: string, input: PatientInput): Patient {
  if (!PATIENT_ID_PATTERN.test(id)) {
    const message = 'A patient id has 1 to 128 letters, digits or the characters _ . : @ | + = -';
    throw createInvalidFieldError('id', message);
  }
  const patient = {
    ...input,
    id,
    fullName: input.fullName || null,
    allergies: input.allergies || null,
  };
  context.db.runTransaction(() => {
    const changedRowCount = context.db.runStatement(
      `INSERT INTO patients (id, firstName, age, sex, fullName, allergies)
       VALUES (:id, :firstName, :age, :sex, :fullName, :allergies)
       ON CONFLICT DO UPDATE SET
         firstName = :firstName, age = :age, sex = :sex, fullName = :fullName, allergies = :allergies
       WHERE (firstName, age, sex, fullName, allergies)
         IS NOT (:firstName, :age, :sex, :fullName, :allergies)`,
      patient,
    );
    if (changedRowCount > 0) recordPatientChange(context, id);
  });
  return patient;
}
