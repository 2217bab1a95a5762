import packedTable from 'moment-timezone/data/packed/latest.json';
import moment from 'moment-timezone/moment-timezone-utils';

import { MAX_YEAR, MIN_YEAR } from '@/domain/time/dates';

/** Returns moment-timezone's table, which runs to 2499, trimmed to the supported years and one more on each side. */
export function buildTimeZoneTable(): moment.PackedZoneBundle {
  const { tz } = moment;
  const { version, zones, links } = packedTable;
  return {
    version,
    links,
    zones: zones.map((zone) => tz.pack(tz.filterYears(tz.unpack(zone), MIN_YEAR - 1, MAX_YEAR + 1))),
  };
}
