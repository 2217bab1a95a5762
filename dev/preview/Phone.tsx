import { type PropsWithChildren, type ReactElement, useSyncExternalStore } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { parseTime, toLocalTime } from '@/domain/time';
import type { StandIns } from '@dev/stand-ins';

const SAFE_AREA_INSETS = { top: 40, right: 0, bottom: 16, left: 0 };

function formatStatusBarTime({ clock, device }: StandIns): string {
  const time = toLocalTime(clock.getNow(), device.getTimeZone());
  return device.uses24HourClock() ? time : `${parseTime(time).hour % 12 || 12}:${time.slice(3)}`;
}

/** What the operating system provides around the app: safe area insets, a status bar and the window's theme. */
export function Phone({ standIns, children }: PropsWithChildren<{ standIns: StandIns }>): ReactElement {
  const time = useSyncExternalStore(standIns.clock.subscribe, () => formatStatusBarTime(standIns));
  const theme = useStore(standIns.device.nativeTheme);
  const colorScheme = theme === 'system' ? 'light dark' : theme;
  const fontScale = window.launchOptions?.fontScale ?? 1;

  return (
    <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
      <style>{`html { color-scheme: ${colorScheme}; --font-scale: ${fontScale * 100}%; }`}</style>
      {children}
      <span aria-hidden className="status-bar">
        {time}
      </span>
    </SafeAreaInsetsContext>
  );
}
