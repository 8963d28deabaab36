import type { Refusal } from '@loupe/domain/api/refusal';
import { checkWithdraw, checkWithdrawableBalance } from '@loupe/domain/wallet/rules';
import type { Wallet } from '@loupe/domain/wallet/schemas';

import { useOfflineRefusal } from '@/data/network';
import { useProfile } from '@/data/profile';
import { useLatestWithdrawal } from '@/data/withdrawals';

/** Why no withdrawal can be started now, whatever its amount. */
export function useWithdrawRefusal(wallet: Wallet): Refusal | null {
  const { status } = useProfile();
  const latestWithdrawal = useLatestWithdrawal();
  const offlineRefusal = useOfflineRefusal('withdraw');
  return (
    offlineRefusal ??
    checkWithdraw(status, latestWithdrawal, wallet.currency) ??
    checkWithdrawableBalance(wallet)
  );
}
