import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {LiveStatus} from '@/domain/day/records';
import {Pill} from '@/shared/ui/Pill';
import {liveStatusLook} from './liveStatusLook';

/** Null is a driver who has not started. */
export function LiveStatusPill({live}: {live: LiveStatus | null}): ReactNode {
  useTranslation();
  return <Pill testID="live-status" {...liveStatusLook(live)} />;
}
