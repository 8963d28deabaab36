// The printable statement, in three parts so that a long one can be sent as it is read.
import { formatExactMoney } from '../money/format';
import { Html, html } from '../text/html';
import { formatCount } from '../text/plural';
import { formatDate } from '../time/format';
import { formatPeriod } from './periods';
import { EARNING_HOLD_HOURS } from './rules';
import type { Period, PeriodSummary } from './schemas';
import { describeEntry, type StatementEntry } from './statement';
import { TOTAL_LINES } from './totals';

const STYLES = new Html(`
  @page { size: A4; margin: 40pt; }
  body { margin: 0; color: #26190f; font: 10pt/1.4 system-ui, sans-serif; }
  header { padding-bottom: 8pt; border-bottom: 1.5pt solid #b4421a; overflow-wrap: anywhere; }
  h1 { margin: 0; color: #8f3212; font-size: 18pt; }
  h2 { margin: 16pt 0 4pt; font-size: 12pt; }
  p { margin: 2pt 0; }
  table { width: 100%; border-collapse: collapse; font: inherit; }
  tr { break-inside: avoid; }
  th, td { padding: 4pt 6pt; border-bottom: 0.5pt solid #e6d5c6; text-align: left; }
  thead th, footer { color: #6b5a4e; font-size: 9pt; }
  footer { margin-top: 12pt; }
  .nowrap, .amount { white-space: nowrap; }
  .amount { text-align: right; font-variant-numeric: tabular-nums; }
`);

export type StatementHeading = {
  practitioner: { name: string; registrationNo: string };
  period: Period;
  summary: PeriodSummary;
  currency: string;
};

export function renderStatementStart(heading: StatementHeading): Html {
  const { practitioner, period, summary, currency } = heading;
  const totalRows = TOTAL_LINES.map(
    ({ label, field }) =>
      html`<tr>
        <td>${label}</td>
        <td class="amount">${formatExactMoney(summary[field], currency)}</td>
      </tr>`,
  );
  // Prettier would close the elements that `renderStatementEnd` closes.
  // prettier-ignore
  return html`<!doctype html>
    <html lang="en">
    <head>
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Loupe statement, ${formatPeriod(period)}</title>
      <style>${STYLES}</style>
    </head>
    <body>
      <header>
        <h1>Loupe statement</h1>
        <p><b><bdi>${practitioner.name}</bdi></b> · Reg. no. <bdi>${practitioner.registrationNo}</bdi></p>
        <p>${formatPeriod(period)} · ${formatCount(summary.visitCount, 'visit')} · Amounts in ${currency}</p>
      </header>
      <h2>Summary</h2>
      <table>
        ${renderBalanceRow('Opening balance', summary.openingBalanceMinor, currency, 1)}
        ${totalRows}
        ${renderBalanceRow('Closing balance', summary.closingBalanceMinor, currency, 1)}
      </table>
      <h2>Entries</h2>
      <table>
        <thead>
          <tr>
            <th>Date</th><th>Description</th><th>Reference</th>
            <th class="amount">Amount</th><th class="amount">Balance</th>
          </tr>
        </thead>
        <tbody>
          ${renderBalanceRow('Opening balance', summary.openingBalanceMinor, currency, 4)}`;
}

export function renderStatementEntry(entry: StatementEntry, currency: string): Html {
  return html`<tr>
    <td class="nowrap">${formatDate(entry.postedOn)}</td>
    <td>${describeEntry(entry)}</td>
    <td class="nowrap">${entry.reference}</td>
    <td class="amount">${formatExactMoney(entry.amountMinor, currency)}</td>
    <td class="amount">${formatExactMoney(entry.balanceMinor, currency)}</td>
  </tr>`;
}

export function renderStatementEnd({ summary, currency }: StatementHeading): Html {
  // prettier-ignore
  return html`
          ${renderBalanceRow('Closing balance', summary.closingBalanceMinor, currency, 4)}
        </tbody>
      </table>
      <footer>Balances include earnings that were still in their ${EARNING_HOLD_HOURS}-hour hold.</footer>
    </body>
    </html>`;
}

function renderBalanceRow(label: string, amountMinor: number, currency: string, labelSpan: number) {
  return html`<tr>
    <th colspan="${labelSpan}">${label}</th>
    <th class="amount">${formatExactMoney(amountMinor, currency)}</th>
  </tr>`;
}
