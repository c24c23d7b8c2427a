import type {Page} from '@playwright/test';
import {demoProject} from '../../src/shared/config/demoProject';
import {enterCompany, goTo, shown, submitSignIn} from './app';
import {typeOdometer} from './driver';

// A walk past every screen of a seeded demo company, by test id, so in any language.

export interface Tour {
  page: Page;
  code: string;
  language: string;
  /** Called on each screen, once it has settled. */
  look: (name: string) => Promise<unknown>;
}

const ANIMATION_MS = 500;

function guideFor({page, code, language, look}: Tour) {
  const press = async (...testIds: string[]) => {
    for (const testId of testIds) await shown(page, testId).first().click();
  };
  const see = async (name: string, ...testIds: string[]) => {
    await press(...testIds);
    await page.getByRole('progressbar').first().waitFor({state: 'hidden'});
    await page.waitForTimeout(ANIMATION_MS);
    await shown(page, 'driver-column')
      .getByText(/…$/)
      .first()
      .waitFor({state: 'hidden'});
    await look(name);
  };
  return {
    press,
    see,
    open: (section: string, name = section) =>
      goTo(page, section).then(() => see(name)),
    async signIn(login: string) {
      await submitSignIn(
        page,
        `${login}@${code}.example`,
        demoProject.password,
      );
      await goTo(page, 'settings');
      await press(`language-${language}`);
    },
  };
}

async function tourAsDriver(tour: Tour) {
  const {page, code} = tour;
  const {press, see, open, signIn} = guideFor(tour);
  await see('company-code', 'company-code');
  await enterCompany(page, code);
  await see('sign-in', 'email');
  await signIn('driver1');
  await see('settings');
  await see('start-day', 'nav-back');
  await see('vehicles', 'vehicle-picker');
  await press('vehicle-option');
  await typeOdometer(page, 120300);
  await see('odometer-refused', 'start-day');
  await typeOdometer(page, 120450);
  await see('home-first', 'start-day');
  await see('home-break', 'break-toggle');
  await see('home-arrived', 'arrive-depart');
  await see('places', 'place-offer-other');
  await press('place-option');
  await open('orders');
  await see('order', 'order-row');
  await press('nav-back');
  await page.context().setOffline(true);
  await goTo(page, 'home');
  await see('unsent', 'activity-unload', 'sync-badge');
  await page.context().setOffline(false);
}

async function tourInMidShift(tour: Tour) {
  const {page, code} = tour;
  const {press, see, open, signIn} = guideFor(tour);
  await enterCompany(page, code);
  await signIn('driver3');
  await see('home', 'nav-back');
  await see('keypad', 'stop-tile-odometer');
  await see('edit-stop', 'sheet-close', 'edit-current-stop');
  await see('in-car', 'nav-back', 'in-car');
  await see('in-car-orders', 'in-car-orders');
  await see('refuel', 'nav-back', 'activity-refuel');
  await see('truck-swap', 'nav-back', 'activity-truck_swap');
  await press('nav-back');
  await open('sheet');
  await see('edit-day', 'sheet-start');
  await see('add-break', 'nav-back', 'add-break');
  await see('close-blocked', 'nav-back', 'close-day');
  await press('nav-back');
  await open('messages');
  await see('thread', 'conversation-row');
  await see('new-chat', 'nav-back', 'new-chat');
  await see('past-sheets', 'nav-back', 'nav-sheet', 'past-sheets');
  await see('close-day', 'nav-back', 'close-day', 'depart-now');
}

async function tourAsAdmin(tour: Tour) {
  const {page, code} = tour;
  const {press, see, open, signIn} = guideFor(tour);
  await enterCompany(page, code);
  await signIn('admin');
  await open('today');
  await see('live-sheet', 'today-row');
  await press('nav-back');
  await open('planning');
  await see('reorder', 'reorder');
  await see('edit-order', 'sheet-close', 'order-row');
  await press('nav-back');
  await open('review');
  await see('review-sheet', 'review-row');
  await see('return', 'return-sheet');
  await press('sheet-close', 'nav-back');
  await open('messages', 'inbox');
  await see('office-thread', 'conversation-row');
  await see('broadcast', 'nav-back', 'broadcast');
  await press('nav-back');
  await open('admin');
  await see('brand', 'admin-brand');
  await see('users', 'nav-back', 'admin-users');
  await see('user', 'admin-row');
  await see('new-user', 'nav-back', 'admin-add');
  await see('vehicle', 'nav-back', 'nav-back', 'admin-vehicles', 'admin-row');
}

/** In this order, each finds the company as it was seeded. */
export const tours = {
  admin: tourAsAdmin,
  midShift: tourInMidShift,
  driver: tourAsDriver,
};
