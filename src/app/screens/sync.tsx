import {UnsentScreen} from '@/features/unsent/ui/UnsentScreen';
import type {ScreenSet} from './screenSet';

export const syncScreens = {Unsent: UnsentScreen} satisfies ScreenSet;
