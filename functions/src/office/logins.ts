import type {Login} from '../../../src/domain/company/calls/users';
import {Refusal, type Reason} from '../../../src/domain/company/reasons';
import type {User} from '../../../src/domain/company/records';
import {auth} from '../lib/admin';

// A login is a user's account in Firebase Authentication.

/** The errors that would be the same on every try. */
const lastingErrors: Record<string, Reason> = {
  'auth/email-already-exists': 'emailTaken',
  'auth/invalid-email': 'loginRefused',
  'auth/invalid-password': 'loginRefused',
  'auth/user-not-found': 'loginRefused',
};

type AuthError = Error & {code: string};

function refuse(error: AuthError): never {
  // A project's own password policy comes back as an internal error.
  const reason = error.message.includes('PASSWORD_DOES_NOT_MEET_REQUIREMENTS')
    ? 'loginRefused'
    : lastingErrors[error.code];
  throw reason ? new Refusal(reason) : error;
}

/** Makes the login's claims and its on/off state follow the user document. */
export async function alignLogin(user: User): Promise<void> {
  const {id, companyId, role, isAdmin, active} = user;
  await auth()
    .setCustomUserClaims(id, {companyId, role, isAdmin})
    .catch(refuse);
  await auth().updateUser(id, {disabled: !active}).catch(refuse);
}

/** Picks up a login that an interrupted earlier try left behind. */
export async function createLogin(
  user: User,
  password: string | undefined,
): Promise<void> {
  const {id: uid, email} = user;
  const [earlier] = (await auth().getUsers([{uid}])).users;
  if (!earlier) {
    if (!password) throw new Refusal('passwordLost');
    await auth().createUser({uid, email, password}).catch(refuse);
  } else if (earlier.email !== email) throw new Refusal('alreadyExists');
  await alignLogin(user);
}

/** Firebase ends the user's sessions when the password changes. */
export async function changePassword({id, password}: Login): Promise<void> {
  if (!password) throw new Refusal('passwordLost');
  await auth().updateUser(id, {password}).catch(refuse);
}
