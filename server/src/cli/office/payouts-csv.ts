import { formatDecimal } from '@loupe/domain/money/format';
import type { OfficeWithdrawal } from '@loupe/domain/wallet/schemas';
import { stringify } from 'csv-stringify/sync';

/** A leading apostrophe keeps a spreadsheet from running typed text as a formula. */
function escapeFormula(text: string): string {
  return /^[\p{L}\p{N}]/u.test(text) ? text : `'${text}`;
}

/**
 * A spreadsheet reads digits as a number even in quotes, which drops leading zeros and rounds after
 * 15 digits. It keeps a string constant intact. `identifier` has only letters and digits.
 */
function toStringConstant(identifier: string): string {
  return `="${identifier}"`;
}

/** With `isPlain`, the file is for a program to read: bare identifiers and no byte order mark. */
export function buildPayoutsCsv(payouts: OfficeWithdrawal[], isPlain: boolean): string {
  const formatIdentifier = isPlain ? String : toStringConstant;
  const records = payouts.map((payout) => ({
    'Withdrawal id': payout.id,
    Reference: payout.reference,
    'Account holder': escapeFormula(payout.holderName),
    'Account number': formatIdentifier(payout.accountNumber),
    'Bank code': formatIdentifier(payout.bankCode),
    Amount: formatDecimal(payout.amountMinor, payout.currency),
    Currency: payout.currency,
    Practitioner: escapeFormula(payout.practitioner.name),
    'New account': payout.wasAccountEverPaid ? 'no' : 'yes',
  }));
  return stringify(records, {
    header: true,
    bom: !isPlain,
    record_delimiter: 'windows',
    // Some spreadsheets also split an unquoted cell at these.
    quoted_match: /[;\t\r\n]/,
  });
}
