import { BASIS_POINTS_PER_WHOLE } from '@loupe/domain/money/commission';
import { existsSync } from 'node:fs';
import { z } from 'zod';

const HTTPS_MESSAGE = 'must be an https URL, or an http URL on loopback';

function isLoopbackUrl(url: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(URL.parse(url)?.hostname ?? '');
}

function isHttpsUrl(url: string): boolean {
  return URL.parse(url)?.protocol === 'https:';
}

function createIntegerSchema(max: number) {
  const message = `must be a whole number from 0 to ${max}`;
  return z.string().regex(/^\d+$/, message).transform(Number).pipe(z.number().max(max, message));
}

const requiredSchema = z.string('is missing');
export const secureUrlSchema = requiredSchema
  .pipe(z.url({ protocol: /^https?$/, error: HTTPS_MESSAGE, abort: true }))
  .refine((url) => isHttpsUrl(url) || isLoopbackUrl(url), HTTPS_MESSAGE);
const apiKeySchema = requiredSchema.min(32, 'must have 32 characters or more');
const filePathSchema = z.string().refine(existsSync, 'must be the path of an existing file');
const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const settingsSchema = z.object({
  PORT: createIntegerSchema(65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: requiredSchema,
  PUBLIC_URL: secureUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  TLS_CERT_FILE: filePathSchema.optional(),
  TLS_KEY_FILE: filePathSchema.optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      (value) =>
        /^\d+$/.test(value) ||
        value.split(',').every((address) => proxyAddressSchema.safeParse(address.trim()).success),
      'must be the number of proxies, or a list of their addresses such as "loopback"',
    )
    .transform((value) => (/^\d+$/.test(value) ? Number(value) : value))
    .optional(),
  SECRET_KEY: requiredSchema
    .regex(/^[A-Za-z0-9+/]{43}=?$/, 'must be 32 bytes in base64')
    .transform((key) => Buffer.from(key, 'base64')),
  PLATFORM_API_KEY: apiKeySchema,
  OFFICE_API_KEY: apiKeySchema,
  SMS_URL: secureUrlSchema,
  PLATFORM_WEBHOOK_URL: secureUrlSchema,
  WEBHOOK_SECRET: requiredSchema.regex(
    /^whsec_([A-Za-z0-9+/]{4}){8,}([A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$/,
    'must be "whsec_" followed by at least 24 bytes in base64',
  ),
  CURRENCY: z
    .string()
    .toUpperCase()
    .refine((code) => Intl.supportedValuesOf('currency').includes(code), 'must be an ISO 4217 code')
    .default('INR'),
  COMMISSION_BPS: createIntegerSchema(BASIS_POINTS_PER_WHOLE).default(1500),
  TURN_URLS: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine((urls) => urls.every((url) => /^(turns?|stun):\S+$/.test(url)), 'must be turn: URLs')
    .optional(),
  TURN_SECRET: z.string().optional(),
  TERMS_FILE: filePathSchema.optional(),
  PRIVACY_FILE: filePathSchema.optional(),
  SENTRY_DSN: secureUrlSchema
    .refine((dsn) => /^https?:\/\/\w+@[^/]+\/(.+\/)?\d+$/.test(dsn), 'must be a Sentry DSN')
    .optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

type Environment = Record<string, string | undefined>;

/** The problems that involve more than one setting. */
function listDependencyProblems(values: Environment): string[] {
  const { PUBLIC_URL = '', TLS_CERT_FILE, TLS_KEY_FILE } = values;
  const problems: string[] = [];
  if (Boolean(TLS_CERT_FILE) !== Boolean(TLS_KEY_FILE)) {
    problems.push('TLS_CERT_FILE and TLS_KEY_FILE must be set together');
  }
  if (isHttpsUrl(PUBLIC_URL) && !TLS_CERT_FILE && !values.TRUST_PROXY) {
    problems.push('An https PUBLIC_URL needs TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY');
  }
  for (const name of ['TURN_URLS', 'TURN_SECRET']) {
    const isPublic = PUBLIC_URL && !isLoopbackUrl(PUBLIC_URL);
    const isTurnNeeded = isPublic || values.TURN_URLS || values.TURN_SECRET;
    if (isTurnNeeded && !values[name]) problems.push(`${name} is missing`);
  }
  if (values.OFFICE_API_KEY && values.OFFICE_API_KEY === values.PLATFORM_API_KEY) {
    problems.push('OFFICE_API_KEY must differ from PLATFORM_API_KEY');
  }
  return problems;
}

/** Throws one error that names every missing or invalid setting. A blank value counts as unset. */
export function parseSettings(environment: Environment): Settings {
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = settingsSchema.safeParse(values);
  const problems = [
    ...(result.error?.issues.map(({ path, message }) => `${path.join('.')} ${message}`) ?? []),
    ...listDependencyProblems(values),
  ];
  if (result.success && problems.length === 0) return result.data;
  throw new Error(['Fix these settings:', ...problems].join('\n  '));
}
