import { isAxiosError, isCancel } from 'axios';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { i18n } from '@/i18n';
import { errors as frenchErrors } from '@/i18n/fr/errors';
import { useConnectivityStore } from '@/stores/connectivity';

import type { ErrorBody, FieldErrorCode } from './generated';

export type AppErrorCode = ErrorBody['code'] | 'offline' | 'unreachable' | 'unknown';

/** Statuses with which a reverse proxy reports that the API did not answer. */
const PROXY_FAILURE_STATUSES = [502, 503, 504];

function getErrorBody(error: unknown): ErrorBody | undefined {
  const body = isAxiosError<ErrorBody | null>(error) ? error.response?.data : undefined;
  return body?.code ? body : undefined;
}

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns true if the request got no answer from the API, so its outcome is unknown. */
export function isConnectionError(error: unknown): boolean {
  if (!isAxiosError(error) || isCancel(error) || getErrorBody(error)) return false;
  const status = getErrorStatus(error);
  return status === undefined || PROXY_FAILURE_STATUSES.includes(status);
}

export function getErrorCode(error: unknown): AppErrorCode {
  if (isConnectionError(error)) {
    return useConnectivityStore.getState().isOffline ? 'offline' : 'unreachable';
  }
  return getErrorBody(error)?.code ?? 'unknown';
}

export function getErrorMessage(error: unknown): string {
  // A newer server may send a code that this version of the app does not know.
  return i18n.t([`codes.${getErrorCode(error)}`, 'codes.unknown'], { ns: 'errors' });
}

export function getFieldErrors(error: unknown): Record<string, FieldErrorCode> {
  return getErrorBody(error)?.fields ?? {};
}

function isFieldErrorKey(message: string): message is keyof typeof frenchErrors.fields {
  return message in frenchErrors.fields;
}

/** Translates `message` if it is a field error code, and returns any other text unchanged. */
export function translateFieldError(message = 'invalid'): string {
  return isFieldErrorKey(message) ? i18n.t(`fields.${message}`, { ns: 'errors' }) : message;
}

/** Sets the server's field errors on `form`; returns false if none names one of its fields. */
export function applyServerErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): boolean {
  const values = form.getValues();
  const entries = Object.entries(getFieldErrors(error)).filter(([name]) => name in values);
  entries.forEach(([name, message], index) =>
    form.setError(
      name as FieldPath<Values>,
      { type: 'server', message },
      { shouldFocus: index === 0 },
    ),
  );
  return entries.length > 0;
}
