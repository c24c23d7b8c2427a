import notifee from '@notifee/react-native';
import {fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {check, openSettings} from 'react-native-permissions';
import {askForLocation} from '@/entities/track/model/askForLocation';
import {LocationBanner} from '@/entities/track/ui/LocationBanner';
import {renderInApp} from './support/render';
import {launchTrackedApp, settled} from './support/trackedApp';

const press = name =>
  settled(() => fireEvent.press(screen.getByRole('button', {name})));

async function startDayOn(os, options) {
  const app = await launchTrackedApp(os, options);
  renderInApp(<LocationBanner />);
  expect(screen.queryByTestId('location-banner')).toBeNull();
  await app.startDay();
  await settled(askForLocation);
  return app.phone;
}

describe.each([
  [
    'android',
    'ACCESS_FINE_LOCATION ACCESS_COARSE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
  ],
  ['ios', 'LOCATION_WHEN_IN_USE', 'LOCATION_ALWAYS'],
])('on %s', (os, foreground, background) => {
  test('the explanation comes first, then foreground, then background', async () => {
    const phone = await startDayOn(os, {access: 'unasked'});
    expect(screen.getByText(/Your employer gets the route/)).toBeVisible();
    expect(phone.prompts).toEqual([]);
    await press('Continue');
    expect(phone.prompts).toEqual([foreground, background]);
    expect(screen.queryByTestId('location-banner')).toBeNull();
    expect(phone.watcher).not.toBeNull();
  });

  test.each([
    ['refused', 'Location is off', [foreground]],
    ['approximate', 'Precise location is off', [foreground]],
    ['whileInUse', 'Location is not set to “Always”', [foreground, background]],
  ])(
    '%s shows the banner until it is mended in the settings',
    async (willGrant, title, prompts) => {
      const phone = await startDayOn(os, {access: 'unasked', willGrant});
      await press('Continue');
      expect(phone.prompts).toEqual(prompts);
      expect(screen.getByText(title)).toBeVisible();
      expect(phone.watcher).toBeNull();

      await press('Open settings');
      expect(openSettings).toHaveBeenCalledTimes(1);
      phone.access = 'always';
      await settled(() => phone.setAppState('active'));
      expect(screen.queryByText(title)).toBeNull();
      expect(phone.watcher).not.toBeNull();
    },
  );
});

test('Android 9, which has no background permission, tracks without one', async () => {
  const phone = await startDayOn('android', {access: 'whileInUse'});
  check.mockImplementation(async name =>
    name.includes('BACKGROUND') ? 'unavailable' : 'granted',
  );
  await settled(askForLocation);
  expect(phone.watcher).not.toBeNull();
});

test('location switched off on Android leads to that switch', async () => {
  const phone = await startDayOn('android');
  phone.switchedOn = false;
  await settled(() => phone.setAppState('active'));
  expect(screen.getByText('Location is off on this phone')).toBeVisible();
  Linking.sendIntent.mockResolvedValue();
  await press('Open settings');
  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
});

test('the battery settings are offered once', async () => {
  await startDayOn('android');
  await press('Open settings');
  expect(notifee.openBatteryOptimizationSettings).toHaveBeenCalledTimes(1);
  renderInApp(<LocationBanner />);
  await settled();
  expect(screen.queryByText(/Battery saving/)).toBeNull();
});
