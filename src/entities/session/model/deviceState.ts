import type {Actor} from '@/domain/changes/command';
import {Journal} from '@/entities/ledger/model/Journal';
import {warnOfStorage} from '@/entities/ledger/model/perform';
import {openStore} from '@/shared/platform/storage';
import type {Session} from './sessionStore';

/** What the phone remembers outside any user's store. */
export interface DeviceState extends Pick<
  Session,
  'company' | 'theme' | 'expiredEmail'
> {
  actor: Actor | null;
}

const journal = new Journal(openStore('device'), warnOfStorage);

export async function loadDeviceState(): Promise<DeviceState> {
  return {
    company: null,
    theme: 'system',
    expiredEmail: null,
    actor: null,
    ...Object.fromEntries(await journal.load()),
  };
}

export function saveDeviceState(state: Partial<DeviceState>): Promise<void> {
  return journal.save(Object.entries(state));
}
