import { EmptySection } from '@/components/shared/EmptySection';
import { createAddAction } from '@/components/shared/icon-actions';
import { PagedGroup } from '@/components/shared/PagedGroup';
import { Section } from '@/components/shared/Section';
import { useApiQuery } from '@/hooks/useApiQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { getAnimalOptions, listVaccinationsInfiniteOptions } from '@/services/api';
import { VaccinationRow } from '../components/VaccinationRow';
import { MEDICAL_ICONS } from '../medical-icons';
import { useRecordEditor } from '../useRecordEditor';
import { VaccinationSheet } from './VaccinationSheet';

const PAGE_SIZE = 8;

export function VaccinationsSection({ animalId }: { animalId: string }) {
  const isEditable = usePermissions().canWrite('medical:write');
  const path = { id: animalId };
  const { data: animal } = useApiQuery(getAnimalOptions({ path }));
  const query = usePagedQuery(listVaccinationsInfiniteOptions({ path, query: { limit: PAGE_SIZE } }));
  const { sheetProps, startCreating, startEditing } = useRecordEditor(query.data);

  return (
    <Section
      title={t('medical.vaccinations.title')}
      action={isEditable ? createAddAction(t('medical.vaccinations.add'), startCreating) : undefined}
    >
      <PagedGroup
        query={query}
        renderItem={(vaccination) => (
          <VaccinationRow
            vaccination={vaccination}
            onPress={isEditable ? () => startEditing(vaccination) : undefined}
          />
        )}
        emptyState={
          <EmptySection
            {...MEDICAL_ICONS.vaccination}
            title={t('medical.vaccinations.emptyTitle')}
            message={t('medical.vaccinations.emptyMessage')}
          />
        }
      />
      {sheetProps && animal && <VaccinationSheet {...sheetProps} animal={animal} />}
    </Section>
  );
}
