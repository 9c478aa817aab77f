"""Amounts are integer minor units. The app reads the same table of ISO 4217 exponents."""

import json
from decimal import Decimal
from pathlib import Path

from babel.numbers import format_currency

DIGITS_BY_CURRENCY: dict[str, int] = json.loads(
    Path(__file__).with_name("currency_digits.json").read_bytes()
)


def convert_to_major_units(amount_cents: int, currency: str) -> Decimal:
    return Decimal(amount_cents).scaleb(-DIGITS_BY_CURRENCY.get(currency, 2))


def format_money(amount_cents: int, currency: str) -> str:
    amount = convert_to_major_units(amount_cents, currency)
    return format_currency(amount, currency, locale="en", decimal_quantization=False)
