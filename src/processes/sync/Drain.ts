import {batchLimits, nextBatch} from '@/domain/changes/batch';
import {ACCOUNT_BLOCKED, type PendingChange} from '@/domain/changes/change';
import {Refused, type ChangeSink} from '@/domain/changes/server';
import type {Ledger} from '@/entities/ledger/model/Ledger';
import type {Link} from '@/entities/ledger/model/ledgerStore';
import {BatchSender} from './BatchSender';
import {RetryLoop, type Pace} from './RetryLoop';

const USUAL_PACE: Pace = {
  firstWaitMs: 250,
  longestWaitMs: 10_000,
  timeoutMs: 10_000,
};

/** A function that has been idle can take many seconds to start. */
const CALL_TIMEOUT_FACTOR = 3;

/** Empties a ledger's queue. Writes and callables have a loop each, so neither blocks the other. */
export class Drain {
  private readonly batches: BatchSender;
  private readonly writeLoop: RetryLoop;
  private readonly callLoop: RetryLoop;
  private readonly unsubscribe: () => void;

  constructor(
    private readonly ledger: Ledger,
    private readonly sink: ChangeSink,
    private readonly onLink: (link: Link) => void,
    pace: Pace = USUAL_PACE,
  ) {
    const onFailure = (error: unknown): void =>
      onLink(error instanceof Refused ? 'blocked' : 'offline');
    this.batches = new BatchSender(ledger, {
      commit: (...batch) => this.writeLoop.request(() => sink.commit(...batch)),
      readCursor: installId =>
        this.writeLoop.request(() => sink.readCursor(installId)),
    });
    this.writeLoop = new RetryLoop(() => this.nextWriteStep(), onFailure, pace);
    this.callLoop = new RetryLoop(() => this.nextCallStep(), onFailure, {
      ...pace,
      timeoutMs: pace.timeoutMs * CALL_TIMEOUT_FACTOR,
    });
    const wake = (): void =>
      [this.writeLoop, this.callLoop].forEach(loop => loop.wake());
    this.unsubscribe = ledger.subscribe(wake);
    wake();
  }

  /** Sends now, or joins the run under way. Resolves when all is sent or a request failed. */
  async run(): Promise<void> {
    await Promise.all([this.writeLoop.run(), this.callLoop.run()]);
  }

  /** As `run`, but gives up on requests that were sent before the network changed. */
  async restart(): Promise<void> {
    this.batches.resetLimit();
    await Promise.all([this.writeLoop.restart(), this.callLoop.restart()]);
  }

  async stop(): Promise<void> {
    this.unsubscribe();
    await Promise.all([this.writeLoop.stop(), this.callLoop.stop()]);
  }

  private nextWriteStep(): (() => Promise<void>) | undefined {
    const batch = this.batches.nextBatch();
    if (batch.length > 0)
      return () => this.batches.send(batch).then(() => this.onLink('online'));
    this.batches.resetLimit();
    return undefined;
  }

  private nextCallStep(): (() => Promise<void>) | undefined {
    const [change] = nextBatch(this.ledger.changes, 'calls', batchLimits.calls);
    return (
      change && (() => this.call(change).then(() => this.onLink('online')))
    );
  }

  private async call(change: PendingChange): Promise<void> {
    const {kind, clientId, input, secret} = change;
    try {
      const {writes} = await this.callLoop.request(() =>
        this.sink.call(kind, {clientId, input: {...input, ...secret}}),
      );
      await this.ledger.settle([change], {writes, stamp: null});
    } catch (error) {
      if (!(error instanceof Refused) || error.reason === ACCOUNT_BLOCKED)
        throw error;
      await this.ledger.flag(change, error.reason);
    }
  }
}
