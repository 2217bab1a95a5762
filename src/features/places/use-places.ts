import { useStore } from 'zustand';

import {
  getActivePlace,
  getLocationName,
  type Locality,
  type NamedLocation,
  type PlaceSelection,
} from '@/domain/places';
import { useLanguage } from '@/shared/i18n';
import { useStores } from '@/stores';

export function usePlaceSelection<Value>(selectValue: (selection: PlaceSelection) => Value): Value {
  return useStore(useStores().places, (state) => selectValue(state.value));
}

/** Returns a function that stores the next selection and rejects when the write fails. */
export function useUpdatePlaceSelection(): (getNext: (selection: PlaceSelection) => PlaceSelection) => Promise<void> {
  return useStore(useStores().places, (state) => state.updateValue);
}

/** Returns the place that the almanac is computed for, or `null` until the user has chosen one. */
export function useActivePlace(): Locality | null {
  return usePlaceSelection(getActivePlace);
}

export function usePlaceName(place: NamedLocation): string {
  return getLocationName(place, useLanguage());
}

export function useActivePlaceName(): string | null {
  const place = useActivePlace();
  const language = useLanguage();
  return place && getLocationName(place, language);
}
