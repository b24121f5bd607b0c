import type { z } from 'zod';
import { TextField } from '@/components/shared/fields/TextField';
import { FormSheet } from '@/components/shared/FormSheet';
import { Grid } from '@/components/shared/Grid';
import { useAppForm } from '@/hooks/useAppForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { createKennelBatchMutation } from '@/services/api';
import { KennelSpeciesField, WardField } from '../components/KennelFields';
import { newKennelsFormSchema } from '../kennel-forms';

export function NewKennelsSheet({ wardNames, onClose }: { wardNames: string[]; onClose: () => void }) {
  const form = useAppForm(newKennelsFormSchema, {
    ward: '',
    kennelCount: '',
    codePrefix: '',
    capacity: '1',
    species: null,
  });
  const { save, isSaving } = useSave(createKennelBatchMutation(), {
    form,
    successMessage: (_, { body }) => t('kennels.setup.added', { count: body.kennelCount }),
    onSuccess: onClose,
  });

  function saveKennels({ codePrefix, ...fields }: z.output<typeof newKennelsFormSchema>) {
    return save({ body: { ...fields, codePrefix: codePrefix || undefined } });
  }

  return (
    <FormSheet
      title={t('kennels.setup.addKennels')}
      form={form}
      submitLabel={t('common.add')}
      isSaving={isSaving}
      onSubmit={form.handleSubmit(saveKennels)}
      onClose={onClose}
    >
      <Grid columnCount={2}>
        <TextField
          control={form.control}
          name="kennelCount"
          label={t('kennels.setup.count')}
          kind="integer"
        />
        <TextField
          control={form.control}
          name="capacity"
          label={t('kennels.setup.capacity')}
          kind="integer"
        />
      </Grid>
      <WardField control={form.control} name="ward" wardNames={wardNames} />
      <TextField
        control={form.control}
        name="codePrefix"
        label={t('kennels.setup.codePrefix')}
        hint={t('kennels.setup.codePrefixHint')}
        kind="code"
      />
      <KennelSpeciesField control={form.control} name="species" />
    </FormSheet>
  );
}
