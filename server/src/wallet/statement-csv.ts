// No cell holds text that a person typed, so none can be read as a formula, and the file is ASCII.
import { formatDecimal } from '@loupe/domain/money/format';
import { describeEntry } from '@loupe/domain/wallet/statement';
import { TOTAL_LINES } from '@loupe/domain/wallet/totals';
import { stringify } from 'csv-stringify/sync';

import type { Statement } from './statement';

// Totals have their own column, so that the Amount column sums to the change in the balance.
const CSV_OPTIONS = {
  columns: ['Date', 'Type', 'Description', 'Reference', 'Currency', 'Amount', 'Total', 'Balance'],
  record_delimiter: 'windows',
};

export async function* generateStatementCsv(statement: Statement): AsyncGenerator<string> {
  const { period, currency, summary } = statement;
  const formatAmount = (amountMinor: number) => formatDecimal(amountMinor, currency);
  const createBalanceRecord = (date: string, description: string, amountMinor: number) => ({
    Date: date,
    Type: 'balance',
    Description: description,
    Currency: currency,
    Balance: formatAmount(amountMinor),
  });

  const opening = createBalanceRecord(period.from, 'Opening balance', summary.openingBalanceMinor);
  yield stringify([opening], { ...CSV_OPTIONS, header: true });

  for await (const entries of statement.entryBatches) {
    const records = entries.map((entry) => ({
      Date: entry.postedOn,
      Type: entry.type,
      Description: describeEntry(entry),
      Reference: entry.reference,
      Currency: currency,
      Amount: formatAmount(entry.amountMinor),
      Balance: formatAmount(entry.balanceMinor),
    }));
    yield stringify(records, CSV_OPTIONS);
  }

  const totals = TOTAL_LINES.map(({ label, field }) => ({
    Type: 'total',
    Description: label,
    Currency: currency,
    Total: formatAmount(summary[field]),
  }));
  const closing = createBalanceRecord(period.to, 'Closing balance', summary.closingBalanceMinor);
  yield stringify([...totals, closing], CSV_OPTIONS);
}
