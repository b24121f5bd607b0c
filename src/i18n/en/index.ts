import { accounting } from './accounting';
import { admin } from './admin';
import { animals } from './animals';
import { auth } from './auth';
import { backups } from './backups';
import { calendar } from './calendar';
import { camera } from './camera';
import { care } from './care';
import { common } from './common';
import { contractTemplates } from './contract-templates';
import { dateRange } from './date-range';
import { donations } from './donations';
import { expenses } from './expenses';
import { feeds } from './feeds';
import { files } from './files';
import { holds } from './holds';
import { home } from './home';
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
import { navigation } from './navigation';
import { outcomes } from './outcomes';
import { people } from './people';
import { profile } from './profile';
import { reminders } from './reminders';
import { rounds } from './rounds';
import { scanner } from './scanner';
import { search } from './search';
import { signing } from './signing';
import { subscription } from './subscription';
import { tasks } from './tasks';
import { users } from './users';
import { workflow } from './workflow';

export const en = {
  accounting,
  admin,
  animals,
  auth,
  backups,
  calendar,
  camera,
  care,
  common,
  contractTemplates,
  dateRange,
  donations,
  expenses,
  feeds,
  files,
  holds,
  home,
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
  navigation,
  outcomes,
  people,
  profile,
  reminders,
  rounds,
  scanner,
  search,
  signing,
  subscription,
  tasks,
  users,
  workflow,
};
