import path from 'node:path';
import {parseArgs} from 'node:util';
import dayjs from 'dayjs';
import {chromium, type Browser} from 'playwright-core';
import {unusedCode} from '../__tests__/support/emulatorCompany';
import {PHONE, TABLET} from '../e2e/support/app';
import {tours} from '../e2e/support/tour';
import {seedDemo} from './demo/seed';
import {chromiumOptions, ensureChromium} from './lib/chromium';
import {emulatorAddress} from './lib/emulatorAccess';
import {startEmulators} from './lib/emulators';
import {inRepo, runScript} from './lib/script';
import {builtWebApp, serveWebApp} from './lib/webApp';

interface Series {
  viewport: {width: number; height: number};
  colorScheme: 'light' | 'dark';
  language: string;
  textPercent?: number;
  /** Left out for every screen. */
  screens?: string[];
}

const TALL_PHONE = {width: 390, height: 800};

const forReadme: Record<string, Series> = {
  phone: {
    viewport: TALL_PHONE,
    colorScheme: 'light',
    language: 'en',
    screens: ['home', 'sheet', 'thread'],
  },
  dark: {
    viewport: TALL_PHONE,
    colorScheme: 'dark',
    language: 'nl',
    screens: ['in-car'],
  },
  tablet: {
    viewport: TABLET,
    colorScheme: 'light',
    language: 'en',
    screens: ['today', 'planning'],
  },
};

const forReview: Record<string, Series> = {
  'phone-light-nl': {viewport: PHONE, colorScheme: 'light', language: 'nl'},
  'phone-dark-fr': {viewport: PHONE, colorScheme: 'dark', language: 'fr'},
  'phone-large-fr': {
    viewport: PHONE,
    colorScheme: 'light',
    language: 'fr',
    textPercent: 200,
  },
  'tablet-light-en': {viewport: TABLET, colorScheme: 'light', language: 'en'},
  'tablet-dark-nl': {viewport: TABLET, colorScheme: 'dark', language: 'nl'},
};

async function photograph(
  browser: Browser,
  url: string,
  prefix: string,
  {language, textPercent = 100, screens, ...device}: Series,
): Promise<void> {
  const lateMorning = +dayjs().subtract(1, 'day').hour(11).minute(20);
  const {code} = await seedDemo(lateMorning, unusedCode());
  for (const tour of Object.values(tours)) {
    const page = await browser.newPage(device);
    await page.clock.setSystemTime(lateMorning);
    await page.goto(url);
    await page.addStyleTag({content: `html {font-size: ${textPercent}%}`});
    const look = async (name: string): Promise<void> => {
      if (screens?.includes(name) ?? true)
        await page.screenshot({path: `${prefix}-${name}.png`});
    };
    await tour({page, code, language, look});
    await page.close();
  }
}

runScript(async () => {
  const {all} = parseArgs({options: {all: {type: 'boolean'}}}).values;
  const folder = inRepo(all ? '.cache' : 'docs', 'screenshots');
  await ensureChromium();
  const webFolder = await builtWebApp();
  const emulators = await startEmulators();
  const browser = await chromium.launch(chromiumOptions());
  try {
    const {url} = await serveWebApp(webFolder, 0, emulatorAddress());
    await Promise.all(
      Object.entries(all ? forReview : forReadme).map(([name, series]) =>
        photograph(browser, url, path.join(folder, name), series),
      ),
    );
  } finally {
    await browser.close();
    await emulators.stop();
  }
  console.log(`The screenshots are in ${folder}`);
});
