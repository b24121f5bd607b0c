import { AnimalLinkRow } from '@/components/shared/AnimalLinkRow';
import { formatQuantity } from '@/components/shared/inventory/stock-display';
import { PagedGroup } from '@/components/shared/PagedGroup';
import { Section } from '@/components/shared/Section';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { InventoryItem, LinkedMedication } from '@/services/api';

export function LinkedMedicationsSection({
  item,
  query,
}: {
  item: InventoryItem;
  query: PagedQuery<LinkedMedication>;
}) {
  const navigation = useAppNavigation();
  if (!query.data?.length) return null;

  return (
    <Section title={t('inventory.linkedMedications')}>
      <PagedGroup
        query={query}
        emptyState={null}
        renderItem={({ animal, drug, quantityPerDose, everyHours }) => (
          <AnimalLinkRow
            animal={animal}
            subtitle={joinDetails(
              drug !== item.name && drug,
              quantityPerDose !== null &&
                t('inventory.doseUse', {
                  quantity: formatQuantity(quantityPerDose, item.unit),
                  count: everyHours,
                }),
            )}
            onPress={() => navigation.push('Animal', { animalId: animal.id, tab: 'care' })}
          />
        )}
      />
    </Section>
  );
}
