import type { FeatureScreens } from '@/shared/navigation';
import { useStore } from 'zustand';
import { useStores } from '@/stores';
import { getActivePlace, type NamedLocation } from '@/domain/places';
import type { FC } from 'react';

export const placeScreens: FeatureScreens = {};
export const useActivePlace = (): NamedLocation | null =>
  useStore(useStores().places, (state) => getActivePlace(state.value));
export const usePlaceName = (place: NamedLocation): string => place.name;
export const PlaceChip: FC = () => null;
export const PlacePrompt: FC<{ size: 'compact' | 'full' }> = () => null;
export const LocationBanner: FC = () => null;
export const DefaultPlaceSettingRow: FC = () => null;
export const FirstLaunchSheet: FC = () => null;
export const CityPicker: FC<{ title: string; onSelect: (location: NamedLocation) => void; onClose: () => void }> = () =>
  null;
