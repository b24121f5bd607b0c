import { createAddAction } from '@/components/shared/icon-actions';
import { PagedGroup } from '@/components/shared/PagedGroup';
import { Section } from '@/components/shared/Section';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { listProceduresInfiniteOptions } from '@/services/api';
import { NoProcedures, ProcedureRow } from '../components/ProcedureRow';
import { useRecordEditor } from '../useRecordEditor';
import { ProcedureSheet } from './ProcedureSheet';

const PAGE_SIZE = 5;

export function ProceduresSection({ animalId }: { animalId: string }) {
  const isEditable = usePermissions().canWrite('veterinary:write');
  const query = usePagedQuery(
    listProceduresInfiniteOptions({ path: { id: animalId }, query: { limit: PAGE_SIZE } }),
  );
  const { sheetProps, startCreating, startEditing } = useRecordEditor(query.data);

  return (
    <Section
      title={t('medical.procedures.title')}
      action={isEditable ? createAddAction(t('medical.procedures.add'), startCreating) : undefined}
    >
      <PagedGroup
        query={query}
        renderItem={(procedure) => (
          <ProcedureRow
            procedure={procedure}
            onPress={isEditable ? () => startEditing(procedure) : undefined}
          />
        )}
        emptyState={<NoProcedures />}
      />
      {sheetProps && <ProcedureSheet {...sheetProps} animalId={animalId} />}
    </Section>
  );
}
