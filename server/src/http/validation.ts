import { z } from 'zod';

import { RefusalError } from './refusals';

const MAX_REPORTED_FIELDS = 20;
// A description can quote the input, such as every unknown key.
const MAX_DESCRIPTION_LENGTH = 300;
const { localeError } = z.locales.en();

// Applies only to issues whose schema declares no message of its own.
const describeIssue: z.core.$ZodErrorMap = (issue) => {
  const field = issue.path?.join('.') || 'request';
  const description = localeError(issue);
  const text = typeof description === 'string' ? description : 'Invalid input';
  return `Check ${field}. ${text.slice(0, MAX_DESCRIPTION_LENGTH)}.`;
};

/** Parses untrusted `input`, or throws a 422 with a message for each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) return result.data;

  const issues = result.error.issues.slice(0, MAX_REPORTED_FIELDS);
  const fields: Record<string, string> = {};
  for (const issue of issues) fields[issue.path.join('.')] ??= issue.message;
  throw new RefusalError(422, { code: 'invalid_input', message: issues[0]?.message ?? '', fields });
}
