import { MAX_PAGE_SIZE } from '@loupe/domain/api/page';
import { formatMoney } from '@loupe/domain/money/format';
import { formatDate } from '@loupe/domain/time/format';
import { officeWalletRoutes } from '@loupe/domain/wallet/routes';
import { isOpenWithdrawal } from '@loupe/domain/wallet/rules';
import type { OfficeWithdrawal } from '@loupe/domain/wallet/schemas';
import { useQuery } from '@tanstack/react-query';

import { callAsOffice } from './api';
import { ActionButton, Panel, StatusTag } from './controls';

const VISIBLE_COUNT = 4;
const FAILURE_REASON = 'The name does not match the account.';
const BOUNCE_REASON = 'The bank sent the money back because the account is closed.';

export function WithdrawalsPanel() {
  const { data: withdrawals = [] } = useQuery({
    queryKey: ['withdrawals'],
    queryFn: () =>
      callAsOffice(officeWalletRoutes.listWithdrawals, { query: { limit: MAX_PAGE_SIZE } }),
    select: ({ items }) => items.slice(-VISIBLE_COUNT).reverse(),
  });
  return (
    <Panel title="Reviewer: withdrawals">
      <ul>
        {withdrawals.map((withdrawal) => (
          <WithdrawalItem key={withdrawal.id} withdrawal={withdrawal} />
        ))}
      </ul>
    </Panel>
  );
}

function WithdrawalItem({ withdrawal }: { withdrawal: OfficeWithdrawal }) {
  const { status, practitioner } = withdrawal;
  const params = { id: withdrawal.id };
  const markProcessing = () => callAsOffice(officeWalletRoutes.markProcessing, { params });
  const markPaid = () =>
    callAsOffice(officeWalletRoutes.markPaid, { params, body: { reference: `DEMO${Date.now()}` } });
  const markFailed = (reason: string) =>
    callAsOffice(officeWalletRoutes.markFailed, { params, body: { reason } });
  return (
    <li>
      <div className="row">
        <strong>{formatMoney(withdrawal.amountMinor, withdrawal.currency)}</strong>
        <StatusTag status={status} />
        {status === 'requested' && <ActionButton label="Process" action={markProcessing} />}
        {status === 'processing' && <ActionButton label="Pay" action={markPaid} />}
        {isOpenWithdrawal(withdrawal) && (
          <ActionButton label="Fail" action={() => markFailed(FAILURE_REASON)} />
        )}
        {status === 'paid' && (
          <ActionButton label="Bounce" action={() => markFailed(BOUNCE_REASON)} />
        )}
      </div>
      <small>
        {practitioner.name} · {formatDate(withdrawal.createdAt)} · {withdrawal.bankCode}{' '}
        {withdrawal.accountNumber}
        {!withdrawal.wasAccountEverPaid && ' · account never paid before'}
      </small>
    </li>
  );
}
