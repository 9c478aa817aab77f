import { t } from 'i18next';
import { string, type StringSchema } from 'yup';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export function buildRequiredRule(message: string): StringSchema {
  return string().trim().required(message);
}

/** Accepts an empty value. Add `.required()` where an address is needed. */
export function buildEmailRule(): StringSchema {
  return string()
    .trim()
    .matches(EMAIL_PATTERN, { message: t('errors.invalid_email'), excludeEmptyString: true });
}
