import {unusedCode} from '../__tests__/support/emulatorCompany';
import {seedDemo} from '../scripts/demo/seed';
import {expectAccessible, PHONE, TABLET} from './support/app';
import {test} from './support/fixtures';
import {tours} from './support/tour';

const looks = [
  {colorScheme: 'light', viewport: PHONE, language: 'nl'},
  {colorScheme: 'dark', viewport: TABLET, language: 'fr'},
] as const;

for (const {language, ...device} of looks)
  for (const [who, tour] of Object.entries(tours))
    test(`axe finds no serious violation: ${who}, ${device.colorScheme}`, async ({
      openApp,
    }) => {
      test.slow();
      const {code} = await seedDemo(Date.now(), unusedCode());
      const page = await openApp(device);
      await tour({
        page,
        code,
        language,
        look: name => test.step(name, () => expectAccessible(page)),
      });
    });
