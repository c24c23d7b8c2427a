import type {Page} from '@playwright/test';
import {readQuery} from '../../functions/src/lib/admin';
import {NetworkProxy} from '../../scripts/lib/networkProxy';
import {stackPorts} from '../../scripts/lib/ports';
import {webFolderFor} from '../../scripts/lib/webApp';
import type {User} from '../../src/domain/company/records';
import {shown} from './app';
import {test as base, expect} from './fixtures';

/** A page opened with `baseURL: network.url` still loads when the network is down, as an installed app does. */
export const test = base.extend<{network: NetworkProxy}>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  network: async ({}, use) => {
    const proxy = await NetworkProxy.start(webFolderFor(stackPorts().web));
    await use(proxy);
    await proxy.close();
  },
});

export function expectBadge(page: Page, state: string, pending?: number) {
  return expect(shown(page, 'sync-badge')).toHaveText(
    `${state}${pending ?? ''}`,
    {timeout: 45_000},
  );
}

export function storedFor<T extends 'workdays' | 'stops' | 'activities'>(
  driver: User,
  table: T,
) {
  return readQuery({table, where: [['driverId', '==', driver.id]]});
}
