import { ApiError } from '@tern/protocol';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '@/services/api/NetworkError';
import { LocalStorageError } from '@/utils/LocalStorageError';

function describeRetryDelay(t: TFunction, seconds: number): string {
  if (seconds < 60) {
    return t('errors.waitSeconds', { count: seconds });
  }
  if (seconds < 3600) {
    return t('errors.waitMinutes', { count: Math.ceil(seconds / 60) });
  }
  return t('errors.waitHours', { count: Math.ceil(seconds / 3600) });
}

export function describeError(t: TFunction, error: unknown): string {
  if (error instanceof ApiError) {
    const { code, retryAfterSeconds } = error;
    return code === 'rate_limited' && retryAfterSeconds
      ? describeRetryDelay(t, retryAfterSeconds)
      : t(`errors.codes.${code}`);
  }
  if (error instanceof LocalStorageError) {
    return t('files.phoneFull');
  }
  return error instanceof NetworkError ? t('errors.network') : t('errors.unknown');
}

/** Returns the text that users see for `error`, or undefined if there is no error. */
export function useErrorText(error: unknown): string | undefined {
  const { t } = useTranslation();
  return error ? describeError(t, error) : undefined;
}
