import { render } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { type Services, ServicesContext, type TimePickerProps } from '@/platform';
import { createI18n } from '@/shared/i18n';

const SERVICES = { device: { uses24HourClock: () => true } } as Services;

/** Renders `TimePicker` at 18:30, in English, on a device with a 24-hour clock. */
export async function renderPicker(TimePicker: ComponentType<TimePickerProps>) {
  const i18n = await createI18n('en');
  const callbacks = { onApply: jest.fn(), onClose: jest.fn() };
  const buildElement = (initialTime: string) => (
    <ServicesContext value={SERVICES}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <I18nextProvider i18n={i18n}>
          <TimePicker title="Start time" initialTime={initialTime} {...callbacks} />
        </I18nextProvider>
      </SafeAreaInsetsContext>
    </ServicesContext>
  );
  const { rerender } = await render(buildElement('18:30'));
  return { ...callbacks, setInitialTime: (time: string) => rerender(buildElement(time)) };
}
