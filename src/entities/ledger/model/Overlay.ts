import {uniqBy} from 'es-toolkit';
import {isCall, type PendingChange} from '@/domain/changes/change';
import {applyWrite, type Write} from '@/domain/changes/writes';
import {Shelves} from '@/domain/records/shelves';
import {keyOf, type RecordRef} from '@/domain/records/tables';
import {bearsStamp} from './ServerCopy';

/** What screens show: the server's records with the queue laid over them. */
export class Overlay extends Shelves {
  private readonly queued = new Map<string, [PendingChange, Write][]>();

  constructor(
    private readonly stored: Shelves,
    private readonly installId: () => string,
  ) {
    super();
  }

  /** Swaps queued changes and redraws the records that they write. */
  exchange(
    removed: readonly PendingChange[],
    added: readonly PendingChange[],
  ): void {
    for (const change of removed) {
      for (const key of change.writes.map(keyOf)) {
        const others = this.queued.get(key)?.filter(([by]) => by !== change);
        if (others?.length) this.queued.set(key, others);
        else this.queued.delete(key);
      }
    }
    for (const change of added) {
      for (const write of change.writes) {
        const writes = this.queued.get(keyOf(write)) ?? [];
        writes.push([change, write]);
        this.queued.set(
          keyOf(write),
          writes.sort(([a], [b]) => a.seq - b.seq),
        );
      }
    }
    this.redraw([...removed, ...added].flatMap(({writes}) => writes));
  }

  redraw(refs: readonly RecordRef[]): void {
    for (const ref of uniqBy(refs, keyOf)) {
      const stored = this.stored.at(ref);
      const record = (this.queued.get(keyOf(ref)) ?? [])
        .filter(([change]) =>
          change.hold
            ? this.stands(change)
            : !bearsStamp(stored, {
                installId: this.installId(),
                seq: change.seq,
              }),
        )
        .reduce((result, [, write]) => applyWrite(result, write), stored);
      if (record !== this.at(ref)) this.put(ref, record);
    }
  }

  /** A held change stays in sight, unless the office has the last word on its record. */
  private stands(change: PendingChange): boolean {
    const status = this.stored.get('workdays', change.workdayId ?? '')?.status;
    return !isCall(change) && status !== 'submitted' && status !== 'approved';
  }
}
