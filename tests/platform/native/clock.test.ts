import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { createSystemClock } from '@/platform/native/clock';
import { setAppState } from '@tests/support/app-state';

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-14T09:41:20Z') });
});

afterEach(() => {
  jest.useRealTimers();
});

function recordTicks() {
  const clock = createSystemClock();
  const tickTimes: string[] = [];
  const unsubscribe = clock.subscribe(() => tickTimes.push(new Date(clock.getNow()).toISOString().slice(11, 19)));
  return { tickTimes, unsubscribe };
}

test('ticks at the start of each minute', () => {
  const { tickTimes } = recordTicks();
  jest.advanceTimersByTime(2 * MINUTE_MS);
  expect(tickTimes).toEqual(['09:42:00', '09:43:00']);
});

test('ticks on return to the foreground', async () => {
  const { tickTimes } = recordTicks();
  await setAppState('background');
  await setAppState('active');
  expect(tickTimes).toEqual(['09:41:20']);
});

test('aligns the tick again after a suspension', async () => {
  const { tickTimes } = recordTicks();
  jest.setSystemTime(Date.parse('2027-01-14T11:00:50Z'));
  await setAppState('active');
  jest.advanceTimersByTime(70 * SECOND_MS);
  expect(tickTimes).toEqual(['11:00:50', '11:01:00', '11:02:00']);
});

test('does not call a listener that unsubscribed', () => {
  const { tickTimes, unsubscribe } = recordTicks();
  unsubscribe();
  jest.advanceTimersByTime(MINUTE_MS);
  expect(tickTimes).toEqual([]);
});
