import { t } from 'i18next';
import { ApiError } from '../api/ApiError';
import { en } from './en';

type ErrorCode = keyof typeof en.errors;

function isKnownCode(code: string): code is ErrorCode {
  return code in en.errors;
}

/** Returns the cause of a failure in the user's words. `details` fills the message's fields. */
export function describeErrorCode(code: string, details: object = {}): string {
  return t(`errors.${isKnownCode(code) ? code : 'unexpected'}`, { ...details, defaultValue: '' });
}

export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return t('errors.unexpected');
  }
  const fieldCode = error.details.fields?.find(({ code }) => isKnownCode(code))?.code;
  return describeErrorCode(fieldCode ?? error.code, error.details);
}

export function describeFieldError(code: string): string {
  return describeErrorCode(isKnownCode(code) ? code : 'invalid_value');
}
