import {isCall, type PendingChange} from '@/domain/changes/change';
import {applyWrite, type Write} from '@/domain/changes/writes';
import {Shelves} from '@/domain/records/shelves';
import {pathOf, type RecordRef} from '@/domain/records/tables';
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
    const gone = new Set(removed);
    const refs = new Map<string, RecordRef>();
    for (const write of [...removed, ...added].flatMap(
      change => change.writes,
    )) {
      refs.set(`${write.parentId}/${pathOf(write)}`, write);
    }
    for (const path of Array.from(refs.values(), pathOf)) {
      this.queued.set(
        path,
        (this.queued.get(path) ?? []).filter(([change]) => !gone.has(change)),
      );
    }
    for (const change of added) {
      change.writes.forEach(write =>
        this.queued.get(pathOf(write))?.push([change, write]),
      );
    }
    for (const path of Array.from(refs.values(), pathOf)) {
      if (!this.queued.get(path)?.sort(([a], [b]) => a.seq - b.seq).length)
        this.queued.delete(path);
    }
    this.redraw(refs.values());
  }

  redraw(refs: Iterable<RecordRef>): void {
    for (const ref of refs) {
      const stored = this.stored.at(ref);
      const record = (this.queued.get(pathOf(ref)) ?? [])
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
