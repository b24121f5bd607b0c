import { PagedGroup } from '@/components/shared/PagedGroup';
import { Section } from '@/components/shared/Section';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { listCasesInfiniteOptions } from '@/services/api';
import { CaseRow } from '../components/CaseRow';

/** The cases that the animal is linked to. Renders nothing when there are none. */
export function AnimalCasesSection({ animalId }: { animalId: string }) {
  const navigation = useAppNavigation();
  const query = usePagedQuery(listCasesInfiniteOptions({ query: { animalId } }));
  if (!query.data?.length) return null;
  return (
    <Section title={t('officer.title')}>
      <PagedGroup
        query={query}
        renderItem={(officerCase) => (
          <CaseRow
            officerCase={officerCase}
            onPress={() => navigation.push('Case', { caseId: officerCase.id })}
          />
        )}
        emptyState={null}
      />
    </Section>
  );
}
