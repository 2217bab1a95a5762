import { http, HttpResponse } from 'msw';

import { TEST_BACKEND_URL } from '@dev/stand-ins';

import { fillField, openFromMore, pressControl } from './interactions';
import { network } from './network';
import { renderApp } from './render-app';

export const answerUnavailable = () => HttpResponse.json({ error: 'unavailable' }, { status: 502 });
export const answerInvalid = () => HttpResponse.json({ error: 'invalid_input' }, { status: 400 });

export const RETRY_AFTER_SECONDS = 120;
export const answerRateLimited = () =>
  HttpResponse.json({ error: 'rate_limited' }, { status: 429, headers: { 'Retry-After': `${RETRY_AFTER_SECONDS}` } });

/** Answers the first posts with `resolvers` and accepts the rest. Returns the growing list of posted bodies. */
export function recordFeedbackPosts(...resolvers) {
  const posts = [];
  network.use(
    http.post(`${TEST_BACKEND_URL}/feedback`, async ({ request }) => {
      const body = await request.json();
      const resolver = resolvers[posts.length];
      posts.push(body);
      return resolver ? resolver() : HttpResponse.json({ id: body.id }, { status: 202 });
    }),
  );
  return posts;
}

export async function openFeedback(scenario = {}) {
  const app = await renderApp({ place: null, ...scenario });
  await openFromMore('Feedback');
  return app;
}

export async function sendFeedback(text) {
  await fillField('Your message', text);
  await pressControl('Send');
}
