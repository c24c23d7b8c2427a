import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

export const PHONE = {width: 360, height: 640};
export const TABLET = {width: 1180, height: 820};

export async function enterCompany(page: Page, code: string) {
  await page.getByTestId('company-code').fill(code);
  await page.getByTestId('company-continue').click();
}

export async function submitSignIn(
  page: Page,
  email: string,
  password: string,
) {
  await page.getByTestId('email').fill(email);
  await page.getByTestId('password').fill(password);
  await page.getByTestId('sign-in').click();
}

/** From a fresh install to the user's first screen. */
export async function signIn(
  page: Page,
  code: string,
  email: string,
  password: string,
) {
  await enterCompany(page, code);
  await submitSignIn(page, email, password);
  await shown(page, /^nav-/).first().waitFor();
}

/** Screens under the top one stay in the page, hidden. This leaves them out. */
export function shown(page: Page, testId: string | RegExp) {
  return page.getByTestId(testId).filter({visible: true});
}

/** Opens a tab or a menu item, by its test id without `nav-`. */
export async function goTo(page: Page, name: string) {
  const menu = shown(page, 'nav-menu').last();
  const item = shown(page, `nav-${name}`);
  await menu.or(item).first().waitFor();
  if (await menu.isVisible()) await menu.click();
  await item.click();
}

export async function expectAccessible(page: Page) {
  const {violations} = await new AxeBuilder({page}).analyze();
  const serious = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
  expect.soft(serious).toEqual([]);
}
