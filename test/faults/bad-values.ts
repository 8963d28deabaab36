import fc from 'fast-check';

const encodeCursor = (text: string) => Buffer.from(text).toString('base64url');

export const BAD_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\r\nX-Injected: 1',
  'a\n'.repeat(20),
  '__proto__',
  'constructor',
  "' OR 1=1 --",
  '%_\\"*',
  '../../loupe.db',
  '<script>',
  '٣',
  '👩‍⚕️',
  '-1',
  '1.5',
  '1e309',
  'NaN',
  'x'.repeat(5000),
  '2027-02-30',
  '2027-13',
  '0000-00-00',
  '2000-01',
  '2199-12',
  '2000-01-01',
  '2199-12-31',
  '9999-12-31',
  encodeCursor('0:'),
  encodeCursor('9999999999999999:z'),
  encodeCursor('-1:{}'),
];

const BAD_VALUES = [
  ...BAD_TEXTS,
  '\uD800',
  undefined,
  null,
  true,
  0,
  -1,
  1.5,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  1e308,
  [],
  [null],
  [[]],
  {},
  { length: 1e9 },
  { toString: null },
  JSON.parse('{"__proto__":{"role":"office"}}'),
  Array(30_000).fill({}),
  ...fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed: 8, numRuns: 10 }),
];

/** JSON texts that are cut off, deep or huge. */
export const BAD_JSON_TEXTS = [
  '',
  '{',
  '{"reason":"cut',
  '\uFEFF{}',
  'null',
  '['.repeat(50_000) + ']'.repeat(50_000),
  '{"reason":'.repeat(10_000) + '1' + '}'.repeat(10_000),
  JSON.stringify({ reason: 'x'.repeat(2_000_000) }),
];

/** Yields a copy of `value` for each bad value at each of its positions, the root included. */
export function* generateMutations(value) {
  yield* BAD_VALUES;
  if (!(value instanceof Object)) return;
  for (const [key, child] of Object.entries(value)) {
    for (const mutation of generateMutations(child)) {
      yield Array.isArray(value)
        ? value.with(Number(key), mutation)
        : { ...value, [key]: mutation };
    }
  }
}
