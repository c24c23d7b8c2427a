import {StackActions} from '@react-navigation/native';
import {navigationRef} from '@/shared/navigation/routes';
import type {NoticeTarget} from '@/shared/platform/notice';

function navigateTo(target: NoticeTarget): void {
  if (target.screen === 'thread')
    navigationRef.navigate('Thread', {conversationId: target.conversationId});
  else if (target.screen === 'sheet')
    navigationRef.navigate('DriverSheet', {workdayId: target.workdayId});
  else
    navigationRef.dispatch(
      StackActions.popTo('Main', {
        screen: target.screen === 'orders' ? 'Orders' : 'Home',
      }),
    );
}

const hasMainScreens = (): boolean =>
  navigationRef.isReady() &&
  !!navigationRef.getRootState()?.routeNames.includes('Main');

/** A tap that launched the app waits here until the screens exist. */
export function openTarget(target: NoticeTarget): void {
  if (hasMainScreens()) return navigateTo(target);
  const stops = (['ready', 'state'] as const).map(event =>
    navigationRef.addListener(event, () => {
      if (!hasMainScreens()) return;
      stops.forEach(stop => stop());
      navigateTo(target);
    }),
  );
}
