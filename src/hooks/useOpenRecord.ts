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
    };
    openers[link.type]();
  };
}
