import type {ComponentType} from 'react';
import type {MainRoutes, StackRoutes} from '@/shared/navigation/routes';

export type ScreenName = Exclude<keyof MainRoutes | keyof StackRoutes, 'Main'>;

export type ScreenSet = Partial<Record<ScreenName, ComponentType>>;
