import { act, configure, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { prepareScenario, type Scenario } from '@dev/scenario';
import type { StandIns } from '@dev/stand-ins';
import { FakeTimePicker } from '@dev/stand-ins/TimePicker';

import { connectNetwork } from './network';

configure({ asyncUtilTimeout: 10_000 });

afterEach(() => jest.useRealTimers());

const SAFE_AREA_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export async function launchApp(standIns: StandIns) {
  // Timers advance only while a test waits, so no result depends on the machine's speed.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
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
