/** The message of `error` and of each cause. fetch names a network failure only in its cause. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // A failure to connect to each of a host's addresses has no message of its own.
  if (error instanceof AggregateError) return error.errors.map(describeError).join(', ');
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}
