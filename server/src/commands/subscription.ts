import { z } from 'zod';
import { parseStorageConfig } from '../config.ts';
import { openDatabase } from '../db/connection.ts';
import { setPlanStatus } from '../integrations/billing.ts';
import { getDataPaths } from '../lib/data-paths.ts';
import { organisations, PLAN_STATUSES } from '../modules/organisations/organisations.tables.ts';

// Lists the organisations' subscriptions and, given an organisation id and a status, first sets that status.

const argumentsSchema = z.union([z.tuple([]), z.tuple([z.uuid(), z.enum(PLAN_STATUSES)])]);

const { data: commandArguments } = argumentsSchema.safeParse(process.argv.slice(2));
if (!commandArguments) {
  console.error(`Usage: npm run subscription -- [<organisation id> <${PLAN_STATUSES.join('|')}>]`);
  process.exit(1);
}

const db = openDatabase(getDataPaths(parseStorageConfig(process.env).DATA_DIRECTORY).databasePath);
const [orgId, newStatus] = commandArguments;
if (orgId && newStatus && !setPlanStatus(db, orgId, newStatus, new Date().toISOString())) {
  console.error(`No organisation has id ${orgId}`);
  process.exit(1);
}

const { id, name, plan, planStatus, pastDueSince } = organisations;
console.table(
  db.select({ id, name, plan, planStatus, pastDueSince }).from(organisations).orderBy(name).all(),
);
