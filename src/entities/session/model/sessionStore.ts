import {create} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {Actor} from '@/domain/changes/command';
import type {CompanyBrand, User} from '@/domain/company/records';
import type {Language} from '@/domain/records/base';

export type Phase =
  | 'starting'
  | 'otherTab'
  | 'storageFailed'
  | 'needsCompany'
  | 'signedOut'
  | 'loading'
  | 'signedIn';

export type ThemeChoice = 'light' | 'dark' | 'system';

export interface KnownCompany extends CompanyBrand {
  code: string;
}

export interface Session {
  phase: Phase;
  company: KnownCompany | null;
  user: User | null;
  /** Whose sign-in the server ended. Their unsent changes wait for them. */
  expiredEmail: string | null;
  language: Language;
  theme: ThemeChoice;
}

export const useSession = create<Session>(() => ({
  phase: 'starting',
  company: null,
  user: null,
  expiredEmail: null,
  language: 'en',
  theme: 'system',
}));

/** For screens behind sign-in, which unmount when the user leaves. */
export function useUser(): User {
  return useSession(({user}) => user as User);
}

export function useActor(): Actor {
  return useSession(
    useShallow(
      ({user}) => ({userId: user?.id, companyId: user?.companyId}) as Actor,
    ),
  );
}
