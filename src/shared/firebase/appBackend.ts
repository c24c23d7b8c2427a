import {once} from 'es-toolkit';
import {appConfig} from '@/shared/config/appConfig';
import {authPersistence} from './authPersistence';
import {connectBackend, type Backend} from './backend';

export const appBackend: () => Backend = once(() =>
  connectBackend(appConfig, authPersistence()),
);
