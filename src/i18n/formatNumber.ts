import { convertToMajorUnits, getCurrencyDigits } from '../domain/money';

const countFormatter = new Intl.NumberFormat();
const percentFormatter = new Intl.NumberFormat(undefined, { style: 'percent' });

export function formatCount(count: number): string {
  return countFormatter.format(count);
}

/** `ratio` is between 0 and 1. */
export function formatPercent(ratio: number): string {
  return percentFormatter.format(ratio);
}

/** Takes minor units. A whole amount has no decimals. */
export function formatMoney(amountCents: number, currency: string): string {
  const amount = convertToMajorUnits(amountCents, currency);
  const digits = Number.isInteger(amount) ? 0 : getCurrencyDigits(currency);
  return new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  }).format(amount);
}
