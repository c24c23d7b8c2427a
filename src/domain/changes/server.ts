import type {StoredRecord} from '../records/base';
import type {Query} from '../records/query';
import type {CallAnswer, CallRequest, Cursor} from './change';
import type {Write} from './writes';

/** The server understood the request and said no. Any other error is worth a retry. */
export class Refused extends Error {
  readonly reason: string | null;

  constructor(reason: string | null = null) {
    super('The server refused the request');
    this.reason = reason;
  }
}

/** Marks a batch's documents, so that an older snapshot of them can be told apart. */
export interface Stamp {
  installId: string;
  seq: number;
}

/** Where the queue drains to. It never buffers or resends. */
export interface ChangeSink {
  commit(
    writes: readonly Write[],
    stamp: Stamp,
    cursor?: Cursor,
  ): Promise<void>;
  readCursor(installId: string): Promise<Cursor | undefined>;
  call(name: string, request: CallRequest): Promise<CallAnswer>;
}

export interface QueryListener {
  /** The query's whole result, as the server has it now. */
  onRecords(records: readonly StoredRecord[]): void;
  onOffline(): void;
  /** The listener has ended. */
  onError(error: unknown): void;
}

/** Where the phone's copy comes from. */
export interface RecordSource {
  listen(query: Query, listener: QueryListener): () => void;
  fetch(query: Query): Promise<StoredRecord[]>;
}
