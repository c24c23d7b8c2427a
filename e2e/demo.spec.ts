import {spawn, spawnSync, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {readdirSync} from 'node:fs';
import {createServer} from 'node:net';
import {createInterface} from 'node:readline';
import {expect, test, type BrowserContext} from '@playwright/test';
import {assertFree, HOST, portsFrom, stackPorts} from '../scripts/lib/ports';
import {shown, signIn, submitSignIn, TABLET} from './support/app';
import {startDay, tap} from './support/driver';
import {todayRow} from './support/office';

const ports = portsFrom(stackPorts().web + 10);
const urls = [ports.web, ports.secondWeb].map(port => `http://${HOST}:${port}`);
const dataFolder = () => test.info().outputPath('demo data');
const demoEnv = () => ({
  ...process.env,
  DDR_PORT_BASE: String(ports.web),
  DDR_DEMO_DATA: dataFolder(),
});

let demo: ChildProcess | undefined;

async function startDemo(...args: string[]) {
  const started = spawn('npm', ['run', 'demo', '--', ...args], {
    env: demoEnv(),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  demo = started;
  for await (const line of createInterface({input: started.stdout}))
    if (line === `Ready: ${urls.join(' ')}`) return;
  throw new Error('The demo ended before it was ready.');
}

async function stopDemo(signal: NodeJS.Signals) {
  if (!demo?.kill(signal)) return;
  expect(await once(demo, 'exit')).toEqual([0, null]);
  await assertFree(Object.values(ports));
}

async function openTab(context: BrowserContext, tab: 0 | 1, login?: string) {
  const page = await context.newPage();
  await page.goto(urls[tab] as string);
  if (login)
    await signIn(page, 'DEMO', `${login}@demo.example`, 'demo-password');
  return page;
}

test.use({viewport: TABLET});
test.afterEach(() => stopDemo('SIGINT'));

test('the demo runs in two tabs, and its data outlives a restart and a --fresh run', async ({
  browser,
  context,
}) => {
  test.setTimeout(15 * 60_000);
  async function driverOneToday(where: BrowserContext, login?: string) {
    const manager = await openTab(where, 1, login);
    return todayRow(manager);
  }

  await startDemo();
  const row = await driverOneToday(context, 'planner1');
  const driver = await openTab(context, 0, 'driver1');
  await startDay(driver, 120450, '1-DMO-101');
  await tap(driver, 'break-toggle');
  await expect(row).toContainText('On break');
  for (const page of context.pages()) await page.close();
  await stopDemo('SIGTERM');
  const saved = readdirSync(dataFolder());

  await startDemo('--fresh');
  const otherBrowser = await browser.newContext();
  await expect(await driverOneToday(otherBrowser, 'planner2')).toContainText(
    'Not started',
  );
  await otherBrowser.close();
  await stopDemo('SIGINT');
  expect(readdirSync(dataFolder())).toEqual(saved);

  await startDemo();
  // The Auth emulator ends every login when it loads saved accounts.
  async function signInAgain(tab: 0 | 1, login: string) {
    const page = await openTab(context, tab);
    await submitSignIn(page, `${login}@demo.example`, 'demo-password');
    return page;
  }
  await tap(await signInAgain(0, 'driver1'), 'traffic-toggle');
  await expect(todayRow(await signInAgain(1, 'planner1'))).toContainText(
    'In traffic',
  );
  const newPhone = await browser.newContext();
  await expect(
    shown(await openTab(newPhone, 0, 'driver1'), 'traffic-toggle'),
  ).toBeChecked();
  await newPhone.close();
});

test.describe('the demo refuses in one line', () => {
  function expectRefusal(message: RegExp, env = {}) {
    const {status, stdout, stderr} = spawnSync(
      process.execPath,
      ['scripts/launch.mjs', 'scripts/demo.ts'],
      {env: {...demoEnv(), ...env}, encoding: 'utf8', timeout: 100_000},
    );
    expect((stdout + stderr).trim().split('\n')).toEqual([
      expect.stringMatching(message),
    ]);
    expect(status).toBe(1);
  }

  test('a busy port', async () => {
    const other = createServer().listen(ports.firestore, HOST);
    await once(other, 'listening');
    try {
      expectRefusal(
        new RegExp(`^Port ${ports.firestore} is in use.*DDR_PORT_BASE`),
      );
    } finally {
      other.close();
    }
  });

  test('a port that is no number', () => {
    expectRefusal(/^DDR_PORT_BASE must be/, {DDR_PORT_BASE: 'eighty'});
  });

  test('a machine without Java', () => {
    expectRefusal(/^Java is missing/, {PATH: dataFolder()});
  });
});
