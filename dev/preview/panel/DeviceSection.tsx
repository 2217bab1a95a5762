import { type ReactElement, useSyncExternalStore } from 'react';

import { isSupportedDate, MAX_DATE, MIN_DATE, toInstant, toLocalDateTime } from '@/domain/time';
import type { StandIns } from '@dev/stand-ins';
import type { LocationValues } from '@dev/stand-ins/location';

import { simulateForeground } from './simulate-foreground';

export function DeviceSection({ standIns }: { standIns: StandIns }): ReactElement {
  const { clock, connectivity, device, location } = standIns;
  const isOnline = useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);

  function setClock(localDateTime: string): void {
    if (isSupportedDate(localDateTime.slice(0, 10))) clock.setNow(toInstant(localDateTime, device.getTimeZone()));
  }

  function setLocationStatus(status: LocationValues['status']): void {
    Object.assign(location.values, { status });
    simulateForeground();
  }

  return (
    <section>
      <h2>Device</h2>
      <label>
        Online
        <input type="checkbox" checked={isOnline} onChange={({ target }) => connectivity.setOnline(target.checked)} />
      </label>
      <label>
        Location
        <select
          defaultValue={location.values.status}
          onChange={({ target }) => setLocationStatus(target.value as LocationValues['status'])}
        >
          <option value="granted">Granted</option>
          <option value="denied">Denied</option>
          <option value="blocked">Blocked</option>
          <option value="timeout">Timed out</option>
          <option value="unavailable">Switched off</option>
        </select>
      </label>
      <label>
        Clock
        <input
          type="datetime-local"
          min={`${MIN_DATE}T00:00`}
          max={`${MAX_DATE}T23:59`}
          defaultValue={toLocalDateTime(clock.getNow(), device.getTimeZone())}
          onChange={({ target }) => setClock(target.value)}
        />
      </label>
      <label>
        24-hour format
        <input
          type="checkbox"
          defaultChecked={device.uses24HourClock()}
          onChange={({ target }) => Object.assign(device.values, { uses24HourClock: target.checked })}
        />
      </label>
    </section>
  );
}
