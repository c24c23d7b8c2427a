import type {Transaction} from 'firebase-admin/firestore';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import {mixed, object} from 'yup';
import type {CallAnswer, CallKind} from '../../../src/domain/changes/change';
import {
  callRules,
  type CallInputs,
} from '../../../src/domain/company/calls/callCommand';
import {
  checkAccess,
  parseInput,
  type CallContext,
} from '../../../src/domain/company/calls/rule';
import {recordId} from '../../../src/domain/company/fields';
import {Refusal, type Reason} from '../../../src/domain/company/reasons';
import type {Query} from '../../../src/domain/records/query';
import {Shelves} from '../../../src/domain/records/shelves';
import {refOf} from '../../../src/domain/records/tables';
import {
  db,
  docOf,
  readQuery,
  readRecord,
  recordOf,
  REGION,
  stageWrites,
} from '../lib/admin';
import {sendNotice, type Notice} from './notices';

/** What a call does outside Firestore. Each may run more than once. */
interface Effects<I> {
  /** Runs once the call is accepted, before it is stored. It may still refuse. */
  before?(input: I, context: CallContext): Promise<void>;
  /** Runs after the call is stored, and again for each repeat. */
  after?(writes: CallAnswer['writes']): Promise<void>;
  /** Whom to tell when something changed. The view is from before the call. */
  notice?(input: I, context: CallContext): Notice | null;
}

/** `receipts/{userId}_{kind}_{clientId}`. It holds no input, and so no password. */
interface Receipt extends CallAnswer {
  notice: Notice | null;
}

const requestSchema = object({clientId: recordId, input: mixed().required()});

const errorCodes: Partial<Record<Reason, FunctionsErrorCode>> = {
  accountBlocked: 'permission-denied',
  managersOnly: 'permission-denied',
  adminsOnly: 'permission-denied',
  invalidInput: 'invalid-argument',
  notFound: 'not-found',
};

async function load(
  queries: Query[],
  transaction: Transaction,
): Promise<Shelves> {
  const shelves = new Shelves();
  for (const query of queries) {
    const records = query.id
      ? [recordOf(await transaction.get(docOf(query.table, query.id)))]
      : await readQuery(query, transaction);
    for (const record of records)
      if (record) shelves.put(refOf(query.table, record), record);
  }
  return shelves;
}

async function answer<K extends CallKind>(
  kind: K,
  effects: Effects<CallInputs[K]>,
  userId: string,
  data: unknown,
): Promise<CallAnswer> {
  const rule = callRules[kind];
  const request = parseInput(requestSchema, data);
  const input = parseInput(rule.schema, request.input);
  const receiptRef = db().doc(`receipts/${userId}_${kind}_${request.clientId}`);

  const {writes, notice} = await db().runTransaction(async transaction => {
    // First, because the call may have taken away the caller's own rights.
    const earlier = await transaction.get(receiptRef);
    if (earlier.exists) return earlier.data() as Receipt;

    // A token outlives a change of role by up to an hour, so it is not consulted.
    const caller = await readRecord('users', userId, transaction);
    checkAccess(rule.access, caller);
    const {companyId} = caller;
    const view = await load(rule.reads(input, companyId), transaction);
    const context = {userId, companyId, view, now: Date.now()};
    const revised = rule.writes(input, context).map(write => ({
      ...write,
      payload: {
        ...write.payload,
        revision: (view.at(write)?.revision ?? 0) + 1,
      },
    }));
    await effects.before?.(input, context);
    const receipt: Receipt = {
      writes: revised,
      notice: (revised.length > 0 && effects.notice?.(input, context)) || null,
    };
    stageWrites(transaction, revised);
    transaction.create(receiptRef, receipt);
    return receipt;
  });

  await effects.after?.(writes);
  if (notice) await sendNotice(request.clientId, notice);
  return {writes};
}

/** The callable behind one kind of queued change. An error without a reason makes the queue try again. */
export function queuedCall<K extends CallKind>(
  kind: K,
  effects: Effects<CallInputs[K]> = {},
): CallableFunction<unknown, Promise<CallAnswer>> {
  return onCall({region: REGION}, async ({auth, data}) => {
    if (!auth) throw new HttpsError('unauthenticated', 'Sign in first.');
    try {
      return await answer(kind, effects, auth.uid, data);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const {reason, message} = error;
      throw new HttpsError(
        errorCodes[reason] ?? 'failed-precondition',
        message,
        {reason},
      );
    }
  });
}
