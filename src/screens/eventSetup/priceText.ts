import { convertToMajorUnits, getCurrencyDigits } from '../../domain/money';

/** Returns minor units, or null if `text` is no amount of `currency`. Empty text is free. */
export function parsePriceText(text: string, currency: string): number | null {
  const digitCount = getCurrencyDigits(currency);
  // A decimal keypad offers a comma or a point, depending on the phone's locale.
  const [, whole, fraction = ''] = /^(\d*)(?:[.,](\d*))?$/.exec(text.trim()) ?? [];
  if (whole === undefined || fraction.length > digitCount) {
    return null;
  }
  return Number(whole + fraction.padEnd(digitCount, '0'));
}

export function formatPriceText(priceCents: number, currency: string): string {
  const amount = convertToMajorUnits(priceCents, currency);
  const digitCount = Number.isInteger(amount) ? 0 : getCurrencyDigits(currency);
  return priceCents === 0 ? '' : amount.toFixed(digitCount);
}
