import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { ChipsField } from '@/components/shared/fields/ChipsField';
import { DateField } from '@/components/shared/fields/DateField';
import { MoneyField } from '@/components/shared/fields/MoneyField';
import { TextField } from '@/components/shared/fields/TextField';
import { FormSheet } from '@/components/shared/FormSheet';
import { Grid } from '@/components/shared/Grid';
import { RemoveRecordButton } from '@/components/shared/RemoveRecordButton';
import { useSession } from '@/context/SessionContext';
import { useFormat } from '@/hooks/useFormat';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { requiredTextSchema, textSchema } from '@/lib/form-schemas';
import { toOptions } from '@/lib/options';
import {
  archiveProcedureMutation,
  createProcedureMutation,
  updateProcedureMutation,
  type Procedure,
  type ProcedureKind,
  type VetVisit,
} from '@/services/api';
import { costSchema, toCostInput } from '../cost-schema';
import type { Editable, EditorSheetProps } from '../useRecordEditor';

const procedureFormSchema = z.object({
  kind: z.custom<ProcedureKind>(),
  name: requiredTextSchema,
  date: requiredTextSchema,
  costCents: costSchema,
  performedBy: textSchema,
  notes: textSchema,
});

function toFormValues({ kind, name, date, costCents, performedBy, notes }: Editable<Procedure>) {
  return { kind, name, date, costCents: toCostInput(costCents), performedBy, notes };
}

interface ProcedureSheetProps extends EditorSheetProps<Procedure> {
  animalId: string;
  /** The visit that a new procedure belongs to. */
  visit?: VetVisit;
}

export function ProcedureSheet({ animalId, visit, record, onClose }: ProcedureSheetProps) {
  const { user } = useSession();
  const today = useFormat().getToday();
  const draft: Editable<Procedure> = {
    updatedAt: '',
    vetVisitId: visit?.id ?? null,
    kind: 'procedure',
    name: '',
    date: visit?.date ?? today,
    costCents: 0,
    performedBy: visit?.vetOffice?.name ?? user.name,
    notes: '',
  };
  const form = useRecordForm(procedureFormSchema, record ?? draft, toFormValues);
  const kind = useWatch({ control: form.control, name: 'kind' });
  const creation = useSave(createProcedureMutation(), {
    form,
    successMessage: ({ name }) => t('medical.procedures.recorded', { name }),
    onSuccess: onClose,
  });
  const update = useSave(updateProcedureMutation(), {
    form,
    successMessage: t('common.saved'),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={t(record ? 'medical.procedures.edit' : 'medical.procedures.add')}
      form={form}
      isSaving={creation.isSaving || update.isSaving}
      onSubmit={form.handleSubmit((values) =>
        record
          ? update.save({ path: { id: record.id }, body: form.getChanges(values) })
          : creation.save({ path: { id: animalId }, body: { ...values, vetVisitId: draft.vetVisitId } }),
      )}
      onClose={onClose}
    >
      <ChipsField
        control={form.control}
        name="kind"
        label={t('medical.procedures.kindLabel')}
        hint={kind === 'sterilisation' ? t('medical.procedures.sterilisationHint') : undefined}
        options={toOptions(t('medical.procedures.kind', { returnObjects: true }))}
      />
      <TextField control={form.control} name="name" label={t('medical.procedures.name')} />
      <Grid columnCount={2}>
        <DateField control={form.control} name="date" label={t('common.date')} maxDate={today} />
        <MoneyField control={form.control} name="costCents" label={t('medical.procedures.cost')} />
      </Grid>
      <TextField
        control={form.control}
        name="performedBy"
        kind="name"
        label={t('medical.procedures.performedBy')}
      />
      <TextField control={form.control} name="notes" label={t('medical.procedures.notes')} multiline />
      {record && (
        <RemoveRecordButton
          label={t('medical.procedures.remove')}
          mutation={archiveProcedureMutation()}
          recordId={record.id}
          successMessage={t('medical.procedures.removed')}
          onSuccess={onClose}
        />
      )}
    </FormSheet>
  );
}
