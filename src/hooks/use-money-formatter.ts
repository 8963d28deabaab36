import { formatMoney } from '@loupe/domain/money/format';

import { useProfile } from '@/data/profile';

export function useMoneyFormatter(): (amountMinor: number) => string {
  const { currency } = useProfile();
  return (amountMinor) => formatMoney(amountMinor, currency);
}
