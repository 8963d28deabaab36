import { type Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';

/** Adds a command whose first argument is a record's id. */
export function addRecordCommand(group: Command, name: string, description: string): Command {
  return group.command(name).description(description).argument('<id>', "the record's id", parseId);
}

function parseId(argument: string): string {
  const id = argument.trim().toLowerCase();
  if (z.uuid().safeParse(id).success) return id;
  throw new InvalidArgumentError('Give the 36-character id, not a name or a reference.');
}
