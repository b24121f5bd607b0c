import { createAddAction } from '@/components/shared/icon-actions';
import { ListGroup } from '@/components/shared/ListGroup';
import { Section } from '@/components/shared/Section';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import type { VetVisitDetail } from '@/services/api';
import { NoProcedures, ProcedureRow } from '../components/ProcedureRow';
import { useRecordEditor } from '../useRecordEditor';
import { ProcedureSheet } from './ProcedureSheet';

export function VisitProceduresSection({ visit }: { visit: VetVisitDetail }) {
  const isEditable = usePermissions().canWrite('veterinary:write');
  const { sheetProps, startCreating, startEditing } = useRecordEditor(visit.procedures);

  return (
    <Section
      title={t('medical.procedures.title')}
      action={isEditable ? createAddAction(t('medical.procedures.add'), startCreating) : undefined}
    >
      {visit.procedures.length === 0 ? (
        <NoProcedures />
      ) : (
        <ListGroup>
          {visit.procedures.map((procedure) => (
            <ProcedureRow
              key={procedure.id}
              procedure={procedure}
              onPress={isEditable ? () => startEditing(procedure) : undefined}
            />
          ))}
        </ListGroup>
      )}
      {sheetProps && <ProcedureSheet {...sheetProps} animalId={visit.animal.id} visit={visit} />}
    </Section>
  );
}
