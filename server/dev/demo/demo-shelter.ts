import { createRequestContext, type Dependencies, type RequestContext } from '../../src/context.ts';
import { addDays, getNow, toInstant, toLocalDate } from '../../src/lib/dates.ts';
import {
  getOrganisation,
  updateOrganisation,
} from '../../src/modules/organisations/organisations.service.ts';
import { createOrganisation } from '../../src/modules/signup/signup.service.ts';
import { updateUser } from '../../src/modules/team/team.service.ts';
import { hashPassword } from '../../src/modules/users/passwords.ts';
import { createUser, findUserByEmail } from '../../src/modules/users/users.service.ts';
import { ROLES, type Role } from '../../src/modules/users/users.tables.ts';
import { createAdjustableClock } from '../fakes/adjustable-clock.ts';
import { createRandom, type Random } from '../random.ts';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './demo-accounts.ts';

export interface DemoShelter {
  random: Random;
  /** Returns today's date plus `dayOffset`. */
  getDate(dayOffset: number): string;
  /** Returns the context of the user with `role`, its clock stopped at `time` (HH:mm) `daysAgo`, or now if that is earlier. */
  getContext(role: Role, when?: { daysAgo: number; time?: string }): RequestContext;
}

/** Creates the demo organisation, in this computer's timezone, with one user per role. */
export async function createDemoShelter(dependencies: Dependencies): Promise<DemoShelter> {
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  const { timeZone: timezone } = Intl.DateTimeFormat().resolvedOptions();
  const context = createOrganisation(
    dependencies,
    { ...DEMO_ACCOUNTS.admin, organisationName: 'Willow Creek Animal Shelter', timezone },
    passwordHash,
  );
  updateOrganisation(context, {
    updatedAt: context.organisation.updatedAt,
    address: '410 Orchard Lane\nWillow Creek, CA 95573',
    phone: '(707) 555-0100',
    email: 'hello@demo.example',
    weightUnit: 'kg',
    taxId: '00-1234567',
    taxRatePercent: 7.25,
    taxStatusStatement: 'Willow Creek Animal Shelter is a 501(c)(3) charitable organisation.',
    strayHoldDays: 5,
  });
  updateUser(context, context.userId, {
    updatedAt: context.user.updatedAt,
    phone: DEMO_ACCOUNTS.admin.phone,
  });
  for (const role of ROLES) {
    if (role !== 'admin') createUser(context, { ...DEMO_ACCOUNTS[role], role }, passwordHash);
  }

  const now = getNow(context);
  // Read once, so that a seed that runs past midnight dates nothing after `now`.
  const today = toLocalDate(now, timezone);
  const getDate = (dayOffset: number) => addDays(today, dayOffset);
  return {
    random: createRandom(1),
    getDate,
    getContext(role, when) {
      const user = findUserByEmail(dependencies, DEMO_ACCOUNTS[role].email);
      if (!user) throw new Error(`No demo user has role ${role}`);
      const instant = when ? toInstant(getDate(-when.daysAgo), when.time ?? '10:00', timezone) : now;
      const clock = createAdjustableClock(instant < now ? instant : now);
      return createRequestContext(
        { ...dependencies, clock },
        { user, organisation: getOrganisation(dependencies, user.orgId) },
      );
    },
  };
}
