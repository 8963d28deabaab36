import { addCalendarDays } from '../time/calendar';
import { formatDate, getMonthName } from '../time/format';
import type { Period } from './schemas';

const CHART_MONTH_COUNT = 6;

/** The first day of the personal tax year, where it is not 1 January. */
const FINANCIAL_YEAR_STARTS: Record<string, string> = {
  AUD: '07-01',
  BDT: '07-01',
  GBP: '04-06',
  INR: '04-01',
  NZD: '04-01',
  PKR: '07-01',
  ZAR: '03-01',
};

/** Accepts a date or an instant. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

export function getMonthPeriod(month: string): Period {
  return { from: `${month}-01`, to: addCalendarDays(`${addMonths(month, 1)}-01`, -1) };
}

/** Earliest first. */
export function listChartMonths(lastMonth: string): string[] {
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) =>
    addMonths(lastMonth, index + 1 - CHART_MONTH_COUNT),
  );
}

/** The chart moves back from `currentMonth` a whole page at a time, so a tapped bar does not move. */
export function getChartLastMonth(selectedMonth: string, currentMonth: string): string {
  let lastMonth = currentMonth;
  while (addMonths(lastMonth, -CHART_MONTH_COUNT) >= selectedMonth) {
    lastMonth = addMonths(lastMonth, -CHART_MONTH_COUNT);
  }
  return lastMonth;
}

/** The financial year that contains `date`. */
export function getFinancialYear(date: string, currency: string): Period {
  const start = FINANCIAL_YEAR_STARTS[currency] ?? '01-01';
  const year = Number(date.slice(0, 4));
  const startYear = date >= `${year}-${start}` ? year : year - 1;
  return { from: `${startYear}-${start}`, to: addCalendarDays(`${startYear + 1}-${start}`, -1) };
}

/** Ends a period that is still running at `today`, so that no closing balance is dated ahead. */
export function truncatePeriod({ from, to }: Period, today: string): Period {
  return { from, to: from <= today && today < to ? today : to };
}

/** "January 2027". Accepts a month or a date. */
export function formatMonth(month: string): string {
  return `${getMonthName(month)} ${month.slice(0, 4)}`;
}

/** "2026–27", or "2027" for a calendar year. */
export function formatFinancialYear({ from, to }: Period): string {
  const startYear = from.slice(0, 4);
  return to.startsWith(startYear) ? startYear : `${startYear}–${to.slice(2, 4)}`;
}

/** "1 Apr 2026 to 31 Mar 2027". */
export function formatPeriod({ from, to }: Period): string {
  return from === to ? formatDate(from) : `${formatDate(from)} to ${formatDate(to)}`;
}
