import type { RecordLink } from '@/services/api';
import { useAppNavigation } from './useAppNavigation';

/** Returns the function that opens the screen which a notification, a search result or a linked record names. */
export function useOpenRecord(): (link: RecordLink) => void {
  const navigation = useAppNavigation();

  return function openRecord(link) {
    const id = link.id ?? '';
    const openers: Record<RecordLink['type'], () => void> = {
      animal: () => navigation.navigate('Animal', { animalId: id }),
      person: () => navigation.navigate('Person', { personId: id }),
      task: () =>
        id ? navigation.navigate('Task', { taskId: id }) : navigation.popTo('Tabs', { screen: 'Tasks' }),
      outcome: () => navigation.navigate('Outcome', { outcomeId: id }),
      event: () => navigation.navigate('Event', { eventId: id }),
      vet_visit: () => navigation.navigate('VetVisit', { vetVisitId: id }),
      lost_report: () => navigation.navigate('LostReport', { lostReportId: id }),
      inventory_item: () => navigation.navigate('InventoryItem', { itemId: id }),
      invoice: () => navigation.navigate('Invoice', { invoiceId: id }),
      donation: () => navigation.navigate('Donation', { donationId: id }),
      case: () => navigation.navigate('Case', { caseId: id }),
      call: () => navigation.navigate('Call', { callId: id }),
      rounds: () => navigation.navigate('Rounds', { filter: 'doses' }),
      medical_due: () => navigation.navigate('Medical'),
      listing_feeds: () => navigation.navigate('ListingFeeds'),
      message_log: () => navigation.navigate('MessageLog'),
      medication: () => navigation.navigate('Medication', { medicationId: id }),
      euthanasia_record: () => navigation.navigate('EuthanasiaRecord', { recordId: id }),
      drug_bottle: () => navigation.navigate('DrugBottle', { bottleId: id }),
      folder: () => navigation.navigate('Folder', { folderId: id }),
      import: () => navigation.navigate('ImportDetail', { importId: id }),
      user: () => navigation.navigate('User', { userId: id }),
      expenses: () => navigation.navigate('Accounting', { tab: 'expenses' }),
      mileage: () => navigation.navigate('Officer', { tab: 'mileage' }),
      kennels: () => navigation.popTo('Tabs', { screen: 'Kennels' }),
      workflow: () => navigation.navigate('WorkflowSetup'),
      contract_templates: () => navigation.navigate('ContractTemplates'),
      medical_protocols: () => navigation.navigate('MedicalProtocols'),
      organisation: () => navigation.navigate('OrganisationSettings'),
      subscription: () => navigation.navigate('Subscription'),
    };
    openers[link.type]();
  };
}
