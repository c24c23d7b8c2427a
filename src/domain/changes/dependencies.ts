import {pathOf} from '../records/tables';
import {isCall, type Change, type PendingChange} from './change';
import type {Write} from './writes';

const createdIds = ({writes}: Change): string[] =>
  writes.filter(({op}) => op === 'insert').map(({id}) => id);

/** What the held changes touch, to tell which later changes must wait for them. */
export class Blockers {
  private readonly created = new Set<unknown>();
  private readonly workdayIds = new Set<string | undefined>();
  private readonly writes = new Map<string, Write[]>();

  constructor(held: readonly Change[] = []) {
    held.forEach(change => this.add(change));
  }

  add(change: Change): void {
    createdIds(change).forEach(id => this.created.add(id));
    // A callable judges each request against the latest record, whatever came before.
    if (isCall(change)) return;
    this.workdayIds.add(change.workdayId);
    for (const write of change.writes) {
      this.writes.set(pathOf(write), [
        ...(this.writes.get(pathOf(write)) ?? []),
        write,
      ]);
    }
  }

  holdBack(change: Change): boolean {
    if (change.kind === 'submit' && this.workdayIds.has(change.workdayId))
      return true;
    return (
      this.created.has(change.workdayId) ||
      change.writes.some(write => this.needs(write) || this.collides(write))
    );
  }

  private needs({op, id, payload}: Write): boolean {
    return (
      (op !== 'insert' && this.created.has(id)) ||
      Object.values(payload).some(
        value => value !== id && this.created.has(value),
      )
    );
  }

  private collides(write: Write): boolean {
    return (this.writes.get(pathOf(write)) ?? []).some(
      held =>
        held.op !== 'update' ||
        write.op !== 'update' ||
        Object.keys(held.payload).some(field => field in write.payload),
    );
  }
}

/** Holds what depends on a refused change and frees the rest. Untouched changes keep their identity. */
export function withDependantsHeld(
  changes: readonly PendingChange[],
): PendingChange[] {
  const blockers = new Blockers();
  return changes.map(change => {
    const held = change.hold?.cause === 'refused' || blockers.holdBack(change);
    if (held) blockers.add(change);
    if (held === (change.hold !== null)) return change;
    return {...change, hold: held ? {cause: 'depends'} : null};
  });
}

/** The held changes without one of them. The others lose only what needed its records. */
export function withoutChange(
  held: readonly PendingChange[],
  clientId: string,
): PendingChange[] {
  const discarded = held.find(change => change.clientId === clientId);
  const gone = new Set<unknown>(discarded && createdIds(discarded));
  const detach = (write: Write): Write => ({
    ...write,
    payload: Object.fromEntries(
      Object.entries(write.payload).map(([field, value]) => [
        field,
        value !== write.id && gone.has(value) ? null : value,
      ]),
    ),
  });
  return held
    .filter(change => change !== discarded && !gone.has(change.workdayId))
    .map(change => ({
      ...change,
      writes: change.writes
        .filter(({op, id}) => op === 'insert' || !gone.has(id))
        .map(detach),
    }))
    .filter(change => change.writes.length > 0 || isCall(change));
}
