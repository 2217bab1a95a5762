import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import {
  getDefaultPlace,
  loadCityTable,
  type LocationOutcome,
  recordLocation,
  recordLocationRefresh,
  resolveLocationFix,
} from '@/domain/places';
import { type LocationResult, subscribeToForeground, useServices } from '@/platform';
import { useStores } from '@/stores';

/** Awaits a storage write and shows its failure: `useWriteGuard()` on a screen, an inline error inside a modal. */
export type WriteGuard = (write: Promise<unknown>) => Promise<unknown>;

type LocationRequest = {
  requestLocation: () => void;
  isLocating: boolean;
  /** Whether the latest call of `requestLocation` ended without a fix. */
  hasFailed: boolean;
};

async function resolveOutcome(result: LocationResult, deviceTimeZone: string): Promise<LocationOutcome> {
  if (result.status !== 'granted') return result.status;
  return resolveLocationFix(await loadCityTable(), result.coordinates, deviceTimeZone);
}

/** `requestLocation` asks for the permission and makes the device's position the active place. */
export function useLocationRequest(guardWrite: WriteGuard): LocationRequest {
  const { location, device } = useServices();
  const { places } = useStores();

  async function locateDevice(): Promise<LocationResult> {
    const initialDefaultId = getDefaultPlace(places.getState().value)?.id;
    const result = await location.requestPosition();
    const outcome = await resolveOutcome(result, device.getTimeZone());
    // A city that the user picked while the request was pending stays the default.
    await guardWrite(
      places
        .getState()
        .updateValue((selection) =>
          getDefaultPlace(selection)?.id === initialDefaultId ? recordLocation(selection, outcome) : selection,
        ),
    );
    return result;
  }

  const { mutate, isPending, data } = useMutation({ mutationFn: locateDevice, networkMode: 'always' });
  return {
    requestLocation: () => mutate(),
    isLocating: isPending,
    hasFailed: data !== undefined && data.status !== 'granted',
  };
}

/** While `isEnabled`, calls `onAvailable` when the app returns from the system settings and can read the position. */
export function useLocationRecovery(isEnabled: boolean, onAvailable: () => void): void {
  const { location } = useServices();
  const handleResult = useEffectEvent(({ status }: LocationResult) => {
    if (isEnabled && status === 'granted') onAvailable();
  });

  useEffect(() => {
    if (isEnabled)
      return subscribeToForeground(() => void location.getPosition().then((result) => handleResult(result)));
  }, [isEnabled, location]);
}

/** Without a default place, reads the position at launch and on each return to the foreground, without a dialog. */
export function useLocationRefresh(): void {
  const { location, device } = useServices();
  const { places } = useStores();

  useEffect(() => {
    async function refreshLocation(): Promise<void> {
      if (getDefaultPlace(places.getState().value) !== null) return;
      const outcome = await resolveOutcome(await location.getPosition(), device.getTimeZone());
      // A failed write loses no user input, and the next refresh repeats it.
      await places
        .getState()
        .updateValue((selection) => recordLocationRefresh(selection, outcome))
        .catch(() => undefined);
    }

    void refreshLocation();
    return subscribeToForeground(() => void refreshLocation());
  }, [location, device, places]);
}
