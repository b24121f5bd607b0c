import { FormScreen } from '@/components/shared/FormScreen';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { RemoveRecordButton } from '@/components/shared/RemoveRecordButton';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import {
  archiveMileageEntryMutation,
  getMileageEntryOptions,
  updateMileageEntryMutation,
  type MileageEntry,
} from '@/services/api';
import { mileageFormSchema, toMileageFormValues } from '../mileage-form';
import { MileageFields } from './MileageFields';

function EditMileageEntryForm({ entry }: { entry: MileageEntry }) {
  const navigation = useAppNavigation();
  const path = { id: entry.id };
  const form = useRecordForm(mileageFormSchema, entry, toMileageFormValues);
  const { save, isSaving } = useSaveAndGoBack(updateMileageEntryMutation(), { form });
  return (
    <FormScreen
      title={t('mileage.editTrip')}
      subtitle={entry.driver.name}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) => save({ path, body: form.getChanges(values) }))}
    >
      <MileageFields form={form} distanceUnit={entry.distanceUnit} />
      <RemoveRecordButton
        icon="trash-outline"
        label={t('mileage.removeTrip')}
        size="regular"
        mutation={archiveMileageEntryMutation()}
        recordId={entry.id}
        message={t('mileage.removeTripMessage')}
        successMessage={t('mileage.tripRemoved')}
        onSuccess={() => {
          form.markSaved();
          navigation.goBack();
        }}
      />
    </FormScreen>
  );
}

export function EditMileageEntryScreen() {
  const { entryId } = useRouteParams<'EditMileageEntry'>();
  const query = useApiQuery(getMileageEntryOptions({ path: { id: entryId } }));
  return (
    <QueryScreen title={t('mileage.editTrip')} query={query}>
      {(entry) => <EditMileageEntryForm entry={entry} />}
    </QueryScreen>
  );
}
