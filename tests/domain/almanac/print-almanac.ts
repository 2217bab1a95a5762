// device-zone.test.ts runs this in a child process, because Jest cannot change the zone of its own.
import { computeAlmanacDay, computeSkyDay, computeSunriseTithis } from '@/domain/almanac';

const { date, place } = JSON.parse(process.argv[2]);
const results = [computeAlmanacDay(date, place), computeSkyDay(date, place), computeSunriseTithis(date, 42, place)];
console.log(JSON.stringify({ deviceOffsetMinutes: -new Date(date).getTimezoneOffset(), results }));
