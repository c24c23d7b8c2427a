import {isCall, type PendingChange} from '@/domain/changes/change';
import {moveEntries} from '@/domain/changes/moveEntries';
import {rivalDayOf} from '@/domain/changes/refusalCause';
import {groupIdOf} from '@/domain/chat/conversationId';
import {isEditable} from '@/domain/day/sheet';
import {subjectOf} from '@/entities/ledger/model/describeChange';
import type {Ledger} from '@/entities/ledger/model/Ledger';
import {tellIfNotSaved} from '@/entities/ledger/model/perform';
import {formatTime} from '@/shared/i18n/format';
import {t} from '@/shared/i18n/i18n';
import type {AppNavigation} from '@/shared/navigation/routes';
import type {Action} from '@/shared/ui/Button';
import {askToConfirm} from '@/shared/ui/confirm';

/** Opens the form of a company record: on the record, or empty if the server never made it. */
function openCompanyForm(
  change: PendingChange,
  ledger: Ledger,
  navigation: AppNavigation,
): void {
  const {table = 'users', id = String(change.input?.id)} =
    change.writes.at(-1) ?? {};
  const storedId = ledger.stored.get(table, id)?.id;
  const {date, driverId} = subjectOf(change, 'orders', ledger) ?? {};
  if (change.kind === 'saveOrder' && date && driverId)
    navigation.navigate('EditOrder', {date, driverId, orderId: storedId});
  else if (table === 'workdays')
    navigation.navigate('ManagerSheet', {workdayId: id});
  else if (table === 'companies') navigation.navigate('Brand');
  else if (
    table === 'users' ||
    table === 'vehicles' ||
    table === 'trailers' ||
    table === 'customers'
  )
    navigation.navigate('AdminEdit', {table, id: storedId});
  else navigation.popTo('Main', {screen: 'Planning'});
}

/** The way to fix a refused change, where there is one. */
export function remedyFor(
  change: PendingChange,
  ledger: Ledger,
  navigation: AppNavigation,
): Action | undefined {
  const fix = (onPress: () => void): Action => ({
    label: t('sync.fix'),
    onPress,
  });
  if (isCall(change))
    return fix(() => openCompanyForm(change, ledger, navigation));

  const conversationId = subjectOf(change, 'messages', ledger)?.conversationId;
  if (conversationId)
    return fix(() => navigation.navigate('Thread', {conversationId}));

  const rival = rivalDayOf(change, ledger);
  if (rival) {
    const label = t('sync.move.action');
    const message = t('sync.move.message', {
      time: formatTime(rival.winner.startedAt),
    });
    const move = async (): Promise<void> => {
      if (
        await askToConfirm({
          title: t('sync.move.title'),
          message,
          confirmLabel: label,
        })
      )
        await ledger
          .reviseHeld(held => moveEntries(held, rival.lost, rival.winner))
          .catch(tellIfNotSaved);
    };
    return {label, onPress: () => void move()};
  }

  const workday = ledger.view.get('workdays', change.workdayId ?? '');
  if (!workday) return undefined;
  if (isEditable(ledger.stored.get('workdays', workday.id) ?? workday))
    return fix(() =>
      navigation.navigate('DriverSheet', {workdayId: workday.id}),
    );
  return {
    label: t('sync.tellOffice'),
    onPress: () =>
      navigation.navigate('Thread', {
        conversationId: groupIdOf(workday.driverId),
      }),
  };
}
