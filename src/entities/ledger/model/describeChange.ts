import {
  isCall,
  type Change,
  type ChangeKind,
  type PendingChange,
  type SilentKind,
} from '@/domain/changes/change';
import {refusalCauseOf} from '@/domain/changes/refusalCause';
import type {Reason} from '@/domain/company/reasons';
import type {Stop} from '@/domain/day/records';
import {stopNameOf} from '@/domain/day/sheet';
import type {Table, Tables} from '@/domain/records/tables';
import {reasonText} from '@/entities/fleet/model/reasonText';
import {t} from '@/shared/i18n/i18n';
import type {Ledger} from './Ledger';

/** The last record of a table that a change writes, as the change would leave it. */
export function subjectOf<T extends Table>(
  {writes}: Change,
  table: T,
  {stored, view}: Ledger,
): (Partial<Tables[T]> & {id: string}) | undefined {
  const write = writes.filter(candidate => candidate.table === table).at(-1);
  if (!write) return undefined;
  const {id, parentId, payload} = write;
  return {
    ...(view.get(table, id, parentId) ?? stored.get(table, id, parentId)),
    ...payload,
    id,
  } as Tables[T];
}

function subjectName(
  change: Change,
  ledger: Ledger,
): string | null | undefined {
  const subject = <T extends Table>(table: T) =>
    subjectOf(change, table, ledger);
  const stop = subject('stops');
  if (stop) return stopNameOf(stop as Stop, ledger.view);
  const kind = subject('activities')?.kind;
  if (kind) return change.kind === 'submit' ? null : t(`day.kind.${kind}`);
  const driverId = isCall(change) ? subject('workdays')?.driverId : undefined;
  return (
    subject('orders')?.reference ??
    (subject('vehicles') ?? subject('trailers'))?.plate ??
    subject('customers')?.name ??
    (subject('users') ?? ledger.view.get('users', driverId ?? ''))?.displayName
  );
}

/** What the user did, in their words: "Stop changed: Harbour Foods". */
export function changeTitle(change: Change, ledger: Ledger): string {
  const action = t(
    `sync.kind.${change.kind as Exclude<ChangeKind, SilentKind>}`,
  );
  const subject = subjectName(change, ledger);
  return subject ? t('sync.actionOn', {action, subject}) : action;
}

export function refusalText(change: PendingChange, ledger: Ledger): string {
  const reason = change.hold?.cause === 'refused' && change.hold.reason;
  return reason
    ? reasonText(reason as Reason)
    : t(`sync.cause.${refusalCauseOf(change, ledger)}`);
}
