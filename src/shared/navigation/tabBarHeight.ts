import {createContext} from 'react';

/** The height of the tabs under the screen. Where they show, the bottom safe area reads zero. */
export const TabBarHeight = createContext(0);
