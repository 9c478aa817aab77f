import { isAxiosError } from 'axios';
import type { Schemas } from './types';

type ErrorBody = Schemas['Error'];

/** Statuses that describe the session or the server's load, and not the request. */
const TRANSIENT_STATUSES = [401, 429, 502, 503, 504];

export class ApiError extends Error {
  readonly code: string;
  readonly details: ErrorBody['details'];
  /** Null when no response arrived. */
  readonly status: number | null;

  constructor(body: ErrorBody, status: number | null) {
    super(body.message);
    this.code = body.code;
    this.details = body.details;
    this.status = status;
  }

  /** Whether the same request can succeed later, unchanged. */
  get isTransient(): boolean {
    return this.status === null || TRANSIENT_STATUSES.includes(this.status);
  }
}

export function convertToApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) {
    return error;
  }
  const { response, message } = error;
  if (!response) {
    const code = error.code === 'ETIMEDOUT' ? 'timeout' : 'network_error';
    return new ApiError({ code, message, details: {} }, null);
  }
  const body = response.data;
  return new ApiError(
    {
      code: body?.code ?? 'server_error',
      message: body?.message ?? message,
      details: body?.details ?? {},
    },
    response.status,
  );
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isTransientError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.isTransient;
}
