import {accept} from '@/domain/changes/command';
import {update} from '@/domain/changes/writes';
import type {Language} from '@/domain/records/base';
import {perform} from '@/entities/ledger/model/perform';
import {saveDeviceState} from './deviceState';
import {useSession, type ThemeChoice} from './sessionStore';

/** The language is the user's, on every phone and in notifications. */
export async function chooseLanguage(language: Language): Promise<void> {
  await perform(({view, userId}) => {
    const user = view.get('users', userId);
    return accept({
      kind: 'language',
      writes: user ? update('users', user, {language}) : [],
    });
  });
}

/** The theme is the phone's. */
export function chooseTheme(theme: ThemeChoice): Promise<void> {
  useSession.setState({theme});
  return saveDeviceState({theme});
}
