import { Notice } from '@/components/ui/notice';
import { TextButton } from '@/components/ui/text-button';
import { useIsOnline } from '@/data/network';
import { useRefreshWallet, useWallet } from '@/data/wallet';

/** Shown when cached amounts could not be refetched. Offline, the header's tag says so instead. */
export function StaleAmountsNotice({ isListStale }: { isListStale: boolean }) {
  const { isRefetchError, isFetching } = useWallet();
  const refreshWallet = useRefreshWallet();
  const isOnline = useIsOnline();
  if (!isOnline || !(isRefetchError || isListStale)) return null;
  return (
    <Notice
      tone="caution"
      title="These amounts may be out of date"
      body="We couldn't load the latest ones."
    >
      <TextButton
        label={isFetching ? 'Retrying…' : 'Retry'}
        disabled={isFetching}
        onPress={() => void refreshWallet()}
      />
    </Notice>
  );
}
