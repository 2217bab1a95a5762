import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getLocationName, type NamedLocation } from '@/domain/places';
import { type ClockCity, createClockCity, moveClockCity, sortClockCities } from '@/domain/world-clock';
import { useLanguage } from '@/shared/i18n';
import { useToast, useWriteGuard } from '@/shared/ui';
import { useStores } from '@/stores';

type ClockCities = {
  cities: ClockCity[];
  addCity: (location: NamedLocation) => void;
  moveCity: (index: number, step: -1 | 1) => void;
  removeCity: (city: ClockCity) => Promise<void>;
};

export function useClockCities(): ClockCities {
  const { t } = useTranslation();
  const language = useLanguage();
  const showToast = useToast();
  const guardWrite = useWriteGuard();
  const { records, saveRecords, removeRecords } = useStore(useStores().clockCities);
  const cities = sortClockCities(records);

  const saveCities = (changedCities: ClockCity[]): void => void guardWrite(saveRecords(changedCities));

  function addCity(location: NamedLocation): void {
    if (cities.some((city) => city.id === location.id)) {
      showToast(t('worldClock.alreadyAdded', { city: getLocationName(location, language) }));
    } else {
      saveCities([createClockCity(location, cities)]);
    }
  }

  async function removeCity(city: ClockCity): Promise<void> {
    if (!(await guardWrite(removeRecords([city.id])))) return;
    const undoAction = { label: t('common.undo'), onPress: () => saveCities([city]) };
    showToast(t('worldClock.removed', { city: getLocationName(city, language) }), undoAction);
  }

  return { cities, addCity, removeCity, moveCity: (index, step) => saveCities(moveClockCity(cities, index, step)) };
}
