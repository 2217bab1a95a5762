import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { selectLanguage } from '@/domain/language';
import { parseTime } from '@/domain/time';
import { buildControlNamePattern } from '@dev/control-name';
import { APP_STORAGE_KEY, type LaunchOptions } from '@dev/preview/launch-options';
import { prepareScenario, type Scenario } from '@dev/scenario';

import { createTranslator } from './translator';

type Role = Parameters<Page['getByRole']>[0];
type TabName = 'calendar' | 'almanac' | 'trains' | 'cricket' | 'more';
type MoreLink = 'worldClock' | 'profiles' | 'places' | 'settings' | 'feedback' | 'about';

export type PreviewApp = {
  page: Page;
  /** Translates into the app's language, so that one script runs in every language. */
  t: TFunction;
  /** Finds the topmost control whose accessible name is `name` or starts with `name` and a comma. */
  getControl: (name: string, role?: Role) => Locator;
  pressControl: (name: string, role?: Role) => Promise<void>;
  openTab: (tabName: TabName) => Promise<void>;
  openFromMore: (link: MoreLink) => Promise<void>;
  /** Fills the open time picker with a 24-hour `HH:mm` time and applies it. */
  pickTime: (time: string) => Promise<void>;
};

export async function launchPreview(page: Page, scenario: Scenario = {}, fontScale = 1): Promise<PreviewApp> {
  const { storage, clock, device, googleAuth } = await prepareScenario(scenario);
  const launchOptions: LaunchOptions = {
    now: clock.getNow(),
    device: device.values,
    fontScale,
    isSyncConfigured: googleAuth !== null,
  };
  const storedText = JSON.stringify(Object.fromEntries(storage.entries));

  await page.addInitScript(
    (initial) => {
      window.launchOptions = initial.launchOptions;
      // A reload is a restart of the app, which keeps its storage.
      if (localStorage.getItem(initial.key) === null) localStorage.setItem(initial.key, initial.storedText);
    },
    { launchOptions, storedText, key: APP_STORAGE_KEY },
  );
  await page.goto('/');
  await page.getByTestId('tab-bar').waitFor();

  const t = await createTranslator(scenario.settings?.language ?? selectLanguage(device.getLanguageCodes()));

  function getControl(name: string, role: Role = 'button'): Locator {
    return page.getByRole(role, { name: buildControlNamePattern(name) }).last();
  }

  const pressControl = (name: string, role?: Role): Promise<void> => getControl(name, role).click();

  const openTab = (tabName: TabName): Promise<void> => pressControl(t(`common.tabs.${tabName}`), 'tab');

  async function openFromMore(link: MoreLink): Promise<void> {
    await openTab('more');
    await pressControl(t(`settings.more.${link}.title`));
  }

  async function pickTime(time: string): Promise<void> {
    await page.getByRole('textbox', { name: 'Hour' }).fill(time.slice(0, 2));
    await page.getByRole('textbox', { name: 'Minute' }).fill(time.slice(3));
    if (!device.uses24HourClock()) await pressControl(parseTime(time).hour < 12 ? 'AM' : 'PM', 'radio');
    await pressControl(t('common.apply'));
    await page.getByRole('textbox', { name: 'Hour' }).waitFor({ state: 'detached' });
  }

  return { page, t, getControl, pressControl, openTab, openFromMore, pickTime };
}
