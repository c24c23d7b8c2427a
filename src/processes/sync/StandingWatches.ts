import {addDays, localDateOf} from '@/domain/day/dates';
import {isEditable} from '@/domain/day/sheet';
import type {Query} from '@/domain/records/query';
import type {Ledger} from '@/entities/ledger/model/Ledger';
import {watch, type WatchStatus} from '@/entities/ledger/model/watch';
import {
  activitiesOf,
  pointsOf,
  stopsOf,
} from '@/shared/firebase/queries/sheets';
import * as standing from '@/shared/firebase/queries/standing';

const ORDER_DAYS_BACK = 2;
const SHEET_DAYS_BACK = 14;

function queriesFor({actor, stored}: Ledger, today: string): Query[] {
  const forEveryone = [
    standing.ownProfile(actor),
    standing.ownCompany(actor),
    ...(['users', 'vehicles', 'trailers', 'customers', 'places'] as const).map(
      table => standing.companyList(actor, table),
    ),
    standing.ownConversations(actor),
    standing.ownReadMarkers(actor),
  ];
  if (stored.get('users', actor.userId)?.role !== 'driver') return forEveryone;
  const editable = stored
    .list('workdays')
    .filter(day => day.driverId === actor.userId && isEditable(day));
  return [
    ...forEveryone,
    standing.ownOrdersSince(actor, addDays(today, -ORDER_DAYS_BACK)),
    standing.ownWorkdaysSince(actor, addDays(today, -SHEET_DAYS_BACK)),
    standing.ownEditableWorkdays(actor),
    ...editable.flatMap(day => [stopsOf(day), activitiesOf(day)]),
    ...editable.filter(({status}) => status === 'open').map(pointsOf),
  ];
}

/** Keeps on the phone all that must open without a network, whichever screen is showing. */
export class StandingWatches {
  private readonly running = new Map<string, () => void>();
  private readonly statuses = new Map<string, WatchStatus>();
  private readonly today = localDateOf(Date.now());
  private readonly unsubscribe: () => void;
  private basis: unknown[] = [];

  constructor(
    private readonly ledger: Ledger,
    private readonly onStatus: () => void,
  ) {
    this.unsubscribe = ledger.subscribe(() => this.reconcile());
    this.reconcile();
  }

  every(test: (status: WatchStatus) => boolean): boolean {
    return Array.from(this.statuses.values()).every(test);
  }

  stop(): void {
    this.unsubscribe();
    this.running.forEach(stop => stop());
  }

  private reconcile(): void {
    const basis = [
      this.ledger.stored.list('users'),
      this.ledger.stored.list('workdays'),
    ];
    if (basis.every((list, i) => list === this.basis[i])) return;
    this.basis = basis;
    const wanted = new Map(
      queriesFor(this.ledger, this.today).map(query => [
        JSON.stringify(query),
        query,
      ]),
    );
    for (const [key, stop] of this.running) {
      if (wanted.has(key)) continue;
      stop();
      this.running.delete(key);
      this.statuses.delete(key);
    }
    for (const [key, query] of wanted) {
      if (this.running.has(key)) continue;
      const stop = watch(query, status => {
        this.statuses.set(key, status);
        if (this.running.has(key)) this.onStatus();
      });
      this.running.set(key, stop);
    }
  }
}
