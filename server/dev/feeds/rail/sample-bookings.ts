/** Each status is `CODE`, `CODE/queue position` or `CODE/coach/berth number/berth code`. */
export type SamplePassenger = { booking: string; current: string };

type SampleBooking = {
  shape: 'nested' | 'flat';
  trainNumber: string;
  classCode: string;
  /** The chart is prepared when this is 0. */
  daysUntilJourney: number;
  passengers: SamplePassenger[];
};

/** Answers as the provider does while the reservation system is closed for the night. */
export const MAINTENANCE_PNR = '9999999999';

/** docs/feeds.md lists these. Every other PNR is expired or unknown. */
export const SAMPLE_BOOKINGS: Record<string, SampleBooking> = {
  '1234567890': {
    shape: 'nested',
    trainNumber: '12637',
    classCode: '3A',
    daysUntilJourney: 6,
    passengers: [
      { booking: 'GNWL/4', current: 'CNF/B2/35/UB' },
      { booking: 'GNWL/5', current: 'RAC/2' },
      { booking: 'GNWL/19', current: 'WL/6' },
    ],
  },
  '1111111111': {
    shape: 'nested',
    trainNumber: '12951',
    classCode: '2A',
    daysUntilJourney: 0,
    passengers: [
      { booking: 'CNF/A1/19/LB', current: 'CNF/A1/19' },
      { booking: 'CNF/A1/24/SU', current: 'CNF/A1/24' },
    ],
  },
  '2222222222': {
    shape: 'nested',
    trainNumber: '12621',
    classCode: 'SL',
    daysUntilJourney: 3,
    passengers: [{ booking: 'RAC/41', current: 'RAC/12' }],
  },
  '3333333333': {
    shape: 'nested',
    trainNumber: '12841',
    classCode: '3A',
    daysUntilJourney: 1,
    passengers: [{ booking: 'TQWL/14', current: 'TQWL/9' }],
  },
  '4444444444': {
    shape: 'nested',
    trainNumber: '12301',
    classCode: '3A',
    daysUntilJourney: 20,
    passengers: [{ booking: 'CNF/B4/18/MB', current: 'CAN' }],
  },
  '5555555555': {
    shape: 'flat',
    trainNumber: '12639',
    classCode: 'CC',
    daysUntilJourney: 10,
    passengers: [{ booking: 'CNF/C1/42', current: 'CNF/C1/42' }],
  },
  '6666666666': {
    shape: 'nested',
    trainNumber: '22691',
    classCode: '1A',
    daysUntilJourney: 30,
    passengers: [
      { booking: 'CNF', current: 'CNF' },
      { booking: 'NOSB', current: 'NOSB' },
    ],
  },
};
