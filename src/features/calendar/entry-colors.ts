import type { ColorToken } from '@/shared/theme';
import type { CalendarEntryKind } from '@/shared/ui';

export const ENTRY_COLORS: Record<CalendarEntryKind, { mark: ColorToken; background: ColorToken }> = {
  holiday: { mark: 'danger', background: 'dangerBackground' },
  festival: { mark: 'sun', background: 'sunBackground' },
  observance: { mark: 'moon', background: 'moonBackground' },
  starBirthday: { mark: 'moon', background: 'moonBackground' },
  event: { mark: 'accent', background: 'accentBackground' },
};
