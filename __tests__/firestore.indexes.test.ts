import {readdirSync, readFileSync} from 'node:fs';
import {isEqual, sortBy, uniqBy} from 'es-toolkit';
import {fieldOverrides, indexes} from '../firestore.indexes.json';
import {callRules} from '@/domain/company/calls/callCommand';
import {filtersOf} from '@/domain/records/query';

// The emulator answers any query. Production refuses one that has no index.

const sources = ['src', 'functions/src'].flatMap(root =>
  readdirSync(root, {recursive: true})
    .filter(file => /\.tsx?$/.test(file))
    .map(file => `${root}/${file}`),
);
const holdsQueries = file => /\/queries(\/|\.ts$)/.test(file);
const sourcesWith = pattern =>
  sources.filter(file => pattern.test(readFileSync(file, 'utf8')));

/** An index depends on a query's fields, so any value will do. */
const ANY = 'any';

/** Every form of the queries whose table or fields depend on their arguments. */
const forms = {
  companyList: ['users', 'vehicles', 'trailers', 'customers', 'places'].map(
    table => [ANY, table],
  ),
  recordsOfDay: ['stops', 'activities', 'locationPoints'].map(table => [table]),
  sheetsToReview: [
    {},
    {driverId: ANY},
    {date: ANY},
    {driverId: ANY, date: ANY},
  ].map(filter => [ANY, filter]),
};

const callInput = {id: ANY, isNew: true, fields: {plate: ANY, name: ANY}};

const queries = [
  ...sources
    .filter(holdsQueries)
    .flatMap(file => Object.entries(require(`../${file}`)))
    .filter(([, make]) => typeof make === 'function')
    .flatMap(([name, make]) =>
      (forms[name] ?? [Array(make.length).fill(ANY)]).map(args => [
        name,
        make(...args),
      ]),
    ),
  ...Object.entries(callRules).flatMap(([name, rule]) =>
    rule.reads(callInput, ANY).map(query => [name, query]),
  ),
].filter(([, query]) => !('id' in query));

const ordered = (fieldPath, direction = 'asc') => ({
  fieldPath,
  order: direction === 'asc' ? 'ASCENDING' : 'DESCENDING',
});

/** An index starts with the `matched` fields in any order, and ends with the `sorted` ones. */
function needsOf(query) {
  const fieldsWith = (...ops) =>
    filtersOf(query)
      .filter(([, op]) => ops.includes(op))
      .map(([field]) => field);
  const matched = [
    ...fieldsWith('==', 'in').map(field => ordered(field)),
    ...fieldsWith('array-contains').map(fieldPath => ({
      fieldPath,
      arrayConfig: 'CONTAINS',
    })),
  ];
  // Every index ends with the id, in the direction of its last field.
  const orders = (query.orderBy ?? []).filter(
    ([field, direction], i, all) =>
      field !== 'id' || direction !== (all[i - 1]?.[1] ?? 'asc'),
  );
  const ranges = fieldsWith('<', '<=', '>', '>=').map(field => [field]);
  const sorted = uniqBy([...orders, ...ranges], ([field]) => field).map(order =>
    ordered(...order),
  );
  return {matched, sorted, all: [...matched, ...sorted]};
}

/** Firestore's own indexes serve one field, or equalities alone. */
function needsComposite(query) {
  const {sorted, all} = needsOf(query);
  return (
    all.length > 1 &&
    (sorted.length > 0 || all.some(field => field.arrayConfig))
  );
}

function serves({collectionGroup, queryScope, fields}, query) {
  const {matched, sorted} = needsOf(query);
  const byName = some => sortBy(some, ['fieldPath']);
  return (
    collectionGroup === query.table &&
    queryScope === 'COLLECTION' &&
    isEqual(byName(fields.slice(0, matched.length)), byName(matched)) &&
    isEqual(fields.slice(matched.length), sorted)
  );
}

test.each(queries)('%s has its index', (_, query) => {
  const {all} = needsOf(query);
  const isSwitchedOff = ({fieldPath}) =>
    fieldOverrides.some(
      off =>
        off.collectionGroup === query.table &&
        off.fieldPath === fieldPath.split('.')[0],
    );
  const isServed = needsComposite(query)
    ? indexes.some(index => serves(index, query))
    : !all.some(isSwitchedOff);
  expect([ANY, undefined]).not.toContain(query.table);
  expect(
    isServed ? null : {collectionGroup: query.table, fields: all},
  ).toBeNull();
});

test('every index serves a query', () => {
  expect(
    indexes.filter(index => !queries.some(([, query]) => serves(index, query))),
  ).toEqual([]);
});

test('no query is written where this test would miss it', () => {
  expect(sourcesWith(/\.(where|orderBy|collectionGroup)\(/)).toEqual([
    'src/shared/firebase/buildQuery.ts',
    'functions/src/lib/admin.ts',
  ]);
  expect(
    sourcesWith(/\b(where|orderBy): /).filter(
      file => !holdsQueries(file) && !file.includes('/company/calls/'),
    ),
  ).toEqual([]);
});
