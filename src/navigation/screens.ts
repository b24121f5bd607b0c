import { accountingScreens, type AccountingRoutes } from '@/screens/accounting/routes';
import { adminScreens, type AdminRoutes } from '@/screens/admin/routes';
import { animalScreens, type AnimalRoutes } from '@/screens/animals/routes';
import { authScreens, type AuthRoutes } from '@/screens/auth/routes';
import { backupsScreens, type BackupsRoutes } from '@/screens/backups/routes';
import { calendarScreens, type CalendarRoutes } from '@/screens/calendar/routes';
import { careScreens, type CareRoutes } from '@/screens/care/routes';
import { contractTemplateScreens, type ContractTemplateRoutes } from '@/screens/contract-templates/routes';
import { endOfLifeScreens, type EndOfLifeRoutes } from '@/screens/end-of-life/routes';
import { exportsScreens, type ExportsRoutes } from '@/screens/exports/routes';
import { feedsScreens, type FeedsRoutes } from '@/screens/feeds/routes';
import { fileScreens, type FileRoutes } from '@/screens/files/routes';
import { homeScreens, type HomeRoutes } from '@/screens/home/routes';
import { importsScreens, type ImportsRoutes } from '@/screens/imports/routes';
import { intakeScreens, type IntakeRoutes } from '@/screens/intake/routes';
import { inventoryScreens, type InventoryRoutes } from '@/screens/inventory/routes';
import { kennelScreens, type KennelRoutes } from '@/screens/kennels/routes';
import { licenceScreens, type LicenceRoutes } from '@/screens/licences/routes';
import { lostReportScreens, type LostReportRoutes } from '@/screens/lost-reports/routes';
import { medicalScreens, type MedicalRoutes } from '@/screens/medical/routes';
import { messagesScreens, type MessagesRoutes } from '@/screens/messages/routes';
import { notificationScreens, type NotificationRoutes } from '@/screens/notifications/routes';
import { officerScreens, type OfficerRoutes } from '@/screens/officer/routes';
import { outcomeScreens, type OutcomeRoutes } from '@/screens/outcomes/routes';
import { peopleScreens, type PeopleRoutes } from '@/screens/people/routes';
import { profileScreens, type ProfileRoutes } from '@/screens/profile/routes';
import { reportsScreens, type ReportsRoutes } from '@/screens/reports/routes';
import { roundsScreens, type RoundsRoutes } from '@/screens/rounds/routes';
import { scannerScreens, type ScannerRoutes } from '@/screens/scanner/routes';
import { searchScreens, type SearchRoutes } from '@/screens/search/routes';
import { taskScreens, type TaskRoutes } from '@/screens/tasks/routes';
import { trainingScreens, type TrainingRoutes } from '@/screens/training/routes';
import { userScreens, type UserRoutes } from '@/screens/users/routes';
import type { ScreenDefinitions } from './screen-definition';

export type AppRoutes = AccountingRoutes &
  AdminRoutes &
  AnimalRoutes &
  AuthRoutes &
  BackupsRoutes &
  CalendarRoutes &
  CareRoutes &
  ContractTemplateRoutes &
  EndOfLifeRoutes &
  ExportsRoutes &
  FeedsRoutes &
  FileRoutes &
  HomeRoutes &
  ImportsRoutes &
  IntakeRoutes &
  InventoryRoutes &
  KennelRoutes &
  LicenceRoutes &
  LostReportRoutes &
  MedicalRoutes &
  MessagesRoutes &
  NotificationRoutes &
  OfficerRoutes &
  OutcomeRoutes &
  PeopleRoutes &
  ProfileRoutes &
  ReportsRoutes &
  RoundsRoutes &
  ScannerRoutes &
  SearchRoutes &
  TaskRoutes &
  TrainingRoutes &
  UserRoutes;

export const screens: ScreenDefinitions<AppRoutes> = {
  ...accountingScreens,
  ...adminScreens,
  ...animalScreens,
  ...authScreens,
  ...backupsScreens,
  ...calendarScreens,
  ...careScreens,
  ...contractTemplateScreens,
  ...endOfLifeScreens,
  ...exportsScreens,
  ...feedsScreens,
  ...fileScreens,
  ...homeScreens,
  ...importsScreens,
  ...intakeScreens,
  ...inventoryScreens,
  ...kennelScreens,
  ...licenceScreens,
  ...lostReportScreens,
  ...medicalScreens,
  ...messagesScreens,
  ...notificationScreens,
  ...officerScreens,
  ...outcomeScreens,
  ...peopleScreens,
  ...profileScreens,
  ...reportsScreens,
  ...roundsScreens,
  ...scannerScreens,
  ...searchScreens,
  ...taskScreens,
  ...trainingScreens,
  ...userScreens,
};
