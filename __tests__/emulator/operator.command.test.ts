import {spawnSync} from 'node:child_process';
import {auth, readQuery} from '../../functions/src/lib/admin';
import {companyByCode} from '../../functions/src/office/queries';
import {stackPorts} from '../../scripts/lib/ports';
import {callerFor} from '../support/emulatorClient';
import {createTestCompany, unusedCode} from '../support/emulatorCompany';

let code, email;

beforeEach(() => {
  code = unusedCode();
  email = `${code.toLowerCase()}@test.example`;
});

function createCompany({password = '', target = ['--emulators'], ...typed}) {
  const options = {
    code,
    name: 'Haulage',
    'admin-email': email,
    'admin-name': 'Admin',
    ...typed,
  };
  return spawnSync(
    'npm',
    [
      'run',
      '--silent',
      'create-company',
      '--',
      ...target,
      ...Object.entries(options).flatMap(([name, value]) => [
        `--${name}`,
        value,
      ]),
    ],
    {
      encoding: 'utf8',
      env: {
        ...process.env,
        DDR_PORT_BASE: stackPorts().web,
        DDR_ADMIN_PASSWORD: password,
      },
    },
  );
}

async function expectRefusal(typed, message) {
  const {status, stderr} = createCompany(typed);
  expect([status, stderr]).toEqual([1, expect.stringContaining(message)]);
  expect(await readQuery(companyByCode(code))).toEqual([]);
  expect((await auth().getUsers([{email}])).users).toEqual([]);
}

test('untidy input makes a clean company, whose admin signs in with the printed password', async () => {
  const {status, stdout} = createCompany({
    code: ` ${code.toLowerCase()} `,
    name: ' Évrard & Zonen ',
    color: 'F80',
    language: ' NL',
    'admin-email': `${email.toUpperCase()} `,
  });
  expect(status).toBe(0);
  const call = await callerFor({email}, /^Password: (.+)$/m.exec(stdout)[1]);
  expect(await call('lookUpCompany', {code})).toEqual({
    name: 'Évrard & Zonen',
    brandColor: '#ff8800',
    defaultLanguage: 'nl',
  });
  const [company] = await readQuery(companyByCode(code));
  expect((await auth().getUserByEmail(email)).customClaims).toEqual({
    companyId: company.id,
    role: 'manager',
    isAdmin: true,
  });
});

test('a chosen password is used and not printed', async () => {
  const password = 'a long one of my own';
  expect(createCompany({password}).stdout).not.toContain(password);
  await expect(callerFor({email}, password)).resolves.toBeDefined();
});

test.each([
  [{code: 'a-b'}, '--code takes 4 to 12 letters and digits.'],
  [{color: 'sky'}, '--color takes a hex colour'],
  [{language: 'de'}, '--language takes nl, fr or en.'],
  [{'admin-email': 'admin'}, '--admin-email takes an email address.'],
  [{'admin-name': ' '}, '--admin-name takes 1 to 100 characters.'],
  [{password: 'short'}, 'DDR_ADMIN_PASSWORD takes 8 to 128 characters.'],
  [{target: []}, 'Usage:'],
  [{target: ['--emulators', '--name', 'Two', 'Words']}, 'Put quotes around'],
])('%j is refused and leaves nothing', (typed, message) =>
  expectRefusal(typed, message),
);

test('a code or an email that is taken is refused and leaves nothing', async () => {
  const other = await createTestCompany();
  await expectRefusal(
    {code: other.code.toLowerCase()},
    'Another company has this code.',
  );
  await expectRefusal(
    {'admin-email': other.admin.email},
    'Another account has this email address.',
  );
});
