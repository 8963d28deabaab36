import type { Refusal } from '@loupe/domain/api/refusal';

import { Text } from './text';

/** Says why the action beside it is disabled. Renders nothing while the action is allowed. */
export function RefusalNote({ refusal }: { refusal: Refusal | null | undefined }) {
  if (!refusal) return null;
  return (
    <Text variant="caption" color="secondaryText" align="center">
      {refusal.message}
    </Text>
  );
}
