import { calculateCommission } from '@loupe/domain/money/commission';
import {
  formatAmountInput,
  formatDecimal,
  formatMoney,
  formatSignedMoney,
  getCurrencySymbol,
} from '@loupe/domain/money/format';
import { MAX_AMOUNT_MINOR, parseMoney } from '@loupe/domain/money/parse';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

for (const [amountMinor, currency, expectedText, expectedDecimal] of [
  [28_492_000, 'INR', '₹2,84,920', '284920.00'],
  [112_950, 'INR', '₹1,129.50', '1129.50'],
  [-5, 'INR', '−₹0.05', '-0.05'],
  [1_234_567, 'JPY', '¥1,234,567', '1234567'],
  [1_234_500, 'KWD', 'KWD\u00a01,234.500', '1234.500'],
] as const) {
  test(`${amountMinor} minor units of ${currency} read as ${expectedText}`, () => {
    assert.equal(formatMoney(amountMinor, currency), expectedText);
    assert.equal(formatDecimal(amountMinor, currency), expectedDecimal);
  });
}

test('a currency without a symbol is labelled with its code', () => {
  assert.deepEqual(['INR', 'JPY', 'KWD'].map(getCurrencySymbol), ['₹', '¥', 'KWD']);
});

test('a signed amount marks credits and debits, but not zero', () => {
  const texts = [68_000, 0, -68_000].map((amountMinor) => formatSignedMoney(amountMinor, 'INR'));
  assert.deepEqual(texts, ['+₹680', '₹0', '−₹680']);
});

for (const [text, currency, amountMinor] of [
  ['600,50', 'INR', 60_050],
  ['1,500', 'INR', 150_000],
  ['1,00,000', 'INR', 10_000_000],
  ['₹ 512.05', 'INR', 51_205],
  ['Rs.1,500/-', 'INR', 150_000],
  ['Rs. 500', 'INR', 50_000],
  ['₹.50', 'INR', 50],
  [' 1 500,5 inr ', 'INR', 150_050],
  ['1.234,56', 'INR', 123_456],
  ['1’234.56', 'INR', 123_456],
  ['600.', 'INR', 60_000],
  ['१,५००', 'INR', 150_000],
  ['￥１，５００', 'JPY', 1500],
  ['500.00', 'JPY', 500],
  ['1.500', 'KWD', 1500],
  ['0,500', 'KWD', 500],
  ['١٬٥٠٠٫٢٥٠', 'KWD', 1_500_250],
] as const) {
  test(`"${text}" in ${currency} is ${amountMinor} minor units`, () => {
    assert.deepEqual(parseMoney(text, currency), { amountMinor });
  });
}

for (const [text, currency, expectedError] of [
  [' ', 'INR', /Enter an amount\./],
  ['-500', 'INR', /above zero/],
  ['1.500', 'INR', /thousands or decimals/],
  ['1,500', 'KWD', /thousands or decimals/],
  ['1129.505', 'INR', /at most 2 decimals/],
  ['500.5', 'JPY', /no decimals/],
  ['1,5,00', 'INR', /Check the commas/],
  ['1,500,00', 'INR', /Check the commas/],
  ['1500,000', 'INR', /Check the commas/],
  ['1,0000', 'INR', /Check the commas/],
  ['600 50', 'INR', /Check the commas/],
  ['$500', 'INR', /in INR/],
  ['5k', 'INR', /in digits/],
  ['1e3', 'INR', /in digits/],
  ['99999999999999999999', 'INR', /at most ₹/],
] as const) {
  test(`"${text}" in ${currency} is refused with its cause`, () => {
    assert.match(parseMoney(text, currency).error, expectedError);
  });
}

test('every amount that the app writes parses back to itself', () => {
  const property = fc.property(
    fc.oneof(fc.nat(2_000_000), fc.integer({ min: 0, max: MAX_AMOUNT_MINOR })),
    fc.constantFrom('INR', 'JPY', 'KWD', 'CAD'),
    fc.constantFrom(formatMoney, formatDecimal, formatAmountInput),
    (amountMinor, currency, formatAmount) =>
      assert.deepEqual(parseMoney(formatAmount(amountMinor, currency), currency), { amountMinor }),
  );
  fc.assert(property, { seed: 1, numRuns: 3000 });
});

for (const [feeMinor, commissionBps, expectedMinor] of [
  [645, 3000, 194],
  [10_300, 1750, 1803],
  [125_500, 1000, 12_550],
  [3, 1500, 0],
  [80_000, 0, 0],
  [80_000, 10_000, 80_000],
]) {
  test(`the commission on ${feeMinor} at ${commissionBps} basis points is ${expectedMinor}`, () => {
    assert.equal(calculateCommission(feeMinor, commissionBps), expectedMinor);
  });
}
