// The profile as it is typed. Its schema parses that text into the request of `PUT /me/profile`.
import { z } from 'zod';

import { formatAmountInput } from '../money/format';
import { createAmountInputSchema } from '../money/parse';
import { normalizeDigits } from '../text/digits';
import { normalizeSearchText } from '../text/search';
import { checkQualificationYears, hasSavedDetails } from './rules';
import { type Practitioner, profileInputSchema, qualificationSchema } from './schemas';

const { shape } = profileInputSchema;

export const BLANK_QUALIFICATION = { degree: '', institution: '', year: '' };

export type ProfileFormValues = z.input<ReturnType<typeof createProfileFormSchema>>;

/** Reads "12", "१२", "12+" or "12 years". Anything else gives NaN, which the field's schema refuses. */
function parseYears(text: string): number {
  const match = /^(\d+)(?:\.0?)?\s*\+?\s*(?:y|yrs?|years?)?\.?$/i.exec(
    normalizeDigits(text).trim(),
  );
  return Number(match?.[1]);
}

function parseLanguages(text: string): string[] {
  const languages = text
    .split(/[,;/&\n،、，]|\band\b/i)
    .map((language) => language.trim())
    .filter(Boolean);
  const keys = languages.map(normalizeSearchText);
  return languages.filter(
    (language, index) => keys.indexOf(normalizeSearchText(language)) === index,
  );
}

// The form has one field for all languages, so an issue of any item is reported on that field.
const languagesSchema = z
  .string()
  .transform(parseLanguages)
  .superRefine((languages, context) => {
    const issue = shape.languages.safeParse(languages).error?.issues[0];
    if (issue) context.addIssue(issue.message);
  });

export function createProfileFormSchema(currency: string, today: string) {
  const yearSchema = qualificationSchema.shape.year.superRefine((year, context) => {
    const refusal = checkQualificationYears([{ year }], today);
    if (refusal) context.addIssue(refusal.message);
  });
  return profileInputSchema.extend({
    specialization: z.string().pipe(shape.specialization),
    qualifications: z
      .array(
        qualificationSchema.extend({ year: z.string().transform(parseYears).pipe(yearSchema) }),
      )
      .pipe(shape.qualifications),
    experienceYears: z.string().transform(parseYears).pipe(shape.experienceYears),
    languages: languagesSchema,
    feeMinor: createAmountInputSchema(currency).pipe(shape.feeMinor),
  });
}

export function toProfileFormValues(profile: Practitioner): ProfileFormValues {
  const isSaved = hasSavedDetails(profile);
  return {
    name: profile.name,
    photoUrl: profile.photoUrl,
    specialization: profile.specialization,
    qualifications: isSaved
      ? profile.qualifications.map((item) => ({ ...item, year: String(item.year) }))
      : [BLANK_QUALIFICATION],
    registrationNo: profile.registrationNo,
    experienceYears: isSaved ? String(profile.experienceYears) : '',
    languages: profile.languages.join(', '),
    feeMinor: isSaved ? formatAmountInput(profile.feeMinor, profile.currency) : '',
    slotMinutes: profile.slotMinutes,
    bio: profile.bio,
    timeZone: profile.timeZone,
    clinicAddress: profile.clinicAddress ?? '',
    signatureUrl: profile.signatureUrl,
  };
}

/** The fields of `values` that differ from `savedValues`. */
export function getEditedFields(
  values: ProfileFormValues,
  savedValues: ProfileFormValues,
): Partial<ProfileFormValues> {
  const names = Object.keys(savedValues) as (keyof ProfileFormValues)[];
  return Object.fromEntries(
    names
      .filter((name) => JSON.stringify(values[name]) !== JSON.stringify(savedValues[name]))
      .map((name) => [name, values[name]]),
  );
}
