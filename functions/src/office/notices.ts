import dayjs from 'dayjs';
import 'dayjs/locale/fr';
import 'dayjs/locale/nl';
import {compact} from 'es-toolkit';
import type {PushTarget} from '../../../src/domain/chat/records';
import type {Order} from '../../../src/domain/company/records';
import type {Language, LocalDate} from '../../../src/domain/records/base';
import {pushGateway} from '../push/gateway';
import {languageOf} from '../push/language';

const titles = {
  added: {en: 'New order', nl: 'Nieuwe opdracht', fr: 'Nouvelle mission'},
  changed: {
    en: 'Order changed',
    nl: 'Opdracht gewijzigd',
    fr: 'Mission modifiée',
  },
  cancelled: {
    en: 'Order cancelled',
    nl: 'Opdracht geannuleerd',
    fr: 'Mission annulée',
  },
  removed: {
    en: 'Order removed',
    nl: 'Opdracht verwijderd',
    fr: 'Mission supprimée',
  },
  reordered: {
    en: 'Your orders have a new sequence',
    nl: 'Je opdrachten hebben een nieuwe volgorde',
    fr: 'L’ordre de vos missions a changé',
  },
  returned: {
    en: 'Day sheet returned',
    nl: 'Dagrapport teruggestuurd',
    fr: 'Feuille de route renvoyée',
  },
} satisfies Record<string, Record<Language, string>>;

/** A notification to a driver, before it is put in the driver's language. */
export interface Notice {
  title: keyof typeof titles;
  driverId: string;
  date: LocalDate;
  detail: string | null;
  target: PushTarget;
}

export function orderNotice(
  title: Notice['title'],
  {
    driverId,
    date,
    address,
  }: Pick<Order, 'driverId' | 'date'> & {address?: string},
): Notice {
  return {
    title,
    driverId,
    date,
    detail: address ?? null,
    target: {screen: 'orders'},
  };
}

export async function sendNotice(
  id: string,
  {title, driverId, date, detail, target}: Notice,
): Promise<void> {
  const language = await languageOf(driverId);
  const day = dayjs(date).locale(language).format('ddd D MMM');
  await pushGateway.send(driverId, {
    id,
    title: titles[title][language],
    body: compact([day, detail]).join(' · '),
    target,
  });
}
