import type {Actor} from '@/domain/changes/command';
import type {LocalDate} from '@/domain/records/base';
import type {Query} from '@/domain/records/query';

const inCompany = ({companyId}: Actor) =>
  ['companyId', '==', companyId] as const;

const ofDriver = (actor: Actor) =>
  [inCompany(actor), ['driverId', '==', actor.userId]] as const;

export const ownProfile = ({userId}: Actor): Query<'users'> => ({
  table: 'users',
  id: userId,
});

export const ownCompany = ({companyId}: Actor): Query<'companies'> => ({
  table: 'companies',
  id: companyId,
});

export const companyList = (
  actor: Actor,
  table: 'users' | 'vehicles' | 'trailers' | 'customers' | 'places',
): Query => ({
  table,
  where: [inCompany(actor)],
});

export const ownConversations = (actor: Actor): Query<'conversations'> => ({
  table: 'conversations',
  where: [inCompany(actor), ['memberIds', 'array-contains', actor.userId]],
});

export const ownReadMarkers = (actor: Actor): Query<'readMarkers'> => ({
  table: 'readMarkers',
  where: [inCompany(actor), ['userId', '==', actor.userId]],
});

export const ownOrdersSince = (
  actor: Actor,
  date: LocalDate,
): Query<'orders'> => ({
  table: 'orders',
  where: [...ofDriver(actor), ['date', '>=', date]],
});

export const ownWorkdaysSince = (
  actor: Actor,
  date: LocalDate,
): Query<'workdays'> => ({
  table: 'workdays',
  where: [...ofDriver(actor), ['date', '>=', date]],
});

export const ownEditableWorkdays = (actor: Actor): Query<'workdays'> => ({
  table: 'workdays',
  where: [...ofDriver(actor), ['status', 'in', ['open', 'returned']]],
});
