import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Sheet} from '@/domain/day/records';
import {openStopOf, runningActivityOf} from '@/domain/day/sheet';
import {arrive, depart} from '../model/dayActions';
import {ActionTile} from './ActionTile';
import {ActivityToggle, startOf} from './ActivityToggle';
import {stateLooks} from './liveStatusLook';

/** Break, Arrive or Depart, and Traffic. `className` gives the row its height. */
export function MainButtons({
  sheet,
  className,
}: {
  sheet: Sheet;
  className: string;
}): ReactNode {
  const {t} = useTranslation();
  const running = runningActivityOf(sheet);
  const atStop = openStopOf(sheet) !== undefined;
  const toggle = (kind: 'break' | 'traffic'): ReactNode => (
    <ActivityToggle
      testID={`${kind}-toggle`}
      kind={kind}
      since={startOf(kind, running)}
      tone={stateLooks[kind].tone}
      size="main"
      className="flex-[4]"
    />
  );
  return (
    <View className={cn('flex-row gap-2', className)}>
      {toggle('break')}
      <ActionTile
        testID="arrive-depart"
        size="main"
        className="flex-[5]"
        solid
        tone={atStop ? 'brand' : 'success'}
        icon={stateLooks[atStop ? 'driving' : 'at_stop'].icon}
        label={t(atStop ? 'day.depart' : 'day.arrive')}
        onPress={atStop ? depart : arrive}
      />
      {toggle('traffic')}
    </View>
  );
}
