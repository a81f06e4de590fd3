// To change a day's reading, edit its reference in readings.json and run this.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import readings from '../src/readings/readings.json';
import { passageText } from './passageText';

const filled = Object.fromEntries(
  Object.entries(readings).map(([day, { reference }]) => [
    day,
    { reference, text: passageText(reference) },
  ]),
);

writeFileSync(
  join(__dirname, '../src/readings/readings.json'),
  `${JSON.stringify(filled, null, 2)}\n`,
);
