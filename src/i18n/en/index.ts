import { accounting } from './accounting';
import { admin } from './admin';
import { animals } from './animals';
import { auth } from './auth';
import { backups } from './backups';
import { calendar } from './calendar';
import { calls } from './calls';
import { camera } from './camera';
import { care } from './care';
import { cases } from './cases';
import { common } from './common';
import { contractTemplates } from './contract-templates';
import { dataExport } from './data-export';
import { dateRange } from './date-range';
import { donations } from './donations';
import { endOfLife } from './end-of-life';
import { expenses } from './expenses';
import { feeds } from './feeds';
import { files } from './files';
import { holds } from './holds';
import { home } from './home';
import { imports } from './imports';
import { inbox } from './inbox';
import { intake } from './intake';
import { inventory } from './inventory';
import { invoices } from './invoices';
import { kennels } from './kennels';
import { labels } from './labels';
import { licences } from './licences';
import { lostReports } from './lost-reports';
import { medical } from './medical';
import { medications } from './medications';
import { messages } from './messages';
import { mileage } from './mileage';
import { navigation } from './navigation';
import { officer } from './officer';
import { outcomes } from './outcomes';
import { people } from './people';
import { profile } from './profile';
import { reminders } from './reminders';
import { reports } from './reports';
import { rounds } from './rounds';
import { scanner } from './scanner';
import { search } from './search';
import { signing } from './signing';
import { subscription } from './subscription';
import { tasks } from './tasks';
import { training } from './training';
import { users } from './users';
import { workflow } from './workflow';

export const en = {
  accounting,
  admin,
  animals,
  auth,
  backups,
  calendar,
  calls,
  camera,
  care,
  cases,
  common,
  contractTemplates,
  dataExport,
  dateRange,
  donations,
  endOfLife,
  expenses,
  feeds,
  files,
  holds,
  home,
  imports,
  inbox,
  intake,
  inventory,
  invoices,
  kennels,
  labels,
  licences,
  lostReports,
  medical,
  medications,
  messages,
  mileage,
  navigation,
  officer,
  outcomes,
  people,
  profile,
  reminders,
  reports,
  rounds,
  scanner,
  search,
  signing,
  subscription,
  tasks,
  training,
  users,
  workflow,
};
