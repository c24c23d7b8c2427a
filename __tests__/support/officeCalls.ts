import {randomUUID} from 'node:crypto';
import {readQuery} from '../../functions/src/lib/admin';
import {callerFor} from './emulatorClient';

/** Calls as the queue does. Each call has a new client id unless it is given one. */
export async function queueOf(user) {
  const call = await callerFor(user);
  return (kind, input, clientId = randomUUID()) =>
    call(kind, {clientId, input});
}

/** `accepted`, or the refusal's reason. */
export const outcomeOf = call =>
  call.then(
    () => 'accepted',
    error => error.details?.reason ?? error.code,
  );

export const recordsOf = (company, table) =>
  readQuery({table, where: [['companyId', '==', company.id]]});

export const created = fields => ({id: randomUUID(), isNew: true, fields});

export const edited = ({id}, fields) => ({id, isNew: false, fields});

export const newOrder = (driver, fields = {}) =>
  created({
    driverId: driver.id,
    date: '2026-03-02',
    customerId: null,
    address: 'Kaai 1, Gent',
    reference: 'REF-1',
    type: 'delivery',
    notes: null,
    ...fields,
  });

export const newAccount = (fields = {}) => ({
  id: randomUUID(),
  password: 'first-password',
  fields: {
    displayName: 'New Driver',
    email: `${randomUUID()}@test.example`,
    role: 'driver',
    isAdmin: false,
    ...fields,
  },
});

export const decided = (day, decision, comment = null) => ({
  id: day.id,
  decision,
  comment,
  submittedAt: day.updatedAt,
});
