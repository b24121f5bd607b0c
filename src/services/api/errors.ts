import { isAxiosError, isCancel } from 'axios';
import { t } from '@/i18n';
import type { ErrorBody } from './generated';

/** A reverse proxy answers with these when it cannot reach the server. */
const GATEWAY_STATUSES = [502, 503, 504];

export function isConnectionError(error: unknown): boolean {
  if (isCancel(error) || !isAxiosError(error)) return false;
  return !error.response || GATEWAY_STATUSES.includes(error.response.status);
}

/** True when a business rule refused the request, so repeating it would not help. */
export function isRuleRefusal(error: unknown): boolean {
  return isAxiosError(error) && error.response?.status === 422;
}

export function getErrorBody(error: unknown): ErrorBody | undefined {
  const body = isAxiosError<ErrorBody | undefined>(error) ? error.response?.data : undefined;
  return body?.code ? body : undefined;
}

/** Returns the text that tells the user why a read failed. */
export function getErrorMessage(error: unknown): string {
  if (isConnectionError(error)) return t('common.noConnection');
  return getErrorBody(error)?.message ?? t('common.unexpectedError');
}
