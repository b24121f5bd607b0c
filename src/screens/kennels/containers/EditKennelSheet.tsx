import { Button } from '@/components/shared/Button';
import { TextField } from '@/components/shared/fields/TextField';
import { FormSheet } from '@/components/shared/FormSheet';
import { Grid } from '@/components/shared/Grid';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { Sheet } from '@/components/shared/Sheet';
import { ListSkeleton } from '@/components/shared/Skeleton';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import {
  archiveKennelMutation,
  getKennelOptions,
  updateKennelMutation,
  type BoardKennel,
  type Kennel,
} from '@/services/api';
import { KennelSpeciesField, WardField } from '../components/KennelFields';
import { kennelFormSchema, toKennelFormValues } from '../kennel-forms';

interface EditKennelProps<KennelRecord> {
  kennel: KennelRecord;
  wardNames: string[];
  onClose: () => void;
}

function EditKennelForm({ kennel, wardNames, onClose }: EditKennelProps<Kennel>) {
  const { id, code } = kennel;
  const form = useRecordForm(kennelFormSchema, kennel, toKennelFormValues);
  const update = useSave(updateKennelMutation(), {
    form,
    successMessage: t('common.saved'),
    onSuccess: onClose,
  });
  const removal = useSave(archiveKennelMutation(), {
    confirmation: {
      title: t('kennels.setup.removeTitle', { code }),
      message: t('kennels.setup.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    },
    successMessage: t('kennels.setup.removed', { code }),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t('kennels.kennelTitle', { code })}
      form={form}
      isSaving={update.isSaving}
      onSubmit={form.handleSubmit((values) => update.save({ path: { id }, body: form.getChanges(values) }))}
      onClose={onClose}
    >
      <Grid columnCount={2}>
        <TextField control={form.control} name="code" label={t('kennels.setup.code')} kind="code" />
        <TextField
          control={form.control}
          name="capacity"
          label={t('kennels.setup.singleCapacity')}
          kind="integer"
        />
      </Grid>
      <WardField control={form.control} name="ward" wardNames={wardNames} />
      <KennelSpeciesField control={form.control} name="species" />
      {kennel.occupants.length === 0 && (
        <Button
          label={t('kennels.setup.remove')}
          icon="trash-outline"
          variant="danger"
          size="small"
          isBusy={removal.isSaving}
          onPress={() => removal.save({ path: { id } })}
        />
      )}
    </FormSheet>
  );
}

export function EditKennelSheet({ kennel: { id, code }, ...formProps }: EditKennelProps<BoardKennel>) {
  const query = useApiQuery(getKennelOptions({ path: { id } }));
  const renderForm = (kennel: Kennel) => <EditKennelForm {...formProps} kennel={kennel} />;
  if (query.data) return renderForm(query.data);
  return (
    <Sheet title={t('kennels.kennelTitle', { code })} onClose={formProps.onClose}>
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {renderForm}
      </QueryBoundary>
    </Sheet>
  );
}
