import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Birth } from '@/domain/birth-star';
import type { Interval, IsoDate } from '@/domain/time';

/** The initial values of a new event. Without `allDay` or `interval`, the editor proposes a time on `date`. */
export type NewEventParams = {
  date: IsoDate;
  title?: string;
  notes?: string;
  allDay?: boolean;
  interval?: Interval;
  reminderMinutes?: 0 | 10 | 30 | 60 | 1440;
};

export type RouteParams = {
  Month: undefined;
  Day: { date: IsoDate };
  /** Without parameters it is the Almanac tab's first screen and shows today. */
  Almanac: { date: IsoDate } | undefined;
  Places: undefined;
  BirthStarProfiles: undefined;
  BirthStarForm: { birth?: Birth; profileId?: string } | undefined;
  BirthStarResult: { birth: Birth; profileId?: string };
  EventEditor: { eventId: string } | NewEventParams;
  EventSearch: undefined;
  SyncConflict: { eventId: string };
  Trains: undefined;
  TrainDetail: { trainNumber: string };
  Pnr: undefined;
  Cricket: undefined;
  MatchDetail: { matchId: string };
  More: undefined;
  WorldClock: undefined;
  Settings: undefined;
  Feedback: undefined;
  About: undefined;
};

export type RouteName = keyof RouteParams;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

/** Every route can be opened by name from every tab. Back returns to the screen that opened it. */
export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
