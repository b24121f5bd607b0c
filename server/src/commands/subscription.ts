import { z } from 'zod';
import { parseStorageConfig } from '../config.ts';
import { setPlanStatus } from '../integrations/billing.ts';
import { organisations, PLAN_STATUSES } from '../modules/organisations/organisations.tables.ts';
import { openExistingDatabase } from './existing-database.ts';
import { runCommand } from './run-command.ts';

// Lists the organisations' subscriptions and, given an organisation id and a status, first sets that status.

const argumentsSchema = z.union([z.tuple([]), z.tuple([z.uuid(), z.enum(PLAN_STATUSES)])]);

await runCommand(async () => {
  const { data: commandArguments } = argumentsSchema.safeParse(process.argv.slice(2));
  if (!commandArguments) {
    throw new Error(`Usage: npm run subscription -- [<organisation id> <${PLAN_STATUSES.join('|')}>]`);
  }

  const db = openExistingDatabase(parseStorageConfig(process.env).DATA_DIRECTORY);
  const [orgId, newStatus] = commandArguments;
  if (orgId && newStatus && !setPlanStatus(db, orgId, newStatus, new Date().toISOString())) {
    throw new Error(`No organisation has id ${orgId}`);
  }

  const { id, name, plan, planStatus, pastDueSince } = organisations;
  console.table(
    db.select({ id, name, plan, planStatus, pastDueSince }).from(organisations).orderBy(name).all(),
  );
  db.$client.close();
});
