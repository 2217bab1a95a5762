import { z } from 'zod';

export const stationSchema = z.object({ code: z.string(), name: z.string() });

export type Station = z.infer<typeof stationSchema>;

/** The station picker's suggestions before the user types. */
export const POPULAR_STATIONS: readonly Station[] = [
  { code: 'NDLS', name: 'New Delhi' },
  { code: 'CSMT', name: 'Mumbai CSMT' },
  { code: 'HWH', name: 'Howrah Jn' },
  { code: 'MAS', name: 'Chennai Central' },
  { code: 'SBC', name: 'KSR Bengaluru' },
  { code: 'SC', name: 'Secunderabad Jn' },
  { code: 'ADI', name: 'Ahmedabad Jn' },
  { code: 'PUNE', name: 'Pune Jn' },
  { code: 'JP', name: 'Jaipur Jn' },
  { code: 'LKO', name: 'Lucknow Charbagh' },
  { code: 'BSB', name: 'Varanasi Jn' },
  { code: 'TVC', name: 'Thiruvananthapuram Central' },
];
