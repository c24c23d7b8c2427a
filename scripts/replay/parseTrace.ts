import {parse} from 'csv-parse/sync';
import type {Fix} from '../../src/domain/track/records';

const COLUMNS = ['at', 'lat', 'lng', 'accuracyM'] as const;
const BLANK_ACCURACY_M = 5;
const ISO_TIME =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d(?:\.\d+)?) ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;
/** As milliseconds this is 1973, and as seconds the year 5138. */
const EPOCH_SECONDS_BELOW = 1e11;

interface Row {
  record: string[];
  info: {lines: number};
}

const plain = (name: string): string => name.toLowerCase().replace(/\W|_/g, '');

const columnsIn = ({record}: Row): number[] =>
  COLUMNS.map(name => record.map(plain).indexOf(plain(name)));

const toNumber = (text: string): number =>
  text ? Number(text.replace(',', '.').replace('−', '-')) : NaN;

/** Only differences matter, so a time without a zone is read as UTC. */
function toInstant(text: string): number {
  const [, date, time, hours = '+00', minutes = '00'] =
    ISO_TIME.exec(text) ?? [];
  if (date) return Date.parse(`${date}T${time}${hours}:${minutes}`);
  if (!/^\d{9,13}(\.\d+)?$/.test(text)) return NaN;
  const epoch = Number(text);
  return epoch < EPOCH_SECONDS_BELOW ? epoch * 1000 : epoch;
}

function toFix({record, info}: Row, header: Row, columns: number[]): Fix {
  const refuse = (problem: string): never => {
    throw new Error(`Line ${info.lines}: ${problem}.`);
  };
  const within = (name: string, text: string, min: number, max: number) => {
    const value = toNumber(text);
    return value >= min && value <= max
      ? value
      : refuse(`${name} is "${text}", not a number from ${min} to ${max}`);
  };
  if (record.slice(header.record.length).some(Boolean))
    refuse('more values than columns. Write decimals with a point');

  const [at = '', lat = '', lng = '', accuracy] = columns.map(i => record[i]);
  return {
    at:
      toInstant(at) >= 0
        ? toInstant(at)
        : refuse(`at is "${at}", not a time like 2027-03-01T08:00:00Z`),
    lat: within('lat', lat, -90, 90),
    lng: within('lng', lng, -180, 180),
    accuracyM: accuracy
      ? within('accuracyM', accuracy, -1, 1e7)
      : BLANK_ACCURACY_M,
  };
}

/** Throws an error that names the line and value it cannot read. */
export function parseTrace(csv: Buffer): Fix[] {
  for (const delimiter of [',', ';', '\t']) {
    const rows = parse(csv, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      bom: true,
      info: true,
      comment: '#',
      comment_no_infix: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_records_with_empty_values: true,
    }) as unknown as Row[];
    const header = rows.find(row => !columnsIn(row).includes(-1));
    if (!header) continue;
    const columns = columnsIn(header);
    return rows
      .slice(rows.indexOf(header) + 1)
      .map(row => ({...row, record: row.record.map(cell => cell.trim())}))
      .map(row => toFix(row, header, columns));
  }
  throw new Error(`No header line with the columns ${COLUMNS.join(',')}.`);
}
