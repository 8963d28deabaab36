import { createBankAccountFormSchema } from '@loupe/domain/wallet/bank-account-input';
import {
  formatFinancialYear,
  getChartLastMonth,
  getFinancialYear,
  getMonthPeriod,
} from '@loupe/domain/wallet/periods';
import { checkPrintStatement, checkWithdrawableBalance } from '@loupe/domain/wallet/rules';
import assert from 'node:assert/strict';
import { test } from 'node:test';

const VALID_FIELDS = {
  holderName: 'N Rao',
  accountNumber: '001234567890',
  bankCode: 'HDFC0001234',
};

function parseBankForm(fields: object, currency = 'INR') {
  const values = { ...VALID_FIELDS, ...fields };
  const schema = createBankAccountFormSchema(currency);
  return schema.safeParse({ repeatedNumber: values.accountNumber, ...values });
}

for (const accountNumber of ['0012 3456 7890', '0012-3456-7890\u200e', '००१२३४५६७८९०']) {
  test(`the account number "${accountNumber}" is normalized`, () => {
    const fields = { accountNumber, repeatedNumber: '001234567890', bankCode: 'hdfc0001234 ' };
    assert.deepEqual(parseBankForm(fields).data, {
      ...VALID_FIELDS,
      repeatedNumber: '001234567890',
    });
  });
}

for (const [field, value, currency] of [
  ['accountNumber', '12345678', 'INR'],
  ['accountNumber', '1234567890123456789', 'INR'],
  ['accountNumber', '12345678O', 'INR'],
  ['accountNumber', '4821', 'JPY'],
  ['repeatedNumber', '1234567890', 'INR'],
  ['bankCode', 'HDFCO001234', 'INR'],
  ['bankCode', 'HDFC000123', 'INR'],
  ['bankCode', '=1+1', 'JPY'],
  ['holderName', '  ', 'INR'],
  ['holderName', 'N Rao 0012 3456 7890', 'INR'],
]) {
  test(`"${value}" is refused as the ${field} for ${currency}`, () => {
    assert.deepEqual(parseBankForm({ [field]: value }, currency).error?.issues[0].path, [field]);
  });
}

for (const [date, currency, from, to, label] of [
  ['2027-03-31', 'INR', '2026-04-01', '2027-03-31', '2026–27'],
  ['2027-04-01', 'INR', '2027-04-01', '2028-03-31', '2027–28'],
  ['2027-04-05', 'GBP', '2026-04-06', '2027-04-05', '2026–27'],
  ['2027-01-01', 'KWD', '2027-01-01', '2027-12-31', '2027'],
]) {
  test(`${date} is in the ${currency} financial year ${label}`, () => {
    const year = getFinancialYear(date, currency);
    assert.deepEqual([year, formatFinancialYear(year)], [{ from, to }, label]);
  });
}

test('February of a leap year ends on the 29th', () => {
  assert.deepEqual(getMonthPeriod('2028-02'), { from: '2028-02-01', to: '2028-02-29' });
});

test('the chart moves only when the selected month leaves it', () => {
  const months = ['2027-01', '2026-08', '2026-07', '2026-01'];
  const lastMonths = months.map((month) => getChartLastMonth(month, '2027-01'));
  assert.deepEqual(lastMonths, ['2027-01', '2027-01', '2026-07', '2026-01']);
});

test('a balance below zero is explained with its figure', () => {
  const refusal = checkWithdrawableBalance({ currency: 'INR', availableMinor: -68_000 });
  assert.match(refusal.message, /₹680 below zero/);
});

test('a PDF holds at most 10,000 visits', () => {
  assert.equal(checkPrintStatement({ visitCount: 10_000 }), null);
  assert.equal(checkPrintStatement({ visitCount: 10_001 }).code, 'statement_too_long');
});
