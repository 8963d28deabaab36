// Invented prescriptions that fill the demo's screens. They are not medical advice.
import { type Treatment, treatmentSchema } from '@loupe/domain/prescriptions/schemas';

const EMOLLIENT = {
  name: 'White soft paraffin',
  strength: '',
  form: 'ointment',
  dose: 'Generous layer',
  frequency: 'three times a day',
  durationDays: 30,
};
const SHAMPOO = {
  name: 'Ketoconazole',
  strength: '2%',
  form: 'shampoo',
  dose: 'Enough to lather',
  frequency: 'once a week on Sunday',
  durationDays: 30,
  instructions: 'Leave on for 5 minutes, then rinse.',
};

const HAND_ECZEMA = treatmentSchema.parse({
  diagnosis: 'Hand eczema',
  medicines: [
    {
      name: 'Clobetasol',
      strength: '0.05%',
      form: 'ointment',
      dose: 'Thin layer',
      frequency: 'twice a day',
      durationDays: 14,
      site: 'both hands',
    },
    EMOLLIENT,
  ],
  advice: 'Wear cotton-lined gloves for wet work.',
});

const ACNE = treatmentSchema.parse({
  diagnosis: 'Acne vulgaris, moderate',
  medicines: [
    {
      name: 'Adapalene',
      strength: '0.1%',
      form: 'gel',
      dose: 'Pea-sized amount',
      frequency: 'at night',
      durationDays: 90,
      site: 'the whole face',
    },
    {
      name: 'Benzoyl peroxide',
      strength: '2.5%',
      form: 'gel',
      dose: 'Thin layer',
      frequency: 'every morning',
      durationDays: 90,
    },
    {
      name: 'Doxycycline',
      strength: '100 mg',
      form: 'capsule',
      dose: '1 capsule',
      frequency: 'once a day',
      durationDays: 30,
      instructions: 'Take after a meal, with a full glass of water.',
      quantity: '30 capsules',
    },
  ],
  advice: 'Use sunscreen every morning. Some dryness is usual in the first two weeks.',
});

const SCALP_PSORIASIS = treatmentSchema.parse({
  diagnosis: 'Scalp psoriasis',
  medicines: [
    {
      name: 'Clobetasol',
      strength: '0.05%',
      form: 'lotion',
      dose: 'Thin layer',
      frequency: 'at night',
      durationDays: 14,
      site: 'the patches',
      furtherSteps: [{ dose: 'thin layer', frequency: 'every other night', durationDays: 14 }],
    },
    SHAMPOO,
  ],
});

const RINGWORM = treatmentSchema.parse({
  diagnosis: 'Tinea corporis',
  medicines: [
    {
      name: 'Terbinafine',
      strength: '1%',
      form: 'cream',
      dose: 'Thin layer',
      frequency: 'twice a day',
      durationDays: 14,
    },
    {
      name: 'Cetirizine',
      strength: '10 mg',
      form: 'tablet',
      dose: '1 tablet',
      frequency: 'at night',
      durationDays: 7,
    },
  ],
  advice: 'Keep the area dry, and do not share towels.',
});

const DANDRUFF = treatmentSchema.parse({
  diagnosis: 'Seborrhoeic dermatitis',
  medicines: [SHAMPOO],
});

const HAIR_LOSS = treatmentSchema.parse({
  diagnosis: 'Pattern hair loss',
  medicines: [
    {
      name: 'Minoxidil',
      strength: '5%',
      form: 'topical solution',
      dose: '1 mL',
      frequency: 'at night',
      durationDays: 90,
      site: 'the dry scalp',
    },
  ],
  investigations: 'Full blood count, ferritin, thyroid function',
});

const ATOPIC_ECZEMA = treatmentSchema.parse({
  diagnosis: 'Atopic eczema',
  medicines: [
    {
      name: 'Mometasone',
      strength: '0.1%',
      form: 'cream',
      dose: '1 fingertip unit',
      frequency: 'at night',
      durationDays: 7,
    },
    EMOLLIENT,
  ],
});

const TREATMENTS_BY_CONCERN: [RegExp, Treatment][] = [
  [/palms/i, HAND_ECZEMA],
  [/acne/i, ACNE],
  [/psoriasis/i, SCALP_PSORIASIS],
  [/ring-shaped/i, RINGWORM],
  [/dandruff/i, DANDRUFF],
  [/hair/i, HAIR_LOSS],
];

export const DEMO_TEMPLATES = [
  { name: 'Hand eczema', ...HAND_ECZEMA },
  { name: 'Acne, moderate', ...ACNE },
];

export function getDemoTreatment(concern: string): Treatment {
  return TREATMENTS_BY_CONCERN.find(([pattern]) => pattern.test(concern))?.[1] ?? ATOPIC_ECZEMA;
}
