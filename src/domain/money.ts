import currencyDigits from '../../server/turnout/core/currency_digits.json';

const DIGITS_BY_CURRENCY: Record<string, number> = currencyDigits;

/** Returns the ISO 4217 exponent. Locale data differs between phones, so the server's table decides. */
export function getCurrencyDigits(currency: string): number {
  return DIGITS_BY_CURRENCY[currency] ?? 2;
}

export function convertToMajorUnits(amountCents: number, currency: string): number {
  return amountCents / 10 ** getCurrencyDigits(currency);
}
