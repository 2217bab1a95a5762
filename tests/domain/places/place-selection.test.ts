import {
  EMPTY_PLACE_SELECTION,
  getActivePlace,
  isAtCurrentLocation,
  type Locality,
  recordLocation,
  recordLocationRefresh,
  removePlace,
  setDefaultPlace,
} from '@/domain/places';

function buildLocality(name: string): Locality {
  return { id: name, name, localNames: {}, lat: 13, lon: 80, timeZone: 'Asia/Kolkata', area: null };
}

function buildSelection(...savedNames: string[]) {
  return savedNames.map(buildLocality).reduce(setDefaultPlace, EMPTY_PLACE_SELECTION);
}

const FIX = buildLocality('Vellore');

describe('place selection', () => {
  test('has no active place at first', () => {
    expect(getActivePlace(EMPTY_PLACE_SELECTION)).toBeNull();
  });

  test('makes only the latest choice the default', () => {
    expect(buildSelection('Chennai', 'Pune').savedPlaces.map(({ isDefault }) => isDefault)).toEqual([false, true]);
  });

  test('keeps the position of a place that is chosen again', () => {
    expect(buildSelection('Chennai', 'Pune', 'Chennai').savedPlaces.map(({ name }) => name)).toEqual([
      'Chennai',
      'Pune',
    ]);
  });

  test('promotes no other place when the default is removed', () => {
    expect(getActivePlace(removePlace(buildSelection('Chennai', 'Pune'), 'Pune'))).toBeNull();
  });

  test('does not return to an old fix when the default is removed', () => {
    const selection = setDefaultPlace(recordLocation(EMPTY_PLACE_SELECTION, FIX), buildLocality('Pune'));
    expect(getActivePlace(removePlace(selection, 'Pune'))).toBeNull();
  });

  test('replaces the default place with a fix', () => {
    expect(getActivePlace(recordLocation(buildSelection('Chennai'), FIX))).toEqual(FIX);
  });

  test('keeps the default place when a position request fails', () => {
    expect(getActivePlace(recordLocation(buildSelection('Chennai'), 'denied'))?.name).toBe('Chennai');
  });

  test('keeps the last fix active, but not current, after the permission is revoked', () => {
    const selection = recordLocation(recordLocation(EMPTY_PLACE_SELECTION, FIX), 'denied');
    expect(getActivePlace(selection)).toEqual(FIX);
    expect(isAtCurrentLocation(selection)).toBe(false);
  });

  test('is at the current location again after a new fix', () => {
    expect(isAtCurrentLocation(recordLocation(recordLocation(EMPTY_PLACE_SELECTION, 'timeout'), FIX))).toBe(true);
  });
});

describe('recordLocationRefresh', () => {
  test('does not choose a first place', () => {
    expect(getActivePlace(recordLocationRefresh(EMPTY_PLACE_SELECTION, FIX))).toBeNull();
  });

  test('does not replace a default place', () => {
    expect(getActivePlace(recordLocationRefresh(buildSelection('Chennai'), FIX))?.name).toBe('Chennai');
  });

  test('keeps a permission blocked', () => {
    const selection = recordLocation(EMPTY_PLACE_SELECTION, 'blocked');
    expect(recordLocationRefresh(selection, 'denied').locationFailure).toBe('blocked');
  });
});
