import {randomBytes} from 'node:crypto';
import {parseArgs} from 'node:util';
import {ValidationError} from 'yup';
import {foundCompany} from '../functions/src/office/provision';
import {MIN_PASSWORD_LENGTH} from '../src/domain/company/entry';
import {Refusal} from '../src/domain/company/reasons';
import type {Language} from '../src/domain/records/base';
import {DEFAULT_BRAND_COLOR} from '../src/shared/theme/palette';
import {aimAdminAtEmulators} from './lib/emulatorAccess';
import {DEMO_PORT_BASE, HOST, stackPorts} from './lib/ports';
import {runScript} from './lib/script';

const USAGE = `Usage: npm run create-company -- (--emulators | --project ID) --code CODE --name NAME
  --admin-email EMAIL --admin-name NAME [--language nl|fr|en] [--color HEX]
The admin's password is DDR_ADMIN_PASSWORD, or else a new one that is printed once.`;

/** By the field that is wrong, or the reason for the refusal. */
const problems: Record<string, string> = {
  code: '--code takes 4 to 12 letters and digits.',
  name: '--name takes 1 to 100 characters.',
  brandColor: '--color takes a hex colour such as 0b5cad.',
  defaultLanguage: '--language takes nl, fr or en.',
  email: '--admin-email takes an email address.',
  displayName: '--admin-name takes 1 to 100 characters.',
  password: `DDR_ADMIN_PASSWORD takes ${MIN_PASSWORD_LENGTH} to 128 characters.`,
  alreadyExists: 'Another company has this code.',
  emailTaken: 'Another account has this email address.',
};

function explain(error: Error): never {
  const cause =
    error instanceof Refusal
      ? error.reason
      : error instanceof ValidationError && error.path;
  throw new Error((cause && problems[cause]) || error.message);
}

async function aimAtDemo(): Promise<void> {
  const ports = stackPorts(DEMO_PORT_BASE);
  await fetch(`http://${HOST}:${ports.hub}`).catch(() => {
    throw new Error(
      'The emulators are not running. Start them with `npm run demo`.',
    );
  });
  aimAdminAtEmulators(ports);
}

runScript(async () => {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      help: {type: 'boolean'},
      emulators: {type: 'boolean', default: false},
      project: {type: 'string'},
      code: {type: 'string', default: ''},
      name: {type: 'string', default: ''},
      'admin-email': {type: 'string', default: ''},
      'admin-name': {type: 'string', default: ''},
      language: {type: 'string', default: 'en'},
      color: {type: 'string', default: DEFAULT_BRAND_COLOR},
    },
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length > 0)
    throw new Error(
      `"${positionals[0]}" belongs to no option. Put quotes around a name with spaces.\n${USAGE}`,
    );
  if (values.emulators === Boolean(values.project)) throw new Error(USAGE);
  if (values.emulators) await aimAtDemo();
  else
    process.env.FIREBASE_CONFIG = JSON.stringify({projectId: values.project});

  const chosenPassword = process.env.DDR_ADMIN_PASSWORD;
  const password = chosenPassword || randomBytes(12).toString('base64url');
  const {company, admin} = await foundCompany(
    {
      code: values.code,
      name: values.name,
      brandColor: values.color,
      defaultLanguage: values.language.trim().toLowerCase() as Language,
    },
    {email: values['admin-email'], displayName: values['admin-name'], password},
  ).catch(explain);
  console.log(
    `Created ${company.name} with code ${company.code}. Its admin signs in as ${admin.email}.`,
  );
  if (!chosenPassword) console.log(`Password: ${password}`);
});
