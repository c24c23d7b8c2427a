import {
  createTestCompany,
  createTestUser,
  PASSWORD,
} from '../__tests__/support/emulatorCompany';
import {
  enterCompany,
  expectAccessible,
  signIn,
  submitSignIn,
} from './support/app';
import {expect, test} from './support/fixtures';

const UNREACHABLE = "Can't reach the server, try again";

test('acceptance 1: an unknown company code shows "Company not found" and stays on the screen', async ({
  openApp,
}) => {
  const page = await openApp();
  await enterCompany(page, 'NOSUCH1');
  await expect(page.getByRole('alert')).toHaveText('Company not found');
  await expect(page.getByTestId('company-code')).toHaveValue('NOSUCH1');
  await expectAccessible(page);
});

test('a malformed code is refused with the rule', async ({openApp}) => {
  const page = await openApp();
  for (const code of ['', 'abc', 'A'.repeat(13), 'DE/MO']) {
    await enterCompany(page, code);
    await expect(page.getByRole('alert')).toHaveText(
      'A company code has 4 to 12 letters or digits',
    );
  }
});

test('a code and an email in any case, with spaces around them, sign in', async ({
  company,
  openApp,
}) => {
  const page = await openApp();
  await signIn(
    page,
    ` ${company.code.toLowerCase()} `,
    `${company.driver1.email.toUpperCase()} `,
    PASSWORD,
  );
  await expect(page.getByTestId('nav-home')).toBeVisible();
});

test('each refused sign-in names its cause and keeps what was typed', async ({
  company,
  openApp,
}) => {
  const stranger = (await createTestCompany()).admin;
  const former = await createTestUser(company.id, {active: false});
  const page = await openApp();
  await enterCompany(page, company.code);
  for (const [email, password, error] of [
    ['driver', PASSWORD, 'Enter your full email address'],
    [company.driver1.email, '', 'Enter your password'],
    [company.driver1.email, 'not-the-password', 'Wrong email or password'],
    [stranger.email, PASSWORD, 'This account does not belong to this company'],
    ['nobody@nowhere.example', PASSWORD, 'Wrong email or password'],
    [former.email, PASSWORD, 'This account is deactivated. Ask the office.'],
  ]) {
    await submitSignIn(page, email, password);
    await expect(page.getByRole('alert')).toHaveText(error);
    await expect(page.getByTestId('email')).toHaveValue(email);
  }
  await expectAccessible(page);
  await page.reload();
  await submitSignIn(page, company.driver1.email, PASSWORD);
  await expect(page.getByTestId('nav-home')).toBeVisible();
});

test('an unreachable server is named at both steps, and trying again works', async ({
  company,
  openApp,
}) => {
  const page = await openApp();
  for (const step of [
    () => enterCompany(page, company.code),
    () => submitSignIn(page, company.driver1.email, PASSWORD),
  ]) {
    await page.context().setOffline(true);
    await step();
    await expect(page.getByRole('alert')).toHaveText(UNREACHABLE);
    await page.context().setOffline(false);
    await step();
    await expect(page.getByTestId('company-code')).toBeHidden();
  }
  await expect(page.getByTestId('nav-home')).toBeVisible();
});

test('a company code brings the name, colour and language, until another is entered', async ({
  openApp,
}) => {
  const {code} = await createTestCompany({
    name: 'Geel <Transport>',
    brandColor: '#f2b705',
    defaultLanguage: 'nl',
  });
  const page = await openApp();
  await enterCompany(page, code);
  await expect(page.getByRole('heading')).toHaveText('Geel <Transport>');
  await expect(page.getByTestId('sign-in')).toHaveText('Aanmelden');
  await expect(page.getByTestId('sign-in')).toHaveCSS(
    'background-color',
    'rgb(242, 183, 5)',
  );
  await expectAccessible(page);
  await page.getByTestId('change-company').click();
  await expect(page.getByTestId('company-continue')).toHaveText('Continue');
});
