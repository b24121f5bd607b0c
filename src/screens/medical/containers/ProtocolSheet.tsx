import { SelectField } from '@/components/shared/fields/SelectField';
import { TextField } from '@/components/shared/fields/TextField';
import { FormSheet } from '@/components/shared/FormSheet';
import { Grid } from '@/components/shared/Grid';
import { RemoveRecordButton } from '@/components/shared/RemoveRecordButton';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import {
  archiveMedicalProtocolMutation,
  createMedicalProtocolMutation,
  updateMedicalProtocolMutation,
  type MedicalProtocol,
} from '@/services/api';
import { DRAFT_PROTOCOL, protocolFormSchema, toProtocolFormValues } from '../protocol-form';
import type { EditorSheetProps } from '../useRecordEditor';

export function ProtocolSheet({ record, onClose }: EditorSheetProps<MedicalProtocol>) {
  const form = useRecordForm(protocolFormSchema, record ?? DRAFT_PROTOCOL, toProtocolFormValues);
  const creation = useSave(createMedicalProtocolMutation(), {
    form,
    successMessage: t('medical.protocols.added'),
    onSuccess: onClose,
  });
  const update = useSave(updateMedicalProtocolMutation(), {
    form,
    successMessage: t('common.saved'),
    onSuccess: onClose,
  });
  const { control } = form;
  const weekFieldProps = { control, kind: 'integer', unit: t('medical.protocols.weeks') } as const;
  const dayFieldProps = { control, kind: 'integer', unit: t('medical.protocols.days') } as const;

  return (
    <FormSheet
      title={t(record ? 'medical.protocols.edit' : 'medical.protocols.add')}
      form={form}
      isSaving={creation.isSaving || update.isSaving}
      onSubmit={form.handleSubmit((values) =>
        record
          ? update.save({ path: { id: record.id }, body: form.getChanges(values) })
          : creation.save({ body: values }),
      )}
      onClose={onClose}
    >
      <TextField control={control} name="product" kind="name" label={t('medical.vaccinations.product')} />
      <Grid columnCount={2}>
        <SelectField
          control={control}
          name="species"
          label={t('medical.protocols.species')}
          options={toOptions(t('labels.species', { returnObjects: true }))}
        />
        <TextField {...weekFieldProps} name="minimumAgeWeeks" label={t('medical.protocols.minimumAge')} />
      </Grid>
      <Grid columnCount={2}>
        <TextField
          control={control}
          name="seriesCount"
          kind="integer"
          unit={t('medical.protocols.times')}
          label={t('medical.protocols.seriesCount')}
        />
        <TextField
          {...dayFieldProps}
          name="seriesIntervalDays"
          label={t('medical.protocols.seriesInterval')}
        />
      </Grid>
      <TextField
        {...weekFieldProps}
        name="seriesEndAgeWeeks"
        label={t('medical.protocols.seriesEndAge')}
        hint={t('medical.protocols.seriesEndAgeHint')}
      />
      <TextField
        {...dayFieldProps}
        name="boosterIntervalDays"
        label={t('medical.protocols.boosterInterval')}
      />
      <TextField control={control} name="notes" label={t('common.notes')} multiline />
      {record && (
        <RemoveRecordButton
          label={t('medical.protocols.remove')}
          mutation={archiveMedicalProtocolMutation()}
          recordId={record.id}
          message={t('medical.protocols.removeMessage')}
          successMessage={t('medical.protocols.removed')}
          onSuccess={onClose}
        />
      )}
    </FormSheet>
  );
}
