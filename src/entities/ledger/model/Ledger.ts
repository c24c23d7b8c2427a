import {difference, partition} from 'es-toolkit';
import {v4 as uuid} from 'uuid';
import type {PendingChange} from '@/domain/changes/change';
import type {
  Accepted,
  Actor,
  Command,
  Objection,
} from '@/domain/changes/command';
import {
  Blockers,
  withDependantsHeld,
  withoutChange,
} from '@/domain/changes/dependencies';
import type {Stamp} from '@/domain/changes/server';
import type {Write} from '@/domain/changes/writes';
import type {Instant, StoredRecord} from '@/domain/records/base';
import type {Query} from '@/domain/records/query';
import type {RecordRef, RecordView} from '@/domain/records/tables';
import type {KeyValueStore} from '@/shared/platform/storage';
import {inTurn} from './inTurn';
import {Journal, type Entries} from './Journal';
import {Overlay} from './Overlay';
import {ServerCopy} from './ServerCopy';
import {
  entryOf,
  readLedger,
  type Position,
  type StoredLedger,
} from './storedLedger';

/** What the server did with some changes. */
export interface Receipt {
  writes: readonly Write[];
  stamp: Stamp | null;
  /** Where the cursor stands now, if it moved. */
  position?: Position;
}

/** One user's data on this phone: the server's copy, the queue, and the view of both. */
export class Ledger {
  readonly stored = new ServerCopy();
  private readonly overlay: Overlay = new Overlay(
    this.stored,
    () => this.position.installId,
  );
  readonly view: RecordView = this.overlay;
  /** Every pending change in order, and the ones among them that are out of the line. */
  changes: readonly PendingChange[] = [];
  held: readonly PendingChange[] = [];
  position: Position;

  private blockers = new Blockers();
  private lastSeq: number;
  private readonly notes: Map<string, unknown>;
  private readonly listeners = new Set<() => void>();
  private readonly inTurn = inTurn();

  static async open(
    actor: Actor,
    store: KeyValueStore,
    onStorageFailure: (error: unknown) => void,
  ): Promise<Ledger> {
    const journal = new Journal(store, onStorageFailure);
    const saved = readLedger(await journal.load());
    const ledger = new Ledger(actor, journal, saved);
    if (!saved.position)
      await journal.commit([entryOf.position(ledger.position)]);
    return ledger;
  }

  private constructor(
    readonly actor: Actor,
    private readonly journal: Journal,
    saved: StoredLedger,
  ) {
    this.position = saved.position ?? {installId: uuid(), seq: 0};
    this.lastSeq = saved.lastSeq;
    this.notes = saved.notes;
    saved.records.forEach(([ref, record]) => this.stored.put(ref, record));
    this.overlay.redraw(saved.records.map(([ref]) => ref));
    this.showQueue(saved.changes);
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Runs a command on the latest view. Its change is on disk before any screen shows it. */
  perform<O extends Objection>(
    command: Command<O>,
    now: Instant,
  ): Promise<Accepted | O> {
    return this.inTurn(async () => {
      const outcome = command({
        ...this.actor,
        view: this.view,
        now,
        newId: () => uuid(),
      });
      if (outcome.type !== 'accepted' || !outcome.change) return outcome;
      const change: PendingChange = {
        ...outcome.change,
        clientId: uuid(),
        seq: ++this.lastSeq,
        createdAt: now,
        attempts: 0,
        hold: this.blockers.holdBack(outcome.change)
          ? {cause: 'depends'}
          : null,
      };
      await this.journal
        .commit([entryOf.change(change), entryOf.lastSeq(change.seq)])
        .catch(error => {
          // The user will tap again, so a write that landed despite the error must not come back.
          void this.journal.save([entryOf.removedChange(change)]);
          throw error;
        });
      this.showQueue([...this.changes, change], [], [change]);
      return outcome;
    });
  }

  /** Folds delivered changes into the server's copy and takes them off the queue. */
  async settle(
    delivered: readonly PendingChange[],
    {writes, stamp, position}: Receipt,
  ): Promise<void> {
    const ids = new Set(delivered.map(({clientId}) => clientId));
    await this.inTurn(async () => {
      this.stored.fold(writes, stamp);
      this.position = position ?? this.position;
      this.storeRecords(writes, [
        entryOf.position(this.position),
        ...delivered.map(entryOf.removedChange),
      ]);
      this.showQueue(this.changes.filter(({clientId}) => !ids.has(clientId)));
    });
    if (delivered.some(({hold}) => hold)) await this.reviseHeld(held => held);
  }

  /** Takes a refused change and its dependants out of the line. */
  flag({clientId}: PendingChange, reason: string | null): Promise<void> {
    const refuse = (change: PendingChange): PendingChange =>
      change.clientId === clientId
        ? {
            ...change,
            attempts: change.attempts + 1,
            hold: {cause: 'refused', reason},
          }
        : change;
    return this.inTurn(() => this.replaceQueue(this.changes.map(refuse)));
  }

  /** Puts one refused change back in line, or all of them. */
  retry(clientId?: string): Promise<void> {
    return this.reviseHeld(held =>
      held.map(change =>
        change.clientId === (clientId ?? change.clientId)
          ? {...change, hold: null}
          : change,
      ),
    );
  }

  discard(clientId: string): Promise<void> {
    return this.reviseHeld(held => withoutChange(held, clientId));
  }

  /** Rewrites the held changes. They get new numbers, because the cursor has passed the old ones. */
  reviseHeld(
    revise: (held: PendingChange[]) => PendingChange[],
  ): Promise<void> {
    return this.inTurn(() => {
      const [held, inLine] = partition(this.changes, ({hold}) => hold !== null);
      return this.replaceQueue([
        ...inLine,
        ...revise(held).map(change => ({...change, seq: ++this.lastSeq})),
      ]);
    });
  }

  /** Leaves a cursor that no longer matches this store, as after a restored backup. */
  async startNewCursor(): Promise<void> {
    const position = {installId: uuid(), seq: 0};
    await this.inTurn(async () => {
      await this.journal.commit([entryOf.position(position)]);
      this.position = position;
      this.showQueue(this.changes, this.changes, this.changes);
    });
  }

  /** Files a query's result. `isWatched` keeps a record that only moved to another query. */
  absorb(
    query: Query,
    records: readonly StoredRecord[],
    isWatched: (ref: RecordRef) => boolean = () => false,
  ): void {
    const changed = this.stored.absorb(query, records, isWatched);
    if (changed.length === 0) return;
    this.storeRecords(changed);
    this.announce();
  }

  /** Drops records from the phone. The server keeps them. */
  forget(refs: readonly RecordRef[]): void {
    refs.forEach(ref => this.stored.put(ref, undefined));
    this.storeRecords(refs);
    this.announce();
  }

  getNote<T>(key: string): T | undefined {
    return (this.notes.get(key) ?? undefined) as T | undefined;
  }

  /** Keeps a value of this user's that never leaves the phone. Null removes it. */
  setNote(key: string, value: unknown): Promise<void> {
    this.notes.set(key, value);
    return this.journal.save([entryOf.note(key, value ?? null)]);
  }

  /** Resolves once all that is known so far is on disk. */
  flush(): Promise<void> {
    return this.inTurn(() => this.journal.commit([]));
  }

  close(options: {erase: boolean}): Promise<void> {
    return this.inTurn(() => this.journal.close(options));
  }

  private async replaceQueue(changes: readonly PendingChange[]): Promise<void> {
    const next = withDependantsHeld(changes);
    await this.journal.commit([
      ...difference(this.changes, next).map(entryOf.removedChange),
      ...difference(next, this.changes).map(entryOf.change),
      entryOf.lastSeq(this.lastSeq),
    ]);
    this.showQueue(next);
  }

  private showQueue(
    next: readonly PendingChange[],
    removed: readonly PendingChange[] = difference(this.changes, next),
    added: readonly PendingChange[] = difference(next, this.changes),
  ): void {
    this.changes = next;
    if ([...removed, ...added].some(({hold}) => hold)) {
      this.held = next.filter(({hold}) => hold);
      this.blockers = new Blockers(this.held);
    }
    this.overlay.exchange(removed, added);
    this.announce();
  }

  private storeRecords(
    refs: readonly RecordRef[],
    alongWith: Entries = [],
  ): void {
    void this.journal.save([
      ...refs.map(ref => entryOf.record(ref, this.stored.at(ref))),
      ...alongWith,
    ]);
    this.overlay.redraw(refs);
    // A sheet's state decides whether its held changes show.
    if (refs.some(({table}) => table === 'workdays'))
      this.overlay.redraw(this.held.flatMap(({writes}) => writes));
  }

  private announce(): void {
    this.listeners.forEach(listener => listener());
  }
}
