import { MINUTE_MS } from '@/domain/time';
import { type Clock, subscribeToForeground } from '@/platform';

export function createSystemClock(): Clock {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setTimeout>;

  function notifyAndScheduleTick(): void {
    clearTimeout(timer);
    timer = setTimeout(notifyAndScheduleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
    listeners.forEach((listener) => listener());
  }

  notifyAndScheduleTick();
  // Timers are suspended in the background, so the tick is aligned again on return.
  subscribeToForeground(notifyAndScheduleTick);

  return {
    getNow: () => Date.now(),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
