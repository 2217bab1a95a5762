import type { TFunction } from 'i18next';

import {
  findReservationKind,
  isKnownBerthCode,
  isKnownClassCode,
  isSeatClass,
  type Reservation,
} from '@/domain/trains';

/** Returns "AC 3 Tier (3A)", or an unknown `classCode` unchanged. */
export function formatClass(t: TFunction, classCode: string): string {
  return isKnownClassCode(classCode) ? `${t(`trains.classes.${classCode}`)} (${classCode})` : classCode;
}

/** Returns the code beside its meaning, such as "RAC 2 · Shared berth", or an unknown status unchanged. */
export function formatStatus(t: TFunction, { code, text, queuePosition, coach }: Reservation): string {
  const kind = findReservationKind(code);
  if (kind === undefined) return text;
  const meaning = t(`trains.statuses.${kind}`);
  if (queuePosition !== null) return `${code} ${queuePosition} · ${meaning}`;
  // `text` can hold a number in a form that the server did not parse. With a coach, `formatBerth` shows the rest.
  return `${coach === null ? text : code} · ${meaning}`;
}

/** Returns "Coach B2, berth 35 · Upper" or "Coach C1, seat 42", or `null` before the allotment. */
export function formatBerth(t: TFunction, reservation: Reservation, classCode: string | null): string | null {
  const { coach, berthNumber, berthCode } = reservation;
  if (coach === null || berthNumber === null) return null;
  const berth = t(isSeatClass(classCode) ? 'trains.pnr.seat' : 'trains.pnr.berth', { coach, number: berthNumber });
  if (berthCode === null) return berth;
  return `${berth} · ${isKnownBerthCode(berthCode) ? t(`trains.berths.${berthCode}`) : berthCode}`;
}
