import { z } from 'zod';

import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  fileUrlSchema,
  idSchema,
  instantSchema,
} from '../api/fields';
import { patientSchema } from '../patients/schemas';

export const MAX_MEDICINE_COUNT = 50;
export const MEDICINE_COUNT_MESSAGE = `A prescription holds at most ${MAX_MEDICINE_COUNT} medicines.`;
export const MAX_FURTHER_STEP_COUNT = 11;

/** The maximum length of each text field. */
export const TEXT_LIMITS = {
  name: 200,
  form: 100,
  strength: 100,
  dose: 200,
  frequency: 200,
  site: 200,
  quantity: 100,
  instructions: 1000,
  diagnosis: 1000,
  notes: 4000,
  advice: 4000,
  investigations: 2000,
  correctionReason: 500,
};

/** Text that may be blank, null or absent, all of which parse to an empty string. */
function createDraftTextSchema(field: keyof typeof TEXT_LIMITS) {
  return createTextSchema(TEXT_LIMITS[field])
    .nullish()
    .transform((text) => text ?? '')
    .pipe(z.string());
}

const DURATION_MESSAGE = 'Enter a whole number of days from 1 to 365.';
export const durationDaysSchema = z
  .int(DURATION_MESSAGE)
  .min(1, DURATION_MESSAGE)
  .max(365, DURATION_MESSAGE);

const dosingStepSchema = z.object({
  dose: createDraftTextSchema('dose'),
  frequency: createDraftTextSchema('frequency'),
  durationDays: durationDaysSchema.nullable().default(null),
});
export type DosingStep = z.infer<typeof dosingStepSchema>;

export const medicineLineSchema = z.object({
  name: createDraftTextSchema('name'),
  form: createDraftTextSchema('form'),
  strength: createDraftTextSchema('strength'),
  ...dosingStepSchema.shape,
  /** The steps of a taper that follow the line's own dose, frequency and duration. */
  furtherSteps: z
    .array(dosingStepSchema)
    .max(MAX_FURTHER_STEP_COUNT, `Add at most ${MAX_FURTHER_STEP_COUNT} further steps.`)
    .default([]),
  /** The site of application. */
  site: createDraftTextSchema('site'),
  quantity: createDraftTextSchema('quantity'),
  instructions: createDraftTextSchema('instructions'),
});
export type MedicineLine = z.infer<typeof medicineLineSchema>;

/** What a template or a repeat carries. It leaves out the notes and dates of one visit. */
export const treatmentSchema = z.object({
  diagnosis: createDraftTextSchema('diagnosis'),
  medicines: z
    .array(medicineLineSchema)
    .max(MAX_MEDICINE_COUNT, MEDICINE_COUNT_MESSAGE)
    .default([]),
  advice: createDraftTextSchema('advice'),
  investigations: createDraftTextSchema('investigations'),
});
export type Treatment = z.infer<typeof treatmentSchema>;

/** Everything that the practitioner writes. The patient sees all of it. */
export const prescriptionContentSchema = treatmentSchema.extend({
  notes: createDraftTextSchema('notes'),
  followUpDate: dateSchema.nullable().default(null),
  replacesId: idSchema.nullable().default(null),
  correctionReason: createDraftTextSchema('correctionReason'),
});
export type PrescriptionContent = z.infer<typeof prescriptionContentSchema>;

export const draftInputSchema = prescriptionContentSchema.extend({
  /** The revision that this save builds on. A new draft has none. */
  revision: z.int().nullish(),
  /** Chosen by the client. Repeating the latest save's id returns its result again. */
  saveId: idSchema.optional(),
});
export type DraftInput = z.infer<typeof draftInputSchema>;

const prescriberSchema = z.object({
  name: z.string(),
  degrees: z.array(z.string()),
  registrationNo: z.string(),
  clinicAddress: z.string().nullable(),
  signatureUrl: fileUrlSchema.nullable(),
});
export type Prescriber = z.infer<typeof prescriberSchema>;

export const prescriptionSchema = prescriptionContentSchema.extend({
  id: idSchema,
  bookingId: idSchema,
  status: z.enum(['draft', 'shared']),
  /** `status`, with what has become of a shared prescription since. */
  state: z.enum(['draft', 'current', 'replaced', 'void']),
  /** Increases with every save, across all of the booking's prescriptions. */
  revision: z.int(),
  serialNumber: z.string(),
  /** Live in a draft, and frozen by sharing. */
  prescriber: prescriberSchema,
  patient: patientSchema,
  sharedAt: instantSchema.nullable(),
  /** The public page that the QR code opens. A draft has none. */
  verifyUrl: z.string().nullable(),
  replacedById: idSchema.nullable(),
  voidedAt: instantSchema.nullable(),
  voidReason: z.string().nullable(),
  updatedAt: instantSchema,
});
export type Prescription = z.infer<typeof prescriptionSchema>;
export type PrescriptionState = Prescription['state'];

export const templateNameSchema = z.object({
  name: createRequiredTextSchema(60, 'Give the template a name.'),
});
export const templateInputSchema = treatmentSchema.extend(templateNameSchema.shape);
export type TemplateInput = z.infer<typeof templateInputSchema>;

export const templateSchema = templateInputSchema.extend({ id: idSchema });
export type Template = z.infer<typeof templateSchema>;

/** The practitioner's own earlier words, in one reply so that the app can keep them offline. */
export const prescriptionLibrarySchema = z.object({
  templates: z.array(templateSchema),
  /** Most used first. */
  pastLines: z.array(medicineLineSchema),
});
