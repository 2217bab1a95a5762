import { timeoutManager } from '@tanstack/react-query';
import { act, configure, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { prepareScenario, type Scenario } from '@dev/scenario';
import type { StandIns } from '@dev/stand-ins';
import { FakeTimePicker } from '@dev/stand-ins/TimePicker';

import { connectNetwork } from './network';

configure({ asyncUtilTimeout: 10_000 });

// The query cache's garbage collection timers must not keep the Jest worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

const SAFE_AREA_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export async function launchApp(standIns: StandIns) {
  connectNetwork(standIns);
  await render(
    <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
      <App services={{ ...standIns, TimePicker: FakeTimePicker }} />
    </SafeAreaInsetsContext>,
  );
}

/** Renders the whole app in `scenario`, and returns its stand-ins with controls for the device. */
export async function renderApp(scenario: Scenario = {}, overrides: Partial<StandIns> = {}) {
  const standIns = { ...(await prepareScenario(scenario)), ...overrides };
  await launchApp(standIns);

  return {
    ...standIns,
    setNow: (isoInstant: string) => act(() => standIns.clock.setNow(Date.parse(isoInstant))),
    setOnline: (isOnline: boolean) => act(() => standIns.connectivity.setOnline(isOnline)),
    restartApp: async () => {
      await screen.unmount();
      await launchApp(standIns);
    },
  };
}
