import type { ButtonAction } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { listVetOfficesInfiniteOptions } from '@/services/api';
import { VetOfficeCard } from '../components/VetOfficeCard';
import { useRecordEditor } from '../useRecordEditor';
import { VetOfficeSheet } from './VetOfficeSheet';

export function VetOfficeList({ addAction }: { addAction?: ButtonAction }) {
  const isEditable = usePermissions().canWrite('veterinary:write');
  const query = usePagedQuery(listVetOfficesInfiniteOptions());
  const { sheetProps, startEditing } = useRecordEditor(query.data);

  return (
    <>
      <PaginatedList
        query={query}
        renderItem={(office) => (
          <VetOfficeCard office={office} onPress={isEditable ? () => startEditing(office) : undefined} />
        )}
        emptyState={
          <EmptyState
            icon="business"
            animals={['goldenDog', 'whiteRabbit']}
            title={t('medical.offices.emptyTitle')}
            message={t('medical.offices.emptyMessage')}
            action={addAction}
          />
        }
      />
      {sheetProps && <VetOfficeSheet {...sheetProps} />}
    </>
  );
}
