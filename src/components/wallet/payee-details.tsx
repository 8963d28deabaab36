import { getBankFormat } from '@loupe/domain/wallet/bank-account-input';
import type { BankAccount } from '@loupe/domain/wallet/schemas';

import { useProfile } from '@/data/profile';

import { DetailRow } from './detail-row';
import { formatMaskedNumber } from './labels';

type Payee = Pick<BankAccount, 'holderName' | 'accountLast4' | 'bankCode'>;

export function PayeeDetails({ payee }: { payee: Payee }) {
  const { codeLabel } = getBankFormat(useProfile().currency);
  return (
    <>
      <DetailRow label="To account" value={formatMaskedNumber(payee)} />
      <DetailRow label="Account holder" value={payee.holderName} />
      <DetailRow label={codeLabel} value={payee.bankCode} />
    </>
  );
}
