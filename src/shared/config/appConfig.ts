import settings from '../../../app.settings.json';
import {demoBuild} from './demoBuild';
import {releaseConfig, type AppConfig} from './settings';

export const appConfig: AppConfig =
  demoBuild?.config ?? releaseConfig(settings);
