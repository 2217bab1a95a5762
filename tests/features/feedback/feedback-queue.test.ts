import { delay, HttpResponse } from 'msw';

import { createBackendClient } from '@/api/backend-client';
import { MAX_SENT_MESSAGE_COUNT, sortNewestFirst } from '@/domain/feedback';
import { createFeedbackQueue } from '@/features/feedback/feedback-queue';
import { loadFeedbackStores } from '@/stores/feedback';
import { createStandIns } from '@dev/stand-ins';
import { returnToForeground } from '@tests/support';
import {
  answerInvalid,
  answerRateLimited,
  answerUnavailable,
  recordFeedbackPosts,
  RETRY_AFTER_SECONDS,
} from '@tests/support/feedback';

const CONTENT = { category: 'problem', replyEmail: '', language: 'en', appVersion: '1.0.0', platform: 'ios' };

let stopQueue;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  stopQueue();
  jest.useRealTimers();
});

function advanceSeconds(seconds) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

async function startQueue(standIns = createStandIns()) {
  const { connectivity, backendUrl } = standIns;
  const stores = await loadFeedbackStores(standIns);
  const client = createBackendClient(backendUrl);
  const queue = createFeedbackQueue({ client, clock: { getNow: Date.now }, connectivity, stores });
  stopQueue = queue.startAutomaticFlush();

  return {
    ...standIns,
    flushQueue: queue.flushQueue,
    /** Oldest first. */
    getStates: () =>
      sortNewestFirst(stores.messages.getState().records)
        .map(({ state }) => state)
        .reverse(),
    async enqueueTexts(...texts) {
      for (const text of texts) await queue.enqueueMessage({ ...CONTENT, text });
      await advanceSeconds(0);
    },
    restartQueue() {
      stopQueue();
      return startQueue(standIns);
    },
  };
}

test.each([
  ['a response lost after the server committed', () => HttpResponse.error()],
  ['a timeout', () => delay('infinite')],
  ['a 502', answerUnavailable],
  ["a captive portal's 200 page", () => HttpResponse.html('<h1>Sign in to Wi-Fi</h1>')],
  ["a captive portal's 200 JSON", () => HttpResponse.json({ captive: true })],
  ["a proxy's 400 page", () => HttpResponse.html('<h1>Bad Request</h1>', { status: 400 })],
])('posts the same id again after %s', async (_description, resolver) => {
  const posts = recordFeedbackPosts(resolver);
  const queue = await startQueue();
  await queue.enqueueTexts('First message');
  expect(queue.getStates()).toEqual(['queued']);

  await advanceSeconds(16);

  expect(posts).toEqual([posts[0], posts[0]]);
  expect(queue.getStates()).toEqual(['sent']);
});

test('doubles the delay while the server is down', async () => {
  const startMs = Date.now();
  const attemptSeconds = [];
  const recordAttempt = () => {
    attemptSeconds.push((Date.now() - startMs) / 1000);
    return answerUnavailable();
  };
  recordFeedbackPosts(...Array(5).fill(recordAttempt));
  const queue = await startQueue();

  await queue.enqueueTexts('First message');
  await advanceSeconds(100);

  expect(attemptSeconds).toEqual([0, 5, 15, 35, 75]);
});

describe('after a 429', () => {
  test.each([
    ['nothing happens', () => {}],
    ['the user presses Send now', (queue) => queue.flushQueue()],
    ['the app returns to the foreground', returnToForeground],
    ['the app restarts', (queue) => queue.restartQueue()],
  ])('waits for Retry-After when %s', async (_description, triggerFlush) => {
    const posts = recordFeedbackPosts(answerRateLimited);
    const queue = await startQueue();
    await queue.enqueueTexts('First message');

    await triggerFlush(queue);
    await advanceSeconds(RETRY_AFTER_SECONDS - 1);
    expect(posts).toHaveLength(1);

    await advanceSeconds(2);
    expect(posts).toHaveLength(2);
  });
});

test('skips the backoff when the app returns to the foreground', async () => {
  recordFeedbackPosts(answerUnavailable);
  const queue = await startQueue();
  await queue.enqueueTexts('First message');

  await returnToForeground();
  await advanceSeconds(0);

  expect(queue.getStates()).toEqual(['sent']);
});

test('restarts the backoff from 5 seconds after a reconnect', async () => {
  recordFeedbackPosts(...Array(6).fill(answerUnavailable));
  const queue = await startQueue();
  await queue.enqueueTexts('First message');
  await advanceSeconds(100);

  queue.connectivity.setOnline(false);
  queue.connectivity.setOnline(true);
  await advanceSeconds(6);

  expect(queue.getStates()).toEqual(['sent']);
});

test('sends oldest first, even after the clock was set back', async () => {
  const posts = recordFeedbackPosts();
  const queue = await startQueue();
  queue.connectivity.setOnline(false);
  await queue.enqueueTexts('First message', 'Second message');
  jest.setSystemTime(0);
  await queue.enqueueTexts('Third message');

  queue.connectivity.setOnline(true);
  await advanceSeconds(0);

  expect(posts.map(({ text }) => text)).toEqual(['First message', 'Second message', 'Third message']);
});

test('starts no second request while one is in flight', async () => {
  const posts = recordFeedbackPosts(() => delay('infinite'));
  const queue = await startQueue();

  await queue.enqueueTexts('First message', 'Second message');
  await returnToForeground();
  await advanceSeconds(9);

  expect(posts).toHaveLength(1);
});

test('continues past a rejected message and does not retry it', async () => {
  const posts = recordFeedbackPosts(answerInvalid);
  const queue = await startQueue();

  await queue.enqueueTexts('First message', 'Second message');
  await advanceSeconds(600);

  expect(queue.getStates()).toEqual(['rejected', 'sent']);
  expect(posts).toHaveLength(2);
});

test('posts nothing that it could not store', async () => {
  const posts = recordFeedbackPosts();
  const queue = await startQueue();
  queue.storage.setFailure('write');

  await expect(queue.enqueueTexts('First message')).rejects.toThrow('storage write failed');
  await advanceSeconds(600);

  expect(posts).toEqual([]);
});

test('drops the oldest sent messages but never an unsent one', async () => {
  recordFeedbackPosts(answerInvalid);
  const queue = await startQueue();

  await queue.enqueueTexts(...Array(MAX_SENT_MESSAGE_COUNT + 5).fill('Another message'));

  expect(queue.getStates()).toEqual(['rejected', ...Array(MAX_SENT_MESSAGE_COUNT).fill('sent')]);
});
