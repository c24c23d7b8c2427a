import {readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {sumBy} from 'es-toolkit';
import {stretchesOf} from '../src/domain/track/counter';
import {totalsBetween} from '../src/domain/track/distance';
import {parseTrace} from './replay/parseTrace';

const USAGE = `Usage: npm run replay -- FILE
Counts the GPS kilometres of a CSV with the columns at,lat,lng,accuracyM.`;

function replay(): string {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {help: {type: 'boolean', short: 'h'}},
  });
  if (values.help) return USAGE;
  const [file] = positionals;
  if (!file || positionals.length > 1) throw new Error(USAGE);

  // npm runs scripts in the project's root, and names the caller's folder here.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  const stretches = stretchesOf(parseTrace(readFileSync(path)));
  return JSON.stringify({
    gpsKm: totalsBetween(stretches, -Infinity, Infinity).gpsKm,
    pointsKept: sumBy(stretches, ({points}) => points.length),
  });
}

try {
  console.log(replay());
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
