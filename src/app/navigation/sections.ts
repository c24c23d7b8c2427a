import {StackActions} from '@react-navigation/native';
import {createContext} from 'react';
import {navigationRef} from '@/shared/navigation/routes';
import type {Section} from './access';

export const SelectedSection = createContext<Section>('Home');

/** Closes whatever lies on top, which may first ask about unsaved input. */
export function openSection(screen: Section): void {
  navigationRef.dispatch(StackActions.popTo('Main', {screen}));
}

export function testIdOf(section: Section): string {
  return `nav-${section === 'Preferences' ? 'settings' : section.toLowerCase()}`;
}
