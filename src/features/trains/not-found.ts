import { BackendError } from '@/api/backend-error';

/** An unknown train, station or PNR is a result, and is not shown as an outage. */
export function isNotFoundError(error: Error | null): boolean {
  return error instanceof BackendError && error.kind === 'notFound';
}
