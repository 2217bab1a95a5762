import type { IsoDate } from '@/domain/time';

import type { Notifier } from './notifier';

export type TapEmitter = { emitTap: (date: IsoDate) => void; subscribeToTaps: Notifier['subscribeToTaps'] };

/** Buffers the latest tap while there is no listener, because a tap can launch the app before any screen exists. */
export function createTapEmitter(): TapEmitter {
  const listeners = new Set<(date: IsoDate) => void>();
  let bufferedDate: IsoDate | null = null;

  function emitTap(date: IsoDate): void {
    bufferedDate = listeners.size === 0 ? date : null;
    listeners.forEach((listener) => listener(date));
  }

  return {
    emitTap,
    subscribeToTaps: (listener) => {
      listeners.add(listener);
      if (bufferedDate !== null) emitTap(bufferedDate);
      return () => listeners.delete(listener);
    },
  };
}
