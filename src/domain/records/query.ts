import {parentFieldOf, type Table, type Tables} from './tables';

type Scalar = string | number | boolean | null;

export type Filter<F extends string = string> =
  | readonly [
      field: F,
      op: '==' | '<' | '<=' | '>' | '>=' | 'array-contains',
      value: Scalar,
    ]
  | readonly [field: F, op: 'in', value: readonly Scalar[]];

type FieldOf<T extends Table> = T extends Table
  ? keyof Tables[T] & string
  : never;

/**
 * A query as plain data, so that Firestore, the phone's copy and the index test
 * all read the same definition. The field `id` stands for the document's id.
 */
export interface Query<T extends Table = Table, F extends string = FieldOf<T>> {
  table: T;
  /** Required for the tables in `parentFields`: it selects that parent's records. */
  parentId?: string;
  /** Reads this one document instead of a list. */
  id?: string;
  where?: readonly Filter<F>[];
  orderBy?: readonly (readonly [field: F, direction: 'asc' | 'desc'])[];
  /** Starts after these values, one per `orderBy` field. */
  after?: readonly Scalar[];
  limit?: number;
}

/** Every filter that Firestore gets. Messages have their parent in the path instead. */
export function filtersOf({
  table,
  parentId = '',
  where = [],
}: Query<Table, string>): readonly Filter[] {
  const parentField = parentFieldOf(table);
  return parentField && table !== 'messages'
    ? [...where, [parentField, '==', parentId]]
    : where;
}

const valueOf = (record: object, field: string): Scalar =>
  Reflect.get(record, field) ?? null;

/** Null sorts first, as in Firestore. */
function compare(a: Scalar, b: Scalar): number {
  if (a === b) return 0;
  return a === null || (b !== null && a < b) ? -1 : 1;
}

function passes(record: object, [field, op, wanted]: Filter): boolean {
  const value = valueOf(record, field);
  if (op === 'in') return wanted.includes(value);
  if (op === 'array-contains')
    return Array.isArray(value) && value.includes(wanted);
  if (op === '==') return value === wanted;
  if (value === null) return false;
  const order = compare(value, wanted);
  return {'<': order < 0, '<=': order <= 0, '>': order > 0, '>=': order >= 0}[
    op
  ];
}

/** What the query selects from one shelf's records, in Firestore's order. */
export function runQuery<R extends {id: string}>(
  {id, where = [], orderBy = [], after, limit}: Query,
  records: readonly R[],
): R[] {
  const keys = [...orderBy, ['id', orderBy.at(-1)?.[1] ?? 'asc'] as const];
  const keyOf = (record: R): Scalar[] =>
    keys.map(([field]) => valueOf(record, field));
  const compareKeys = (a: readonly Scalar[], b: readonly Scalar[]): number =>
    b.reduce<number>(
      (order, value, i) =>
        order ||
        compare(a[i] ?? null, value) * (keys[i]?.[1] === 'desc' ? -1 : 1),
      0,
    );
  return records
    .filter(
      record =>
        (id === undefined || record.id === id) &&
        where.every(filter => passes(record, filter)),
    )
    .map(record => ({record, key: keyOf(record)}))
    .filter(({key}) => !after || compareKeys(key, after) > 0)
    .sort((a, b) => compareKeys(a.key, b.key))
    .slice(0, limit)
    .map(({record}) => record);
}
