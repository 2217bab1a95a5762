import type { ReactElement } from 'react';

import { Text } from '@/shared/ui';

/** The "+1" after a time on a later day. Nest it in that time's `Text`. */
export function DayOffsetSuffix({ dayOffset }: { dayOffset: number }): ReactElement | null {
  if (dayOffset <= 0) return null;
  return <Text variant="small" weight="semibold" color="moon">{` +${dayOffset}`}</Text>;
}
