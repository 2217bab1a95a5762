import { useState } from 'react';

import type { Instant } from '@/domain/time';
import { getPreviewInstant, getPreviewStepIndex } from '@/domain/world-clock';
import { useDeviceTimeZone, useNow } from '@/platform';

export type TimePreview = {
  instant: Instant;
  isPreviewing: boolean;
  stepIndex: number;
  selectStep: (stepIndex: number) => void;
};

/** `instant` is the selected time, which stays fixed until the clock reaches it, and otherwise the current time. */
export function useTimePreview(): TimePreview {
  const now = useNow();
  const timeZone = useDeviceTimeZone();
  const [selectedInstant, setSelectedInstant] = useState<Instant | null>(null);
  const isPreviewing = selectedInstant !== null && selectedInstant > now;
  const instant = isPreviewing ? selectedInstant : now;

  return {
    instant,
    isPreviewing,
    stepIndex: getPreviewStepIndex(now, instant),
    selectStep: (stepIndex) => setSelectedInstant(getPreviewInstant(now, stepIndex, timeZone)),
  };
}
