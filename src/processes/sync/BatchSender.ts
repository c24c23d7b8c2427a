import {TimeoutError} from 'es-toolkit';
import {batchLimits, lineOf, nextBatch, writesOf} from '@/domain/changes/batch';
import {
  isSilent,
  type Cursor,
  type PendingChange,
} from '@/domain/changes/change';
import {Refused, type ChangeSink} from '@/domain/changes/server';
import type {Ledger} from '@/entities/ledger/model/Ledger';

/** Delivers the queue's own writes to Firestore: in order, in batches and exactly once. */
export class BatchSender {
  /** Halves to find a refused change or to fit a slow connection, and doubles on success. */
  private limit = batchLimits.main;
  private refusedOnce: PendingChange | undefined;

  constructor(
    private readonly ledger: Ledger,
    private readonly sink: Pick<ChangeSink, 'commit' | 'readCursor'>,
  ) {}

  nextBatch(): PendingChange[] {
    const {changes} = this.ledger;
    const main = nextBatch(changes, 'main', this.limit);
    return main.length > 0
      ? main
      : nextBatch(
          changes,
          'background',
          Math.min(this.limit, batchLimits.background),
        );
  }

  resetLimit(): void {
    this.limit = batchLimits.main;
  }

  /** Throws `Refused` only when the server refuses the account itself. */
  async send(batch: readonly PendingChange[]): Promise<void> {
    const last = batch.at(-1);
    if (!last) return;
    const {installId, seq: prev} = this.ledger.position;
    const stamp = {installId, seq: last.seq};
    const writes = writesOf(batch, this.ledger, Date.now());
    const cursor =
      lineOf(last) === 'main'
        ? {
            ...this.ledger.actor,
            prev,
            seq: last.seq,
            changeIds: batch.map(({clientId}) => clientId),
          }
        : undefined;
    try {
      await this.sink.commit(writes, stamp, cursor);
    } catch (error) {
      if (error instanceof Refused) return this.explainRefusal(batch, last);
      if (error instanceof TimeoutError) this.halve(batch);
      throw error;
    }
    this.limit = Math.min(this.limit * 2, batchLimits.main);
    await this.ledger.settle(batch, {writes, stamp, position: cursor && stamp});
  }

  /** Rules deny a repeated batch, an invalid change and a blocked account alike. The cursor tells which. */
  private async explainRefusal(
    batch: readonly PendingChange[],
    last: PendingChange,
  ): Promise<void> {
    const {installId, seq} = this.ledger.position;
    const cursor = await this.sink.readCursor(installId);
    if ((cursor?.seq ?? 0) !== seq) return this.catchUpWith(cursor);
    if (batch.length > 1) return this.halve(batch);
    // The account may have been blocked for the write and free again for the read.
    if (this.refusedOnce !== last) {
      this.refusedOnce = last;
      return;
    }
    if (isSilent(last))
      await this.ledger.settle([last], {writes: [], stamp: null});
    else await this.ledger.flag(last, null);
  }

  /** A batch landed without our hearing of it. The cursor names its changes. */
  private async catchUpWith(cursor: Cursor | undefined): Promise<void> {
    if (!cursor) return this.ledger.startNewCursor();
    const {changes, position} = this.ledger;
    const named = new Set(cursor.changeIds);
    const isOurs = changes.some(
      ({clientId}) => clientId === cursor.changeIds.at(-1),
    );
    // Earlier batches show here when the phone died before it could store their answers.
    const delivered = changes.filter(
      change =>
        named.has(change.clientId) ||
        (isOurs &&
          !change.hold &&
          lineOf(change) === 'main' &&
          change.seq <= cursor.prev),
    );
    const stamp = {installId: position.installId, seq: cursor.seq};
    const writes = writesOf(delivered, this.ledger, Date.now());
    await this.ledger.settle(delivered, {
      writes,
      stamp,
      position: isOurs ? stamp : undefined,
    });
    if (!isOurs) await this.ledger.startNewCursor();
  }

  private halve(batch: readonly PendingChange[]): void {
    this.limit = Math.ceil(batch.length / 2);
  }
}
