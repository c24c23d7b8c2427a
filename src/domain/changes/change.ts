import type {Instant} from '../records/base';
import type {Fields} from '../records/instants';
import type {Write} from './writes';

/** Each is the name of a callable and the kind of the change that calls it. */
export const callKinds = [
  'saveOrder',
  'deleteOrder',
  'reorderOrders',
  'reviewSheet',
  'saveVehicle',
  'saveTrailer',
  'saveCustomer',
  'createUser',
  'updateUser',
  'setPassword',
  'saveBrand',
] as const;
export type CallKind = (typeof callKinds)[number];

/** The app's own bookkeeping. The badge does not count it. */
export const silentKinds = [
  'points',
  'markRead',
  'gpsTotal',
  'liveStatus',
] as const;
export type SilentKind = (typeof silentKinds)[number];

export type ChangeKind =
  | 'startDay'
  | 'editDay'
  | 'submit'
  | 'arrive'
  | 'depart'
  | 'addStop'
  | 'editStop'
  | 'deleteStop'
  | 'startActivity'
  | 'endActivity'
  | 'addActivity'
  | 'editActivity'
  | 'deleteActivity'
  | 'undo'
  | 'message'
  | 'language'
  | CallKind
  | SilentKind;

/** One user action with all its writes. */
export interface Change {
  kind: ChangeKind;
  /** The sheet that a driver's change belongs to. */
  workdayId?: string;
  /** For a callable, what the screen shows until the server has answered. */
  writes: readonly Write[];
  /** A callable's input. */
  input?: Fields;
  /** Input that is sent along but never stored on the phone: a password. */
  secret?: Fields;
}

export type Hold =
  /** `reason` is a callable's own word. Security rules give none. */
  {cause: 'refused'; reason: string | null} | {cause: 'depends'};

export interface PendingChange extends Change {
  clientId: string;
  seq: number;
  createdAt: Instant;
  /** How often the server has refused it. */
  attempts: number;
  /** Set while the change is out of the line and needs attention. */
  hold: Hold | null;
}

/** `cursors/{userId}_{installId}`. Every batch moves it from `prev` to `seq`. */
export interface Cursor {
  companyId: string;
  userId: string;
  prev: number;
  seq: number;
  /** The batch's changes in order: 1 to 100 client ids. */
  changeIds: readonly string[];
}

/** What every queued callable receives. A repeated `clientId` gets the first answer again. */
export interface CallRequest {
  clientId: string;
  input: Fields;
}

/**
 * What a queued callable wrote, with each record's new `revision` in the payload.
 * It refuses by throwing an HttpsError whose details are `{reason}`.
 */
export interface CallAnswer {
  writes: Write[];
}

/** The one reason that pauses the queue instead of flagging the change. */
export const ACCOUNT_BLOCKED = 'accountBlocked';

export const isCall = ({kind}: Change): boolean =>
  (callKinds as readonly string[]).includes(kind);

export const isSilent = ({kind}: Change): boolean =>
  (silentKinds as readonly string[]).includes(kind);

/** The changes that the user made, and is told about. */
export const actionsAmong = (
  changes: readonly PendingChange[],
): PendingChange[] => changes.filter(change => !isSilent(change));
