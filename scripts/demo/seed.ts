import dayjs from 'dayjs';
import {commitWrites, db, readQuery} from '../../functions/src/lib/admin';
import {
  createAccount,
  createCompany,
} from '../../functions/src/office/provision';
import {companyByCode} from '../../functions/src/office/queries';
import {insert} from '../../src/domain/changes/writes';
import {
  isActiveDriver,
  type Company,
  type User,
} from '../../src/domain/company/records';
import {
  floorToMinute,
  HOUR,
  localDateOf,
  MINUTE,
} from '../../src/domain/day/dates';
import type {Instant} from '../../src/domain/records/base';
import {demoProject} from '../../src/shared/config/demoProject';
import {DEFAULT_BRAND_COLOR} from '../../src/shared/theme/palette';
import {seedChat} from './chats';
import {directoryWrites, LAST_ODOMETER} from './directory';
import {ordersFor} from './orders';
import {SHIFT_KM, shiftWrites, type Shift} from './shifts';

const {accounts, companyCode, password} = demoProject;

/** Drivers who are on the road already, beside the accounts that the sign-in screen offers. */
const colleagues = ['Three', 'Four', 'Five', 'Six', 'Seven'].map(
  (number, index) => ({
    name: `Driver ${number}`,
    email: `driver${index + 3}@demo.example`,
  }),
);

/** Finds a user by the part of the email before the @. */
type Staff = (login: string) => User;

/** Each company code has a mail domain of its own. */
const emailAt = ({code}: Company, email: string): string =>
  email.replace(/@\w+/, `@${code.toLowerCase()}`);

async function hireStaff(company: Company): Promise<Staff> {
  const users = await Promise.all(
    [...accounts, ...colleagues].map(({name, email}) =>
      createAccount({
        companyId: company.id,
        email: emailAt(company, email),
        password,
        displayName: name,
        role: email.startsWith('driver') ? 'driver' : 'manager',
        isAdmin: email.startsWith('admin'),
      }),
    ),
  );
  return login =>
    users.find(({email}) => email.startsWith(`${login}@`)) as User;
}

function shiftsUntil(now: Instant, staff: Staff): Shift[] {
  type Start = Omit<Shift, 'upTo'>;
  const today = (number: number, minutesAgo: number): Start => ({
    driver: staff(`driver${number}`),
    round: number - 1,
    startedAt: now - minutesAgo * MINUTE,
    startOdometer: LAST_ODOMETER,
  });
  const past = (number: number, daysAgo: number): Shift => ({
    ...today(number, 0),
    // Just after midnight, the running shifts are yesterday's.
    startedAt: +dayjs(now - 3 * HOUR)
      .subtract(daysAgo, 'day')
      .hour(6)
      .minute(number * 7),
    startOdometer: LAST_ODOMETER - daysAgo * SHIFT_KM,
    upTo: 'submit',
  });
  const reviewedBy = staff('planner1').id;
  const approved = {
    status: 'approved',
    reviewComment: null,
    reviewedBy,
  } as const;
  const reviewComment = 'Please add the consignment note of your first stop.';
  return [
    {...today(3, 135), upTo: 'unloading'},
    {...today(4, 170), upTo: 'driving'},
    {...today(5, 155), upTo: 'break', forgetful: true},
    {...today(6, 150), upTo: 'traffic'},
    {...today(7, 480), upTo: 'submit', startOdometer: LAST_ODOMETER - SHIFT_KM},
    {...past(3, 1), forgetful: true},
    {
      ...past(4, 1),
      forgetful: true,
      review: {status: 'returned', reviewComment, reviewedBy},
    },
    {...past(5, 1), review: approved},
    {...past(3, 2), review: approved},
  ];
}

async function seedChats(now: Instant, staff: Staff): Promise<void> {
  const managers = ['planner1', 'planner2', 'admin'].map(staff);
  await seedChat(staff('driver3'), managers, now - 70 * MINUTE, [
    [staff('driver3'), 'They have 27 pallets for me, the order says 26.'],
    [staff('planner2'), 'Take all 27 and note it on the CMR.'],
    [staff('driver3'), 'Will do.'],
  ]);
  await seedChat(staff('driver6'), managers, now - 6 * MINUTE, [
    [staff('driver6'), 'Standing still on the E40. I will be 30 minutes late.'],
    [staff('planner1'), 'Thanks, I will let the customer know.'],
  ]);
}

async function seedCompany(now: Instant, code: string): Promise<Company> {
  const company = await createCompany({
    code,
    name: 'Demo Transport',
    brandColor: DEFAULT_BRAND_COLOR,
    defaultLanguage: 'en',
  });
  const staff = await hireStaff(company);
  const directory = directoryWrites(staff('driver3'), now);
  await commitWrites([
    ...directory,
    ...shiftsUntil(now, staff).flatMap(shift => shiftWrites(shift, directory)),
  ]);
  await seedChats(now, staff);
  return company;
}

/** Each date is planned once, so that what a planner changed or deleted stays so. */
async function planTodayAndTomorrow(
  company: Company,
  now: Instant,
): Promise<void> {
  const where = [['companyId', '==', company.id]] as const;
  const [users, places] = await Promise.all([
    readQuery({table: 'users', where}),
    readQuery({table: 'places', where}),
  ]);
  for (const days of [0, 1]) {
    const date = localDateOf(+dayjs(now).add(days, 'day'));
    const mark = db().doc(`demoDates/${company.id}_${date}`);
    if ((await mark.get()).exists) continue;
    const planned = await readQuery({
      table: 'orders',
      where: [...where, ['date', '==', date]],
    });
    const orders = accounts.flatMap(({email}, round) => {
      const user = users.find(each => each.email === emailAt(company, email));
      return user &&
        isActiveDriver(user) &&
        !planned.some(({driverId}) => driverId === user.id)
        ? ordersFor(user, date, places, round)
        : [];
    });
    await commitWrites(orders.map(order => insert('orders', order)));
    await mark.set({});
  }
}

/** Makes the demo company unless it was saved, and gives the offered drivers orders. */
export async function seedDemo(
  now: Instant,
  code = companyCode,
): Promise<Company> {
  const [saved] = await readQuery(companyByCode(code));
  const company = saved ?? (await seedCompany(floorToMinute(now), code));
  await planTodayAndTomorrow(company, now);
  return company;
}
