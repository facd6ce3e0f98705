import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';
import i18next from 'i18next';

/** The `status` of a request that got no HTTP response. */
export const NO_RESPONSE_STATUS = 0;

export interface ApiError {
  status: number;
  code: string;
  /** Worded for the user. */
  message: string;
  fields: Record<string, string>;
  retryAfterMs?: number;
}

function isServerErrorBody(
  body: unknown,
): body is Pick<ApiError, 'code' | 'message'> & Partial<ApiError> {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    'message' in body
  );
}

export function createApiError(
  error: FetchBaseQueryError,
  response: Response | undefined,
): ApiError {
  // A body that is not JSON comes from a captive portal or a proxy, not from the API.
  if (typeof error.status !== 'number') {
    return {
      status: NO_RESPONSE_STATUS,
      code: 'no_response',
      message: i18next.t('errors.noResponse'),
      fields: {},
    };
  }
  const retryAfterSeconds = Number(response?.headers.get('Retry-After'));
  const body = isServerErrorBody(error.data) ? error.data : undefined;
  return {
    status: error.status,
    code: body?.code ?? 'unexpected',
    message: body?.message ?? i18next.t('errors.unexpected'),
    fields: body?.fields ?? {},
    retryAfterMs: retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : undefined,
  };
}

/** Narrows the `error` of an RTK Query result, which is a `SerializedError` when code threw. */
export function toApiError(error: unknown): ApiError {
  if (isServerErrorBody(error) && 'status' in error) {
    return error as ApiError;
  }
  return {
    status: 500,
    code: 'unexpected',
    message: i18next.t('errors.unexpected'),
    fields: {},
  };
}
