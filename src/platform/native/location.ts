// The only importer of react-native-geolocation-service, which is unmaintained. Its successor is
// @react-native-community/geolocation.
import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { type AuthorizationResult, PositionError } from 'react-native-geolocation-service';

import type { LocationFailure } from '@/domain/places';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { LocationResult, LocationService } from '@/platform';

type Status = LocationResult['status'];

const TIMEOUT_MS = 15 * SECOND_MS;
const MAX_FIX_AGE_MS = 10 * MINUTE_MS;

const ANDROID_STATUSES = { granted: 'granted', denied: 'denied', never_ask_again: 'blocked' } as const;

/** iOS shows its permission dialog once, so only the system settings can undo a denial. */
const IOS_STATUSES: Record<AuthorizationResult, Status> = {
  granted: 'granted',
  denied: 'blocked',
  restricted: 'blocked',
  disabled: 'unavailable',
};

async function requestPermission(): Promise<Status> {
  if (Platform.OS === 'ios') return IOS_STATUSES[await Geolocation.requestAuthorization('whenInUse')];
  // A coarse position is enough: 2 km moves a sunrise in India by about 5 s.
  return ANDROID_STATUSES[await PermissionsAndroid.request('android.permission.ACCESS_COARSE_LOCATION')];
}

function toFailure(errorCode: PositionError): LocationFailure {
  if (errorCode === PositionError.PERMISSION_DENIED) return 'denied';
  return errorCode === PositionError.TIMEOUT ? 'timeout' : 'unavailable';
}

/** `showLocationDialog` lets Android offer to turn location on. */
function readPosition({ showLocationDialog }: { showLocationDialog: boolean }): Promise<LocationResult> {
  return new Promise((resolve) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ status: 'granted', coordinates: { lat: coords.latitude, lon: coords.longitude } }),
      ({ code }) => resolve({ status: toFailure(code) }),
      {
        accuracy: { android: 'balanced', ios: 'kilometer' },
        timeout: TIMEOUT_MS,
        maximumAge: MAX_FIX_AGE_MS,
        showLocationDialog,
      },
    );
  });
}

export const nativeLocation: LocationService = {
  requestPosition: async () => {
    const status = await requestPermission();
    return status === 'granted' ? readPosition({ showLocationDialog: true }) : { status };
  },
  getPosition: () => readPosition({ showLocationDialog: false }),
};
