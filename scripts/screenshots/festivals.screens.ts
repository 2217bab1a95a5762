import type { TFunction } from 'i18next';

import { OBSERVANCE_KINDS } from '@/domain/settings';
import { EDISON, TROMSO } from '@dev/sample-data/places';
import type { Scenario } from '@dev/scenario';

import { captureScreen } from './capture';

const ALL_OBSERVANCES = { enabledObservances: [...OBSERVANCE_KINDS] };

function captureSheet(
  name: string,
  date: string,
  options: Scenario & { isMainScreen?: boolean },
  getTitle: (t: TFunction) => string,
): void {
  captureScreen(name, { now: `${date}T12:00+05:30`, ...options }, ({ pressControl, t }) => pressControl(getTitle(t)));
}

captureScreen(
  'festival-month',
  { now: '2027-10-10T09:41+05:30', settings: ALL_OBSERVANCES, height: 1500 },
  ({ getControl, t }) => getControl(t('festivals.observances.purnima.label')).waitFor(),
);

captureScreen('festival-day', { now: '2026-05-20T09:41+05:30' }, ({ page }) =>
  page.getByTestId('day-cell-2026-05-27').click(),
);

captureSheet(
  'festival-karva-chauth',
  '2026-10-20',
  { isMainScreen: true, place: EDISON, settings: { calendarTradition: 'purnimanta' } },
  (t) => t('festivals.names.karvaChauth'),
);

captureSheet('festival-ekadashi', '2027-01-18', {}, (t) =>
  t('festivals.ekadashiTitle', { name: t('festivals.ekadashiNames.putrada') }),
);

captureSheet('festival-vishu', '2027-04-15', { settings: { calendarTradition: 'malayalam' } }, (t) =>
  t('festivals.names.vishu'),
);

captureSheet('festival-varalakshmi', '2027-08-13', { settings: { calendarTradition: 'amanta' } }, (t) =>
  t('festivals.names.varalakshmiVratam'),
);

captureSheet('festival-polar', '2026-12-21', { place: TROMSO, settings: ALL_OBSERVANCES }, (t) =>
  t('festivals.observances.pradosham.label'),
);

captureScreen('festival-tradition', {}, async ({ openFromMore, pressControl, t }) => {
  await openFromMore('settings');
  await pressControl(t('festivals.settings.tradition'));
});
