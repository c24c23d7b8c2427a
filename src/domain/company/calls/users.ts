import {object} from 'yup';
import {insert, update} from '../../changes/writes';
import {openDayOf} from '../../day/sheet';
import {passwordSchema} from '../entry';
import {recordId} from '../fields';
import {Refusal} from '../reasons';
import type {User} from '../records';
import {
  accountSchema,
  userSchema,
  type AccountFields,
  type UserFields,
} from '../schemas';
import {checkIdIsFree, ownRecord, type CallRule} from './rule';

/** The phone never stores a password, so a call made before a restart arrives without it. */
export interface Login {
  id: string;
  password?: string;
}

const password = passwordSchema.optional();

const canAdminister = (user: User): boolean => user.active && user.isAdmin;

/** Only a manager can be an admin. */
const withRole = (user: User): User => ({
  ...user,
  isAdmin: user.isAdmin && user.role === 'manager',
});

export function newUser(
  id: string,
  companyId: string,
  {email, displayName, role, isAdmin}: AccountFields,
): User {
  return withRole({
    id,
    authSubject: id,
    companyId,
    email,
    displayName,
    role,
    isAdmin,
    language: null,
    active: true,
  });
}

export const createUser: CallRule<Login & {fields: AccountFields}> = {
  access: 'admin',
  schema: object({
    // Self-registered accounts have no uuid, so none of them can be adopted.
    id: recordId.uuid(),
    fields: accountSchema.exact(),
    password,
  }).exact(),
  reads: ({id}) => [{table: 'users', id}],
  writes({id, fields}, context) {
    checkIdIsFree(context, 'users', id);
    if (context.view.list('users').some(user => user.email === fields.email))
      throw new Refusal('emailTaken');
    return [insert('users', newUser(id, context.companyId, fields))];
  },
};

export const updateUser: CallRule<{id: string; fields: Partial<UserFields>}> = {
  access: 'admin',
  schema: object({id: recordId, fields: userSchema.partial().exact()}).exact(),
  reads: ({id}, companyId) => [
    {table: 'users', id},
    {
      table: 'users',
      where: [
        ['companyId', '==', companyId],
        ['isAdmin', '==', true],
      ],
    },
    {
      table: 'workdays',
      where: [
        ['companyId', '==', companyId],
        ['driverId', '==', id],
        ['status', '==', 'open'],
      ],
    },
  ],
  writes({id, fields}, context) {
    const user = ownRecord(context, 'users', id);
    const changed = withRole({...user, ...fields});
    const others = context.view.list('users').filter(other => other.id !== id);
    if (![changed, ...others].some(canAdminister))
      throw new Refusal('lastAdmin');
    // Only a driver has the screens to close a day.
    if (
      fields.role === 'manager' &&
      openDayOf(context.view.list('workdays'), id)
    )
      throw new Refusal('dayStillOpen');
    return update('users', user, changed);
  },
};

export const setPassword: CallRule<Login> = {
  access: 'admin',
  schema: object({id: recordId, password}).exact(),
  reads: ({id}) => [{table: 'users', id}],
  writes({id}, context) {
    ownRecord(context, 'users', id);
    return [];
  },
};
