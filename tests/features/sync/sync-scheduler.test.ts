import { RemoteCalendarError } from '@/domain/sync';
import { HOUR_MS, SECOND_MS } from '@/domain/time';
import { createSyncScheduler } from '@/features/sync/sync-scheduler';

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Returns a scheduler and the start of each of its runs, in seconds. */
function createRecordingScheduler(runSync) {
  const startSeconds = [];
  const scheduler = createSyncScheduler((options) => {
    startSeconds.push(Date.now() / SECOND_MS);
    return runSync(options);
  });
  return { scheduler, startSeconds };
}

const waitOneSecond = () => new Promise((resolve) => setTimeout(resolve, SECOND_MS));
const failWith = (kind) => () => Promise.reject(new RemoteCalendarError(kind));

test('requests made during a run share one run that starts after it', async () => {
  const { scheduler, startSeconds } = createRecordingScheduler(waitOneSecond);
  scheduler.requestRun();
  await jest.advanceTimersByTimeAsync(SECOND_MS / 2);

  scheduler.requestRun();
  scheduler.startRun();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(startSeconds).toEqual([0, 1]);
});

test('retries a rate limit with exponential backoff, up to 15 minutes', async () => {
  const { scheduler, startSeconds } = createRecordingScheduler(failWith('rateLimited'));

  await scheduler.startRun();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  const delaySeconds = startSeconds.slice(1).map((start, index) => start - startSeconds[index]);
  expect(delaySeconds).toEqual([5, 10, 20, 40, 80, 160, 320, 640, 900, 900]);
});

test.each([
  ['rateLimited', 1],
  ['unauthorized', 1],
  ['network', 2],
])('requestRun after a %s failure gives %i runs in total', async (kind, expectedRunCount) => {
  const { scheduler, startSeconds } = createRecordingScheduler(failWith(kind));
  await scheduler.startRun();
  await scheduler.requestRun();
  expect(startSeconds).toHaveLength(expectedRunCount);
});

test('does not retry when the user has to sign in again', async () => {
  const { scheduler, startSeconds } = createRecordingScheduler(failWith('unauthorized'));
  await scheduler.startRun();
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(startSeconds).toEqual([0]);
});

test('starts no run until the task of runBetweenSyncs ends', async () => {
  const { scheduler, startSeconds } = createRecordingScheduler(waitOneSecond);

  scheduler.runBetweenSyncs(waitOneSecond);
  scheduler.requestRun();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(startSeconds).toEqual([1]);
});
