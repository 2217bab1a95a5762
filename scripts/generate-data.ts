// Builds the bundled city and time zone tables. With --check, fails when a committed table is out of date.
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { buildCityTable } from './cities/city-table';
import { applyCorrections } from './cities/corrections';
import { readCities } from './cities/geonames';
import { buildTimeZoneTable } from './time-zone-table';

const TABLES_BY_PATH = {
  'src/domain/places/data/cities.json': buildCityTable(applyCorrections(readCities())),
  'src/domain/time/data/zones.json': buildTimeZoneTable(),
};

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });

for (const [outputPath, table] of Object.entries(TABLES_BY_PATH)) {
  const json = `${JSON.stringify(table)}\n`;
  if (!options.check) {
    writeFileSync(outputPath, json);
    console.log(`Wrote ${outputPath}`);
  } else if (readFileSync(outputPath, 'utf8') !== json) {
    console.error(`${outputPath} is out of date. Run npm run generate:data.`);
    process.exitCode = 1;
  }
}
