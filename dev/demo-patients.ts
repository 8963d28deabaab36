import type { PatientInput } from '@loupe/domain/patients/schemas';

export type DemoPatient = PatientInput & { id: string; concern: string };

function definePatient(fullName: string, age: number, sex: string, concern: string): DemoPatient {
  const [firstName = fullName] = fullName.split(' ');
  return { id: firstName.toLowerCase(), firstName, fullName, age, sex, concern };
}

/** Invented people. */
export const DEMO_PATIENTS = {
  meera: {
    ...definePatient('Meera Iyer', 34, 'female', 'Dry, peeling palms that sting after washing up.'),
    allergies: 'Sulfa drugs',
  },
  anika: definePatient(
    'Anika Bose',
    27,
    'female',
    'Dark patches on both cheeks for three months, spreading since a beach trip.',
  ),
  rohan: definePatient(
    'Rohan Desai',
    41,
    'male',
    'Scalp psoriasis. Less flaking, but the itch is back at night.',
  ),
  sara: definePatient('Sara Thomas', 16, 'female', 'Painful spots along the jaw that leave marks.'),
  kabir: definePatient('Kabir Singh', 19, 'male', 'Acne on the forehead and back.'),
  joseph: definePatient('Joseph Mathew', 58, 'male', 'Scaly patches on both elbows.'),
  priya: definePatient('Priya Nair', 31, 'female', 'Itchy raised welts most evenings.'),
};

const FIRST_NAMES = {
  female: 'Aditi Bhavna Divya Fatima Gauri Ishita Lakshmi Nisha Pooja Ritu Tara Zoya'.split(' '),
  male: 'Aarav Dev Farhan Gopal Harish Imran Karthik Manoj Nikhil Omar Sanjay Yash'.split(' '),
};
const FAMILY_NAMES = ['Sharma', 'Reddy', 'Gupta', 'Menon', 'Patel', 'Das', 'Kulkarni'];
const COMMON_CONCERNS = [
  'Acne on the cheeks that flares every month.',
  'A ring-shaped, itchy rash on the thigh.',
  'Dandruff and an itchy scalp.',
  'Eczema behind both knees.',
  'Hair thinning at the crown.',
];

/** The patients who fill the six months of history. */
export const HISTORY_PATIENTS = Object.entries(FIRST_NAMES)
  .flatMap(([sex, names]) => names.map((name) => ({ name, sex })))
  .sort((first, second) => first.name.localeCompare(second.name))
  .map(({ name, sex }, index) =>
    definePatient(
      `${name} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`,
      18 + ((index * 7) % 45),
      sex,
      COMMON_CONCERNS[index % COMMON_CONCERNS.length] ?? '',
    ),
  );
