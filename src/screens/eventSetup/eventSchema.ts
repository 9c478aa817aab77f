import { t } from 'i18next';
import { array, object, type Schema, string, type StringSchema, type TestContext } from 'yup';
import { buildRequiredRule } from '../../components/form/rules';
import { offersMode } from '../../domain/events';
import { getCurrencyDigits } from '../../domain/money';
import { convertToInstant, convertToWallTime } from '../../domain/wallTime';
import { formatMoney } from '../../i18n/formatNumber';
import type { EventValues } from './formValues';
import { parsePriceText } from './priceText';

const MAX_SEAT_COUNT = 1_000_000;
const MAX_PRICE_CENTS = 2_000_000_000;
const URL_PATTERN = /^https?:\/\/[^\s/]+(\/\S*)?$/i;

/** A draft may lack its venue and link. A published event may not. */
export function buildEventSchema({ isPublished }: { isPublished: boolean }): Schema {
  return object({
    name: buildRequiredRule(t('eventSetup.nameRequired')),
    startsAt: buildWallTimeRule(),
    endsAt: buildWallTimeRule().test(
      'order',
      t('errors.ends_before_start'),
      (endsAt = '', context) => endsAt > getValues(context).startsAt,
    ),
    venueName: string().when('format', ([format], rule) =>
      isPublished && offersMode({ format }, 'in_person')
        ? buildRequiredRule(t('eventSetup.venueNameRequired'))
        : rule,
    ),
    virtualUrl: string().when('format', ([format], rule) =>
      offersMode({ format }, 'virtual') ? buildVirtualUrlRule({ isRequired: isPublished }) : rule,
    ),
    capacity: buildLimitRule(1),
    ticketTypes: array(
      object({
        name: buildRequiredRule(t('eventSetup.ticketNameRequired')),
        price: string().test(validatePrice),
        quota: buildLimitRule(0),
      }),
    ),
  });
}

export function buildVirtualUrlRule({ isRequired }: { isRequired: boolean }): StringSchema {
  const message = t('eventSetup.virtualUrlInvalid');
  const rule = string().trim().matches(URL_PATTERN, { message, excludeEmptyString: true });
  return isRequired ? rule.required(message) : rule;
}

/** Refuses a time that the clocks skip when daylight saving starts. */
function buildWallTimeRule(): StringSchema {
  return string().test('gap', t('eventSetup.skippedTime'), (wallTime = '', context) => {
    const { timeZone } = getValues(context);
    return convertToWallTime(convertToInstant(wallTime, timeZone), timeZone) === wallTime;
  });
}

function buildLimitRule(min: number): StringSchema {
  return string()
    .trim()
    .test(
      'range',
      t('eventSetup.limitInvalid', { min, max: MAX_SEAT_COUNT }),
      text =>
        !text || (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= MAX_SEAT_COUNT),
    );
}

function validatePrice(text: string | undefined, context: TestContext) {
  const { currency } = getValues(context);
  const priceCents = parsePriceText(text ?? '', currency);
  if (priceCents === null) {
    const example = (25).toFixed(getCurrencyDigits(currency));
    return context.createError({ message: t('eventSetup.priceInvalid', { example }) });
  }
  if (priceCents > MAX_PRICE_CENTS) {
    const max = formatMoney(MAX_PRICE_CENTS, currency);
    return context.createError({ message: t('eventSetup.priceTooHigh', { max }) });
  }
  return true;
}

function getValues(context: TestContext): EventValues {
  return context.from?.at(-1)?.value;
}
