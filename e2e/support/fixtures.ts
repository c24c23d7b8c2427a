import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import {
  createTestCompany,
  PASSWORD,
  type TestCompany,
} from '../../__tests__/support/emulatorCompany';
import type {User} from '../../src/domain/company/records';
import {PHONE, signIn, TABLET} from './app';

interface DeviceOptions extends BrowserContextOptions {
  /** Runs before the app loads: the place for a fake clock or a route. */
  prepare?: (page: Page) => Promise<unknown>;
}

interface Fixtures {
  company: TestCompany;
  /** A fresh install on a phone of its own. An uncaught error in it fails the test. */
  openApp: (options?: DeviceOptions) => Promise<Page>;
  /** The same, signed in: a driver on a phone, a manager on a tablet. */
  openAs: (user: User, options?: DeviceOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  company: async ({}, use) => use(await createTestCompany()),

  openApp: async ({browser}, use) => {
    const contexts: BrowserContext[] = [];
    const errors: (string | undefined)[] = [];
    await use(async ({prepare, ...options} = {}) => {
      const context = await browser.newContext({viewport: PHONE, ...options});
      contexts.push(context);
      context.on('weberror', event => errors.push(event.error().stack));
      const page = await context.newPage();
      await prepare?.(page);
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors, 'uncaught errors in the app').toEqual([]);
  },

  openAs: ({company, openApp}, use) =>
    use(async (user, options) => {
      const viewport = user.role === 'driver' ? PHONE : TABLET;
      const page = await openApp({viewport, ...options});
      await signIn(page, company.code, user.email, PASSWORD);
      return page;
    }),
});

export {expect};
