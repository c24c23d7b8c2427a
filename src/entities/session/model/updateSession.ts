import {isEqual} from 'es-toolkit';
import {i18n} from '@/shared/i18n/i18n';
import {useSession, type Session} from './sessionStore';

/** Updates the session, and with it the language: the user's, else the company's, else English. */
export function updateSession(
  fields: Partial<Omit<Session, 'language'>>,
): void {
  const before = useSession.getState();
  const {user, company} = {...before, ...fields};
  const language = user?.language ?? company?.defaultLanguage ?? 'en';
  if (language !== i18n.language) void i18n.changeLanguage(language);
  const after = {...before, ...fields, language};
  if (!isEqual(before, after)) useSession.setState(after);
}
