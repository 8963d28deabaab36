import type { Refusal } from '@loupe/domain/api/refusal';
import { useEffect } from 'react';

import { Notice } from '@/components/ui/notice';
import { useAccount } from '@/data/account-context';

/** Replaces the composer in a read-only chat. */
export function ClosedNotice({ channelId, refusal }: { channelId: string; refusal: Refusal }) {
  const { keepDraftAsFailed } = useAccount().chatQueue;
  const { message } = refusal;
  useEffect(() => keepDraftAsFailed(channelId, message), [keepDraftAsFailed, channelId, message]);
  return <Notice icon="lock-closed" title="Read-only" body={message} />;
}
