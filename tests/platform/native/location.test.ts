import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { type GeoPosition, PositionError } from 'react-native-geolocation-service';

import { nativeLocation } from '@/platform/native/location';

jest.mock('react-native-geolocation-service', () => ({
  __esModule: true,
  default: { requestAuthorization: jest.fn(), getCurrentPosition: jest.fn() },
  PositionError: { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3, SETTINGS_NOT_SATISFIED: 5 },
}));

const { requestAuthorization, getCurrentPosition } = jest.mocked(Geolocation);
const requestAndroidPermission = jest.spyOn(PermissionsAndroid, 'request');

const POSITION = { coords: { latitude: 13.08, longitude: 80.27 } } as GeoPosition;
const EXPECTED_FIX = { status: 'granted', coordinates: { lat: 13.08, lon: 80.27 } };

beforeEach(() => {
  jest.clearAllMocks();
  getCurrentPosition.mockImplementation((onSuccess) => onSuccess(POSITION));
});

describe('requestPosition on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('returns a fix with the coarse permission alone', async () => {
    requestAndroidPermission.mockResolvedValue('granted');
    expect(await nativeLocation.requestPosition()).toEqual(EXPECTED_FIX);
    expect(requestAndroidPermission.mock.calls).toEqual([['android.permission.ACCESS_COARSE_LOCATION']]);
  });

  test.each([
    ['denied', 'denied'],
    ['never_ask_again', 'blocked'],
  ] as const)('reports the answer %s as %s', async (answer, expectedStatus) => {
    requestAndroidPermission.mockResolvedValue(answer);
    expect(await nativeLocation.requestPosition()).toEqual({ status: expectedStatus });
  });
});

describe('requestPosition on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('returns a fix with the when-in-use authorization', async () => {
    requestAuthorization.mockResolvedValue('granted');
    expect(await nativeLocation.requestPosition()).toEqual(EXPECTED_FIX);
    expect(requestAuthorization).toHaveBeenCalledWith('whenInUse');
  });

  test.each([
    ['denied', 'blocked'],
    ['restricted', 'blocked'],
    ['disabled', 'unavailable'],
  ] as const)('reports the answer %s as %s', async (answer, expectedStatus) => {
    requestAuthorization.mockResolvedValue(answer);
    expect(await nativeLocation.requestPosition()).toEqual({ status: expectedStatus });
  });
});

describe('getPosition', () => {
  test('returns a fix without showing a dialog', async () => {
    expect(await nativeLocation.getPosition()).toEqual(EXPECTED_FIX);
    expect(requestAuthorization).not.toHaveBeenCalled();
    expect(requestAndroidPermission).not.toHaveBeenCalled();
    expect(getCurrentPosition.mock.lastCall?.[2]).toMatchObject({ showLocationDialog: false });
  });

  test.each([
    ['PERMISSION_DENIED', 'denied'],
    ['TIMEOUT', 'timeout'],
    ['POSITION_UNAVAILABLE', 'unavailable'],
    ['SETTINGS_NOT_SATISFIED', 'unavailable'],
  ] as const)('reports the error %s as %s', async (errorName, expectedStatus) => {
    getCurrentPosition.mockImplementation((_, onError) => onError?.({ code: PositionError[errorName], message: '' }));
    expect(await nativeLocation.getPosition()).toEqual({ status: expectedStatus });
  });
});
