import { z } from 'zod';

import {
  createRequiredTextSchema,
  createTextSchema,
  fileUrlSchema,
  idSchema,
  instantSchema,
} from '../api/fields';

export const SPECIALIZATIONS = [
  'Dermatology',
  'Paediatric dermatology',
  'Cosmetic dermatology',
  'Dermatosurgery',
  'Dermatopathology',
  'Trichology',
  'Venereology',
  'Skin care',
] as const;

export const SLOT_LENGTHS = [15, 20, 30] as const;
export const MAX_QUALIFICATION_COUNT = 20;
const MIN_QUALIFICATION_YEAR = 1950;
const MAX_FEE_MINOR = 1_000_000_000;

export const practitionerStatusSchema = z.enum([
  'draft',
  'pending',
  'approved',
  'rejected',
  'suspended',
]);
export type PractitionerStatus = z.infer<typeof practitionerStatusSchema>;

/** An IANA name. The server checks that the zone exists. */
export const timeZoneSchema = createRequiredTextSchema(64, 'Choose your time zone.');

/** `id` is the IANA name, and `name` reads like "India Standard Time". */
export const timeZoneOptionSchema = z.object({ id: z.string(), name: z.string() });
export type TimeZoneOption = z.infer<typeof timeZoneOptionSchema>;

export const qualificationSchema = z.object({
  degree: createRequiredTextSchema(100, 'Enter the degree.'),
  institution: createRequiredTextSchema(200, 'Enter the institution.'),
  year: z
    .int('Enter the year, like 2012.')
    .min(MIN_QUALIFICATION_YEAR, `Enter a year from ${MIN_QUALIFICATION_YEAR} onwards.`),
});

export const profileInputSchema = z.object({
  name: createRequiredTextSchema(120, 'Enter your name.'),
  photoUrl: fileUrlSchema.nullish(),
  specialization: z.enum(SPECIALIZATIONS, 'Choose a specialization from the list.'),
  qualifications: z
    .array(qualificationSchema)
    .min(1, 'Add at least one qualification.')
    .max(MAX_QUALIFICATION_COUNT, `List at most ${MAX_QUALIFICATION_COUNT} qualifications.`),
  registrationNo: createRequiredTextSchema(60, 'Enter your registration number.'),
  experienceYears: z
    .int('Enter your experience in whole years.')
    .min(0, 'Enter 0 years or more.')
    .max(80, 'Enter at most 80 years.'),
  languages: z
    .array(createRequiredTextSchema(40, 'Enter the language.'))
    .min(1, 'Add at least one language.')
    .max(20, 'List at most 20 languages.'),
  feeMinor: z
    .int('Enter your fee.')
    .positive('The fee must be more than 0.')
    .max(MAX_FEE_MINOR, 'That fee is too high.'),
  slotMinutes: z.literal(SLOT_LENGTHS, 'Choose 15, 20 or 30 minutes.'),
  bio: createTextSchema(2000),
  timeZone: timeZoneSchema,
  clinicAddress: createTextSchema(300).nullish(),
  signatureUrl: fileUrlSchema.nullish(),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

export const profileUpdateSchema = profileInputSchema.extend({
  /** The `revision` that the edit builds on. If it is given, a stale one is refused. */
  baseRevision: z.int().optional(),
});
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

export const documentKindSchema = z.enum(['license', 'degree', 'id']);
export type DocumentKind = z.infer<typeof documentKindSchema>;

export const DOCUMENT_KIND_NAMES: Record<DocumentKind, string> = {
  license: 'Medical licence',
  degree: 'Degree certificate',
  id: 'Identity document',
};

export const credentialDocumentSchema = z.object({
  id: idSchema,
  practitionerId: idSchema,
  kind: documentKindSchema,
  fileUrl: fileUrlSchema,
  fileName: z.string(),
  contentType: z.string(),
  uploadedAt: instantSchema,
});
export type CredentialDocument = z.infer<typeof credentialDocumentSchema>;

/** What patients may know about a practitioner. */
export const publicPractitionerSchema = z.object({
  id: idSchema,
  name: z.string(),
  photoUrl: fileUrlSchema.nullable(),
  specialization: z.string(),
  qualifications: z.array(qualificationSchema),
  registrationNo: z.string(),
  experienceYears: z.int(),
  languages: z.array(z.string()),
  feeMinor: z.int(),
  currency: z.string(),
  slotMinutes: profileInputSchema.shape.slotMinutes,
  bio: z.string(),
  timeZone: z.string(),
});
export type PublicPractitioner = z.infer<typeof publicPractitionerSchema>;

/** Until the profile is first saved, its text fields are empty and `feeMinor` is 0. */
export const practitionerSchema = publicPractitionerSchema.extend({
  phone: z.string(),
  clinicAddress: z.string().nullable(),
  signatureUrl: fileUrlSchema.nullable(),
  status: practitionerStatusSchema,
  rejectionReason: z.string().nullable(),
  suspensionReason: z.string().nullable(),
  termsAcceptedAt: instantSchema.nullable(),
  /** Increases with every change to the profile or its documents. */
  revision: z.int(),
  documents: z.array(credentialDocumentSchema),
});
export type Practitioner = z.infer<typeof practitionerSchema>;
