import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { type CalendarTradition, getDefaultTradition, type Settings } from '@/domain/settings';

import type { Stores } from './load-stores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (stores === null) throw new Error('useStores must be called inside StoresContext');
  return stores;
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useStores().settings, (state) => state.value[name]);
}

/** Returns a function that stores `changes` and rejects when the write fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  const { settings } = useStores();
  return (changes) => settings.getState().updateValue((current) => ({ ...current, ...changes }));
}

export function useCalendarTradition(): CalendarTradition {
  const language = useSetting('language');
  return useSetting('calendarTradition') ?? getDefaultTradition(language);
}
