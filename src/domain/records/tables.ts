import type {
  Conversation,
  InboxNotification,
  Message,
  ReadMarker,
} from '../chat/records';
import type {
  Company,
  Customer,
  Order,
  Trailer,
  User,
  Vehicle,
} from '../company/records';
import type {Activity, DayLock, Place, Stop, Workday} from '../day/records';
import type {PointChunk} from '../track/records';

/** The layout of stored data, on the phone and in Firestore. */
export const FORMAT_VERSION = 1;

/** Each table is a top-level collection, except `conversations/{id}/messages`. */
export interface Tables {
  companies: Company;
  users: User;
  vehicles: Vehicle;
  trailers: Trailer;
  customers: Customer;
  orders: Order;
  places: Place;
  workdays: Workday;
  dayLocks: DayLock;
  stops: Stop;
  activities: Activity;
  locationPoints: PointChunk;
  conversations: Conversation;
  messages: Message;
  readMarkers: ReadMarker;
  notifications: InboxNotification;
}

export type Table = keyof Tables;

/** The phone files these tables per parent, so that history never slows a tap. */
const parentFields = {
  stops: 'workdayId',
  activities: 'workdayId',
  locationPoints: 'workdayId',
  messages: 'conversationId',
} as const;

export interface RecordRef {
  table: Table;
  id: string;
  /** The workday or conversation for the tables in `parentFields`, else empty. */
  parentId: string;
}

export function parentFieldOf(table: Table): string | undefined {
  return (parentFields as Partial<Record<Table, string>>)[table];
}

export function refOf(table: Table, record: {id: string}): RecordRef {
  const field = parentFieldOf(table);
  return {
    table,
    id: record.id,
    parentId: field ? String(Reflect.get(record, field)) : '',
  };
}

export function collectionOf(table: Table, parentId: string): string {
  return table === 'messages' ? `conversations/${parentId}/messages` : table;
}

export function pathOf({table, id, parentId}: RecordRef): string {
  return `${collectionOf(table, parentId)}/${id}`;
}

/** Where the phone files the record. */
export function keyOf({table, parentId, id}: RecordRef): string {
  return `${table}/${parentId}/${id}`;
}

/** Read access to records. `list` returns the same array until its records change. */
export interface RecordView {
  get<T extends Table>(
    table: T,
    id: string,
    parentId?: string,
  ): Tables[T] | undefined;
  list<T extends Table>(table: T, parentId?: string): readonly Tables[T][];
}
