// Builds the bundled city table from GeoNames. With --check, fails when the committed table is out of date.
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { buildCityTable } from './cities/city-table';
import { applyCorrections } from './cities/corrections';
import { readCities } from './cities/geonames';

const OUTPUT_PATH = 'src/domain/places/data/cities.json';

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const table = buildCityTable(applyCorrections(readCities()));
const json = `${JSON.stringify(table)}\n`;

if (!options.check) {
  writeFileSync(OUTPUT_PATH, json);
  console.log(`Wrote ${table.cities.names.length} cities to ${OUTPUT_PATH}`);
} else if (readFileSync(OUTPUT_PATH, 'utf8') !== json) {
  console.error(`${OUTPUT_PATH} is out of date. Run npm run generate:cities.`);
  process.exitCode = 1;
}
