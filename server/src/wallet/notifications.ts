import type { Booking } from '@loupe/domain/bookings/schemas';
import { formatMoney } from '@loupe/domain/money/format';
import type { BankAccount, Withdrawal } from '@loupe/domain/wallet/schemas';

import type { Context } from '../context';
import { createNotification } from '../notifications/notifications';
import { enqueueSms } from '../outbox/enqueue';
import { getPractitionerRow } from '../profile/practitioners';

export function notifyPayoutResult(
  context: Context,
  practitionerId: string,
  { id, status, amountMinor, accountLast4 }: Withdrawal,
): void {
  const amount = formatMoney(amountMinor, context.config.currency);
  const content =
    status === 'paid'
      ? {
          title: 'Withdrawal paid',
          body: `${amount} was sent to your account ending ${accountLast4}.`,
        }
      : { title: 'Withdrawal failed', body: `${amount} is back in your available balance.` };
  const targetRoute = `/wallet/withdrawals/${id}`;
  createNotification(context, practitionerId, { type: 'payout', ...content, targetRoute });
}

/** The SMS warns the practitioner if someone else is signed in to their account. */
export function notifyBankAccountAdded(
  context: Context,
  practitionerId: string,
  { accountLast4 }: BankAccount,
): void {
  const text = `A bank account ending ${accountLast4} was added to your Loupe wallet. If this wasn't you, contact support now.`;
  createNotification(context, practitionerId, {
    type: 'account',
    title: 'Bank account added',
    body: text,
    targetRoute: '/wallet/bank-accounts',
  });
  enqueueSms(context, { to: getPractitionerRow(context, practitionerId).phone, text });
}

export function notifyVisitRefunded(context: Context, booking: Booking, netMinor: number): void {
  const amount = formatMoney(netMinor, context.config.currency);
  createNotification(context, booking.practitionerId, {
    type: 'payout',
    title: 'A visit was refunded',
    body: `Your ${amount} for visit ${booking.reference} has left your wallet. Open it to see why.`,
    targetRoute: `/bookings/${booking.id}`,
  });
}
