import { z } from 'zod';

import { createRequiredTextSchema, createTextSchema, idSchema } from '../api/fields';

export const patientInputSchema = z.object({
  firstName: createRequiredTextSchema(120, "Enter the patient's first name."),
  age: z.int().min(0).max(130),
  sex: createRequiredTextSchema(40, "Enter the patient's sex."),
  fullName: createTextSchema(240).nullish(),
  allergies: createTextSchema(1000).nullish(),
});
export type PatientInput = z.infer<typeof patientInputSchema>;

export const patientSchema = z.object({
  id: idSchema,
  firstName: z.string(),
  age: z.int(),
  sex: z.string(),
  fullName: z.string().nullable(),
  /** As the patient stated them. Null means not stated, which is not the same as none. */
  allergies: z.string().nullable(),
});
export type Patient = z.infer<typeof patientSchema>;
