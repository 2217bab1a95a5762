import { SECOND_MS } from '@/domain/time';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export class TimeoutError extends Error {}

/** Fetches `request` and reads its whole body. Throws a TimeoutError when both take over REQUEST_TIMEOUT_MS. */
export async function fetchText(request: Request): Promise<{ response: Response; text: string }> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  request.signal.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(request, { signal: controller.signal });
    return { response, text: await response.text() };
  } catch (error) {
    const hasTimedOut = controller.signal.aborted && !request.signal.aborted;
    throw hasTimedOut ? new TimeoutError(`request exceeded ${REQUEST_TIMEOUT_MS} ms`) : error;
  } finally {
    clearTimeout(timer);
  }
}
