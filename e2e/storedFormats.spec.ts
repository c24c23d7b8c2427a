import {randomBytes} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {mapValues} from 'es-toolkit';
import {Timestamp} from 'firebase-admin/firestore';
import {
  createTestUser,
  PASSWORD,
  unusedCode,
} from '../__tests__/support/emulatorCompany';
import {db, readQuery} from '../functions/src/lib/admin';
import {groupIdOf} from '../src/domain/chat/conversationId';
import {goTo, shown, signIn} from './support/app';
import {expectThread, openThread} from './support/chat';
import {expect} from './support/fixtures';
import {expectBadge, storedFor, test} from './support/network';
import {writeStore} from './support/phoneStore';
import {at, clockAt} from './support/recordedDay';

/** With fresh ids and a fresh company code, so that it can be loaded again. */
function savedBy(version: number) {
  const prefix = randomBytes(4).toString('hex');
  return JSON.parse(
    readFileSync(`${__dirname}/storedFormats/version${version}.json`, 'utf8')
      .replace(/[\da-f]{8}(?=(-[\da-f]{4}){3})/g, prefix)
      .replace(/(?<="code":")\w+/g, unusedCode()),
    (_, value) =>
      value?._seconds === undefined
        ? value
        : new Timestamp(value._seconds, value._nanoseconds),
  );
}

test('what format 1 stored opens whole, and its five pending changes arrive', async ({
  network,
  openApp,
}) => {
  const {phone, firestore} = savedBy(1);
  const {actor, company} = phone['ddr-device'];
  const driver = await createTestUser(actor.companyId, {id: actor.userId});
  for (const path of Object.keys(firestore))
    await db().doc(path).set(firestore[path]);
  const page = await openApp({baseURL: network.url, ...clockAt(at('07:30'))});
  await signIn(page, company.code, driver.email, PASSWORD);
  await page.goto('/emulators.js');
  for (const database of Object.keys(phone))
    await writeStore(
      page,
      database,
      mapValues(phone[database], value => JSON.stringify(value)),
      {replace: true},
    );

  network.fateOf = () => 'refuse';
  await page.goto('/');
  await expect(shown(page, 'break-toggle')).toContainText('0:20');
  await expectBadge(page, 'Offline', 5);
  await goTo(page, 'sheet');
  await expect(shown(page, 'total-gps')).toContainText(/10\skm/);
  await expect(shown(page, 'sheet-row')).toHaveText([
    /^06:1007:00Plain Foods.*12 pallets/s,
    /^06:1006:30Wait/,
    /^06:3007:00Unload/,
    /^07:10Break/,
  ]);
  await openThread(page, 'Management');
  await expectThread(page, ['At the gate', 'Unloading now']);
  await expect(shown(page, 'message-input')).toHaveValue('Half a thought');

  network.fateOf = () => 'pass';
  await expectBadge(page, 'All sent');
  expect(await storedFor(driver, 'stops')).toMatchObject([
    {pallets: 12, departedAt: at('07:00')},
  ]);
  expect(await storedFor(driver, 'activities')).toHaveLength(3);
  expect(
    await readQuery({table: 'messages', parentId: groupIdOf(driver.id)}),
  ).toHaveLength(2);
});
