import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findReservationKind, type Reservation, type ReservationKind } from '@/domain/trains';
import { formatStatus } from '@/features/trains/booking-text';
import type { Tone } from '@/shared/theme';
import { Badge } from '@/shared/ui';

const TONES_BY_KIND: Record<ReservationKind, Tone> = {
  confirmed: 'accent',
  sharedBerth: 'sun',
  waitlisted: 'danger',
  tatkalWaitlisted: 'danger',
  bookingClosed: 'danger',
  cancelled: 'neutral',
  modified: 'neutral',
  moved: 'moon',
  childWithoutSeat: 'neutral',
};

export function StatusBadge({ status }: { status: Reservation | null }): ReactElement {
  const { t } = useTranslation();
  if (status === null) return <Badge label={t('trains.pnr.noStatus')} />;

  const kind = findReservationKind(status.code);
  return <Badge tone={kind && TONES_BY_KIND[kind]} label={formatStatus(t, status)} />;
}
