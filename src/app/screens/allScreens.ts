import type {ComponentType} from 'react';
import {PreferencesScreen} from '@/features/preferences/ui/PreferencesScreen';
import {LoadingState} from '@/shared/ui/LoadingState';
import {chatScreens} from './chat';
import {dayScreens} from './day';
import {officeScreens} from './office';
import type {ScreenName, ScreenSet} from './screenSet';
import {sheetScreens} from './sheet';
import {syncScreens} from './sync';

const allScreens: ScreenSet = {
  ...chatScreens,
  ...dayScreens,
  ...officeScreens,
  ...sheetScreens,
  ...syncScreens,
  Preferences: PreferencesScreen,
};

export const screenNamed = (name: ScreenName): ComponentType =>
  allScreens[name] ?? LoadingState;
