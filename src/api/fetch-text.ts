import { SECOND_MS } from '@/domain/time';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export class TimeoutError extends Error {}

type TextResponse = { response: Response; text: string };

/** Fetches `request` and reads its whole body. Throws a TimeoutError when both take over REQUEST_TIMEOUT_MS. */
export function fetchText(request: Request): Promise<TextResponse> {
  const controller = new AbortController();
  request.signal.addEventListener('abort', () => controller.abort());

  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new TimeoutError(`request exceeded ${REQUEST_TIMEOUT_MS} ms`));
      controller.abort();
    }, REQUEST_TIMEOUT_MS);

    fetch(request, { signal: controller.signal })
      .then(async (response) => ({ response, text: await response.text() }))
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
