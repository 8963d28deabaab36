import { type Command, InvalidArgumentError } from 'commander';
import path from 'node:path';

import { restrictNewFilesToOwner } from '../data-directory';
import { describeError } from '../errors';

export function getRequiredSetting(name: string): string {
  const value = process.env[name]?.trim();
  if (!value) throw new Error(`${name} is missing. Set it as it is set for the server.`);
  return value;
}

/** npm runs a script in the package's directory, and passes the user's own as INIT_CWD. */
export function resolvePathArgument(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}

export function parseWholeNumber(argument: string): number {
  if (!/^\d+$/.test(argument.trim())) throw new InvalidArgumentError('Give a whole number.');
  return Number(argument);
}

export function runProgram(program: Command): void {
  restrictNewFilesToOwner();
  program.parseAsync().catch((error: unknown) => {
    console.error(`error: ${describeError(error)}`);
    process.exitCode = 1;
  });
}
