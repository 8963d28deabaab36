// Invented prescriptions that fill the demo's screens. They are not medical advice.
import { type Treatment, treatmentSchema } from '@loupe/domain/prescriptions/schemas';

function defineLine(
  product: string,
  dose: string,
  frequency: string,
  durationDays: number,
  rest = {},
) {
  const [name, strength, form] = product.split('|');
  return { name, strength, form, dose, frequency, durationDays, ...rest };
}

const EMOLLIENT = defineLine(
  'White soft paraffin||ointment',
  'Generous layer',
  'three times a day',
  30,
);
const SHAMPOO = defineLine(
  'Ketoconazole|2%|shampoo',
  'Enough to lather',
  'once a week on Sunday',
  30,
  {
    instructions: 'Leave on for 5 minutes, then rinse.',
  },
);

const HAND_ECZEMA = treatmentSchema.parse({
  diagnosis: 'Hand eczema',
  medicines: [
    defineLine('Clobetasol|0.05%|ointment', 'Thin layer', 'twice a day', 14, {
      site: 'both hands',
    }),
    EMOLLIENT,
  ],
  advice: 'Wear cotton-lined gloves for wet work.',
});

const ACNE = treatmentSchema.parse({
  diagnosis: 'Acne vulgaris, moderate',
  medicines: [
    defineLine('Adapalene|0.1%|gel', 'Pea-sized amount', 'at night', 90, {
      site: 'the whole face',
    }),
    defineLine('Benzoyl peroxide|2.5%|gel', 'Thin layer', 'every morning', 90),
    defineLine('Doxycycline|100 mg|capsule', '1 capsule', 'once a day', 30, {
      instructions: 'Take after a meal, with a full glass of water.',
      quantity: '30 capsules',
    }),
  ],
  advice: 'Use sunscreen every morning. Some dryness is usual in the first two weeks.',
});

const SCALP_PSORIASIS = treatmentSchema.parse({
  diagnosis: 'Scalp psoriasis',
  medicines: [
    defineLine('Clobetasol|0.05%|lotion', 'Thin layer', 'at night', 14, {
      site: 'the patches',
      furtherSteps: [{ dose: 'thin layer', frequency: 'every other night', durationDays: 14 }],
    }),
    SHAMPOO,
  ],
});

const RINGWORM = treatmentSchema.parse({
  diagnosis: 'Tinea corporis',
  medicines: [
    defineLine('Terbinafine|1%|cream', 'Thin layer', 'twice a day', 14),
    defineLine('Cetirizine|10 mg|tablet', '1 tablet', 'at night', 7),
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
    defineLine('Minoxidil|5%|topical solution', '1 mL', 'at night', 90, { site: 'the dry scalp' }),
  ],
  investigations: 'Full blood count, ferritin, thyroid function',
});

const ATOPIC_ECZEMA = treatmentSchema.parse({
  diagnosis: 'Atopic eczema',
  medicines: [defineLine('Mometasone|0.1%|cream', '1 fingertip unit', 'at night', 7), EMOLLIENT],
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
