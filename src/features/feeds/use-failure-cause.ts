import { useTranslation } from 'react-i18next';

import { BackendError, type BackendErrorKind } from '@/api/backend-error';
import { useIsOnline } from '@/platform';

const CAUSES = {
  network: 'unreachable',
  unexpectedResponse: 'unreachable',
  timeout: 'timeout',
  invalidInput: 'invalidInput',
  notFound: 'notFound',
  rateLimited: 'rateLimited',
  unavailable: 'unavailable',
} as const satisfies Record<BackendErrorKind, string>;

/** Returns the sentence that says why a feed is not current, or `null` when the device is online and `error` is null. */
export function useFailureCause(error: Error | null): string | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) return t('feeds.causes.offline');
  if (error === null) return null;
  return t(`feeds.causes.${error instanceof BackendError ? CAUSES[error.kind] : 'unavailable'}`);
}
